import type { Notifier } from './notifier';

const shown = new Set<Notification>();
const tapListeners = new Set<(data: unknown) => void>();

export const notifier: Notifier = {
  async permission() {
    // Browsers keep notifications from plain HTTP, and Safari on an iPhone has none.
    if (!isSecureContext || !('Notification' in window)) return 'unsupported';
    return Notification.permission === 'default' ? 'unasked' : Notification.permission;
  },
  async ask() {
    await Notification.requestPermission();
  },
  async show({ title, body, data }) {
    const notification = new Notification(title, { body, icon: '/favicon.svg' });
    shown.add(notification);
    notification.onclose = () => shown.delete(notification);
    notification.onclick = () => {
      window.focus();
      notification.close();
      for (const listener of tapListeners) listener(data);
    };
  },
  async dismissAll() {
    for (const notification of shown) notification.close();
  },
  watchTaps(onTap) {
    tapListeners.add(onTap);
    return () => tapListeners.delete(onTap);
  },
};
