import fc from 'fast-check';
import { expect, test } from 'vitest';
import { quietUntil } from './quiet-hours';

const until = (now, start, end, timeZone = 'America/New_York') =>
  quietUntil(new Date(now), { quietHours: { start, end }, timeZone })?.toISOString().slice(0, 16);

test.each([
  ['2027-07-01T01:59Z', '22:00', '07:00', undefined],
  ['2027-07-01T02:00Z', '22:00', '07:00', '2027-07-01T11:00'],
  ['2027-07-01T11:00Z', '22:00', '07:00', undefined],
  ['2027-01-01T03:00Z', '22:00', '07:00', '2027-01-01T12:00'],
  ['2027-07-01T16:30Z', '12:00', '13:00', '2027-07-01T17:00'],
  ['2027-03-14T04:00Z', '22:00', '07:00', '2027-03-14T11:00'],
  ['2027-11-07T03:00Z', '22:00', '07:00', '2027-11-07T12:00'],
  ['2027-03-14T04:00Z', '22:00', '02:30', '2027-03-14T07:30'],
  ['2027-11-07T03:00Z', '22:00', '01:30', '2027-11-07T05:30'],
  ['2027-11-07T06:15Z', '22:00', '01:30', undefined],
])('at %s, %s–%s in New York is quiet until %s', (now, start, end, expected) => {
  expect(until(now, start, end)).toBe(expected);
});

test('quiet hours end within about a day, and are over when they end', () => {
  const time = fc
    .integer({ min: 0, max: 47 })
    .map((half) => new Date(half * 1_800_000).toISOString().slice(11, 16));
  const zone = fc.constantFrom('America/St_Johns', 'Pacific/Honolulu', 'Pacific/Auckland', 'UTC');
  const now = fc.date({
    min: new Date('2027-01-01'),
    max: new Date('2028-01-01'),
    noInvalidDate: true,
  });
  fc.assert(
    fc.property(now, time, time, zone, (now, start, end, timeZone) => {
      fc.pre(start !== end);
      const settings = { quietHours: { start, end }, timeZone };
      const ends = quietUntil(now, settings);
      fc.pre(ends !== undefined);
      expect(ends - now).toBeLessThanOrEqual(25 * 3_600_000);
      expect(quietUntil(ends, settings)).toBeUndefined();
    }),
  );
});
