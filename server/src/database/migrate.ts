import { sql } from 'kysely';
import { Refusal } from '../refusal';
import { accounts } from './migrations/010-accounts';
import { catalogue } from './migrations/020-catalogue';
import { search } from './migrations/025-search';
import { map } from './migrations/027-map';
import { documents } from './migrations/030-documents';
import { intake } from './migrations/040-intake';
import { activity } from './migrations/050-activity';
import { notifications } from './migrations/060-notifications';
import { standing } from './migrations/070-standing';
import { curation } from './migrations/080-curation';
import type { Db } from './schema';

/** A released script never changes. Its key is its place in the order. */
const scripts: Record<string, string> = {
  '010-accounts': accounts,
  '020-catalogue': catalogue,
  '025-search': search,
  '027-map': map,
  '030-documents': documents,
  '040-intake': intake,
  '050-activity': activity,
  '060-notifications': notifications,
  '070-standing': standing,
  '080-curation': curation,
};

export const MIGRATION_TABLE = 'kysely_migration';
const migrationTable = sql.table(MIGRATION_TABLE);

export function newerRelease(what: string): Refusal {
  return new Refusal(
    'conflict',
    `${what} was written by a newer release. Nothing was changed: use that release or a later one.`,
  );
}

export function refuseUnknownMigrations(what: string, names: string[]): void {
  if (!names.every((name) => Object.hasOwn(scripts, name))) throw newerRelease(what);
}

export async function appliedMigrations(db: Db): Promise<string[]> {
  const table = await sql`select where to_regclass(${MIGRATION_TABLE}) is not null`.execute(db);
  if (table.rows.length === 0) return [];
  const { rows } = await sql<{ name: string }>`select name from ${migrationTable}`.execute(db);
  return rows.map(({ name }) => name).sort();
}

/**
 * Applies those of `wanted` that are due, in the caller's transaction, which Kysely's migrator
 * cannot do and a restore needs. Other processes wait at the lock, and then find nothing due.
 */
export async function migrate(tx: Db, wanted = Object.keys(scripts)): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtext(${MIGRATION_TABLE}), 0)`.execute(tx);
  const applied = await appliedMigrations(tx);
  refuseUnknownMigrations('This database', applied);
  for (const [name, script] of Object.entries(scripts)) {
    if (applied.includes(name) || !wanted.includes(name)) continue;
    await sql`create table if not exists ${migrationTable} (
      name text primary key, timestamp text not null)`.execute(tx);
    await sql.raw(script).execute(tx);
    await sql`insert into ${migrationTable} values (${name}, now())`.execute(tx);
  }
}
