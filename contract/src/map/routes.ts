import { z } from 'zod';
import { route } from '../api/route';
import { targetType } from '../catalogue/vocabulary';
import { point } from '../geography/distance';
import { lead } from '../search/lead';
import { searchRequest } from '../search/request';

const { lat, lon } = point.shape;
/** `west` is greater than `east` when the box crosses the antimeridian. */
const box = z.object({ south: lat, west: lon, north: lat, east: lon });

/** At zoom 0 the world is 512 points wide, and each step doubles it. */
export const viewport = box
  .extend({ zoom: z.number().min(0).max(22) })
  .refine(({ south, north }) => south <= north, 'The south edge is above the north edge');
export type Viewport = z.infer<typeof viewport>;

export const markersRequest = searchRequest
  .pick({ query: true, filters: true })
  .extend({ kinds: z.array(targetType).min(1).max(2), viewport });
export type MarkersRequest = z.infer<typeof markersRequest>;

/** One record, or a cluster of those that would overlap on the screen. */
export const marker = point.extend({
  projects: z.int(),
  companies: z.int(),
  /** Around all that it counts. */
  bounds: box,
  /** Null for a cluster. */
  record: lead.nullable(),
});
export type Marker = z.infer<typeof marker>;

/** Each is null unless the operator has set it. */
export const mapSettings = z.object({
  styleUrl: z.string().nullable(),
  darkStyleUrl: z.string().nullable(),
  mapboxToken: z.string().nullable(),
});
export type MapSettings = z.infer<typeof mapSettings>;

export const mapRoutes = {
  markers: route({
    method: 'POST',
    path: '/map/markers',
    summary: 'At most 500 pins and clusters, which together count every match in a viewport',
    body: markersRequest,
    reply: z.object({ markers: z.array(marker) }),
  }),
  settings: route({
    method: 'GET',
    path: '/map/settings',
    summary: 'Where the map gets its streets, if anywhere',
    reply: mapSettings,
  }),
};
