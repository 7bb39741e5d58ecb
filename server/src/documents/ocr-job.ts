import { PdfError } from '@leads/spec-reader/pages/pdf-error';
import type { Db } from '../database/schema';
import type { Job } from '../jobs/job';
import { withOcr } from '../reading/readers';
import { settle } from './settle';
import { giveUpPages, storePages } from './store-pages';
import { takeTurn, type DocumentRow, type IsDue, type Target, type Turn } from './turn';

/** After this a long scan goes to the back of the queue, so that a short one is not kept waiting. */
const TURN_MILLISECONDS = 30_000;

const isDue: IsDue = ({ awaitsOcr }) => awaitsOcr;

async function nextPage(db: Db, documentId: string): Promise<number | undefined> {
  const row = await db
    .selectFrom('documentPages')
    .select('page')
    .where((eb) => eb.and({ documentId, awaitsOcr: true }))
    .orderBy('page')
    .limit(1)
    .executeTakeFirst();
  return row?.page;
}

async function recognise({ stopping, write }: Turn, path: string, number: number): Promise<void> {
  try {
    const page = await withOcr((run) => run('readForIndex', { path, number }), stopping);
    await write(({ db }, document) => storePages(db, document, [page], 'ocr'));
  } catch (error) {
    if (!(error instanceof PdfError)) throw error;
    await write(({ db }, { id }) => giveUpPages(db, id, [number]));
  }
}

async function stopWaiting(db: Db, id: string, failure?: string): Promise<void> {
  await db
    .updateTable('documents')
    .set({ awaitsOcr: false, failure })
    .where('id', '=', id)
    .execute();
}

async function recogniseSome(turn: Turn, { id, hash }: DocumentRow): Promise<void> {
  const { context, target, write } = turn;
  const deadline = performance.now() + TURN_MILLISECONDS;
  let page = await nextPage(context.db, id);
  await context.files.withLocalPath(hash, async (path) => {
    for (; page && performance.now() < deadline; page = await nextPage(context.db, id)) {
      await recognise(turn, path, page);
    }
  });
  if (page) return write((tx) => tx.enqueue(ocrJob, target));
  await settle(turn, (tx, _, needsOcr) =>
    needsOcr ? tx.enqueue(ocrJob, target) : stopWaiting(tx.db, id),
  );
}

/** Only a server does this: a command leaves it in the queue. */
export const ocrJob: Job<Target> = {
  name: 'ocr-document',
  run: (context, target, stopping) => takeTurn({ context, target, stopping }, isDue, recogniseSome),
  giveUp: (context, target) =>
    takeTurn({ context, target }, isDue, ({ write }) =>
      write(({ db }) => stopWaiting(db, target.id, 'The server could not read the scanned pages.')),
    ),
};
