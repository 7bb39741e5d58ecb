import type { MapEvent, Scene } from '../../map/scene';

export interface MapSurfaceProps {
  scene: Scene;
  /** Used only on a phone whose build has Mapbox's native module. */
  mapboxToken?: string;
  onEvent: (event: MapEvent) => void;
}
