import { randomUUID } from 'node:crypto';
import { brandRoutes } from '@leads/contract/brands/routes';
import { sectionTest } from '@leads/contract/brands/section-choice';
import { exportRoutes } from '@leads/contract/exports/routes';
import { followRoutes } from '@leads/contract/follows/routes';
import { mapRoutes } from '@leads/contract/map/routes';
import { savedSearchRoutes } from '@leads/contract/saved-searches/routes';
import { knownStanding, opportunity } from '@leads/contract/search/document-filters';
import { searchRoutes } from '@leads/contract/search/routes';
import { isSpecified } from '@leads/contract/standing/standing';
import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { sql } from 'kysely';
import { beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { passagesOf } from '../documents/passages';
import { queueReindexing } from '../documents/reindex';
import { addDocument, addProject } from '../documents/testing/documents';
import { noteComingChanges } from '../saved-searches/changes';
import { applyChanges } from '../standing/apply-job';
import { follow, notificationsOf, notify } from '../testing/activity';
import { useServer } from '../testing/server';
import { generateMarket, TEXTS } from './testing/market';

const server = useServer();
const TODAY = '2027-03-01';
const search = (user, body) => user.call(searchRoutes.search, { body });
const idsOf = (items) => items.map(({ id }) => id);

describe('on generated data', () => {
  let users, teams, projects;
  beforeAll(async () => {
    users = [await server.signUp(), await server.signUp()];
    teams = users.map(({ teamId }, index) => {
      const brand = (name, relation) => ({
        id: name,
        teamId,
        name,
        relation,
        aliases: [],
        sections: [],
      });
      return {
        teamId,
        ours: brand(`ours${index}`, 'ours'),
        rival: brand(`rival${index}`, 'competitor'),
      };
    });
    projects = await generateMarket(server, teams, 300);
  });

  const isNamed = (standing) => standing !== 'not_named' && standing !== 'unknown';
  const views = {
    specified: ({ ours }) => isSpecified(ours),
    competitor: ({ ours, rival, isReadable }) =>
      isReadable && isSpecified(rival) && ['not_named', 'rejected'].includes(ours),
    unnamed: ({ ours, rival, isReadable, namesOthers }) =>
      isReadable && ours === 'not_named' && !isNamed(rival) && !namesOthers,
  };

  /** The first team's verdicts on the sections that match. */
  function plainSections(project, { section, brand, standing, opportunity }) {
    return project.sections
      .filter(({ number }) => !section || sectionTest(section)({ number, title: '' }))
      .map(({ number, verdicts }) => ({ number, ...verdicts[0] }))
      .filter((verdict) => !opportunity || views[opportunity](verdict))
      .filter(({ ours, rival }) => {
        if (!brand) return !standing || standing.includes(ours);
        const found = brand.flatMap((id) => ({ ours0: ours, rival0: rival })[id] ?? []);
        return found.some((one) => (standing ? standing.includes(one) : isNamed(one)));
      });
  }

  const inScope = ({ query, filters: { stage } }) =>
    projects.filter((one) => (!query || one.title === query) && (!stage || one.stage === stage[0]));

  function plainSearch(body) {
    const { phrase, stage, ...ofSection } = body.filters;
    return inScope(body)
      .filter(({ pages }) => !phrase || pages.includes(TEXTS[0]))
      .filter((one) => Object.keys(ofSection).length === 0 || plainSections(one, ofSection)[0]);
  }

  async function allPages(body) {
    const items = [];
    for (let cursor; cursor !== null;) {
      const page = await search(users[0], { ...body, cursor, limit: 17, withTotal: false });
      items.push(...page.items);
      cursor = page.nextCursor;
    }
    return items;
  }

  test('lists, totals and the map equal a plain count, for any mix of filters', async () => {
    const some = (...values) => fc.subarray(values, { minLength: 1, maxLength: 2 });
    const sometimes = (value) => fc.option(value, { nil: undefined, freq: 2 });
    const filters = fc
      .record({
        phrase: sometimes(fc.constant('curtainwall')),
        stage: sometimes(fc.constant(['bidding'])),
        section: sometimes(some('07', '075', '075500', '07951313', '087100', '08710', '09')),
        brand: sometimes(some('ours0', 'rival0', 'ours1')),
        standing: sometimes(some(...knownStanding.options)),
        opportunity: sometimes(fc.constantFrom(...opportunity.options)),
      })
      .map((all) => JSON.parse(JSON.stringify(all)));
    const viewport = { south: -90, west: -180, north: 90, east: 180, zoom: 3 };
    const bodies = fc.record({ query: fc.constantFrom('', 'School'), filters });
    await fc.assert(
      fc.asyncProperty(bodies, async (body) => {
        const expected = idsOf(plainSearch(body)).sort();
        const { items, total } = await search(users[0], { ...body, limit: 1000 });
        expect([idsOf(items).sort(), total]).toEqual([expected, expected.length]);
        const { markers } = await users[0].call(mapRoutes.markers, {
          body: { ...body, kinds: ['project'], viewport },
        });
        expect(markers.reduce((sum, marker) => sum + marker.projects, 0)).toBe(expected.length);
      }),
      { seed: 1, numRuns: 60 },
    );
  });

  /** Open by deadline, open without one, then closed. */
  function urgency({ stage, bidDate }, { ours, isClosed, closesOn }) {
    const sellsOn = isSpecified(ours) && (isClosed || (closesOn && closesOn < TODAY));
    const deadline = sellsOn ? bidDate : (closesOn ?? bidDate);
    const isOver =
      stage === 'awarded' || (deadline && deadline < TODAY) || (isClosed && !isSpecified(ours));
    return isOver ? 'over' : `open ${deadline ?? 'undated'}`;
  }

  test.each(opportunity.options)(
    'the view "%s" pages by deadline with closed ones last, and shows the section it rests on',
    async (view) => {
      const body = { filters: { opportunity: view } };
      const items = await allPages(body);
      expect(idsOf(items).sort()).toEqual(idsOf(plainSearch(body)).sort());
      const order = items.map(({ id, standing }) => {
        const project = projects.find((one) => one.id === id);
        const sections = plainSections(project, body.filters);
        const shown = sections.find(({ number }) => number === standing.section);
        expect(standing).toMatchObject({
          ours: { brand: 'ours0', standing: shown.ours },
          closesOn: shown.closesOn,
        });
        const soonest = sections.map((section) => urgency(project, section)).sort()[0];
        expect(urgency(project, shown)).toBe(soonest);
        return soonest;
      });
      expect(order).toEqual(order.toSorted());
      expect([order[0], order.at(-1)]).toEqual([expect.stringMatching(/^open 2027/), 'over']);
    },
  );

  test('a view says how many of the projects in scope have a specification', async () => {
    const body = { query: 'School', filters: { opportunity: 'unnamed', stage: ['design'] } };
    const scope = inScope(body);
    expect((await search(users[0], body)).coverage).toEqual({
      basis: 'specifications',
      read: scope.filter(({ sections }) => sections.length > 0).length,
      projects: scope.length,
      projectsIsCapped: false,
    });
  });

  test('a phrase comes with its first page and the marked words', async () => {
    const body = { filters: { phrase: 'curtain wall' } };
    const items = await allPages(body);
    expect(items).toHaveLength(plainSearch(body).length);
    for (const { id, evidence } of items) {
      expect(evidence).toMatchObject({
        documentTitle: 'Manual',
        page: projects.find((one) => one.id === id).pages.indexOf(TEXTS[0]) + 1,
        snippet: TEXTS[0],
        marks: [{ start: 7, end: 20 }],
      });
    }
  });

  test('a rare phrase is found far down the order', async () => {
    const oldest = projects
      .filter(({ pages }) => pages.length > 0)
      .map(({ id }) => id)
      .sort()[0];
    const passage = { projectId: oldest, documentId: oldest, page: 1, part: 1 };
    await server.db
      .insertInto('documentPassages')
      .values({ ...passage, ...passagesOf('basalt')[0] })
      .execute();
    const { items } = await search(users[0], { filters: { phrase: 'basalt' }, limit: 2 });
    expect(idsOf(items)).toEqual([oldest]);
  });

  test('a row shows the brand that was asked for', async () => {
    const filters = { brand: ['rival0'], standing: ['rejected'] };
    const { items } = await search(users[0], { filters });
    expect(new Set(items.map(({ standing }) => standing.competitor.standing))).toEqual(
      new Set(['rejected']),
    );
  });

  test("no row shows another team's brands, and their ids find nothing", async () => {
    const stranger = await server.signUp();
    expect(JSON.stringify(await search(users[1], { limit: 300 }))).not.toMatch(/ours0|rival0/);
    expect((await search(stranger, { limit: 300 })).items.filter((one) => one.standing)).toEqual(
      [],
    );
    expect((await search(stranger, { filters: { brand: ['ours0'] } })).total).toBe(0);
  });

  test.each([
    [{ sort: 'deadline' }, 'needs a view'],
    [{ filters: { section: ['07%'] } }, 'digits'],
    [{ filters: { phrase: 'c' } }, 'at least 2'],
  ])('%j is refused', (body, message) => expect(search(users[0], body)).rejects.toThrow(message));
});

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
  function watch(user, name, filters) {
    const search = { kind: 'project', query: '', filters, near: null };
    const body = { name, search, alertsOn: true };
    return user.call(savedSearchRoutes.save, { params: { id: randomUUID() }, body });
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
