import { decode } from '@googlemaps/polyline-codec';
import basemap from '@leads/places/basemap';
import type { Feature, FeatureCollection } from 'geojson';
import type {
  FilterSpecification,
  LayerSpecification,
  LineLayerSpecification,
  StyleSpecification,
} from 'maplibre-gl';
import type { Colors } from '../src/ui/theme';
import { collect } from './geometry';

const CREDIT = 'Natural Earth, US Census, GeoNames (CC BY 4.0)';
/** The outlines hold no more detail than this, so closer views reuse its tiles. */
const FINEST_ZOOM = 9;

const path = (encoded: string): number[][] => decode(encoded, basemap.decimals);
const areas = (polygons: string[][]): FeatureCollection =>
  collect(polygons.map((rings) => ({ type: 'Polygon', coordinates: rings.map(path) })));
const lines = (encoded: string[]): FeatureCollection =>
  collect([{ type: 'MultiLineString', coordinates: encoded.map(path) }]);

const WORLD = [
  [-180, -90],
  [180, -90],
  [180, 90],
  [-180, 90],
  [-180, -90],
];

/** In the land's source, so that the two arrive together. Until then all is land, and no pin is at sea. */
const sea: Feature = {
  type: 'Feature',
  properties: { isSea: true },
  geometry: { type: 'Polygon', coordinates: [WORLD] },
};
const IS_LAND: FilterSpecification = ['!', ['has', 'isSea']];

const shapes = {
  land: {
    type: 'FeatureCollection',
    features: [sea, ...areas(basemap.land).features],
  } satisfies FeatureCollection,
  lakes: areas(basemap.lakes),
  rivers: lines(basemap.rivers),
  counties: lines(basemap.counties),
  regions: lines(basemap.regions),
  countries: lines(basemap.countries),
  regionNames: {
    type: 'FeatureCollection',
    features: basemap.regionNames.map(({ name, position }) => ({
      type: 'Feature',
      properties: { name },
      geometry: { type: 'Point', coordinates: position },
    })),
  } satisfies FeatureCollection,
  towns: collect([]),
};

function line(
  source: keyof typeof shapes,
  paint: LineLayerSpecification['paint'],
  minzoom = 0,
): LineLayerSpecification {
  return {
    id: `${source}-line`,
    type: 'line',
    source,
    minzoom,
    layout: { 'line-join': 'round' },
    paint,
  };
}

function names(colors: Colors): LayerSpecification[] {
  const halo = { 'text-halo-color': colors.ground, 'text-halo-width': 1.5 };
  return [
    {
      id: 'towns',
      type: 'symbol',
      source: 'towns',
      layout: {
        'text-field': ['get', 'name'],
        'text-font': [
          'step',
          ['get', 'population'],
          ['literal', ['SourceSans']],
          100_000,
          ['literal', ['SourceSansSemiBold']],
        ],
        'text-size': ['step', ['get', 'population'], 12, 20_000, 13, 500_000, 14],
        'text-padding': 12,
        // A pin placed by its town stands on the town's own point.
        'text-anchor': 'top',
        'text-offset': ['step', ['zoom'], ['literal', [0, -0.6]], 6, ['literal', [0, 1.2]]],
        'symbol-sort-key': ['-', ['get', 'population']],
      },
      paint: {
        ...halo,
        'text-color': ['step', ['get', 'population'], colors.quietInk, 100_000, colors.ink],
      },
    },
    {
      id: 'regionNames',
      type: 'symbol',
      source: 'regionNames',
      minzoom: 3.5,
      maxzoom: 7,
      layout: {
        'text-field': ['get', 'name'],
        'text-font': ['SourceSansSemiBold'],
        'text-size': 11,
        'text-transform': 'uppercase',
        'text-letter-spacing': 0.15,
        'text-max-width': 7,
      },
      paint: { ...halo, 'text-color': colors.edge },
    },
  ];
}

/** The map that needs no network. With no `glyphs`, its names are set in the page's own fonts. */
export function outlineStyle(colors: Colors): StyleSpecification {
  const source = (data: FeatureCollection) => ({
    type: 'geojson' as const,
    data,
    maxzoom: FINEST_ZOOM,
    attribution: CREDIT,
  });
  const shore = { 'line-color': colors.shore, 'line-width': 0.8 };
  return {
    version: 8,
    sources: Object.fromEntries(Object.entries(shapes).map(([id, data]) => [id, source(data)])),
    layers: [
      { id: 'ground', type: 'background', paint: { 'background-color': colors.land } },
      {
        id: 'sea',
        type: 'fill',
        source: 'land',
        filter: ['has', 'isSea'],
        paint: { 'fill-color': colors.water, 'fill-antialias': false },
      },
      {
        id: 'land',
        type: 'fill',
        source: 'land',
        filter: IS_LAND,
        paint: { 'fill-color': colors.land },
      },
      { ...line('land', shore), filter: IS_LAND },
      line('counties', { 'line-color': colors.rule }, 5.5),
      line('rivers', shore, 4),
      { id: 'lakes', type: 'fill', source: 'lakes', paint: { 'fill-color': colors.water } },
      line('lakes', shore, 3),
      line('regions', {
        'line-color': colors.edge,
        'line-width': ['interpolate', ['linear'], ['zoom'], 2, 0.3, 8, 1],
      }),
      line('countries', { 'line-color': colors.edge, 'line-width': 1.2 }),
      ...names(colors),
    ],
  };
}
