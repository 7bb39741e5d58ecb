import { searchRoutes } from '@leads/contract/search/routes';
import { mustMatch, mustNotMatch } from '@leads/contract/testing/spellings';
import { sql } from 'kysely';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { insertCompanies, insertParticipations, insertProjects } from '../testing/rows';
import { useServer } from '../testing/server';

const server = useServer();
let user;
beforeAll(async () => void (user = await server.signUp()));
beforeEach(
  async () => void (await sql`delete from projects; delete from companies`.execute(server.db)),
);

const search = (body) => user.call(searchRoutes.search, { body });
const ids = async (body) => (await search(body)).items.map(({ id }) => id);
const idSet = async (body) => (await ids(body)).sort();

async function allPages(body) {
  const found = [];
  for (let cursor; cursor !== null;) {
    const page = await search({ ...body, cursor });
    found.push(...page.items.map(({ id }) => id));
    cursor = page.nextCursor;
  }
  return found;
}

describe('keywords', () => {
  test.each(mustMatch)('%j finds %j', async (query, description) => {
    await insertProjects(server, { id: 'a', description });
    expect(await ids({ query })).toEqual(['a']);
  });

  test.each(mustNotMatch)('%j in quotes does not find %j', async (query, description) => {
    await insertProjects(server, { description });
    expect(await ids({ query: `"${query}"` })).toEqual([]);
  });

  test('every word is needed, in any field, and a minus excludes', async () => {
    await insertProjects(
      server,
      { id: 'a', title: 'High School Roof', town: 'Plano' },
      { id: 'b', title: 'Middle School', description: 'Roofing', town: 'Plano' },
      { id: 'c', title: 'School Gym', town: 'Plano' },
    );
    expect(await idSet({ query: 'roof school pla' })).toEqual(['a', 'b']);
    expect(await idSet({ query: 'pla school' })).toEqual([]);
    expect(await idSet({ query: 'school -"high school" -gym' })).toEqual(['b']);
    expect(await idSet({ query: '-roof' })).toEqual(['c']);
    expect(await idSet({ query: '"gym plano"' })).toEqual([]);
  });

  test.each(['%', "' | !", '\\', ':*'])('%s is text, and finds nothing', async (query) => {
    await insertProjects(server, { title: 'Library' });
    expect(await search({ query })).toMatchObject({ total: 0, titleOnly: false });
  });

  test('when full-text search fails, titles are searched under the same filters', async () => {
    await insertProjects(
      server,
      { id: 'a', title: '100% Library' },
      { id: 'b', title: '100% Library', stage: 'design' },
      { id: 'c', title: '1000 Library Road' },
      { id: 'd', description: '100% library' },
    );
    await sql`alter table projects rename search to broken`.execute(server.db);
    const reply = await search({ query: 'LIBRARY 100%', filters: { stage: ['bidding'] } }).finally(
      () => sql`alter table projects rename broken to search`.execute(server.db),
    );
    expect(reply).toMatchObject({ titleOnly: true, total: 1, items: [{ id: 'a' }] });
  });
});

