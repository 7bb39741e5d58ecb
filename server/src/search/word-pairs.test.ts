import { findPhrase, parsePhrase } from '@leads/contract/text/phrase';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { passagesOf } from '../documents/passages';
import { pairsRequiredBy } from './word-pairs';

const words = fc.constantFrom(
  ...['glazing', 'glaze', 'use', 'using', 'dies', 'dying', 'curtainwall', 'curtain', 'walls'],
  ...['084413', '08', '4413', '1600UT', 'Häfele', 'alu-\nminum', 'aluminum', 'fire-\nrated'],
);
const textOf = (size) => fc.array(words, size).map((some) => some.join(' '));

const mayHave = (page, phrase) =>
  passagesOf(page).some(({ pairs }) =>
    pairsRequiredBy(phrase).every((pair) => pairs.includes(pair)),
  );

test('pairs never rule out a page that has the phrase', () => {
  let found = 0;
  const property = fc.property(
    textOf({ minLength: 80 }),
    textOf({ minLength: 2, maxLength: 3 }),
    fc.boolean(),
    (page, query, asPrefix) => {
      const typed = query.replaceAll('\n', '');
      const phrase = parsePhrase(asPrefix ? typed.slice(0, -2) : typed, { asPrefix });
      if (findPhrase(page, phrase).length === 0) return;
      found++;
      expect(mayHave(page, phrase)).toBe(true);
    },
  );
  fc.assert(property, { numRuns: 500, seed: 2027 });
  expect(found).toBeGreaterThan(50);
});

test('pairs rule out a page on which the words stand apart', () => {
  expect(mayHave('shower curtain mounted on the wall', parsePhrase('curtain wall'))).toBe(false);
});
