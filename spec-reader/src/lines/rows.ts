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
/** How far, in heights of the type, a superscript or a table's cell may sit off its row. */
const MAX_SLIP = 0.35;
const MIN_COLUMN_LINES = 8;
const MIN_PROSE_LENGTH = 30;
const INVISIBLE = /[\u00ad\u200b-\u200d\ufeff]/g;

function cellsOf({ text, left, right, gaps }: TextLine): Cell[] {
  const visible = text.slice(0, MAX_ROW_LENGTH).replace(INVISIBLE, '');
  const cells = (gaps ? visible.split('\t') : [visible]).map((cell, at) => ({
    text: cell.trim(),
    left: gaps?.[2 * at - 1] ?? left,
    right: gaps?.[2 * at] ?? right,
  }));
  return visible === text ? cells : cells.filter((cell) => cell.text !== '');
}

type Place = Pick<Row, 'page' | 'firstLine' | 'lastLine' | 'top' | 'bottom'>;

/** A row of these cells, at the place of another. */
export function rowOf({ page, firstLine, lastLine, top, bottom }: Place, cells: Cell[]): Row {
  const text = cells.reduce((sum, cell) => (sum ? `${sum}\t${cell.text}` : cell.text), '');
  const [left, right] = [cells[0]?.left ?? 0, cells.at(-1)?.right ?? 0];
  return { page, firstLine, lastLine, top, bottom, left, right, text, cells };
}

/** Takes in a line that is level with the row. Pieces that nearly touch are one cell. */
function merged(row: Row, line: TextLine): Row {
  const cells: Cell[] = [];
  for (const cell of [...row.cells, ...cellsOf(line)].sort((a, b) => a.left - b.left)) {
    const last = cells.at(-1);
    if (last && cell.left - last.right < (row.bottom - row.top) / 2) {
      last.text += ` ${cell.text}`;
      last.right = Math.max(last.right, cell.right);
    } else cells.push(cell);
  }
  const firstLine = Math.min(row.firstLine, line.index);
  return rowOf({ ...row, firstLine, lastLine: Math.max(row.lastLine, line.index) }, cells);
}

const middleOf = ({ top, bottom }: Box): number => (top + bottom) / 2;

function topToBottom(lines: TextLine[], page: number): Row[] {
  const rows: Row[] = [];
  for (const line of lines.toSorted((a, b) => middleOf(a) - middleOf(b))) {
    const { index, top, bottom } = line;
    const last = rows.at(-1);
    const isLevel = last && middleOf(line) - middleOf(last) <= (bottom - top) * MAX_SLIP;
    if (isLevel && last.text.length + line.text.length < MAX_ROW_LENGTH)
      rows[rows.length - 1] = merged(last, line);
    else rows.push(rowOf({ page, firstLine: index, lastLine: index, top, bottom }, cellsOf(line)));
  }
  return rows.filter(({ text }) => text !== '');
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
