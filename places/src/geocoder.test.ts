import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createLocalGeocoder } from './geocoder';
import { townKey } from './names';
import { regionNames } from './regions';
import { anyTown, anyZip, misleadingStreet } from './testing/arbitraries';

const { geocode } = createLocalGeocoder();

test.each([
  ['Plano, TX', 'Plano, TX'],
  ['plano texas', 'Plano, TX'],
  ['Norfolk County, ON', 'Norfolk County, ON'],
  ['5 Main St, Stambaugh, Iron River, MI', 'Stambaugh, Iron River, MI'],
  ['Plano, Collin County, Texas, USA', 'Plano, TX'],
  ['75201', 'Dallas, TX 75201'],
  ['63101-1234', 'St. Louis, MO 63101'],
  ['St. Louis', 'St. Louis, MO'],
  ['Saint Louis', 'St. Louis, MO'],
  ['Ft Worth', 'Fort Worth, TX'],
  ['Montréal', 'Montréal, QC'],
  ['montreal', 'Montréal, QC'],
  ['Quebec City, QC', 'Québec, QC'],
  ['227 Caviar St., Kenai, AK 99611', 'Kenai, AK 99611'],
  ['227 caviar st kenai', 'Kenai, AK'],
  ['Surrey BC V3T 1V8', 'Surrey, BC'],
  ['Vancouver WA', 'Vancouver, WA'],
  ['Lincoln NE', 'Lincoln, NE'],
  ['Kansas City', 'Kansas City, MO'],
  ['new york', 'New York City, NY'],
  ['Main St, New York', 'New York City, NY'],
  ['Washington, D.C.', 'Washington, DC'],
  ['Port Washington', 'Port Washington, NY'],
  ['Charleston West Virginia', 'Charleston, WV'],
  ['PO Box 75201, Houston, TX', 'Houston, TX'],
  ['Houston, TX 75201', 'Houston, TX'],
])('"%s" is %s', async (text, placeName) => {
  expect((await geocode(text))?.placeName).toBe(placeName);
});

test.each([
  'zzzz qqqq',
  '',
  ' , ',
  '00000',
  'California',
  'Dallas, OK',
  'PO Box 75201',
  '__proto__',
])('"%s" is not found', async (text) => expect(await geocode(text)).toBeNull());

test('a name that towns share gives the largest and offers the rest in order', async () => {
  const place = await geocode('Springfield');
  expect(place).toMatchObject({ town: 'Springfield', region: 'MO', precision: 'town' });
  const regions = place.alternatives.map(({ region }) => region);
  expect(regions.slice(0, 2)).toEqual(['MA', 'IL']);
  expect(new Set(regions).size).toBe(regions.length);
  expect((await geocode('Springfield, IL')).alternatives).toEqual([]);
});

test("a town's learned streets give street precision", async () => {
  const geocoder = createLocalGeocoder(async ({ town, region }) =>
    town === 'Kenai' && region === 'AK' ? [{ key: 'caviar st', lat: 60.56, lon: -151.24 }] : [],
  );
  expect(await geocoder.geocode('227 Caviar Street, Kenai, AK')).toMatchObject({
    placeName: 'Caviar St, Kenai, AK',
    precision: 'street',
    lat: 60.56,
    lon: -151.24,
  });
  expect((await geocoder.geocode('1 Other St, Kenai, AK')).precision).toBe('town');
});

test('the town is still found when its streets cannot be fetched', async () => {
  const geocoder = createLocalGeocoder(() => Promise.reject(new Error('offline')));
  expect((await geocoder.geocode('227 Caviar St, Kenai, AK')).precision).toBe('town');
});

test('any town is found with its region, whatever street comes before it', async () => {
  await fc.assert(
    fc.asyncProperty(anyTown, misleadingStreet, fc.boolean(), async (town, street, inFull) => {
      fc.pre(!town.name.includes(','));
      const region = inFull ? regionNames[town.region] : town.region;
      for (const text of [`${town.name} ${region}`, `${street}, ${town.name}, ${region}`]) {
        const place = await geocode(text);
        expect([townKey(place.town), place.region]).toEqual([town.key, town.region]);
      }
    }),
    { numRuns: 500 },
  );
});

test('any ZIP code is found in its own state', async () => {
  await fc.assert(
    fc.asyncProperty(anyZip, async ({ key, region }) => {
      expect(await geocode(key)).toMatchObject({ region, precision: 'postal' });
    }),
  );
});

test('a street alone is not mistaken for a town, a state or a ZIP code', async () => {
  await fc.assert(
    fc.asyncProperty(misleadingStreet, async (street) => {
      expect(await geocode(street)).toBeNull();
    }),
  );
});
