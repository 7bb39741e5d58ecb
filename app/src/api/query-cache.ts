import { type Query, QueryCache, QueryClient, type QueryKey } from '@tanstack/react-query';
import { keptFiles } from '../platform/device-files';
import { hasCode } from './errors';
import { stringHash } from './string-hash';
import { wipeUserFolders } from './user-folders';

export const SAVED_FOR_MS = 14 * 24 * 60 * 60 * 1000;

const ROOT = 'queries';
/** Answers are spread over files, so that saving one does not write them all. */
const FILE_COUNT = 64;
/** The user's own lists are all that Today needs, so they share a file that is read first. */
const OWN_LISTS = 'lists.json';
export const CHARACTERS_PER_FILE = 500_000;
/** Raise this when a saved reply changes its shape. */
const FORMAT = 1;
/** Gathers the answers of one reply, yet is over before anyone can close the app. */
const SAVE_DELAY_MS = 30;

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
  savedQuery(queryClient, queryKey).setData(data, { updatedAt, manual: true });
}

function savedQuery(queryClient: QueryClient, queryKey: QueryKey): Query {
  const options = queryClient.defaultQueryOptions({ queryKey, ...savedOnDevice });
  return queryClient.getQueryCache().build(queryClient, options);
}

const hasExpired = (savedAt: number): boolean => Date.now() - savedAt >= SAVED_FOR_MS;

/** Notes, follows and the feed come whole and grow with use, so they never give way. */
const isOwnList = ({ queryKey }: Query): boolean => queryKey.length === 1;

const fileOf = (query: Query): string =>
  isOwnList(query) ? OWN_LISTS : `${stringHash(query.queryHash) % FILE_COUNT}.json`;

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
  folder: string,
  restored: Promise<void>,
  closed: AbortSignal,
): void {
  const cache = queryClient.getQueryCache();
  const changed = new Set<string>();
  let timer: ReturnType<typeof setTimeout> | undefined;
  // A file is written whole, so it must have been read, and saves must not overtake each other.
  let turn = restored;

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
      await keptFiles.write(`${folder}/${file}`, serialize(queries)).catch(() => changed.add(file));
    }
  }

  const stop = cache.subscribe((event) => {
    const isAnswer =
      event.type === 'updated' && ['success', 'setState'].includes(event.action.type);
    if (!(isAnswer || event.type === 'removed') || !event.query.meta?.savedOnDevice) return;
    changed.add(fileOf(event.query));
    timer ??= setTimeout(() => void (turn = turn.then(save)), SAVE_DELAY_MS);
  });
  closed.addEventListener('abort', stop);
}

/**
 * Fills `queryClient` with what was saved for the user, and saves its changes until `closed`.
 * `onLists` is called once their own lists are in, before the many other answers are read.
 */
export function restoreQueries(
  queryClient: QueryClient,
  userId: string,
  closed: AbortSignal,
  onLists?: () => void,
): Promise<void> {
  const folder = `${ROOT}/${userId}`;

  async function restoreFile(file: string): Promise<void> {
    // An unreadable file is as good as an empty one.
    const answers = await readAnswers(`${folder}/${file}`).catch(() => []);
    if (closed.aborted) return;
    for (const { key, data, savedAt } of answers) {
      if (hasExpired(savedAt)) continue;
      const query = savedQuery(queryClient, key);
      if (query.state.data !== undefined) continue;
      query.setState({ status: 'success', data, dataUpdatedAt: savedAt, isInvalidated: true });
    }
  }

  async function restore(): Promise<void> {
    await restoreFile(OWN_LISTS);
    if (closed.aborted) return;
    onLists?.();
    const files = await keptFiles.list(folder).catch(() => []);
    await Promise.all(files.filter((file) => /^\d+\.json$/.test(file)).map(restoreFile));
  }

  const restored = restore();
  saveChanges(queryClient, folder, restored, closed);
  return restored;
}

export function wipeSavedQueries(exceptUserId?: string): Promise<void> {
  return wipeUserFolders(keptFiles, ROOT, exceptUserId);
}
