import { useEffect, useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import { readViewerEvent, viewerPage, type ViewerFrameProps } from './viewer-page';

/** A page that kills its process again this soon would do so for ever. */
const CRASH_LOOP_MS = 10_000;

export function ViewerFrame({
  ref,
  title,
  onEvent,
  onFailure,
}: ViewerFrameProps): ReactElement | null {
  const webView = useRef<WebView>(null);
  const [uri, setUri] = useState<string | null>(null);
  const [killedAt, setKilledAt] = useState(0);

  useImperativeHandle(ref, () => ({
    send: (command) => webView.current?.postMessage(JSON.stringify(command)),
  }));
  useEffect(() => {
    viewerPage()
      .downloadAsync()
      .then(({ localUri }) => setUri(localUri), onFailure);
  }, [onFailure]);

  function replaceKilled(): void {
    if (Date.now() - killedAt < CRASH_LOOP_MS) onFailure();
    else setKilledAt(Date.now());
  }

  if (!uri) return null;
  return (
    <WebView
      key={killedAt}
      ref={webView}
      aria-label={title}
      source={{ uri }}
      // An address outside this list would be handed to the system, not refused.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url.startsWith('file:')}
      allowFileAccess
      allowsLinkPreview={false}
      setSupportMultipleWindows={false}
      setBuiltInZoomControls={false}
      textZoom={100}
      bounces={false}
      onMessage={({ nativeEvent }) => {
        const event = readViewerEvent(JSON.parse(nativeEvent.data));
        if (event) onEvent(event);
      }}
      onError={onFailure}
      onContentProcessDidTerminate={replaceKilled}
      onRenderProcessGone={replaceKilled}
      style={styles.clear}
    />
  );
}

const styles = StyleSheet.create({ clear: { backgroundColor: 'transparent' } });
