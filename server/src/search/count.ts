import { sql } from 'kysely';
import type { Db } from '../database/schema';
import { allOf, type Condition } from './conditions';

/** Stops at `most`, unless that is null. */
export async function countUpTo(
  db: Db,
  table: 'projects' | 'companies',
  { filters, keyword }: { filters: Condition; keyword?: Condition },
  most: number | null,
): Promise<number> {
  // Knowing of the limit, the planner would read row after row for a word, and not use its index.
  const { rows } = await sql<{ count: number }>`
    with matches as ${keyword ? sql`` : sql`not`} materialized (
      select from ${sql.table(table)} where ${allOf(filters, keyword)})
    select count(*) from (select from matches limit ${most}) as counted`.execute(db);
  return rows[0]?.count ?? 0;
}
