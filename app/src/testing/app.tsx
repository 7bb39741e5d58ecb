import { PATIENCE_MS } from '@leads/acceptance/checks/driver';
import {
  configure,
  fireEventAsync,
  renderAsync,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { store } from 'expo-router/build/global-state/router-store';
import { getMockContext } from 'expo-router/testing-library';
import { join } from 'node:path';
import { CrashWatch } from './crash-watch';

configure({ asyncUtilTimeout: PATIENCE_MS });

const routes = getMockContext(join(__dirname, '../app'));
// With an empty cache a screen can take longer to transform than a test waits for it.
routes.keys().forEach((file) => routes(file));

// A real server answers when it will, not inside act().
beforeEach(() => void (globalThis.IS_REACT_ACT_ENVIRONMENT = false));

/** Starts the whole app at `url`. To relaunch, call `unmountAsync` on the result and launch again. */
export function launchApp(url = '/') {
  // Not renderRouter, which stops the clock that a real server needs running.
  process.env.EXPO_ROUTER_IMPORT_MODE = 'sync';
  return renderAsync(<ExpoRoot context={routes} location={url} />, { wrapper: CrashWatch });
}

const currentPath = () => store.getRouteInfo().pathname;

export const expectPath = (path: string) => waitFor(() => expect(currentPath()).toBe(path));

export async function type(label: string, text: string) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

export async function tap(name: string | RegExp, role = 'button') {
  await fireEventAsync.press(await screen.findByRole(role, { name }));
}

export async function submitSignIn({ email, password }) {
  await type('E-mail', email);
  await type('Password', password);
  await tap('Sign in');
}

/** Launches the app and signs in through the form, on the way to `url`. */
export async function launchSignedIn(user, url = '/') {
  const app = await launchApp(url);
  await submitSignIn(user);
  await waitFor(() => expect(currentPath()).not.toBe('/sign-in'));
  return app;
}
