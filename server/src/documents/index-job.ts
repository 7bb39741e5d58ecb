import type { Updateable } from 'kysely';
import type { Context, Transaction } from '../context';
import type { Db, Tables } from '../database/schema';
import type { Job } from '../jobs/job';
import type { IndexedPage } from './read-batch.worker';
import { READER_THREADS, readBatchInThread } from './reader-pool';

interface Target {
  id: string;
  revision: number;
}

/** Undefined once the document is replaced, or another run of the job has finished it. */
function lockIfQueued(
  db: Db,
  { id, revision }: Target,
): Promise<{ projectId: string; hash: string } | undefined> {
  return db
    .selectFrom('documents')
    .select(['projectId', 'hash'])
    .where((eb) => eb.and({ id, revision, state: 'queued' }))
    .forNoKeyUpdate()
    .executeTakeFirst();
}

export async function deletePages({ db }: Transaction, documentId: string): Promise<void> {
  await db.deleteFrom('documentPassages').where('documentId', '=', documentId).execute();
  await db.deleteFrom('documentPages').where('documentId', '=', documentId).execute();
}

/** False when the pages are no longer wanted. */
function store(context: Context, target: Target, pages: IndexedPage[]): Promise<boolean> {
  return context.transaction(async ({ db }) => {
    const document = await lockIfQueued(db, target);
    if (!document) return false;
    const { projectId } = document;
    const documentId = target.id;
    const rows = pages.map(({ page, text, boxes }) => ({ documentId, page, text, boxes }));
    const passages = pages.flatMap(({ page, passages }) =>
      passages.map((search, part) => ({ projectId, documentId, page, part, search })),
    );
    for (const [table, values] of [
      ['documentPages', rows],
      ['documentPassages', passages],
    ] as const) {
      if (values.length === 0) continue;
      await db
        .insertInto(table)
        .values(values)
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    }
    return true;
  });
}

function finish(
  context: Context,
  target: Target,
  result: Updateable<Tables['documents']>,
): Promise<void> {
  return context.transaction(async (tx) => {
    if (!(await lockIfQueued(tx.db, target))) return;
    if (result.state === 'failed') await deletePages(tx, target.id);
    await tx.db.updateTable('documents').set(result).where('id', '=', target.id).execute();
  });
}

async function indexFile(
  context: Context,
  target: Target,
  path: string,
  stopping: AbortSignal,
): Promise<void> {
  const unreadablePages: number[] = [];
  let pageCount = 0;
  let batch = await readBatchInThread({ path, from: 1 }, stopping);
  while ('pages' in batch) {
    const { pages, isLast } = batch;
    pageCount += pages.length;
    unreadablePages.push(...pages.filter(({ readable }) => !readable).map(({ page }) => page));
    const [isWanted, next] = await Promise.all([
      store(context, target, pages),
      isLast ? undefined : readBatchInThread({ path, from: pageCount + 1 }, stopping),
    ]);
    if (!isWanted) return;
    if (!next) {
      const state = unreadablePages.length > 0 ? 'partly_readable' : 'ready';
      return finish(context, target, { state, pageCount, unreadablePages });
    }
    batch = next;
  }
  return finish(context, target, { state: 'failed', failure: batch.failure });
}

export const indexDocumentJob: Job<Target> = {
  name: 'index-document',
  runsInCommands: true,
  concurrency: READER_THREADS,
  expireInSeconds: 60 * 60,
  async run(context, target, stopping) {
    const document = await lockIfQueued(context.db, target);
    if (!document) return;
    await context.files.withLocalPath(document.hash, (path) =>
      indexFile(context, target, path, stopping),
    );
  },
  giveUp: (context, target) =>
    finish(context, target, {
      state: 'failed',
      failure: 'The server could not index the file. Its log says why.',
    }),
};
