import { documentRoutes } from '@leads/contract/documents/routes';
import { mustMatch, mustNotMatch } from '@leads/contract/testing/spellings';
import { findPhrase, parsePhrase } from '@leads/contract/text/phrase';
import { unicodeText } from '@leads/spec-reader/testing/pdfs';
import fc from 'fast-check';
import { sql } from 'kysely';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { useServer } from '../testing/server';
import { addDocument, addProject, pagesWith, search } from './testing/documents';

const server = useServer();
let user;
beforeAll(async () => void (user = await server.signUp()));

async function projectWith(pages) {
  const project = await addProject(server);
  await addDocument(server, project, pages);
  return project;
}

describe('spellings', () => {
  const projects = new Map();
  beforeAll(async () => {
    for (const text of new Set([...mustMatch, ...mustNotMatch].map(([, text]) => text))) {
      projects.set(text, await projectWith([unicodeText(text)]));
    }
  });

  test.each(mustMatch)('%j is found in %j', async (query, text) => {
    expect(await search(user, projects.get(text), query)).toMatchObject({
      hits: [{ page: 1, matchCount: 1 }],
      titleOnly: false,
    });
  });

  test.each(mustNotMatch)('%j is not found in %j', async (query, text) => {
    expect(await search(user, projects.get(text), query)).toMatchObject({
      hits: [],
      titleOnly: false,
    });
  });
});

describe('hits', () => {
  test('a hit is a page, with plain text and the places of its matches', async () => {
    const project = await projectWith([
      'Cover',
      'Glazed <b>curtain</b>, curtain\nwall & curtainwalls',
    ]);
    await projectWith(['The curtain wall of another project']);
    const { hits } = await search(user, project, 'curtain wall');
    expect(hits).toMatchObject([
      { page: 2, matchCount: 2, snippet: 'Glazed <b>curtain</b>, curtain wall & curtainwalls' },
    ]);
    const [{ snippet, marks }] = hits;
    expect(marks.map(({ start, end }) => snippet.slice(start, end))).toEqual([
      'curtain wall',
      'curtainwalls',
    ]);
  });

  test('hits follow the order of the list, and can be paged', async () => {
    const id = await addProject(server);
    const add = (title, type) =>
      addDocument(server, id, [`Slate ${title}`, 'Slate'], { title, type });
    const [tenth, second, manual] = [
      await add('Addendum 10', 'addendum'),
      await add('Addendum 2', 'addendum'),
      await add('Manual', 'specification'),
    ];
    expect((await user.call(documentRoutes.list, { params: { id } })).items).toMatchObject(
      [manual, second, tenth].map(({ id }) => ({ id })),
    );
    expect(await search(user, id, 'slate', { offset: 1, limit: 3 })).toMatchObject({
      total: 6,
      hits: [
        { documentId: manual.id, page: 2 },
        { documentId: second.id, page: 1 },
        { documentId: second.id, page: 2 },
      ],
    });
  });

  test('the last word is taken as a prefix only when it occurs nowhere whole', async () => {
    const project = await projectWith(['Carrier', 'Car park']);
    expect(await search(user, project, 'car')).toMatchObject({
      hits: [{ page: 2 }],
      asPrefix: false,
    });
    expect(await search(user, project, 'carri')).toMatchObject({
      hits: [{ page: 1 }],
      asPrefix: true,
    });
  });

  test('a phrase runs through a word broken at a line end, and through a real hyphen there', async () => {
    const project = await projectWith(['the manu-\nfacturer shall', 'a built-\nup roof']);
    expect(await pagesWith(user, project, 'the manufacturer shall')).toEqual([1]);
    expect(await pagesWith(user, project, 'a built-up roof')).toEqual([2]);
  });

  test('operators and quotes in a query are only punctuation', async () => {
    const project = await projectWith(['Roof hatch']);
    expect(await pagesWith(user, project, `"roof" & !(hatch':* \\`)).toEqual([1]);
    expect(await search(user, project, '%%')).toMatchObject({ total: 0, titleOnly: false });
  });

  test('a query of one character and an unknown project are refused', async () => {
    await expect(search(user, await addProject(server), ' a ')).rejects.toThrow(
      'at least 2 characters',
    );
    await expect(search(user, 'none', 'roof')).rejects.toMatchObject({ code: 'not_found' });
  });

  test('documents that are not indexed are named and not searched', async () => {
    const project = await addProject(server);
    const failed = await addDocument(server, project, Buffer.from('broken'), { title: 'A' });
    const { id } = await addDocument(server, project, ['Slate'], { title: 'B' });
    await server.db
      .updateTable('documents')
      .set({ state: 'queued' })
      .where('id', '=', id)
      .execute();
    expect(await search(user, project, 'slate')).toMatchObject({
      hits: [],
      notReady: [failed.id, id],
    });
  });

  test('when full-text search fails, titles are searched, and wildcards stay text', async () => {
    const project = await addProject(server);
    const { id } = await addDocument(server, project, ['One'], { title: '100% Roof Set' });
    await addDocument(server, project, ['Roof'], { title: '100 Sheets' });
    await sql`alter table document_passages rename to broken`.execute(server.db);
    onTestFinished(() => sql`alter table broken rename to document_passages`.execute(server.db));
    for (const query of ['roof', '100%']) {
      expect(await search(user, project, query)).toMatchObject({
        titleOnly: true,
        hits: [{ documentId: id, page: 1, snippet: '100% Roof Set' }],
      });
    }
    expect(await pagesWith(user, project, 'r_of')).toEqual([]);
  });
});

