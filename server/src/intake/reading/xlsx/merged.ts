import { Refusal } from '../../../refusal';
import type { Cell } from '../header';
import { columnOf } from './cells';
import type { Package } from './package';

/** For each row that has cells reaching down from it, their columns and last rows. */
type TallCells = Map<number, { column: number; lastRow: number }[]>;

const MERGED = /<(?:\w+:)?mergeCell ref="([A-Z]{1,3})(\d+):[A-Z]+(\d+)"/g;
const LONGEST_TAG = 100;
const MAX_TALL_CELLS = 500_000;

/** They are listed after the rows. Searching the text spares parsing a large sheet twice. */
async function findTallCells(zip: Package, part: string): Promise<TallCells> {
  const tall: TallCells = new Map();
  let [unfinished, count] = ['', 0];
  for await (const piece of zip.text(part)) {
    const text = unfinished + piece.text;
    const end = text.lastIndexOf('>') + 1;
    unfinished = text.slice(end).slice(-LONGEST_TAG);
    if (!text.includes('mergeCell')) continue;
    for (const [, letters = '', first, last] of text.slice(0, end).matchAll(MERGED)) {
      if (first === last) continue;
      if ((count += 1) > MAX_TALL_CELLS)
        throw new Refusal('too_large', 'A sheet may have at most 500,000 cells merged downwards');
      const starting = tall.get(Number(first)) ?? [];
      starting.push({ column: columnOf(letters), lastRow: Number(last) });
      tall.set(Number(first), starting);
    }
  }
  return tall;
}

/** The rows below the header. A cell merged down several is stored in the first, and meant for all. */
export async function* withMergedCells(
  zip: Package,
  { part, headerRow }: { part: string; headerRow: number },
  rows: AsyncIterable<Cell[]>,
): AsyncGenerator<Cell[]> {
  const tall = await findTallCells(zip, part);
  const reaching = new Map<number, { value: Cell; lastRow: number }>();
  let row = 0;
  for await (const cells of rows) {
    if ((row += 1) <= headerRow) continue;
    for (const [column, { value, lastRow }] of reaching) {
      if (lastRow < row) reaching.delete(column);
      else if (cells.length > 0) {
        while (cells.length < column) cells.push('');
        cells[column] = value;
      }
    }
    for (const { column, lastRow } of tall.get(row) ?? [])
      reaching.set(column, { value: cells[column] ?? '', lastRow });
    yield cells;
  }
}
