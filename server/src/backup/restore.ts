import { mkdir } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { isDeepStrictEqual, promisify } from 'node:util';
import { gunzip } from 'node:zlib';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { sql } from 'kysely';
import type { Logger } from 'pino';
import type { Transaction } from '../context';
import { appliedMigrations, migrate, refuseUnknownMigrations } from '../database/migrate';
import { connectDatabase } from '../database/open';
import type { Db } from '../database/schema';
import type { FileStore } from '../files/file-store';
import { openFileStore } from '../files/open-store';
import { openJobQueue } from '../jobs/queue';
import { jobs } from '../jobs/registry';
import { Refusal } from '../refusal';
import type { Settings } from '../settings';
import { damaged, readArchive, type Entry } from './archive';
import { columnNames, listTables, prepareForCopying, withLooseTables, type Table } from './catalog';
import { pendingJobs, type Manifest } from './format';
import { verifyBackup, type Contents } from './inspect';

/** A store that was only ever started holds its own secrets, and nothing else. */
async function refuseUsedStore(db: Db, { migrations }: Manifest): Promise<void> {
  const applied = await appliedMigrations(db);
  refuseUnknownMigrations('This database', applied);
  const advice = 'Restore into a new data directory or a new database.';
  for (const { name } of await listTables(db)) {
    const { rows } = await sql`select from ${sql.id(name)} limit 1`.execute(db);
    if (applied.length === 0 || (rows.length > 0 && name !== 'secrets'))
      throw new Refusal('conflict', `This store already holds data (${name}). ${advice}`);
  }
  if (!applied.every((name) => migrations.includes(name)))
    throw new Refusal('conflict', `This store was set up after the backup's release. ${advice}`);
}

/** A server that carried on would sign with secrets that the restore replaces. */
async function refuseRunningServer(db: Db): Promise<void> {
  if ((await appliedMigrations(db)).length === 0) return;
  const { rows } = await sql`
    select from pg_stat_activity
    where datname = current_database() and usename = current_user
      and backend_type = 'client backend' and pid <> pg_backend_pid()`.execute(db);
  if (rows.length > 0) throw new Refusal('conflict', 'This database is in use. Stop its servers.');
}

async function unpack({ content }: Entry): Promise<string> {
  return String(await promisify(gunzip)(await buffer(content)));
}

async function insertRows(db: Db, { name, columns }: Table, batch: string): Promise<void> {
  const names = columns.map((column) => sql.id(column.name));
  const values = columns.map(({ type }, at) => sql`(line ->> ${sql.lit(at)})::${sql.raw(type)}`);
  await sql`
    insert into ${sql.id(name)} (${sql.join(names)}) overriding system value
    select ${sql.join(values)} from jsonb_array_elements(${batch}::text::jsonb) as batch (line)`.execute(
    db,
  );
}

async function enqueueJobs({ enqueue }: Transaction, batch: string): Promise<void> {
  for (const { name, payload, dueAt } of pendingJobs.parse(JSON.parse(batch))) {
    const job = jobs.find((known) => known.name === name);
    const inSeconds = Math.max(differenceInSeconds(dueAt, new Date()), 0);
    if (job) await enqueue(job, payload, { inSeconds });
  }
}

interface Source {
  path: string;
  manifest: Manifest;
}

async function load(tx: Transaction, files: FileStore, { path, manifest }: Source): Promise<void> {
  const { db } = tx;
  const tables = await listTables(db);
  if (!isDeepStrictEqual(columnNames(tables), manifest.tables))
    throw damaged('its tables are not those that its migrations make');
  await sql`truncate ${sql.join(tables.map(({ name }) => sql.id(name)))}`.execute(db);

  await withLooseTables(db, tables, async () => {
    for await (const entry of readArchive(path)) {
      const [folder, name] = entry.name.split('/');
      const table = folder === 'tables' && tables.find((known) => known.name === name);
      if (table) await insertRows(db, table, await unpack(entry));
      else if (folder === 'jobs') await enqueueJobs(tx, await unpack(entry));
      else if (folder === 'files') await files.put(entry.content);
    }
  });
  for (const [name, last] of Object.entries(manifest.sequences))
    await sql`select setval(quote_ident(${name}), ${last}::text::bigint)`.execute(db);
}

/**
 * The store is not opened until the backup has been read through. One transaction then holds the
 * whole restore, so a failure leaves at most files that nothing refers to.
 */
export async function restoreBackup(
  settings: Settings,
  path: string,
  log: Logger,
): Promise<Contents> {
  const { manifest, contents } = await verifyBackup(path);
  refuseUnknownMigrations('This backup', manifest.migrations);

  await mkdir(settings.dataDir, { recursive: true, mode: 0o700 });
  const database = await connectDatabase(settings, log);
  try {
    await refuseUsedStore(database.db, manifest);
    await refuseRunningServer(database.db);
    const files = await openFileStore(settings);
    const queue = await openJobQueue({ database, jobs, duty: 'command', log });
    await queue
      .transaction(async (tx) => {
        await prepareForCopying(tx.db);
        // Takes the lock that keeps other restores and starting servers out.
        await migrate(tx.db, []);
        await refuseUsedStore(tx.db, manifest);
        await migrate(tx.db, manifest.migrations);
        await load(tx, files, { path, manifest });
        await migrate(tx.db);
      })
      .finally(() => queue.stop());
    await sql`vacuum analyze`.execute(database.db);
    return contents;
  } finally {
    await database.pool.end();
  }
}
