import { randomUUID } from 'node:crypto';
import { accountOperatorRoutes } from '@leads/contract/accounts/operator-routes';
import { singleSignOnOperatorRoutes } from '@leads/contract/single-sign-on/operator-routes';
import { teamRoutes } from '@leads/contract/team/routes';
import { startIdentityProvider } from '@leads/contract/testing/identity-provider';
import { expect, type Page } from '@playwright/test';
import { expectAccessible, signIn, test } from './testing/fixtures';

const MEMBERS = '/team?view=members';

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

async function newTeam(installation) {
  const body = { name: 'Northwest', seats: 3 };
  const { id: teamId } = await installation.operator(accountOperatorRoutes.addTeam, { body });
  return {
    ana: await installation.addUser({ teamId, displayName: 'Ana', isAdmin: true }),
    bo: await installation.addUser({ teamId, displayName: 'Bo' }),
  };
}

test('company sign-in refuses a stranger, and takes a member to their link @desktop', async ({
  page,
  context,
  installation,
}) => {
  const domain = `${randomUUID()}.example.com`;
  const { teamId, email } = await installation.addUser({ email: `kim@${domain}` });
  const provider = await startIdentityProvider(
    `${installation.url}/api/v1/auth/sso/${teamId}/callback`,
  );
  await installation.operator(singleSignOnOperatorRoutes.set, {
    params: { id: teamId },
    body: { ...provider.settings, domains: [domain] },
  });
  async function signOnAs(address) {
    await page.goto('/settings');
    await page.getByLabel('E-mail').fill(email);
    await button(page, 'Company single sign-on').click();
    await button(page, 'Continue').click();
    await page.getByLabel('Staff number').fill(randomUUID());
    await page.getByLabel('Address').fill(address);
    await button(page, 'Log in').click();
  }

  await signOnAs(`stranger@${domain}`);
  await expect(page.getByRole('alert')).toContainText('not a member of the team');
  await expectAccessible(page);
  await context.clearCookies();
  await signOnAs(email);

  await expect(page).toHaveURL('/settings');
  await page.reload();
  await expect(page.getByText('A company account')).toBeVisible();
  provider.close();
});

test('an admin fills and frees seats, and cannot leave the team without one @desktop', async ({
  page,
  installation,
}) => {
  const { ana } = await newTeam(installation);
  async function manage(name, action) {
    await button(page, `Manage ${name}`).click();
    await button(page, action).click();
  }
  await signIn(page, ana, MEMBERS);
  await expect(page.getByText('2 of 3')).toBeVisible();

  await button(page, 'Invite a member').click();
  await page.getByLabel('E-mail').fill(`${randomUUID()}@example.com`);
  await button(page, 'Invite').click();
  await expect(page.getByRole('textbox', { name: 'Link' })).toHaveValue(/\/invitation\?token=/);
  await button(page, 'Done').click();
  await expect(button(page, 'Invite a member')).toBeDisabled();
  await expectAccessible(page);

  await manage('Bo', 'Deactivate');
  await expect(page.getByText('2 of 3')).toBeVisible();
  await manage('Bo', 'Reactivate');
  await expect(page.getByText('3 of 3')).toBeVisible();

  await manage('Ana', 'Remove as admin');
  await expect(page.getByRole('alert')).toContainText('The team needs an admin');
  await expectAccessible(page);
  await button(page, 'Close').click();
  await manage('Bo', 'Make admin');
  await manage('Ana', 'Remove as admin');
  await expect(page.getByText('Members', { exact: true })).toHaveCount(0);
});

test('a phone lists the members without seats, and locks when its user is deactivated @phone', async ({
  page,
  installation,
}) => {
  const { ana, bo } = await newTeam(installation);
  const change = (admin, { id }, body) =>
    admin.call(teamRoutes.changeMember, { params: { id }, body });
  const stored = async () => JSON.stringify(await page.context().storageState({ indexedDB: true }));
  await change(ana, bo, { isAdmin: true });
  await signIn(page, ana, MEMBERS);
  await expect(page.getByText(bo.email)).toBeVisible();
  await expect(page.getByText(/Seats taken|Invite a member|^Manage$/)).toHaveCount(0);
  await expect.poll(stored).toContain(bo.email);

  await change(bo, ana, { isDeactivated: true });

  await expect(page.getByText('Your account has no active subscription')).toBeVisible();
  await expect.poll(stored).not.toContain(bo.email);
});

test("a forgotten password is reset with an admin's link, and then changed @phone", async ({
  page,
  installation,
}) => {
  const { ana, bo } = await newTeam(installation);
  const [second, third] = ['the second password', 'the third password'];
  await page.goto('/');
  await page.getByLabel('E-mail').fill(bo.email);
  await button(page, 'Forgot password').click();
  await button(page, 'Send me a link').click();
  await expect(page.getByText("Ask your team's admin")).toBeVisible();

  await page.goto((await ana.call(teamRoutes.resetPassword, { params: { id: bo.id } })).url);
  await page.getByLabel('New password').fill(second);
  await button(page, 'Save and sign in').click();
  await page.getByRole('link', { name: 'Settings' }).click();
  await expect(page.getByText('reset with a link that Ana made')).toBeVisible();

  await button(page, 'Change password').click();
  await page.getByLabel('Current password').fill(bo.password);
  await page.getByLabel('New password').fill(third);
  await button(page, 'Save password').click();
  await expect(page.getByRole('alert')).toContainText('not your current password');
  await page.getByLabel('Current password').fill(second);
  await button(page, 'Save password').click();
  await expect(page.getByText('Your password is changed')).toBeVisible();
});
