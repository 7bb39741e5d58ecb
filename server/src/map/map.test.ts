import { distanceMeters } from '@leads/contract/geography/distance';
import { project } from '@leads/contract/map/projection';
import { mapRoutes } from '@leads/contract/map/routes';
import { savedSearchRoutes } from '@leads/contract/saved-searches/routes';
import { searchRoutes } from '@leads/contract/search/routes';
import fc from 'fast-check';
import { sql } from 'kysely';
import { beforeAll, expect, onTestFinished, test } from 'vitest';
import { readSettings } from '../settings';
import { insertCompanies, insertProjects } from '../testing/rows';
import { useServer } from '../testing/server';

const styleUrl = 'https://maps.example.com/light.json?key=abc';
const server = useServer({
  env: { LEADS_MAP_STYLE_URL: styleUrl, LEADS_MAP_ORIGINS: 'https://tiles.example.com/' },
});

const seed = 2027;
const wrap = (lon) => ((lon + 540) % 360) - 180;
const offset = fc.noBias(fc.integer({ min: -2e6, max: 2e6 })).map((micro) => micro / 1e6);
// A city, and the antimeridian.
const centre = fc.constantFrom({ lat: 32.78, lon: -96.8 }, { lat: 52, lon: 179.9 });
const point = fc
  .tuple(centre, offset, offset)
  .map(([{ lat, lon }, north, east]) => ({ lat: lat + north, lon: wrap(lon + east) }));
const scattered = fc.sample(point, { numRuns: 1500, seed });
const onGridLines = [32, 32.5, 33].flatMap((lat) => [-97, -96.5, -96].map((lon) => ({ lat, lon })));
const records = [...scattered, ...Array(30).fill(scattered[0]), ...onGridLines].map(
  (position, index) => ({
    ...position,
    id: `r${index}`,
    kind: index % 4 === 0 ? 'company' : 'project',
    name: index % 3 === 0 ? 'Harbour school' : 'Clinic',
    stage: index % 5 === 0 ? 'design' : 'bidding',
  }),
);
const ofKind = (kind, list = records) => list.filter((record) => record.kind === kind);
const world = { south: -90, west: -180, north: 90, east: 180 };
const kinds = ['project', 'company'];

let user;
beforeAll(async () => {
  user = await server.signUp();
  const projects = ofKind('project').map(({ kind, name, ...row }) => ({ ...row, title: name }));
  await insertProjects(server, { id: 'unplaced' }, ...projects);
  await insertCompanies(server, ...ofKind('company').map(({ kind, stage, ...row }) => row));
});

const markersOf = async (body) => (await user.call(mapRoutes.markers, { body })).markers;
const sum = (markers, field) => markers.reduce((total, marker) => total + marker[field], 0);
const isInside = ({ south, west, north, east }, { lat, lon }) =>
  lat >= south &&
  lat <= north &&
  (west <= east ? lon >= west && lon <= east : lon >= west || lon <= east);

const anyRequest = fc.record({
  kinds: fc.array(fc.constantFrom(...kinds), { minLength: 1, maxLength: 2 }),
  query: fc.constantFrom('', 'school'),
  filters: fc.oneof(
    fc.constantFrom({}, { stage: ['design'] }),
    fc.record({ near: point, radiusMeters: fc.integer({ min: 50_000, max: 300_000 }) }),
  ),
  viewport: fc
    .tuple(point, fc.constantFrom(0.2, 1, 4, 35), fc.noBias(fc.integer({ min: 0, max: 140 })))
    .map(([{ lat, lon }, reach, tenths]) => ({
      south: lat - reach,
      north: lat + reach,
      west: wrap(lon - reach),
      east: wrap(lon + reach),
      zoom: tenths / 10,
    })),
});

function bruteForce({ kinds, query, filters, viewport }) {
  return records.filter(
    (record) =>
      kinds.includes(record.kind) &&
      record.name.includes(query) &&
      isInside(viewport, record) &&
      (!filters.stage || record.kind === 'company' || record.stage === 'design') &&
      (!filters.near || distanceMeters(filters.near, record) <= filters.radiusMeters),
  );
}

test('markers count every match once, and do not overlap', async () => {
  let pins = 0;
  const property = fc.asyncProperty(anyRequest, async (request) => {
    const markers = await markersOf({ ...request });
    const matches = bruteForce(request);
    expect(sum(markers, 'projects')).toBe(ofKind('project', matches).length);
    expect(sum(markers, 'companies')).toBe(ofKind('company', matches).length);
    expect(
      matches.filter((match) => !markers.some(({ bounds }) => isInside(bounds, match))),
    ).toEqual([]);

    for (const { record, lat, lon, projects, companies } of markers) {
      expect(record !== null).toBe(projects + companies === 1);
      if (!record) continue;
      expect(matches.find(({ id }) => id === record.id)).toMatchObject({ lat, lon });
      pins++;
    }
    const spots = markers.map((marker) => project(marker, request.viewport.zoom));
    const overlap = (a, b) => a !== b && Math.abs(a.x - b.x) < 44 && Math.abs(a.y - b.y) < 44;
    expect(spots.filter((a) => spots.some((b) => overlap(a, b)))).toEqual([]);
  });
  const alongGridLines = [4, 7].map((zoom) => [
    {
      kinds,
      query: '',
      filters: {},
      viewport: { south: 32, west: -97, north: 33, east: -96, zoom },
    },
  ]);
  await fc.assert(property, { numRuns: 80, seed, examples: alongGridLines });
  expect(pins).toBeGreaterThan(200);
});

