import { Readable } from 'node:stream';
import { accountRoutes } from '@leads/contract/accounts/routes';
import { curationOperatorRoutes } from '@leads/contract/curation/operator-routes';
import { fileOperatorRoutes } from '@leads/contract/files/operator-routes';
import { expect, test } from 'vitest';
import { addDocument, addProject, storeFile } from '../documents/testing/documents';
import { newProjectTarget, notificationsOf, notify, share } from '../testing/activity';
import { loadRecords } from '../testing/records';
import { useServer } from '../testing/server';
import { clearFilesJob } from './clear-files-job';
import { clearRowsJob } from './clear-rows-job';

const server = useServer();

async function runTwice(job, { days }) {
  server.clock.advance({ days });
  const run = () => job.run(server.context, {}, new AbortController().signal);
  await Promise.all([run(), run()]);
}

const store = async (text) => (await storeFile(server, Buffer.from(text))).hash;

async function storedFiles() {
  const hashes = [];
  for await (const { hash } of server.context.files.list()) hashes.push(hash);
  return hashes.sort();
}

test('no file is cleared while the database has never imported anything', async () => {
  const hash = await store("Another installation's");
  for (const days of [0, 30]) await runTwice(clearFilesJob, { days });
  expect(await storedFiles()).toEqual([hash]);
});

test('a file goes three days after it was found unused', async () => {
  await loadRecords(server, { projects: [] });
  const projectId = await addProject(server);
  const kept = await addDocument(server, projectId, ['Kept']);
  const withdrawn = await addDocument(server, projectId, ['Withdrawn']);
  const [askedFor, uploadedAgain, pdf, list] = await Promise.all(['a', 'b', 'c', 'd'].map(store));
  const uploadsHash = await store(JSON.stringify({ 'a.pdf': { hash: pdf } }));
  const running = { id: 'running', isSilent: true, tally: {}, startedAt: server.clock.now() };
  const request = { hash: list, uploadsHash };
  await server.db
    .insertInto('imports')
    .values({ ...running, request })
    .execute();
  const all = await storedFiles();

  for (const days of [0, 2]) await runTwice(clearFilesJob, { days });
  expect(await storedFiles()).toEqual(all);

  await server.operator.call(fileOperatorRoutes.find, { params: { hash: askedFor } });
  await server.operator.call(fileOperatorRoutes.upload, { file: Readable.from(Buffer.from('b')) });
  const params = { kind: 'document', id: withdrawn.id };
  await server.operator.call(curationOperatorRoutes.withdraw, { params });
  await runTwice(clearFilesJob, { days: 1 });
  const needed = [kept.hash, pdf, list, uploadsHash];
  expect(await storedFiles()).toEqual([...needed, askedFor, uploadedAgain, withdrawn.hash].sort());

  await runTwice(clearFilesJob, { days: 3 });
  expect(await storedFiles()).toEqual(needed.sort());

  await server.db.updateTable('imports').set({ finishedAt: server.clock.now() }).execute();
  for (const days of [0, 3, 3]) await runTwice(clearFilesJob, { days });
  expect(await storedFiles()).toEqual([kept.hash]);
  expect(await server.db.selectFrom('unusedFiles').selectAll().execute()).toEqual([]);
});

test('a file that is being cleared is not offered to a command', async () => {
  const params = { hash: await store('Going') };
  const find = () => server.operator.call(fileOperatorRoutes.find, { params });
  const { files } = server.context;
  let meanwhile;
  async function remove(hash) {
    if (hash === params.hash) meanwhile = await find().catch(({ message }) => message);
    await files.remove(hash);
  }
  const context = { ...server.context, files: { ...files, remove } };

  for (const days of [0, 3]) {
    server.clock.advance({ days });
    await clearFilesJob.run(context, {}, new AbortController().signal);
  }

  expect(meanwhile).toContain('being cleared');
  expect(await find()).toEqual({ file: null });
});

test('each kind of row is cleared when its time is over, and no sooner', async () => {
  const sender = await server.signUp();
  const user = await server.signUp({ teamId: sender.teamId });
  await share(sender, user, await newProjectTarget(server));
  await notify(server);
  await loadRecords(server, { projects: [{ id: 'untitled' }] });
  await server.leads(['user', 'reset', user.email]);
  const body = { email: 'typo@example.com', password: 'wrong' };
  await expect(server.stranger.call(accountRoutes.signIn, { body })).rejects.toThrow();
  const tables = [
    ...['attempts', 'passwordLinks', 'importProblems'],
    ...['refreshTokens', 'sessions', 'notificationLog'],
  ];
  async function filledAfter(days) {
    await runTwice(clearRowsJob, { days });
    const rows = tables.map((table) => server.db.selectFrom(table).selectAll().execute());
    return (await Promise.all(rows)).flatMap(({ length }, index) => (length ? tables[index] : []));
  }

  expect(await filledAfter(0)).toEqual(tables);
  expect(await filledAfter(6)).toEqual(tables.slice(2));
  expect(await filledAfter(53)).toEqual(tables.slice(3));
  expect(await filledAfter(30)).toEqual(['notificationLog']);
  expect(await filledAfter(2)).toEqual([]);
  expect(await notificationsOf(user)).toEqual([]);
});
