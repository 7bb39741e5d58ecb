import { useEffect, useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { readViewerEvent, viewerPage, type ViewerFrameProps } from './viewer-page';

/** An iframe reports no errors: one that loads and then says nothing holds an error page. */
const SILENCE_MS = 5000;

// A frame whose colour scheme differs from its page's gets an opaque ground.
const style = { flex: 1, width: '100%', border: 0, colorScheme: 'light' };

export function ViewerFrame({ ref, title, onEvent, onFailure }: ViewerFrameProps): ReactElement {
  const frame = useRef<HTMLIFrameElement>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const [hasSpoken, setHasSpoken] = useState(false);

  useImperativeHandle(ref, () => ({
    // A sandboxed page has no origin to name.
    send: (command) => frame.current?.contentWindow?.postMessage(command, '*'),
  }));

  useEffect(() => {
    function onMessage({ source, origin, data }: MessageEvent): void {
      // Without the app's origin, a PDF that broke out of PDF.js could not reach the sign-in.
      if (origin !== 'null' && !__DEV__) return;
      const event = source === frame.current?.contentWindow && readViewerEvent(data);
      if (!event) return;
      setHasSpoken(true);
      onEvent(event);
    }
    window.addEventListener('message', onMessage);
    return () => window.removeEventListener('message', onMessage);
  }, [onEvent]);

  useEffect(() => {
    if (!isLoaded || hasSpoken) return;
    const timer = setTimeout(onFailure, SILENCE_MS);
    return () => clearTimeout(timer);
  }, [isLoaded, hasSpoken, onFailure]);

  return (
    <iframe
      ref={frame}
      title={title}
      src={viewerPage().uri}
      // The server's header takes the origin away. If this did, the service worker would be skipped.
      sandbox="allow-scripts allow-same-origin"
      onLoad={() => setIsLoaded(true)}
      style={style}
    />
  );
}
