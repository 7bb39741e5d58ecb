import type { TargetType } from '@leads/contract/catalogue/vocabulary';
import type { SearchItem } from '@leads/contract/search/routes';
import type { MapSearch } from '../../api/map';
import { useSearch } from '../../api/search';
import { formatTotal } from '../search/total';
import { mergeNearest } from './merge-nearest';

export interface Nearest {
  data: { items: SearchItem[]; totals: string[] } | undefined;
  error: Error | null;
  isFetching: boolean;
  hasMore: boolean;
  refetch: () => Promise<unknown>;
  loadMore: () => void;
}

/** The projects and companies of a search that has a centre, in one list by distance. */
export function useNearest({ kinds, ...search }: MapSearch): Nearest {
  const of = (kind: TargetType) => (kinds.includes(kind) ? { ...search, kind } : undefined);
  const byKind = { project: useSearch(of('project')), company: useSearch(of('company')) };
  const queries = kinds.map((kind) => byKind[kind]);
  const lists = kinds.flatMap((kind) => {
    const { data, hasNextPage, isPlaceholderData } = byKind[kind];
    if (!data || isPlaceholderData) return [];
    return { items: data.items, hasMore: hasNextPage, total: formatTotal(kind, data) };
  });
  return {
    data:
      lists.length === kinds.length
        ? { items: mergeNearest(lists), totals: lists.map(({ total }) => total) }
        : undefined,
    error: queries.find(({ error }) => error)?.error ?? null,
    isFetching: queries.some(({ isFetching }) => isFetching),
    hasMore: lists.some(({ hasMore }) => hasMore),
    refetch: () => Promise.all(queries.map(({ refetch }) => refetch())),
    loadMore() {
      for (const query of queries) {
        if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
      }
    },
  };
}
