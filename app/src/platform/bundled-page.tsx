import type { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import { useEffect, useEffectEvent, useState, type ReactElement, type Ref } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

/** A page that kills its process again this soon would do so for ever. */
const CRASH_LOOP_MS = 10_000;

interface Props {
  ref: Ref<WebView>;
  title: string;
  page: () => Asset;
  /** Lets the page read files in the cache folder. */
  readsCache?: boolean;
  onMessage: (message: unknown) => void;
  onFailure: () => void;
}

/** An iPhone lets a page read one folder, and the page itself must lie in it. */
function copyToCache(uri: string): string {
  const copy = new File(Paths.cache, 'page.html');
  new File(uri).copySync(copy, { overwrite: true });
  return copy.uri;
}

/** A page that ships with the app, which can go nowhere else and is loaded anew if it is killed. */
export function BundledPage({
  ref,
  title,
  page,
  readsCache = false,
  onMessage,
  onFailure,
}: Props): ReactElement | null {
  const [uri, setUri] = useState<string | null>(null);
  const [killedAt, setKilledAt] = useState(0);

  const fail = useEffectEvent(onFailure);
  useEffect(() => {
    page()
      .downloadAsync()
      .then(({ localUri }) => setUri(readsCache && localUri ? copyToCache(localUri) : localUri))
      .catch(() => fail());
  }, [page, readsCache]);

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
      allowFileAccessFromFileURLs={readsCache}
      allowingReadAccessToURL={readsCache ? Paths.cache.uri : undefined}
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
