import type { Reading } from '@leads/contract/reading/reading';
import { READER_VERSION } from '@leads/spec-reader/read-specification';
import type { Transaction } from '../context';
import { markProjectsStale } from '../standing/stale';

export interface ReadingChange {
  projectId: string;
  documentId: string;
  /** Null when the document's file is replaced, and the old reading no longer holds. */
  reading: Reading | null;
  /** Nobody is to be told of it: it comes of a reindex, a silent import or a withdrawn reading. */
  silent: boolean;
}

/** A statement takes at most 32,767 values. */
const ROWS_PER_INSERT = 2000;

const tables = [
  ['documentSections', 'sections'],
  ['documentMentions', 'mentions'],
  ['documentDeadlines', 'deadlines'],
  ['documentBidDates', 'bidDates'],
] as const;

/**
 * Every change to what a document is known to say comes through here. The caller holds the locks
 * on the project and the document, and has already set the document's state and unreadable pages.
 */
export async function storeReading(tx: Transaction, change: ReadingChange): Promise<void> {
  const { db } = tx;
  const { projectId, documentId, reading, silent } = change;
  for (const [table, list] of tables) {
    await db.deleteFrom(table).where('documentId', '=', documentId).execute();
    const found = reading?.[list] ?? [];
    const rows = found.map((row, position) => ({ ...row, projectId, documentId, position }));
    for (let from = 0; from < rows.length; from += ROWS_PER_INSERT) {
      await db
        .insertInto(table)
        .values(rows.slice(from, from + ROWS_PER_INSERT))
        .execute();
    }
  }
  await db
    .updateTable('documents')
    .set({
      readerVersion: reading && READER_VERSION,
      addendumNumber: reading?.addendumNumber ?? null,
    })
    .where('id', '=', documentId)
    .execute();
  await markProjectsStale(tx, [projectId], { silent });
}
