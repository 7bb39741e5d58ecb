import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import type { Shortcuts } from './shortcuts';

/** Listens while the screen is in front, unless the user is typing or in a dialog. */
export function useShortcuts(shortcuts: Shortcuts): void {
  const isFocused = useIsFocused();
  const onKey = useEffectEvent((event: KeyboardEvent) => {
    const run = shortcuts[event.key];
    if (!run || event.defaultPrevented || event.metaKey || event.ctrlKey || event.altKey) return;
    if ((event.target as Element).closest('input, textarea, [aria-modal]')) return;
    event.preventDefault();
    run();
  });
  useEffect(() => {
    if (!isFocused) return;
    document.addEventListener('keydown', onKey);
    return () => document.removeEventListener('keydown', onKey);
  }, [isFocused]);
}
