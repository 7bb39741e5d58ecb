import {
  opportunity,
  opportunityLabels,
  type Opportunity,
} from '@leads/contract/search/document-filters';
import { useIsFocused } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../api/online';
import { useSearch, type SearchResults } from '../../api/search';
import { formatCount } from '../../ui/format/count';
import { Icon } from '../../ui/icon';
import { useIsDesktop } from '../../ui/layout';
import { Row } from '../../ui/row';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { useRerun } from '../saved-searches/runs';
import { formatCoverage } from './coverage';
import { useHasBrand } from './has-brand';
import { toSearch, type SearchState } from './search-state';

const advice: Record<Opportunity, string> = {
  specified: 'Get your price to the bidders',
  competitor: 'Ask for approval before requests close',
  unnamed: 'Be the first name the architect hears',
};

function searchFor(view: Opportunity): SearchState {
  return { kind: 'project', query: '', filters: { opportunity: view } };
}

/** The very search that a tap on the view opens, so the two agree and its results are ready. */
export function useOpportunity(view: Opportunity): SearchResults | undefined {
  const hasBrands = useHasBrand('ours');
  const isInFront = useIsFocused();
  const enabled = useIsOnline() && isInFront && !!hasBrands;
  const { data } = useSearch(toSearch(searchFor(view)), { enabled });
  return hasBrands ? data : undefined;
}

/** The ready-made views. They need the team's brands, so without any they lead to that list. */
export function Opportunities(): ReactElement {
  const needsBrands = useHasBrand('ours') === false;
  const coverage = useOpportunity('specified')?.coverage;
  const basis = useIsDesktop() && coverage ? formatCoverage(coverage) : undefined;
  return (
    <Section title="Find work" note={needsBrands ? 'Add your products first' : basis}>
      <View role="group" aria-label="Find work" style={styles.views}>
        {opportunity.options.map((view) => (
          <View key={view} style={styles.view}>
            <ViewRow view={view} needsBrands={needsBrands} />
          </View>
        ))}
      </View>
    </Section>
  );
}

function ViewRow({ view, needsBrands }: { view: Opportunity; needsBrands: boolean }): ReactElement {
  const isDesktop = useIsDesktop();
  const rerun = useRerun();
  const results = useOpportunity(view);
  return (
    <Row
      {...(needsBrands ? { href: '/products' } : { onPress: () => rerun(searchFor(view)) })}
      trailing={
        <>
          {results && (
            <Text variant="label" color="quietInk">
              {formatCount(results.total ?? 0)}
              {results.totalIsCapped && '+'}
            </Text>
          )}
          <Icon glyph={ChevronRight} size={16} color="quietInk" />
        </>
      }
    >
      <Text bold>{opportunityLabels[view]}</Text>
      {isDesktop && (
        <Text variant="detail" color="quietInk">
          {advice[view]}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  views: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xxl, marginBottom: space.md },
  view: { flexGrow: 1, flexShrink: 1, flexBasis: 280 },
});
