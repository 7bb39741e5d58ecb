import { documentRoutes } from '@leads/contract/documents/routes';
import { limits } from '@leads/contract/limits';
import { makePdf, scan } from '@leads/spec-reader/testing/pdfs';
import { beforeAll, describe, expect, test } from 'vitest';
import { useServer } from '../testing/server';
import { attachDocument } from './attach';
import { indexDocumentJob } from './index-job';
import { addDocument, addProject, pagesWith, storeFile, whenIndexed } from './testing/documents';

const server = useServer();
const running = new AbortController().signal;
let user;
beforeAll(async () => void (user = await server.signUp()));

async function stateOf(id) {
  const { db } = server;
  const project = await db
    .selectFrom('projects')
    .select(['documentCount', 'updatedAt'])
    .where('id', '=', id)
    .executeTakeFirst();
  const updates = await db
    .selectFrom('updates')
    .selectAll()
    .where('targetId', '=', id)
    .orderBy('id')
    .execute();
  return { ...project, updates: updates.map(({ kind, summary }) => `${kind}: ${summary}`) };
}

const attach = (document) =>
  server.context.transaction((tx) =>
    attachDocument(tx, { type: 'other', title: 'Notes', ...document }, { now: server.clock.now() }),
  );

describe('attaching', () => {
  test('a new document is counted, dated and announced', async () => {
    const project = await addProject(server);
    server.clock.advance({ days: 1 });
    const document = await addDocument(server, project, ['One', 'Two'], { title: 'Addendum 1' });
    expect(document).toMatchObject({
      outcome: 'created',
      state: 'ready',
      indexed: true,
      pageCount: 2,
    });
    expect(await stateOf(project)).toEqual({
      documentCount: 1,
      updatedAt: server.clock.now().toISOString(),
      updates: ['new_document: New document: Addendum 1'],
    });
  });

  test('a silent attachment records no Update', async () => {
    const project = await addProject(server);
    await addDocument(server, project, ['One'], { silent: true });
    expect(await stateOf(project)).toMatchObject({ documentCount: 1, updates: [] });
  });

  test.each([
    ['under another title', {}, { title: 'Copy' }],
    ['under the same id', { id: 'same' }, { id: 'same' }],
    ['under another id', { id: 'first' }, { id: 'second' }],
  ])('the same file %s changes nothing', async (_, first, second) => {
    const project = await addProject(server);
    const document = await addDocument(server, project, ['One'], first);
    const before = await stateOf(project);
    server.clock.advance({ days: 1 });
    expect(await addDocument(server, project, ['One'], second)).toEqual({
      ...document,
      outcome: 'unchanged',
    });
    expect(await stateOf(project)).toEqual(before);
  });

  test('one file attached many times at once is one document', async () => {
    const projectId = await addProject(server);
    const file = await storeFile(server, ['One']);
    const results = await Promise.all(
      Array.from({ length: 6 }, () => attach({ projectId, ...file })),
    );
    expect(new Set(results.map(({ id }) => id)).size).toBe(1);
    expect(await stateOf(projectId)).toMatchObject({ documentCount: 1 });
  });

  test('the same id with a new title is corrected without an Update', async () => {
    const project = await addProject(server);
    await addDocument(server, project, ['One'], { id: 'retitled', silent: true });
    const document = await addDocument(server, project, ['One'], {
      id: 'retitled',
      title: 'Volume 1',
    });
    expect(document).toMatchObject({ outcome: 'updated', title: 'Volume 1' });
    expect(await stateOf(project)).toMatchObject({ documentCount: 1, updates: [] });
  });

  test('the same id with another file replaces the text', async () => {
    const project = await addProject(server);
    await addDocument(server, project, ['Slate', 'Slate'], { id: 'replaced', silent: true });
    const document = await addDocument(server, project, ['Copper'], { id: 'replaced' });
    expect(document).toMatchObject({ outcome: 'updated', pageCount: 1 });
    expect(await pagesWith(user, project, 'slate')).toEqual([]);
    expect(await pagesWith(user, project, 'copper')).toEqual([1]);
    expect(await stateOf(project)).toMatchObject({
      documentCount: 1,
      updates: ['new_document: Revised document: Manual'],
    });
  });

  test('the same id on another project moves there', async () => {
    const [from, to] = [await addProject(server), await addProject(server)];
    await addDocument(server, from, ['Slate'], { id: 'moved' });
    await addDocument(server, to, ['Slate'], { id: 'moved' });
    expect([await stateOf(from), await stateOf(to)]).toMatchObject([
      { documentCount: 0 },
      { documentCount: 1 },
    ]);
    expect(await pagesWith(user, to, 'slate')).toEqual([1]);
  });

  test('an unknown project and an oversized file are refused', async () => {
    const file = await storeFile(server, ['One']);
    await expect(attach({ ...file, projectId: 'none' })).rejects.toThrow('No such project');
    const oversized = {
      ...file,
      projectId: await addProject(server),
      sizeBytes: limits.pdfBytes + 1,
    };
    await expect(attach(oversized)).rejects.toThrow('A PDF may be at most 1 GB');
  });
});

