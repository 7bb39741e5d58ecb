import type { RouteReply } from '@leads/contract/api/route';
import type { PageWords, ProjectDocument } from '@leads/contract/documents/document';
import {
  documentQuery,
  documentRoutes,
  type OutlineSection,
} from '@leads/contract/documents/routes';
import {
  type InfiniteData,
  keepPreviousData,
  onlineManager,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQueries,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Source } from '../../viewer/bridge';
import { serverAddress } from '../platform/server-address';
import { localError } from './errors';
import { orSaved } from './offline/or-saved';
import { savedOutline, savedWords, searchSaved } from './offline/saved-text';
import { editionOf, type CachedDocument, type DocumentDetail } from './offline/shelf';
import { hasFailed, savedOnDevice } from './query-cache';
import { useApi, useDocumentCache } from './session';

export type DocumentHits = Omit<RouteReply<typeof documentRoutes.search>, 'notReady'> & {
  /** When the device answered in the server's place: the saved documents that it searched. */
  searched?: string[];
};
export type MatchingPages = RouteReply<typeof documentRoutes.matchingPages>;

const INDEXING_POLL_MS = 3000;
const HITS_PER_PAGE = 50;

function pollWhileIndexing(documents: (ProjectDocument | undefined)[] = []): number | false {
  return (
    documents.some((document) => document?.state === 'queued' || document?.awaitsOcr) &&
    INDEXING_POLL_MS
  );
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
  const cache = useDocumentCache();
  const queryClient = useQueryClient();
  const foundIn = (cached: CachedDocument[] = []): DocumentDetail | undefined =>
    cached.find(({ document }) => document.id === id)?.document;
  return useQuery({
    queryKey: ['documents', id],
    queryFn: ({ signal }) =>
      orSaved(
        signal,
        (signal) => api.call(documentRoutes.get, { params: { id }, signal }),
        async () => foundIn(await cache.shelf.list()),
      ),
    // One that was downloaded and never opened shows at once on a weak signal too.
    initialData: () =>
      hasFailed(queryClient, ['documents', id]) ? undefined : foundIn(cache.current().cached),
    initialDataUpdatedAt: 0,
    refetchInterval: ({ state }) => pollWhileIndexing([state.data]),
    placeholderData: keepPreviousData,
    ...savedOnDevice,
  });
}

export function useOutline(document: ProjectDocument): UseQueryResult<OutlineSection[]> {
  const api = useApi();
  const { shelf } = useDocumentCache();
  const { id } = document;
  return useQuery({
    queryKey: ['documents', id, editionOf(document), 'outline'],
    queryFn: ({ signal }) =>
      orSaved(
        signal,
        async (signal) =>
          (await api.call(documentRoutes.outline, { params: { id }, signal })).sections,
        () => savedOutline(shelf, document),
      ),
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
  const { shelf } = useDocumentCache();
  const params = { id: projectId };

  async function searchDevice(
    offset: number,
    signal: AbortSignal,
  ): Promise<DocumentHits | undefined> {
    const found = await searchSaved(shelf, documents, query, signal);
    if (!found) return undefined;
    const hits = found.hits.slice(offset, offset + HITS_PER_PAGE);
    return { ...found, hits, total: found.hits.length, titleOnly: false };
  }

  return useInfiniteQuery({
    queryKey: ['projects', projectId, 'documents', 'search', query, documents.map(editionOf)],
    async queryFn({ pageParam: { offset, onDevice }, signal }): Promise<DocumentHits> {
      const body = { query, offset, limit: HITS_PER_PAGE };
      const ask = (signal: AbortSignal): Promise<DocumentHits> =>
        api.call(documentRoutes.search, { params, body, signal });
      if (offset === 0) return orSaved(signal, ask, (signal) => searchDevice(0, signal));
      // The two count their hits differently, so whichever began a list goes on with it.
      if (!onDevice) return ask(signal);
      return (await searchDevice(offset, signal)) ?? Promise.reject(localError('unreachable'));
    },
    initialPageParam: { offset: 0, onDevice: false },
    getNextPageParam: ({ hits, total, searched }, _pages, { offset }) =>
      hits.length > 0 && offset + hits.length < total
        ? { offset: offset + hits.length, onDevice: !!searched }
        : null,
    select: joinHits,
  });
}

export function useMatchingPages(
  document: ProjectDocument,
  query: string,
): UseQueryResult<MatchingPages> {
  const { id, indexed } = document;
  const api = useApi();
  const { shelf } = useDocumentCache();
  return useQuery({
    queryKey: ['documents', id, editionOf(document), 'matches', query],
    queryFn: ({ signal }) =>
      orSaved(
        signal,
        (signal) =>
          api.call(documentRoutes.matchingPages, { params: { id }, body: { query }, signal }),
        async (signal) => {
          const found = await searchSaved(shelf, [document], query, signal);
          return found && { pages: found.hits, asPrefix: found.asPrefix };
        },
      ),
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
  const { shelf } = useDocumentCache();
  return useQueries({
    queries: pages.map((page) => ({
      queryKey: ['documents', id, editionOf(document), 'words', page],
      queryFn: async ({ signal }: { signal: AbortSignal }) => ({
        page,
        ...((await savedWords(shelf, document, page).catch(() => undefined)) ??
          (await api.call(documentRoutes.words, { params: { id, page }, signal }))),
      }),
      staleTime: Infinity,
    })),
    combine: gather,
  });
}

/** Gives a function that finds the saved file or, failing that, signs a new address. */
export function useFindSource(document: ProjectDocument): () => Promise<Source> {
  const api = useApi();
  const cache = useDocumentCache();
  const queryClient = useQueryClient();
  return async () => {
    const saved = await cache.locate(document);
    if (saved) return saved;
    if (!onlineManager.isOnline()) throw localError('unreachable');
    const { url } = await api.call(documentRoutes.link, { params: { id: document.id } });
    // The link is to the file of this moment. If that is a revision, the reader must start over.
    void queryClient.invalidateQueries({ queryKey: ['documents', document.id], exact: true });
    return { kind: 'link', url: serverAddress() + url };
  };
}
