import { EARTH_RADIUS_METERS, type Point } from '@leads/contract/geography/distance';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../database/schema';
import { allOf, type Condition } from './conditions';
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
  /** The one filter that has an index in sort order. */
  stage?: Condition;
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

const WINDOW_ROWS = 4000;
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
  { stretch, limit }: Scan,
  source: RawBuilder<unknown>,
  where: Condition,
): Promise<ScannedRow[]> {
  const columns = keysOf(stretch).map((key, index) => sql`${key} as ${sql.ref(`key${index}`)}`);
  const { rows } = await sql<Record<string, unknown>>`
    select ${sql.join(columns)} from ${source} as candidates
    where ${where} order by ${sorted(stretch)} limit ${limit}`.execute(db);
  return rows.map(Object.values).map((position) => ({ id: position.at(-1) as string, position }));
}

/**
 * A common word is found fastest by walking the sort's index, and a rare one through the word
 * index. The planner often cannot tell which it has, so walk a little way, then use the words.
 */
async function scanForKeyword(db: Db, scan: Scan): Promise<ScannedRow[]> {
  const { stretch, filters, keyword, stage, limit } = scan;
  const table = sql.table(scan.table);
  const window = sql`(select * from ${table} where ${allOf(remaining(scan), stage)}
    order by ${sorted(stretch)} limit ${WINDOW_ROWS})`;
  const rows = await firstRows(db, scan, window, allOf(filters, keyword));
  if (rows.length === limit) return rows;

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
  if (keyword && !stretch.source) return scanForKeyword(db, scan);
  const where = allOf(filters, keyword, remaining(scan));
  return firstRows(db, scan, stretch.source ?? sql.table(scan.table), where);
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
