import { randomUUID } from 'node:crypto';
import { daysAfter } from '@leads/contract/dates/calendar';
import { followRoutes } from '@leads/contract/follows/routes';
import { searchRoutes } from '@leads/contract/search/routes';
import { settingsRoutes } from '@leads/contract/settings/routes';
import { expect, type Page } from '@playwright/test';
import { expectAccessible, signIn, test } from './testing/fixtures';
import { startInstallation } from './testing/installation';
import { fakeTray } from './testing/notifications';

const EMPTY = 'Follow projects or companies to see updates here';

const button = (page: Page, name) => page.getByRole('button', { name, exact: true });
const inDays = (days) => daysAfter(new Date().toLocaleDateString('en-CA'), days);
const project = (title, fields = {}) => ({ id: randomUUID(), title, stage: 'design', ...fields });
const follow = (user, { id }) =>
  user.call(followRoutes.follow, { params: { targetType: 'project', targetId: id } });

test('a followed project changes, and the rep sees it live, is told, and opens it', async ({
  page,
  installation,
  isMobile,
}) => {
  const library = project('Wrenfield Library');
  const [user] = await Promise.all([
    installation.addUser(),
    installation.load({ projects: [library] }),
  ]);
  const tray = await fakeTray(page, 'default');
  await signIn(page, user);
  await expect(page.getByRole('heading', { name: EMPTY })).toBeVisible();

  await follow(user, library);
  await Promise.all([tray.listening(), button(page, 'Turn on').click()]);
  await installation.load({ projects: [{ ...library, stage: 'bidding', bidDate: inDays(5) }] });

  const feed = page.getByRole('region', { name: 'Updates' });
  await expect(feed.getByRole('link')).toHaveText([
    'Add brands',
    /Wrenfield Library.*Bids in 5 days/,
    /Wrenfield Library.*Stage moved from Design to Bidding/,
  ]);
  await expect
    .poll(tray.shown)
    .toEqual([
      { title: library.title, body: expect.stringContaining('Stage moved from Design to Bidding') },
    ]);
  await expectAccessible(page);

  await feed.getByRole('link').last().click();
  await expect(page.getByRole('heading', { name: 'History' })).toBeVisible();
  await expect(feed).toBeVisible({ visible: !isMobile });
  await (isMobile ? button(page, 'Back') : button(page, 'Close project')).click();

  await tray.clickLast();
  await expect(page).toHaveURL(`/projects/${library.id}`);
  await expect(page.getByText(/^Bid date set to/).filter({ visible: true })).toBeVisible();
  await expect(button(page, 'Following')).toBeVisible();
});

test('Follow shows at once, rolls back with the reason, and can be undone from the list @phone', async ({
  page,
  installation,
}) => {
  const depot = project('Wrenfield Depot');
  const [user] = await Promise.all([
    installation.addUser(),
    installation.load({ projects: [depot] }),
  ]);
  const followed = async () => (await user.call(followRoutes.list)).items.length;
  await page.emulateMedia({ colorScheme: 'dark' });
  await signIn(page, user, `/projects/${depot.id}`);

  const message = 'You can follow at most 500 projects and companies. Unfollow one first.';
  await page.route(
    '**/follows/project/*',
    async (route) => {
      await button(page, 'Following').waitFor();
      await route.fulfill({ status: 409, json: { code: 'limit_reached', message } });
    },
    { times: 1 },
  );
  await button(page, 'Follow').click();
  await expect(page.getByText(message)).toBeVisible();
  await button(page, 'Follow').click();
  await expect.poll(followed).toBe(1);

  await page.goto('/');
  await page.getByRole('link', { name: 'Following (1)' }).click();
  await expect(button(page, 'Projects (1)')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Unfollow Wrenfield Depot').click();
  await expect.poll(followed).toBe(0);
  await button(page, 'Undo').click();
  await expect(button(page, 'Unfollow Wrenfield Depot')).toBeVisible();
  await expect.poll(followed).toBe(1);
});

test.describe('in Honolulu @desktop', () => {
  test.use({ timezoneId: 'Pacific/Honolulu' });

  test("settings are saved with the device's time zone, and follow another device", async ({
    page,
    installation,
  }) => {
    const user = await installation.addUser();
    const toggle = (name) => page.getByRole('switch', { name });
    await signIn(page, user, '/settings');

    await toggle('New bidders').click();
    await toggle('Search alerts').press('Space');
    await toggle('Quiet hours').click();
    await page.getByLabel('Until').fill('22:00');
    await expect(page.getByText('must start and end at different times')).toBeVisible();
    await page.getByLabel('Until').fill('06:30');
    await button(page, 'Kilometres').click();
    await expect
      .poll(() => user.call(settingsRoutes.get))
      .toEqual({
        mutedTypes: ['new_bidder', 'search_alert'],
        quietHours: { start: '22:00', end: '06:30' },
        timeZone: 'Pacific/Honolulu',
        units: 'km',
      });
    await expectAccessible(page);

    await user.call(settingsRoutes.change, { body: { mutedTypes: ['share'] } });
    await expect(toggle('New bidders')).toBeChecked();
    await expect(toggle('Shares from your team')).not.toBeChecked();
  });
});

for (const [browserZone, serverZone] of [
  ['Pacific/Honolulu', 'Pacific/Tongatapu'],
  ['Pacific/Tongatapu', 'Pacific/Honolulu'],
]) {
  test.describe(`with the browser in ${browserZone} and the server in ${serverZone} @desktop`, () => {
    test.use({ timezoneId: browserZone });

    test('a bid date keeps its day, at the edges of a filter too', async ({ page }) => {
      const installation = await startInstallation({ TZ: serverZone });
      try {
        const dates = ['2031-02-28', '2031-03-01', '2031-03-02'];
        const [user] = await Promise.all([
          installation.addUser(),
          installation.load({ projects: dates.map((bidDate) => project('Pier', { bidDate })) }),
        ]);
        const filters = { bidFrom: dates[1], bidTo: dates[1] };
        const { items } = await user.call(searchRoutes.search, {
          body: { kind: 'project', query: '', filters },
        });
        expect(items).toMatchObject([{ bidDate: dates[1] }]);

        await signIn(page, user, `${installation.url}/search?${new URLSearchParams(filters)}`);
        const results = page.getByRole('region', { name: 'Results' }).getByRole('link');
        await expect(results).toHaveText([/1 Mar 2031/]);
        await results.click();
        await expect(page.getByRole('complementary').getByText('1 Mar 2031')).toHaveText([
          'Bids 1 Mar 2031',
          '1 Mar 2031',
        ]);
      } finally {
        await installation.stop();
      }
    });
  });
}
