import type { RouteReply } from '@leads/contract/api/route';
import type { ProjectDocument } from '@leads/contract/documents/document';
import {
  PAGES_PER_BATCH,
  type documentRoutes,
  type OutlineSection,
} from '@leads/contract/documents/routes';
import type { SavedSource } from '../../../viewer/bridge';
import { cacheFiles } from '../../platform/device-files';
import { localError } from '../errors';
import { stringHash } from '../string-hash';
import { wipeUserFolders } from '../user-folders';

export type DocumentDetail = RouteReply<typeof documentRoutes.get>;
export type DocumentKey = Pick<ProjectDocument, 'id' | 'hash'>;

export interface Entry {
  document: DocumentDetail;
  openedAt: number;
  /** By "Download all", and not just by being opened. */
  isRequested: boolean;
  /** Present once all of the text is stored. */
  text?: { edition: string; bytes: number };
}

export interface CachedDocument extends Entry {
  receivedBytes: number;
  hasFile: boolean;
}

/** What lies beside a PDF. Text and boxes come in batches, each by page number. */
interface Parts {
  entry: Entry;
  outline: OutlineSection[];
  [batch: `text-${number}`]: Record<number, string>;
  [batch: `boxes-${number}`]: Record<number, number[]>;
}

/** One user's documents on the device, each in a folder named after its hash and id. */
export interface Shelf {
  list(): Promise<CachedDocument[]>;
  find(document: DocumentKey): Promise<CachedDocument | undefined>;
  read<P extends keyof Parts>(document: DocumentKey, part: P): Promise<Parts[P] | undefined>;
  /** Resolves to the size of what it wrote. */
  write<P extends keyof Parts>(document: DocumentKey, part: P, value: Parts[P]): Promise<number>;
  append(document: DocumentKey, offset: number, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  finish(document: DocumentKey): Promise<void>;
  locate(document: ProjectDocument): Promise<SavedSource | undefined>;
  remove(document: DocumentKey): Promise<void>;
  clear(): Promise<void>;
}

const ROOT = 'documents';

export function isSameFile(a: DocumentKey, b: DocumentKey): boolean {
  return a.id === b.id && a.hash === b.hash;
}

/** Changes whenever the text that can be searched does, as when OCR has read a scan. */
export function editionOf({ hash, indexed, awaitsOcr }: ProjectDocument): string {
  return indexed ? `${hash}${awaitsOcr ? ' before OCR' : ''}` : 'unread';
}

export function batchOf(page: number): number {
  return Math.floor((page - 1) / PAGES_PER_BATCH);
}

export function batchesOf({ pageCount }: ProjectDocument): number[] {
  return Array.from({ length: batchOf(pageCount ?? 0) + 1 }, (_, batch) => batch);
}

export function isWhole({ document, hasFile, text }: CachedDocument): boolean {
  return hasFile && (!document.indexed || text?.edition === editionOf(document));
}

export function openShelf(userId: string, closed: AbortSignal): Shelf {
  const home = `${ROOT}/${userId}`;
  const folderOf = ({ id, hash }: DocumentKey): string => `${home}/${hash}-${stringHash(id)}`;
  const pdfOf = (document: DocumentKey): string => `${folderOf(document)}/file.pdf`;

  async function readJson<T>(path: string): Promise<T | undefined> {
    const text = await cacheFiles.read(`${path}.json`);
    return text === undefined ? undefined : (JSON.parse(text) as T);
  }

  async function store(write: () => Promise<void>): Promise<void> {
    // A write that fell due after the wipe would bring the folder back.
    if (closed.aborted) throw localError('cancelled');
    await write().catch(() => Promise.reject(localError('storage_full')));
  }

  /** The system may have removed any of the files since they were written. */
  async function inspect(folder: string): Promise<CachedDocument | undefined> {
    const entry = await readJson<Entry>(`${folder}/entry`).catch(() => undefined);
    if (!entry) return undefined;
    const { document } = entry;
    const hasFile = !!(await cacheFiles.locate(pdfOf(document), document.sizeBytes));
    const receivedBytes = hasFile ? document.sizeBytes : await cacheFiles.received(pdfOf(document));
    const names = new Set(await cacheFiles.list(folder));
    const hasText = batchesOf(document)
      .flatMap((batch) => [`text-${batch}`, `boxes-${batch}`, 'outline'])
      .every((part) => names.has(`${part}.json`));
    return { ...entry, text: hasText ? entry.text : undefined, hasFile, receivedBytes };
  }

  async function inspectOrRemove(name: string): Promise<CachedDocument | never[]> {
    const cached = await inspect(`${home}/${name}`);
    if (!cached) await cacheFiles.remove(`${home}/${name}`);
    return cached ?? [];
  }

  return {
    list: async () =>
      (await Promise.all((await cacheFiles.list(home)).map(inspectOrRemove))).flat(),
    find: (document) => inspect(folderOf(document)),
    read: (document, part) => readJson(`${folderOf(document)}/${part}`),
    async write(document, part, value) {
      const text = JSON.stringify(value);
      await store(() => cacheFiles.write(`${folderOf(document)}/${part}.json`, text));
      return text.length;
    },
    append: (document, offset, bytes) =>
      store(() => cacheFiles.append(pdfOf(document), offset, bytes)),
    finish: (document) => store(() => cacheFiles.finish(pdfOf(document))),
    locate: (document) => cacheFiles.locate(pdfOf(document), document.sizeBytes),
    remove: (document) => cacheFiles.remove(folderOf(document)),
    clear: () => cacheFiles.remove(home),
  };
}

export function wipeCachedDocuments(exceptUserId?: string): Promise<void> {
  return wipeUserFolders(cacheFiles, ROOT, exceptUserId);
}
