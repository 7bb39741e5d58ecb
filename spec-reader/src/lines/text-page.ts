import type { Page, Word } from '../pages/page';

/**
 * As much of a page as understanding it needs, turned so that its text is upright. It is one string
 * and one array, which cost little to keep or to send to another process.
 */
export interface TextPage extends Omit<Page, 'lines'> {
  /** A line for each of the page's. A tab parts it into cells where a gap is a column's width. */
  text: string;
  /** In whole points, for each line in turn: top, bottom, and then each cell's left and right. */
  edges: Int32Array;
}

/** In heights of the type. A number in the margin may stand closer to its line than a column. */
const COLUMN_GAP = 1;
const MARGIN_NUMBER_GAP = 0.5;

/** Adds the line's edges to those of the page, and gives its text. */
function setLine(words: Word[], edges: number[]): string {
  const start = edges.push(0, 0, 0) - 3;
  const box = { left: Infinity, top: Infinity, right: 0, bottom: 0 };
  let text = '';
  words.forEach((word, at) => {
    const gap = at === 1 && /^\d+$/.test(text) ? MARGIN_NUMBER_GAP : COLUMN_GAP;
    const startsCell = at > 0 && word.left - box.right > gap * (word.bottom - word.top);
    if (startsCell) edges.push(box.right, Math.round(word.left));
    text += at === 0 ? word.text : (startsCell ? '\t' : ' ') + word.text;
    box.left = Math.min(box.left, word.left);
    box.top = Math.min(box.top, word.top);
    box.right = Math.max(box.right, Math.round(word.right));
    box.bottom = Math.max(box.bottom, word.bottom);
  });
  edges[start] = Math.round(box.top);
  edges[start + 1] = Math.round(box.bottom);
  edges[start + 2] = Math.round(box.left);
  edges.push(box.right);
  return text;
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
  const { lines, ...rest } = upright(page);
  const edges: number[] = [];
  const text = lines.map((words) => setLine(words, edges)).join('\n');
  return { ...rest, text, edges: new Int32Array(edges) };
}
