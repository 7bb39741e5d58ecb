import { readFile } from 'node:fs/promises';
import { limits } from '@leads/contract/limits';
import { Unzip, UnzipInflate, unzipSync } from 'fflate';
import readWorkbook, { type Sheet } from 'read-excel-file/node';
import { Refusal } from '../../refusal';
import { quote } from '../bad-record';
import { chooseReading, columnKey, matchHeader, type Cell, type Table } from './header';

/** Small, since a slice can unpack to a thousand times its size. */
const SLICE_BYTES = 16 * 1024;

/** The workbook's reader holds all that it unpacks, whatever size the archive claims. */
function refuseUnderstated(zip: Buffer, claimedBytes: number): void {
  let bytes = 0;
  const unzip = new Unzip((entry) => {
    entry.ondata = (_error, chunk) => void (bytes += chunk?.length ?? 0);
    entry.start();
  });
  unzip.register(UnzipInflate);
  for (let from = 0; from < zip.length; from += SLICE_BYTES) {
    unzip.push(zip.subarray(from, from + SLICE_BYTES));
    if (bytes > claimedBytes) {
      throw new Refusal('invalid', 'The workbook unpacks to more than it says. Save it again');
    }
  }
}

function refuseOversized(zip: Buffer): void {
  let bytes = 0;
  unzipSync(zip, {
    filter({ originalSize }) {
      bytes += originalSize;
      return false;
    },
  });
  if (bytes <= limits.unpackedWorkbookBytes) return refuseUnderstated(zip, bytes);
  const gigabytes = limits.unpackedWorkbookBytes / 2 ** 30;
  throw new Refusal('too_large', `A workbook may unpack to at most ${gigabytes} GB`);
}

async function readSheets(path: string): Promise<Sheet[]> {
  const zip = await readFile(path);
  try {
    refuseOversized(zip);
    return await readWorkbook(zip);
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw new Refusal(
      'invalid',
      'The file is not an XLSX workbook, or is damaged or protected by a password. Save it again as XLSX or CSV',
    );
  }
}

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

const listNames = (sheets: { sheet: string }[]): string =>
  sheets.map(({ sheet }) => quote(sheet)).join(', ');

function sheetsNamed(sheets: Sheet[], start: string | undefined): Sheet[] {
  if (start === undefined || sheets.length === 1) return sheets;
  const exact = sheets.filter(({ sheet }) => columnKey(sheet) === columnKey(start));
  if (exact.length > 0) return exact;
  const named = sheets.filter(({ sheet }) => columnKey(sheet).startsWith(columnKey(start)));
  if (named.length > 0) return named;
  throw new Refusal(
    'invalid',
    `No sheet's name starts with ${quote(start)}. The sheets are ${listNames(sheets)}`,
  );
}

/** Reads the one sheet that has the columns, among those whose name starts with `sheetName`. */
export async function readSheet(
  path: string,
  columns: string[],
  sheetName: string | undefined,
): Promise<Table & { rows: Cell[][] }> {
  const readings = sheetsNamed(await readSheets(path), sheetName).map(({ sheet, data }) => {
    const rows = data.map((row) => row.map(toCell));
    return { sheet, rows, ...matchHeader(rows, columns) };
  });
  const fitting = readings.filter(({ missing }) => missing.length === 0);
  if (fitting.length > 1) {
    throw new Refusal(
      'invalid',
      `Several sheets have the columns: ${listNames(fitting)}. Name one as a mapping's sheet, or save it on its own`,
    );
  }
  const { header, headerRow, rows } = chooseReading(readings);
  return { header, headerRow, rows: rows.slice(headerRow) };
}
