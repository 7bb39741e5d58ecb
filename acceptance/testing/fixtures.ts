import AxeBuilder from '@axe-core/playwright';
import { test as base, expect, type Page } from '@playwright/test';
import { startInstallation, type Installation } from './installation';

/** Tests in one worker share an installation, so each seeds records and words of its own. */
export const test = base.extend<
  { failOnPageErrors: undefined },
  { installation: Installation; isCluster: boolean }
>({
  isCluster: [false, { scope: 'worker', option: true }],
  installation: [
    async ({ isCluster }, use) => {
      const start = isCluster ? (await import('./cluster')).startCluster : startInstallation;
      const installation = await start();
      await use(installation);
      await installation.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  baseURL: ({ installation }, use) => use(installation.url),
  failOnPageErrors: [
    async ({ context }, use) => {
      const errors = [];
      context.on('weberror', (error) => errors.push(error.error().stack));
      await use(undefined);
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],
});

/** Signs in through the form, on the way to `path`. */
export async function signIn(page: Page, { email, password }, path = '/') {
  await page.goto(path);
  await page.getByLabel('E-mail').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await expect(page.getByLabel('Password', { exact: true })).toBeHidden();
}

export async function expectAccessible(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    // Otherwise axe opens a second page, which it needs only to join the results of frames.
    .setLegacyMode(page.frames().length === 1)
    .options({ resultTypes: ['violations'] })
    .analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect.soft(serious.map(({ id, nodes }) => [id, nodes.map(({ html }) => html)])).toEqual([]);
}
