import type { GestureResponderEvent } from 'react-native';

/** A link's `onPress` that runs `action` in place of following it, except into a new tab. */
export function insteadOfLink(action: () => void): (event: GestureResponderEvent) => void {
  return (event) => {
    const { metaKey, ctrlKey, shiftKey } = event as unknown as Partial<MouseEvent>;
    if (metaKey || ctrlKey || shiftKey) return;
    event.preventDefault();
    action();
  };
}
