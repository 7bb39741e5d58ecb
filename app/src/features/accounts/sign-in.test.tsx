import { act, screen, waitFor } from '@testing-library/react-native';
import { expectPath, launchApp, launchSignedIn, submitSignIn, tap } from '../../testing/app';
import { returnToForeground } from '../../testing/app-state';
import { keychain } from '../../testing/keychain';
import { network } from '../../testing/network';
import { withServer } from '../../testing/server';
import { storedText } from '../../testing/storage';

const server = withServer();
const NO_SUBSCRIPTION = 'Your account has no active subscription';

test('empty fields are explained without asking the server', async () => {
  await launchApp();
  await tap('Sign in');

  expect(await screen.findByText('Enter an e-mail address')).toBeOnTheScreen();
  expect(screen.getByText('Enter your password')).toBeOnTheScreen();
  expect(network.requests).not.toContain('/api/v1/auth/sign-in');
});

test('a wrong password is reported in the form, and the right one then opens the link', async () => {
  const user = await server.addUser();
  await launchApp('/search?q=doors');

  await submitSignIn({ ...user, password: 'not the password' });
  expect(await screen.findByText('Wrong e-mail or password')).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(user.email);

  await submitSignIn(user);
  await expectPath('/search');
  expect(await screen.findByDisplayValue('doors')).toBeOnTheScreen();
});

test('a relaunch signs in from the keychain, the only place that holds the token', async () => {
  const user = await server.addUser();
  await (await launchSignedIn(user)).unmountAsync();
  const first = JSON.parse([...keychain.values.values()][0]).refreshToken;
  expect(keychain.isReadableInPocket).toBe(true);
  expect(await storedText()).not.toContain(first);

  await launchApp('/settings');

  expect(await screen.findByText(user.email)).toBeOnTheScreen();
  await waitFor(() =>
    expect([...keychain.values.values()]).toEqual([expect.not.stringContaining(first)]),
  );
  expect(network.requests).toContain('/healthz');

  await tap('Sign out');
  await waitFor(() => expect(keychain.values.size).toBe(0));
});

test('a renewal is noticed on returning to the app', async () => {
  const user = await server.addUser({ lapsed: true });
  await launchSignedIn(user, '/settings');
  await screen.findByText(NO_SUBSCRIPTION);

  await server.setSubscription(user, 'active');
  await act(async () => returnToForeground());

  expect(await screen.findByText(user.email)).toBeOnTheScreen();
});
