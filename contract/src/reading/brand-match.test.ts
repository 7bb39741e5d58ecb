import fc from 'fast-check';
import { brandMatcher } from './brand-match';

const brand = (name, ...aliases) => brandMatcher({ name, aliases });
const found = (name, text) =>
  brand(name)
    .findIn(text)
    .map(({ start, end }) => text.slice(start, end));

test.each([
  ['Sherwin-Williams', 'Sherman Williams'],
  ['Sherwin-Williams', 'The Sherwin Williams Company'],
  ['Carlisle', 'Carlisle SynTec Incorporated'],
  ['Carlisle SynTec Systems', 'Carlisle'],
  ['GAF Corp.', 'GAF, L.L.C.'],
  ['CertainTeed', 'Certain Teed'],
  ['Knape & Vogt', 'Knape and Vogt Mfg. Co.'],
  ['Hafele', 'Häfele America'],
  ['Elkay', 'Elkey'],
  ['Falcon', 'Schlage/Falcon'],
  ['Grace', 'W. R. Grace & Co.'],
  ['C.R. Laurence', 'CR Laurence'],
  ['3M', '3M Company'],
])('%s is named by %j', (name, printed) => {
  expect(brand(name).isNamedBy(printed)).toBe(true);
});

test.each([
  ['York', 'New York Blower'],
  ['York', 'Yorkite'],
  ['Trane', 'Crane'],
  ['Bilco', 'Balco'],
  ['Rockwool', 'Rockwood'],
  ['Williams Products', 'Sherwin-Williams'],
  ['National Gypsum', 'National Guard'],
  ['American Standard', 'American'],
  ['General Products', 'General Electric'],
  ['', 'Carlisle'],
])('%s is not named by %j', (name, printed) => {
  expect(brand(name).isNamedBy(printed)).toBe(false);
});

test('an alias counts as the name does', () => {
  expect(brand('Elevate', 'Firestone').isNamedBy('Firestone Building Products')).toBe(true);
});

test.each([
  ['York', 'Units by YORK, or by York.', ['YORK', 'York']],
  ['York', 'Licensed in New\nYork, at 12 York Street, York, PA 17401', []],
  ['Carrier', 'PROVIDE NEW CARRIER UNIT', ['CARRIER']],
  ['Best', 'the best cores, by Best', ['Best']],
  ['Dormakaba', 'Closers by dormakaba', ['dormakaba']],
  ['Precision', 'cut with precision', []],
  ['Trane', 'EACH TRADE', []],
  ['Carlisle', "Follow Car-\nlisle's details", ['Car-\nlisle']],
  ['Sherwin-Williams', 'Match Sherman Williams 7005', ['Sherman Williams']],
])('%s in %j is found as %j', (name, text, spans) => {
  expect(found(name, text)).toEqual(spans);
});

test('any name is named by itself, in capitals and with a legal suffix', () => {
  const name = fc.stringMatching(/^[A-Z][a-z]{3,9}( [A-Z][a-z]{1,9}){0,2}$/);
  fc.assert(
    fc.property(name, (printed) => {
      expect(brand(printed).isNamedBy(`${printed.toUpperCase()}, Inc.`)).toBe(true);
      expect(found(printed, `Made by ${printed}.`)).not.toEqual([]);
    }),
  );
});
