import type { Span } from '../text/phrase';
import { BOX_SCALE } from './box-scale';
import type { PageWords } from './document';

/** In fractions of the page's width and height, from the top left of the page as it is shown. */
export interface Rectangle {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

interface PlacedWord extends Span {
  line: number;
  box: Rectangle;
}

function placeWords({ text, boxes }: PageWords): PlacedWord[] {
  let line = 0;
  return Array.from(text.matchAll(/[^ \n]+/g), ({ 0: word, index: start }, index) => {
    if (text[start - 1] === '\n') line += 1;
    const [left = 0, top = 0, right = 0, bottom = 0] = boxes
      .slice(index * 4, index * 4 + 4)
      .map((value) => value / BOX_SCALE);
    return { start, end: start + word.length, line, box: { left, top, right, bottom } };
  });
}

export function enclose(a: Rectangle, b: Rectangle): Rectangle {
  return {
    left: Math.min(a.left, b.left),
    top: Math.min(a.top, b.top),
    right: Math.max(a.right, b.right),
    bottom: Math.max(a.bottom, b.bottom),
  };
}

function area({ left, top, right, bottom }: Rectangle): number {
  return (right - left) * (bottom - top);
}

/** Words of one line can stand far apart, as in a table, and the gap is no part of the match. */
function standTogether(a: Rectangle, b: Rectangle): boolean {
  return area(enclose(a, b)) <= 2 * (area(a) + area(b));
}

function cover(words: PlacedWord[]): Rectangle[] {
  const runs: { line: number; box: Rectangle }[] = [];
  for (const { line, box } of words) {
    const run = runs.at(-1);
    if (run?.line === line && standTogether(run.box, box)) run.box = enclose(run.box, box);
    else runs.push({ line, box });
  }
  return runs.map(({ box }) => box);
}

/** For each span of a page's text, the rectangles over the whole words that it touches. */
export function highlightRectangles(page: PageWords, spans: Span[]): Rectangle[][] {
  const words = placeWords(page);
  return spans.map((span) =>
    cover(words.filter(({ start, end }) => start < span.end && end > span.start)),
  );
}
