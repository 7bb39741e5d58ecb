import { useImperativeHandle, useRef, type ReactElement } from 'react';
import type { WebView } from 'react-native-webview';
import { BundledPage } from './bundled-page';
import { readViewerEvent, viewerPage, type ViewerFrameProps } from './viewer-page';

export function ViewerFrame({ ref, title, onEvent, onFailure }: ViewerFrameProps): ReactElement {
  const webView = useRef<WebView>(null);
  useImperativeHandle(ref, () => ({
    send: (command) => webView.current?.postMessage(JSON.stringify(command)),
  }));

  function onMessage(message: unknown): void {
    const event = readViewerEvent(message);
    if (event) onEvent(event);
  }

  return (
    <BundledPage
      ref={webView}
      title={title}
      page={viewerPage}
      readsCache
      onMessage={onMessage}
      onFailure={onFailure}
    />
  );
}
