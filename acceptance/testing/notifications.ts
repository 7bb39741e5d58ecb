import type { Page } from '@playwright/test';

/** Stands in for the desktop's notification tray, which a headless browser lacks. */
export async function fakeTray(page: Page, permission: NotificationPermission = 'granted') {
  await page.addInitScript((permission) => {
    window.Notification = class {
      static permission = permission;
      static shown = [];
      static requestPermission = async () => (Notification.permission = 'granted');
      constructor(title, { body }) {
        Notification.shown.push(Object.assign(this, { title, body }));
      }
      close() {
        this.onclose?.();
      }
    };
  }, permission);
  return {
    /** Resolves when the app has registered and asked for waiting pushes. Call it beforehand. */
    listening: () => page.waitForResponse('**/push/collect*'),
    shown: () =>
      page.evaluate(() => Notification.shown.map(({ title, body }) => ({ title, body }))),
    clickLast: () => page.evaluate(() => Notification.shown.at(-1).onclick()),
  };
}
