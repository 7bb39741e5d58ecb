import { brandRoutes } from '@leads/contract/brands/routes';
import { catalogueRoutes } from '@leads/contract/catalogue/routes';
import { limits } from '@leads/contract/limits';
import { settingsRoutes } from '@leads/contract/settings/routes';
import { standingRoutes } from '@leads/contract/standing/routes';
import { updateRoutes } from '@leads/contract/updates/routes';
import { expect, test } from 'vitest';
import { getDocument } from '../documents/queries';
import { reindexDocumentJob } from '../documents/index-job';
import { addDocument, addProject } from '../documents/testing/documents';
import { roofing, sectionText } from '../reading/testing/manual';
import { publish } from '../sync/publish';
import { connect } from '../sync/testing/client';
import { follow, notificationsOf, notify, outcomes } from '../testing/activity';
import { insertCompanies, insertParticipations } from '../testing/rows';
import { useServer } from '../testing/server';
import { noteBidMoves } from './bid-moves';
import { remindJob } from './remind-job';
import { addBrand, inBrief, seller, standingOn } from './testing/calls';

const server = useServer();

const notice =
  'Requests for substitution must reach the Architect at least 10 days before the bid date.';
const approval = [
  'ADDENDUM NO. 1',
  '1. Section 07 55 00 - Membrane Roofing',
  'A. Add Corvane as an approved manufacturer.',
].join('\n');

const roofer = (ours = 'Corvane') => seller(server, ['07 55 00'], ours, 'Veltrane');
const followProject = (user, targetId) => follow(user, { targetType: 'project', targetId });
const bodiesFor = async (user) => (await notificationsOf(user)).map(({ body }) => body);
const feedOf = async (user) =>
  (await user.call(updateRoutes.feed)).items.map(({ summary }) => summary);

async function roofingJob(fields = {}) {
  const id = await addProject(server, fields);
  return { id, manual: await addDocument(server, id, [notice, roofing], { silent: true }) };
}

async function storedFor({ teamId }, projectId) {
  await notify(server);
  const rows = server.db.selectFrom('teamSections').selectAll();
  return rows.where((eb) => eb.and({ teamId, projectId })).execute();
}

async function reindex({ id }) {
  const { revision } = await server.db
    .updateTable('documents')
    .set({ reindexing: true })
    .where('id', '=', id)
    .returning('revision')
    .executeTakeFirstOrThrow();
  await server.context.transaction((tx) =>
    tx.enqueue(reindexDocumentJob, { id, revision, silent: true }),
  );
  await expect.poll(async () => (await getDocument(server.db, id)).reindexing).toBe(false);
  await notify(server);
}

async function moveBid(id, from, bidDate) {
  await server.context.transaction(async (tx) => {
    await tx.db.updateTable('projects').set({ bidDate }).where('id', '=', id).execute();
    const changes = [{ before: { id, bidDate: from }, after: { id, bidDate } }];
    await noteBidMoves(tx, changes, { now: server.clock.now(), silent: false });
  });
}

test("any member's edit applies to documents already loaded", async () => {
  const { id } = await roofingJob({ bidDate: '2028-03-23' });
  const user = await roofer();
  expect(inBrief((await standingOn(user, id)).items)).toEqual([
    '075500 Corvane not_named 2',
    '075500 Veltrane listed 2',
  ]);
  expect(await storedFor(user, id)).toMatchObject([
    {
      ourStanding: 'not_named',
      competitorBrand: 'Veltrane',
      isReadable: true,
      closesOn: '2028-03-13',
    },
  ]);

  const teammate = await server.signUp({ teamId: user.teamId });
  const body = { name: 'Corvane', relation: 'ours', aliases: ['Northlake'], sections: ['roofing'] };
  await teammate.call(brandRoutes.change, { params: { id: user.brandId }, body });
  expect(await storedFor(user, id)).toMatchObject([{ ourStanding: 'listed', ourBrand: 'Corvane' }]);

  const { items, isApplying } = await user.call(brandRoutes.list);
  expect([items.map(({ name }) => name), isApplying]).toEqual([['Corvane', 'Veltrane'], false]);
  for (const { id } of items) await user.call(brandRoutes.remove, { params: { id } });
  expect(await storedFor(user, id)).toEqual([]);
});

