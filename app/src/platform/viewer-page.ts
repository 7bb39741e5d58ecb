import { Asset } from 'expo-asset';
import type { Ref } from 'react';
import { viewerEvent, type ViewerCommand, type ViewerEvent } from '../../viewer/bridge';

export interface ViewerFrameHandle {
  send(command: ViewerCommand): void;
}

export interface ViewerFrameProps {
  ref: Ref<ViewerFrameHandle>;
  title: string;
  /** `ready` comes again whenever the page has had to be loaded anew. */
  onEvent: (event: ViewerEvent) => void;
  onFailure: () => void;
}

/** A file of its own, which `npm run build` makes from app/viewer. */
export function viewerPage(): Asset {
  return Asset.fromModule(require('../../generated/viewer.html') as number);
}

export function readViewerEvent(message: unknown): ViewerEvent | undefined {
  return viewerEvent.safeParse(message).data;
}
