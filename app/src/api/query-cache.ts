import { type Query, QueryCache, QueryClient, type QueryKey } from '@tanstack/react-query';
import { keptFiles } from '../platform/device-files';
import { hasCode } from './errors';
import { stringHash } from './string-hash';
import { wipeUserFolders } from './user-folders';

export const SAVED_FOR_MS = 14 * 24 * 60 * 60 * 1000;

const ROOT = 'queries';
/** Answers are spread over files, so that saving one does not write them all. */
const FILE_COUNT = 64;
export const CHARACTERS_PER_FILE = 500_000;
/** Raise this when a saved reply changes its shape. */
const FORMAT = 1;
const SAVE_DELAY_MS = 500;

interface SavedAnswer {
  key: QueryKey;
  data: unknown;
  savedAt: number;
}

/**
 * Spread into a query's options to keep its answer on the device. No other query is kept, and one
 * that holds search text, the user's position or a signed address must never be.
 */
export const savedOnDevice = { meta: { savedOnDevice: true }, gcTime: SAVED_FOR_MS };

export function createQueryClient(): QueryClient {
  // The transport does the retrying, and a request made offline should fail rather than hang.
  const network = { retry: false, networkMode: 'always' } as const;
  return new QueryClient({
    // Any other failure leaves the last answer showing, but a withdrawn or erased record must go.
    queryCache: new QueryCache({
      onError: (error, query) => hasCode(error, 'not_found') && query.setState({ data: undefined }),
    }),
    defaultOptions: {
      queries: {
        ...network,
        staleTime: 30_000,
        refetchOnWindowFocus: 'always',
        refetchOnReconnect: 'always',
      },
      mutations: network,
    },
  });
}

/** `initialData` is applied again whenever an answer is dropped, unless it first asks this. */
export function hasFailed(queryClient: QueryClient, queryKey: QueryKey): boolean {
  return !!queryClient.getQueryState(queryKey)?.errorUpdateCount;
}

/** Keeps an answer that no query has asked for yet. */
export function saveAnswer(
  queryClient: QueryClient,
  queryKey: QueryKey,
  data: unknown,
  updatedAt = Date.now(),
): void {
  const options = queryClient.defaultQueryOptions({ queryKey, ...savedOnDevice });
  queryClient
    .getQueryCache()
    .build(queryClient, options)
    .setData(data, { updatedAt, manual: true });
}

const fileOf = ({ queryHash }: Query): number => stringHash(queryHash) % FILE_COUNT;
const hasExpired = (savedAt: number): boolean => Date.now() - savedAt >= SAVED_FOR_MS;

/** Notes, follows and the feed come whole and grow with use, so they never give way. */
const isOwnList = ({ queryKey }: Query): boolean => queryKey.length === 1;

/** The newest answers that fit and have not expired, without the failures that followed them. */
function serialize(queries: Query[]): string {
  let room = CHARACTERS_PER_FILE;
  const answers = queries
    .filter(({ state }) => state.data !== undefined && !hasExpired(state.dataUpdatedAt))
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .flatMap((query) => {
      const { data, dataUpdatedAt: savedAt } = query.state;
      const text = JSON.stringify({ key: query.queryKey, data, savedAt } satisfies SavedAnswer);
      if (isOwnList(query)) return text;
      if (text.length > room) return [];
      room -= text.length;
      return text;
    });
  return `{"format":${FORMAT},"answers":[${answers.join()}]}`;
}

async function readAnswers(path: string): Promise<SavedAnswer[]> {
  const text = (await keptFiles.read(path)) ?? '{}';
  const saved = JSON.parse(text) as { format?: number; answers: SavedAnswer[] };
  return saved.format === FORMAT ? saved.answers : [];
}

function saveChanges(
  queryClient: QueryClient,
  pathOf: (file: number) => string,
  closed: AbortSignal,
): void {
  const cache = queryClient.getQueryCache();
  const changed = new Set<number>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function save(): Promise<void> {
    timer = undefined;
    const files = new Map([...changed].map((file) => [file, [] as Query[]]));
    changed.clear();
    for (const query of cache.getAll()) {
      if (query.meta?.savedOnDevice) files.get(fileOf(query))?.push(query);
    }
    for (const [file, queries] of files) {
      // A save can fall due after the wipe.
      if (closed.aborted) return;
      await keptFiles.write(pathOf(file), serialize(queries)).catch(() => changed.add(file));
    }
  }

  const stop = cache.subscribe((event) => {
    const isAnswer =
      event.type === 'updated' && ['success', 'setState'].includes(event.action.type);
    if (!(isAnswer || event.type === 'removed') || !event.query.meta?.savedOnDevice) return;
    changed.add(fileOf(event.query));
    timer ??= setTimeout(() => void save(), SAVE_DELAY_MS);
  });
  closed.addEventListener('abort', stop);
}

/** Fills `queryClient` with what was saved for the user, then saves its changes until `closed`. */
export async function restoreQueries(
  queryClient: QueryClient,
  userId: string,
  closed: AbortSignal,
): Promise<void> {
  const pathOf = (file: number): string => `${ROOT}/${userId}/${file}.json`;
  // An unreadable file is as good as an empty one.
  const files = await Promise.all(
    Array.from({ length: FILE_COUNT }, (_, file) => readAnswers(pathOf(file)).catch(() => [])),
  );
  if (closed.aborted) return;
  for (const { key, data, savedAt } of files.flat()) {
    if (!hasExpired(savedAt)) saveAnswer(queryClient, key, data, savedAt);
  }
  await queryClient.invalidateQueries({ refetchType: 'none' });
  saveChanges(queryClient, pathOf, closed);
}

export function wipeSavedQueries(exceptUserId?: string): Promise<void> {
  return wipeUserFolders(keptFiles, ROOT, exceptUserId);
}
