import type { DeviceStore } from '../../platform/device-store';
import { errorMessage, hasCode } from '../errors';
import { createShelf } from './shelf';
import type { UnsentWrite, Write } from './writes';

const FIRST_RETRY_MS = 5000;
const SLOWEST_RETRY_MS = 5 * 60_000;

/** One user's writes, from the moment that they are stored until the server has them. */
export interface NoteQueue {
  /** Oldest first. */
  unsent(): UnsentWrite[];
  subscribe(listener: () => void): () => void;
  /** Resolves once the writes are stored, and rejects if they cannot be. Sending follows. */
  add(...writes: Write[]): Promise<void>;
  /** Reads the store again, which another tab may have changed. */
  reload(): Promise<void>;
  /** Tries to send everything now. Whatever is left is tried again later, without end. */
  flush(): Promise<void>;
  discard(): Promise<void>;
  /** Nothing is sent before this is called, or after the function that it returns. */
  start(): () => void;
}

interface Options {
  userId: string;
  store: DeviceStore;
  deliver(write: Write): Promise<void>;
  /** Fetches the notes anew. A write leaves the queue only after this, so it never blinks out. */
  refresh(): Promise<void>;
  onStored(): void;
}

export function createNoteQueue({ userId, store, deliver, refresh, onStored }: Options): NoteQueue {
  const shelf = createShelf<Write & { position: number }>(store, userId, 'unsent');
  const refusals = new Map<string, string>();
  const listeners = new Set<() => void>();
  let unsent: UnsentWrite[] = [];
  let storing: Promise<unknown> = Promise.resolve();
  let sending = Promise.resolve();
  let isFlushWaiting = false;
  let isRunning = false;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let pause = FIRST_RETRY_MS;

  /** One at a time, so that an old reading of the store never replaces a newer one. */
  function inTurn(work?: () => Promise<unknown>): Promise<void> {
    const done = storing.then(async () => {
      await work?.();
      unsent = (await shelf.all())
        .sort((a, b) => a.position - b.position)
        .map(({ position, ...write }) => ({ ...write, refusal: refusals.get(write.id) }));
      for (const listener of listeners) listener();
      if (work) onStored();
    });
    storing = done.catch(() => undefined);
    return done;
  }

  async function append(write: Write): Promise<void> {
    const stored = await shelf.all();
    const position = Math.max(0, ...stored.map((earlier) => earlier.position)) + 1;
    await shelf.put(write.id, { ...write, position });
    // Only what the writer saw is merged away. Another tab's edit goes on, to meet this as a conflict.
    const replaced = stored.filter(({ id }) => write.kind === 'edit' && write.basedOn.includes(id));
    for (const { id } of replaced) await shelf.remove(id);
  }

  async function sendAll(): Promise<void> {
    await inTurn();
    const delivered: string[] = [];
    for (const write of unsent) {
      if (!isRunning) return;
      try {
        await deliver(write);
        delivered.push(write.id);
      } catch (error) {
        if (isOutOfTouch(error)) break;
        refusals.set(write.id, errorMessage(error));
      }
    }
    if (delivered.length === 0) return inTurn();
    await refresh();
    await inTurn(() => Promise.all(delivered.map(shelf.remove)));
  }

  async function sendOrPlanRetry(): Promise<void> {
    isFlushWaiting = false;
    clearTimeout(retry);
    const isDone = await sendAll().then(
      () => unsent.length === 0,
      () => false,
    );
    if (!isDone && isRunning) retry = setTimeout(() => void flush(), pause);
    pause = isDone ? FIRST_RETRY_MS : Math.min(2 * pause, SLOWEST_RETRY_MS);
  }

  function flush(): Promise<void> {
    if (!isFlushWaiting) sending = sending.then(sendOrPlanRetry);
    isFlushWaiting = true;
    return sending;
  }

  return {
    unsent: () => unsent,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async add(...writes) {
      await inTurn(async () => {
        for (const write of writes) await append(write);
      });
      pause = FIRST_RETRY_MS;
      void flush();
    },
    reload: () => inTurn(),
    flush,
    discard: () => inTurn(shelf.clear),
    start() {
      isRunning = true;
      void flush();
      return () => {
        isRunning = false;
        clearTimeout(retry);
      };
    },
  };
}

/** The other writes would fail alike. Any other failure must not hold them up. */
function isOutOfTouch(error: unknown): boolean {
  return hasCode(error, 'unreachable', 'timeout', 'vault_locked', 'unauthenticated', 'cancelled');
}
