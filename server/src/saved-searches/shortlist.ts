import { boundingBox } from '@leads/contract/geography/bounding-box';
import { distanceMeters, type Point } from '@leads/contract/geography/distance';
import type { SearchDefinition } from '@leads/contract/saved-searches/definition';

/** Enough of a record to rule out most alerts. A company has no stage or building type. */
export interface Outline {
  stage?: string;
  buildingType?: string | null;
  region: string | null;
  lat: number | null;
  lon: number | null;
}

/** Leaves a point on the very edge for the search's own condition to decide. */
const MARGIN_METERS = 1;

function allows(wanted: string[] | undefined, value: string | null | undefined): boolean {
  return !wanted?.length || value === undefined || (value !== null && wanted.includes(value));
}

function isWithin(centre: Point, radiusMeters: number): (outline: Outline) => boolean {
  const { south, north } = boundingBox(centre, radiusMeters);
  return ({ lat, lon }) =>
    lat !== null &&
    lon !== null &&
    lat >= south &&
    lat <= north &&
    distanceMeters(centre, { lat, lon }) <= radiusMeters;
}

/** False only if the search can find none of these records, so that it need not be run. */
export function mayFindAny({ filters, near }: SearchDefinition, outlines: Outline[]): boolean {
  const { region, stage, buildingType, radiusMeters } = filters;
  const isNear =
    near && near !== 'me' && radiusMeters
      ? isWithin(near, radiusMeters + MARGIN_METERS)
      : () => true;
  return outlines.some(
    (outline) =>
      isNear(outline) &&
      allows(region, outline.region) &&
      allows(stage, outline.stage) &&
      allows(buildingType, outline.buildingType),
  );
}
