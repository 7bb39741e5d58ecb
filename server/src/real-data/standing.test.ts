import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brandRoutes } from '@leads/contract/brands/routes';
import { updateRoutes } from '@leads/contract/updates/routes';
import { parse } from 'csv-parse/sync';
import { beforeAll, expect, onTestFinished, test } from 'vitest';
import { addDocument, addProject } from '../documents/testing/documents';
import { examine } from '../standing/examine';
import { inBrief, seller, standingOn } from '../standing/testing/calls';
import { follow, notificationsOf, notify } from '../testing/activity';
import { useServer } from '../testing/server';

const server = useServer();
const documents = join(process.env.REAL_DATA, 'documents');
const KENAI = 'kenai-rec-center';

/** What each team was shown at each point of the job's history. */
const seen = {} as Record<string, Awaited<ReturnType<typeof standingOn>>>;
let cooling;

async function moveBid(bidDate) {
  const folder = await mkdtemp(join(tmpdir(), 'leads-bid-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const { projects } = JSON.parse(await readFile(join(documents, '../kenai.json'), 'utf8'));
  const path = join(folder, 'moved.json');
  await writeFile(path, JSON.stringify({ projects: [{ ...projects[0], bidDate }] }));
  await server.leads(['import', path]);
}

const attach = (file) => server.leads(['attach', KENAI, join(documents, KENAI, file)]);
const sectionOf = ({ sections }, number) => sections.find((one) => one.number === number);
const roofer = () => seller(server, ['07 55 00'], 'GAF', 'Carlisle', 'Firestone');

beforeAll(async () => {
  server.clock.set('2023-03-01T15:00:00Z');
  await server.leads(['import', join(documents, '../kenai.json')]);
  const roofing = await roofer();
  seen.atFirst = await standingOn(roofing, KENAI);

  cooling = await seller(server, ['23'], 'York', 'Daikin');
  await follow(cooling, { targetType: 'project', targetId: KENAI });
  await attach('addendum_1.pdf');
  await notify(server);
  cooling.told = await notificationsOf(cooling);
  await attach('addendum_2.pdf');
  seen.withAddenda = await standingOn(roofing, KENAI);
}, 300_000);

test("GAF is offered the roof's makers as competitors, before those of its accessories", async () => {
  const body = { name: 'GAF', sections: ['07 55'] };
  const { competitors } = await cooling.call(brandRoutes.suggest, { body });
  expect(competitors[0].name).toMatch(/^Carlisle/);
  expect(competitors.map(({ name }) => name)).toContainEqual(expect.stringMatching(/^Firestone/));
});

test('GAF is not named against Carlisle and Firestone, and requests close on 9 March', () => {
  expect(inBrief(seen.atFirst.items.filter(({ section }) => section))).toEqual([
    '075500 GAF not_named 92',
    '075500 Carlisle basis_of_design 96',
    '075500 Firestone listed 96',
  ]);
  const { closings } = sectionOf(seen.atFirst, '075500');
  expect(closings.slice(0, 3)).toMatchObject([
    { closesOn: '2023-03-09', days: 14, page: 92, closedBeforeMove: null },
    { closesOn: '2023-03-13', days: 10, page: 1 },
    { closesOn: '2023-03-16', days: 7, page: 57 },
  ]);
});

test('no section is closed, though 01 01 00 explains the words "No Substitution"', () => {
  expect(sectionOf(seen.atFirst, '010100').substitutions).toBe('allowed');
  expect(seen.atFirst.sections.filter(({ substitutions }) => substitutions === 'closed')).toEqual(
    [],
  );
});

test("the addenda leave GAF not named, and the second gives another bid date than the project's", () => {
  expect(inBrief(seen.withAddenda.items)).toContain('075500 GAF not_named 92');
  expect(seen.withAddenda.otherBidDate).toMatchObject({
    date: '2023-03-28',
    documentTitle: 'Addendum 2',
  });
});

test('when on 22 March the bid moves to the 28th, requests had closed, with both dates', async () => {
  server.clock.set('2023-03-22T18:00:00Z');
  await moveBid('2023-03-28');
  const standing = await standingOn(await roofer(), KENAI);
  expect(standing.otherBidDate).toBeNull();
  expect(sectionOf(standing, '075500').closings[0]).toMatchObject({
    closesOn: '2023-03-14',
    closedBeforeMove: { closesOn: '2023-03-09', bidDate: '2023-03-23' },
  });
});

test("York's team is told of its approval, and sees Daikin on the drawings", async () => {
  expect(cooling.told).toMatchObject([{ body: 'Addendum 1 approves York' }]);
  const feed = await cooling.call(updateRoutes.feed);
  expect(feed.items.map(({ summary }) => summary)).toContain('Addendum 1 approves York');
  expect((await standingOn(cooling, KENAI)).items).toMatchObject([
    { brand: 'York', standing: 'approved' },
    { brand: 'Daikin', standing: 'mentioned', documentId: 'kenai-drawings', page: 12 },
  ]);
});

test('in painting, a misspelt Sherwin-Williams is listed, and ICI is basis of design', async () => {
  const user = await seller(server, ['09 90 00'], 'Benjamin Moore', 'Sherwin-Williams', 'ICI');
  expect((await standingOn(user, KENAI)).items.filter(({ section }) => section)).toMatchObject([
    { brand: 'Benjamin Moore', standing: 'not_named' },
    { brand: 'ICI', standing: 'basis_of_design', page: 115 },
    { brand: 'Sherwin-Williams', standing: 'listed', page: 114 },
  ]);
});

test('Johns Manville is not told that it is not named where "Manville" is listed', async () => {
  const user = await seller(server, ['07 21 30'], 'Johns Manville');
  const { items } = await standingOn(user, KENAI);
  expect(inBrief(items.filter(({ section }) => section))).toEqual([
    '072130 Johns Manville mentioned 88',
  ]);
});

test('no manufacturer in the answer key is told that it is not named', async () => {
  const key = parse<Record<string, string>>(await readFile(join(documents, 'manufacturers.tsv')), {
    columns: true,
    delimiter: '\t',
    quote: null,
  }).filter(({ standing, section }) => standing !== 'ignore' && /^\d/.test(section));

  async function standingsIn(file) {
    const isLoaded = file === `${KENAI}/project_manual.pdf`;
    const projectId = isLoaded ? KENAI : await addProject(server);
    if (!isLoaded) await addDocument(server, projectId, await readFile(join(documents, file)));
    const teams = key
      .filter((row) => row.file === file)
      .map(({ name, section }) => [
        { id: name, name, relation: 'ours' as const, aliases: [], sections: [section] },
      ]);
    return (await examine(server.db, projectId, teams)).itemsByTeam.map(([item]) => item);
  }

  const files = [...new Set(key.map(({ file }) => file))];
  const items = [];
  for (const file of files) items.push(...(await standingsIn(file)));
  const having = (standing) => inBrief(items.filter((item) => item.standing === standing));
  expect(items.length).toBeGreaterThan(300);
  expect(having('not_named')).toEqual([]);
  // Answering "unknown" to everything would pass that too.
  expect(having('unknown')).toEqual([]);
}, 300_000);

test('a project with only drawings, or with no documents, gives unknown', async () => {
  const [drawn, bare] = [await addProject(server), await addProject(server)];
  const drawings = await readFile(join(documents, KENAI, 'drawings.pdf'));
  await addDocument(server, drawn, drawings, { type: 'plan' });
  const user = await seller(server, ['07 55 00'], 'GAF');
  for (const id of [drawn, bare]) {
    expect(inBrief((await standingOn(user, id)).items)).toEqual(['GAF unknown']);
  }
  await notify(server);
  const rows = server.db.selectFrom('teamSections').selectAll().where('teamId', '=', user.teamId);
  expect(await rows.where('projectId', 'in', [drawn, bare]).execute()).toEqual([]);
}, 120_000);
