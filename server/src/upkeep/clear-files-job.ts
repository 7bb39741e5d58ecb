import { text } from 'node:stream/consumers';
import { subDays } from 'date-fns/subDays';
import { sql } from 'kysely';
import type { Context } from '../context';
import { insertAll, isAmong } from '../intake/writing/bulk';
import type { Job } from '../jobs/job';

/** Counted from when a file is first found unused. It outlasts any upload, import or backup. */
const GRACE_DAYS = 3;
const FILES_PER_BATCH = 500;

/** The lists of unfinished imports, and the PDFs that wait for them. */
async function filesOfImports({ db, files }: Context): Promise<Set<string>> {
  const running = db.selectFrom('imports').select('request').where('finishedAt', 'is', null);
  const hashes = [];
  for (const { request } of await running.execute()) {
    const { hash, uploadsHash } = request;
    const uploads = uploadsHash ? await text(await files.read(uploadsHash)) : '';
    hashes.push([hash, uploadsHash ?? hash], uploads.match(/[0-9a-f]{64}/g) ?? []);
  }
  return new Set(hashes.flat());
}

interface Pass {
  awaited: Set<string>;
  graceBegan: string;
}

async function clearBatch(
  context: Context,
  hashes: string[],
  { awaited, graceBegan }: Pass,
): Promise<void> {
  const { db, files, clock } = context;
  const isListed = isAmong('hash', hashes);
  const documents = await db.selectFrom('documents').select('hash').where(isListed).execute();
  const attached = new Set(documents.map(({ hash }) => hash));
  const isUsed = (hash: string): boolean => attached.has(hash) || awaited.has(hash);
  await db
    .deleteFrom('unusedFiles')
    .where(isAmong('hash', hashes.filter(isUsed)))
    .execute();

  const marks = await db.selectFrom('unusedFiles').selectAll().where(isListed).execute();
  const marked = new Set(marks.map(({ hash }) => hash));
  const newlyUnused = hashes
    .filter((hash) => !isUsed(hash) && !marked.has(hash))
    .map((hash) => ({ hash, noticedAt: clock.now(), isGoing: false }));
  await insertAll(db, 'unusedFiles', newlyUnused, ['hash']);

  for (const { hash } of marks.filter(({ noticedAt }) => noticedAt <= graceBegan)) {
    const due = await db
      .updateTable('unusedFiles')
      .set({ isGoing: true })
      .where('hash', '=', hash)
      .where('noticedAt', '<=', graceBegan)
      .where(sql<boolean>`not exists (select from documents where hash = ${hash})`)
      .returning('hash')
      .executeTakeFirst();
    if (!due) continue;
    await files.remove(hash);
    await db.deleteFrom('unusedFiles').where('hash', '=', hash).execute();
  }
}

export const clearFilesJob: Job = {
  name: 'clear-unused-files',
  cron: '17 3 * * *',
  expireInSeconds: 6 * 60 * 60,
  async run(context, _payload, stopping) {
    // An empty database beside a full store is a wrong setting, or a restore still to come.
    const anyImport = context.db.selectFrom('imports').select('id').limit(1);
    if (!(await anyImport.executeTakeFirst())) return;

    const graceBegan = subDays(context.clock.now(), GRACE_DAYS).toISOString();
    const pass = { awaited: await filesOfImports(context), graceBegan };
    const batch: string[] = [];
    for await (const { hash } of context.files.list()) {
      stopping.throwIfAborted();
      if (batch.push(hash) === FILES_PER_BATCH) await clearBatch(context, batch.splice(0), pass);
    }
    await clearBatch(context, batch, pass);
    // What is still due was not listed, so it has gone some other way.
    await context.db.deleteFrom('unusedFiles').where('noticedAt', '<=', graceBegan).execute();
  },
};
