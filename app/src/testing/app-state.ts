const listeners = new Set<(state: string) => void>();

export function addAppStateListener(type, listener) {
  if (type === 'change') listeners.add(listener);
  return { remove: () => void listeners.delete(listener) };
}

/** The user switches to another app and back. */
export function returnToForeground() {
  for (const state of ['background', 'active']) listeners.forEach((listener) => listener(state));
}
