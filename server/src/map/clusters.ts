import { limits } from '@leads/contract/limits';
import { project } from '@leads/contract/map/projection';
import type { Marker } from '@leads/contract/map/routes';

export type Cluster = Omit<Marker, 'record'>;

/** The room that a thumb needs, in points. */
export const MARKER_SPACING = 48;

export const countOf = ({ projects, companies }: Cluster): number => projects + companies;

/** Stays where the first is, which keeps the spacing, and puts it among its records. */
function absorb(first: Cluster, { projects, companies, bounds }: Cluster): Cluster {
  return {
    ...first,
    projects: first.projects + projects,
    companies: first.companies + companies,
    bounds: {
      south: Math.min(first.bounds.south, bounds.south),
      west: Math.min(first.bounds.west, bounds.west),
      north: Math.max(first.bounds.north, bounds.north),
      east: Math.max(first.bounds.east, bounds.east),
    },
  };
}

/** Nothing if more than the limit remain. */
function spaceOut(cells: Cluster[], zoom: number, spacing: number): Cluster[] | undefined {
  const placed: { x: number; y: number; cluster: Cluster }[] = [];
  for (const cell of cells) {
    const { x, y } = project(cell, zoom);
    const host = placed.find(
      (other) => Math.abs(other.x - x) < spacing && Math.abs(other.y - y) < spacing,
    );
    if (host) host.cluster = absorb(host.cluster, cell);
    else if (placed.push({ x, y, cluster: cell }) > limits.mapMarkers) return undefined;
  }
  return placed.map(({ cluster }) => cluster);
}

/** Joins smaller cells to larger ones until none overlap and no more than the limit remain. */
export function clusterCells(cells: Cluster[], zoom: number): Cluster[] {
  const largestFirst = cells.toSorted(
    (a, b) => countOf(b) - countOf(a) || b.lat - a.lat || a.lon - b.lon,
  );
  for (let spacing = MARKER_SPACING; ; spacing *= 1.5) {
    const clusters = spaceOut(largestFirst, zoom, spacing);
    if (clusters) return clusters;
  }
}
