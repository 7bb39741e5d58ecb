import type { RouteReply } from '@leads/contract/api/route';
import type { Target } from '@leads/contract/catalogue/target';
import { shareRoutes, type Share } from '@leads/contract/shares/routes';
import { teamRoutes, type Teammate } from '@leads/contract/team/routes';
import {
  useInfiniteQuery,
  useMutation,
  useMutationState,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { byCursor, itemsOf } from './paging';
import { savedOnDevice } from './query-cache';
import { useApi } from './session';

export type Box = 'inbox' | 'sent';
export type OutgoingShare = Target & { id: string; toUserId: string; message: string };

export interface Shares {
  items: (Share & { isRead: boolean })[];
  unreadCount: number;
}

const MARKING_READ = ['shares', 'read'];

/** A share counts as read while it is being marked, so a failure rolls back by itself. */
export function useShares(box: Box): UseInfiniteQueryResult<Shares> {
  const api = useApi();
  const beingRead = useMutationState({
    filters: { mutationKey: MARKING_READ, status: 'pending' },
    select: ({ state }) => state.variables,
  });

  function select(data: InfiniteData<RouteReply<typeof shareRoutes.list>>): Shares {
    const items = itemsOf(data).map((share) => ({
      ...share,
      isRead: share.readAt !== null || beingRead.includes(share.id),
    }));
    const justRead = items.filter(({ isRead, readAt }) => isRead && readAt === null);
    return { items, unreadCount: (data.pages[0]?.unreadCount ?? 0) - justRead.length };
  }

  return useInfiniteQuery({
    queryKey: ['shares', box],
    queryFn: ({ pageParam, signal }) =>
      api.call(shareRoutes.list, { query: { box, cursor: pageParam ?? undefined }, signal }),
    ...byCursor,
    select,
    ...savedOnDevice,
  });
}

export function useUnreadShareCount(): number {
  return useShares('inbox').data?.unreadCount ?? 0;
}

export function useTeammates(): UseQueryResult<Teammate[]> {
  const api = useApi();
  return useQuery({
    queryKey: ['team', 'teammates'],
    queryFn: async ({ signal }) => (await api.call(teamRoutes.teammates, { signal })).items,
  });
}

function useShareChange<Input>(
  mutationFn: (input: Input) => Promise<unknown>,
  mutationKey?: string[],
): UseMutationResult<unknown, Error, Input> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey,
    mutationFn,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ['shares'] }),
  });
}

export function useMarkRead(): UseMutationResult<unknown, Error, string> {
  const api = useApi();
  return useShareChange((id) => api.call(shareRoutes.markRead, { params: { id } }), MARKING_READ);
}

/** A share sent again under its id has its message replaced, and notifies nobody. */
export function useSendShares(): UseMutationResult<unknown, Error, OutgoingShare[]> {
  const api = useApi();
  return useShareChange((shares) =>
    Promise.all(
      shares.map(({ id, ...body }) => api.call(shareRoutes.send, { params: { id }, body })),
    ),
  );
}

export function useTakeBackShare(): UseMutationResult<unknown, Error, string> {
  const api = useApi();
  return useShareChange((id) => api.call(shareRoutes.takeBack, { params: { id } }));
}
