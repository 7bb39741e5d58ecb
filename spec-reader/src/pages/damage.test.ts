import { deflateSync } from 'node:zlib';
import fc from 'fast-check';
import { damaged, makePdf } from '../testing/pdfs';
import { withFile } from '../testing/scans';
import { hasDamagedStream } from './damage';
import { openPages } from './read-pages';

const texts = ['Roof hatch', 'Curtain wall', 'Door closer'];

const damagedPagesOf = (bytes) =>
  withFile(bytes, (path) => {
    const source = openPages(path);
    const found = [1, 2, 3].filter((number) => source.isDamaged(number));
    source.close();
    return found;
  });

test("a wrong byte anywhere in a page's text is found, and traced to that page alone", async () => {
  const sound = await makePdf(texts);
  expect(hasDamagedStream(sound)).toBe(false);
  await fc.assert(
    fc.asyncProperty(fc.integer({ min: 1, max: 3 }), fc.nat(100), async (page, percent) => {
      const bytes = damaged(sound, page, percent / 100);
      expect(hasDamagedStream(bytes)).toBe(true);
      expect(await damagedPagesOf(bytes)).toEqual([page]);
    }),
  );
});

test('the pages of a file that is encrypted against copying are sound', async () => {
  const options = { ownerPassword: 'secret', pdfVersion: '1.7' };
  expect(await damagedPagesOf(makePdf(texts, options))).toEqual([]);
});

const packed = deflateSync(texts.join()).toString('latin1');

test.each([
  ['without its checksum', false, '', packed.slice(0, -4)],
  ['that is empty', false, '', ''],
  ['of a picture, cut short', false, '/Subtype /Image', packed.slice(0, 12)],
  ['of text, cut short', true, '', packed.slice(0, 12)],
])('a stream %s: damaged is %s', (_, expected, entries, stream) => {
  const object = `1 0 obj <<${entries}/Filter/FlateDecode>> stream\n${stream}\nendstream`;
  expect(hasDamagedStream(Buffer.from(object, 'latin1'))).toBe(expected);
});