test('more than 500 separate points become at most 500 markers', async () => {
  const viewport = { south: 30, north: 35, west: -99, east: -94, zoom: 12 };
  const matches = bruteForce({ kinds, query: '', filters: {}, viewport });
  const markers = await markersOf({ kinds, viewport });
  expect(matches.length).toBeGreaterThan(700);
  expect(markers.length).toBeLessThanOrEqual(500);
  expect(sum(markers, 'projects') + sum(markers, 'companies')).toBe(matches.length);
});

test('records on one point stay one cluster at the closest zoom', async () => {
  const [{ lat, lon }] = scattered;
  const bounds = { south: lat, north: lat, west: lon, east: lon };
  expect(await markersOf({ kinds, viewport: { ...bounds, zoom: 22 } })).toEqual([
    { lat, lon, projects: 22, companies: 9, bounds, record: null },
  ]);
});

test('the summed squares follow records that move, change stage or go', async () => {
  const tx = await server.db.startTransaction().execute();
  onTestFinished(() => tx.rollback().execute());
  await sql`update projects set stage = 'awarded' where id like '%1'`.execute(tx);
  await sql`update projects set lat = lat + 0.03, lon = -lon where id like '%2'`.execute(tx);
  await sql`update projects set (lat, lon, precision) = (null, null, null) where id like '%3'`.execute(
    tx,
  );
  await sql`update projects set (lat, lon, precision) = (33, -97, 'town') where id like '%33'`.execute(
    tx,
  );
  await sql`delete from projects where id like '%5' or id like '%6'`.execute(tx);

  const kept = await sql`select * from projects_cells order by 1, 2, 3, 4`.execute(tx);
  const counted = await sql`
    select size, floor(lat / size)::int as cell_row, floor(lon / size)::int as cell_column, stage,
      count(*), min(lat) as south, min(lon) as west, max(lat) as north, max(lon) as east
    from projects, unnest('{0.5, 0.0625}'::float8[]) as size
    where lat is not null group by 1, 2, 3, 4 order by 1, 2, 3, 4`.execute(tx);
  expect(counted.rows.length).toBeGreaterThan(500);
  expect(kept.rows).toEqual(counted.rows);
});

test('a search near the device leaves its position nowhere in the database or the logs', async () => {
  const near = { lat: 33.9876543, lon: -95.1234567 };
  const filters = { near, radiusMeters: 80_000 };
  const { total } = await user.call(searchRoutes.search, { body: { filters } });
  const markers = await markersOf({ kinds: ['project'], filters, viewport: { ...world, zoom: 8 } });
  expect(sum(markers, 'projects')).toBe(total);
  await expect(markersOf({ kinds, filters, viewport: { ...world, zoom: 99 } })).rejects.toThrow();

  const search = {
    kind: 'project',
    query: 'nearby-run',
    filters: { radiusMeters: 80_000 },
    near: 'me',
  };
  const record = (search) =>
    user.call(savedSearchRoutes.recordRun, { body: { search, count: total } });
  await record(search);
  await expect(record({ ...search, filters })).rejects.toThrow();

  const { rows } = await sql`
    select query_to_xml(format('select * from %I.%I', schemaname, tablename), true, false, '')::text as dump
    from pg_tables where schemaname not in ('pg_catalog', 'information_schema')`.execute(server.db);
  const kept = [...rows.map(({ dump }) => dump), ...server.logLines].join('\n');
  expect(kept).toContain('nearby-run');
  expect(kept).toContain('/map/markers');
  expect(kept).not.toMatch(/33\.98765|95\.12345/);
});

test('a map style is passed on to the app, and browsers may reach its servers', async () => {
  expect(await user.call(mapRoutes.settings)).toEqual({
    styleUrl,
    darkStyleUrl: styleUrl,
    mapboxToken: null,
  });
  const { headers } = await fetch(`${server.url}/healthz`);
  expect(headers.get('content-security-policy')).toContain(
    "connect-src 'self' https://maps.example.com https://tiles.example.com;",
  );
});

test('a secret Mapbox token is refused', () => {
  expect(() => readSettings({ LEADS_MAPBOX_TOKEN: 'sk.secret' })).toThrow('must be a public token');
});
