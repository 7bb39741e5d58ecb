import { updateRoutes, type Update } from '@leads/contract/updates/routes';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { byCursor, itemsOf } from './paging';
import { savedOnDevice } from './query-cache';
import { useApi } from './session';

export function useFeed(): UseInfiniteQueryResult<Update[]> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: ['feed'],
    queryFn: ({ pageParam, signal }) =>
      api.call(updateRoutes.feed, { query: { cursor: pageParam ?? undefined }, signal }),
    ...byCursor,
    select: itemsOf<Update>,
    ...savedOnDevice,
  });
}

export function useProjectHistory(id: string): UseInfiniteQueryResult<Update[]> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: ['projects', id, 'updates'],
    queryFn: ({ pageParam, signal }) =>
      api.call(updateRoutes.projectHistory, {
        params: { id },
        query: { cursor: pageParam ?? undefined },
        signal,
      }),
    ...byCursor,
    select: itemsOf<Update>,
    ...savedOnDevice,
  });
}
