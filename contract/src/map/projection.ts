import { toRadians, type Point } from '../geography/distance';

const WORLD_POINTS_AT_ZOOM_0 = 512;
/** Web Mercator ends here. */
const LAST_LATITUDE = 85.0511;

export function pointsPerDegreeOfLongitude(zoom: number): number {
  return (WORLD_POINTS_AT_ZOOM_0 * 2 ** zoom) / 360;
}

/** How much larger than at the equator the map draws things at a latitude. */
export function stretchAt(lat: number): number {
  return 1 / Math.cos(toRadians(Math.min(LAST_LATITUDE, Math.abs(lat))));
}

/** A position on the map, in points east and north of where the equator meets the meridian. */
export function project({ lat, lon }: Point, zoom: number): { x: number; y: number } {
  const scale = pointsPerDegreeOfLongitude(zoom);
  const mercator = Math.sign(lat) * Math.acosh(stretchAt(lat));
  return { x: lon * scale, y: (mercator / toRadians(1)) * scale };
}
