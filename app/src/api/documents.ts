import type { RouteReply } from '@leads/contract/api/route';
import type { PageWords, ProjectDocument } from '@leads/contract/documents/document';
import { documentQuery, documentRoutes } from '@leads/contract/documents/routes';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQueries,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { serverAddress } from '../platform/server-address';
import { savedOnDevice } from './query-cache';
import { useApi } from './session';

export type DocumentDetail = RouteReply<typeof documentRoutes.get>;
export type DocumentHits = RouteReply<typeof documentRoutes.search>;
export type MatchingPages = RouteReply<typeof documentRoutes.matchingPages>;

const INDEXING_POLL_MS = 3000;

function pollWhileQueued(documents: (ProjectDocument | undefined)[] = []): number | false {
  return documents.some((document) => document?.state === 'queued') && INDEXING_POLL_MS;
}

export function isSearchable(query: string): boolean {
  return documentQuery.safeParse(query).success;
}

export function useDocuments(projectId: string): UseQueryResult<ProjectDocument[]> {
  const api = useApi();
  return useQuery({
    queryKey: ['projects', projectId, 'documents'],
    queryFn: async ({ signal }) =>
      (await api.call(documentRoutes.list, { params: { id: projectId }, signal })).items,
    refetchInterval: ({ state }) => pollWhileQueued(state.data),
    ...savedOnDevice,
  });
}

/** While another document loads, the last one stands in (`isPlaceholderData`). */
export function useDocument(id: string): UseQueryResult<DocumentDetail> {
  const api = useApi();
  return useQuery({
    queryKey: ['documents', id],
    queryFn: ({ signal }) => api.call(documentRoutes.get, { params: { id }, signal }),
    refetchInterval: ({ state }) => pollWhileQueued([state.data]),
    placeholderData: keepPreviousData,
    ...savedOnDevice,
  });
}

function joinHits({ pages }: InfiniteData<DocumentHits>): DocumentHits {
  return pages.reduce((all, page) => ({ ...all, hits: [...all.hits, ...page.hits] }));
}

/** Searches again whenever the set of indexed `documents` changes. */
export function useDocumentSearch(
  projectId: string,
  query: string,
  documents: ProjectDocument[],
): UseInfiniteQueryResult<DocumentHits> {
  const api = useApi();
  const indexed = documents.filter((document) => document.indexed).map(({ hash }) => hash);
  return useInfiniteQuery({
    queryKey: ['projects', projectId, 'documents', 'search', query, indexed],
    queryFn: ({ pageParam: offset, signal }) =>
      api.call(documentRoutes.search, {
        params: { id: projectId },
        body: { query, offset, limit: 50 },
        signal,
      }),
    initialPageParam: 0,
    getNextPageParam: ({ hits, total }, _pages, offset) =>
      hits.length > 0 && offset + hits.length < total ? offset + hits.length : null,
    select: joinHits,
  });
}

export function useMatchingPages(
  { id, hash, indexed }: ProjectDocument,
  query: string,
): UseQueryResult<MatchingPages> {
  const api = useApi();
  return useQuery({
    queryKey: ['documents', id, hash, 'matches', query],
    queryFn: ({ signal }) =>
      api.call(documentRoutes.matchingPages, { params: { id }, body: { query }, signal }),
    enabled: indexed && isSearchable(query),
  });
}

interface WordsOfPages {
  loaded: (PageWords & { page: number })[];
  failed: UseQueryResult | undefined;
}

function gather(results: UseQueryResult<PageWords & { page: number }>[]): WordsOfPages {
  return {
    loaded: results.flatMap(({ data }) => data ?? []),
    failed: results.find(({ isError, data }) => isError && !data),
  };
}

export function useWordsOfPages({ id, hash }: ProjectDocument, pages: number[]): WordsOfPages {
  const api = useApi();
  return useQueries({
    queries: pages.map((page) => ({
      queryKey: ['documents', id, hash, 'words', page],
      queryFn: async ({ signal }: { signal: AbortSignal }) => ({
        page,
        ...(await api.call(documentRoutes.words, { params: { id, page }, signal })),
      }),
      staleTime: Infinity,
    })),
    combine: gather,
  });
}

/** Gives a function that signs a new address for the document's file. */
export function useSignLink(id: string): () => Promise<string> {
  const api = useApi();
  return async () =>
    serverAddress() + (await api.call(documentRoutes.link, { params: { id } })).url;
}
