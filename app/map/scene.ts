import type { Box } from '@leads/contract/geography/bounding-box';
import type { Point } from '@leads/contract/geography/distance';
import type { Viewport } from '@leads/contract/map/routes';
import type { Colors } from '../src/ui/theme';

export interface Pin extends Point {
  key: string;
  kind: 'project' | 'company' | 'cluster';
  /** What a screen reader says. */
  label: string;
  /** A cluster's count. */
  text: string;
  isSelected: boolean;
}

export interface Circle {
  centre: Point;
  radiusMeters: number;
}

/** The map goes here whenever any field changes. `turn` sends it to the same place again. */
export type Camera = { turn?: number } & ({ box: Box } | { centre: Point; zoom: number });

/** All that a map shows, as plain JSON, which is also the one message that a phone's page takes. */
export interface Scene {
  camera: Camera;
  pins: Pin[];
  circle?: Circle;
  /** A dot that cannot be pressed. */
  spot?: Point;
  /** A picture, which takes no gestures. Read once. */
  isStill?: boolean;
  colors: Colors;
  /** Without one, or if it does not load, the built-in outlines are drawn. */
  styleUrl?: string;
}

export type MapEvent =
  | { type: 'moved'; viewport: Viewport; centre: Point }
  /** `key` is null for the map itself. */
  | { type: 'pressed'; key: string | null }
  | { type: 'failed' };

/** The page says `ready` each time that it has loaded, and then waits for a scene. */
export type PageMessage = MapEvent | { type: 'ready' };

export const MAX_ZOOM = 16;
/** Around a camera's box, in points, which keeps its pins clear of the key and the credits. */
export const FRAME_PADDING = 52;
