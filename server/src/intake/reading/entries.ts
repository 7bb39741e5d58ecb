import { stat } from 'node:fs/promises';
import type { ImportRequest } from '@leads/contract/intake/operator-routes';
import { Refusal } from '../../refusal';
import { BadRecord, quote } from '../bad-record';
import type { Layout } from '../mapping/fields';
import { columnsOf, parseMapping, plainMapping, type Mapping } from '../mapping/mapping';
import { compileMapping } from '../mapping/rows';
import { shapes, tableNames, validate } from '../records';
import type { FirmRecord, RecordOf, TableName } from '../records';
import { countRecords, readRecords } from './bundle';
import { readCsv } from './csv';
import { columnKey, isSpreadsheetError, type Table } from './header';
import { parseLine, readableLines, readLines, tableOf } from './json';
import { cellAt, ITEM_SEPARATOR, refuseMissingColumns, watchIgnoredFields } from './objects';
import { withSheet } from './workbook';

export interface Reading {
  record: RecordOf<TableName>;
  firms?: FirmRecord[];
  /** The record as written, to tell a repeated one from another with the same id. */
  written: string;
}

/** One record of a file, not yet read, so that resuming can skip it cheaply. */
export interface Entry {
  table: TableName;
  row: number;
  progress: number;
  /** About the file as a whole, and so only on the first entry that shows it. */
  warning?: string;
  /** @throws BadRecord */
  read(): Reading;
}

type RecordReader = (table: TableName, given: unknown) => Reading;

function layoutOf(header: string[], mapping: Mapping, mayHaveDecimalCommas = false): Layout {
  const keys = header.map(columnKey);
  const twice = columnsOf(mapping).all.find(
    (name) => keys.indexOf(columnKey(name)) !== keys.lastIndexOf(columnKey(name)),
  );
  if (twice) throw new Refusal('invalid', `The file has two columns named ${quote(twice)}`);
  return {
    positions: new Map(keys.map((key, position) => [key, position])),
    dateOrder: mapping.dateOrder,
    decimalMark: mapping.decimalMark ?? (mayHaveDecimalCommas ? 'either' : undefined),
  };
}

/** Without a mapping, a column that is no field is probably a misspelt one. */
function ignoredColumns(header: string[], mapping: Mapping): string | undefined {
  if (mapping.project !== plainMapping.project) return undefined;
  const known = new Set(['', 'updatedAt', ...columnsOf(mapping).all].map(columnKey));
  const ignored = header.filter((name) => !known.has(columnKey(name)));
  return ignored.length > 0
    ? `These columns were ignored: ${ignored.map(quote).join(', ')}`
    : undefined;
}

async function* tableEntries(
  table: Table,
  mapping: Mapping,
  progress: () => number,
): AsyncGenerator<Entry> {
  const { header, headerRow, rows, mayHaveDecimalCommas } = table;
  const mapRow = compileMapping(mapping, layoutOf(header, mapping, mayHaveDecimalCommas));
  let warning = ignoredColumns(header, mapping);
  let row = headerRow;
  for await (const cells of rows) {
    row += 1;
    if (cells.every((cell) => String(cell).trim() === '' || isSpreadsheetError(cell))) continue;
    const read = (): Reading => {
      table.refuseBroken?.(cells);
      return { ...mapRow(cells), written: cells.join('\t') };
    };
    yield { table: 'projects', row, progress: progress(), warning, read };
    warning = undefined;
  }
}

const readOwnShape: RecordReader = (table, given) => ({
  record: validate(shapes[table], given),
  written: JSON.stringify(given),
});

function mappedObjects(mapping: Mapping): RecordReader {
  const header = [
    ...new Map(columnsOf(mapping).all.map((name) => [columnKey(name), name])).values(),
  ];
  const layout = { ...layoutOf(header, mapping), itemSeparator: ITEM_SEPARATOR };
  const mapRow = compileMapping(mapping, layout);
  return (table, given) => {
    if (table !== 'projects') throw new BadRecord('A mapping reads only projects');
    return {
      ...mapRow(header.map((column) => cellAt(given, column))),
      written: JSON.stringify(given),
    };
  };
}

function mappingOf({ mapping, encoding, dateOrder, decimalMark }: ImportRequest): Mapping {
  const own = mapping ? parseMapping(mapping) : plainMapping;
  return {
    ...own,
    encoding: encoding ?? own.encoding,
    dateOrder: dateOrder ?? own.dateOrder,
    decimalMark: decimalMark ?? own.decimalMark,
  };
}

/** @throws Refusal when the file as a whole cannot be read any further. */
export async function* readEntries(path: string, request: ImportRequest): AsyncGenerator<Entry> {
  const mapping = mappingOf(request);
  const { needed } = columnsOf(mapping);
  const readRecord = request.mapping ? mappedObjects(mapping) : readOwnShape;
  const ignoredFields = request.mapping ? () => undefined : watchIgnoredFields();
  const { size } = await stat(path);
  let bytesRead = 0;
  const source = { path, encoding: mapping.encoding, records: mapping.records };
  const file = { ...source, onBytes: (count: number) => void (bytesRead += count) };

  if (request.format === 'csv') {
    yield* tableEntries(await readCsv(file, needed), mapping, () => bytesRead / size);
  } else if (request.format === 'xlsx') {
    const wanted = { columns: needed, sheetName: mapping.sheet };
    yield* withSheet(path, wanted, (sheet, progress) => tableEntries(sheet, mapping, progress));
  } else if (request.format === 'jsonl') {
    if (request.mapping) await refuseMissingColumns(readableLines(source), needed);
    let row = 0;
    // An unreadable line is reported under the table of the one before it.
    let table: TableName = 'projects';
    for await (const line of readLines(file)) {
      row += 1;
      if (!line.trim()) continue;
      let read: Entry['read'];
      let warning: string | undefined;
      try {
        const given = parseLine(line);
        const own: TableName = request.mapping ? table : tableOf(given);
        read = () => readRecord(own, given);
        warning = ignoredFields(own, given);
        table = own;
      } catch (error) {
        read = () => {
          throw error;
        };
      }
      yield { table, row, progress: bytesRead / size, warning, read };
    }
  } else {
    const counts = await countRecords(file);
    if (request.mapping) await refuseMissingColumns(readRecords(file, 'projects'), needed);
    const total = [...counts.values()].reduce((sum, count) => sum + count, 0);
    let done = 0;
    for (const table of tableNames.filter((name) => counts.has(name))) {
      let row = 0;
      for await (const given of readRecords(file, table)) {
        row += 1;
        done += 1;
        const warning = ignoredFields(table, given);
        yield { table, row, progress: done / total, warning, read: () => readRecord(table, given) };
      }
    }
  }
}
