import { useShortcuts } from '../../ui/shortcuts';

const FRAMES_TO_WAIT = 60;

function focusSearchBox(): boolean {
  const boxes = document.querySelectorAll<HTMLInputElement>('[role=searchbox]');
  const box = [...boxes].find(({ offsetParent }) => offsetParent);
  box?.focus();
  box?.select();
  return !!box;
}

function focusWhenShown(frames: number): void {
  if (frames > 0 && !focusSearchBox()) requestAnimationFrame(() => focusWhenShown(frames - 1));
}

/** `/` goes to the screen's own search box, or to Search if it has none. */
export function useSearchShortcut(openSearch: () => void): void {
  useShortcuts({
    '/': () => {
      if (focusSearchBox()) return;
      openSearch();
      focusWhenShown(FRAMES_TO_WAIT);
    },
  });
}
