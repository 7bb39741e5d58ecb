import { expect } from '@playwright/test';
import { test } from '../testing/fixtures';
import { browserDriver } from './browser-driver';
import { checks } from './checks';
import { PATIENCE_MS } from './driver';

test.describe.configure({ timeout: 4 * PATIENCE_MS });

for (const [title, check] of Object.entries(checks)) {
  test(title, async ({ browser, installation }) => {
    const devices = [];
    const errors = [];
    async function newDevice() {
      const context = await browser.newContext({ serviceWorkers: 'allow' });
      devices.push(context.on('weberror', (error) => errors.push(error.error().stack)));
      return context;
    }

    try {
      await check(browserDriver(newDevice), installation);
    } finally {
      await Promise.all(devices.map((context) => context.close()));
    }
    expect(errors).toEqual([]);
  });
}