test('a name is on the list once, and the list has a limit', async () => {
  const user = await roofer();
  expect(await addBrand(user, 'CORVANE')).toBe(user.brandId);
  const body = { name: 'veltrane', relation: 'ours' };
  await expect(
    user.call(brandRoutes.change, { params: { id: user.brandId }, body }),
  ).rejects.toThrow('Veltrane is already on the list');

  const filler = Array.from({ length: limits.brands - 3 }, (_, index) => `Maker ${index}`);
  const fields = {
    teamId: user.teamId,
    relation: 'competitor' as const,
    aliases: [],
    sections: [],
  };
  await server.db
    .insertInto('brands')
    .values(filler.map((name) => ({ ...fields, id: name, name })))
    .execute();
  expect(await outcomes(['One', 'Two'].map((name) => addBrand(user, name)))).toEqual({
    succeeded: 1,
    refusals: ['A team can list at most 100 brands and competitors. Remove one first.'],
  });
});

test("a correction is the team's alone, outlasts a reindex, and can be taken back", async () => {
  const { id, manual } = await roofingJob();
  const [user, rival] = [await roofer(), await roofer()];
  const correct = (who, standing, section = '075500') =>
    who.call(standingRoutes.correct, {
      params: { id },
      body: { brandId: user.brandId, section, standing },
    });

  await correct(user, 'listed');
  await expect(correct(user, 'listed', '099000')).rejects.toThrow('No such section');
  await expect(correct(rival, null)).rejects.toThrow('No such brand');
  await reindex(manual);
  expect((await standingOn(user, id)).items[0]).toMatchObject({
    standing: 'listed',
    correction: { by: user.displayName, found: 'not_named' },
  });
  expect(await storedFor(user, id)).toMatchObject([{ ourStanding: 'listed' }]);
  expect((await standingOn(rival, id)).items[0]).toMatchObject({
    standing: 'not_named',
    correction: null,
  });

  await correct(user, null);
  expect(await storedFor(user, id)).toMatchObject([{ ourStanding: 'not_named' }]);
});

test('each team is told once what a document means for it, and nothing on a reindex', async () => {
  const { id } = await roofingJob();
  const users = [await roofer(), await roofer('Northlake')];
  for (const user of users) await followProject(user, id);
  await reindex(
    await addDocument(server, id, [approval], { type: 'addendum', title: 'Addendum 1' }),
  );

  const expected = [['Addendum 1 approves Corvane'], ['New document: Addendum 1']];
  expect(await Promise.all(users.map(bodiesFor))).toEqual(expected);
  expect(await Promise.all(users.map(feedOf))).toEqual(expected);
  const feeds = await Promise.all(users.map((user) => user.call(updateRoutes.feed)));
  for (const { summary, isBrandNews } of feeds.flatMap(({ items }) => items))
    expect(isBrandNews, summary).toBe(!summary.startsWith('New document'));
});

test('a damaged addendum is no news, and puts "not named" in doubt until a sound one comes', async () => {
  const { id } = await roofingJob();
  const user = await roofer('Ardmoor');
  await followProject(user, id);
  const addendum = { type: 'addendum', title: 'Addendum 1' } as const;
  for (const attempt of ['first', 'second']) {
    await addDocument(server, id, Buffer.from('%PDF-1.7 broken'), addendum);
    expect(await storedFor(user, id), attempt).toMatchObject([{ ourStanding: 'unknown' }]);
    expect([await bodiesFor(user), await feedOf(user)], attempt).toEqual([[], []]);
  }

  await addDocument(server, id, [approval], addendum);
  expect(await storedFor(user, id)).toMatchObject([{ ourStanding: 'not_named' }]);
  expect(await bodiesFor(user)).toEqual(['New document: Addendum 1']);
  expect(await feedOf(user)).toEqual(['New document: Addendum 1']);
});

