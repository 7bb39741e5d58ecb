import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MapSearch } from '../../api/map';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { joinFacts } from '../../ui/format/line';
import { useGutter } from '../../ui/layout';
import { LongList } from '../../ui/long-list';
import { Notice } from '../../ui/notice';
import { QueryView } from '../../ui/query-view';
import { Skeleton } from '../../ui/skeleton';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { useNearest } from '../map/nearest';
import { RecordRow } from '../map/record-row';

export function NearbyList({ search }: { search: MapSearch }): ReactElement {
  const margins = { paddingHorizontal: useGutter() };
  const nearest = useNearest(search);
  const { data, loadMore } = nearest;
  if (!data?.items.length) {
    return (
      <View style={margins}>
        <QueryView query={nearest}>
          {() => (
            <EmptyState
              icon={SearchX}
              title="Nothing in range"
              message="Choose a wider radius, or another address."
            />
          )}
        </QueryView>
      </View>
    );
  }

  const retry = <Button label="Retry" variant="plain" onPress={loadMore} />;
  const footer =
    nearest.error && !nearest.isFetching ? (
      <Notice tone="danger" message="More results did not load." action={retry} />
    ) : (
      <Skeleton rows={2} />
    );
  return (
    <LongList
      key={JSON.stringify(search)}
      role="region"
      aria-label="Nearest first"
      data={data.items}
      keyExtractor={({ kind, id }) => kind + id}
      renderItem={({ item }) => (
        <View style={margins}>
          <RecordRow record={item} centre={search.filters.near} />
        </View>
      )}
      ListHeaderComponent={
        <Text variant="heading" color="quietInk" role="status" style={[styles.totals, margins]}>
          {joinFacts(...data.totals)}
        </Text>
      }
      ListFooterComponent={
        <View style={[styles.footer, margins]}>{nearest.hasMore && footer}</View>
      }
      onEndReached={loadMore}
      onEndReachedThreshold={2}
      keyboardShouldPersistTaps="handled"
    />
  );
}

const styles = StyleSheet.create({
  totals: { paddingTop: space.md },
  footer: { paddingBottom: space.xl },
});
