export const plainKeys = {
  '/': 'find',
  n: 'nextHit',
  p: 'previousHit',
  j: 'nextPage',
  k: 'previousPage',
  g: 'goToPage',
  '+': 'zoomIn',
  '=': 'zoomIn',
  '-': 'zoomOut',
  '0': 'fit',
} as const;

export type Shortcut = (typeof plainKeys)[keyof typeof plainKeys];

/** The browser's own find sees only the pages that are drawn, so ours takes its keys. */
function withControl({ key, shiftKey }: KeyboardEvent): Shortcut | undefined {
  if (key === 'f') return 'find';
  if (key.toLowerCase() === 'g') return shiftKey ? 'previousHit' : 'nextHit';
  return undefined;
}

/** Keys go to whichever of the app and the viewer page has the focus, so both listen. */
export function listenForShortcuts(onShortcut: (shortcut: Shortcut) => void): () => void {
  const keys: Partial<Record<string, Shortcut>> = plainKeys;
  function onKey(event: KeyboardEvent): void {
    const isTyping = event.target instanceof HTMLInputElement;
    const plain = isTyping || event.altKey ? undefined : keys[event.key];
    const shortcut = event.ctrlKey || event.metaKey ? withControl(event) : plain;
    if (!shortcut) return;
    event.preventDefault();
    event.stopPropagation();
    onShortcut(shortcut);
  }
  window.addEventListener('keydown', onKey, true);
  return () => window.removeEventListener('keydown', onKey, true);
}
