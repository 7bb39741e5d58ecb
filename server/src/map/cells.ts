import type { TargetType } from '@leads/contract/catalogue/vocabulary';
import type { Box } from '@leads/contract/geography/bounding-box';
import { pointsPerDegreeOfLongitude, stretchAt } from '@leads/contract/map/projection';
import type { Viewport } from '@leads/contract/map/routes';
import { sql } from 'kysely';
import type { Db } from '../database/schema';
import { allOf, type Condition } from '../search/conditions';
import { inBox } from '../search/geography';
import { MARKER_SPACING, type Cluster } from './clusters';

export const tables = { project: 'projects', company: 'companies' } as const;

/** Bounds the work for a viewport that is far too large for its zoom. */
const MOST_CELLS_ACROSS = 64;

/** In degrees. Powers of two, so that panning does not redraw the grid and regroup everything. */
function cellSize({ south, west, north, east, zoom }: Viewport): { width: number; height: number } {
  const width = MARKER_SPACING / pointsPerDegreeOfLongitude(zoom);
  const height = width / stretchAt((south + north) / 2);
  const fit = (wanted: number, span: number): number =>
    2 ** Math.floor(Math.log2(Math.max(wanted, (2 * span) / MOST_CELLS_ACROSS)));
  return {
    width: fit(width, east - west + (west > east ? 360 : 0)),
    height: fit(height, north - south),
  };
}

/** The matches in a viewport, counted by the cells of a grid. */
export async function countCells(
  db: Db,
  kind: TargetType,
  matching: Condition,
  viewport: Viewport,
): Promise<Cluster[]> {
  const { width, height } = cellSize(viewport);
  const { rows } = await sql<Box & { count: number }>`
    select count(*), min(lat) as south, min(lon) as west, max(lat) as north, max(lon) as east
    from ${sql.table(tables[kind])} where ${allOf(inBox(viewport), matching)}
    group by floor(lat / ${height}), floor(lon / ${width})`.execute(db);
  return rows.map(({ count, ...bounds }) => ({
    lat: (bounds.south + bounds.north) / 2,
    lon: (bounds.west + bounds.east) / 2,
    projects: kind === 'project' ? count : 0,
    companies: kind === 'company' ? count : 0,
    bounds,
  }));
}
