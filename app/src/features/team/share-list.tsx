import type { Share } from '@leads/contract/shares/routes';
import Inbox from 'lucide-react-native/icons/inbox';
import Send from 'lucide-react-native/icons/send';
import { useState, type ReactElement } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { hasCode } from '../../api/errors';
import { useMarkRead, useShares, type Box, type Shares } from '../../api/shares';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { useGutter } from '../../ui/layout';
import { LongList } from '../../ui/long-list';
import { QueryView } from '../../ui/query-view';
import { Skeleton } from '../../ui/skeleton';
import { size } from '../../ui/theme';
import { showToast } from '../../ui/toast';
import { useOpensBeside } from '../navigation/beside-detail';
import { SentShareSheet } from '../shares/sent-share-sheet';
import { ReceivedRow, SentRow } from './share-rows';

const empty = {
  inbox: {
    icon: Inbox,
    title: 'Nothing shared with you yet',
    message: 'Projects and companies that your teammates send you arrive here.',
  },
  sent: {
    icon: Send,
    title: 'You have not shared anything yet',
    message: 'Open a project or a company and choose Share to pass it to a teammate.',
  },
};

export function ShareList({ box }: { box: Box }): ReactElement {
  const query = useShares(box);
  const opensBeside = useOpensBeside();
  const margins = { maxWidth: size.page, paddingHorizontal: useGutter() };
  const markRead = useMarkRead();
  const [editing, setEditing] = useState<Share>();

  function renderItem({ item: share }: { item: Shares['items'][number] }): ReactElement {
    const beside = opensBeside(share);
    function onPress(event: GestureResponderEvent): void {
      if (box === 'inbox' && !share.isRead) markRead.mutateAsync(share.id).catch(reportUnmarked);
      beside.onPress?.(event);
    }
    const row = { share, onPress, selected: beside.selected };
    return (
      <View style={margins}>
        {box === 'inbox' ? (
          <ReceivedRow {...row} />
        ) : (
          <SentRow {...row} onEdit={() => setEditing(share)} />
        )}
      </View>
    );
  }

  function loadMore(): void {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  const skeleton = (
    <View style={margins}>
      <Skeleton />
    </View>
  );
  return (
    <>
      <QueryView query={query} skeleton={skeleton}>
        {({ items }) => (
          <LongList
            data={items}
            keyExtractor={({ id }) => id}
            renderItem={renderItem}
            onEndReached={loadMore}
            ListFooterComponent={query.isFetchingNextPage ? skeleton : null}
            ListEmptyComponent={
              <EmptyState
                {...empty[box]}
                action={<Button label="Find something to share" href="/search" />}
              />
            }
          />
        )}
      </QueryView>
      {editing && <SentShareSheet share={editing} onClose={() => setEditing(undefined)} />}
    </>
  );
}

function reportUnmarked(error: unknown): void {
  if (!hasCode(error, 'cancelled')) showToast("Couldn't mark that share as read.");
}
