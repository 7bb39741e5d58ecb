import { useEffect } from 'react';
import { useFollows } from '../../api/follows';
import { useDownloads, useFetchAhead } from '../../api/offline/hooks';
import { useFeed } from '../../api/updates';
import { saveAppShell } from '../../platform/app-shell';

/** Keeps the device ready for a spell offline, whichever screen is open. */
export function OfflineUpkeep(): null {
  useFeed();
  useFollows();
  useFetchAhead();
  useDownloads();
  useEffect(saveAppShell, []);
  return null;
}
