import { stage as anyStage } from '@leads/contract/catalogue/vocabulary';
import { boundingBox, type Box } from '@leads/contract/geography/bounding-box';
import type { SearchFilters } from '@leads/contract/search/request';
import { sql } from 'kysely';
import { allOf, type Condition } from './conditions';

/** Filters as the word index holds them, so that it passes over projects without reading their rows. */
export interface Facets {
  /** Holds for every project that the filters leave, and maybe for some more. */
  condition: Condition;
  /** A guess at how much of the catalogue it leaves. */
  share: number;
}

/** Must stay the expression of `projects_search_idx`. */
const indexed = sql`array[stage, region, building_type,
  (floor(lat)::int * 1000 + floor(lon)::int)::text]`;

/** The index tests every value for each project, so a longer list costs more than it saves. */
const MOST_VALUES = 30;

function wholeDegrees(from: number, to: number): number[] {
  const first = Math.floor(from);
  return Array.from({ length: Math.floor(to) - first + 1 }, (_, offset) => first + offset);
}

/** None for a box that is too large, or crosses the antimeridian. */
function squaresOf({ south, west, north, east }: Box): string[] {
  if (west > east || (north - south) * (east - west) > MOST_VALUES) return [];
  return wholeDegrees(south, north).flatMap((lat) =>
    wholeDegrees(west, east).map((lon) => String(lat * 1000 + lon)),
  );
}

export function projectFacets(filters: SearchFilters, viewport?: Box): Facets {
  const { stage = [], region = [], buildingType = [], near, radiusMeters } = filters;
  const box = near && radiusMeters ? boundingBox(near, radiusMeters + 1) : viewport;
  const chosen = [
    { values: stage, among: anyStage.options.length },
    { values: region, among: 15 },
    { values: buildingType, among: 8 },
    { values: box ? squaresOf(box) : [], among: 100 },
  ].filter(({ values }) => values.length > 0 && values.length <= MOST_VALUES);
  return {
    condition: allOf(...chosen.map(({ values }) => sql<boolean>`${indexed} && ${values}::text[]`)),
    share: chosen.reduce(
      (share, { values, among }) => share * Math.min(1, values.length / among),
      1,
    ),
  };
}
