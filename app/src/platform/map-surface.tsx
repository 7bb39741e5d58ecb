import { lazy, Suspense, useState, type ReactElement } from 'react';
import { NativeModules } from 'react-native';
import { MapPage } from './map-page';
import type { MapSurfaceProps } from './map-props';

// The library throws on import without its native module, as in Expo Go.
const MapboxMap = lazy(() => import('./mapbox-map'));

/** Mapbox where it can be used, and MapLibre where it cannot or does not load. */
export function MapSurface({ scene, mapboxToken, onEvent }: MapSurfaceProps): ReactElement {
  const [hasMapboxFailed, setHasMapboxFailed] = useState(false);
  if (!mapboxToken || !NativeModules.RNMBXModule || hasMapboxFailed) {
    return <MapPage scene={scene} onEvent={onEvent} />;
  }
  return (
    <Suspense>
      <MapboxMap
        scene={scene}
        mapboxToken={mapboxToken}
        onEvent={(event) => (event.type === 'failed' ? setHasMapboxFailed(true) : onEvent(event))}
      />
    </Suspense>
  );
}
