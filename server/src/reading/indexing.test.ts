import { documentRoutes } from '@leads/contract/documents/routes';
import { READER_VERSION } from '@leads/spec-reader/read-specification';
import { damaged, makePdf, scan } from '@leads/spec-reader/testing/pdfs';
import { scanOf } from '@leads/spec-reader/testing/scans';
import { beforeAll, expect, test } from 'vitest';
import {
  addDocument,
  addProject,
  pagesWith,
  search,
  storeFile,
  whenRecognised,
} from '../documents/testing/documents';
import { useServer } from '../testing/server';
import { painting, roofing } from './testing/manual';

const server = useServer();
let user;
beforeAll(async () => void (user = await server.signUp()));

async function outline(id) {
  const { sections } = await user.call(documentRoutes.outline, { params: { id } });
  return sections.map(({ number, firstPage }) => `${number} at ${firstPage}`);
}

const change = (id, fields) =>
  server.db.updateTable('documents').set(fields).where('id', '=', id).execute();

const versionOf = async (id) =>
  (await server.db.selectFrom('documents').selectAll().where('id', '=', id).executeTakeFirst())
    .readerVersion;

test('a manual is stored with its outline and the version that read it', async () => {
  const project = await addProject(server);
  const { id, sectionCount } = await addDocument(server, project, ['Cover', roofing, painting]);
  expect(sectionCount).toBe(2);
  expect(await outline(id)).toEqual(['075500 at 2', '099000 at 3']);
  expect(await versionOf(id)).toBe(READER_VERSION);
  expect((await user.call(documentRoutes.outline, { params: { id } })).sections).toMatchObject([
    { manufacturers: ['Northlake Roofing', 'Veltrane'] },
    { manufacturers: ['Halvorsen Coatings'] },
  ]);
});

test("an addendum's number, bid date and deadline are stored", async () => {
  const projectId = await addProject(server);
  const text = `ADDENDUM NO. 2
1. The bid date is changed to March 28, 2027.
2. Requests for substitution must be received 7 days prior to the bid date.`;
  await addDocument(server, projectId, [text], { type: 'addendum' });
  const rowsOf = (table) =>
    server.db.selectFrom(table).selectAll().where('projectId', '=', projectId).execute();
  expect(await rowsOf('documents')).toMatchObject([{ addendumNumber: 2 }]);
  expect(await rowsOf('documentBidDates')).toMatchObject([{ page: 1, date: '2027-03-28' }]);
  expect(await rowsOf('documentDeadlines')).toMatchObject([{ days: 7, anchor: 'before_bid' }]);
});

test('a damaged page is unreadable, and is not sent to OCR', async () => {
  const bytes = damaged(await makePdf([roofing, painting]), 2);
  expect(await addDocument(server, await addProject(server), bytes)).toMatchObject({
    state: 'partly_readable',
    unreadablePages: [2],
    awaitsOcr: false,
  });
});

test('a hit names its section, even where two share a page', async () => {
  const project = await addProject(server);
  await addDocument(server, project, ['Cover', `${roofing}\n${painting}`]);
  const sectionOf = async (query) => (await search(user, project, query)).hits[0].section;
  expect(await sectionOf('cover')).toBeNull();
  expect(await sectionOf('veltrane')).toMatchObject({ number: '075500' });
  expect(await sectionOf('halvorsen')).toMatchObject({ number: '099000' });
});

test('a replaced file takes its reading with it, even when the new one is bad', async () => {
  const project = await addProject(server);
  const { id } = await addDocument(server, project, [roofing]);
  await addDocument(server, project, [painting], { id });
  expect(await outline(id)).toEqual(['099000 at 1']);
  await addDocument(server, project, Buffer.from('not a PDF'), { id });
  expect(await outline(id)).toEqual([]);
});

test('a scan is read by OCR, and what it found outlasts a reindex', async () => {
  const project = await addProject(server);
  const { id } = await addDocument(server, project, [painting, await scanOf(roofing), scan]);
  expect(await whenRecognised(server, id)).toMatchObject({ unreadablePages: [3] });
  expect(await pagesWith(user, project, 'northlake')).toEqual([2]);
  expect(await outline(id)).toEqual(['099000 at 1', '075500 at 2']);

  await change(id, { readerVersion: 0 });
  expect((await server.leads(['reindex', '--json'])).json()).toEqual({ reindexed: 1, failed: [] });
  expect(await user.call(documentRoutes.get, { params: { id } })).toMatchObject({
    unreadablePages: [3],
    awaitsOcr: false,
    sectionCount: 2,
  });
  expect(await pagesWith(user, project, 'northlake')).toEqual([2]);
}, 120_000);

test('reindexing renews old readings with no gap in search, and tells nobody', async () => {
  const project = await addProject(server);
  const filler = Array.from({ length: 120 }, (_, page) => `Slate ${page}`);
  const { id } = await addDocument(server, project, [...filler, roofing], { silent: true });
  await server.db.deleteFrom('documentSections').where('documentId', '=', id).execute();
  await change(id, { readerVersion: 0 });

  let result;
  void server.leads(['reindex']).then((ended) => (result = ended));
  const totals = new Set();
  while (!result) totals.add((await search(user, project, 'slate', { limit: 1 })).total);

  expect(result).toMatchObject({ status: 0, stdout: '1 reindexed, 0 failed\n' });
  expect([...totals]).toEqual([120]);
  expect(await outline(id)).toEqual(['075500 at 121']);
  expect(await versionOf(id)).toBe(READER_VERSION);
  const updates = server.db.selectFrom('updates').select('id').where('targetId', '=', project);
  expect(await updates.execute()).toEqual([]);
});

test('a document that cannot be read again is reported, and stays searchable', async () => {
  const project = await addProject(server);
  const { id } = await addDocument(server, project, [roofing]);
  const { hash } = await storeFile(server, Buffer.from('damaged on disk'));
  await change(id, { readerVersion: 0, hash });
  const result = await server.leads(['reindex', '--json']);
  await change(id, { readerVersion: READER_VERSION });
  expect(result.status).toBe(1);
  expect(result.json().failed).toEqual([{ id, message: 'The file is damaged, or is not a PDF' }]);
  expect(await pagesWith(user, project, 'northlake')).toEqual([1]);
});
