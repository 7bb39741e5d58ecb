import { randomBytes } from 'node:crypto';
import type { ImportRequest, ImportStatus } from '@leads/contract/intake/operator-routes';
import { sql } from 'kysely';
import type { Context } from '../context';
import type { Db } from '../database/schema';
import { found } from '../refusal';
import { importJob } from './import-job';
import { parseMapping } from './mapping/mapping';
import { refuseOversizedList } from './size-limit';

/** A source is new until one of its imports has run to the end and loaded something. */
async function isNewSource(db: Db, source: string): Promise<boolean> {
  const earlier = await db
    .selectFrom('imports')
    .select('id')
    .where((row) => row.and({ source, failure: null }))
    .where('finishedAt', 'is not', null)
    .where(
      sql<boolean>`request @> '{"dryRun": false}' and jsonb_path_exists(tally, '$.projects.* ? (@ > 0)')`,
    )
    .limit(1)
    .executeTakeFirst();
  return !earlier;
}

/** Asking again for an import that has not ended resumes it. */
export async function startImport(
  context: Context,
  request: ImportRequest,
): Promise<{ id: string }> {
  const { sizeBytes } = found(await context.files.find(request.hash), 'file');
  refuseOversizedList(request.format, sizeBytes);
  if (request.uploadsHash) found(await context.files.find(request.uploadsHash), 'file');
  const source = request.mapping ? parseMapping(request.mapping).name : null;
  return context.transaction(async ({ db, enqueue }) => {
    const interrupted = await db
      .selectFrom('imports')
      .select('id')
      .where('finishedAt', 'is', null)
      .where(sql<boolean>`request = ${JSON.stringify(request)}::text::jsonb`)
      .executeTakeFirst();
    // Short, since it is written beside every key and Update.
    const id = interrupted?.id ?? randomBytes(8).toString('hex');
    if (!interrupted) {
      const projects = { created: 0, updated: 0, unchanged: 0 };
      const tally = { projects, documents: [], rejectedCount: 0, warningCount: 0 };
      const isSilent = request.silent || (source !== null && (await isNewSource(db, source)));
      const startedAt = context.clock.now();
      await db
        .insertInto('imports')
        .values({ id, request, source, isSilent, tally, startedAt })
        .execute();
    }
    await enqueue(importJob, { id });
    return { id };
  });
}

export async function importStatus(db: Db, id: string): Promise<ImportStatus> {
  const query = db
    .selectFrom('imports')
    .select(['cursor', 'progress', 'tally', 'failure', 'finishedAt']);
  const {
    cursor: records,
    progress,
    tally,
    failure,
    finishedAt,
  } = found(await query.where('id', '=', id).executeTakeFirst(), 'import');
  if (!finishedAt) return { records, progress, report: null };

  const problems = await db
    .selectFrom('importProblems')
    .select(['isRejection', 'problem'])
    .where('importId', '=', id)
    .orderBy('id')
    .execute();
  const rejected = problems.flatMap(({ isRejection, problem }) => (isRejection ? problem : []));
  const warnings = problems.flatMap(({ isRejection, problem }) => (isRejection ? [] : problem));
  return {
    records,
    progress,
    report: { ...tally, rejected, warnings, failure: failure ?? undefined },
  };
}
