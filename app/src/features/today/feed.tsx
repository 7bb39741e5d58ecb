import Newspaper from 'lucide-react-native/icons/newspaper';
import type { ReactElement } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { useFollows } from '../../api/follows';
import { useFeed } from '../../api/updates';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { useMargins } from '../../ui/layout';
import { LongList } from '../../ui/long-list';
import { Notice } from '../../ui/notice';
import { QueryView } from '../../ui/query-view';
import { SectionHead } from '../../ui/section';
import { Skeleton } from '../../ui/skeleton';
import { space, useColors } from '../../ui/theme';
import { useToday } from '../../ui/today';
import { ProductsPrompt } from '../brands/products-prompt';
import { PermissionPrompt } from '../notifications/permission-prompt';
import { byDay, dayTitle, dueSoon, type Story } from './agenda';
import { DueSoon } from './due-soon';
import { StoryRow } from './story-row';

/** A day's date, or a row under it. */
type Item = string | Story;

interface Props {
  isRefreshing: boolean;
  onRefresh: () => void;
}

export function Feed({ isRefreshing, onRefresh }: Props): ReactElement {
  const today = useToday();
  const feed = useFeed();
  const follows = useFollows();
  const margins = useMargins();
  const colors = useColors();
  const items = byDay(feed.data ?? []).flatMap(({ date, stories }): Item[] => [date, ...stories]);

  function loadMore(): void {
    if (feed.hasNextPage && !feed.isFetchingNextPage) void feed.fetchNextPage();
  }

  // A page of updates can gather into too few rows to scroll, so there is a button as well.
  const more = feed.isFetchNextPageError ? (
    <Notice
      tone="danger"
      message="Earlier updates did not load."
      action={<Button label="Retry" variant="plain" onPress={loadMore} />}
    />
  ) : feed.isFetchingNextPage ? (
    <Skeleton rows={2} />
  ) : (
    feed.hasNextPage && <Button label="Show earlier" variant="plain" onPress={loadMore} />
  );

  return (
    <LongList
      role="region"
      aria-label="Updates"
      data={items}
      keyExtractor={(item) => (typeof item === 'string' ? item : item[0].id)}
      renderItem={({ item }) => (
        <View style={margins}>
          {typeof item === 'string' ? (
            <SectionHead title={dayTitle(item, today)} />
          ) : (
            <StoryRow story={item} />
          )}
        </View>
      )}
      ListHeaderComponent={
        <View style={margins}>
          {!!follows.data?.length && <PermissionPrompt />}
          <ProductsPrompt />
          <DueSoon projects={dueSoon(follows.data ?? [], today)} />
        </View>
      }
      ListEmptyComponent={
        <View style={margins}>
          <QueryView query={feed.data ? follows : { ...feed, data: undefined }}>
            {(followed) => <NoUpdates followsAny={followed.length > 0} />}
          </QueryView>
        </View>
      }
      ListFooterComponent={<View style={[margins, styles.footer]}>{more}</View>}
      onEndReached={loadMore}
      onEndReachedThreshold={1}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={onRefresh}
          tintColor={colors.quietInk}
          colors={[colors.accent]}
          progressBackgroundColor={colors.wash}
        />
      }
    />
  );
}

function NoUpdates({ followsAny }: { followsAny: boolean }): ReactElement {
  return (
    <EmptyState
      icon={Newspaper}
      title={followsAny ? 'No updates yet' : 'Follow projects or companies to see updates here'}
      message="Stage changes, new documents, new bidders and moved bid dates arrive as they happen."
      action={<Button label="Search" variant={followsAny ? 'outlined' : 'filled'} href="/search" />}
    />
  );
}

const styles = StyleSheet.create({ footer: { paddingTop: space.sm, paddingBottom: space.xl } });