describe('dense pages', () => {
  const tiny = (words) => (pdf) => pdf.fontSize(2).text(words.join(' '));

  test("a phrase is found past position 16,383 and past a word's 255th occurrence", async () => {
    const numbers = Array.from({ length: 17_000 }, (_, index) => 10_000 + index);
    const project = await projectWith([
      tiny([...numbers, 'roof hatch']),
      tiny([...Array(900).fill('door'), 'closer']),
    ]);
    expect(await pagesWith(user, project, 'roof hatch')).toEqual([1]);
    expect(await pagesWith(user, project, '11999 12000')).toEqual([1]);
    expect(await search(user, project, 'door closer')).toMatchObject({
      total: 1,
      hits: [{ page: 2 }],
    });
    expect(await search(user, project, 'door')).toMatchObject({
      total: 1,
      hits: [{ matchCount: 900 }],
    });
  });

  test('search agrees with the highlighter on every phrase', async () => {
    const word = fc.constantFrom('door', 'frame', 'hinge', 'lock', 'curtainwall', '08', '7100');
    const texts = fc.sample(fc.array(word, { minLength: 2500, maxLength: 3000 }), 3);
    const project = await projectWith(texts.map(tiny));
    await fc.assert(
      fc.asyncProperty(fc.nat(2400), fc.integer({ min: 2, max: 30 }), async (start, length) => {
        const query = texts[0].slice(start, start + length).join(' ');
        const expected = texts.flatMap((words, index) =>
          findPhrase(words.join(' '), parsePhrase(query)).length > 0 ? [index + 1] : [],
        );
        expect(await pagesWith(user, project, query)).toEqual(expected);
      }),
      { numRuns: 40 },
    );
  });
});

describe('for the viewer', () => {
  test('every matching page of one document comes with its count', async () => {
    const project = await projectWith(['Slate in another document']);
    const { id } = await addDocument(server, project, ['Slate, slates', 'Copper', 'Slate']);
    expect(
      await user.call(documentRoutes.matchingPages, { params: { id }, body: { query: 'slate' } }),
    ).toEqual({
      pages: [
        { page: 1, matchCount: 2 },
        { page: 3, matchCount: 1 },
      ],
      asPrefix: false,
    });
  });

  test("a page's words come with their boxes", async () => {
    const centred = (pdf) => pdf.text('Roof hatch\nCurb', 306, 396);
    const { id } = await addDocument(server, await addProject(server), [centred, () => {}]);
    const words = (page) => user.call(documentRoutes.words, { params: { id, page } });
    const { text, boxes } = await words(1);
    expect(text).toBe('Roof hatch\nCurb');
    expect(boxes).toHaveLength(12);
    expect(boxes.slice(0, 4).map((edge) => Math.round(edge / 100))).toEqual([50, 50, 54, 51]);
    expect(await words(2)).toEqual({ text: '', boxes: [] });
    await expect(words(3)).rejects.toMatchObject({ code: 'not_found' });
  });
});
