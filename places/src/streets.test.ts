import fc from 'fast-check';
import { expect, test } from 'vitest';
import { findStreet, streetKey } from './streets';

test.each([
  ['401 West 164th Street, Suite 2', 'w 164 st'],
  ['W 164 St', 'w 164 st'],
  ['179-01 90 AVENUE', '90 ave'],
  ['90 Avenue', '90 ave'],
  ['12A Fifth Av.', '5 ave'],
  ['64 Avenue X', 'ave x'],
  ['Suite 200 - 1234 Saint Paul Blvd', 'st paul blvd'],
  ['Civic Tower, 9 Elm Rd #4, 3rd floor', 'elm rd'],
  ['8 Ste. Catherine Street', 'ste catherine st'],
  ['PO Box 12', null],
  ['Elm St & 4th Ave', null],
  ['1234', null],
  ['', null],
])('"%s" has the key %s', (street, key) => expect(streetKey(street)).toBe(key));

test('house number, unit, case and spelling never change a key', () => {
  const writing = fc.tuple(
    fc.oneof(fc.constant(''), fc.integer({ min: 1, max: 99_999 })),
    fc.constantFrom('N', 'N.', 'north'),
    fc.constantFrom('Peña', 'PENA'),
    fc.constantFrom('Pkwy', 'Parkway', 'PKY.'),
    fc.constantFrom('', 'Suite 100', ', Ste. B', '#12', 'Floor 4', 'Suite No: 7'),
  );
  fc.assert(fc.property(writing, (parts) => streetKey(parts.join(' ')) === 'n pena pkwy'));
});

const streets = ['oakley ave', 'n oak st', 'oak st', 'e elm station rd', '164 st'].map((key) => ({
  key,
  lat: 1,
  lon: 1,
}));

test.each([
  ['oak', 'oak st'],
  ['n oak', 'n oak st'],
  ['oakl', 'oakley ave'],
  ['elm', 'e elm station rd'],
  ['elm st', undefined],
  ['oak ave', undefined],
  ['16', undefined],
  ['o', undefined],
])('the prefix "%s" finds %s', (key, found) => expect(findStreet(key, streets)?.key).toBe(found));
