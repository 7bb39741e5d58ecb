import type { BrowserContext, Page } from '@playwright/test';
import { fakeTray } from '../testing/notifications';
import { PATIENCE_MS, type Driver } from './driver';
import { readPins, readViewedPage } from './in-page';

/** A headless browser has no dialer, so a page that leaves for one is noted and stopped. */
function fakeDialer() {
  window.dialled = [];
  navigation.addEventListener('navigate', (event) => {
    const { protocol, pathname } = new URL(event.destination.url);
    if (protocol !== 'tel:') return;
    event.preventDefault();
    window.dialled.push(pathname);
  });
}

/** A headless page is never hidden. */
function setVisibility(value) {
  Object.defineProperty(document, 'visibilityState', { value, configurable: true });
  document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
}

export function browserDriver(newDevice: () => Promise<BrowserContext>): Driver {
  let page: Page;
  let tray: Awaited<ReturnType<typeof fakeTray>>;
  let requests: string[];

  const region = (name) => (name ? page.getByLabel(name, { exact: true }) : page);
  const field = (label) => region(label).and(page.locator('input:visible, textarea:visible'));
  function controls(within, options = {}) {
    const [link, button, checkbox] = (['link', 'button', 'checkbox'] as const).map((role) =>
      region(within).getByRole(role, options),
    );
    return link.or(button).or(checkbox);
  }

  return {
    async launch({ path = '/', withoutSocket }) {
      await page?.close();
      const context = await newDevice();
      context.setDefaultTimeout(PATIENCE_MS);
      await context.grantPermissions([]);
      await context.addInitScript(fakeDialer);
      if (withoutSocket) await context.routeWebSocket(/./, () => undefined);
      requests = [];
      context.on('request', (request) => requests.push(new URL(request.url()).pathname));
      page = await context.newPage();
      tray = await fakeTray(page);
      await page.goto(path);
    },
    relaunch: async (path) => void (await page.goto(path)),
    async inBackground(meanwhile) {
      await page.evaluate(setVisibility, 'hidden');
      await meanwhile();
      await page.evaluate(setVisibility, 'visible');
    },
    async turnOnAirplaneMode() {
      // A phone has its app installed. A browser has once the service worker holds the files.
      await page.waitForFunction(() => navigator.serviceWorker.controller);
      await page.context().setOffline(true);
    },

    tap: (name, within) => controls(within, { name, exact: true }).click(),
    type: (label, text) => field(label).fill(text),
    pressEnter: (label) => field(label).press('Enter'),

    text: () => page.locator('body').innerText(),
    rows: (within) => controls(within).allInnerTexts(),
    pins: () => page.locator('body').evaluate(readPins),
    viewedPage: (title) =>
      page
        .locator(`iframe[title="${title}"]`)
        .contentFrame()
        .locator('body')
        .evaluate(readViewedPage),
    notifications: () => tray.shown(),
    dialled: () => page.evaluate(() => window.dialled),
    requests: async () => requests,
  };
}
