import { pipeline } from 'node:stream';
import { limits } from '@leads/contract/limits';
import { CsvError, parse, type Options } from 'csv-parse';
import { parse as parseSample } from 'csv-parse/sync';
import { Refusal } from '../../refusal';
import { BadRecord } from '../bad-record';
import { chooseReading, matchHeader, ROWS_ABOVE_HEADER } from './header';
import type { Cell, HeaderMatch, Table } from './header';
import { readText, type TextFile } from './text';

const DELIMITERS = [',', ';', '\t', '|'];

const CUT_SHORT =
  'The file ends in the middle of this row, as a broken download does. If the row is whole, end it with a line break';

const lenient: Options = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  // For inches, as in: 12" pipe
  relax_quotes: true,
  // For a space before a quoted cell, as in: Gym, "Plano, TX"
  ltrim: true,
  max_record_size: limits.listRowBytes,
};

/** @param onCutShort Told of a last row that ends early and with no line break, where no other is short. */
async function* readRows(
  file: TextFile,
  { delimiter, header, headerRow }: HeaderMatch & { delimiter: string },
  onCutShort: (cells: string[]) => void,
): AsyncGenerator<string[]> {
  const parser = parse({ ...lenient, delimiter, from: headerRow + 1 });
  let ending = '';
  async function* text(): AsyncGenerator<string> {
    for await (const chunk of readText(file)) {
      ending = chunk.at(-1) ?? ending;
      yield chunk;
    }
  }
  const isShort = (cells: string[]): boolean => cells.length < header.length && cells.join() !== '';
  let last: string[] | undefined;
  let wereFull: boolean | undefined;
  try {
    // The loop throws whatever the callback is given.
    for await (const cells of pipeline(text(), parser, () => undefined) as AsyncIterable<
      string[]
    >) {
      if (last) {
        wereFull = wereFull !== false && !isShort(last);
        yield last;
      }
      last = cells;
    }
    if (!last) return;
    if (wereFull && isShort(last) && !'\r\n'.includes(ending)) onCutShort(last);
    yield last;
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const cause =
      error.code === 'CSV_MAX_RECORD_SIZE'
        ? `is longer than ${limits.listRowBytes / 2 ** 20} MB, or has a quotation mark that is never closed`
        : 'has a quotation mark that is never closed';
    throw new Refusal('invalid', `Row ${parser.info.records + 1} ${cause}`);
  }
}

function refuseBrokenRow(cells: Cell[], width: number): void {
  if (cells.some((cell) => typeof cell === 'string' && cell[0] === '"' && cell.includes('\n'))) {
    throw new BadRecord('A quotation mark is not closed, so this row runs on into the next ones');
  }
  if (cells.length > width) {
    throw new BadRecord(
      `The row has ${cells.length} cells and the header ${width}. A cell that holds the separator needs quotation marks`,
    );
  }
}

async function readStart({ path, encoding }: TextFile): Promise<string> {
  for await (const chunk of readText({ path, encoding })) return chunk;
  return '';
}

/** The separator is the one under which the wanted columns appear. */
export async function readCsv(file: TextFile, columns: string[]): Promise<Table> {
  const start = await readStart(file);
  const sample = { ...lenient, to: ROWS_ABOVE_HEADER, skip_records_with_error: true };
  const reading = chooseReading(
    DELIMITERS.map((delimiter) => ({
      delimiter,
      ...matchHeader(parseSample(start, { ...sample, delimiter }), columns),
    })),
  );
  const { delimiter, header, headerRow } = reading;
  let cutShort: Cell[] | undefined;
  const rows = readRows(file, reading, (cells) => (cutShort = cells));
  const refuseBroken = (cells: Cell[]): void => {
    if (cells === cutShort) throw new BadRecord(CUT_SHORT);
    refuseBrokenRow(cells, header.length);
  };
  return { header, headerRow, rows, refuseBroken, mayHaveDecimalCommas: delimiter === ';' };
}
