import type { SearchItem } from '@leads/contract/search/routes';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../api/online';
import { useSearch, useSearchOptions } from '../../api/search';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { ErrorState } from '../../ui/error-state';
import { useMargins } from '../../ui/layout';
import { LongList, type LongListRef } from '../../ui/long-list';
import { Notice } from '../../ui/notice';
import { QueryView } from '../../ui/query-view';
import { useShortcuts } from '../../ui/shortcuts';
import { Skeleton } from '../../ui/skeleton';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { StartingPoints } from '../saved-searches/search-lists';
import { Basis } from './basis';
import { useLocatedSearch } from './near-me';
import { NoResults } from './no-results';
import { PhraseOffer } from './phrase-offer';
import { useResultRows, type Table } from './result-row';
import { TableHead } from './result-table';
import { activeSort, isBlank, type SearchState } from './search-state';
import { formatTotal } from './total';

const TITLE_ONLY = 'Full search is unavailable just now, so only titles and names were searched.';

interface Props {
  state: SearchState;
  onChange: (state: SearchState) => void;
  table?: Table;
}

export function Results({ state, onChange, table }: Props): ReactElement {
  const margins = useMargins();
  const { search, device } = useLocatedSearch(state);
  const query = useSearch(search);
  const { data, isPlaceholderData: isOutdated } = query;
  const hasStandings = !!data?.items.some((item) => item.kind === 'project' && item.standing);
  const { columns, renderItem } = useResultRows(state, table, hasStandings);

  const isOnline = useIsOnline();
  const currencies = useSearchOptions().data?.currencies ?? [];

  const list = useRef<LongListRef<SearchItem>>(null);
  const fingerprint = JSON.stringify(search);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [fingerprint]);

  function step(by: number): void {
    const items = data?.items ?? [];
    const index = items.findIndex(({ id }) => id === table?.openId) + by;
    const item = items[index];
    if (!item) return;
    table?.onOpen(item.id);
    list.current?.scrollToItem({ item, viewPosition: 0.5, animated: false });
  }
  useShortcuts(table ? { j: () => step(1), k: () => step(-1) } : {});

  function loadMore(): void {
    if (!isOnline || isOutdated) return;
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  }

  if (!isOnline && (!data?.items.length || isOutdated)) {
    const message = 'Today, what you follow and the documents you have opened can still be read.';
    return <EmptyState icon={WifiOff} title="Search needs a connection" message={message} />;
  }
  if (device.problem) {
    const message = `${device.problem} Choose a town under Filters instead.`;
    return <ErrorState title="Where are you?" message={message} onRetry={device.retry} />;
  }
  if (!data || (data.items.length === 0 && isOutdated)) {
    return (
      <View style={margins}>
        <QueryView query={{ ...query, data: undefined }}>{() => null}</QueryView>
      </View>
    );
  }

  const total = (
    <Text variant="heading" color="quietInk" role="status">
      {isOutdated ? 'Searching…' : formatTotal(state.kind, data)}
    </Text>
  );
  const startingPoints = isOnline && isBlank(state) && <StartingPoints kind={state.kind} />;
  const head =
    columns.length === 0 ? (
      <View style={styles.notice}>{total}</View>
    ) : (
      <TableHead
        title={total}
        columns={columns}
        sort={activeSort(state)}
        disabled={!isOnline}
        onSort={(sort) => onChange({ ...state, sort })}
      />
    );
  // Held in place, the starting points would leave a laptop room for one result.
  const isHeadFixed = columns.length > 0 && !startingPoints;
  const mixesCurrencies =
    activeSort(state) === 'value' && !state.filters.value && currencies.length > 1;
  const retry = <Button label="Retry" variant="plain" onPress={loadMore} />;
  const footer = query.isFetchNextPageError ? (
    <Notice tone="danger" message="More results did not load." action={retry} />
  ) : (
    query.hasNextPage && <Skeleton rows={2} />
  );
  return (
    <View style={styles.results}>
      {data.titleOnly && (
        <View style={[styles.notice, margins]}>
          <Notice tone="warning" message={TITLE_ONLY} />
        </View>
      )}
      {mixesCurrencies && (
        <View style={[styles.notice, margins]}>
          <Notice
            message={`Highest first within each currency: ${[...currencies].reverse().join(', then ')}.`}
          />
        </View>
      )}
      <View style={margins}>
        {isOnline && <PhraseOffer state={state} onChange={onChange} />}
        {data.coverage && <Basis filters={state.filters} coverage={data.coverage} />}
      </View>
      {data.items.length === 0 ? (
        <NoResults state={state} here={device.point} onChange={onChange} />
      ) : (
        <>
          {isHeadFixed && <View style={margins}>{head}</View>}
          <LongList
            ref={list}
            role="region"
            aria-label="Results"
            data={data.items}
            keyExtractor={({ id }) => id}
            renderItem={renderItem}
            ListHeaderComponent={
              isHeadFixed ? null : (
                <View style={margins}>
                  {startingPoints && <View style={styles.startingPoints}>{startingPoints}</View>}
                  {head}
                </View>
              )
            }
            ListFooterComponent={<View style={[styles.footer, margins]}>{isOnline && footer}</View>}
            onEndReached={loadMore}
            onEndReachedThreshold={2}
            keyboardDismissMode={table ? 'none' : 'on-drag'}
            keyboardShouldPersistTaps="handled"
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  results: { flex: 1 },
  notice: { paddingTop: space.md },
  startingPoints: { paddingBottom: space.lg },
  footer: { paddingBottom: space.xl },
});
