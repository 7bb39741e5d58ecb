import { Asset } from 'expo-asset';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import type { WebView } from 'react-native-webview';
import type { PageMessage } from '../../map/scene';
import { BundledPage } from './bundled-page';
import type { MapSurfaceProps } from './map-props';

/** A file of its own, which `npm run build` makes from app/map. */
const mapPage = (): Asset => Asset.fromModule(require('../../generated/map.html') as number);

export function MapPage({ scene, onEvent }: MapSurfaceProps): ReactElement {
  const webView = useRef<WebView>(null);
  const [loads, setLoads] = useState(0);
  const message = JSON.stringify(scene);
  useEffect(() => {
    if (loads > 0) webView.current?.postMessage(message);
  }, [loads, message]);

  function onMessage(data: unknown): void {
    const event = data as PageMessage;
    if (event.type === 'ready') setLoads((count) => count + 1);
    else onEvent(event);
  }

  return (
    <BundledPage
      ref={webView}
      title="Map"
      page={mapPage}
      onMessage={onMessage}
      onFailure={() => onEvent({ type: 'failed' })}
    />
  );
}
