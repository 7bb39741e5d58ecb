import type { Point } from '@leads/contract/geography/distance';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../database/schema';
import { allOf, oneOf, type Condition } from './conditions';
import { within } from './geography';
import { newestFirst, type Stretch } from './orders';
import type { WordLookup } from './word-index';

export interface Matching {
  table: 'projects' | 'companies';
  filters: Condition;
  keyword?: Condition;
  lookup?: WordLookup;
  /** This and `indexed` are among `filters` too. An index leads straight to their records. */
  stages?: string[];
  indexed?: Condition;
  near?: Point;
  radiusMeters?: number;
}

export interface Walk extends Matching {
  stretch: Stretch;
  /** The keys and id of the last row already shown. */
  after?: unknown[];
}

type Task = 'count' | 'sort';

/** The one for sorting stops at a full page, which most words give well before its end. */
const SAMPLE_ROWS = { count: 600, sort: 2000 };
const TUNED_FOR_RECORDS = 1_000_000;
/** In rows walked: to pass an entry of the word index, and then to count or to sort its record. */
const INDEX_COSTS = { pass: 0.1, count: 0.35, sort: 1.2 };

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
  const order = stretch.keys.length > 0 ? sql`order by ${sorted(stretch)}` : sql``;
  const first = sql`${order} limit ${most}`;
  const hasIndex = stretch.isIndexedByStage && stages?.length;
  const parts = hasIndex ? [...new Set(stages)].map((one) => [one]) : [stages];
  const walks = parts.map(
    (part) => sql`(select * from ${sql.table(table)}
      where ${allOf(oneOf('stage', part), remaining(walk), where)} ${first})`,
  );
  return sql`(select * from (${sql.join(walks, sql` union all `)}) as walks ${first})`;
}

/** The records among which to look for a keyword first, to learn how common it is. */
export function sampleOf(walk: Walk, task: Task): RawBuilder<unknown> {
  return firstOf(walk, walk.indexed, SAMPLE_ROWS[task]);
}

/** In whatever order its records are quickest to reach. */
export function inAnyOrder(matching: Matching): Walk {
  const { near, radiusMeters } = matching;
  const walk = { ...matching, stretch: newestFirst(), after: undefined };
  if (!near || !radiusMeters) return walk;
  const indexed = allOf(matching.indexed, within(near, radiusMeters));
  return { ...walk, indexed, stretch: { keys: [], direction: 'asc' } };
}

/** A circle is slow to sample, so the keyword alone is tried on the newest records in its place. */
export async function countInSample(db: Db, matching: Matching): Promise<number> {
  const { table, keyword, near } = matching;
  const walk = inAnyOrder(near ? { table, keyword, filters: allOf() } : matching);
  const { rows } = await sql<{ count: number }>`
    select count(*) from ${sampleOf(walk, 'count')} as ${sql.table(table)}
    where ${allOf(walk.filters, keyword)}`.execute(db);
  return rows[0]?.count ?? 0;
}

/**
 * Enough rows to hold the `wanted` matches, or nothing if the word index is quicker. A walk costs
 * less the commoner a word is, and the index more, and the planner often cannot tell which it has.
 */
export function rowsToWalk(
  { lookup }: Matching,
  { wanted, foundInSample, task }: { wanted: number; foundInSample: number; task: Task },
): number | undefined {
  const frequency = foundInSample / SAMPLE_ROWS[task];
  const expected = wanted / frequency;
  const forEachEntry = INDEX_COSTS.pass + (lookup?.share ?? 1) * INDEX_COSTS[task];
  const isQuicker = expected <= frequency * TUNED_FOR_RECORDS * forEachEntry;
  return isQuicker ? Math.ceil(2 * expected) : undefined;
}

/** All that is asked for, in the form for looking it up and not for walking. */
export async function asLookup({ filters, keyword, lookup }: Matching): Promise<Condition> {
  return allOf(filters, (await lookup?.condition()) ?? keyword);
}

async function hasFewerThan(db: Db, walk: Walk, most: number): Promise<boolean> {
  const { rows } = await sql`
    select from ${firstOf(walk, walk.indexed, most)} as walked offset ${most - 1}`.execute(db);
  return rows.length === 0;
}

/** What `find` makes of a walk that gave all it wanted or reached the end. Otherwise nothing. */
export async function tryWalking<Found>(
  db: Db,
  walk: Walk,
  most: number | undefined,
  find: (records: RawBuilder<unknown>) => Promise<Found>,
  isEnough: (found: Found) => boolean,
): Promise<Found | undefined> {
  if (!most) return undefined;
  const found = await find(firstOf(walk, walk.indexed, most));
  return isEnough(found) || (await hasFewerThan(db, walk, most)) ? found : undefined;
}
