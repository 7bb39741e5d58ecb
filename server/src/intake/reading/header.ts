import { Refusal } from '../../refusal';
import { quote } from '../bad-record';

/** A workbook's numbers stay numbers, so that no decimal mark can misread them. */
export type Cell = string | number;

/** A workbook's times have no zone, and are fractions of a day: 14:00 may come as 13:59:59.999. */
function wallClock(date: Date): string {
  const rounded = new Date(Math.round(date.getTime() / 1000) * 1000);
  return rounded.toJSON()?.replace('.000Z', '') ?? String(date);
}

export function toCell(value: unknown): Cell {
  if (typeof value === 'string' || typeof value === 'number') return value;
  if (value instanceof Date) return wallClock(value);
  return value == null ? '' : JSON.stringify(value);
}

/** Stands for a formula that a program wrote, and no spreadsheet has worked out since. */
export const UNCALCULATED = '#UNCALCULATED!';
const ERROR = /^#(?:(?:DIV\/0|NULL|NUM|REF|VALUE|SPILL|CALC|ERROR)!|NAME\?|#{2,})$/;

export function isSpreadsheetError(cell: Cell): boolean {
  return typeof cell === 'string' && cell[0] === '#' && (cell === UNCALCULATED || ERROR.test(cell));
}

export interface Table {
  header: string[];
  /** The header's row, from 1. */
  headerRow: number;
  /** Every row below the header, empty ones too. */
  rows: AsyncIterable<Cell[]>;
  /** @throws BadRecord when a row was not parted into cells as its writer meant. */
  refuseBroken?(cells: Cell[]): void;
  /** Semicolons part the cells where a comma is the decimal mark. */
  mayHaveDecimalCommas?: boolean;
}

export const ROWS_ABOVE_HEADER = 50;

/** One key for "Bid Date", "bid_date" and "bidDate". */
export function columnKey(name: string): string {
  return name
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s_.-]+/g, '');
}

export interface HeaderMatch {
  header: string[];
  headerRow: number;
  missing: string[];
}

/** The row that holds most of the columns, since a title or notes may stand above it. */
export function matchHeader(rows: Cell[][], columns: string[]): HeaderMatch {
  let best: HeaderMatch = { header: [], headerRow: 0, missing: columns };
  for (const [index, cells] of rows.slice(0, ROWS_ABOVE_HEADER).entries()) {
    const header = cells.map((cell) => String(cell).trim());
    const keys = new Set(header.map(columnKey));
    const missing = columns.filter((column) => !keys.has(columnKey(column)));
    const match = { header, headerRow: index + 1, missing };
    if (missing.length < best.missing.length || !best.header.some(Boolean)) best = match;
  }
  return best;
}

/** Of several ways to read a file, the first that has every column. */
export function chooseReading<Reading extends HeaderMatch>(readings: Reading[]): Reading {
  const [best] = readings.toSorted((a, b) => a.missing.length - b.missing.length);
  if (!best?.header.some(Boolean)) throw new Refusal('invalid', 'The file is empty');
  if (best.missing.length === 0) return best;
  const advice = best.header.join().includes('\0')
    ? 'It looks like UTF-16 text: save it as UTF-8, or pass --encoding utf-16'
    : `Check the headers, or choose a --mapping that fits them. Row ${best.headerRow} has ${best.header.slice(0, 40).map(quote).join(', ')}`;
  throw new Refusal(
    'invalid',
    `The file has no column named ${best.missing.map(quote).join(', ')}. ${advice}`,
  );
}
