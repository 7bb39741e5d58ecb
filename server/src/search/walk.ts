import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../database/schema';
import { allOf, oneOf, type Condition } from './conditions';
import { newestFirst, type Stretch } from './orders';

export interface Matching {
  table: 'projects' | 'companies';
  filters: Condition;
  keyword?: Condition;
  /** This and `indexed` are among `filters` too. Indexes hold their records in order. */
  stages?: string[];
  indexed?: Condition;
}

export interface Walk extends Matching {
  stretch: Stretch;
  /** The keys and id of the last row already shown. */
  after?: unknown[];
}

const SAMPLE_ROWS = 600;
const TUNED_FOR_RECORDS = 1_000_000;

export function keysOf({ keys }: Stretch): RawBuilder<unknown>[] {
  return [...keys.map(({ value }) => value), sql`id`];
}

export function sorted(stretch: Stretch): RawBuilder<unknown> {
  return sql.join(keysOf(stretch).map((key) => sql`${key} ${sql.raw(stretch.direction)}`));
}

export function remaining({ stretch, after }: Walk): Condition {
  const beyond = stretch.direction === 'asc' ? sql`>` : sql`<`;
  return allOf(
    stretch.where,
    after && sql`(${sql.join(keysOf(stretch))}) ${beyond} (${sql.join(after)})`,
  );
}

/** The first `most` records in order. One walk for each stage passes over no record of another. */
export function firstOf(
  walk: Walk,
  where: Condition | undefined,
  most: number,
): RawBuilder<unknown> {
  const { table, stretch, stages } = walk;
  const first = sql`order by ${sorted(stretch)} limit ${most}`;
  const hasIndex = stretch.isIndexedByStage && stages?.length;
  const parts = hasIndex ? [...new Set(stages)].map((one) => [one]) : [stages];
  const walks = parts.map(
    (part) => sql`(select * from ${sql.table(table)}
      where ${allOf(oneOf('stage', part), remaining(walk), where)} ${first})`,
  );
  return sql`(select * from (${sql.join(walks, sql` union all `)}) as walks ${first})`;
}

/** The records among which to look for a keyword first, to learn how common it is. */
export function sampleOf(walk: Walk): RawBuilder<unknown> {
  return firstOf(walk, walk.indexed, SAMPLE_ROWS);
}

export function fromNewest(matching: Matching): Walk {
  return { ...matching, stretch: newestFirst(), after: undefined };
}

export async function countInSample(db: Db, walk: Walk): Promise<number> {
  const { table, filters, keyword } = walk;
  const { rows } = await sql<{ count: number }>`
    select count(*) from ${sampleOf(walk)} as ${sql.table(table)}
    where ${allOf(filters, keyword)}`.execute(db);
  return rows[0]?.count ?? 0;
}

/**
 * Enough rows to hold the `wanted` matches, or nothing if the word index is quicker. A walk costs
 * less the commoner a word is, and the index more, and the planner often cannot tell which it has.
 */
export function rowsToWalk(wanted: number, foundInSample: number): number | undefined {
  const expected = (wanted * SAMPLE_ROWS) / foundInSample;
  return expected <= Math.sqrt(wanted * TUNED_FOR_RECORDS) ? Math.ceil(2 * expected) : undefined;
}
