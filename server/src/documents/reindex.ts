import { READER_VERSION } from '@leads/spec-reader/read-specification';
import type { Context, Transaction } from '../context';
import { reindexDocumentJob } from './index-job';

const DOCUMENTS_PER_REQUEST = 100;

export async function reindexDocument(
  tx: Transaction,
  target: { id: string; revision: number },
): Promise<void> {
  await tx.db
    .updateTable('documents')
    .set({ reindexing: true, failure: null })
    .where((eb) => eb.and(target))
    .execute();
  await tx.enqueue(reindexDocumentJob, { ...target, silent: true });
}

/** Queues the next few indexed documents in the order of their ids, and returns those ids. */
export async function queueReindexing(
  { db, transaction }: Context,
  { all, after }: { all: boolean; after: string },
): Promise<string[]> {
  const documents = await db
    .selectFrom('documents')
    .select(['id', 'revision'])
    .where('id', '>', after)
    .where('state', 'in', ['ready', 'partly_readable'])
    .$if(!all, (query) => query.where('readerVersion', '<', READER_VERSION))
    .orderBy('id')
    .limit(DOCUMENTS_PER_REQUEST)
    .execute();
  // One at a time, since holding several documents' locks could deadlock with an import.
  for (const target of documents) await transaction((tx) => reindexDocument(tx, target));
  return documents.map(({ id }) => id);
}
