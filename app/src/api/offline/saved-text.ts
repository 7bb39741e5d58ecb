import type { PageWords, ProjectDocument } from '@leads/contract/documents/document';
import { findMatches, hitOn } from '@leads/contract/documents/hits';
import type { DocumentHit, OutlineSection } from '@leads/contract/documents/routes';
import { findPhrase, type Phrase } from '@leads/contract/text/phrase';
import { localError } from '../errors';
import { batchesOf, batchOf, editionOf, type Shelf } from './shelf';

export interface SavedHits {
  hits: DocumentHit[];
  asPrefix: boolean;
  /** The ids of the documents that were searched. */
  searched: string[];
}

/** Reading a page holds the thread, so the screen gets a turn this often. */
const TURN_MS = 30;

async function hasText(shelf: Shelf, document: ProjectDocument): Promise<boolean> {
  return (await shelf.find(document))?.text?.edition === editionOf(document);
}

export async function savedOutline(
  shelf: Shelf,
  document: ProjectDocument,
): Promise<OutlineSection[] | undefined> {
  return (await hasText(shelf, document)) ? shelf.read(document, 'outline') : undefined;
}

export async function savedWords(
  shelf: Shelf,
  document: ProjectDocument,
  page: number,
): Promise<PageWords | undefined> {
  if (!(await hasText(shelf, document))) return undefined;
  const text = (await shelf.read(document, `text-${batchOf(page)}`))?.[page];
  const boxes = (await shelf.read(document, `boxes-${batchOf(page)}`))?.[page];
  return text !== undefined && boxes ? { text, boxes } : undefined;
}

async function hitsIn(
  shelf: Shelf,
  document: ProjectDocument,
  phrase: Phrase,
  signal: AbortSignal,
): Promise<DocumentHit[]> {
  const sections = (await shelf.read(document, 'outline')) ?? [];
  const hits: DocumentHit[] = [];
  let turnBegan = Date.now();
  for (const batch of batchesOf(document)) {
    const texts = (await shelf.read(document, `text-${batch}`)) ?? {};
    for (const [page, text] of Object.entries(texts)) {
      if (findPhrase(text, phrase).length > 0) {
        hits.push(hitOn({ documentId: document.id, page: Number(page), text }, phrase, sections));
      }
      if (Date.now() - turnBegan < TURN_MS) continue;
      await new Promise((resolve) => setTimeout(resolve));
      if (signal.aborted) throw localError('cancelled');
      turnBegan = Date.now();
    }
  }
  return hits;
}

/** Searches those of `documents` whose text is saved, in their order. Undefined if none is. */
export async function searchSaved(
  shelf: Shelf,
  documents: ProjectDocument[],
  query: string,
  signal: AbortSignal,
): Promise<SavedHits | undefined> {
  const isSaved = await Promise.all(documents.map((document) => hasText(shelf, document)));
  const saved = documents.filter((_, index) => isSaved[index]);
  if (saved.length === 0) return undefined;
  const { pages: hits, asPrefix } = await findMatches(query, async (phrase) => {
    const found = [];
    for (const document of saved) found.push(await hitsIn(shelf, document, phrase, signal));
    return found.flat();
  });
  return { hits, asPrefix, searched: saved.map(({ id }) => id) };
}
