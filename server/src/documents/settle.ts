import type { Transaction } from '../context';
import type { Db } from '../database/schema';
import { withReader } from '../reading/readers';
import { storeReading } from '../reading/store-reading';
import type { StoredPage } from './indexed-page';
import type { DocumentRow, Turn } from './turn';

/** Others get a turn on the embedded database between these. */
const PAGES_PER_READ = 200;

async function loadPages(db: Db, id: string): Promise<(StoredPage & { awaitsOcr: boolean })[]> {
  const pages = [];
  for (let last = 0; pages.length === last; last += PAGES_PER_READ) {
    const rows = await db
      .selectFrom('documentPages')
      .select(['page', 'width', 'height', 'text', 'boxes', 'readable', 'awaitsOcr'])
      .where('documentId', '=', id)
      .where((eb) => eb.between('page', last + 1, last + PAGES_PER_READ))
      .orderBy('page')
      .execute();
    pages.push(...rows);
  }
  return pages;
}

/**
 * Works out what a document's stored pages say, and stores that with the document's new state.
 * `finish` runs in the same transaction, and learns whether any page was still waiting for OCR.
 */
export async function settle(
  { context, target, stopping, write }: Turn,
  finish: (tx: Transaction, document: DocumentRow, needsOcr: boolean) => Promise<void>,
): Promise<void> {
  const { id, silent = false } = target;
  const pages = await loadPages(context.db, id);
  const reading = await withReader((run) => run('understand', pages), stopping);
  const unreadablePages = pages.filter(({ readable }) => !readable).map(({ page }) => page);
  const state = unreadablePages.length > 0 ? 'partly_readable' : 'ready';
  const needsOcr = pages.some(({ awaitsOcr }) => awaitsOcr);
  await write(async (tx, document) => {
    await tx.db
      .updateTable('documents')
      .set({ state, pageCount: pages.length, unreadablePages })
      .where('id', '=', id)
      .execute();
    await finish(tx, document, needsOcr);
    await storeReading(tx, { projectId: document.projectId, documentId: id, reading, silent });
  });
}
