import { PdfError } from '@leads/spec-reader/pages/pdf-error';
import pLimit from 'p-limit';
import type { Job } from '../jobs/job';
import { damagedPagesOf } from '../reading/damaged-pages';
import { READERS } from '../reading/readers';
import { spreadOverReaders } from '../reading/spread';
import { markProjectsStale } from '../standing/stale';
import { withdrawUpdates } from '../updates/record';
import { recountDocuments } from './count';
import { ocrJob } from './ocr-job';
import { settle } from './settle';
import { deletePages, giveUpPages, inPortions, storePages } from './store-pages';
import { takeTurn, type DocumentRow, type IsDue, type Target, type Turn } from './turn';

async function storeText({ stopping, write }: Turn, path: string): Promise<void> {
  // They would wait for the project's lock anyway, and ahead of searches on the embedded database.
  const oneAtATime = pLimit(1);
  await spreadOverReaders({
    path,
    stopping,
    read: (run, range) => run('readForIndex', range),
    async take(pages) {
      for (const portion of inPortions(pages))
        await oneAtATime(write, ({ db }, document) => storePages(db, document, portion, 'text'));
    },
  });
  const damaged = await damagedPagesOf(path, stopping);
  if (damaged.length > 0) await write(({ db }, { id }) => giveUpPages(db, id, damaged));
}

async function index(turn: Turn, { id, hash }: DocumentRow): Promise<void> {
  const { context, target } = turn;
  await context.files.withLocalPath(hash, (path) => storeText(turn, path));
  await settle(turn, async (tx, { awaitsOcr }, needsOcr) => {
    if (needsOcr && !awaitsOcr) await tx.enqueue(ocrJob, target);
    await tx.db
      .updateTable('documents')
      .set({ reindexing: false, awaitsOcr: awaitsOcr || needsOcr })
      .where('id', '=', id)
      .execute();
  });
}

/** A document that was searchable stays so. */
function fail({ write }: Turn, failure: string): Promise<void> {
  return write(async (tx, { id, projectId, state }) => {
    const { db } = tx;
    const document = db.updateTable('documents').where('id', '=', id);
    if (state !== 'queued')
      return void (await document.set({ failure, reindexing: false }).execute());
    await document.set({ failure, state: 'failed' }).execute();
    await deletePages(db, id);
    await withdrawUpdates(db, { id, projectId });
    await recountDocuments(db, projectId);
    await markProjectsStale(tx, [projectId], { silent: true });
  });
}

function indexingJob(name: string, isDue: IsDue): Job<Target> {
  return {
    name,
    runsInCommands: true,
    concurrency: Math.max(READERS, 2),
    run: (context, target, stopping) =>
      takeTurn({ context, target, stopping }, isDue, (turn, document) =>
        index(turn, document).catch((error: unknown) => {
          if (error instanceof PdfError) return fail(turn, error.message);
          throw error;
        }),
      ),
    giveUp: (context, target) =>
      takeTurn({ context, target }, isDue, (turn) =>
        fail(turn, 'The server could not index the file. Its log says why.'),
      ),
  };
}

export const indexDocumentJob = indexingJob('index-document', ({ state }) => state === 'queued');

/** A queue of its own, so that a new document does not wait behind the whole catalogue. */
export const reindexDocumentJob = indexingJob('reindex-document', ({ reindexing }) => reindexing);
