import fc from 'fast-check';
import {
  calendarDateOf,
  daysAfter,
  daysBetween,
  formatClockTime,
  formatDate,
  startOf,
} from './calendar';

const anyDate = fc
  .date({ min: new Date('2012-01-01'), max: new Date('2100-01-01'), noInvalidDate: true })
  .map((moment) => moment.toISOString().slice(0, 10));

test('a date shows its year unless it stands beside one of the same year', () => {
  expect(formatDate('2027-03-01')).toBe('1 Mar 2027');
  expect(formatDate('2027-03-23', '2027-12-31')).toBe('23 Mar');
  expect(formatDate('2028-01-01', '2027-12-31')).toBe('1 Jan 2028');
});

test('a time of day is shown on the twelve-hour clock', () => {
  expect(['00:05', '12:00', '14:30'].map(formatClockTime)).toEqual([
    '12:05 AM',
    '12:00 PM',
    '2:30 PM',
  ]);
});

test('a date survives the trip through a moment', () => {
  fc.assert(fc.property(anyDate, (date) => calendarDateOf(startOf(date)) === date));
});

test('days are counted whole, across clock changes and leap days', () => {
  expect(daysAfter('2028-02-28', 2)).toBe('2028-03-01');
  fc.assert(
    fc.property(anyDate, fc.integer({ min: 1, max: 800 }), (date, days) => {
      expect(daysBetween(date, daysAfter(date, days))).toBe(days);
      expect(daysBetween(daysAfter(date, days), date)).toBe(-days);
    }),
  );
});
