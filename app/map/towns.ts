import basemap from '@leads/places/basemap';
import type { FeatureCollection } from 'geojson';
import type { LngLatBounds } from 'maplibre-gl';

/** More than have room on a screen, so that the map can choose. */
const MOST_NAMES = 160;

const towns = basemap.towns.split('\n').map((line) => {
  const [name, lat, lon, population] = line.split('|');
  return { name, lat: Number(lat), lon: Number(lon), population: Number(population) };
});

/** The largest towns in view, which names a village in Alaska and only cities in New Jersey. */
export function townsIn(bounds: LngLatBounds): FeatureCollection {
  const [south, north, west] = [bounds.getSouth(), bounds.getNorth(), bounds.getWest()];
  const width = bounds.getEast() - west;
  const features = towns
    .filter(({ lat, lon }) => lat > south && lat < north && (lon - west + 720) % 360 < width)
    .slice(0, MOST_NAMES)
    .map(({ lat, lon, ...properties }) => ({
      type: 'Feature' as const,
      properties,
      geometry: { type: 'Point' as const, coordinates: [lon, lat] },
    }));
  return { type: 'FeatureCollection', features };
}
