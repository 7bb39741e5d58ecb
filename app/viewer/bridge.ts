import type { Rectangle } from '@leads/contract/documents/highlights';
import { z } from 'zod';
import { plainKeys } from './shortcuts';

/** A PDF in the document cache: a file on a phone, a Blob in a browser. */
export type SavedSource = { kind: 'file'; uri: string } | { kind: 'blob'; blob: Blob };

/** Where the bytes of a PDF come from. */
export type Source = { kind: 'link'; url: string } | SavedSource;

/** A hit, by its page and its place among that page's hits. */
export interface HitPosition {
  page: number;
  index: number;
}

export interface PageHighlights {
  page: number;
  hits: Rectangle[][];
}

export type ZoomChange = 'in' | 'out' | 'fit';

/** From the app to the viewer page. A loaded page opens one document. */
export type ViewerCommand =
  | { type: 'open'; source: Source; sizeBytes: number; page: number }
  /** The same bytes from elsewhere. After `linkExpired` or `stalled`, reads wait for this. */
  | { type: 'source'; source: Source }
  | { type: 'goTo'; page: number }
  | { type: 'zoom'; change: ZoomChange }
  | { type: 'highlight'; pages: PageHighlights[]; current: HitPosition | undefined }
  | { type: 'reveal'; page: number; rectangles: Rectangle[] };

/** From the viewer page to the app, which checks them since the page handles others' files. */
export const viewerEvent = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('opened'), pageCount: z.int() }),
  /** The first page is on screen, so the connection is free for other work. */
  z.object({ type: z.literal('drawn') }),
  z.object({ type: z.literal('failed'), reason: z.enum(['password', 'unreadable']) }),
  z.object({ type: z.literal('linkExpired') }),
  z.object({ type: z.literal('stalled') }),
  z.object({
    type: z.literal('moved'),
    page: z.int(),
    firstVisible: z.int(),
    lastVisible: z.int(),
  }),
  z.object({ type: z.literal('linkPressed'), url: z.string().regex(/^(https?|mailto|tel):/) }),
  z.object({ type: z.literal('shortcut'), name: z.enum(plainKeys) }),
]);
export type ViewerEvent = z.infer<typeof viewerEvent>;
