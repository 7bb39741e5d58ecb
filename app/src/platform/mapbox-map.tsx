import Mapbox, {
  Camera,
  CircleLayer,
  FillLayer,
  LineLayer,
  MapView,
  MarkerView,
  ShapeSource,
  type CameraStop,
} from '@rnmapbox/maps';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { corners, movedTo, overlayShapes, toLonLat } from '../../map/geometry';
import { FRAME_PADDING, MAX_ZOOM, type Scene } from '../../map/scene';
import { useIsDark } from '../ui/color-scheme';
import type { MapSurfaceProps } from './map-props';
import { MapboxPin } from './mapbox-pin';

const padding = {
  paddingTop: FRAME_PADDING,
  paddingRight: FRAME_PADDING,
  paddingBottom: FRAME_PADDING,
  paddingLeft: FRAME_PADDING,
};

function toStop(camera: Scene['camera']): CameraStop {
  if ('centre' in camera)
    return { centerCoordinate: toLonLat(camera.centre), zoomLevel: camera.zoom };
  const [sw, ne] = corners(camera.box);
  return { bounds: { sw, ne }, padding };
}

export default function MapboxMap({
  scene,
  mapboxToken,
  onEvent,
}: Required<MapSurfaceProps>): ReactElement | null {
  const isDark = useIsDark();
  const camera = useRef<Camera>(null);
  const hasStyle = useRef(false);
  const [hasToken, setHasToken] = useState(false);
  const fail = useEffectEvent(() => onEvent({ type: 'failed' }));

  useEffect(() => {
    Mapbox.setAccessToken(mapboxToken)
      .then(() => {
        Mapbox.setTelemetryEnabled(false);
        setHasToken(true);
      })
      .catch(() => fail());
  }, [mapboxToken]);

  const destination = JSON.stringify(scene.camera);
  const move = useEffectEvent(() =>
    camera.current?.setCamera({ ...toStop(scene.camera), animationDuration: 350 }),
  );
  useEffect(() => move(), [destination]);

  if (!hasToken) return null;
  const { accent, info, ground } = scene.colors;
  const shapes = overlayShapes(scene);
  return (
    <MapView
      style={StyleSheet.absoluteFill}
      styleURL={isDark ? Mapbox.StyleURL.Dark : Mapbox.StyleURL.Light}
      projection="mercator"
      // Mapbox's terms require both. The attribution also holds its telemetry switch.
      logoEnabled
      attributionEnabled
      scaleBarEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      scrollEnabled={!scene.isStill}
      zoomEnabled={!scene.isStill}
      onPress={() => onEvent({ type: 'pressed', key: null })}
      onMapIdle={({ properties: { bounds, center, zoom } }) =>
        onEvent(movedTo([bounds.sw, bounds.ne], center, zoom))
      }
      onDidFinishLoadingStyle={() => void (hasStyle.current = true)}
      onMapLoadingError={() => hasStyle.current || onEvent({ type: 'failed' })}
    >
      <Camera ref={camera} defaultSettings={toStop(scene.camera)} maxZoomLevel={MAX_ZOOM} />
      <ShapeSource id="circle" shape={shapes.circle}>
        <FillLayer id="circle" style={{ fillColor: accent, fillOpacity: 0.04 }} />
        <LineLayer id="circle-edge" style={{ lineColor: accent, lineWidth: 1.25 }} />
      </ShapeSource>
      <ShapeSource id="spot" shape={shapes.spot}>
        <CircleLayer
          id="spot"
          style={{
            circleRadius: 6,
            circleColor: scene.isStill ? accent : info,
            circleStrokeWidth: 2.5,
            circleStrokeColor: ground,
          }}
        />
      </ShapeSource>
      {scene.pins.map((pin) => (
        <MarkerView key={pin.key} coordinate={toLonLat(pin)} allowOverlap>
          <MapboxPin pin={pin} onPress={() => onEvent({ type: 'pressed', key: pin.key })} />
        </MarkerView>
      ))}
    </MapView>
  );
}
