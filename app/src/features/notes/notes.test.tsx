import { accountRoutes } from '@leads/contract/accounts/routes';
import { noteRoutes } from '@leads/contract/notes/routes';
import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { expectPath, launchApp, launchSignedIn, submitSignIn, tap, type } from '../../testing/app';
import { returnToForeground } from '../../testing/app-state';
import { purgeCache } from '../../testing/files';
import { keychain } from '../../testing/keychain';
import { network } from '../../testing/network';
import { withServer } from '../../testing/server';
import { storedText } from '../../testing/storage';

const server = withServer();
const SCHOOL = '/projects/school';

beforeAll(() => server.load({ projects: [{ id: 'school', title: 'School', stage: 'design' }] }));

const onServer = async (user) => (await user.call(noteRoutes.list)).items.map(({ body }) => body);
const isUpload = (path) => path.startsWith('/api/v1/notes/');

function writeOnDesktop(user, body, editId, basedOn = []) {
  const target = { targetType: 'project', targetId: 'school' };
  const edit = { ...target, body, editId, basedOn, updatedAt: new Date().toISOString() };
  return user.call(noteRoutes.save, { params: { id: `note-${user.id}` }, body: edit });
}

/** Saves a note whose upload hangs, as on one bar of signal. */
async function writeUnsent(text) {
  network.intercept = ({ path, pass }) => (isUpload(path) ? new Promise(() => undefined) : pass());
  await tap('Notes');
  await type('New note', text);
  await tap('Save note');
  await screen.findByText('Waiting to sync');
}

test('a note is made without the crypto global, and its reply leaves the next one alone', async () => {
  const user = await server.addUser();
  await launchSignedIn(user, SCHOOL);
  let answer;
  const answered = new Promise((resolve) => (answer = resolve));
  network.intercept = ({ path, pass }) => (isUpload(path) ? answered.then(() => pass()) : pass());
  const crypto = Object.getOwnPropertyDescriptor(globalThis, 'crypto');
  delete globalThis.crypto;
  try {
    await tap('Notes');
    await type('New note', 'Call Ana');
    await tap('Save note');
    await screen.findByText('Waiting to sync');
    await waitFor(() => expect(screen.getByLabelText('New note')).toHaveDisplayValue(''));
  } finally {
    Object.defineProperty(globalThis, 'crypto', crypto);
  }

  await type('New note', 'And the roof');
  answer();

  await screen.findByText(/^Today at/);
  expect(screen.getByLabelText('New note')).toHaveDisplayValue('And the roof');
  expect(await onServer(user)).toEqual(['Call Ana']);
});

test("leaving a note unedited sends nothing, and shows the desktop's newer text", async () => {
  const user = await server.addUser();
  await writeOnDesktop(user, 'Old text', 'first');
  await launchSignedIn(user, SCHOOL);
  await tap('Notes (1)');
  await tap('Edit note');

  await writeOnDesktop(user, 'New text', 'second', ['first']);
  await act(async () => returnToForeground());
  await tap('Save note');

  expect(await screen.findByText('New text')).toBeOnTheScreen();
  expect(network.requests.filter(isUpload)).toEqual([]);
});

test('a screen opened by a link is not covered by the sheet, which returns with its text', async () => {
  await launchSignedIn(await server.addUser(), SCHOOL);
  await tap('Notes');
  await type('New note', 'Half a thou');

  await act(async () => router.push('/following'));
  await screen.findByText('You follow nothing yet');
  expect(screen.queryByLabelText('New note', { includeHiddenElements: true })).toBeNull();

  await act(async () => router.back());
  expect(await screen.findByLabelText('New note')).toHaveDisplayValue('Half a thou');
});

test('an unsent note and a draft outlast a restart, a purged cache and an expired sign-in', async () => {
  const user = await server.addUser();
  const app = await launchSignedIn(user, SCHOOL);
  await writeUnsent('Saved in the basement');
  await waitFor(() => expect(screen.getByLabelText('New note')).toHaveDisplayValue(''));
  await type('New note', 'Half a thou');
  await app.unmountAsync();
  purgeCache();
  await user.call(accountRoutes.signOut, { body: JSON.parse([...keychain.values.values()][0]) });
  network.intercept = undefined;

  await launchApp(SCHOOL);
  await expectPath('/sign-in');
  await submitSignIn(user);

  await waitFor(async () => expect(await onServer(user)).toEqual(['Saved in the basement']));
  await tap('Notes (1) · draft');
  expect(await screen.findByLabelText('New note')).toHaveDisplayValue('Half a thou');
});

test("a lapsed user's unsent note is uploaded, and then nothing is left", async () => {
  const user = await server.addUser();
  const app = await launchSignedIn(user, SCHOOL);
  await writeUnsent('Last words');
  await app.unmountAsync();
  await server.setSubscription(user, 'lapsed');
  network.intercept = undefined;

  await launchApp(SCHOOL);

  await screen.findByText('Your account has no active subscription');
  await waitFor(async () => expect(await storedText()).not.toMatch(/Last words|School/));
  await server.setSubscription(user, 'active');
  expect(await onServer(user)).toEqual(['Last words']);
});

test('signing out asks first, and the next user neither sees nor uploads what was kept', async () => {
  const [first, next] = [await server.addUser(), await server.addUser()];
  await launchSignedIn(first, SCHOOL);
  await writeUnsent('My own lead');
  await act(async () => router.dismissTo('/settings'));
  await tap('Sign out');
  expect(await screen.findByText('1 note has not synced')).toBeOnTheScreen();
  await tap('Keep it and sign out');
  await expectPath('/sign-in');
  Object.assign(network, { intercept: undefined, requests: [] });

  await submitSignIn(next);
  await screen.findByText('Settings');
  await act(async () => router.push(SCHOOL));
  await tap('Notes');
  await screen.findByText(/No notes on this project yet/);
  expect(network.requests.filter(isUpload)).toEqual([]);

  await act(async () => router.dismissTo('/settings'));
  await tap('Sign out');
  await submitSignIn(first);
  await waitFor(async () => expect(await onServer(first)).toEqual(['My own lead']));
  expect(await onServer(next)).toEqual([]);
});
