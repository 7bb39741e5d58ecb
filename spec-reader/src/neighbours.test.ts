import fc from 'fast-check';
import { withNeighbours } from './neighbours';
import { collect } from './testing/typeset';

test('each item comes once, with those within reach of it', () =>
  fc.assert(
    fc.asyncProperty(fc.array(fc.nat()), fc.integer({ min: 1, max: 3 }), async (items, reach) => {
      expect(await collect(withNeighbours(items, reach))).toEqual(
        items.map((item, at) => ({
          item,
          before: items.slice(Math.max(at - reach, 0), at),
          after: items.slice(at + 1, at + 1 + reach),
        })),
      );
    }),
  ));

test('an item does not wait for those beyond its reach', async () => {
  async function* stalled() {
    yield* [1, 2];
    await new Promise(() => {});
  }
  expect((await withNeighbours(stalled(), 1).next()).value).toMatchObject({ item: 1, after: [2] });
});
