import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import { sql } from 'kysely';
import { beforeAll, expect, inject, onTestFinished, test, vi } from 'vitest';
import { openDatabase } from '../database/open';
import { createLog } from '../log';
import { readSettings } from '../settings';
import { insertProjects } from '../testing/rows';
import { useServer } from '../testing/server';
import { copyStore } from '../testing/stores';
import { entryOf, readArchive, writeArchive } from './archive';
import { restoreBackup } from './restore';
import { backUp, contentsOf, newStore, scratchPath, withStore } from './testing/moves';

// Each opening of an embedded database takes seconds.
vi.setConfig({ testTimeout: 300_000 });
const withPostgres = test.runIf(process.env.TEST_DATABASE_URL);
const server = useServer();
const log = createLog('error');
const restore = (path, env) => restoreBackup(readSettings(env), path, log);
let backup;

beforeAll(async () => {
  await server.signUp();
  await insertProjects(server, { id: 'gym', title: 'Gym' });
  await server.context.files.put(Readable.from(randomBytes(20_000)));
  backup = (await backUp(server)).path;
});

async function entriesOf(path) {
  const entries = {};
  for await (const { name, content } of readArchive(path)) entries[name] = await buffer(content);
  return entries;
}

/** The backup as `edit` changes it, with a checksum that holds. */
async function edited(edit) {
  const entries = await entriesOf(backup);
  const manifest = JSON.parse(entries['manifest.json']);
  edit(manifest, entries);
  entries['manifest.json'] = JSON.stringify(manifest);
  const path = scratchPath();
  await writeFile(
    path,
    writeArchive(async (add) => {
      for (const [name, content] of Object.entries(entries)) await add(entryOf(name, content));
    }),
  );
  return path;
}

/** A store that a server has started on once. */
async function startedStore() {
  const { env, remove } = await copyStore(inject('template'));
  onTestFinished(remove);
  return env;
}

async function expectRefusedUnopened(content, reason) {
  const [path, dataDir] = [scratchPath(), scratchPath()];
  writeFileSync(path, content);
  await expect(restore(path, { LEADS_DATA_DIR: dataDir })).rejects.toThrow(reason);
  expect(existsSync(dataDir)).toBe(false);
}

test('a backup cut short anywhere is refused before the store is opened', async () => {
  const bytes = readFileSync(backup);
  const checksumEnd = bytes.findLastIndex(Boolean);
  await fc.assert(
    fc.asyncProperty(fc.nat(checksumEnd), (length) =>
      expectRefusedUnopened(bytes.subarray(0, length), /damaged/),
    ),
    { examples: [[0], [512], [checksumEnd - 63 - 512], [checksumEnd]] },
  );
});

test('so is a backup with one bit changed, in a name or in any content', async () => {
  const bytes = readFileSync(backup);
  const spans = Object.entries(await entriesOf(backup))
    .flatMap(([name, content]) => [Buffer.from(`${name}\0`), content])
    .map((part) => ({ start: bytes.indexOf(part), length: part.length }));
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...spans), fc.nat(), fc.nat(7), (span, at, bit) => {
      const changed = Buffer.from(bytes);
      changed[span.start + (at % span.length)] ^= 1 << bit;
      return expectRefusedUnopened(changed, /damaged/);
    }),
  );
});

test.each([
  ['format', (manifest) => (manifest.format += 1)],
  ['migration', (manifest) => manifest.migrations.push('999-later')],
])('so is a backup with a newer %s', async (_, edit) => {
  await expectRefusedUnopened(readFileSync(await edited(edit)), /newer release/);
});

withPostgres('a restore that fails at its last step leaves the store empty', async () => {
  const orphans = await edited(
    (_, entries) => (entries['tables/teams/1.json.gz'] = gzipSync('[]')),
  );
  const env = await newStore();
  await expect(restore(orphans, env)).rejects.toThrow(/foreign key/);
  expect((await withStore(env, contentsOf)).tables).toEqual({});
  expect((await restore(backup, env)).rows).toMatchObject({ teams: 1, projects: 1 });
});

test('a store that was only started is filled, and then never overwritten', async () => {
  const env = await startedStore();
  await restore(backup, env);
  const restored = await withStore(env, contentsOf);
  expect(restored).toEqual(await contentsOf(server.context));
  await expect(restore(backup, env)).rejects.toThrow(/already holds data/);
  expect(await withStore(env, contentsOf)).toEqual(restored);
});

withPostgres('a database that a server has open is refused', async () => {
  const env = await startedStore();
  await withStore(env, async ({ db }) => {
    await sql`select`.execute(db);
    await expect(restore(backup, env)).rejects.toThrow(/in use/);
  });
});

withPostgres('a backup from before a migration is migrated onward', async () => {
  const later = '070-standing';
  vi.resetModules();
  vi.doMock('../database/migrations/070-standing', async (original) => ({
    standing: `${(await original()).standing}; update projects set title = title || ', migrated'`,
  }));
  const { migrate } = await import('../database/migrate');
  const { columnNames, listTables } = await import('./catalog');
  const { restoreBackup: restoreInLaterRelease } = await import('./restore');
  vi.doUnmock('../database/migrations/070-standing');

  const env = await newStore();
  mkdirSync(env.LEADS_DATA_DIR);
  const earlier = JSON.parse((await entriesOf(backup))['manifest.json']).migrations.filter(
    (name) => name < later,
  );
  const tables = await withStore(env, async ({ db }) => {
    const tx = await db.startTransaction().execute();
    await migrate(tx, earlier);
    return listTables(tx).finally(() => tx.rollback().execute());
  });
  const older = await edited((manifest, entries) => {
    Object.assign(manifest, { migrations: earlier, tables: columnNames(tables), sequences: {} });
    for (const name of Object.keys(entries))
      if (/^tables\/(?!projects\/)/.test(name)) Reflect.deleteProperty(entries, name);
  });

  await restoreInLaterRelease(readSettings(env), older, log);
  const restored = (await withStore(env, contentsOf)).tables;
  expect(restored.projects).toEqual([expect.stringContaining('Gym, migrated')]);
  expect(Object.keys(restored)).toEqual(Object.keys((await contentsOf(server.context)).tables));
});

test('a database that a newer release has migrated is refused untouched', async () => {
  const env = await startedStore();
  const before = await withStore(env, async (store) => {
    await sql`insert into kysely_migration values ('999-later', '')`.execute(store.db);
    return contentsOf(store);
  });
  await expect(openDatabase(readSettings(env), log)).rejects.toThrow(/newer release/);
  await expect(restore(backup, env)).rejects.toThrow(/newer release/);
  expect(await withStore(env, contentsOf)).toEqual(before);
});

test("so is a newer Postgres's embedded directory", async () => {
  const dataDir = scratchPath();
  mkdirSync(join(dataDir, 'database'), { recursive: true });
  writeFileSync(join(dataDir, 'database/PG_VERSION'), '99\n');
  await expect(openDatabase(readSettings({ LEADS_DATA_DIR: dataDir }), log)).rejects.toThrow(
    /newer release/,
  );
  expect(readdirSync(dataDir, { recursive: true })).toEqual(['database', 'database/PG_VERSION']);
});
