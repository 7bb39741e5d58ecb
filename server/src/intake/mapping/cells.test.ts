import { format } from 'date-fns/format';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { firmKey } from '../firm-names';
import { parseBounds } from './bounds';
import { parseDate, parseTime } from './dates';
import { parseAmount, parseDegrees } from './numbers';

test('an amount is read back from how any locale writes it', () => {
  const locales = fc.constantFrom(['en-US', '.'], ['de-DE', ','], ['fr-CA', ','], ['de-CH', '.']);
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 1e12 }), locales, (cents, [locale, mark]) => {
      expect(parseAmount((cents / 100).toLocaleString(locale), mark)).toBe(cents / 100);
    }),
  );
});

test.each(['1 2', '12,34,56', '1.2M', '€500', '$', '-', 'e5', '1e999', '5-10'])(
  '%s is not an amount',
  (text) => {
    expect(() => parseAmount(text, '.')).toThrow('is not a number');
  },
);

test('where the decimal mark is in doubt, only an amount that depends on it is refused', () => {
  expect(['1.234,5', '$70,000', '0,125'].map((text) => parseAmount(text, 'either'))).toEqual([
    1234.5, 70_000, 0.125,
  ]);
  expect(() => parseAmount('1.234', 'either')).toThrow('--decimal-mark');
  expect(['-96,797', '-9.6797E+01'].map(parseDegrees)).toEqual([-96.797, -96.797]);
});

test.each([
  ['$1.2M', 1, 1_200_000, 1_200_000],
  ['1.125 billion', 1000, 1_125_000_000, 1_125_000_000],
  ['1.125', 1000, 1125, 1125],
  ['1.25E-01', 1000, 125, 125],
  ['$500,000 - $1,000,000', 1, 500_000, 1_000_000],
  ['Between $500,000 and $1 million', 1, 500_000, 1_000_000],
  ['750k to 2MM', 1, 750_000, 2_000_000],
  ['$1–2.5M', 1, 1_000_000, 2_500_000],
  ['5-10', 1e6, 5_000_000, 10_000_000],
  ['< $25,000', 1, undefined, 25_000],
  ['Over $10 million', 1, 10_000_000, undefined],
  ['$10M+', 1, 10_000_000, undefined],
])('%s in units of %d runs from %s to %s', (text, unit, valueMin, valueMax) => {
  expect(parseBounds(text, undefined, unit)).toEqual({ valueMin, valueMax });
});

test.each(['500-1M', '10-5', '5-Jan', '2027-03-23', 'Under review', '5 km', 'M', '1-2-3'])(
  '%s gives no bounds',
  (text) => {
    expect(() => parseBounds(text, undefined, 1)).toThrow(/is not a (number|range)/);
  },
);

test('a date is read back from its usual spellings', () => {
  const days = fc.date({ min: new Date(2001, 0), max: new Date(2098, 0), noInvalidDate: true });
  const spellings = fc.constantFrom(
    ...[
      'yyyy-MM-dd',
      'yyyy/M/d',
      'yyyyMMdd',
      "yyyy-MM-dd'T'HH:mm:ssXXX",
      'd MMM yyyy',
      'dd-MMM-yy',
      'EEEE, MMMM do, yyyy',
    ].map((pattern) => [pattern]),
    ['M/d/yy h:mm a', 'mdy'],
    ['dd.MM.yyyy', 'dmy'],
  );
  fc.assert(
    fc.property(days, spellings, (day, [pattern, order]) => {
      expect(parseDate(format(day, pattern), order)).toBe(format(day, 'yyyy-MM-dd'));
    }),
  );
});

test('a date is never guessed', () => {
  expect(parseDate('23/03/2027', undefined)).toBe('2027-03-23');
  expect(() => parseDate('03/04/2027', undefined)).toThrow('--date-order');
  expect(() => parseDate('23/03/2027', 'mdy')).toThrow('in mdy order');
  for (const text of ['2027-02-30', 'March 2027', 'soon']) {
    expect(() => parseDate(text, undefined)).toThrow('not a real date');
  }
  expect(() => parseDate('46469', undefined)).toThrow('Format the column as dates');
});

test('times are read on either clock', () => {
  expect(['2 p.m.', '12:30 AM', '9:05:00'].map(parseTime)).toEqual(['14:00', '00:30', '09:05']);
  for (const text of ['14', '25:00', '13:00 PM']) expect(() => parseTime(text)).toThrow();
});

test('firm names match across case, punctuation and legal suffix, and nothing else', () => {
  const spellings = ['A.B. Lee & Sons, Inc.', 'AB LEE AND SONS', 'A B Lee & Sons Co., L. L. C.'];
  expect(new Set(spellings.map(firmKey)).size).toBe(1);
  const firms = ['Lee Design', 'Lee Design Group', 'Lee Design 2', 'Limited', '***', '+++'];
  expect(new Set(firms.map(firmKey)).size).toBe(firms.length);
});
