import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { listenForShortcuts, type Shortcut } from '../../viewer/shortcuts';

export function useViewerShortcuts(onShortcut: (shortcut: Shortcut) => void): void {
  const isFocused = useIsFocused();
  useEffect(
    () => (isFocused ? listenForShortcuts(onShortcut) : undefined),
    [isFocused, onShortcut],
  );
}
