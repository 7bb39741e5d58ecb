import { stringify } from 'csv-stringify/sync';
import type { Column } from './columns';
import type { ExportRow } from './rows';

export function toCsv(columns: Column[], rows: ExportRow[]): string {
  const records = rows.map((row) => columns.map(({ cell }) => cell(row)));
  return stringify([columns.map(({ header }) => header), ...records], {
    // Without it, Excel reads UTF-8 as the system's own code page.
    bom: true,
    record_delimiter: 'windows',
    escape_formulas: true,
    quoted_string: true,
  });
}
