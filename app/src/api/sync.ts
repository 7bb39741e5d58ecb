import { topic, type Topic } from '@leads/contract/sync/messages';
import {
  focusManager,
  onlineManager,
  useQueryClient,
  type QueryClient,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { useApi } from './session';
import { openSocket } from './socket';

/** An update in the feed changes its project or company too, and a brand every row's standing. */
const alsoChanged: Partial<Record<Topic, string[]>> = {
  brands: ['search', 'markers', 'follows', 'companies'],
  // The operator has merged, withdrawn or erased something.
  catalogue: [
    ...['projects', 'companies', 'contacts', 'documents', 'search', 'markers'],
    ...['brands', 'feed', 'follows', 'notes', 'shares'],
  ],
  members: ['team', 'shares', 'brands'],
  feed: ['follows', 'projects', 'companies', 'brands'],
};

/** However many changes arrive together, they cost one request, or two if one was under way. */
async function refetch(queryClient: QueryClient, resource: string): Promise<void> {
  const filter = { queryKey: [resource] };
  const invalidate = (): Promise<void> =>
    queryClient.invalidateQueries(filter, { cancelRefetch: false });
  // A request under way may have been answered before the change.
  if (queryClient.isFetching(filter) > 0) await invalidate();
  await invalidate();
}

/** Refetches every query whose key starts with one of these topics, or depends on one. */
export function refetchTopics(queryClient: QueryClient, topics: Topic[]): void {
  const resources = new Set(topics.flatMap((each) => [each, ...(alsoChanged[each] ?? [])]));
  for (const resource of resources) void refetch(queryClient, resource);
}

/** Follows the socket. Anything may have changed while it was down. */
export function useSync(): void {
  const api = useApi();
  const queryClient = useQueryClient();
  useEffect(() => {
    const socket = openSocket(api, (message) => {
      if (message.type === 'heartbeat') return;
      refetchTopics(queryClient, message.type === 'ready' ? topic.options : [message.topic]);
      if (message.type === 'changed' && message.topic === 'account') {
        api.renew().catch(() => undefined);
      }
    });
    const wakeIf = (isBack: boolean): void => void (isBack && socket.wake());
    const stops = [focusManager.subscribe(wakeIf), onlineManager.subscribe(wakeIf), socket.close];
    return () => stops.forEach((stop) => stop());
  }, [api, queryClient]);
}
