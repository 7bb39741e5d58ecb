import type { Box } from '../pages/page';
import type { TextPage } from './text-page';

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
const MAX_SLIP = 0.4;
const MIN_COLUMN_LINES = 8;
const MIN_PROSE_LENGTH = 30;
const INVISIBLE = /[\u00ad\u200b-\u200d\ufeff]/g;

type Place = Pick<Row, 'page' | 'firstLine' | 'lastLine' | 'top' | 'bottom'>;

/** A row of these cells, at the place of another. */
export function rowOf({ page, firstLine, lastLine, top, bottom }: Place, cells: Cell[]): Row {
  const text = cells.reduce((sum, cell) => (sum ? `${sum}\t${cell.text}` : cell.text), '');
  const left = cells[0]?.left ?? 0;
  const right = cells.at(-1)?.right ?? 0;
  return { page, firstLine, lastLine, top, bottom, left, right, text, cells };
}

/** A row for each line that the file draws. */
function linesOf({ number: page, text, edges }: TextPage): Row[] {
  let at = 0;
  const edge = (): number => edges[at++] ?? 0;
  return text
    .replace(INVISIBLE, '')
    .split('\n')
    .map((line, index) => {
      const place = { page, firstLine: index, lastLine: index, top: edge(), bottom: edge() };
      const cells: Cell[] = [];
      let room = MAX_ROW_LENGTH;
      for (const printed of line.includes('\t') ? line.split('\t') : [line]) {
        const cell = { text: printed.slice(0, room).trim(), left: edge(), right: edge() };
        if (cell.text) cells.push(cell);
        room = Math.max(room - printed.length - 1, 0);
      }
      return rowOf(place, cells);
    })
    .filter((line) => line.text !== '');
}

/** Takes in a line that is level with the row. Pieces that nearly touch are one cell. */
function merged(row: Row, line: Row): Row {
  const cells: Cell[] = [];
  for (const cell of row.cells.concat(line.cells).sort((a, b) => a.left - b.left)) {
    const last = cells.at(-1);
    if (last && cell.left - last.right < (row.bottom - row.top) / 2) {
      last.text += ` ${cell.text}`;
      last.right = Math.max(last.right, cell.right);
    } else cells.push(cell);
  }
  const firstLine = Math.min(row.firstLine, line.firstLine);
  return rowOf({ ...row, firstLine, lastLine: Math.max(row.lastLine, line.lastLine) }, cells);
}

const middleOf = ({ top, bottom }: Box): number => (top + bottom) / 2;

function topToBottom(lines: Row[]): Row[] {
  const rows: Row[] = [];
  for (const line of lines.toSorted((a, b) => middleOf(a) - middleOf(b))) {
    const last = rows.at(-1);
    const isLevel = last && middleOf(line) - middleOf(last) <= (line.bottom - line.top) * MAX_SLIP;
    if (isLevel && last.text.length + line.text.length < MAX_ROW_LENGTH)
      rows[rows.length - 1] = merged(last, line);
    else rows.push(line);
  }
  return rows;
}

/** A page's rows in reading order: a list for each column of text. */
export function columnsOf(page: TextPage): Row[][] {
  const lines = linesOf(page);
  const prose = lines.filter((line) => line.text.length >= MIN_PROSE_LENGTH);
  const isRight = (line: Row): boolean => line.left >= page.width * 0.48;
  const left = prose.filter((line) => line.right <= page.width * 0.52).length;
  const right = prose.filter(isRight).length;
  const isSplit = Math.min(left, right) >= MIN_COLUMN_LINES && left + right >= prose.length * 0.9;
  if (!isSplit) return [topToBottom(lines)];
  return [lines.filter((line) => !isRight(line)), lines.filter(isRight)].map(topToBottom);
}
