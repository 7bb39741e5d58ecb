import { sql } from 'kysely';
import type { Db } from '../database/schema';
import type { Condition } from './conditions';

/** Stops at `most`, unless that is null. */
export async function countUpTo(
  db: Db,
  table: 'projects' | 'companies',
  where: Condition,
  most: number | null,
): Promise<number> {
  const { rows } = await sql<{ count: number }>`
    select count(*) from (
      select from ${sql.table(table)} where ${where} limit ${most}
    ) as matches`.execute(db);
  return rows[0]?.count ?? 0;
}
