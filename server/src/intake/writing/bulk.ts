import { sql, type Insertable, type RawBuilder, type Updateable } from 'kysely';
import type { Db, Tables } from '../../database/schema';

// Rows travel as one JSON parameter: building and parsing thousands of parameters is far slower.
// Every row of a call must have the same fields.

const snakeCase = (name: string): string =>
  name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);

function asTable(table: string, rows: object[], fields: string[]): RawBuilder<unknown> {
  const columns = fields.map((field) => [field, snakeCase(field)] as const);
  // V8 turns an object that gains this many fields one by one into a slow dictionary.
  const blank = Object.fromEntries(columns.map(([, column]) => [column, null]));
  const renamed = rows.map((row) => {
    const copy: Record<string, unknown> = { ...blank };
    for (const [field, column] of columns) copy[column] = (row as typeof copy)[field];
    return copy;
  });
  return sql`json_populate_recordset(null::${sql.table(table)}, ${JSON.stringify(renamed)}::text::json) as given`;
}

const list = (fields: string[], table?: string): RawBuilder<unknown> =>
  sql.join(fields.map((field) => sql.ref(table ? `${table}.${field}` : field)));

/** An insert of at least one row. */
export function insertion<Name extends keyof Tables>(
  table: Name,
  rows: Insertable<Tables[Name]>[],
): RawBuilder<unknown> {
  const fields = Object.keys(rows[0] ?? {});
  return sql`insert into ${sql.table(table)} (${list(fields)})
    select ${list(fields)} from ${asTable(table, rows, fields)}`;
}

/** With a `key`, a row that has it already is overwritten. */
export async function insertAll<Name extends keyof Tables>(
  db: Db,
  table: Name,
  rows: Insertable<Tables[Name]>[],
  key?: (keyof Tables[Name] & string)[],
): Promise<void> {
  if (!rows[0]) return;
  const others = Object.keys(rows[0]).filter((field) => !key?.some((part) => part === field));
  const onConflict = key
    ? sql`on conflict (${list(key)}) do update set (${list(others)}) = row(${list(others, 'excluded')})`
    : sql``;
  await sql`${insertion(table, rows)} ${onConflict}`.execute(db);
}

export async function updateAll<Name extends 'projects' | 'companies'>(
  db: Db,
  table: Name,
  rows: (Updateable<Tables[Name]> & { id: string })[],
): Promise<void> {
  if (!rows[0]) return;
  const fields = Object.keys(rows[0]);
  const changing = fields.filter((field) => field !== 'id');
  await sql`update ${sql.table(table)} as known set (${list(changing)}) = row(${list(changing, 'given')})
    from ${asTable(table, rows, fields)}
    where known.id = given.id and ${isAmong(
      'known.id',
      rows.map(({ id }) => id),
    )}`.execute(db);
}

export function isAmong(column: string, values: string[]): RawBuilder<boolean> {
  return sql<boolean>`${sql.ref(column)} = any(${[...new Set(values)]}::text[])`;
}

export function byId<Row extends { id: string }>(rows: Row[]): Map<string, Row> {
  return new Map(rows.map((row) => [row.id, row]));
}
