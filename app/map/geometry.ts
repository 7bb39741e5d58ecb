import type { Box } from '@leads/contract/geography/bounding-box';
import { EARTH_RADIUS_METERS, toRadians, type Point } from '@leads/contract/geography/distance';
import type { FeatureCollection, Geometry } from 'geojson';
import { MAX_ZOOM, type Circle, type MapEvent, type Scene } from './scene';

export type LonLat = [lon: number, lat: number];

const CIRCLE_CORNERS = 128;

const clamp = (value: number, least: number, most: number): number =>
  Math.min(most, Math.max(least, value));
const wrap = (lon: number): number => lon - Math.round(lon / 360) * 360;

export const toLonLat = ({ lat, lon }: Point): LonLat => [lon, lat];

/** Maps take a box across the antimeridian as one that runs on past 180. */
export function corners({ south, west, north, east }: Box): [southwest: LonLat, northeast: LonLat] {
  return [
    [west, south],
    [east < west ? east + 360 : east, north],
  ];
}

/** From what a map reports, whose longitudes may lie on another copy of the world. */
export function movedTo(
  [[west = 0, south = 0] = [], [east = 0, north = 0] = []]: number[][],
  [lon = 0, lat = 0]: number[],
  zoom: number,
): MapEvent {
  const sides =
    east - west >= 360 ? { west: -180, east: 180 } : { west: wrap(west), east: wrap(east) };
  const viewport = {
    ...sides,
    south: clamp(south, -90, 90),
    north: clamp(north, -90, 90),
    zoom: clamp(zoom, 0, MAX_ZOOM),
  };
  return { type: 'moved', viewport, centre: { lat, lon: wrap(lon) } };
}

/** Points at the radius by great-circle distance, so the line drawn is the search's own edge. */
export function ring({ centre, radiusMeters }: Circle): LonLat[] {
  const [lat, angle] = [toRadians(centre.lat), radiusMeters / EARTH_RADIUS_METERS];
  return Array.from({ length: CIRCLE_CORNERS + 1 }, (_, corner) => {
    const bearing = (2 * Math.PI * (corner % CIRCLE_CORNERS)) / CIRCLE_CORNERS;
    const sine =
      Math.sin(lat) * Math.cos(angle) + Math.cos(lat) * Math.sin(angle) * Math.cos(bearing);
    const turn = Math.atan2(
      Math.sin(bearing) * Math.sin(angle) * Math.cos(lat),
      Math.cos(angle) - Math.sin(lat) * sine,
    );
    return [centre.lon + turn / toRadians(1), Math.asin(sine) / toRadians(1)];
  });
}

export function collect(geometries: Geometry[]): FeatureCollection {
  return {
    type: 'FeatureCollection',
    features: geometries.map((geometry) => ({ type: 'Feature', properties: {}, geometry })),
  };
}

export function overlayShapes({
  circle,
  spot,
}: Scene): Record<'circle' | 'spot', FeatureCollection> {
  return {
    circle: collect(circle ? [{ type: 'Polygon', coordinates: [ring(circle)] }] : []),
    spot: collect(spot ? [{ type: 'Point', coordinates: toLonLat(spot) }] : []),
  };
}
