import type { Transaction } from '../context';
import { resumeIndexing } from './attach';
import { reindexDocument } from './reindex';
import { lockProject } from './turn';

/** Queues a document again if its indexing, or its last reindexing, failed. */
export async function retryDocument(tx: Transaction, id: string, now: Date): Promise<void> {
  const failed = tx.db
    .selectFrom('documents')
    .selectAll()
    .where('id', '=', id)
    .where('failure', 'is not', null);
  const seen = await failed.executeTakeFirst();
  if (!seen) return;
  await lockProject(tx.db, seen.projectId);
  const document = await failed.forNoKeyUpdate().executeTakeFirst();
  if (document?.state === 'failed') await resumeIndexing(tx, document, { now });
  else if (document) await reindexDocument(tx, { id, revision: document.revision });
}
