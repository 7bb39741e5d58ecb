import { readStrikeAnnotations } from './annotations';
import { objectTypes, transform, visitObjects, type Matrix } from './objects';
import type { Box, Word } from './page';
import { floatsFrom, offsetBy, pdfium, type Ptr } from './pdfium';
import { isDrawingSheet, rectangleAround, type View } from './view';

/** A level line across the page as it is shown. */
export interface Strike {
  left: number;
  right: number;
  y: number;
}

/** In points. */
const MAX_THICKNESS = 3.5;
/** A line drawn by hand is never quite level. */
const MAX_SLOPE = 0.01;
/** Of a word's height, from the top. An underline or a table's rule runs outside this band. */
const BAND = { from: 0.35, to: 0.68 };
/** A line that is mostly over blank paper is a rule or a leader that happens to touch a word. */
const MIN_SHARE_OVER_WORDS = 0.6;

function isThin({ left, top, right, bottom }: Box): boolean {
  const allowed = Math.max(MAX_THICKNESS, MAX_SLOPE * (right - left));
  return bottom - top <= allowed && right - left > bottom - top;
}

function alongMiddle({ left, top, right, bottom }: Box): Strike {
  return { left, right, y: (top + bottom) / 2 };
}

function paths(page: Ptr, view: View): Box[] {
  const found: { object: Ptr; toPage: Matrix }[] = [];
  visitObjects(page, (object, type, toPage) => {
    if (type === objectTypes.path) found.push({ object, toPage });
  });
  const corners = floatsFrom(4 * found.length, (room) =>
    found.forEach(({ object }, at) => {
      const side = (index: number): Ptr => offsetBy(room, 4 * (4 * at + index));
      pdfium.FPDFPageObj_GetBounds(object, side(0), side(1), side(2), side(3));
    }),
  );
  return found.flatMap(
    ({ toPage }, at) =>
      view.place('', transform(rectangleAround(corners, 4 * at, 4 * (at + 1)), toPage)) ?? [],
  );
}

function runsThrough({ y }: Strike, { top, bottom }: Box): boolean {
  return y >= top + BAND.from * (bottom - top) && y <= top + BAND.to * (bottom - top);
}

function liesOnWords(strike: Strike, words: Word[]): boolean {
  let covered = 0;
  for (const word of words) {
    if (!runsThrough(strike, word)) continue;
    covered += Math.max(Math.min(word.right, strike.right) - Math.max(word.left, strike.left), 0);
  }
  return covered >= MIN_SHARE_OVER_WORDS * (strike.right - strike.left);
}

export function findStrikes(page: Ptr, view: View, lines: Word[][]): Strike[] {
  const { strikeOuts, drawnLines } = readStrikeAnnotations(page, view);
  const drawn = isDrawingSheet(view)
    ? []
    : [...drawnLines, ...paths(page, view)].filter(isThin).map(alongMiddle);
  const words = drawn.length > 0 ? lines.flat() : [];
  return strikeOuts.map(alongMiddle).concat(drawn.filter((line) => liesOnWords(line, words)));
}

export function isStruck(character: Box, strikes: Strike[]): boolean {
  const x = (character.left + character.right) / 2;
  return strikes.some(
    (strike) => x >= strike.left && x <= strike.right && runsThrough(strike, character),
  );
}
