import { randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { accountRoutes } from '@leads/contract/accounts/routes';
import { backupOperatorRoutes } from '@leads/contract/backup/operator-routes';
import { documentRoutes } from '@leads/contract/documents/routes';
import { noteRoutes } from '@leads/contract/notes/routes';
import { searchRoutes } from '@leads/contract/search/routes';
import { updateRoutes } from '@leads/contract/updates/routes';
import { subDays } from 'date-fns/subDays';
import { sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createApiClient } from '../cli/api-client';
import { seedDemo } from '../demo/seed';
import { addDocument, addProject, pagesWith, whenIndexed } from '../documents/testing/documents';
import { notify } from '../testing/activity';
import { runLeads } from '../testing/command';
import { insertProjects } from '../testing/rows';
import { useServer } from '../testing/server';
import {
  backUp,
  embedded,
  moveAndCompare,
  newStore,
  restore,
  scratchPath,
  serve,
} from './testing/moves';

const withPostgres = test.runIf(process.env.TEST_DATABASE_URL);
const server = useServer();

withPostgres('an embedded store moves row for row, and answers the same', async () => {
  const source = await serve(embedded());
  const now = source.clock.now();
  const rewind = (days) => source.clock.set(subDays(now, days));
  const [body] = await seedDemo(source.context, { projects: 60, documented: 3, rewind });
  const { accessToken } = await source.stranger.call(accountRoutes.signIn, { body });
  const { projectId: id } = await source.db.selectFrom('documents').selectAll().executeTakeFirst();
  const awkward = '"\\N",\r\n\t{NULL} \'); Häfele 🏗️';
  await insertProjects(source, { title: awkward, lat: 0.1 + 0.2, lon: -1e-300, description: '' });
  await createApiClient(source.url, accessToken).call(noteRoutes.save, {
    params: { id: 'null' },
    body: { targetType: 'project', targetId: id, body: awkward, updatedAt: now },
  });
  await notify(source);

  const { original, copy } = await moveAndCompare(source);
  expect(original.tables.projects).toHaveLength(61);
  expect(Object.keys(original.files).length).toBeGreaterThan(3);

  async function answersOf({ url }) {
    const { call } = createApiClient(url, accessToken);
    const found = await Promise.all([
      call(searchRoutes.search, { body: { kind: 'project', query: 'school' } }),
      call(searchRoutes.search, { body: { kind: 'company', query: 'architects' } }),
      call(documentRoutes.search, { params: { id }, body: { query: 'section' } }),
      call(updateRoutes.feed, {}),
    ]);
    for (const { items, hits } of found) expect(items ?? hits).not.toEqual([]);
    return found;
  }
  expect(await answersOf(copy)).toEqual(await answersOf(source));

  const lastUpdate = sql`select max(id) as id from updates`;
  const nextUpdate = sql`select nextval(pg_get_serial_sequence('updates', 'id')) as id`;
  expect((await nextUpdate.execute(copy.db)).rows[0].id).toBeGreaterThan(
    (await lastUpdate.execute(source.db)).rows[0].id,
  );
});

test('a backup taken among writes holds one moment, and the work that was under way', async () => {
  const user = await server.signUp();
  const projectId = await addProject(server);
  const { withLocalPath } = server.context.files;
  const reading = vi.spyOn(server.context.files, 'withLocalPath');
  let letRead;
  const mayRead = new Promise((resolve) => (letRead = resolve));
  onTestFinished(() => letRead());
  reading.mockImplementationOnce((...given) => mayRead.then(() => withLocalPath(...given)));
  const attached = addDocument(server, projectId, ['Roofing by Carlisle']);
  await expect.poll(() => reading.mock.calls).toHaveLength(1);

  // Each transaction writes to tables that the backup reads far apart.
  let written = 0;
  const writeOne = () =>
    server.context.transaction(async ({ db }) => {
      const [id, at] = [`pair-${randomUUID()}`, server.clock.now()];
      await db
        .insertInto('attempts')
        .values({ key: id, count: 1, expiresAt: '2099-01-01' })
        .execute();
      await db
        .insertInto('teams')
        .values({ id, name: '', subscriptionStatus: 'active', createdAt: at })
        .execute();
    });
  let isWriting = true;
  const writing = (async () => {
    for (; isWriting; written += 1) await writeOne();
  })();
  await expect.poll(() => written).toBeGreaterThan(0);
  const writtenBefore = written;
  const { path } = await backUp(server).finally(() => (isWriting = false));
  await writing;
  letRead();

  const copy = await serve(await restore(path, await newStore()));
  const pairsIn = async (table, key) =>
    copy.db
      .selectFrom(table)
      .select(`${key} as id`)
      .where(key, 'like', 'pair-%')
      .orderBy(key)
      .execute();
  const teams = await pairsIn('teams', 'id');
  expect(await pairsIn('attempts', 'key')).toEqual(teams);
  expect(teams.length).toBeGreaterThanOrEqual(writtenBefore);
  expect(teams.length).toBeLessThan(written);

  expect(await whenIndexed(copy, (await attached).id)).toMatchObject({ state: 'ready' });
  const there = createApiClient(copy.url, user.grant.accessToken);
  expect(await pagesWith(there, projectId, 'carlisle')).toEqual([1]);
});

test('a client that stops reading keeps no user waiting, and can leave', async () => {
  const { hash } = await server.context.files.put(Readable.from(Buffer.alloc(40e6)));
  const stalled = await server.operator.download(backupOperatorRoutes.take, {});
  await server.signUp();
  expect((await server.leads(['backup', scratchPath()])).stderr).toMatch(/Another backup/);

  await stalled[Symbol.asyncIterator]().next();
  stalled.destroy();
  await server.context.files.remove(hash);
  await vi.waitFor(() => backUp(server), 60_000);
  expect(existsSync(join(server.context.settings.dataDir, 'snapshot'))).toBe(false);
});

test('the file is private, and only a whole backup replaces it', async () => {
  const folder = scratchPath();
  mkdirSync(folder);
  const path = join(folder, 'leads.tar');
  const { hash } = await addDocument(server, await addProject(server), ['Soon lost']);
  await server.leads(['backup', path]);
  expect(statSync(path).mode & 0o777).toBe(0o600);
  const first = readFileSync(path);

  vi.spyOn(server.context.files, 'list').mockImplementationOnce(() => {
    throw new Error('The test has broken the store');
  });
  expect(await server.leads(['backup', path])).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/broke off/),
  });
  expect(readdirSync(folder)).toEqual(['leads.tar']);
  expect(readFileSync(path).equals(first)).toBe(true);

  await server.context.files.remove(hash);
  const { status, json } = await server.leads(['backup', path, '--json']);
  expect([status, json().documentsWithoutFile.length]).toEqual([1, 1]);
  expect(readFileSync(path).equals(first)).toBe(false);
});

test('a mistyped file or data directory is refused', async () => {
  const path = scratchPath();
  writeFileSync(path, 'Notes');
  expect((await server.leads(['backup', path])).stderr).toMatch(/exists and is not a backup/);
  expect(readFileSync(path, 'utf8')).toBe('Notes');

  const env = { LEADS_DATA_DIR: scratchPath() };
  expect((await runLeads(['backup', scratchPath()], { env })).stderr).toMatch(/no installation/);
  expect(existsSync(env.LEADS_DATA_DIR)).toBe(false);
});
