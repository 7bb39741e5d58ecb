import { boundingBox } from '@leads/contract/geography/bounding-box';
import type { Point } from '@leads/contract/geography/distance';
import type { Marker, Viewport } from '@leads/contract/map/routes';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MAX_ZOOM, type Camera, type MapEvent } from '../../../map/scene';
import { useMarkers, type MapSearch } from '../../api/map';
import { useUser } from '../../api/session';
import { MapCanvas } from './map-canvas';
import { MapControls } from './map-controls';
import { MapKey } from './map-key';
import { MarkerCard } from './marker-card';
import { extentOf, isOneSpot, keyOf, toPin } from './markers';

const WORLD: Viewport = { south: -90, west: -180, north: 90, east: 180, zoom: 0 };

/** What the user has done to the map since the search last changed. */
interface Visit {
  subject: string;
  camera?: Camera;
  chosen?: Marker;
}

interface Props {
  search: MapSearch;
  /** A record is being opened from its card. */
  onOpen?: () => void;
}

/** Every match of a search, as pins and clusters, within its radius if it has one. */
export function ResultsMap({ search, onOpen }: Props): ReactElement {
  const { units } = useUser();
  const { near, radiusMeters } = search.filters;
  const circle = near && radiusMeters ? { centre: near, radiusMeters } : undefined;

  const [view, setView] = useState<{ viewport: Viewport; centre: Point }>();
  const query = useMarkers(search, view?.viewport);
  const overview = useMarkers(search, circle ? undefined : WORLD);
  const markers = query.data ?? [];

  const subject = JSON.stringify(search);
  const [lastVisit, setVisit] = useState<Visit>({ subject });
  const visit = lastVisit.subject === subject ? lastVisit : { subject };
  const home: Camera | false = circle
    ? { box: boundingBox(circle.centre, circle.radiusMeters) }
    : overview.isFetched && { box: extentOf(overview.data ?? []) };
  // Until a new search's extent is known, the map stays where it is.
  const [lastCamera, setLastCamera] = useState<Camera>();
  const camera = visit.camera ?? (home || lastCamera);

  const go = (to: Camera): void =>
    setVisit({ subject, camera: { ...to, turn: (camera?.turn ?? 0) + 1 } });
  const choose = (chosen: Marker | undefined): void => setVisit({ ...visit, chosen });

  function onEvent(event: MapEvent): void {
    if (event.type === 'moved') {
      setView(event);
      setLastCamera(camera);
    } else if (event.type === 'pressed') {
      const marker = markers.find((each) => keyOf(each) === event.key);
      const canZoom = !!view && view.viewport.zoom < MAX_ZOOM;
      if (marker && canZoom && !isOneSpot(marker)) go({ box: marker.bounds });
      else choose(marker);
    }
  }

  const chosenKey = visit.chosen && keyOf(visit.chosen);
  const pins = markers.map((marker) => ({
    ...toPin(marker, near, units),
    isSelected: keyOf(marker) === chosenKey,
  }));
  return (
    <MapCanvas
      scene={camera && { camera, pins, circle, spot: near }}
      onEvent={onEvent}
      style={styles.map}
    >
      <MapKey kinds={search.kinds} query={query} />
      {view && (
        <MapControls
          onZoom={(by) => go({ centre: view.centre, zoom: view.viewport.zoom + by })}
          onReset={() => home && go(home)}
        />
      )}
      {visit.chosen && (
        <MarkerCard
          marker={visit.chosen}
          search={search}
          onOpen={onOpen}
          onClose={() => choose(undefined)}
        />
      )}
    </MapCanvas>
  );
}

const styles = StyleSheet.create({ map: { flex: 1 } });
