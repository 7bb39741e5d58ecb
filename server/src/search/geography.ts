import { boundingBox, type Box } from '@leads/contract/geography/bounding-box';
import { EARTH_RADIUS_METERS, toRadians, type Point } from '@leads/contract/geography/distance';
import { sql, type RawBuilder } from 'kysely';

/** Absorbs rounding, so that a point exactly on the radius is inside it. */
const TOLERANCE_METERS = 1e-6;

/** The contract's `distanceMeters`, in SQL. Null for a record with no position. */
export function distanceFrom({ lat, lon }: Point): RawBuilder<number> {
  const haversine = sql`sin(radians(lat - ${lat}) / 2) ^ 2
    + ${Math.cos(toRadians(lat))} * cos(radians(lat)) * sin(radians(lon - ${lon}) / 2) ^ 2`;
  return sql`(case when lat is not null
    then ${2 * EARTH_RADIUS_METERS} * asin(sqrt(least(1, ${haversine}))) end)`;
}

export function inBox({ south, north, west, east }: Box): RawBuilder<boolean> {
  const joint = west <= east ? sql`and` : sql`or`;
  return sql`lat between ${south} and ${north} and (lon >= ${west} ${joint} lon <= ${east})`;
}

/** The box lets the index on position do most of the work. */
export function within(centre: Point, radiusMeters: number): RawBuilder<boolean> {
  const radius = radiusMeters + TOLERANCE_METERS;
  return sql`${inBox(boundingBox(centre, radius))} and ${distanceFrom(centre)} <= ${radius}`;
}
