import type { TargetSummary } from '@leads/contract/catalogue/target';
import type { TargetType } from '@leads/contract/catalogue/vocabulary';
import type { Point } from '@leads/contract/geography/distance';
import type { Marker, MarkersRequest } from '@leads/contract/map/routes';
import { sql } from 'kysely';
import { findSummaries } from '../catalogue/summaries';
import type { Context } from '../context';
import type { Db } from '../database/schema';
import { allOf, keywordCondition, rowByRow, type Condition } from '../search/conditions';
import { withStandings } from '../search/leading-sections';
import { filterCondition } from '../search/matching';
import { lookUpWords } from '../search/word-index';
import { countCells, tables } from './cells';
import { clusterCells, countOf } from './clusters';

const keyOf = ({ lat, lon }: { lat: number | null; lon: number | null }): string => `${lat},${lon}`;

/** Apart from the counting, which without ids can be done from the index on position alone. */
async function recordsAt(
  db: Db,
  kind: TargetType,
  matching: Condition,
  points: Point[],
): Promise<TargetSummary[]> {
  if (points.length === 0) return [];
  const [lats, lons] = [points.map(({ lat }) => lat), points.map(({ lon }) => lon)];
  const { rows } = await sql<{ id: string }>`
    select id from unnest(${lats}::float8[], ${lons}::float8[]) as pins (lat, lon)
    join ${sql.table(tables[kind])} using (lat, lon) where ${matching}`.execute(db);
  const ids = rows.map(({ id }) => id);
  return [...(await findSummaries(db, kind, ids)).values()];
}

export async function findMarkers(
  { db, clock }: Context,
  teamId: string,
  request: MarkersRequest,
): Promise<Marker[]> {
  const { query, filters, viewport } = request;
  const kinds = [...new Set(request.kinds)];
  const standpoint = { teamId, now: clock.now() };
  const keyword = keywordCondition(query);
  const matching = (kind: TargetType, words: Condition | undefined): Condition =>
    allOf(filterCondition(kind, filters, standpoint), words);

  const cells = await Promise.all(
    kinds.map(async (kind) => {
      const words = keyword && (await lookUpWords(db, kind, request).condition());
      return countCells(db, kind, matching(kind, words), request);
    }),
  );
  const clusters = clusterCells(cells.flat(), viewport.zoom);
  const pins = clusters.filter((cluster) => countOf(cluster) === 1);
  const records = await Promise.all(
    kinds.map((kind) =>
      recordsAt(
        db,
        kind,
        matching(kind, rowByRow(keyword)),
        pins.filter((pin) => pin[tables[kind]] === 1),
      ),
    ),
  );
  const leads = await withStandings(db, records.flat(), standpoint, filters);
  const recordAt = new Map(leads.map((record) => [keyOf(record), record]));
  return clusters.map((cluster) => ({ ...cluster, record: recordAt.get(keyOf(cluster)) ?? null }));
}
