import { randomUUID } from 'node:crypto';
import { shareRoutes } from '@leads/contract/shares/routes';
import { expect, type Page } from '@playwright/test';
import { expectAccessible, signIn, test } from './testing/fixtures';

const button = (page: Page, name) => page.getByRole('button', { name, exact: true });
const inboxOf = async (user) => (await user.call(shareRoutes.list)).items;

async function seed(installation) {
  const [projectId, companyId] = [randomUUID(), randomUUID()];
  await installation.load({
    projects: [
      {
        id: projectId,
        title: 'Harbour Middle School',
        stage: 'bidding',
        valueMin: 4_200_000,
        valueMax: 6_000_000,
        currency: 'USD',
        bidDate: '2031-03-23',
        address: '12 Quay Road, Astoria, OR',
      },
    ],
    companies: [{ id: companyId, name: `Tern Studio ${companyId.slice(0, 4)}`, type: 'architect' }],
  });
  const ana = await installation.addUser({ displayName: 'Ana Ruiz' });
  const ben = await installation.addUser({ displayName: 'Ben Okafor', teamId: ana.teamId });
  return { ana, ben, projectId, companyId };
}

test('a project is shared, copied, reworded and taken back @phone', async ({
  page,
  context,
  installation,
}) => {
  const { ana, ben, projectId } = await seed(installation);
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await context.addInitScript(() => delete Navigator.prototype.share);
  await signIn(page, ana, `/projects/${projectId}`);
  await button(page, 'Share').click();
  await expect(page.getByRole('checkbox')).toHaveText(['Ben Okafor']);

  await button(page, 'Send').click();
  await expect(page.getByText('Choose at least one teammate')).toBeVisible();
  await page.getByRole('checkbox').click();
  const message = page.getByLabel('Message (optional)');
  await message.fill('x'.repeat(501));
  await expect(page.getByText('The limit is 500 characters. Remove 1 character.')).toBeVisible();
  await expect(button(page, 'Send')).toBeDisabled();
  await message.fill('Your patch, I think.');
  await button(page, 'Close').click();
  await button(page, 'Keep writing').click();
  await expectAccessible(page);

  await button(page, 'Share outside the app').click();
  await expect(button(page, 'Summary copied')).toBeVisible();
  expect((await page.evaluate(() => navigator.clipboard.readText())).split('\n')).toEqual([
    'Your patch, I think.',
    '',
    'Harbour Middle School',
    'Bidding · $4.2M–$6M',
    'Bid date: 23 Mar 2031',
    '12 Quay Road, Astoria, OR',
  ]);

  await context.setOffline(true);
  await expect(page.getByRole('dialog').getByText('Offline — showing saved data')).toBeVisible();
  await expect(button(page, 'Send')).toBeDisabled();
  await context.setOffline(false);
  await button(page, 'Send').click();
  await expect(page.getByText('Shared with Ben Okafor')).toBeVisible();

  await page.goto('/team?view=sent');
  await expect(page.getByRole('link', { name: /To Ben Okafor.*Not opened yet/ })).toBeVisible();
  await button(page, /^Edit share/).click();
  await message.fill('Yours after all.');
  await button(page, 'Save message').click();
  await expect(message).toBeHidden();
  expect(await inboxOf(ben)).toMatchObject([{ message: 'Yours after all.' }]);

  await button(page, /^Edit share/).click();
  await button(page, 'Take back').click();
  await expect(page.getByText("Remove it from Ben Okafor's inbox?")).toBeVisible();
  await button(page, 'Take back').click();
  await expect(page.getByText('You have not shared anything yet')).toBeVisible();
  expect(await inboxOf(ben)).toEqual([]);
});

test('a share arrives unread, reads at once, and is unread again if that fails', async ({
  page,
  installation,
  isMobile,
}) => {
  const { ana, ben, projectId, companyId } = await seed(installation);
  await signIn(page, ben, '/team');
  await expect(page.getByText('Nothing shared with you yet')).toBeVisible();
  for (const [targetType, targetId, message] of [
    ['company', companyId, ''],
    ['project', projectId, 'The architect asked about our curtain wall. Can you call her?'],
  ]) {
    const body = { targetType, targetId, toUserId: ben.id, message };
    await ana.call(shareRoutes.send, { params: { id: randomUUID() }, body });
  }
  const row = page.getByRole('link', { name: /Ana Ruiz.*Harbour Middle School/ });
  await expect(row).toContainText('Unread');
  await expect(page.getByRole('img', { name: '2 unread' })).toBeVisible();

  async function open() {
    await row.click();
    await expect(page.getByRole('heading', { name: 'Harbour Middle School' })).toBeVisible();
    if (isMobile) await button(page, 'Back').click();
  }

  let fail;
  const failing = new Promise((resolve) => (fail = resolve));
  await page.route('**/read', (route) => failing.then(() => route.fulfill({ status: 500 })));
  await open();
  await expect(row).not.toContainText('Unread');
  await expect(page.getByRole('img', { name: '1 unread' })).toBeVisible();
  fail();
  await expect(row).toContainText('Unread');

  await page.unrouteAll();
  await open();
  await expect.poll(async () => (await ben.call(shareRoutes.list)).unreadCount).toBe(1);
  await expect(row).not.toContainText('Unread');
});
