import type { Units } from '@leads/contract/accounts/account';
import { boundingBox, type Box } from '@leads/contract/geography/bounding-box';
import { distanceMeters, type Point } from '@leads/contract/geography/distance';
import { project } from '@leads/contract/map/projection';
import type { Marker } from '@leads/contract/map/routes';
import { MAX_ZOOM, type Circle, type Pin } from '../../../map/scene';
import { formatCount, plural } from '../../ui/format/count';
import { describeDistance } from '../../ui/format/place';

const NORTH_AMERICA: Box = { south: 24, west: -128, north: 56, east: -66 };
/** Around a single result, so that it is shown among towns. */
const LEAST_EXTENT_METERS = 8000;
/** Records closer than this at the closest zoom would still be one marker. */
const THUMB_POINTS = 48;

export function keyOf({ record, lat, lon }: Marker): string {
  return record ? `${record.kind}:${record.id}` : `${lat},${lon}`;
}

export function describeCluster({ projects, companies }: Marker): string {
  const counts = [
    projects && plural(projects, 'project'),
    companies && plural(companies, 'company', 'companies'),
  ];
  return counts.filter(Boolean).join(' and ');
}

/** Whether no zoom would part its records, as when they were all placed by the same town. */
export function isOneSpot({ bounds: { south, west, north, east } }: Marker): boolean {
  const from = project({ lat: south, lon: west }, MAX_ZOOM);
  const to = project({ lat: north, lon: east }, MAX_ZOOM);
  return Math.max(to.x - from.x, to.y - from.y) < THUMB_POINTS;
}

export function toPin(
  marker: Marker,
  centre: Point | undefined,
  units: Units,
): Omit<Pin, 'isSelected'> {
  const { lat, lon, record } = marker;
  // A group stands at no record's own position.
  const precision = record?.precision ?? null;
  const away = centre
    ? `, ${describeDistance(distanceMeters(centre, marker), precision, units)}`
    : '';
  const place = { key: keyOf(marker), lat, lon };
  if (record) {
    const name = record.kind === 'project' ? `Project: ${record.title}` : `Company: ${record.name}`;
    return { ...place, kind: record.kind, label: name + away, text: '' };
  }
  const count = marker.projects + marker.companies;
  const text = count < 10_000 ? formatCount(count) : `${formatCount(Math.round(count / 1000))}K`;
  return { ...place, kind: 'cluster', label: `Group: ${describeCluster(marker)}${away}`, text };
}

export function circleAround({ south, west, north, east }: Box): Circle {
  const centre = { lat: (south + north) / 2, lon: (west + east) / 2 };
  const reaches = [south, north].map((lat) => distanceMeters(centre, { lat, lon: west }));
  return { centre, radiusMeters: Math.max(...reaches) + 0.01 };
}

/** A view of every marker. */
export function extentOf(markers: Marker[]): Box {
  if (markers.length === 0) return NORTH_AMERICA;
  const edges = (side: keyof Box): number[] => markers.map(({ bounds }) => bounds[side]);
  const box = {
    south: Math.min(...edges('south')),
    west: Math.min(...edges('west')),
    north: Math.max(...edges('north')),
    east: Math.max(...edges('east')),
  };
  const { centre, radiusMeters } = circleAround(box);
  return radiusMeters < LEAST_EXTENT_METERS ? boundingBox(centre, LEAST_EXTENT_METERS) : box;
}
