import type { ReactElement } from 'react';
import { useIsOnline } from '../api/online';
import { Notice } from './notice';

/** Draws nothing while there is a connection. */
export function OfflineBanner(): ReactElement | null {
  return useIsOnline() ? null : <Notice tone="warning" message="Offline — showing saved data" />;
}
