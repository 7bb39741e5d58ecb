import { accountOperatorRoutes } from '@leads/contract/accounts/operator-routes';
import { accountRoutes } from '@leads/contract/accounts/routes';
import { expect, type Page } from '@playwright/test';
import { expectAccessible, signIn, test } from './testing/fixtures';

const NO_SUBSCRIPTION = 'Your account has no active subscription';

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const expectSignInScreen = (page: Page) => expect(button(page, 'Sign in')).toBeVisible();

/** Everything that a script on the page can read back from the browser's storage. */
async function readableByScripts(page: Page) {
  const { origins } = await page.context().storageState({ indexedDB: true });
  const rest = await page.evaluate(() => [document.cookie, { ...sessionStorage }]);
  return JSON.stringify([origins, rest]);
}

test('a wrong password is reported, and the right one opens the link that was asked for', async ({
  page,
  installation,
}) => {
  const user = await installation.addUser();
  await page.goto('/search?q=doors%26frames');
  await page.getByLabel('E-mail').fill(user.email);
  await page.keyboard.press('Enter');
  await expect(page.getByLabel('Password', { exact: true })).toBeFocused();
  await page.keyboard.type('not the password');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toContainText('Wrong e-mail or password');
  await expectAccessible(page);

  await page.reload();
  await signIn(page, user, page.url());

  await expect(page).toHaveURL('/search?q=doors%26frames');
});

test('a reload keeps the sign-in, with no token where a script could read it', async ({
  page,
  context,
  installation,
}) => {
  const user = await installation.addUser();
  await signIn(page, user, '/settings');

  const refreshed = page.waitForResponse('**/auth/refresh');
  await page.reload();
  const grant = await (await refreshed).json();

  await expect(page.getByRole('main').getByText(user.email)).toBeVisible();
  const cookies = await context.cookies();
  expect(cookies).toMatchObject([{ httpOnly: true, sameSite: 'Strict' }]);
  expect(grant.refreshToken).toBeUndefined();
  const readable = await readableByScripts(page);
  expect(readable).toContain(user.id);
  expect(readable).not.toContain(cookies[0].value);
  expect(readable).not.toContain(grant.accessToken);
});

test('a lapsed account gets in once it is renewed @desktop', async ({ page, installation }) => {
  const user = await installation.addUser({ lapsed: true });
  await signIn(page, user, '/search');
  await expect(page.getByRole('heading', { name: NO_SUBSCRIPTION })).toBeVisible();

  await installation.leads('team', 'subscription', user.teamId, 'active');
  await button(page, 'Check again').click();
  await expect(page.getByRole('heading', { name: 'Search' })).toBeVisible();
});

test('an invitation signs in, once, and ends the sign-in before it', async ({
  page,
  context,
  installation,
}) => {
  const user = await installation.addUser();
  const { teamId, id } = user;
  const invitee = { email: `invited-${id}@example.com`, password: 'a long enough password' };
  const { invitationUrl } = await installation.operator(accountOperatorRoutes.addUser, {
    body: { email: invitee.email, teamId },
  });
  async function choose(password) {
    await page.getByLabel('New password').fill(password);
    await button(page, 'Save and sign in').click();
  }

  await signIn(page, user);
  await page.goto(invitationUrl);
  const [{ value: refreshToken }] = await context.cookies();
  await choose('short');
  await expect(page.getByRole('alert')).toContainText('at least 10 characters');
  await choose(invitee.password);
  await expect(page).toHaveURL('/');
  await expect(user.call(accountRoutes.refresh, { body: { refreshToken } })).rejects.toThrow('401');

  await page.goto(invitationUrl);
  await choose('another long password');
  await expect(page.getByRole('alert')).toContainText('expired or was used');
});

test('signing out leaves nothing of the user in the browser', async ({
  page,
  context,
  installation,
}) => {
  const user = await installation.addUser();
  await signIn(page, user, '/settings');

  await button(page, 'Sign out').click();

  await expect(page).toHaveURL('/sign-in');
  await expect.poll(() => context.cookies()).toEqual([]);
  await expect.poll(() => readableByScripts(page)).not.toContain(user.id);
});

test('signing out with no network holds after a reload', async ({
  page,
  context,
  installation,
}) => {
  await signIn(page, await installation.addUser(), '/settings');
  await page.route('**/api/**', (route) => route.abort());
  await button(page, 'Sign out').click();
  await expectSignInScreen(page);
  // A request that is sent while the page unloads passes its routes.
  await context.setOffline(true);
  await page.goto('about:blank');
  await page.unrouteAll();
  await context.setOffline(false);
  expect(await context.cookies()).toHaveLength(1);

  await page.goto('/settings');

  await expectSignInScreen(page);
  await expect.poll(() => context.cookies()).toEqual([]);
});

test('tabs share one sign-in, and follow a change of user', async ({
  page,
  context,
  installation,
}) => {
  const [first, second] = [await installation.addUser(), await installation.addUser()];
  await signIn(page, first, '/settings');
  const other = await context.newPage();
  await Promise.all([other.goto('/settings'), page.reload()]);
  await expect(other.getByRole('main').getByText(first.email)).toBeVisible();

  await button(page, 'Sign out').click();
  await expectSignInScreen(other);
  await signIn(page, second);

  await expect(other).toHaveURL('/');
  await other.getByRole('link', { name: 'Settings' }).click();
  await expect(other.getByRole('main').getByText(second.email)).toBeVisible();
});
