import type { ProjectDocument } from '@leads/contract/documents/document';
import { limits } from '@leads/contract/limits';
import type { CachedDocument } from './shelf';

/** A dense page's words and their positions, until they have been fetched and counted. */
const TEXT_BYTES_A_PAGE = 12_000;
const MB = 1024 * 1024;
/** A glance at a set of drawings should neither empty the cache nor use up a data plan. */
const UNASKED_BYTES = { metered: 25 * MB, unmetered: limits.documentCacheBytes / 2 };

export function footprint(
  { sizeBytes, pageCount }: ProjectDocument,
  text?: CachedDocument['text'],
): number {
  return sizeBytes + (text?.bytes ?? (pageCount ?? 0) * TEXT_BYTES_A_PAGE);
}

export function bytesUsed(cached: CachedDocument[]): number {
  return cached.reduce(
    (sum, { receivedBytes, text }) => sum + receivedBytes + (text?.bytes ?? 0),
    0,
  );
}

export function isSavedUnasked({ sizeBytes }: ProjectDocument, isMetered: boolean): boolean {
  return sizeBytes <= UNASKED_BYTES[isMetered ? 'metered' : 'unmetered'];
}

/** The least recently opened, which must go for the rest to fit. */
export function overflow(cached: CachedDocument[]): CachedDocument[] {
  let room = limits.documentCacheBytes;
  return [...cached]
    .sort((a, b) => b.openedAt - a.openedAt)
    .filter(({ document, text }) => (room -= footprint(document, text)) < 0);
}
