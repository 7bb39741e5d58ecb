import { distanceMeters } from '@leads/contract/geography/distance';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { place } from './placing';
import { anyZip } from './testing/arbitraries';

const DENVER = { lat: 39.74, lon: -104.98 };
const kmFrom = (point, placement) => distanceMeters(point, placement) / 1000;

test('a whole address is placed at its ZIP', () => {
  const placement = place({ address: '1437 Bannock Street, Suite 4, denver, Colorado 80202' });
  expect(placement).toMatchObject({
    town: 'Denver',
    region: 'CO',
    precision: 'postal',
    streetKey: 'bannock st',
    warnings: [],
  });
  expect(kmFrom(DENVER, placement)).toBeLessThan(3);
});

test('columns place a record as its address would', () => {
  expect(place({ address: 'Broadway', town: 'BOSTON', region: 'ma', postalCode: '2127' })).toEqual(
    place({ address: 'Broadway, Boston, MA 02127' }),
  );
});

test.each([
  ['5 Elm St, Holyoke, Mass.', '5 Elm St, Holyoke, MA'],
  ['5 Elm St, Holyoke, MA 1040', '5 Elm St, Holyoke, MA 01040'],
  ['5 Elm St, Hartford, CT 6103', '5 Elm St, Hartford, CT 06103'],
  ['Wheeling, W. Va.', 'Wheeling, WV'],
  ['5 Elm St, Toronto, Ont. M5H 2N2', '5 Elm St, Toronto, ON'],
  ['5 Elm St, Toronto, ON, CA', '5 Elm St, Toronto, ON'],
  ['5 Elm St, Toronto, ON M5H 2N2, CA', '5 Elm St, Toronto, ON'],
  ['5 Elm St, Ontario, CA', '5 Elm St, Ontario, California'],
  ['5 Via Alta 80202', '5 Via Alta, Denver, CO 80202'],
])('"%s" is "%s"', (written, address) => {
  expect(place({ address: written })).toEqual({ ...place({ address }), lat: expect.any(Number) });
});

test('a court with a unit number is not in Connecticut', () => {
  expect(place({ address: '4500 BARTON CT 6103' })).toMatchObject({ region: null, lat: null });
});

test("a borough agrees with its neighbourhoods' ZIPs, and so does the city", () => {
  for (const town of ['Queens', 'New York']) {
    const placement = place({ town, region: 'NY', postalCode: '11432' });
    expect(placement).toMatchObject({ precision: 'postal', warnings: [] });
  }
});

test.each([
  [undefined, 'Boulder', 'town'],
  ['Boulder County', 'Boulder', 'town'],
  ['Denver', 'Denver', 'postal'],
  ['Pueblo', 'Boulder', 'town'],
])('where ZIP and town disagree, the county %s gives %s', (county, town, precision) => {
  expect(place({ address: '1 Elm St, Boulder, CO 80202', county })).toMatchObject({
    town,
    precision,
    warnings: [expect.stringContaining('ZIP 80202 is in Denver, CO, not Boulder, CO')],
  });
});

test('a ZIP that does not exist is reported, and the town used', () => {
  expect(place({ address: 'Denver, CO 00001' })).toMatchObject({
    precision: 'town',
    warnings: ['00001 is not a known ZIP code'],
  });
});

test("an unknown town is placed by its ZIP, unless that is another state's", () => {
  expect(place({ address: 'Zzyx, CO 80202' })).toMatchObject({ town: 'Zzyx', precision: 'postal' });
  expect(place({ address: 'Zzyx, CO 10001' })).toMatchObject({ region: 'CO', lat: null });
});

test("a publisher's point is kept, and reported when far from its town", () => {
  const record = { address: '1 Elm St', town: 'Denver', region: 'CO' };
  expect(place({ ...record, ...DENVER })).toMatchObject({
    ...DENVER,
    precision: 'exact',
    streetKey: 'elm st',
    warnings: [],
  });
  expect(place({ ...record, lat: 38.84, lon: -104.98 })).toMatchObject({
    lat: 38.84,
    streetKey: null,
    warnings: ['The coordinates are 100 km from Denver'],
  });
});

