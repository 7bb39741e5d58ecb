import type { ProjectDocument } from '@leads/contract/documents/document';
import { onlineManager } from '@tanstack/react-query';
import type { SavedSource } from '../../../viewer/bridge';
import { isMetered } from '../../platform/connectivity';
import { otherTabs } from '../../platform/other-tabs';
import { cancellable } from '../cancellation';
import type { Api } from '../client';
import { errorMessage, hasCode, localError } from '../errors';
import { downloadFile, downloadText, FileReplaced, PieceFailed } from './download';
import { isSavedUnasked, overflow } from './room';
import {
  isSameFile,
  isWhole,
  openShelf,
  type CachedDocument,
  type DocumentDetail,
  type DocumentKey,
  type Entry,
  type Shelf,
} from './shelf';

export const RETRY_MS = 30_000;
const SUBJECT = 'documents';

export interface CacheState {
  /** Undefined until the device has been read. */
  cached: CachedDocument[] | undefined;
  /** Why downloads have stopped. They are tried again by themselves. */
  failure?: string;
}

export interface DocumentCache {
  shelf: Shelf;
  current(): CacheState;
  subscribe(listener: () => void): () => void;
  /** The saved file, if it is still there. */
  locate(document: ProjectDocument): Promise<SavedSource | undefined>;
  /** Counts a document as opened, and saves it if that costs little. */
  keep(document: DocumentDetail): Promise<void>;
  /** Saves these on any connection, across restarts. */
  request(documents: DocumentDetail[]): Promise<void>;
  remove(documents: DocumentKey[]): Promise<void>;
  clear(): Promise<void>;
  /** Reads the device again, and goes on with whatever is unfinished. */
  resume(): Promise<void>;
}

export function createDocumentCache(userId: string, api: Api, closed: AbortSignal): DocumentCache {
  const shelf = openShelf(userId, closed);
  const listeners = new Set<() => void>();
  let state: CacheState = { cached: undefined };
  let lastChange: Promise<unknown> = Promise.resolve();
  let lastRun = Promise.resolve();
  let active: { document: DocumentKey; stop: AbortController } | undefined;
  let retry: ReturnType<typeof setTimeout> | undefined;

  function publish(change: Partial<CacheState>): void {
    state = { ...state, ...change };
    for (const listener of listeners) listener();
  }

  /** One at a time, each on what the device holds just then. */
  function change(edit?: (cached: CachedDocument[]) => Promise<unknown>): Promise<void> {
    const done = lastChange.then(async () => {
      try {
        await edit?.(await shelf.list());
      } finally {
        publish({ cached: await shelf.list() });
        if (edit) otherTabs.tell(SUBJECT);
      }
    });
    lastChange = done.catch(() => undefined);
    return done;
  }

  async function discard(documents: DocumentKey[]): Promise<void> {
    for (const document of documents) {
      if (active && isSameFile(active.document, document)) active.stop.abort();
      await shelf.remove(document);
    }
  }

  async function enter(documents: DocumentDetail[], isRequested: boolean): Promise<void> {
    const openedAt = Date.now();
    await change(async (cached) => {
      for (const document of documents) {
        const earlier = cached.find((each) => each.document.id === document.id);
        const same = earlier && isSameFile(earlier.document, document) ? earlier : undefined;
        if (earlier && !same) await discard([earlier.document]);
        const isAsked = isRequested || !!earlier?.isRequested;
        if (!same && !isRequested && !isSavedUnasked(document, false)) continue;
        const entry = { document, openedAt, isRequested: isAsked, text: same?.text };
        await shelf.write(document, 'entry', entry);
      }
    });
    void resume();
  }

  function amend(document: DocumentKey, fields: Partial<Entry>): Promise<void> {
    return change(async () => {
      const entry = await shelf.read(document, 'entry');
      if (entry) await shelf.write(document, 'entry', { ...entry, ...fields });
    });
  }

  function makeRoomFor(document: DocumentKey): Promise<void> {
    const takesRoom = (each: CachedDocument): boolean =>
      each.receivedBytes > 0 || isSameFile(each.document, document);
    return change((cached) =>
      discard(overflow(cached.filter(takesRoom)).map((each) => each.document)),
    );
  }

  async function save(next: CachedDocument, signal: AbortSignal): Promise<void> {
    const { document } = next;
    const download = { api, shelf, signal };
    const showProgress = (receivedBytes: number): void =>
      publish({
        cached: state.cached?.map((each) =>
          isSameFile(each.document, document) ? { ...each, receivedBytes } : each,
        ),
      });

    if (!next.hasFile) {
      await makeRoomFor(document);
      await downloadFile(download, next, showProgress);
      await change();
      if (!(await shelf.locate(document))) throw new FileReplaced();
    }
    if (document.indexed) await amend(document, { text: await downloadText(download, document) });
    await makeRoomFor(document);
  }

  async function nextToSave(failed: Set<string>): Promise<CachedDocument | undefined> {
    await change();
    const unfinished =
      state.cached?.filter((each) => !isWhole(each) && !failed.has(each.document.id)) ?? [];
    if (unfinished.length === 0 || closed.aborted || !onlineManager.isOnline()) return undefined;
    const metered = await isMetered();
    return unfinished
      .filter((each) => each.isRequested || each.hasFile || isSavedUnasked(each.document, metered))
      .sort((a, b) => b.openedAt - a.openedAt || a.document.sizeBytes - b.document.sizeBytes)[0];
  }

  async function saveAll(): Promise<void> {
    clearTimeout(retry);
    publish({ failure: undefined });
    const failed = new Set<string>();
    for (let next; (next = await nextToSave(failed));) {
      const wanted = next;
      active = { document: wanted.document, stop: new AbortController() };
      try {
        await cancellable([closed, active.stop.signal], (signal) => save(wanted, signal));
      } catch (error) {
        if (error instanceof FileReplaced || hasCode(error, 'not_found')) {
          await change(() => discard([wanted.document]));
        } else if (error instanceof PieceFailed) failed.add(wanted.document.id);
        else if (!hasCode(error, 'cancelled')) throw error;
      }
    }
    if (failed.size > 0) throw localError('unreachable');
  }

  function resume(): Promise<void> {
    lastRun = lastRun.then(saveAll).catch((error: unknown) => {
      publish({ failure: errorMessage(error) });
      if (!closed.aborted) retry = setTimeout(() => void resume(), RETRY_MS);
    });
    return lastRun;
  }

  const stopWatching = otherTabs.watch(SUBJECT, () => void change());
  closed.addEventListener('abort', () => {
    stopWatching();
    clearTimeout(retry);
  });

  return {
    shelf,
    current: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    // A device that cannot be read still shows documents by their links.
    locate: (document) => shelf.locate(document).catch(() => undefined),
    keep: (document) => enter([document], false),
    request: (documents) => enter(documents, true),
    remove: (documents) => change(() => discard(documents)),
    clear: () =>
      change(() => {
        active?.stop.abort();
        return shelf.clear();
      }),
    resume,
  };
}
