import type { RouteReply } from '@leads/contract/api/route';
import type { SearchRequest } from '@leads/contract/search/request';
import { searchRoutes, type SearchItem, type SearchReply } from '@leads/contract/search/routes';
import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { byCursor, itemsOf } from './paging';
import { savedOnDevice } from './query-cache';
import { useApi } from './session';

export type Search = Pick<SearchRequest, 'kind' | 'query' | 'filters' | 'sort'>;
export type SearchResults = Omit<SearchReply, 'nextCursor'>;
export type SearchOptions = RouteReply<typeof searchRoutes.options>;

function joinPages(data: InfiniteData<SearchReply>): SearchResults {
  return {
    items: itemsOf<SearchItem>(data),
    total: data.pages[0]?.total ?? null,
    totalIsCapped: data.pages[0]?.totalIsCapped ?? false,
    coverage: data.pages[0]?.coverage ?? null,
    titleOnly: data.pages.some((page) => page.titleOnly),
  };
}

/** While a search loads, the last results of the same kind stand in (`isPlaceholderData`). */
export function useSearch(
  search: Search | undefined,
  { enabled = true } = {},
): UseInfiniteQueryResult<SearchResults> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: ['search', search?.kind, search],
    queryFn: ({ pageParam, signal }) =>
      api.call(searchRoutes.search, {
        body: { ...search, cursor: pageParam ?? undefined, withTotal: !pageParam },
        signal,
      }),
    ...byCursor,
    select: joinPages,
    placeholderData: (last, query) => (query?.queryKey[1] === search?.kind ? last : undefined),
    enabled: enabled && !!search,
  });
}

export function useSearchOptions(): UseQueryResult<SearchOptions> {
  const api = useApi();
  return useQuery({
    queryKey: ['search-options'],
    queryFn: ({ signal }) => api.call(searchRoutes.options, { signal }),
    ...savedOnDevice,
  });
}
