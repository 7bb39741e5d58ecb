import { companyType, stage } from '@leads/contract/catalogue/vocabulary';
import { searchRequest } from '@leads/contract/search/request';
import fc from 'fast-check';
import { parseParams, toParams } from './search-params';
import { toSearch } from './search-state';

const seeded = { seed: 2027 };
const maybe = (arbitrary) => fc.option(arbitrary, { nil: undefined });
const listOf = (arbitrary) => maybe(fc.array(arbitrary, { minLength: 1, maxLength: 4 }));

const anyState = fc.record({
  kind: fc.constantFrom('project', 'company'),
  query: fc.string(),
  placeName: fc.string({ minLength: 1 }),
  sort: maybe(fc.constantFrom('distance', 'updated', 'bidDate', 'value')),
  view: maybe(fc.constant('map')),
  filters: fc.record({
    stage: listOf(fc.constantFrom(...stage.options)),
    companyType: listOf(fc.constantFrom(...companyType.options)),
    buildingType: listOf(fc.string({ minLength: 1, unit: fc.constantFrom(...'a,\\ é\n') })),
    region: listOf(fc.constantFrom('TX', 'BC')),
    value: maybe(
      fc.record({
        currency: fc.constantFrom('USD', 'CAD'),
        min: fc.nat(1e6),
        max: maybe(fc.integer({ min: 1e6 })),
        includeUnknown: maybe(fc.constant(true)),
      }),
    ),
    bidFrom: maybe(fc.constant('2027-03-01')),
    bidTo: maybe(fc.constant('2027-03-31')),
    updatedWithinDays: maybe(fc.constantFrom(7, 30, 90)),
    near: fc.constantFrom({ lat: 32.78, lon: -96.8 }, { lat: 0, lon: 0 }),
    radiusMeters: maybe(fc.constant(16_093.44)),
  }),
});

test('a search survives the trip through its URL', () => {
  fc.assert(
    fc.property(anyState, (state) => {
      expect(parseParams(toParams(state))).toEqual(state);
    }),
    seeded,
  );
});

test('any URL gives a search that the server accepts', () => {
  const keys = Object.keys(toParams(parseParams({})));
  const values = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.double().map(String),
    fc.array(fc.string()),
  );
  fc.assert(
    fc.property(fc.dictionary(fc.constantFrom(...keys), values), (params) => {
      expect(searchRequest.safeParse(toSearch(parseParams(params))).error).toBeUndefined();
    }),
    seeded,
  );
});

test('a wrong part of a URL is dropped and the rest is kept', () => {
  const { filters } = parseParams({ stage: 'bidding', bidTo: '2027-02-30', radius: '5000' });
  expect(filters).toEqual({ stage: ['bidding'] });
});

test('a centre that was not typed stays out of the URL', () => {
  const filters = { near: { lat: 32.78, lon: -96.8 }, radiusMeters: 5000 };
  expect(JSON.stringify(toParams({ kind: 'project', query: '', filters }))).toBe('{}');
});

test('a search near the device names no position until it is sent', () => {
  const state = parseParams({ near: 'me', radius: '5000' });
  expect(toParams(state)).toEqual({ near: 'me', radius: '5000' });
  expect(toSearch(state)).toBeUndefined();
  expect(toSearch(state, { lat: 1, lon: 2 })).toMatchObject({
    filters: { near: { lat: 1, lon: 2 }, radiusMeters: 5000 },
    sort: 'distance',
  });
});

test("a company search leaves out the projects' filters and order", () => {
  const state = parseParams({ kind: 'company', stage: 'bidding', trade: 'owner', sort: 'value' });
  expect(toSearch(state)).toEqual({
    kind: 'company',
    query: '',
    filters: { companyType: ['owner'] },
    sort: 'updated',
  });
});
