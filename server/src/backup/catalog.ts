import { sql } from 'kysely';
import { MIGRATION_TABLE } from '../database/migrate';
import type { Db } from '../database/schema';

// Asked of the database itself, so that no new table can be left out of a backup.

export interface Column {
  name: string;
  type: string;
}

export interface Table {
  name: string;
  columns: Column[];
}

export async function listTables(db: Db): Promise<Table[]> {
  const { rows } = await sql<Table>`
    select relname as name,
      json_agg(json_build_object('name', attname, 'type', format_type(atttypid, atttypmod))
        order by attnum) as columns
    from pg_class join pg_attribute on attrelid = pg_class.oid
    where relnamespace = current_schema()::regnamespace and relkind in ('r', 'p')
      and not relispartition and relname <> ${MIGRATION_TABLE}
      and not exists (select from pg_depend where objid = pg_class.oid and deptype = 'e')
      and attnum > 0 and not attisdropped and attgenerated = ''
    group by relname order by relname`.execute(db);
  return rows;
}

export function columnNames(tables: Table[]): Record<string, string[]> {
  return Object.fromEntries(
    tables.map(({ name, columns }) => [name, columns.map((column) => column.name)]),
  );
}

export async function readSequences(db: Db): Promise<Record<string, string>> {
  const { rows } = await sql<{ name: string; last: string }>`
    select sequencename as name, last_value::text as last from pg_sequences
    where schemaname = current_schema() and last_value is not null`.execute(db);
  return Object.fromEntries(rows.map(({ name, last }) => [name, last]));
}

/** Makes a transaction write values as any Postgres reads them, and lets it take its time. */
export async function prepareForCopying(tx: Db): Promise<void> {
  await sql`
    set local timezone = 'UTC'; set local datestyle = 'ISO'; set local intervalstyle = 'postgres';
    set local extra_float_digits = 3; set local bytea_output = 'hex';
    set local statement_timeout = 0; set local idle_in_transaction_session_timeout = 0`.execute(tx);
}

/**
 * Lets `load` fill the tables in any order, and without their triggers. Putting the foreign keys
 * back checks every row.
 */
export async function withLooseTables(
  tx: Db,
  tables: Table[],
  load: () => Promise<void>,
): Promise<void> {
  const { rows: keys } = await sql<{ owner: string; name: string; definition: string }>`
    select conrelid::regclass::text as owner, conname as name, pg_get_constraintdef(oid) as definition
    from pg_constraint
    where contype = 'f' and conparentid = 0 and connamespace = current_schema()::regnamespace`.execute(
    tx,
  );
  for (const { owner, name } of keys)
    await sql`alter table ${sql.raw(owner)} drop constraint ${sql.id(name)}`.execute(tx);
  for (const { name } of tables)
    await sql`alter table ${sql.id(name)} disable trigger user`.execute(tx);

  await load();

  for (const { name } of tables)
    await sql`alter table ${sql.id(name)} enable trigger user`.execute(tx);
  for (const { owner, name, definition } of keys) {
    const key = sql`${sql.id(name)} ${sql.raw(definition)}`;
    await sql`alter table ${sql.raw(owner)} add constraint ${key}`.execute(tx);
  }
}
