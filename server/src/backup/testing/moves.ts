import { createHash, randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { sql } from 'kysely';
import { expect, inject, onTestFinished } from 'vitest';
import { connectDatabase } from '../../database/open';
import { openFileStore } from '../../files/open-store';
import { s3Variables } from '../../files/settings';
import { emptyBucket } from '../../files/testing/bucket';
import { createLog } from '../../log';
import { readSettings } from '../../settings';
import { runLeads } from '../../testing/command';
import { startServer } from '../../testing/server';
import { createNativeDatabase } from '../../testing/stores';

export const scratchPath = () => join(inject('template').scratch, randomUUID());

/** Settings for the embedded database and a folder of files, whatever the other tests run on. */
export const embedded = () => ({
  ...Object.fromEntries(s3Variables.keyof().options.map((name) => [name, ''])),
  ...(process.env.TEST_DATABASE_URL && { DATABASE_URL: '', LEADS_DATA_DIR: scratchPath() }),
});

/** Settings for a store that nothing has opened: on Postgres and S3 where the tests have them. */
export async function newStore() {
  const native = process.env.TEST_DATABASE_URL ? await createNativeDatabase() : undefined;
  onTestFinished(() => native?.drop());
  return { LEADS_DATA_DIR: scratchPath(), DATABASE_URL: native?.url ?? '', ...emptyBucket() };
}

export async function serve(env) {
  const server = await startServer({ env });
  onTestFinished(server.close);
  return server;
}

export async function withStore(env, use) {
  const settings = readSettings(env);
  const { db, pool } = await connectDatabase(settings, createLog('error'));
  return use({ db, files: await openFileStore(settings) }).finally(() => pool.end());
}

export async function backUp(server) {
  const path = scratchPath();
  const { status, stderr, json } = await server.leads(['backup', path, '--json']);
  expect({ status, stderr }).toEqual({ status: 0, stderr: '' });
  return { path, ...json() };
}

export async function restore(path, env) {
  const { status, stderr } = await runLeads(['restore', path], { env });
  expect({ status, stderr }).toEqual({ status: 0, stderr: '' });
  return env;
}

/** Every row, constraint, trigger and file, found and written in other ways than the backup's own. */
export async function contentsOf({ db, files }) {
  const contents = { tables: {}, constraints: [], triggers: [], files: {} };
  await db.transaction().execute(async (tx) => {
    const lines = async (query) => (await query.execute(tx)).rows.map(({ line }) => line).sort();
    await sql`set local timezone = 'UTC'`.execute(tx);
    const names = await lines(sql`select tablename as line from pg_tables
      where schemaname = 'public' and tablename <> 'kysely_migration'`);
    for (const name of names)
      contents.tables[name] = await lines(sql`select t::text as line from ${sql.id(name)} t`);
    contents.constraints = await lines(sql`
      select conrelid::regclass || ' ' || pg_get_constraintdef(oid) as line from pg_constraint
      where contype = 'f' and connamespace = 'public'::regnamespace`);
    contents.triggers = await lines(sql`
      select concat_ws(' ', tgrelid::regclass, tgname, tgenabled) as line from pg_trigger
      where not tgisinternal`);
  });
  for await (const { hash } of files.list()) {
    const bytes = await buffer(await files.read(hash));
    contents.files[hash] = createHash('sha256').update(bytes).digest('hex');
  }
  return contents;
}

/** Backs up a quiet server, restores that to a new store, compares the two, and serves the copy. */
export async function moveAndCompare(server) {
  const env = await restore((await backUp(server)).path, await newStore());
  const original = await contentsOf(server.context);
  expect(await withStore(env, contentsOf)).toEqual(original);
  return { original, copy: await serve(env) };
}
