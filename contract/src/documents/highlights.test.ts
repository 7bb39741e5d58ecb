import fc from 'fast-check';
import { findPhrase, parsePhrase } from '../text/phrase';
import { highlightRectangles } from './highlights';

/** Sets a text on a grid where a character is 100 wide and a line is 200 high. */
function typeset(text: string) {
  const boxes = text
    .split('\n')
    .flatMap((line, row) =>
      [...line.matchAll(/\S+/g)].flatMap(({ 0: word, index }) => [
        index * 100,
        row * 200,
        (index + word.length) * 100,
        (row + 1) * 200,
      ]),
    );
  return { text: text.replace(/ +/g, ' '), boxes };
}

function highlight(page: ReturnType<typeof typeset>, query: string) {
  return highlightRectangles(page, findPhrase(page.text, parsePhrase(query))).map((hit) =>
    hit.map(({ left, top, right, bottom }) => [left, top, right, bottom]),
  );
}

test('a phrase on one line gets one rectangle, and each match its own', () => {
  expect(highlight(typeset('a curtain wall\ncurtainwalls too'), 'curtain wall')).toEqual([
    [[0.02, 0, 0.14, 0.02]],
    [[0, 0.02, 0.12, 0.04]],
  ]);
});

test('a phrase that runs over a line end gets a rectangle on each line', () => {
  expect(highlight(typeset('the curtain\nwall is'), 'curtain wall')).toEqual([
    [
      [0.04, 0, 0.11, 0.02],
      [0, 0.02, 0.04, 0.04],
    ],
  ]);
});

test('a match inside a word marks the word', () => {
  expect(highlight(typeset('by Schlage/Falcon only'), 'falcon')).toEqual([[[0.03, 0, 0.17, 0.02]]]);
});

test('the gap between two columns is not marked', () => {
  expect(highlight(typeset(`Type${' '.repeat(40)}A`), 'type a')[0]).toHaveLength(2);
});

test('words that run down the page join too', () => {
  const page = { text: 'roof drain', boxes: [100, 0, 300, 400, 100, 500, 300, 1000] };
  expect(highlight(page, 'roof drain')).toEqual([[[0.01, 0, 0.03, 0.1]]]);
});

test('any one word is marked by exactly its own box', () => {
  const line = fc.array(fc.stringMatching(/^[a-zé/.-]{1,9}$/), { minLength: 1, maxLength: 8 });
  fc.assert(
    fc.property(fc.array(line, { minLength: 1, maxLength: 8 }), (lines) => {
      const page = typeset(lines.map((words) => words.join(' ')).join('\n'));
      const spans = [...page.text.matchAll(/\S+/g)].map(({ 0: word, index }) => ({
        start: index,
        end: index + word.length,
      }));
      const edges = highlightRectangles(page, spans)
        .flat()
        .flatMap(({ left, top, right, bottom }) => [left, top, right, bottom]);
      expect(edges.map((edge) => Math.round(edge * 10_000))).toEqual(page.boxes);
    }),
  );
});
