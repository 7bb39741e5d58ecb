import type { Box, Page, Word } from '../pages/page';

export interface TextLine extends Box {
  /** Its place in `Page.lines`. */
  index: number;
  /** Words parted by a space, or by a tab where the gap is as wide as one between columns. */
  text: string;
  /** Where each tab's gap starts and ends, in turn. */
  gaps?: number[];
}

/** As much of a page as understanding it needs: plain data, turned so that its text is upright. */
export interface TextPage {
  number: number;
  width: number;
  height: number;
  lines: TextLine[];
}

/** In heights of the type. A number in the margin may stand closer to its line than a column. */
const COLUMN_GAP = 1;
const MARGIN_NUMBER_GAP = 0.5;

function lineOf(words: Word[], index: number): TextLine {
  const parts: string[] = [];
  const gaps: number[] = [];
  let [left, top, right, bottom] = [Infinity, Infinity, 0, 0];
  for (const word of words) {
    const followsNumber = parts.length === 1 && /^\d+$/.test(parts[0] ?? '');
    const widestSpace = (followsNumber ? MARGIN_NUMBER_GAP : COLUMN_GAP) * (word.bottom - word.top);
    if (parts.length > 0 && word.left - right > widestSpace) {
      parts.push('\t');
      gaps.push(right, Math.round(word.left));
    } else if (parts.length > 0) parts.push(' ');
    parts.push(word.text);
    left = Math.min(left, Math.round(word.left));
    top = Math.min(top, Math.round(word.top));
    right = Math.max(right, Math.round(word.right));
    bottom = Math.max(bottom, Math.round(word.bottom));
  }
  const line = { index, text: parts.join(''), left, top, right, bottom };
  return gaps.length > 0 ? { ...line, gaps } : line;
}

/** A quarter turn against the clock. */
function turned(page: Page): Page {
  const { width, height } = page;
  const turn = ({ text, left, top, right, bottom }: Word): Word => ({
    text,
    left: top,
    top: width - right,
    right: bottom,
    bottom: width - left,
  });
  return { ...page, width: height, height: width, lines: page.lines.map((line) => line.map(turn)) };
}

function upright(page: Page): Page {
  let [across, down] = [0, 0];
  for (const line of page.lines) {
    const [first, last] = [line[0], line.at(-1)];
    if (!first || !last) continue;
    across += last.left - first.left;
    down += last.top - first.top;
  }
  if (Math.abs(down) <= Math.abs(across)) return across < 0 ? turned(turned(page)) : page;
  return down > 0 ? turned(page) : turned(turned(turned(page)));
}

export function textPageOf(page: Page): TextPage {
  const { number, width, height, lines } = upright(page);
  return { number, width, height, lines: lines.map(lineOf) };
}
