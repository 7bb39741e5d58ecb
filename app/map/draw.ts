import { Map as MapLibre, type GeoJSONSource } from 'maplibre-gl';
import { css } from './css';
import { corners, movedTo, overlayShapes, toLonLat } from './geometry';
import { outlineStyle } from './outlines';
import { createPins } from './pins';
import { FRAME_PADDING, MAX_ZOOM, type MapEvent, type Scene } from './scene';
import { townsIn } from './towns';

export { setWorkerUrl } from 'maplibre-gl';

export interface Drawing {
  show(scene: Scene): void;
  remove(): void;
}

const MOVE_MS = 350;

/** A name is drawn once, in whichever font is there at the time. */
export async function loadFonts(): Promise<void> {
  await Promise.allSettled(
    ['SourceSans', 'SourceSansSemiBold'].map((family) => document.fonts.load(`1em ${family}`)),
  );
}

function addOverlay(map: MapLibre, scene: Scene): void {
  const { accent, info, ground } = scene.colors;
  for (const [id, data] of Object.entries(overlayShapes(scene))) {
    map.addSource(id, { type: 'geojson', data });
  }
  map.addLayer({
    id: 'circle',
    type: 'fill',
    source: 'circle',
    paint: { 'fill-color': accent, 'fill-opacity': 0.04 },
  });
  map.addLayer({
    id: 'circle-edge',
    type: 'line',
    source: 'circle',
    paint: { 'line-color': accent, 'line-width': 1.25 },
  });
  map.addLayer({
    id: 'spot',
    type: 'circle',
    source: 'spot',
    paint: {
      'circle-radius': 6,
      'circle-color': scene.isStill ? accent : info,
      'circle-stroke-width': 2.5,
      'circle-stroke-color': ground,
    },
  });
}

/** Draws with MapLibre, in a browser and in a phone's WebView alike. Throws without WebGL. */
export function drawMap(
  container: HTMLElement,
  first: Scene,
  tell: (event: MapEvent) => void,
): Drawing {
  let scene = first;
  let isAwaitingStyle = false;
  let isMovedByHand = false;

  const sheet = container.appendChild(document.createElement('style'));
  const map = new MapLibre({
    container,
    interactive: !scene.isStill,
    maxZoom: MAX_ZOOM,
    maxPitch: 0,
    dragRotate: false,
    boxZoom: false,
    attributionControl: { compact: false },
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  const showPins = createPins(map, (key) => tell({ type: 'pressed', key }));
  const source = (id: string): GeoJSONSource | undefined => map.getSource(id);

  function restyle(url: string | undefined): void {
    isAwaitingStyle = !!url;
    sheet.textContent = css(scene.colors);
    map.setStyle(url ?? outlineStyle(scene.colors), { diff: false, validate: !!url });
  }

  function showOverlay(): void {
    for (const [id, data] of Object.entries(overlayShapes(scene))) source(id)?.setData(data);
  }

  function showTowns(): void {
    if (source('regionNames')) source('towns')?.setData(townsIn(map.getBounds()));
  }

  function moveCamera(duration: number): void {
    const { camera } = scene;
    isMovedByHand = false;
    if ('box' in camera)
      map.fitBounds(corners(camera.box), { padding: FRAME_PADDING, duration, linear: true });
    else map.easeTo({ center: toLonLat(camera.centre), zoom: camera.zoom, duration });
  }

  map.on('style.load', () => {
    isAwaitingStyle = false;
    addOverlay(map, scene);
    showTowns();
  });
  map.on('error', () => isAwaitingStyle && restyle(undefined));
  map.on('click', () => tell({ type: 'pressed', key: null }));
  map.on('movestart', ({ originalEvent }) => (isMovedByHand ||= !!originalEvent));
  map.on('resize', () => !isMovedByHand && moveCamera(0));
  map.on('moveend', () => {
    // A covered screen has no size, and MapLibre makes one up.
    if (container.clientWidth === 0) return;
    showTowns();
    tell(movedTo(map.getBounds().toArray(), map.getCenter().toArray(), map.getZoom()));
  });

  restyle(scene.styleUrl);
  moveCamera(0);
  showPins(scene.pins);

  return {
    show(next) {
      const last = scene;
      const changed = (...parts: (keyof Scene)[]): boolean =>
        parts.some((part) => JSON.stringify(next[part]) !== JSON.stringify(last[part]));
      scene = next;
      if (changed('colors', 'styleUrl')) restyle(scene.styleUrl);
      if (changed('circle', 'spot')) showOverlay();
      if (changed('camera')) moveCamera(MOVE_MS);
      showPins(scene.pins);
    },
    remove() {
      map.remove();
      sheet.remove();
    },
  };
}
