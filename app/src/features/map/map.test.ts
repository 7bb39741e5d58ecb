import { distanceMeters } from '@leads/contract/geography/distance';
import { viewport } from '@leads/contract/map/routes';
import fc from 'fast-check';
import { movedTo, ring } from '../../../map/geometry';
import { directionsUrl } from './directions';
import { mergeNearest } from './merge-nearest';

const seeded = { seed: 2027 };
const between = (min, max) => fc.double({ min, max, noNaN: true });

test('the circle drawn is the edge of the search', () => {
  fc.assert(
    fc.property(
      between(-80, 80),
      between(-180, 180),
      between(100, 100_000),
      (lat, lon, radiusMeters) => {
        const centre = { lat, lon };
        const errors = ring({ centre, radiusMeters }).map(([lon, lat]) =>
          Math.abs(distanceMeters(centre, { lat, lon }) - radiusMeters),
        );
        expect(Math.max(...errors)).toBeLessThan(0.01);
      },
    ),
    seeded,
  );
});

test('a view of any copy of the world is one that the server accepts', () => {
  fc.assert(
    fc.property(between(-900, 900), between(0, 900), between(-2, 24), (west, width, zoom) => {
      const event = movedTo(
        [
          [west, -85],
          [west + width, 85],
        ],
        [west, 0],
        zoom,
      );
      expect(viewport.safeParse(event.viewport).error).toBeUndefined();
    }),
    seeded,
  );
});

test('two lists that are partly loaded merge into the start of the whole list', () => {
  const list = fc.record({ all: fc.array(fc.nat(50)), loaded: fc.integer({ min: 1, max: 8 }) });
  const sorted = (all) =>
    [...all].sort((a, b) => a - b).map((distanceMeters) => ({ distanceMeters }));
  fc.assert(
    fc.property(list, list, (...lists) => {
      const pages = lists.map(({ all, loaded }) => ({
        items: sorted(all).slice(0, loaded),
        hasMore: loaded < all.length,
      }));
      const whole = sorted(lists.flatMap(({ all }) => all));
      const merged = mergeNearest(pages);
      expect(merged).toEqual(
        pages.some(({ hasMore }) => hasMore) ? whole.slice(0, merged.length || 1) : whole,
      );
    }),
    seeded,
  );
});

const site = { address: '5 A&B Rd #2', town: 'Kenai', region: 'AK', lat: 60.5, lon: -151.25 };

test.each([
  ['exact', 'ios', 'https://maps.apple.com/?daddr=60.5%2C-151.25'],
  ['town', 'android', 'geo:0,0?q=5%20A%26B%20Rd%20%232%2C%20Kenai%2C%20AK'],
])('directions to a point of %s precision on %s open %s', (precision, system, url) => {
  expect(directionsUrl({ ...site, precision }, system)).toBe(url);
});

test('a record with neither a point nor an address has no directions', () => {
  const nowhere = { address: '', town: null, region: null, lat: null, lon: null, precision: null };
  expect(directionsUrl(nowhere, 'ios')).toBeUndefined();
});
