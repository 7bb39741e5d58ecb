import { defineConfig } from '@playwright/test';
import journeys from './playwright.config';

/** The twelve checks on several machines' worth of processes, and what only shows behind a proxy. */
export default defineConfig({
  ...journeys,
  testIgnore: [],
  testMatch: ['checks/*.spec.ts', 'cluster/*.spec.ts'],
  outputDir: 'test-results/cluster',
  workers: 1,
  use: {
    ...journeys.use,
    isCluster: true,
    launchOptions: {
      ...journeys.use.launchOptions,
      // The proxy's certificate is its own. Playwright's option would not reach a service worker.
      args: [...journeys.use.launchOptions.args, '--ignore-certificate-errors'],
    },
  },
  projects: journeys.projects.filter(({ name }) => name === 'phone'),
});
