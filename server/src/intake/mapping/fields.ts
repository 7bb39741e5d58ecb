import type { Conventions } from '@leads/contract/intake/operator-routes';
import { BadRecord, quote } from '../bad-record';
import { columnKey, isSpreadsheetError, type Cell } from '../reading/header';
import { parseBounds } from './bounds';
import { parseDate, parseTime, timeAfterDate } from './dates';
import type { Rule } from './mapping';
import { parseDegrees, type DecimalMark } from './numbers';

export interface Layout {
  /** Each column's place in a row, by its `columnKey`. */
  positions: Map<string, number>;
  dateOrder: Conventions['dateOrder'];
  decimalMark: DecimalMark | undefined;
  /** Splits every cell, where the file's own form lets one hold several values. */
  itemSeparator?: string;
}

/** A field's values in one row: none if its cell is blank, several if its rule splits the cell. */
export type FieldReader = (cells: Cell[]) => Cell[];

const INVISIBLE = /[\u200b\ufeff]/g;
const ODD_SPACE = /[^\S ]| {2}|[^\x20-\x7e]/;

/** The same text however it was saved. Only a description keeps its lines. */
function tidy(text: string, keepsLines: boolean): string {
  if (!ODD_SPACE.test(text)) return text.trim();
  const plain = text.normalize('NFC').replace(INVISIBLE, '');
  return plain.replace(/\s+/g, (space) => (keepsLines && /[\r\n]/.test(space) ? '\n' : ' ')).trim();
}

const valueKey = (cell: Cell): string => tidy(String(cell), false).toLowerCase();

/** What people and spreadsheets write for "nothing here". */
const PLACEHOLDER =
  /^(?:#?n\/a|n\.a\.|t\.?b\.?[acd]\.?|to be (?:announced|confirmed|determined)|not (?:applicable|available)|unknown|none|null|\$? *[-–—?]+)$/i;
/** What R, pandas and databases write for it. In another case these may be names. */
const MISSING_VALUE = /^(?:NA|<NA>|NaN|nan|NaT|\\N)$/;
/** What databases and spreadsheets give for a date that was never set. */
const NO_DATE = /^(?:1753|1899|1900|9999)-|^1970-01-01/;
/** A row cannot do without these, so they are taken as written. */
const LITERAL_FIELDS = ['id', 'title', 'stage'];

const isPlaceholder = (text: string): boolean => PLACEHOLDER.test(text) || MISSING_VALUE.test(text);

/** Spreadsheets write the code 4893 as 4893.0 or 4,893, and publishers as ="4893" to stop them. */
function asCode(text: string): string {
  if (/^=".*"$/.test(text)) return text.slice(2, -1);
  if (/^\d[.,]\d+e\+\d+$/i.test(text)) {
    throw new BadRecord(
      `${quote(text)} is a code that a spreadsheet has rounded. Import the original file, or format the column as text`,
    );
  }
  const whole = /^(\d+|\d{1,3}(?:,\d{3})+)(?:\.00?)?$/.exec(text)?.[1];
  return whole?.replaceAll(',', '') ?? text;
}

function parserOf(field: string, { unit = 1 }: Rule, layout: Layout): (cell: Cell) => Cell {
  switch (field) {
    case 'valueMin':
    case 'valueMax':
      return (cell) => parseBounds(cell, layout.decimalMark, unit)[field] ?? '';
    case 'lat':
    case 'lon':
      return parseDegrees;
    case 'bidDate':
      return (cell) => {
        const date = parseDate(String(cell), layout.dateOrder);
        return NO_DATE.test(date) ? '' : date;
      };
    case 'bidTime':
      return (cell) => parseTime(String(cell));
    case 'timeAfterDate':
      return (cell) => timeAfterDate(String(cell)) ?? '';
    case 'stage':
      return (cell) => valueKey(cell).replace(/[ -]/, '_').replace('canceled', 'cancelled');
    case 'id':
    case 'key':
    case 'postalCode':
      return (cell) => asCode(String(cell));
    case 'currency':
      return (cell) => String(cell).toUpperCase();
    default:
      return String;
  }
}

/** The cells that a rule names, joined and split as it says. */
function sourceOf(field: string, rule: Rule, { positions, itemSeparator }: Layout): FieldReader {
  const { column = [], join = ' ', constant, split = [], matching } = rule;
  if (constant !== undefined) return () => [constant];
  const places = column.flatMap((name) => positions.get(columnKey(name)) ?? []);
  const separators = itemSeparator ? [itemSeparator, ...split] : split;
  const keepsLines = field === 'description';
  const dropsPlaceholders = !rule.values && !LITERAL_FIELDS.includes(field);
  const isFilled = (part: Cell): boolean =>
    part !== '' && !(dropsPlaceholders && isPlaceholder(String(part).trim()));
  return (cells) => {
    // Before the split too, or "N/A" would name the firms "N" and "A".
    let parts = places.map((place) => cells[place] ?? '').filter(isFilled);
    for (const separator of separators) {
      parts = parts.flatMap<Cell>((part) =>
        typeof part === 'string' ? part.split(separator) : part,
      );
    }
    parts = parts
      .map((part) => (typeof part === 'string' ? tidy(part, keepsLines) : part))
      .filter((part) => isFilled(part) && (matching?.test(String(part)) ?? true));
    return places.length > 1 && parts.length > 1 ? [parts.join(join)] : parts;
  };
}

/** Gives the cell itself, as `unlisted`, where the rule's table lacks it. */
function compileRule(
  field: string,
  rule: Rule,
  layout: Layout,
): (cells: Cell[]) => Cell[] | { unlisted: Cell } {
  const source = sourceOf(field, rule, layout);
  const parse = parserOf(field, rule, layout);
  const unknown = new Set(rule.unknown?.map(valueKey));
  const table = new Map(
    Object.entries(rule.values ?? {}).map(([from, to]) => [valueKey(from), to]),
  );
  const isKnown = (cell: Cell): boolean => unknown.size === 0 || !unknown.has(valueKey(cell));
  return (cells) => {
    const values = [];
    for (const cell of source(cells).filter(isKnown)) {
      if (isSpreadsheetError(cell))
        throw new BadRecord(
          `${quote(cell)} is not a value. Correct the cell in a spreadsheet, and save it again`,
        );
      const value = rule.values ? table.get(valueKey(cell)) : cell;
      if (value === undefined) return { unlisted: cell };
      const parsed = value === '' ? '' : parse(value);
      if (parsed !== '') values.push(parsed);
    }
    // "$0" and "0.00" are as unknown as "0".
    return values.filter(isKnown);
  };
}

export const columnOf = (rule: Rule | undefined): string | undefined => rule?.column?.join(' + ');

export function compileField(field: string, rules: Rule[], layout: Layout): FieldReader {
  const readers = rules.map((rule) => ({
    read: compileRule(field, rule, layout),
    column: columnOf(rule),
  }));
  return (cells) => {
    let doubt: { unlisted: Cell; column?: string } | undefined;
    for (const { read, column } of readers) {
      try {
        const values = read(cells);
        if (!Array.isArray(values)) doubt = { ...values, column };
        else if (values.length > 0) return values;
      } catch (error) {
        throw error instanceof BadRecord ? new BadRecord(error.message, column) : error;
      }
    }
    if (!doubt) return [];
    const message = `${quote(doubt.unlisted)} is not among the mapping's values for ${field}`;
    throw new BadRecord(message, doubt.column);
  };
}
