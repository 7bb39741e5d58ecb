import { useSyncExternalStore } from 'react';

// Chromium sends no event for a change that was already read from the same list. A render at that
// moment would leave the screen half dark, as with react-native-web's hook, so there are two.
const DARK = '(prefers-color-scheme: dark)';
const toRead = matchMedia(DARK);
const toWatch = matchMedia(DARK);

function subscribe(listener: () => void): () => void {
  toWatch.addEventListener('change', listener);
  return () => toWatch.removeEventListener('change', listener);
}

export function useIsDark(): boolean {
  return useSyncExternalStore(subscribe, () => toRead.matches);
}
