import type { Box } from '../pages/page';
import type { TextLine, TextPage } from './text-page';

export interface Cell {
  text: string;
  left: number;
  right: number;
}

/** What a reader sees as one line, however many pieces the file draws it in. */
export interface Row extends Box {
  page: number;
  /** The lowest and highest index of the lines that it is made of. */
  firstLine: number;
  lastLine: number;
  /** Its cells, parted by tabs. */
  text: string;
  cells: Cell[];
}

/** No printed line is longer, and the rules' running time is bounded by it. */
const MAX_ROW_LENGTH = 400;
const MIN_COLUMN_LINES = 8;
const MIN_PROSE_LENGTH = 30;
const INVISIBLE = /[\u00ad\u200b-\u200d\ufeff]/g;

function cellsOf({ text, left, right, gaps = [] }: TextLine): Cell[] {
  const edges = [left, ...gaps, right];
  return text
    .slice(0, MAX_ROW_LENGTH)
    .replace(INVISIBLE, '')
    .split('\t')
    .map((cell, at) => ({
      text: cell.trim(),
      left: edges[2 * at] ?? left,
      right: edges[2 * at + 1] ?? right,
    }))
    .filter((cell) => cell.text !== '');
}

/** The row with other cells, or nothing if there are none. */
export function withCells(row: Row, cells: Cell[]): Row[] {
  const [first, last] = [cells[0], cells.at(-1)];
  if (!first || !last) return [];
  const text = cells.length === 1 ? first.text : cells.map((cell) => cell.text).join('\t');
  return [{ ...row, cells, text, left: first.left, right: last.right }];
}

function rowOf(lines: [TextLine, ...TextLine[]], page: number): Row[] {
  const [{ top, bottom, left, right }] = lines;
  const cells: Cell[] = [];
  for (const cell of lines.flatMap(cellsOf).sort((a, b) => a.left - b.left)) {
    const last = cells.at(-1);
    if (last && lines.length > 1 && cell.left - last.right < (bottom - top) / 2) {
      last.text += ` ${cell.text}`;
      last.right = Math.max(last.right, cell.right);
    } else cells.push(cell);
  }
  const indexes = lines.map((line) => line.index);
  const [firstLine, lastLine] = [Math.min(...indexes), Math.max(...indexes)];
  return withCells({ page, firstLine, lastLine, top, bottom, left, right, text: '', cells }, cells);
}

function topToBottom(lines: TextLine[], page: number): Row[] {
  const middle = (line: TextLine): number => (line.top + line.bottom) / 2;
  const groups: [TextLine, ...TextLine[]][] = [];
  let length = 0;
  for (const line of lines.toSorted((a, b) => middle(a) - middle(b))) {
    const group = groups.at(-1);
    length += line.text.length + 1;
    const isLevel = group && middle(line) - middle(group[0]) <= (line.bottom - line.top) * 0.35;
    if (isLevel && length <= MAX_ROW_LENGTH) group.push(line);
    else {
      groups.push([line]);
      length = line.text.length;
    }
  }
  return groups.flatMap((group) => rowOf(group, page));
}

/** A page's rows in reading order: a list for each column of text. */
export function columnsOf({ number, width, lines }: TextPage): Row[][] {
  const prose = lines.filter((line) => line.text.length >= MIN_PROSE_LENGTH);
  const isRight = (line: TextLine): boolean => line.left >= width * 0.48;
  const left = prose.filter((line) => line.right <= width * 0.52).length;
  const right = prose.filter(isRight).length;
  const isSplit = Math.min(left, right) >= MIN_COLUMN_LINES && left + right >= prose.length * 0.9;
  if (!isSplit) return [topToBottom(lines, number)];
  return [lines.filter((line) => !isRight(line)), lines.filter(isRight)].map((column) =>
    topToBottom(column, number),
  );
}
