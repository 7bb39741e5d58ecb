import type { Asset } from 'expo-asset';
import { useEffect, useEffectEvent, useState, type ReactElement, type Ref } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

/** A page that kills its process again this soon would do so for ever. */
const CRASH_LOOP_MS = 10_000;

interface Props {
  ref: Ref<WebView>;
  title: string;
  page: () => Asset;
  onMessage: (message: unknown) => void;
  onFailure: () => void;
}

/** A page that ships with the app, which can go nowhere else and is loaded anew if it is killed. */
export function BundledPage({
  ref,
  title,
  page,
  onMessage,
  onFailure,
}: Props): ReactElement | null {
  const [uri, setUri] = useState<string | null>(null);
  const [killedAt, setKilledAt] = useState(0);

  const fail = useEffectEvent(onFailure);
  useEffect(() => {
    page()
      .downloadAsync()
      .then(
        ({ localUri }) => setUri(localUri),
        () => fail(),
      );
  }, [page]);

  function replaceKilled(): void {
    if (Date.now() - killedAt < CRASH_LOOP_MS) onFailure();
    else setKilledAt(Date.now());
  }

  if (!uri) return null;
  return (
    <WebView
      key={killedAt}
      ref={ref}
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
      onMessage={({ nativeEvent }) => onMessage(JSON.parse(nativeEvent.data))}
      onError={onFailure}
      onContentProcessDidTerminate={replaceKilled}
      onRenderProcessGone={replaceKilled}
      style={styles.clear}
    />
  );
}

const styles = StyleSheet.create({ clear: { backgroundColor: 'transparent' } });
