import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../database/schema';
import { allOf } from './conditions';
import { asLookup, countInSample, inAnyOrder, rowsToWalk, tryWalking, type Matching } from './walk';

async function countRows(db: Db, rows: RawBuilder<unknown>, most: number | null): Promise<number> {
  const counted = await sql<{ count: number }>`
    select count(*) from (${rows} limit ${most}) as matches`.execute(db);
  return counted.rows[0]?.count ?? 0;
}

/** Stops at `most`, unless that is null. */
export async function countUpTo(db: Db, matching: Matching, most: number | null): Promise<number> {
  const { table, filters, keyword } = matching;
  const matchesIn = (source: RawBuilder<unknown>): RawBuilder<unknown> =>
    sql`select from ${source} as ${sql.table(table)} where ${allOf(filters, keyword)}`;
  const lookUp = async (): Promise<RawBuilder<unknown>> =>
    sql`select from ${sql.table(table)} where ${await asLookup(matching)}`;
  if (!keyword || most === null) return countRows(db, await lookUp(), most);

  const walk = inAnyOrder(matching);
  const foundInSample = await countInSample(db, matching);
  const rows = rowsToWalk(matching, { wanted: most, foundInSample, task: 'count' });
  const count = (records: RawBuilder<unknown>): Promise<number> =>
    countRows(db, matchesIn(records), most);
  const walked = await tryWalking(db, walk, rows, count, (found) => found === most);
  if (walked !== undefined) return walked;
  // Knowing of the limit, the planner would read row after row, and not use the word index.
  return countRows(db, sql`with found as materialized (${await lookUp()}) select from found`, most);
}
