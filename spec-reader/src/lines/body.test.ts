import { bodyRows, collect, textPages, typeset } from '../testing/typeset';
import { bodyPages } from './body';
import { textPageOf } from './text-page';

const texts = (rows) => rows.map(({ text }) => text);
const bodyOf = async (page) => texts((await collect(bodyPages([textPageOf(page)])))[0].body);

test('a line keeps its place, and a tab where columns part', () => {
  expect(textPages('Title\nMark      Maker name')[0]).toMatchObject({
    text: 'Title\nMark\tMaker name',
    edges: Int32Array.from(
      [
        [142, 152, 72, 97],
        [154, 164, 72, 92, 122, 172],
      ].flat(),
    ),
  });
});

test.each([1, 2, 3])(
  'text that is turned by %i quarters reads as upright text does',
  (quarters) => {
    const upright = typeset('Mark      Maker of the unit\nA-1       Summit');
    let page = upright;
    for (let turn = 0; turn < quarters; turn++) {
      const { width, height, lines } = page;
      const turned = ({ text, left, top, right, bottom }) => ({
        text,
        left: height - bottom,
        top: left,
        right: height - top,
        bottom: right,
      });
      page = {
        ...page,
        width: height,
        height: width,
        lines: lines.map((line) => line.map(turned)),
      };
    }
    expect(textPageOf(page)).toEqual(textPageOf(upright));
  },
);

test('pieces that the file draws apart and out of order make one row', async () => {
  const page = typeset('A.    First\nB.    Second');
  const [[a, first], [b, second]] = page.lines;
  expect(await bodyOf({ ...page, lines: [[second], [first], [b], [a]] })).toEqual([
    'A.\tFirst',
    'B.\tSecond',
  ]);
});

test('a page in two columns is read a column at a time', async () => {
  const column = (side) =>
    Array.from({ length: 8 }, (_, row) => `Row ${row} of the long text on the ${side}`);
  const left = typeset(column('left').join('\n'));
  const right = typeset(column('right').join('\n')).lines.map((line) =>
    line.map((word) => ({ ...word, left: word.left + 250, right: word.right + 250 })),
  );
  expect(await bodyOf({ ...left, lines: [...left.lines, ...right] })).toEqual([
    ...column('left'),
    ...column('right'),
  ]);
});

test('headers and footers go, though their titles and page numbers change', async () => {
  const page = (title, number) =>
    `^Elm Library\n^${title}\n^Sheet ${number}\nText of ${title}\n_Issued for bid      ${number}`;
  expect(texts(await bodyRows(page('ROOFING', 9), page('FLASHING', 10)))).toEqual([
    'Text of ROOFING',
    'Text of FLASHING',
  ]);
});

test('an item that two pages happen to end with stays', async () => {
  expect(texts(await bodyRows('One\n_a. Summit', 'Two\n_a. Summit'))).toContain('a. Summit');
});

test('margin numbers go, and quantities stay', async () => {
  expect(texts(await bodyRows('7   One\n8   Two\n9\n10  Three'))).toEqual(['One', 'Two', 'Three']);
  expect(texts(await bodyRows('3   Hinges\n1   Closer\n1   Stop'))).toEqual([
    '3\tHinges',
    '1\tCloser',
    '1\tStop',
  ]);
});

test('a drawing sheet has no body', async () => {
  expect(await bodyOf({ ...typeset('SECTION 08 71 00'), width: 2592, height: 1728 })).toEqual([]);
});
