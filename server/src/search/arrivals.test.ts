import { randomUUID } from 'node:crypto';
import { brandRoutes } from '@leads/contract/brands/routes';
import { exportRoutes } from '@leads/contract/exports/routes';
import { followRoutes } from '@leads/contract/follows/routes';
import { mapRoutes } from '@leads/contract/map/routes';
import { savedSearchRoutes } from '@leads/contract/saved-searches/routes';
import { searchRoutes } from '@leads/contract/search/routes';
import { parse } from 'csv-parse/sync';
import { sql } from 'kysely';
import { beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { queueReindexing } from '../documents/reindex';
import { addDocument, addProject } from '../documents/testing/documents';
import { noteComingChanges } from '../saved-searches/changes';
import { applyChanges } from '../standing/apply-job';
import { follow, notificationsOf, notify } from '../testing/activity';
import { useServer } from '../testing/server';

const server = useServer();
const search = (user, body) => user.call(searchRoutes.search, { body });

describe('on documents as they arrive', () => {
  beforeEach(async () => void (await sql`delete from projects`.execute(server.db)));

  const roofing = (...makers) => [
    [
      'SECTION 07 55 00 - PROTECTED MEMBRANE ROOFING',
      'PART 1 - GENERAL',
      '1.1 SUBSTITUTIONS',
      'A. Submit requests for substitution at least 10 days before the bid date.',
      'PART 2 - PRODUCTS',
      '2.1 MANUFACTURERS',
      'A. Provide products by one of the following:',
      ...makers.map((maker, index) => `${index + 1}. ${maker}.`),
      'PART 3 - EXECUTION',
      'END OF SECTION',
    ].join('\n'),
  ];
  const approval = [
    'ADDENDUM NO. 1\n1. Section 07 55 00: Add Norhaven as an approved manufacturer.',
  ];

  async function settle() {
    await applyChanges(server.context);
    await notify(server);
  }
  async function attach(...document) {
    await addDocument(server, ...document);
    await settle();
  }
  async function addBrand(user, name, relation) {
    await user.call(brandRoutes.add, { body: { name, relation, sections: ['07 55'] } });
    await settle();
  }
  async function rep(ours = 'Norhaven', rival = 'Tarvex') {
    const user = await server.signUp();
    await addBrand(user, ours, 'ours');
    await addBrand(user, rival, 'competitor');
    return user;
  }
  function watch(user, name, filters, id = randomUUID()) {
    const search = { kind: 'project', query: '', filters, near: null };
    const body = { name, search, alertsOn: true };
    return user.call(savedSearchRoutes.save, { params: { id }, body });
  }
  async function newCounts(user) {
    const { saved } = await user.call(savedSearchRoutes.list);
    return Object.fromEntries(saved.map(({ name, newCount }) => [name, newCount]));
  }
  async function moveTo(id, stage) {
    await server.context.transaction(async ({ db }) => {
      await noteComingChanges(db, { targetType: 'project', ids: [id], importId: 'import' });
      await db.updateTable('projects').set({ stage }).where('id', '=', id).execute();
    });
    await settle();
  }

  test('a specification or an addendum alerts once, and what matched at saving never does', async () => {
    const [user, other] = [await rep(), await rep('Quillon', 'Belmar')];
    const [known, fresh] = [await addProject(server), await addProject(server)];
    await attach(known, roofing('Tarvex', 'Oakridge'));
    for (const one of [user, other]) {
      await watch(one, 'Ours', { opportunity: 'specified' });
      await watch(one, 'Theirs', { opportunity: 'competitor' });
    }
    await watch(user, 'Phrase', { phrase: 'membrane roofing' });

    await attach(known, ['Minutes of the site visit, with no products named'], { type: 'other' });
    expect(await notificationsOf(user)).toEqual([]);
    await attach(fresh, roofing('Tarvex', 'Oakridge'));
    expect(await newCounts(user)).toEqual({ Ours: 0, Theirs: 1, Phrase: 1 });
    await attach(known, approval, { type: 'addendum', title: 'Addendum 1' });
    expect(await newCounts(user)).toEqual({ Ours: 1, Theirs: 1, Phrase: 1 });
    expect(await notificationsOf(user)).toHaveLength(2);
    expect(await notificationsOf(other)).toEqual([]);
  });

  test('a change of stage alerts only where the documents match too', async () => {
    const user = await rep();
    const named = await addProject(server, { stage: 'design' });
    const unnamed = await addProject(server, { stage: 'design' });
    await watch(user, 'Ours', { opportunity: 'specified', stage: ['bidding'] });
    await attach(named, roofing('Norhaven', 'Oakridge'));
    await attach(unnamed, roofing('Tarvex', 'Oakridge'));
    await moveTo(unnamed, 'bidding');
    expect(await newCounts(user)).toEqual({ Ours: 0 });
    for (const stage of ['bidding', 'on_hold', 'bidding']) await moveTo(named, stage);
    expect(await newCounts(user)).toEqual({ Ours: 1 });
  });

  test('an edit of brands, a silent import and a reindex notify nobody, then or later', async () => {
    const user = await rep();
    const [edited, imported] = [await addProject(server), await addProject(server)];
    await attach(edited, roofing('Oakridge', 'Tarvex'));
    await watch(user, 'Ours', { opportunity: 'specified' });

    await addBrand(user, 'Oakridge', 'ours');
    await attach(imported, roofing('Norhaven', 'Tarvex'), { silent: true });
    await queueReindexing(server.context, { all: true, after: '' });
    const reindexing = server.db
      .selectFrom('documents')
      .select('id')
      .where('reindexing', '=', true);
    await vi.waitFor(async () => expect(await reindexing.execute()).toEqual([]), 60_000);
    await settle();
    for (const id of [edited, imported]) await attach(id, approval, { type: 'addendum' });

    expect((await search(user, { filters: { opportunity: 'specified' } })).total).toBe(2);
    expect(await notificationsOf(user)).toEqual([]);
  });

  test('an edit of brands does not swallow the news of a document that arrives with it', async () => {
    const user = await rep();
    await watch(user, 'Ours', { opportunity: 'specified' });
    await Promise.all([
      attach(await addProject(server), roofing('Norhaven', 'Tarvex')),
      addBrand(user, 'Belmar', 'competitor'),
    ]);
    expect(await newCounts(user)).toEqual({ Ours: 1 });
  });

  // The embedded database runs one transaction at a time.
  test.runIf(process.env.TEST_DATABASE_URL)(
    'an alert is edited while a match is being recorded',
    async () => {
      const [user, projectId] = [await server.signUp(), await addProject(server)];
      await attach(projectId, roofing('Tarvex', 'Oakridge'));
      await watch(user, 'Phrase', { phrase: 'nowhere said' }, 'edited');

      const matcher = await server.db.startTransaction().execute();
      onTestFinished(() => matcher.isCommitted || matcher.rollback().execute());
      await sql`insert into alert_matches select user_id, id, ${projectId} from saved_searches
      where id = 'edited' for no key update`.execute(matcher);
      const saving = watch(user, 'Phrase', { phrase: 'membrane roofing' }, 'edited');
      const blocked = sql`select from pg_locks
      where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))`;
      await expect.poll(async () => (await blocked.execute(matcher)).rows).toHaveLength(1);
      await matcher.commit().execute();

      await saving;
      expect(await newCounts(user)).toEqual({ Phrase: 0 });
    },
  );

  test('the CSV, a map card and a followed project show the standing and the closing date', async () => {
    const user = await rep();
    const id = await addProject(server, { bidDate: '2027-03-23', lat: 40, lon: -100 });
    await attach(id, roofing('Tarvex', 'Oakridge'));
    await follow(user, { targetType: 'project', targetId: id });
    const filters = { opportunity: 'competitor' };
    const viewport = { south: 39, west: -101, north: 41, east: -99, zoom: 8 };

    const csv = await user.call(exportRoutes.search, { body: { filters } });
    expect(parse(csv, { columns: true, bom: true })).toMatchObject([
      {
        Section: 'Section 07 55 00',
        'Our brand': 'Norhaven',
        'Our standing': 'Not named',
        Competitor: 'Tarvex',
        'Competitor standing': 'Listed',
        'Requests close': '2027-03-13',
      },
    ]);
    const standing = { ours: { brand: 'Norhaven', standing: 'not_named' }, closesOn: '2027-03-13' };
    const body = { kinds: ['project'], filters, viewport };
    expect((await user.call(mapRoutes.markers, { body })).markers).toMatchObject([
      { record: { standing } },
    ]);
    expect((await user.call(followRoutes.list)).items).toMatchObject([{ target: { standing } }]);
  });
});
