import fc from 'fast-check';
import { countHits, hitBeside, hitFrom, hitNumber } from './hit-order';

const matchingPages = fc
  .uniqueArray(
    fc.record({
      page: fc.integer({ min: 1, max: 30 }),
      matchCount: fc.integer({ min: 1, max: 4 }),
    }),
    { minLength: 1, selector: ({ page }) => page },
  )
  .map((matches) => matches.sort((a, b) => a.page - b.page));

test('next visits every hit in order and goes round, and previous undoes it', () => {
  fc.assert(
    fc.property(matchingPages, (matches) => {
      const first = hitFrom(matches, 1, 'next');
      let hit = first;
      for (let number = 1; hit && number <= countHits(matches); number += 1) {
        expect(hitNumber(matches, hit)).toBe(number);
        const next = hitBeside(matches, hit, 'next');
        expect(next && hitBeside(matches, next, 'previous')).toEqual(hit);
        hit = next;
      }
      expect(hit).toEqual({ page: matches[0].page, index: 0 });
    }),
    { seed: 1 },
  );
});

test('from a page without hits, the nearest one in that direction is taken', () => {
  const matches = [
    { page: 2, matchCount: 3 },
    { page: 9, matchCount: 1 },
  ];
  expect(hitFrom(matches, 5, 'next')).toEqual({ page: 9, index: 0 });
  expect(hitFrom(matches, 5, 'previous')).toEqual({ page: 2, index: 2 });
  expect(hitFrom([], 5, 'next')).toBeUndefined();
});
