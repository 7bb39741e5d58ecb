import { distanceMeters } from '@leads/contract/geography/distance';
import { searchRoutes } from '@leads/contract/search/routes';
import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { insertCompanies, insertProjects } from '../testing/rows';
import { useServer } from '../testing/server';

const server = useServer();

// A city, the far north, the antimeridian and the pole.
const centres = [
  { lat: 32.78, lon: -96.8 },
  { lat: 71.29, lon: -156.79 },
  { lat: 52, lon: 179.9 },
  { lat: 89.7, lon: 0 },
];
const offset = fc.noBias(fc.integer({ min: -900_000, max: 900_000 })).map((micro) => micro / 1e6);
const point = fc
  .tuple(fc.constantFrom(...centres), offset, offset)
  .map(([centre, north, east]) => ({
    lat: Math.min(89.999, centre.lat + north),
    lon: ((centre.lon + east * 2 + 540) % 360) - 180,
  }));

const scattered = fc.sample(point, 900);
const records = [...scattered, ...Array(40).fill(scattered[0])].map((position, index) => ({
  id: String(index).padStart(4, '0'),
  ...position,
}));

let user;
beforeAll(async () => {
  user = await server.signUp();
  await insertProjects(server, { id: 'unplaced' }, ...records);
  await insertCompanies(server, ...records);
});

async function allPages(body) {
  const items = [];
  for (let cursor; cursor !== null;) {
    const page = await user.call(searchRoutes.search, { body: { ...body, cursor } });
    items.push(...page.items);
    cursor = page.nextCursor;
  }
  return items;
}

/** Through the chord between two unit vectors, which shares no code with the product. */
function bruteForce(near, radiusMeters) {
  const vector = ({ lat, lon }) => {
    const [phi, lambda] = [(lat * Math.PI) / 180, (lon * Math.PI) / 180];
    return [Math.cos(phi) * Math.cos(lambda), Math.cos(phi) * Math.sin(lambda), Math.sin(phi)];
  };
  const meters = (to) =>
    2 * 6_371_008.8 * Math.asin(Math.hypot(...vector(to).map((x, i) => x - vector(near)[i])) / 2);
  return records
    .map((record) => ({ id: record.id, meters: meters(record) }))
    .filter(({ meters }) => meters <= radiusMeters)
    .sort((a, b) => a.meters - b.meters);
}

test('radius results equal a brute-force search, page by page', async () => {
  const near = fc.oneof(point, fc.constant(scattered[0]));
  const radius = fc.noBias(fc.integer({ min: 100, max: 120_000 }));
  const kind = fc.constantFrom('project', 'company');
  let compared = 0;
  await fc.assert(
    fc.asyncProperty(kind, near, radius, async (kind, near, radiusMeters) => {
      const items = await allPages({ kind, filters: { near, radiusMeters }, limit: 30 });
      const expected = bruteForce(near, radiusMeters);
      expect(items.map(({ id }) => id)).toEqual(expected.map(({ id }) => id));
      items.forEach((item, i) => expect(item.distanceMeters).toBeCloseTo(expected[i].meters, 3));
      compared += items.length;
    }),
    { numRuns: 40 },
  );
  expect(compared).toBeGreaterThan(1000);
});

test('a project exactly on the radius is inside it', async () => {
  for (const record of records.slice(1, 15)) {
    const near = { lat: record.lat - 0.01, lon: record.lon };
    const items = await allPages({ filters: { near, radiusMeters: distanceMeters(near, record) } });
    expect(items.at(-1).id).toBe(record.id);
  }
});

test('a centre with no radius orders everything, unplaced projects last', async () => {
  const items = await allPages({ filters: { near: centres[0] }, limit: 400 });
  const placed = bruteForce(centres[0], Infinity).map(({ id }) => id);
  expect(items.map(({ id }) => id)).toEqual([...placed, 'unplaced']);
});
