import { Refusal } from '../../refusal';
import { BadRecord, quote } from '../bad-record';
import { shapes, type TableName } from '../records';
import { columnKey, toCell, type Cell } from './header';

// JSON objects as the rows of a table, whose columns are paths such as "location.latitude".

/** Stands between an array's items in a cell. ASCII keeps the character for this. */
export const ITEM_SEPARATOR = '\x1f';

const isObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null;

function keyNamed(name: string, object: object): string | undefined {
  if (Object.hasOwn(object, name)) return name;
  const wanted = columnKey(name);
  return Object.keys(object).find((key) => columnKey(key) === wanted);
}

/** A path leads through every item of an array, unless it picks one by number. */
function valuesAt(value: unknown, steps: string[]): unknown[] {
  if (Array.isArray(value) && !/^\d+$/.test(steps[0] ?? '')) {
    if (value.length === 0) return [null];
    return value.flatMap((item: unknown) => (Array.isArray(item) ? [item] : valuesAt(item, steps)));
  }
  if (steps.length === 0 || value === null) return [value];
  if (!isObject(value)) return [];
  // An item that is an array stays whole, or a line's second point would pass for a latitude.
  if (Array.isArray(value) && steps.length === 1) return value.slice(Number(steps[0])).slice(0, 1);
  // A key may hold dots of its own, as "Est. cost" does.
  for (let taken = steps.length; taken > 0; taken--) {
    const key = keyNamed(steps.slice(0, taken).join('.'), value);
    if (key !== undefined) return valuesAt(value[key], steps.slice(taken));
  }
  return [];
}

export function cellAt(record: unknown, column: string): Cell {
  const values = valuesAt(record, column.split('.'));
  const nested = values.find(isObject);
  const [part] = Object.keys(nested ?? {});
  if (part) throw new BadRecord(`Name a part of it, like ${quote(`${column}.${part}`)}`, column);
  const cells = values.filter((value) => !isObject(value)).map(toCell);
  return cells.length > 1 ? cells.join(ITEM_SEPARATOR) : (cells[0] ?? '');
}

const LISTED_COLUMNS = 40;

function columnsIn(record: unknown): string[] {
  return Object.entries(isObject(record) ? record : {}).flatMap(([key, value]) =>
    isObject(value) ? Object.keys(value).map((part) => `${key}.${part}`) : key,
  );
}

/** Publishers leave out blank values, so a column is missing only if no record has it. */
export async function refuseMissingColumns(
  records: AsyncIterable<unknown>,
  columns: string[],
): Promise<void> {
  let missing = columns;
  let first: unknown;
  for await (const record of records) {
    first ??= record;
    missing = missing.filter((column) => valuesAt(record, column.split('.')).length === 0);
    if (missing.length === 0) return;
  }
  if (first === undefined) return;
  const present = columnsIn(first).slice(0, LISTED_COLUMNS);
  throw new Refusal(
    'invalid',
    `No record has ${missing.map(quote).join(', ')}. Correct the mapping, or mark the column optional. The first record has ${present.map(quote).join(', ')}`,
  );
}

/** A record may carry these, but the server sets them or has used them already. */
const PASSED_OVER = ['table', 'id', 'updatedAt', 'pageCount', 'indexed'];
const MAX_IGNORED_FIELDS = 100;

/** Names each key that is no field, and so probably a misspelt one, the first time that it is met. */
export function watchIgnoredFields(): (table: TableName, record: unknown) => string | undefined {
  const named = new Set<string>();
  return (table, record) => {
    if (!isObject(record) || Array.isArray(record)) return undefined;
    const ignored = [];
    for (const key in record) {
      if (key in shapes[table].fields || PASSED_OVER.includes(key)) continue;
      if (named.has(`${table}.${key}`) || named.size === MAX_IGNORED_FIELDS) continue;
      named.add(`${table}.${key}`);
      ignored.push(quote(key));
    }
    return ignored.length > 0 ? `These fields were ignored: ${ignored.join(', ')}` : undefined;
  };
}
