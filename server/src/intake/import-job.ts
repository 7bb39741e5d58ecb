import type { Uploads } from '@leads/contract/intake/operator-routes';
import { subDays } from 'date-fns/subDays';
import type { Context } from '../context';
import type { Job } from '../jobs/job';
import { notifyJob } from '../notifications/notify-job';
import { Refusal } from '../refusal';
import { readBatches } from './batches';
import { parseMapping } from './mapping/mapping';
import type { Run } from './writing/turn';
import { writeBatch } from './writing/write-batch';

const PROBLEMS_KEPT_DAYS = 7;

async function findUploads({ files }: Context, uploads: Uploads): Promise<Run['files']> {
  const found: Run['files'] = new Map();
  for (const [fileUrl, upload] of Object.entries(uploads)) {
    const file = 'hash' in upload ? await files.find(upload.hash) : upload;
    if (file) found.set(fileUrl, file);
  }
  return found;
}

/** Lets go of the notifications that waited for the import, whether or not it reached its end. */
function finish(
  { transaction, clock }: Context,
  id: string,
  failure: string | null,
): Promise<void> {
  return transaction(async ({ db, enqueue }) => {
    await db
      .updateTable('imports')
      .set({ finishedAt: clock.now(), failure })
      .where((row) => row.and({ id, finishedAt: null }))
      .execute();
    await db.deleteFrom('importKeys').where('importId', '=', id).execute();
    const old = db
      .selectFrom('imports')
      .select('id')
      .where('finishedAt', '<', subDays(clock.now(), PROBLEMS_KEPT_DAYS).toISOString());
    await db.deleteFrom('importProblems').where('importId', 'in', old).execute();
    await enqueue(notifyJob, {});
  });
}

async function load(context: Context, importId: string, stopping: AbortSignal): Promise<void> {
  const { request, cursor, startedAt, finishedAt, isSilent } = await context.db
    .selectFrom('imports')
    .selectAll()
    .where('id', '=', importId)
    .executeTakeFirstOrThrow();
  if (finishedAt) return;
  const run: Run = {
    importId,
    startedAt,
    isSilent,
    isDryRun: request.dryRun,
    sourceTitle: request.mapping && parseMapping(request.mapping).title,
    files: await findUploads(context, request.uploads),
  };
  await context.files.withLocalPath(request.hash, async (path) => {
    for await (const batch of readBatches({ path, request, cursor })) {
      stopping.throwIfAborted();
      await writeBatch(context, run, batch);
    }
  });
}

export const importJob: Job<{ id: string }> = {
  name: 'import',
  runsInCommands: true,
  // So that a small file need not wait for a large one.
  concurrency: 2,
  async run(context, { id }, stopping) {
    try {
      await load(context, id, stopping);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      return finish(context, id, error.message);
    }
    await finish(context, id, null);
  },
  giveUp: (context, { id }) =>
    finish(
      context,
      id,
      'The import failed on the server, whose log says why. It is safe to run again',
    ),
};
