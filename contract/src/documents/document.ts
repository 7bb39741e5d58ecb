import { z } from 'zod';
import { calendarDate, id } from '../api/fields';

export const SEARCH_NOT_READY_MESSAGE = 'Search not ready for this document';

export const documentType = z.enum(['specification', 'plan', 'addendum', 'other']);
export type DocumentType = z.infer<typeof documentType>;

export const documentTypeLabels: Record<DocumentType, string> = {
  specification: 'Specification',
  plan: 'Plan',
  addendum: 'Addendum',
  other: 'Other',
};

export const documentState = z.enum(['queued', 'ready', 'partly_readable', 'failed']);
export type DocumentState = z.infer<typeof documentState>;

export const projectDocument = z.object({
  id,
  projectId: id,
  type: documentType,
  title: z.string(),
  issuedAt: calendarDate,
  /** Null until the file has been read. */
  pageCount: z.number().nullable(),
  /** SHA-256 of the file. Caches key on this, never on a signed URL. */
  hash: z.string(),
  sizeBytes: z.number(),
  indexed: z.boolean(),
  state: documentState,
  failure: z.string().nullable(),
  /** Pages without usable text, such as scans, which search cannot see. */
  unreadablePages: z.array(z.number()),
  /** OCR has yet to try them. */
  awaitsOcr: z.boolean(),
  /** It is being read again, and is searched as it was meanwhile. */
  reindexing: z.boolean(),
  sectionCount: z.number(),
});
export type ProjectDocument = z.infer<typeof projectDocument>;

export const pageWords = z.object({
  /** Words parted by one space, lines by one newline. */
  text: z.string(),
  /** Left, top, right and bottom of each word, from the top left of the page as it is shown. */
  boxes: z.array(z.number()),
});
export type PageWords = z.infer<typeof pageWords>;
