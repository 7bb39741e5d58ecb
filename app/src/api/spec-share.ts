import type { RouteReply } from '@leads/contract/api/route';
import type { ProjectLead } from '@leads/contract/search/lead';
import {
  specShareRoutes,
  type Figure,
  type FirmShare,
  type Ranking,
} from '@leads/contract/spec-share/routes';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { byCursor, itemsOf } from './paging';
import { savedOnDevice } from './query-cache';
import { useApi } from './session';

export type RankedFirms = Omit<RouteReply<typeof specShareRoutes.ranking>, 'nextCursor'>;

export function useFirmShare(id: string): UseQueryResult<FirmShare> {
  const api = useApi();
  return useQuery({
    queryKey: ['brands', 'share', id],
    queryFn: ({ signal }) => api.call(specShareRoutes.ofFirm, { params: { id }, signal }),
    ...savedOnDevice,
  });
}

export function useProjectsBehind(
  id: string,
  figure: Figure,
): UseInfiniteQueryResult<ProjectLead[]> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: ['brands', 'share', id, figure],
    queryFn: ({ pageParam, signal }) =>
      api.call(specShareRoutes.projectsBehind, {
        params: { id },
        query: { ...figure, cursor: pageParam ?? undefined },
        signal,
      }),
    ...byCursor,
    select: itemsOf<ProjectLead>,
    ...savedOnDevice,
  });
}

export function useRankedFirms(ranking: Ranking): UseInfiniteQueryResult<RankedFirms> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: ['brands', 'ranking', ranking],
    queryFn: ({ pageParam, signal }) =>
      api.call(specShareRoutes.ranking, {
        query: { ...ranking, cursor: pageParam ?? undefined },
        signal,
      }),
    ...byCursor,
    select: (data) => ({ total: 0, regions: [], ...data.pages[0], items: itemsOf(data) }),
    placeholderData: keepPreviousData,
    ...savedOnDevice,
  });
}
