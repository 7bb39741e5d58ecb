import fc from 'fast-check';
import { distanceMeters, EARTH_RADIUS_METERS } from './distance';

const degrees = (max) => fc.double({ min: -max, max, noNaN: true });
const point = fc.record({ lat: degrees(90), lon: degrees(180) });

test('Dallas is 362 km from Houston', () => {
  const meters = distanceMeters({ lat: 32.7767, lon: -96.797 }, { lat: 29.7604, lon: -95.3698 });
  expect(Math.round(meters / 1000)).toBe(362);
});

test('the short way crosses the antimeridian', () => {
  const oneDegree = (Math.PI * EARTH_RADIUS_METERS) / 180;
  expect(distanceMeters({ lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 })).toBeCloseTo(oneDegree, 3);
});

test('distance is symmetric and no detour is shorter', () => {
  fc.assert(
    fc.property(point, point, point, (a, b, c) => {
      expect(distanceMeters(a, b)).toBeCloseTo(distanceMeters(b, a), 0);
      expect(distanceMeters(a, c)).toBeLessThan(distanceMeters(a, b) + distanceMeters(b, c) + 1);
    }),
  );
});