test('followers are reminded once before requests close, and again if the date moves', async () => {
  async function remindOn(day) {
    server.clock.set(`${day}T15:00:00Z`);
    await notify(server);
    await Promise.all(
      [1, 2].map(() => remindJob.run(server.context, {}, new AbortController().signal)),
    );
    await notify(server);
  }
  const { id } = await roofingJob({ bidDate: '2027-04-23' });
  const [user, brandless, muted] = [await roofer(), await server.signUp(), await roofer()];
  await muted.call(settingsRoutes.change, { body: { mutedTypes: ['requests_closing'] } });
  for (const one of [user, brandless, muted]) await followProject(one, id);
  const closed = await addProject(server, { bidDate: '2027-04-23' });
  const soleSource = roofing.replace('PART 3', 'B. No substitutions will be allowed.\nPART 3');
  await addDocument(server, closed, [notice, soleSource], { silent: true });
  await followProject(user, closed);

  await remindOn('2027-04-09');
  expect(await bodiesFor(user)).toEqual([]);
  await remindOn('2027-04-10');
  await remindOn('2027-04-11');
  expect(await bodiesFor(brandless)).toEqual(['Substitution requests close on 13 Apr']);

  await moveBid(id, '2027-04-23', '2027-04-30');
  await remindOn('2027-04-17');
  expect(await bodiesFor(user)).toEqual([
    'Substitution requests for 07 55 00 close on 13 Apr',
    'Substitution requests for 07 55 00 close on 20 Apr',
  ]);
  expect(await bodiesFor(muted)).toEqual([]);
});

test("a changed list reaches the team's sockets and no others", async () => {
  const [user, outsider] = [await server.signUp(), await server.signUp()];
  const teammate = await server.signUp({ teamId: user.teamId });
  const [inside, outside] = [await connect(server, teammate), await connect(server, outsider)];
  await addBrand(user, 'Corvane');
  await notify(server);
  await publish(server.db, 'settings', [outsider.id]);
  await expect.poll(() => inside.heard).toContain('brands');
  await expect.poll(() => outside.heard).toEqual(['settings']);
});

test("suggestions come from the catalogue, never from another team's list", async () => {
  for (const makers of [
    ['Quillon Doors', 'Brasswick', 'Ardmoor'],
    ['Quillon Doors Inc.', 'Brasswick'],
  ]) {
    await addDocument(server, await addProject(server), [
      sectionText('08 71 00', 'DOOR HARDWARE', makers),
    ]);
  }
  await seller(server, ['08 79 00'], 'Quillon Doors', 'Quietsecret');
  const user = await server.signUp();
  const complete = (text) => user.call(brandRoutes.complete, { body: { text } });
  const sections = [{ number: '087100', title: 'DOOR HARDWARE', projects: 2 }];

  expect(await complete('qui')).toMatchObject({ names: [{ name: 'Quillon Doors' }], sections: [] });
  expect(await complete('08 7')).toEqual({ names: [], sections });
  expect(await complete('hardware do')).toEqual({ names: [], sections });
  expect(await complete('%')).toEqual({ names: [], sections: [] });
  expect(await user.call(brandRoutes.suggest, { body: { name: 'Quillon' } })).toEqual({
    sections,
    competitors: [
      { name: 'Brasswick', projects: 2 },
      { name: 'Ardmoor', projects: 1 },
    ],
  });
});

test.each(['12 24 13', '12 2', 'window shades'])(
  'a brand that no document names is offered the makers in “%s”',
  async (choice) => {
    await addDocument(server, await addProject(server), [
      sectionText('12 24 13', 'ROLLER WINDOW SHADES', ['Duskline']),
      sectionText('12 36 00', 'COUNTERTOPS', ['Slabwright']),
    ]);
    const user = await server.signUp();
    const body = { name: 'Unheard', sections: [choice] };
    const { competitors } = await user.call(brandRoutes.suggest, { body });
    expect(competitors.map(({ name }) => name)).toEqual(['Duskline']);
  },
);

test("a firm's projects show the standing of the team that asks", async () => {
  const [user, stranger] = [await roofer(), await server.signUp()];
  const { id: projectId } = await roofingJob();
  await insertCompanies(server, { id: 'studio' });
  await insertParticipations(server, { projectId, companyId: 'studio', role: 'architect' });
  await notify(server);
  const listFor = async (asker) =>
    (await asker.call(catalogueRoutes.companyProjects, { params: { id: 'studio' } })).items;

  expect(await listFor(user)).toMatchObject([
    { roles: ['architect'], standing: { section: '075500', ours: { brand: 'Corvane' } } },
  ]);
  expect((await listFor(stranger)).map(({ standing }) => standing)).toEqual([undefined]);
});
