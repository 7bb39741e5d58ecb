import type { TargetType } from '@leads/contract/catalogue/vocabulary';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSearches, type Searches } from '../../api/saved-searches';
import { Button } from '../../ui/button';
import { Columns } from '../../ui/columns';
import { Section } from '../../ui/section';
import { space } from '../../ui/theme';
import { Opportunities } from '../search/opportunities';
import { RecentRow, SavedRow } from './search-rows';

const SHOWN_ON_SEARCH = 3;

export function SearchLists({ recent, saved }: Searches): ReactElement | false {
  const recentList = recent.length > 0 && (
    <Section title="Recent Searches">
      <View role="group" aria-label="Recent Searches">
        {recent.map((entry) => (
          <RecentRow key={entry.id} entry={entry} />
        ))}
      </View>
    </Section>
  );
  const savedList = saved.length > 0 && (
    <Section title="Saved Searches">
      <View role="group" aria-label="Saved Searches">
        {saved.map((entry) => (
          <SavedRow key={entry.id} entry={entry} />
        ))}
      </View>
    </Section>
  );
  if (recentList && savedList) return <Columns first={savedList} second={recentList} />;
  return savedList || recentList;
}

/** Ways into a search, shown until one is begun. Saved searches with news come first. */
export function StartingPoints({ kind }: { kind: TargetType }): ReactElement {
  const { recent = [], saved = [] } = useSearches().data ?? {};
  const byNews = [...saved].sort((a, b) => b.newCount - a.newCount);
  return (
    <>
      {kind === 'project' && <Opportunities />}
      <SearchLists
        recent={recent.slice(0, SHOWN_ON_SEARCH)}
        saved={byNews.slice(0, SHOWN_ON_SEARCH)}
      />
      {Math.max(recent.length, saved.length) > SHOWN_ON_SEARCH && (
        <Button label="All your searches" variant="plain" href="/searches" style={styles.all} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ all: { alignSelf: 'flex-start', marginLeft: -space.sm } });
