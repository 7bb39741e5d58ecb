import type { TargetType } from '@leads/contract/catalogue/vocabulary';
import type { Box } from '@leads/contract/geography/bounding-box';
import { pointsPerDegreeOfLongitude, stretchAt } from '@leads/contract/map/projection';
import type { MarkersRequest, Viewport } from '@leads/contract/map/routes';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../database/schema';
import { allOf, type Condition } from '../search/conditions';
import { inBox } from '../search/geography';
import { MARKER_SPACING, type Cluster } from './clusters';

export const tables = { project: 'projects', company: 'companies' } as const;

/** In degrees, largest first: the squares for which the database keeps counts. */
const SUMMED_SIZES = [1 / 2, 1 / 16];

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

/** Each match in a box, as a count of one with its bounds. */
function records(kind: TargetType, matching: Condition, box: Condition): RawBuilder<unknown> {
  return sql`select 1 as count, lat as south, lon as west, lat as north, lon as east
    from ${sql.table(tables[kind])} where ${allOf(box, matching)}`;
}

/** The summed squares that lie wholly in a box, and the records in the four strips around them. */
function squaresAndStrips(
  kind: TargetType,
  matching: Condition,
  box: Box,
  size: number,
): RawBuilder<unknown>[] {
  const [bottom, left] = [Math.ceil(box.south / size), Math.ceil(box.west / size)];
  const [top, right] = [Math.floor(box.north / size), Math.floor(box.east / size)];
  if (bottom >= top || left >= right) return [records(kind, matching, inBox(box))];
  const [south, west, north, east] = [bottom * size, left * size, top * size, right * size];
  const strips: Condition[] = [
    sql`${inBox({ ...box, north: south })} and lat < ${south}`,
    inBox({ ...box, south: north }),
    sql`${inBox({ ...box, south, north, east: west })} and lat < ${north} and lon < ${west}`,
    sql`${inBox({ ...box, south, north, west: east })} and lat < ${north}`,
  ];
  return [
    sql`select count, south, west, north, east from ${sql.table(`${tables[kind]}_cells`)}
      where size = ${size} and cell_row >= ${bottom} and cell_row < ${top}
        and cell_column >= ${left} and cell_column < ${right} and ${matching}`,
    ...strips.map((strip) => records(kind, matching, strip)),
  ];
}

function splitAtAntimeridian(box: Box): Box[] {
  if (box.west <= box.east) return [box];
  return [
    { ...box, east: 180 },
    { ...box, west: -180 },
  ];
}

/** The summed squares know only a project's stage and a company's type. */
function isSummed({ query, filters }: MarkersRequest): boolean {
  const { stage, companyType, near, ...others } = filters;
  const isUnset = (value: unknown): boolean =>
    value === undefined || (Array.isArray(value) && value.length === 0);
  return query.trim() === '' && Object.values(others).every(isUnset);
}

/** The matches in a viewport, counted by the cells of a grid. */
export async function countCells(
  db: Db,
  kind: TargetType,
  matching: Condition,
  request: MarkersRequest,
): Promise<Cluster[]> {
  const { viewport } = request;
  const { width, height } = cellSize(viewport);
  const size = isSummed(request) && SUMMED_SIZES.find((one) => one <= Math.min(width, height));
  const parts = splitAtAntimeridian(viewport).flatMap((box) =>
    size ? squaresAndStrips(kind, matching, box, size) : records(kind, matching, inBox(box)),
  );
  const { rows } = await sql<Box & { count: number }>`
    select sum(count) as count,
      min(south) as south, min(west) as west, max(north) as north, max(east) as east
    from (${sql.join(parts, sql` union all `)}) as parts
    group by floor(south / ${height}), floor(west / ${width})`.execute(db);
  return rows.map(({ count, ...bounds }) => ({
    lat: (bounds.south + bounds.north) / 2,
    lon: (bounds.west + bounds.east) / 2,
    projects: kind === 'project' ? count : 0,
    companies: kind === 'company' ? count : 0,
    bounds,
  }));
}