describe('indexing', () => {
  const manyPages = (word) => Array.from({ length: 150 }, (_, page) => `${word} ${page + 1}`);

  test('scanned pages are named, and the rest is searchable', async () => {
    const project = await addProject(server);
    const document = await addDocument(server, project, ['Slate', scan, () => {}]);
    expect(document).toMatchObject({
      state: 'partly_readable',
      indexed: true,
      unreadablePages: [2],
      pageCount: 3,
    });
    expect(await pagesWith(user, project, 'slate')).toEqual([1]);
  });

  test('a bad file fails alone, with its reason', async () => {
    const project = await addProject(server);
    const contents = [
      Buffer.from('not a PDF'),
      await makePdf(['One'], { userPassword: 'secret' }),
      ['One'],
    ];
    expect(
      await Promise.all(contents.map((content) => addDocument(server, project, content))),
    ).toMatchObject([
      { state: 'failed', indexed: false, failure: 'The file is damaged, or is not a PDF' },
      { state: 'failed', indexed: false, failure: 'The PDF needs a password to open' },
      { state: 'ready', indexed: true, failure: null },
    ]);
    expect(await stateOf(project)).toMatchObject({ documentCount: 1 });
  });

  test('running the job again, even at the same time, changes nothing', async () => {
    const projectId = await addProject(server);
    const { id } = await attach({ projectId, ...(await storeFile(server, manyPages('Slate'))) });
    const run = () => indexDocumentJob.run(server.context, { id, revision: 1 }, running);
    await Promise.all([run(), run()]);
    await run();
    expect(await whenIndexed(server, id)).toMatchObject({ state: 'ready', pageCount: 150 });
    expect(await pagesWith(user, projectId, 'slate')).toHaveLength(150);
  });

  test('a file replaced while it is being read leaves none of its text', async () => {
    const projectId = await addProject(server);
    const copper = await storeFile(server, manyPages('Copper'));
    const { id } = await attach({ projectId, ...(await storeFile(server, manyPages('Slate'))) });
    const stale = indexDocumentJob.run(server.context, { id, revision: 1 }, running);
    await attach({ id, projectId, ...copper });
    await stale;
    await whenIndexed(server, id);
    expect(await pagesWith(user, projectId, 'slate')).toEqual([]);
    expect(await pagesWith(user, projectId, 'copper')).toHaveLength(150);
  });

  test('a document that the server gave up on is indexed when it is attached again', async () => {
    const projectId = await addProject(server);
    const { id } = await addDocument(server, projectId, ['Slate']);
    await server.db
      .updateTable('documents')
      .set({ state: 'queued' })
      .where('id', '=', id)
      .execute();
    await indexDocumentJob.giveUp(server.context, { id, revision: 1 }, new Error('Disk full'));
    expect(await user.call(documentRoutes.get, { params: { id } })).toMatchObject({
      state: 'failed',
    });
    expect((await stateOf(projectId)).updates).toHaveLength(0);
    expect(await addDocument(server, projectId, ['Slate'])).toMatchObject({
      id,
      state: 'ready',
      failure: null,
    });
    expect(await pagesWith(user, projectId, 'slate')).toEqual([1]);
    expect((await stateOf(projectId)).updates).toHaveLength(1);
  });
});