describe('filters', () => {
  test('stages, building types and regions each take several values', async () => {
    await insertProjects(
      server,
      { id: 'a', stage: 'bidding', buildingType: 'School', region: 'TX' },
      { id: 'b', stage: 'design', buildingType: 'Office', region: 'OK' },
      { id: 'c', stage: 'on_hold', buildingType: 'School', region: 'BC', currency: 'CAD' },
    );
    expect(await idSet({ filters: { stage: ['bidding', 'design'] } })).toEqual(['a', 'b']);
    expect(await idSet({ filters: { buildingType: ['School'], region: ['bc', 'OK'] } })).toEqual([
      'c',
    ]);
    expect(await idSet({ filters: { stage: [] } })).toEqual(['a', 'b', 'c']);
    expect(await user.call(searchRoutes.options)).toEqual({
      buildingTypes: ['School', 'Office'],
      regions: ['BC', 'OK', 'TX'],
      currencies: ['CAD', 'USD'],
    });
  });

  test('a value range matches overlaps in its own currency', async () => {
    await insertProjects(
      server,
      { id: 'below', valueMin: 1, valueMax: 9 },
      { id: 'touches', valueMin: 5, valueMax: 10 },
      { id: 'from', valueMin: 3 },
      { id: 'up-to', valueMax: 50 },
      { id: 'above', valueMin: 21 },
      { id: 'canadian', valueMin: 15, valueMax: 15, currency: 'CAD' },
      { id: 'unknown' },
    );
    const value = { currency: 'USD', min: 10, max: 20 };
    expect(await idSet({ filters: { value } })).toEqual(['from', 'touches', 'up-to']);
    expect(await idSet({ filters: { value: { ...value, includeUnknown: true } } })).toEqual([
      'from',
      'touches',
      'unknown',
      'up-to',
    ]);
  });

  test('both ends of a bid date range are inside it', async () => {
    const dates = ['2027-03-09', '2027-03-10', '2027-03-12', '2027-03-13'];
    await insertProjects(server, { id: 'none' }, ...dates.map((id) => ({ id, bidDate: id })));
    const { items } = await search({
      filters: { bidFrom: dates[1], bidTo: dates[2] },
      sort: 'bidDate',
    });
    expect(items.map(({ bidDate }) => bidDate)).toEqual(dates.slice(1, 3));
  });

  test('"updated within" counts back from now', async () => {
    await insertProjects(
      server,
      { id: 'recent', updatedAt: '2027-02-22T15:00:00Z' },
      { id: 'older', updatedAt: '2027-02-22T14:59:00Z' },
    );
    expect(await ids({ filters: { updatedWithinDays: 7 } })).toEqual(['recent']);
  });

  test('companies are found by name, type, and what they prefer or have built', async () => {
    await insertCompanies(
      server,
      { id: 'prefers', name: 'Häfele Design', preferredBuildingTypes: ['School'] },
      { id: 'built', type: 'engineer' },
      { id: 'neither', type: 'engineer' },
    );
    await insertProjects(server, { id: 'p', buildingType: 'School' });
    await insertParticipations(server, { projectId: 'p', companyId: 'built', role: 'engineer' });
    const kind = 'company';

    expect(await idSet({ kind, query: 'hafele' })).toEqual(['prefers']);
    expect(await idSet({ kind, filters: { buildingType: ['School'] } })).toEqual([
      'built',
      'prefers',
    ]);
    const filters = { buildingType: ['School'], companyType: ['engineer'], stage: ['design'] };
    expect((await search({ kind, filters })).items).toMatchObject([
      { id: 'built', activeProjectCount: 1 },
    ]);
  });

  test.each([
    [{ filters: { stages: ['bidding'] } }, /stages/],
    [{ filters: { radiusMeters: 5 } }, /needs a centre/],
    [{ sort: 'distance' }, /needs a centre/],
    [{ query: 'x'.repeat(501) }, /500 characters/],
    [{ query: 'a\0b' }, /unprintable/],
    [{ cursor: 'nonsense' }, /cursor/],
  ])('%j is refused with its reason', async (body, message) => {
    await expect(search(body)).rejects.toMatchObject({
      code: 'invalid',
      message: expect.stringMatching(message),
    });
  });
});

describe('order and paging', () => {
  const projects = [
    { id: 'a', updatedAt: '2027-02-01', bidDate: '2027-04-01', valueMin: 5 },
    { id: 'b', updatedAt: '2027-02-03', bidDate: '2027-03-01', valueMax: 900, currency: 'CAD' },
    { id: 'c', updatedAt: '2027-02-03', bidDate: '2026-01-01', valueMin: 1, valueMax: 70 },
    { id: 'd', updatedAt: '2027-02-02', bidDate: '2027-02-28' },
    { id: 'e', updatedAt: '2027-01-01', valueMax: 5 },
  ];

  describe.each(['', 'project'])('with the query %j', (query) => {
    test.each([
      [undefined, 'cbdae'],
      ['bidDate', 'badce'],
      ['value', 'ceabd'],
    ])('sort %s gives %s at any page size', async (sort, order) => {
      await insertProjects(server, ...projects);
      for (const limit of [1, 2, 5]) {
        expect((await allPages({ query, sort, limit })).join('')).toBe(order);
      }
    });
  });

  test("one sort refuses another's cursor", async () => {
    await insertProjects(server, ...projects);
    const { nextCursor: cursor } = await search({ limit: 1 });
    await expect(search({ cursor, sort: 'value' })).rejects.toMatchObject({ code: 'invalid' });
  });

  test('the total stops at 1,000, and an old rare word is still found', async () => {
    for (let batch = 0; batch < 5; batch += 1) {
      const stage = batch === 0 ? 'design' : 'bidding';
      await insertProjects(server, ...Array(1000).fill({ stage }));
    }
    await insertProjects(server, { id: 'old', title: 'Aquarium', updatedAt: '2020-01-01' });

    expect(await search({})).toMatchObject({ total: 1000, totalIsCapped: true });
    expect(await search({ filters: { stage: ['design'] } })).toMatchObject({
      total: 1000,
      totalIsCapped: false,
    });
    expect(await search({ withTotal: false })).toMatchObject({ total: null });
    expect(await ids({ query: 'aquarium' })).toEqual(['old']);
  });
});
