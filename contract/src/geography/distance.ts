import { z } from 'zod';

export const point = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});
export type Point = z.infer<typeof point>;

/** What a position rests on: the publisher's own coordinates, or a guess from the address. */
export const precision = z.enum(['exact', 'street', 'postal', 'town']);
export type Precision = z.infer<typeof precision>;

export const EARTH_RADIUS_METERS = 6_371_008.8;
export const metersPer = { mi: 1609.344, km: 1000 } as const;
export const radiusChoices = { mi: [5, 10, 25, 50], km: [10, 25, 50, 100] } as const;

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Great-circle distance, by the haversine formula. */
export function distanceMeters(from: Point, to: Point): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lon - from.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(Math.min(1, haversine)));
}
