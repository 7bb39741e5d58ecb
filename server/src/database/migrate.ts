import { Migrator, sql, type Migration } from 'kysely';
import { accounts } from './migrations/010-accounts';
import { catalogue } from './migrations/020-catalogue';
import { search } from './migrations/025-search';
import { documents } from './migrations/030-documents';
import { intake } from './migrations/040-intake';
import { activity } from './migrations/050-activity';
import { notifications } from './migrations/060-notifications';
import { standing } from './migrations/070-standing';
import type { Db } from './schema';

/** A released script never changes. Its key is its place in the order. */
const scripts: Record<string, string> = {
  '010-accounts': accounts,
  '020-catalogue': catalogue,
  '025-search': search,
  '030-documents': documents,
  '040-intake': intake,
  '050-activity': activity,
  '060-notifications': notifications,
  '070-standing': standing,
};

const migrations = Object.fromEntries(
  Object.entries(scripts).map(([name, script]): [string, Migration] => [
    name,
    { up: async (db) => void (await sql.raw(script).execute(db)) },
  ]),
);

export async function migrate(db: Db): Promise<void> {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}
