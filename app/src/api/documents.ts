import type { RouteReply } from '@leads/contract/api/route';
import type { PageWords, ProjectDocument } from '@leads/contract/documents/document';
import {
  documentQuery,
  documentRoutes,
  type OutlineSection,
} from '@leads/contract/documents/routes';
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

function pollWhileIndexing(documents: (ProjectDocument | undefined)[] = []): number | false {
  return (
    documents.some((document) => document?.state === 'queued' || document?.awaitsOcr) &&
    INDEXING_POLL_MS
  );
}

/** Changes whenever the text that can be searched does, as when OCR has read a scan. */
function editionOf({ hash, indexed, awaitsOcr }: ProjectDocument): string {
  return indexed ? `${hash}${awaitsOcr ? ' before OCR' : ''}` : 'unread';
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
    refetchInterval: ({ state }) => pollWhileIndexing(state.data),
    ...savedOnDevice,
  });
}

/** While another document loads, the last one stands in (`isPlaceholderData`). */
export function useDocument(id: string): UseQueryResult<DocumentDetail> {
  const api = useApi();
  return useQuery({
    queryKey: ['documents', id],
    queryFn: ({ signal }) => api.call(documentRoutes.get, { params: { id }, signal }),
    refetchInterval: ({ state }) => pollWhileIndexing([state.data]),
    placeholderData: keepPreviousData,
    ...savedOnDevice,
  });
}

export function useOutline(document: ProjectDocument): UseQueryResult<OutlineSection[]> {
  const api = useApi();
  const { id } = document;
  return useQuery({
    queryKey: ['documents', id, editionOf(document), 'outline'],
    queryFn: async ({ signal }) =>
      (await api.call(documentRoutes.outline, { params: { id }, signal })).sections,
    ...savedOnDevice,
  });
}

function joinHits({ pages }: InfiniteData<DocumentHits>): DocumentHits {
  return pages.reduce((all, page) => ({ ...all, hits: [...all.hits, ...page.hits] }));
}

/** Searches again whenever more of `documents` can be searched. */
export function useDocumentSearch(
  projectId: string,
  query: string,
  documents: ProjectDocument[],
): UseInfiniteQueryResult<DocumentHits> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: ['projects', projectId, 'documents', 'search', query, documents.map(editionOf)],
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
  document: ProjectDocument,
  query: string,
): UseQueryResult<MatchingPages> {
  const { id, indexed } = document;
  const api = useApi();
  return useQuery({
    queryKey: ['documents', id, editionOf(document), 'matches', query],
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

export function useWordsOfPages(document: ProjectDocument, pages: number[]): WordsOfPages {
  const { id } = document;
  const api = useApi();
  return useQueries({
    queries: pages.map((page) => ({
      queryKey: ['documents', id, editionOf(document), 'words', page],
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
