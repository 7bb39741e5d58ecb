import { bodyRows } from '../testing/typeset';
import { ancestorsOf, outlineOf } from './outline';
import { pageAt } from './paragraphs';
import { quoteAround, sentencesOf } from './sentences';

const paths = async (...pages) =>
  outlineOf(await bodyRows(...pages)).map((item) =>
    [...ancestorsOf(item).reverse(), item].map(({ text }) => text).join(' > '),
  );

test('labels give the levels, whatever the indents', async () => {
  expect(
    await paths('2.1 DOORS\nA. Steel\n1. Frames\na. Welded\n2. Leaves\nB. Wood\n2.2 LOCKS'),
  ).toEqual([
    'DOORS',
    'DOORS > Steel',
    'DOORS > Steel > Frames',
    'DOORS > Steel > Frames > Welded',
    'DOORS > Steel > Leaves',
    'DOORS > Wood',
    'LOCKS',
  ]);
});

test('"i." follows "h." or starts a list of its own', async () => {
  expect((await paths('h. Eight\ni. Nine')).at(-1)).toBe('Nine');
  expect((await paths('a. One\n    i. Roman')).at(-1)).toBe('One > Roman');
});

test('indents give the levels where there are no labels', async () => {
  expect((await paths('PRODUCTS\nSTEEL DOORS\nFrames\n     Welded\nLeaves')).slice(2)).toEqual([
    'STEEL DOORS > Frames',
    'STEEL DOORS > Frames > Welded',
    'STEEL DOORS > Leaves',
  ]);
});

test('each item knows its part', async () => {
  const outline = outlineOf(
    await bodyRows('PART 1 GENERAL\n1.1 SCOPE\nPART TWO - PRODUCTS\n2.1 GENERAL\n3.1 CLEANING'),
  );
  expect(outline.map(({ part }) => part)).toEqual([1, 1, 2, 2, 3]);
});

test('a paragraph that wraps onto the next page is one, and knows where each word stands', async () => {
  const [item, next] = outlineOf(
    await bodyRows('A. Provide frames as made by', 'Summit Doors.\nB. Paint them.'),
  );
  expect([item.text, next.text]).toEqual([
    'Provide frames as made by Summit Doors.',
    'Paint them.',
  ]);
  expect([pageAt(item, 0), pageAt(item, item.text.indexOf('Summit'))]).toEqual([1, 2]);
});

test('initials and abbreviations do not end a sentence', () => {
  expect(
    sentencesOf('Use J. R. Tollan Co. No. 4. Meet Class A. Paint it.').map(({ text }) => text),
  ).toEqual(['Use J. R. Tollan Co. No. 4.', 'Meet Class A.', 'Paint it.']);
});

test('a long quotation is cut to the words around the name', () => {
  const text = `${'before '.repeat(99)}Summit${' after'.repeat(99)}`;
  expect(quoteAround(text, text.indexOf('Summit'))).toMatch(
    /^… (before ){9,30}Summit( after){9,30} …$/,
  );
});

test('rows of double-spaced text are joined', async () => {
  const rows = [
    'A. Hatches shall be of steel, with a spring hinge, and shall be',
    '   shipped in one piece, as they are manufactured by Red Summit',
    '   Metals.',
  ];
  expect(await paths(rows.join('\n\n'))).toEqual([expect.stringContaining('Red Summit Metals')]);
});
