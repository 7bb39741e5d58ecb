import type { ProjectDocument } from '@leads/contract/documents/document';
import { useCallback, useEffect, useRef, useState } from 'react';
import { Linking } from 'react-native';
import type { ViewerCommand, ViewerEvent } from '../../../viewer/bridge';
import type { Shortcut } from '../../../viewer/shortcuts';
import { useSignLink } from '../../api/documents';
import { errorMessage } from '../../api/errors';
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
  retry(): void;
  send(command: ViewerCommand): void;
  frameKey: number;
  frameProps: Omit<ViewerFrameProps, 'title'>;
}

/** The app's side of the bridge to the viewer page. */
export function useViewer(
  { id, sizeBytes }: ProjectDocument,
  sentTo: Place,
  onShortcut: (shortcut: Shortcut) => void,
): Viewer {
  const frame = useRef<ViewerFrameHandle>(null);
  const signLink = useSignLink(id);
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

  function sendWithLink(command: (url: string) => ViewerCommand): void {
    signLink().then(
      (url) => send(command(url)),
      (error: unknown) => setFailure(errorMessage(error)),
    );
  }

  function renewLink(): void {
    sendWithLink((url) => ({ type: 'link', url }));
  }

  function onEvent(event: ViewerEvent): void {
    switch (event.type) {
      case 'ready':
        setPageCount(undefined);
        setFailure(undefined);
        return sendWithLink((url) => ({
          type: 'open',
          source: { kind: 'link', url, sizeBytes },
          page: view.page,
        }));
      case 'opened':
        return setPageCount(event.pageCount);
      case 'moved':
        return setView(event);
      case 'linkExpired':
        return renewLink();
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
    if (pageCount) renewLink();
    else setFrameKey(frameKey + 1);
  }

  const obeyed = useRef(sentTo);
  useEffect(() => {
    if (!pageCount || obeyed.current === sentTo) return;
    obeyed.current = sentTo;
    send({ type: 'goTo', page: sentTo.page ?? 1 });
  }, [pageCount, sentTo, send]);

  const frameProps = { ref: frame, onEvent, onFailure };
  return { ...view, pageCount, failure, retry, send, frameKey, frameProps };
}
