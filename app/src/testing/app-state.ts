const listeners = new Set<(state: string) => void>();

export function addAppStateListener(type, listener) {
  if (type === 'change') listeners.add(listener);
  return { remove: () => void listeners.delete(listener) };
}

export function setAppState(state: 'active' | 'background') {
  listeners.forEach((listener) => listener(state));
}

/** The user switches to another app and back. */
export function returnToForeground() {
  setAppState('background');
  setAppState('active');
}
