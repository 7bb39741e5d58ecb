import { readFile } from 'node:fs/promises';
import { setTimeout } from 'node:timers/promises';
import { uploads, type Uploads } from '@leads/contract/intake/operator-routes';
import { sql } from 'kysely';
import type { Context } from '../context';
import type { Db } from '../database/schema';
import type { Job } from '../jobs/job';
import { notifyJob } from '../notifications/notify-job';
import { Refusal } from '../refusal';
import { restEarnedBy } from './giving-way';
import { parseMapping } from './mapping/mapping';
import { readAhead } from './read-ahead';
import { withoutBadReplacements } from './replacements';
import { forgetKeys } from './writing/keys';
import type { Run } from './writing/turn';
import { writeBatch } from './writing/write-batch';

function parseUploads(json: string): Uploads {
  try {
    return uploads.parse(JSON.parse(json));
  } catch {
    throw new Refusal('invalid', 'The list of uploads cannot be read');
  }
}

async function findUploads({ files }: Context, hash: string | undefined): Promise<Run['files']> {
  const found: Run['files'] = new Map();
  if (!hash) return found;
  const json = await files.withLocalPath(hash, (path) => readFile(path, 'utf8'));
  for (const [fileUrl, upload] of Object.entries(parseUploads(json))) {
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
    await forgetKeys(db, id);
    await db
      .updateTable('imports')
      .set({ finishedAt: clock.now(), failure })
      .where((row) => row.and({ id, finishedAt: null }))
      .execute();
    await enqueue(notifyJob, {});
  });
}

/** Searches plan badly on the statistics of a much smaller catalogue. */
async function refreshStatistics(db: Db, importId: string): Promise<void> {
  const { rows } = await sql`
    select from imports, pg_class
    where imports.id = ${importId} and pg_class.oid = 'projects'::regclass and request @> '{"dryRun": false}'
      and (tally #> '{projects,created}')::integer > 500 + reltuples / 2`.execute(db);
  if (rows.length > 0) await sql`analyze projects, companies, participations`.execute(db);
}

/** A word index keeps new entries in a list, which each search reads whole until they are filed. */
async function fileNewWords(db: Db): Promise<void> {
  await sql`select gin_clean_pending_list('projects_search_idx'),
    gin_clean_pending_list('companies_search_idx')`.execute(db);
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
    files: await findUploads(context, request.uploadsHash),
  };
  await context.files.withLocalPath(request.hash, async (path) => {
    for await (const read of readAhead({ path, request, cursor })) {
      stopping.throwIfAborted();
      const batch = await withoutBadReplacements(context, run, read, stopping);
      const rest = await restEarnedBy(() => writeBatch(context, run, batch));
      if (rest === 0) continue;
      await fileNewWords(context.db);
      await setTimeout(rest);
    }
  });
  await fileNewWords(context.db);
  await refreshStatistics(context.db, importId);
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
