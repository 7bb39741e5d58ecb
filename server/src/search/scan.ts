import { EARTH_RADIUS_METERS, type Point } from '@leads/contract/geography/distance';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../database/schema';
import { allOf, oneOf, type Condition } from './conditions';
import { hasDocuments, phraseCondition } from './document-conditions';
import { firstPagesWith } from './evidence';
import { within } from './geography';
import type { Stretch } from './orders';

export interface Scan {
  table: 'projects' | 'companies';
  stretch: Stretch;
  filters: Condition;
  keyword?: Condition;
  /** What a project's documents must say. It is not among `filters`. */
  phrase?: string;
  /** Among `filters` too. Indexes hold the projects of one stage, or region and stage, in order. */
  stages?: string[];
  region?: Condition;
  radiusMeters?: number;
  /** The keys and id of the last row already shown. */
  after?: unknown[];
  limit: number;
}

export interface ScannedRow {
  id: string;
  /** The row's keys and id. */
  position: unknown[];
}

const SAMPLE_ROWS = 600;
/** At a million records, a word that needs a longer walk is found sooner through the word index. */
const LONGEST_WALK_ROWS = 8000;
const TRIES_PER_PHRASE_ROW = 4;
const FIRST_RING_METERS = 400;
const HALF_WAY_ROUND_METERS = Math.PI * EARTH_RADIUS_METERS;

function keysOf({ keys }: Stretch): RawBuilder<unknown>[] {
  return [...keys.map(({ value }) => value), sql`id`];
}

function sorted(stretch: Stretch): RawBuilder<unknown> {
  return sql.join(keysOf(stretch).map((key) => sql`${key} ${sql.raw(stretch.direction)}`));
}

function remaining({ stretch, after }: Scan): Condition {
  const beyond = stretch.direction === 'asc' ? sql`>` : sql`<`;
  return allOf(
    stretch.where,
    after && sql`(${sql.join(keysOf(stretch))}) ${beyond} (${sql.join(after)})`,
  );
}

async function firstRows(
  db: Db,
  { table, stretch, limit }: Scan,
  source: RawBuilder<unknown>,
  where: Condition,
): Promise<ScannedRow[]> {
  const columns = keysOf(stretch).map((key, index) => sql`${key} as ${sql.ref(`key${index}`)}`);
  const { rows } = await sql<Record<string, unknown>>`
    select ${sql.join(columns)} from ${source} as ${sql.table(table)}
    where ${where} order by ${sorted(stretch)} limit ${limit}`.execute(db);
  return rows.map(Object.values).map((position) => ({ id: position.at(-1) as string, position }));
}

/** The first `most` records in order. One walk for each stage passes over no record of another. */
function walk(scan: Scan, where: Condition, most: number): RawBuilder<unknown> {
  const { table, stretch, stages } = scan;
  const first = sql`order by ${sorted(stretch)} limit ${most}`;
  const hasIndex = stretch.isIndexedByStage && stages?.length;
  const parts = hasIndex ? [...new Set(stages)].map((one) => [one]) : [stages];
  const walks = parts.map(
    (part) => sql`(select * from ${sql.table(table)}
      where ${allOf(oneOf('stage', part), remaining(scan), where)} ${first})`,
  );
  return sql`(select * from (${sql.join(walks, sql` union all `)}) as walks ${first})`;
}

/**
 * A common word is found fastest by walking the sort's index, and a rare one through the word
 * index. The planner often cannot tell which it has, so a short walk finds out.
 */
async function scanForKeyword(db: Db, scan: Scan): Promise<ScannedRow[]> {
  const { filters, keyword, region, limit } = scan;
  const table = sql.table(scan.table);
  const among = (most: number): Promise<ScannedRow[]> =>
    firstRows(db, scan, walk(scan, allOf(region), most), allOf(filters, keyword));
  const sampled = await among(SAMPLE_ROWS);
  if (sampled.length === limit) return sampled;
  if ((sampled.length / SAMPLE_ROWS) * LONGEST_WALK_ROWS >= limit) {
    const rows = await among(2 * LONGEST_WALK_ROWS);
    if (rows.length === limit) return rows;
  }

  // "offset 0" keeps the planner from going back to the sort's index.
  const matches = sql`(select * from ${table} where ${allOf(filters, keyword)} offset 0)`;
  return firstRows(db, scan, matches, remaining(scan));
}

/** Looks in ever wider rings, so that a dense city is not sorted whole for its nearest few. */
async function scanOutward(db: Db, scan: Scan, centre: Point): Promise<ScannedRow[]> {
  const { filters, keyword, limit, radiusMeters = HALF_WAY_ROUND_METERS } = scan;
  const start = Number(scan.after?.[0] ?? 0);
  for (let width = FIRST_RING_METERS; ; width *= 4) {
    const ring = Math.min(start + width, radiusMeters);
    const where = allOf(within(centre, ring), filters, keyword, remaining(scan));
    const rows = await firstRows(db, scan, sql.table(scan.table), where);
    if (rows.length === limit || ring === radiusMeters) return rows;
  }
}

function scanRecords(db: Db, scan: Scan): Promise<ScannedRow[]> {
  const { stretch, filters, keyword } = scan;
  if (stretch.centre) return scanOutward(db, scan, stretch.centre);
  if (stretch.source) {
    return firstRows(db, scan, stretch.source, allOf(filters, keyword, remaining(scan)));
  }
  if (keyword) return scanForKeyword(db, scan);
  return firstRows(db, scan, walk(scan, filters, scan.limit), allOf());
}

/** A common phrase is on too many pages to check them all, so try the first projects in order. */
async function scanForPhrase(db: Db, scan: Scan, phrase: string): Promise<ScannedRow[]> {
  const { filters, limit } = scan;
  const tries = limit * TRIES_PER_PHRASE_ROW;
  const tried = await scanRecords(db, {
    ...scan,
    filters: allOf(filters, hasDocuments),
    limit: tries,
  });
  const found = new Set(
    (await firstPagesWith(db, tried, phrase)).map(({ projectId }) => projectId),
  );
  if (found.size >= limit || tried.length < tries) {
    return tried.filter(({ id }) => found.has(id)).slice(0, limit);
  }
  return scanRecords(db, { ...scan, filters: allOf(filters, phraseCondition(phrase)) });
}

/** The first rows of one stretch of an order. */
export function scanStretch(db: Db, scan: Scan): Promise<ScannedRow[]> {
  return scan.phrase ? scanForPhrase(db, scan, scan.phrase) : scanRecords(db, scan);
}
