import { useSyncExternalStore } from 'react';

// Asked once, and then only listened to. Chromium sends no event for a change that was already
// read, which leaves react-native-web's hook half dark, and every line of text comes through here.
const preference = matchMedia('(prefers-color-scheme: dark)');
const listeners = new Set<() => void>();
let isDark = preference.matches;

preference.addEventListener('change', ({ matches }) => {
  isDark = matches;
  listeners.forEach((listener) => listener());
});

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

const current = (): boolean => isDark;

export function useIsDark(): boolean {
  return useSyncExternalStore(subscribe, current);
}
