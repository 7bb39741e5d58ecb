import { sql } from 'kysely';
import type { Db } from '../database/schema';
import type { IndexedPage } from './indexed-page';
import type { DocumentRow } from './turn';

const PORTION = { pages: 50, characters: 200_000 };

/** Each is stored in one transaction, for which the embedded database keeps everyone waiting. */
export function* inPortions(pages: IndexedPage[]): Generator<IndexedPage[]> {
  let portion: IndexedPage[] = [];
  let characters = 0;
  for (const page of pages) {
    portion.push(page);
    characters += page.text.length;
    if (portion.length < PORTION.pages && characters < PORTION.characters) continue;
    yield portion;
    [portion, characters] = [[], 0];
  }
  if (portion.length > 0) yield portion;
}

export async function deletePages(db: Db, documentId: string): Promise<void> {
  await db.deleteFrom('documentPassages').where('documentId', '=', documentId).execute();
  await db.deleteFrom('documentPages').where('documentId', '=', documentId).execute();
}

/** These pages stay unreadable, and wait for OCR no longer. */
export async function giveUpPages(db: Db, documentId: string, numbers: number[]): Promise<void> {
  await db
    .updateTable('documentPages')
    .set({ readable: false, awaitsOcr: false })
    .where('documentId', '=', documentId)
    .where('page', 'in', numbers)
    .execute();
}

/** Replaces pages in place, so that search has no gap. What OCR found outlasts a reindex. */
export async function storePages(
  db: Db,
  { id: documentId, projectId }: DocumentRow,
  pages: IndexedPage[],
  source: 'text' | 'ocr',
): Promise<void> {
  const rows = pages.map(({ passages, ...page }) => ({
    ...page,
    documentId,
    source,
    awaitsOcr: source === 'text' && !page.readable,
  }));
  const written = await db
    .insertInto('documentPages')
    .values(rows)
    .onConflict((conflict) =>
      conflict
        .columns(['documentId', 'page'])
        .doUpdateSet(({ ref }) => ({
          width: ref('excluded.width'),
          height: ref('excluded.height'),
          text: ref('excluded.text'),
          boxes: ref('excluded.boxes'),
          readable: ref('excluded.readable'),
          source: ref('excluded.source'),
          awaitsOcr: ref('excluded.awaitsOcr'),
        }))
        .where(sql<boolean>`not (excluded.awaits_ocr and document_pages.source = 'ocr')`),
    )
    .returning('page')
    .execute();
  const numbers = written.map(({ page }) => page);
  if (numbers.length === 0) return;
  await db
    .deleteFrom('documentPassages')
    .where('documentId', '=', documentId)
    .where('page', 'in', numbers)
    .execute();
  const passages = pages
    .filter(({ page }) => numbers.includes(page))
    .flatMap(({ page, passages }) =>
      passages.map((passage, part) => ({ projectId, documentId, page, part, ...passage })),
    );
  if (passages.length > 0) await db.insertInto('documentPassages').values(passages).execute();
}
