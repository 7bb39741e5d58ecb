import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { findBrowser } from './testing/browser';

export default defineConfig({
  // The journeys on real files run alone, and only when REAL_DATA names their folder.
  ...(process.env.REAL_DATA
    ? { testDir: 'real-data', outputDir: 'test-results/real-data' }
    : { testIgnore: ['real-data/**', 'cluster/**'], outputDir: 'test-results/journeys' }),
  testMatch: '**/*.spec.ts',
  forbidOnly: Boolean(process.env.CI),
  workers: Math.min(4, Math.max(2, availableParallelism() - 1)),
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    launchOptions: {
      executablePath: findBrowser(),
      // An emulated pixel ratio does not reach a frame in another process, such as the viewer's.
      args: ['--disable-site-isolation-trials'],
    },
    screenshot: 'only-on-failure',
    // `page.route` does not see what a service worker answers.
    serviceWorkers: 'block',
    locale: 'en-US',
  },
  projects: [
    {
      name: 'phone',
      grepInvert: /@desktop/,
      use: { viewport: { width: 390, height: 844 }, isMobile: true, hasTouch: true },
    },
    { name: 'desktop', grepInvert: /@phone/, use: { viewport: { width: 1440, height: 900 } } },
  ],
});
