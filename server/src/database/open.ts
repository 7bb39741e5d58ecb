import { join } from 'node:path';
import { CamelCasePlugin, Kysely, PostgresDialect, type PostgresPool } from 'kysely';
import type { Logger } from 'pino';
import { blame, type Settings } from '../settings';
import { openEmbeddedPool } from './embedded-pool';
import { migrate } from './migrate';
import { createNativePool } from './native-pool';
import { queryOnce, type ListeningPool } from './pool';
import type { Db } from './schema';

export interface Database {
  db: Db;
  pool: ListeningPool;
  isEmbedded: boolean;
}

export async function openDatabase(settings: Settings, log: Logger): Promise<Database> {
  const pool = settings.databaseUrl
    ? createNativePool(settings.databaseUrl, log)
    : await openEmbeddedPool(join(settings.dataDir, 'database'), log);
  const db: Db = new Kysely({
    // Kysely's type also names cursors, which we never ask for.
    dialect: new PostgresDialect({ pool: pool as unknown as PostgresPool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  try {
    if (settings.databaseUrl) await queryOnce(pool, 'select').catch(blame('DATABASE_URL'));
    await migrate(db);
  } catch (error) {
    await pool.end();
    throw error;
  }
  return { db, pool, isEmbedded: !settings.databaseUrl };
}
