import { distanceMeters } from '@leads/contract/geography/distance';
import { searchRoutes } from '@leads/contract/search/routes';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { projectSearchVector } from '../catalogue/search-text';
import { insertProjects } from '../testing/rows';
import { useServer } from '../testing/server';

const server = useServer();
const COUNT = 4000;
const near = { lat: 32, lon: -97 };

/** Whether the project so far from the newest has the word. The last two mislead a sample. */
const words = {
  common: (age) => age % 3 > 0,
  middling: (age) => age % 60 === 1,
  rare: (age) => age % 900 === 899,
  rarefied: (age) => age % 700 === 7,
  rarebit: (age) => age % 1100 === 14,
  recent: (age) => age < 9 || age > COUNT - 30,
  bygone: (age) => age > 2500,
};
const projects = Array.from({ length: COUNT }, (_, age) => ({
  id: `p${age}`,
  title: ['Job', ...Object.keys(words).filter((word) => words[word](age))].join(' '),
  stage: ['bidding', 'design', 'bidding', 'planning', 'bidding'][age % 5],
  region: age % 7 === 0 ? 'OK' : 'TX',
  buildingType: age % 4 === 0 ? null : ['School', 'Clinic', 'TX'][age % 3],
  lat: near.lat + age / 5000,
  lon: near.lon + ((age % 3) - 1) / 1e5,
  updatedAt: new Date(Date.UTC(2026, 0, 1) - age * 60_000).toISOString(),
}));

test('rows and totals are the same however common a word is, and wherever it lies', async () => {
  const user = await server.signUp();
  for (let from = 0; from < COUNT; from += 1000) {
    await insertProjects(server, ...projects.slice(from, from + 1000));
  }
  const anySearch = fc.record({
    query: fc.constantFrom(...Object.keys(words), 'ra', 'midd'),
    stage: fc.constantFrom([], ['bidding'], ['design', 'bidding', 'design']),
    region: fc.constantFrom([], [], ['OK']),
    buildingType: fc.constantFrom([], [], ['Clinic', 'TX']),
    circle: fc.constantFrom({}, { near }, { near, radiusMeters: 70_000 }),
    sort: fc.constantFrom(undefined, 'updated'),
  });
  const property = fc.asyncProperty(anySearch, async ({ query, circle, sort, ...chosen }) => {
    const { stage, region, buildingType } = chosen;
    const matches = projects.filter(
      (project) =>
        project.title.includes(query) &&
        (stage.length === 0 || stage.includes(project.stage)) &&
        (region.length === 0 || region.includes(project.region)) &&
        (buildingType.length === 0 || buildingType.includes(project.buildingType)) &&
        distanceMeters(near, project) <= (circle.radiusMeters ?? Infinity),
    );
    const body = { query, sort, limit: 10, filters: { ...chosen, ...circle } };
    const first = await user.call(searchRoutes.search, { body });
    const cursor = first.nextCursor;
    const second = cursor && (await user.call(searchRoutes.search, { body: { ...body, cursor } }));
    const given = [...first.items, ...(second?.items ?? [])];
    expect(given.map(({ id }) => id)).toEqual(matches.slice(0, 20).map(({ id }) => id));
    expect(first).toMatchObject({ total: Math.min(matches.length, 1000), titleOnly: false });
  });
  const unfiltered = Object.keys(words).map((query) => [
    { query, stage: [], region: [], buildingType: [], circle: {} },
  ]);
  await fc.assert(property, { numRuns: 80, seed: 2027, examples: unfiltered });
});

test('a word that a change brings is found by its start', async () => {
  const user = await server.signUp();
  const [project] = await insertProjects(server, { title: 'Depot', ...near });
  const search = projectSearchVector({ ...project, title: 'Velodrome' });
  await server.db.updateTable('projects').set({ search }).where('id', '=', project.id).execute();
  const body = { query: 'velod', filters: { near, radiusMeters: 1000 } };
  expect((await user.call(searchRoutes.search, { body })).items).toMatchObject([
    { id: project.id },
  ]);
});
