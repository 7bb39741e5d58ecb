import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { Linking } from 'react-native';
import type { Source, ViewerCommand, ViewerEvent } from '../../../viewer/bridge';
import type { Shortcut } from '../../../viewer/shortcuts';
import { useFindSource } from '../../api/documents';
import { errorMessage } from '../../api/errors';
import { useIsSaved } from '../../api/offline/hooks';
import type { DocumentDetail } from '../../api/offline/shelf';
import { useIsOnline, watchReconnects } from '../../api/online';
import { useDocumentCache } from '../../api/session';
import type { ViewerFrameHandle, ViewerFrameProps } from '../../platform/viewer-page';
import { showToast } from '../../ui/toast';
import type { Place } from './place';

const failures = {
  password: 'It is locked with a password.',
  unreadable: 'The file is damaged, or is not a PDF.',
  frame: 'The viewer could not start. Check your connection and try again.',
  stalled: 'Pages are not loading. Check your connection.',
};

export interface Viewer {
  /** Undefined until the document is open. */
  pageCount: number | undefined;
  page: number;
  firstVisible: number;
  lastVisible: number;
  /** Why the document did not open or, once it is open, why no more of it is loading. */
  failure: string | undefined;
  /** There is no connection, and no saved copy. */
  isOutOfReach: boolean;
  retry(): void;
  send(command: ViewerCommand): void;
  frameKey: number;
  frameProps: Omit<ViewerFrameProps, 'title'>;
}

/** The app's side of the bridge to the viewer page. */
export function useViewer(
  document: DocumentDetail,
  sentTo: Place,
  onShortcut: (shortcut: Shortcut) => void,
): Viewer {
  const frame = useRef<ViewerFrameHandle>(null);
  const findSource = useFindSource(document);
  const cache = useDocumentCache();
  const isSaved = useIsSaved(document);
  const isOnline = useIsOnline();
  const [reading, setReading] = useState<Source['kind']>();
  const [isDrawn, setIsDrawn] = useState(false);
  const start = sentTo.page ?? 1;
  const [view, setView] = useState({ page: start, firstVisible: start, lastVisible: start });
  const [pageCount, setPageCount] = useState<number>();
  const [failure, setFailure] = useState<string>();
  const [frameKey, setFrameKey] = useState(0);

  const send = useCallback((command: ViewerCommand) => frame.current?.send(command), []);
  const onFailure = useCallback(() => {
    setPageCount(undefined);
    setFailure(failures.frame);
  }, []);

  function sendWithSource(command: (source: Source) => ViewerCommand): void {
    findSource().then(
      (source) => {
        setReading(source.kind);
        setFailure(undefined);
        send(command(source));
      },
      (error: unknown) => setFailure(errorMessage(error)),
    );
  }

  function renewSource(): void {
    sendWithSource((source) => ({ type: 'source', source }));
  }

  function onEvent(event: ViewerEvent): void {
    switch (event.type) {
      case 'ready':
        setPageCount(undefined);
        setFailure(undefined);
        return sendWithSource((source) => ({
          type: 'open',
          source,
          sizeBytes: document.sizeBytes,
          page: view.page,
        }));
      case 'opened':
        return setPageCount(event.pageCount);
      case 'drawn':
        return setIsDrawn(true);
      case 'moved':
        return setView(event);
      case 'linkExpired':
        return renewSource();
      case 'stalled':
        return setFailure(failures.stalled);
      case 'failed':
        return setFailure(failures[event.reason]);
      case 'linkPressed':
        return void Linking.openURL(event.url).catch(() => showToast('That link did not open.'));
      case 'shortcut':
        return onShortcut(event.name);
    }
  }

  function retry(): void {
    setFailure(undefined);
    if (pageCount) renewSource();
    else setFrameKey(frameKey + 1);
  }

  useEffect(() => {
    // On a full device the document is still read by its link.
    if (isDrawn) cache.keep(document).catch(() => undefined);
  }, [isDrawn, cache, document]);

  const onSaved = useEffectEvent(() => {
    if (reading === 'link' && pageCount) renewSource();
  });
  useEffect(() => {
    if (isSaved) onSaved();
  }, [isSaved]);

  const onReconnect = useEffectEvent(() => failure && retry());
  useEffect(() => watchReconnects(() => void onReconnect()), []);

  const obeyed = useRef(sentTo);
  useEffect(() => {
    if (!pageCount || obeyed.current === sentTo) return;
    obeyed.current = sentTo;
    send({ type: 'goTo', page: sentTo.page ?? 1 });
  }, [pageCount, sentTo, send]);

  const frameProps = { ref: frame, onEvent, onFailure };
  const isOutOfReach = !isOnline && !!failure && (reading ?? 'link') === 'link';
  return { ...view, pageCount, failure, isOutOfReach, retry, send, frameKey, frameProps };
}
