import type { Box, Page, Word } from '../pages/page';

export interface TextLine extends Box {
  /** Its place in `Page.lines`. */
  index: number;
  /** Words parted by a space, or by a tab where the gap is as wide as one between columns. */
  text: string;
}

/** As much of a page as understanding it needs: plain data, a tenth of the size of a `Page`. */
export interface TextPage {
  number: number;
  width: number;
  height: number;
  lines: TextLine[];
}

/** In heights of the type. */
const COLUMN_GAP = 1.2;

function lineOf(words: Word[], index: number): TextLine {
  const parts: string[] = [];
  let [left, top, right, bottom] = [Infinity, Infinity, 0, 0];
  for (const word of words) {
    const isApart = word.left - right > COLUMN_GAP * (word.bottom - word.top);
    if (parts.length > 0) parts.push(isApart ? '\t' : ' ');
    parts.push(word.text);
    left = Math.min(left, Math.round(word.left));
    top = Math.min(top, Math.round(word.top));
    right = Math.max(right, Math.round(word.right));
    bottom = Math.max(bottom, Math.round(word.bottom));
  }
  return { index, text: parts.join(''), left, top, right, bottom };
}

export function textPageOf({ number, width, height, lines }: Page): TextPage {
  return { number, width, height, lines: lines.map(lineOf) };
}
