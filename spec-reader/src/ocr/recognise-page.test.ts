import fc from 'fast-check';
import { makePdf, scan } from '../testing/pdfs';
import { scanOf, withFile } from '../testing/scans';
import { recognisePage } from './recognise-page';
import { owns, tilesOf } from './tiles';

vi.setConfig({ testTimeout: 120_000 });

const TEXT = 'Roofing is by Northlake\nBids are due on March 28';
const notice = (pdf) => pdf.text(TEXT, 100, 200);
const recognise = (drawing, size = 'letter') =>
  withFile(makePdf([drawing], { size }), (path) => recognisePage(path, 1));
const textOf = ({ lines }) =>
  lines.map((line) => line.map(({ text }) => text).join(' ')).join('\n');
const near = (points) => expect.toSatisfy((value) => Math.abs(value - points) < 4);

test.each([
  ['an upright', 0, [612, 792], { left: near(100), top: near(200), right: near(142) }],
  ['a sideways', 1, [792, 612], { top: near(100), right: near(592), bottom: near(142) }],
])('%s scan gives its words and where they stand', async (_, quarterTurns, size, roofing) => {
  const page = await recognise(await scanOf(notice, { quarterTurns }), size);
  expect(textOf(page)).toBe(TEXT);
  expect(page.readable).toBe(true);
  expect(page.lines[0][0]).toMatchObject(roofing);
});

test('a word on the seam between two parts of a sheet is read once', async () => {
  const size = [1728, 864];
  const sheet = await scanOf((pdf) => pdf.text('PARAPET', 840, 400), { size });
  expect((await recognise(sheet, size)).lines).toMatchObject([
    [{ text: 'PARAPET', left: near(840) }],
  ]);
});

test('a blank scan is readable, and a picture without words is not', async () => {
  expect(await recognise(await scanOf(() => {}))).toMatchObject({ readable: true, lines: [] });
  expect(await recognise(scan)).toMatchObject({ readable: false, lines: [] });
});

test('every point of any sheet belongs to one tile of bounded size', () => {
  const side = fc.integer({ min: 1, max: 9600 });
  fc.assert(
    fc.property(side, side, fc.nat(), fc.nat(), (width, height, x, y) => {
      const tiles = tilesOf(width, height);
      const point = { left: x % width, right: x % width, top: y % height, bottom: y % height };
      expect(tiles.filter((tile) => owns(tile, point))).toHaveLength(1);
      for (const { left, top, right, bottom } of tiles)
        expect((right - left) * (bottom - top)).toBeLessThan(11e6);
    }),
  );
});
