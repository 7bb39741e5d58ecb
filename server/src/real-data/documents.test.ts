import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { documentRoutes } from '@leads/contract/documents/routes';
import { beforeAll, expect, test } from 'vitest';
import { addProject, search } from '../documents/testing/documents';
import { useServer } from '../testing/server';

const KENAI = 'kenai-rec-center';
const folder = join(process.env.REAL_DATA, 'documents');
const server = useServer();
let user;
let report;

beforeAll(async () => {
  user = await server.signUp();
  for (const entry of readdirSync(folder, { withFileTypes: true })) {
    if (entry.isDirectory()) await addProject(server, { id: entry.name });
  }
  report = (await server.leads(['attach', '--folder', folder, '--json'])).json();
});

const kenai = (title) =>
  report.documents.find((document) => document.projectId === KENAI && document.title === title);

async function kenaiPages(title, query) {
  const { hits } = await search(user, KENAI, query);
  return hits.filter(({ documentId }) => documentId === kenai(title).id).map(({ page }) => page);
}

test('every real PDF is indexed', () => {
  const pdfs = readdirSync(folder, { recursive: true }).filter((name) => name.endsWith('.pdf'));
  expect(report).toMatchObject({ rejected: [], unmatchedFolders: [] });
  expect(report.documents.filter(({ indexed }) => indexed)).toHaveLength(pdfs.length);
});

test('only scans and sheets of outlined lettering go to OCR', async () => {
  const pages = await server.db
    .selectFrom('documentPages')
    .innerJoin('documents', 'documents.id', 'documentId')
    .select(['projectId', 'page'])
    .where((eb) => eb('source', '=', 'ocr').or('readable', '=', false))
    .orderBy('projectId')
    .orderBy('page')
    .execute();
  expect(pages.map(({ projectId, page }) => `${projectId} ${page}`)).toEqual([
    ...[2, 3, 4].map((page) => `${KENAI} ${page}`),
    'museum-addition 1',
    'museum-addition 1',
    'ochlocknee 1',
    'ochlocknee 2',
  ]);
});

test('a struck-out bid date is not found, and the one that replaces it is', async () => {
  const project = 'camilla-gym-demolition';
  expect((await search(user, project, 'Bid Date: 09/08/2023')).total).toBe(1);
  expect((await search(user, project, 'Bid Date: 08/30/2023')).total).toBe(0);
});

test('indexing stores the sections and manufacturers that the command prints', async () => {
  const { id, file } = kenai('Project Manual');
  const { sections, mentions } = (await server.leads(['read', file, '--json'])).json();
  const rowsOf = (table) =>
    server.db.selectFrom(table).selectAll().where('documentId', '=', id).orderBy('position');
  expect(await rowsOf('documentSections').execute()).toMatchObject(sections);
  expect(await rowsOf('documentMentions').execute()).toMatchObject(mentions);
});

test("Kenai's files get their types from their names", () => {
  expect(['Project Manual', 'Drawings', 'Addendum 1'].map(kenai)).toMatchObject([
    { type: 'specification', pageCount: 134 },
    { type: 'plan', pageCount: 23 },
    { type: 'addendum' },
  ]);
});

test.each([
  ['Carlisle', 'Project Manual', [96, 98, 99]],
  ['Owens Corning', 'Project Manual', [88]],
  ['roof hatch', 'Project Manual', [4, 100, 106, 107]],
  ['roof hatch', 'Drawings', [9]],
  ['Daikin', 'Drawings', [12]],
])("%j is in Kenai's %s on pages %j", async (query, title, pages) => {
  expect(await kenaiPages(title, query)).toEqual(pages);
});

test('every word of a real page has a box', async () => {
  const params = { id: kenai('Project Manual').id, page: 96 };
  const { text, boxes } = await user.call(documentRoutes.words, { params });
  expect(boxes).toHaveLength(text.split(/[ \n]/).length * 4);
});
