import { randomUUID } from 'node:crypto';
import { noteRoutes } from '@leads/contract/notes/routes';
import { expect, type Page } from '@playwright/test';
import { expectAccessible, signIn, test } from './testing/fixtures';

const button = (page: Page, name) => page.getByRole('button', { name, exact: true });
const openNotes = (page: Page) => button(page, /^Notes/).click();
const bodies = async (user) => (await user.call(noteRoutes.list)).items.map(({ body }) => body);

async function seed(installation) {
  const id = randomUUID();
  await installation.load({ projects: [{ id, title: 'Harbour Middle School', stage: 'design' }] });
  const user = await installation.addUser();
  return { user, path: `/projects/${id}`, target: { targetType: 'project', targetId: id } };
}

async function save(page: Page, text, field = 'New note') {
  await page.getByRole('textbox', { name: field }).fill(text);
  await button(page, 'Save note').click();
  await expect(page.getByRole('textbox', { name: 'New note' })).toHaveValue('');
}

test('a note is written, edited offline into a conflict, restored and deleted @phone', async ({
  page,
  context,
  installation,
}) => {
  const { user, path, target } = await seed(installation);
  await signIn(page, user, path);
  await openNotes(page);
  await expect(page.getByText('No notes on this project yet')).toBeVisible();

  await page.getByLabel('New note').fill('x'.repeat(2003));
  await button(page, 'Save note').click();
  await expect(page.getByText('The limit is 2,000 characters. Remove 3 characters.')).toBeVisible();
  await button(page, 'Close').click();
  await button(page, 'Keep writing').click();
  await save(page, 'Ana wants samples of the bronze finish.');
  await expect(page.getByText(/^Today at/)).toBeVisible();

  await context.setOffline(true);
  await button(page, 'Edit note').click();
  const [{ id, editId, updatedAt }] = (await user.call(noteRoutes.list)).items;
  await user.call(noteRoutes.save, {
    params: { id },
    body: { ...target, body: 'Samples were sent on Monday.', updatedAt, basedOn: [editId] },
  });
  await save(page, 'Ana wants samples of the black finish too.', 'Edit note');
  await expect(page.getByText('Waiting to sync')).toBeVisible();

  await context.setOffline(false);
  await expect(page.getByText('Waiting to sync')).toBeHidden();
  await expect(page.getByLabel('Other version')).toContainText('Samples were sent on Monday.');
  await expectAccessible(page);

  await button(page, 'Keep as a note').click();
  await expect(page.getByLabel('Other version')).toBeHidden();
  await button(page, 'Delete note').last().click();
  await button(page, 'Delete').click();
  await expect.poll(() => bodies(user)).toEqual(['Samples were sent on Monday.']);
});

test('unsent notes from two tabs outlast a reload, and each arrives once @desktop', async ({
  page,
  context,
  installation,
}) => {
  const { user, path } = await seed(installation);
  await context.route('**/api/v1/notes/*', (route) => route.abort());
  await signIn(page, user, path);
  await openNotes(page);
  const other = await context.newPage();
  await other.goto(path);
  await openNotes(other);

  await save(page, 'From the first tab');
  await save(other, 'From the second tab');
  await expect(page.getByText('Waiting to sync')).toHaveCount(2);
  await other.close();

  await page.goto('/settings');
  await button(page, 'Sign out').click();
  await expect(page.getByText('2 notes have not synced')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Stay signed in').click();

  await context.unrouteAll();
  await page.goto(path);
  await openNotes(page);
  await expect(page.getByText(/^Today at/)).toHaveCount(2);
  expect(await bodies(user)).toEqual(['From the second tab', 'From the first tab']);
});
