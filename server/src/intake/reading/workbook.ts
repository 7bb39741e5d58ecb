import { Refusal } from '../../refusal';
import { quote } from '../bad-record';
import { chooseReading, columnKey, matchHeader, ROWS_ABOVE_HEADER } from './header';
import type { Cell, HeaderMatch, Table } from './header';
import { loadStrings, readRows, type Workbook } from './xlsx/cells';
import { readContents } from './xlsx/contents';
import { withMergedCells } from './xlsx/merged';
import { openPackage } from './xlsx/package';
import { createStringTable } from './xlsx/string-table';

type Sheet = Workbook['sheets'][number];

const listNames = (sheets: Sheet[]): string => sheets.map(({ sheet }) => quote(sheet)).join(', ');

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

async function chooseSheet(
  workbook: Workbook,
  columns: string[],
  sheetName: string | undefined,
): Promise<Sheet & HeaderMatch> {
  const readings = [];
  for (const sheet of sheetsNamed(workbook.sheets, sheetName)) {
    const start: Cell[][] = [];
    for await (const cells of readRows(workbook, sheet.part)) {
      if (start.push(cells) === ROWS_ABOVE_HEADER) break;
    }
    readings.push({ ...sheet, ...matchHeader(start, columns) });
  }
  const fitting = readings.filter(({ missing }) => missing.length === 0);
  if (fitting.length > 1) {
    throw new Refusal(
      'invalid',
      `Several sheets have the columns: ${listNames(fitting)}. Name one as a mapping's sheet, or save it on its own`,
    );
  }
  return chooseReading(readings);
}

/** Gives `use` the one sheet that has the columns, among those whose name starts with `sheetName`. */
export async function* withSheet<Item>(
  path: string,
  { columns, sheetName }: { columns: string[]; sheetName: string | undefined },
  use: (table: Table, progress: () => number) => AsyncIterable<Item>,
): AsyncGenerator<Item> {
  const zip = await openPackage(path);
  const strings = createStringTable();
  try {
    const workbook = { ...(await readContents(zip)), zip, strings };
    await loadStrings(workbook);
    const { part, header, headerRow } = await chooseSheet(workbook, columns, sheetName);
    let progress = 0;
    const stored = readRows(workbook, part, (share) => (progress = share));
    const rows = withMergedCells(zip, { part, headerRow }, stored);
    yield* use({ header, headerRow, rows }, () => progress);
  } finally {
    strings.close();
    zip.close();
  }
}
