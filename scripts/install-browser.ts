import { existsSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { findBrowser } from '../acceptance/testing/browser';
import { run } from './run';

if (!findBrowser() && !existsSync(chromium.executablePath())) {
  console.error('Installing a browser…');
  // Debian's own Chromium comes with the libraries it needs, but only root can install it.
  if (process.getuid?.() === 0 && existsSync('/etc/debian_version')) {
    run(
      '(apt-get update -qq && apt-get install -qq -y --no-install-recommends chromium-headless-shell fonts-liberation) || npx playwright install --with-deps chromium',
    );
  } else {
    run('npx playwright install chromium');
  }
}
