import { isSavedUnasked, overflow } from '../../api/offline/room';
import { planDownload, refusalOf } from './download-plan';

const MB = 1024 * 1024;
const pdf = (id, megabytes) => ({ id, hash: id, sizeBytes: megabytes * MB, pageCount: 0 });
const refusal = (documents, freeBytes, cached = []) =>
  refusalOf(documents, planDownload(documents, cached), freeBytes);

test('past 500 MB the least recently opened go first', () => {
  const cached = [
    { document: pdf('middle', 200), openedAt: 2 },
    { document: pdf('oldest', 10), openedAt: 1 },
    { document: pdf('newest', 300), openedAt: 3 },
  ];
  expect(overflow(cached).map(({ document }) => document.id)).toEqual(['oldest']);
  expect(overflow(cached.slice(1))).toEqual([]);
});

test('opening a large file does not spend a data plan or empty the cache', () => {
  expect([20, 40].map((size) => isSavedUnasked(pdf('a', size), true))).toEqual([true, false]);
  expect([250, 251].map((size) => isSavedUnasked(pdf('a', size), false))).toEqual([true, false]);
});

test('a project that fits neither the cache nor the device is refused with the figures', () => {
  expect(refusal([pdf('a', 300), pdf('b', 320)], Infinity)).toMatch(/need 620 MB.*at most 500 MB/);
  expect(refusal([pdf('a', 300)], 120 * MB)).toMatch(/300 MB more.*120 MB free/);
  const begun = { document: pdf('a', 300), receivedBytes: 200 * MB };
  expect(refusal([pdf('a', 300)], 120 * MB, [begun])).toBeUndefined();
});
