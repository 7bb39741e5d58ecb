import type { Shortcut } from '../../viewer/shortcuts';

/** Listens for the viewer's keys while its screen is in front. A phone has none. */
export const useViewerShortcuts: (onShortcut: (shortcut: Shortcut) => void) => void = () =>
  undefined;
