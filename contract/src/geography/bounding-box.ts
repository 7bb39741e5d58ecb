import { EARTH_RADIUS_METERS, toRadians, type Point } from './distance';

/** `west` is greater than `east` when the box crosses the antimeridian. */
export interface Box {
  south: number;
  west: number;
  north: number;
  east: number;
}

const toDegrees = (radians: number): number => (radians * 180) / Math.PI;

/** The smallest box that holds a circle. */
export function boundingBox({ lat, lon }: Point, radiusMeters: number): Box {
  const angle = radiusMeters / EARTH_RADIUS_METERS;
  const south = Math.max(-90, lat - toDegrees(angle));
  const north = Math.min(90, lat + toDegrees(angle));
  if (south === -90 || north === 90) return { south, north, west: -180, east: 180 };

  const reach = toDegrees(Math.asin(Math.min(1, Math.sin(angle) / Math.cos(toRadians(lat)))));
  const [west, east] = [lon - reach, lon + reach];
  return {
    south,
    north,
    west: west <= -180 ? west + 360 : west,
    east: east >= 180 ? east - 360 : east,
  };
}
