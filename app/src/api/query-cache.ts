import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import { persistQueryClient, type PersistedClient } from '@tanstack/react-query-persist-client';
import { deviceStore } from '../platform/device-store';

export const SAVED_FOR_MS = 14 * 24 * 60 * 60 * 1000;

/** Android cannot read back a stored value over 2 MB. */
const MAX_SAVED_CHARACTERS = 1_500_000;
/** Raise this when a saved reply changes its shape. */
const FORMAT = '1';
const KEY_PREFIX = 'queries/';

/**
 * Spread into a query's options to keep its answer on the device. No other query is kept, and one
 * that holds search text, the user's position or a signed address must never be.
 */
export const savedOnDevice = { meta: { savedOnDevice: true }, gcTime: SAVED_FOR_MS };

export function createQueryClient(): QueryClient {
  // The transport does the retrying, and a request made offline should fail rather than hang.
  const network = { retry: false, networkMode: 'always' } as const;
  return new QueryClient({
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

/** Fills `queryClient` with what was saved for the user, then saves its changes until `closed`. */
export async function restoreQueries(
  queryClient: QueryClient,
  userId: string,
  closed: AbortSignal,
): Promise<void> {
  const [stopSaving, restored] = persistQueryClient({
    queryClient,
    persister: createAsyncStoragePersister({
      key: KEY_PREFIX + userId,
      storage: {
        getItem: (key) => deviceStore.getItem(key),
        removeItem: (key) => deviceStore.removeItem(key),
        // Saves are throttled, so one can fall due after the wipe.
        setItem: (key, value) => (closed.aborted ? undefined : deviceStore.setItem(key, value)),
      },
      serialize: (saved) => JSON.stringify(withinBounds(saved)),
      deserialize: (text) => withinBounds(JSON.parse(text) as PersistedClient),
    }),
    buster: FORMAT,
    maxAge: SAVED_FOR_MS,
    hydrateOptions: { defaultOptions: { queries: { gcTime: SAVED_FOR_MS } } },
    dehydrateOptions: {
      // Not by status, since a failed refetch must not cost the answer that it was to replace.
      shouldDehydrateQuery: ({ meta, state }) => !!meta?.savedOnDevice && state.data !== undefined,
      shouldDehydrateMutation: () => false,
    },
  });
  closed.addEventListener('abort', stopSaving);
  // An unreadable cache is as good as an empty one.
  await restored.catch(() => undefined);
  await queryClient.invalidateQueries({ refetchType: 'none' });
}

export async function wipeSavedQueries(exceptUserId?: string): Promise<void> {
  for (const key of await deviceStore.getAllKeys()) {
    if (key.startsWith(KEY_PREFIX) && key.slice(KEY_PREFIX.length) !== exceptUserId) {
      await deviceStore.removeItem(key);
    }
  }
}

/** The newest answers that fit and have not expired, without the failures that followed them. */
function withinBounds(saved: PersistedClient): PersistedClient {
  let room = MAX_SAVED_CHARACTERS;
  const queries = saved.clientState.queries
    .filter(({ state }) => Date.now() - state.dataUpdatedAt < SAVED_FOR_MS)
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .map((query) => ({
      ...query,
      state: { ...query.state, status: 'success' as const, error: null, fetchFailureReason: null },
    }))
    .filter((query) => {
      const size = JSON.stringify(query).length;
      if (size > room) return false;
      room -= size;
      return true;
    });
  return { ...saved, clientState: { mutations: [], queries } };
}
