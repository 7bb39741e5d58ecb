import { EARTH_RADIUS_METERS, type Point } from '@leads/contract/geography/distance';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../database/schema';
import { allOf, oneOf, rowByRow, type Condition } from './conditions';
import { hasDocuments, phraseCondition } from './document-conditions';
import { firstPagesWith } from './evidence';
import { within } from './geography';
import {
  asLookup,
  countInSample,
  firstOf,
  keysOf,
  remaining,
  rowsToWalk,
  sampleOf,
  sorted,
  tryWalking,
  type Walk,
} from './walk';

export interface Scan extends Walk {
  /** What a project's documents must say. It is not among `filters`. */
  phrase?: string;
  limit: number;
}

export interface ScannedRow {
  id: string;
  /** The row's keys and id. */
  position: unknown[];
}

const TRIES_PER_PHRASE_ROW = 4;
const PROJECTS_TRIED_AT_ONCE = 28;
const FIRST_RING_METERS = 400;
const MOST_RING_GROWTH = 6;
const HALF_WAY_ROUND_METERS = Math.PI * EARTH_RADIUS_METERS;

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

async function sortMatches(db: Db, scan: Scan, where?: Condition): Promise<ScannedRow[]> {
  // "offset 0" keeps the planner from going back to the sort's index.
  const matches = sql`(select * from ${sql.table(scan.table)} where ${await asLookup(scan)} offset 0)`;
  return firstRows(db, scan, matches, allOf(remaining(scan), where));
}

async function scanBySample(db: Db, scan: Scan): Promise<ScannedRow[]> {
  const { filters, keyword, limit } = scan;
  const find = (records: RawBuilder<unknown>): Promise<ScannedRow[]> =>
    firstRows(db, scan, records, allOf(filters, keyword));
  const isFull = (rows: ScannedRow[]): boolean => rows.length === limit;
  const sampled = await find(sampleOf(scan, 'sort'));
  if (isFull(sampled)) return sampled;
  const most = rowsToWalk(scan, { wanted: limit, foundInSample: sampled.length, task: 'sort' });
  return (await tryWalking(db, scan, most, find, isFull)) ?? sortMatches(db, scan);
}

/** Looks in ever wider rings, so that a dense city is not sorted whole for its nearest few. */
async function scanOutward(db: Db, scan: Scan, centre: Point): Promise<ScannedRow[]> {
  const { filters, keyword, limit, radiusMeters = HALF_WAY_ROUND_METERS } = scan;
  if (keyword) {
    const foundInSample = await countInSample(db, scan);
    const isCommon = rowsToWalk(scan, { wanted: limit, foundInSample, task: 'sort' });
    if (!isCommon) return sortMatches(db, scan, sql`lat is not null`);
  }
  // From its index, each ring would collect all of a common word's matches.
  const matches = allOf(filters, rowByRow(keyword), remaining(scan));
  const start = Number(scan.after?.[0] ?? 0);
  for (let width = FIRST_RING_METERS; ;) {
    const ring = Math.min(start + width, radiusMeters);
    const where = allOf(within(centre, ring), oneOf('stage', scan.stages), matches);
    const rows = await firstRows(db, scan, sql.table(scan.table), where);
    if (rows.length === limit || ring === radiusMeters) return rows;
    // Wide enough for twice the rows wanted, if they lie as densely further out.
    width *= Math.min(Math.sqrt((2 * limit) / rows.length), MOST_RING_GROWTH);
  }
}

function scanRecords(db: Db, scan: Scan): Promise<ScannedRow[]> {
  const { stretch, filters, keyword, radiusMeters } = scan;
  if (stretch.centre) return scanOutward(db, scan, stretch.centre);
  if (stretch.source) {
    return firstRows(db, scan, stretch.source, allOf(filters, keyword, remaining(scan)));
  }
  // The planner misjudges a circle too, since it takes latitude and longitude for unrelated.
  if (keyword || radiusMeters) return scanBySample(db, scan);
  return firstRows(db, scan, firstOf(scan, filters, scan.limit), allOf());
}

/** A common phrase is on too many pages to check them all, so try the first projects in order. */
async function scanForPhrase(db: Db, scan: Scan, phrase: string): Promise<ScannedRow[]> {
  const { filters, limit } = scan;
  const most = limit * TRIES_PER_PHRASE_ROW;
  const candidates = await scanRecords(db, {
    ...scan,
    filters: allOf(filters, hasDocuments),
    limit: most,
  });
  const found: ScannedRow[] = [];
  let tried = 0;
  while (tried < candidates.length && found.length < limit) {
    const next = candidates.slice(tried, tried + PROJECTS_TRIED_AT_ONCE);
    const having = new Set(
      (await firstPagesWith(db, next, phrase)).map(({ projectId }) => projectId),
    );
    found.push(...next.filter(({ id }) => having.has(id)));
    tried += next.length;
    if (found.length * TRIES_PER_PHRASE_ROW < tried) break;
  }
  const hasTriedAll = tried === candidates.length && tried < most;
  if (found.length >= limit || hasTriedAll) return found.slice(0, limit);
  return scanRecords(db, { ...scan, filters: allOf(filters, phraseCondition(phrase)) });
}

/** The first rows of one stretch of an order. */
export function scanStretch(db: Db, scan: Scan): Promise<ScannedRow[]> {
  return scan.phrase ? scanForPhrase(db, scan, scan.phrase) : scanRecords(db, scan);
}
