import { sectionTest } from '@leads/contract/brands/section-choice';
import { mapRoutes } from '@leads/contract/map/routes';
import { knownStanding, opportunity } from '@leads/contract/search/document-filters';
import { searchRoutes } from '@leads/contract/search/routes';
import { isSpecified } from '@leads/contract/standing/standing';
import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';
import { passagesOf } from '../documents/passages';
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
