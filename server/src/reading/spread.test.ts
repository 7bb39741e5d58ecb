import { makePdf } from '@leads/spec-reader/testing/pdfs';
import { withFile } from '@leads/spec-reader/testing/scans';
import { expect, test } from 'vitest';
import { READERS } from './readers';
import { spreadOverReaders } from './spread';

const texts = Array.from({ length: 30 * READERS }, (_, at) => `Page ${at + 1}`);

const spread = (pages, take) =>
  withFile(makePdf(pages), (path) =>
    spreadOverReaders({ path, take, read: (run, range) => run('readText', range) }),
  );

test('a file whose pages cannot be stored yet holds up no other, and loses none', async () => {
  let release;
  const lock = new Promise((resolve) => (release = resolve));
  const [waiting, stored] = [[], []];
  const held = spread(texts, async (pages) => {
    waiting.push(pages);
    await lock;
    stored.push(...pages.map(({ text }) => text));
  });
  await expect.poll(() => waiting.length).toBe(READERS);

  await spread(['Roof'], ([page]) => stored.push(page.text));
  expect(stored.splice(0)).toEqual(['Roof']);
  release();
  await held;
  expect(stored.sort()).toEqual(texts.toSorted());
});

test('a failure to store is told as itself', async () => {
  const failure = new Error('The database is down');
  await expect(spread(texts, () => Promise.reject(failure))).rejects.toBe(failure);
});