test('0,0 is no point, and half a point or an impossible one is reported', () => {
  const denver = { town: 'Denver', region: 'CO' };
  expect(place({ ...denver, lat: 0, lon: 0 })).toEqual(place(denver));
  for (const point of [{ lat: 39.7 }, { lat: -104.9, lon: 39.7 }]) {
    expect(place({ ...denver, ...point })).toMatchObject({
      precision: 'town',
      warnings: [expect.stringContaining('not a position')],
    });
  }
});

test.each([
  'Brandon area',
  'Near Brandon',
  'Brandon to Winnipeg',
  'Brandon, Winnipeg',
  'Zzyx / Brandon',
  'Brandon-Zzyx',
])('"%s" is placed at Brandon and keeps its wording', (town) => {
  const { lat, lon } = place({ town: 'Brandon', region: 'MB' });
  expect(place({ town, region: 'Manitoba' })).toMatchObject({ town, lat, lon, precision: 'town' });
});

test('a small county stands in for an unknown town, with a warning', () => {
  for (const record of [{ town: 'Peel' }, { town: 'Zzyx', county: 'Region of Peel' }]) {
    const placement = place({ ...record, region: 'ON' });
    expect(kmFrom({ lat: 43.68, lon: -79.76 }, placement)).toBeLessThan(20);
    expect(placement.warnings).toEqual([expect.stringContaining('centre of its county')]);
  }
});

test('without a region, only a clear favourite among namesakes is taken', () => {
  expect(place({ town: 'Houston' }).region).toBe('TX');
  expect(place({ town: 'Springfield' }).lat).toBeNull();
  expect(place({ town: 'Springfield', postalCode: '62701' }).region).toBe('IL');
});

test('a record that cannot be placed keeps its town and region', () => {
  expect(place({ address: '1 Elm St, Zzyx, Yukon' })).toMatchObject({
    town: 'Zzyx',
    region: 'YT',
    lat: null,
    lon: null,
    precision: null,
  });
});

test("any ZIP agrees with its own post office's town", () => {
  fc.assert(
    fc.property(anyZip, ({ key, name, region }) => {
      const placement = place({ town: name, region, postalCode: key });
      expect(placement).toMatchObject({ region, precision: 'postal', warnings: [] });
    }),
    { numRuns: 500 },
  );
});

test('any record gets a whole position or none', () => {
  const text = fc.string({ unit: 'grapheme' });
  const record = fc.record(
    {
      address: text,
      town: text,
      region: text,
      postalCode: text,
      lat: fc.double(),
      lon: fc.double(),
    },
    { requiredKeys: [] },
  );
  fc.assert(
    fc.property(record, (fields) => {
      const { lat, lon, precision } = place(fields);
      if (precision === null) expect([lat, lon]).toEqual([null, null]);
      else expect(Math.abs(lat) <= 90 && Math.abs(lon) <= 180).toBe(true);
    }),
  );
});

test("a region's name in the town column is not a namesake elsewhere", () => {
  const placement = place({ town: 'Niagara', county: 'Niagara', region: 'ON' });
  expect(kmFrom({ lat: 43.1, lon: -79.2 }, placement)).toBeLessThan(20);
});

test("a hamlet far outside the record's county is not taken for the town of that name", () => {
  const record = { town: 'Lincoln', county: 'Niagara', region: 'ON' };
  const lincoln = { lat: 43.16, lon: -79.42 };
  expect(kmFrom(lincoln, place(record))).toBeLessThan(30);
  expect(place({ ...record, ...lincoln }).warnings).toEqual([]);
  expect(place({ ...record, town: 'Ottawa' })).toMatchObject({ town: 'Ottawa', warnings: [] });
});

test('beside a town column, an address may still give the region or the ZIP', () => {
  expect(place({ address: '9 Elm St Springfield IL', town: 'Springfield' })).toMatchObject({
    region: 'IL',
    streetKey: 'elm st',
  });
  expect(place({ address: '9 Elm St Plano 75074', town: 'Plano' })).toMatchObject({
    precision: 'postal',
    streetKey: 'elm st',
  });
});
