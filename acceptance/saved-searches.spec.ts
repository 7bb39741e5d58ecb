import { savedSearchRoutes } from '@leads/contract/saved-searches/routes';
import { expect, type Page } from '@playwright/test';
import { expectAccessible, signIn, test } from './testing/fixtures';

const project = (id, title) => ({ id, title, stage: 'bidding', address: 'Plano, TX' });
const button = (page: Page, name) => page.getByRole('button', { name, exact: true });
const results = (page: Page) => page.getByRole('region', { name: 'Results' }).getByRole('link');
const rows = (page: Page, name: string) =>
  page.getByRole('group', { name }).getByRole('button', { name: /^(?!Delete|Edit)/ });

async function submit(page: Page, query: string) {
  await page.getByRole('searchbox').fill(query);
  await page.getByRole('searchbox').press('Enter');
  await expect(page).toHaveURL(`/search?${new URLSearchParams({ q: query })}`);
}

test('a run is remembered once, reruns on a tap, and goes on a swipe @phone', async ({
  page,
  context,
  installation,
}) => {
  await installation.load({ projects: [project('vellum-1', 'Vellum Pool')] });
  await signIn(page, await installation.addUser(), '/search');
  await page.getByRole('searchbox').fill('vell');
  await expect(results(page)).toHaveCount(1);
  await submit(page, 'vellum');
  await submit(page, '50%25');
  await expect(page.getByRole('searchbox')).toHaveValue('50%25');
  await button(page, 'Clear search').click();
  const recent = rows(page, 'Recent Searches');
  await expect(recent).toHaveText([/^50%25/, /^vellum1 project · Today, \d/]);
  await expectAccessible(page);

  await installation.load({ projects: [project('vellum-2', 'Vellum Rink')] });
  await recent.last().click();
  await expect(results(page)).toHaveCount(2);
  await page.getByRole('link', { name: 'Your searches' }).click();
  await expect(recent).toHaveText([/^vellum2 projects/, /^50%25/]);

  await recent.last().hover();
  const { y } = await recent.last().boundingBox();
  const device = await context.newCDPSession(page);
  const touch = (type, ...xs) =>
    device.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: xs.map((x) => ({ x, y: y + 20 })),
    });
  await touch('touchStart', 300);
  for (const x of [270, 220, 160, 100]) await touch('touchMove', x);
  await touch('touchEnd');
  await expect(recent).toHaveText([/^vellum/]);
  await button(page, 'Delete recent search: vellum').click();
  await expect(page.getByText('No searches yet')).toBeVisible();
});

test('on a laptop, the starting points scroll away with the results @desktop', async ({
  page,
  installation,
}) => {
  const projects = Array.from({ length: 20 }, (_, n) => project(`lap-${n}`, `Lapwing Hall ${n}`));
  await installation.load({ projects });
  await page.setViewportSize({ width: 1366, height: 640 });
  await signIn(page, await installation.addUser(), '/search');
  const findWork = page.getByRole('heading', { name: 'Find work' });
  await expect(findWork).toBeInViewport();
  await results(page).nth(14).scrollIntoViewIfNeeded();
  await expect(findWork).not.toBeInViewport();
});

test('a saved search counts new matches, opens by its address, and is edited @desktop', async ({
  page,
  installation,
}) => {
  const user = await installation.addUser();
  await signIn(page, user, '/search?q=ostler&region=TX');
  await button(page, 'Save search').click();
  await page.getByLabel('Name').fill('Texas stables');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await page.getByRole('link', { name: 'Your searches' }).click();
  await installation.load({ projects: [project('ostler-1', 'Ostler Barn')] });
  const saved = rows(page, 'Saved Searches');
  await expect(saved).toHaveText('Texas stables1 new · Alerts on · ostler · Texas');

  const [{ id }] = (await user.call(savedSearchRoutes.list)).saved;
  await page.goto(`/searches/${id}`);
  await expect(results(page)).toHaveText([/^Ostler Barn/]);
  await expect(button(page, 'Remove filter: Texas')).toBeVisible();
  await page.getByRole('link', { name: 'Your searches' }).click();
  await button(page, 'Edit saved search: Texas stables').click();
  await page.getByLabel('Name').fill('Barns');
  await page.getByRole('checkbox').click();
  await button(page, 'Save').click();
  await expect(saved).toHaveText('BarnsAlerts off · ostler · Texas');

  const search = { kind: 'project', query: 'zzzz', filters: {}, near: null };
  for (let n = 0; n < 25; n += 1) {
    const body = { name: `Other ${n}`, search, alertsOn: true };
    await user.call(savedSearchRoutes.save, { params: { id: `other-${n}` }, body });
  }
  await button(page, 'Edit saved search: Barns').click();
  await page.getByRole('checkbox').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toContainText('alerts on at most 25 searches');
  await button(page, 'Delete').click();
  await expect(button(page, 'Keep')).toBeVisible();
  await button(page, 'Delete').click();
  await expect(saved).toHaveCount(25);
});

test('an unfinished filter is not lost unasked, and offline Search is off @phone', async ({
  page,
  context,
  installation,
}) => {
  await signIn(page, await installation.addUser(), '/search');
  await button(page, 'Filters').click();
  await page.getByLabel('Minimum').fill('lots');
  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();
  await expect(page.getByLabel('Minimum')).toHaveValue('lots');
  await button(page, 'Close').click();
  await button(page, 'Discard').click();

  await context.setOffline(true);
  await expect(page.getByText('Offline — showing saved data')).toBeVisible();
  await expect(page.getByRole('searchbox')).not.toBeEditable();
  await expect(button(page, 'Filters')).toBeDisabled();
  await context.setOffline(false);
  await expect(page.getByRole('searchbox')).toBeEditable();
});
