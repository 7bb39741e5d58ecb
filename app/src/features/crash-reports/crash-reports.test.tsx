import { ANYTHING_PLANTED, planted, plantedMessage } from '@leads/acceptance/testing/planted';
import { screen, waitFor } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import { crashReporter } from '../../platform/crash-reporter';
import { expectPath, launchSignedIn, tap } from '../../testing/app';
import { takeCrashes } from '../../testing/crash-watch';
import { withServer } from '../../testing/server';

jest.mock('../contacts/contact-screen', () => ({
  ContactScreen() {
    throw new RangeError(jest.requireActual('@leads/acceptance/testing/planted').plantedMessage);
  },
}));

const server = withServer();
const reports = [];
const initNativeSdk = jest.fn(async () => true);
NativeModules.RNSentry = {
  initNativeSdk,
  captureEnvelope: async (base64) => reports.push(Buffer.from(base64, 'base64').toString()),
  fetchNativeRelease: async () => ({ id: 'leads', version: '1.0', build: '7' }),
  setTag: () => undefined,
  addBreadcrumb: () => undefined,
};

test('without a DSN, Sentry is never started', async () => {
  delete process.env.EXPO_PUBLIC_SENTRY_DSN;
  await crashReporter.start(async () => null);
  expect(initNativeSdk).not.toHaveBeenCalled();
});

test('a crash offers a way on, and its report holds nothing personal', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  process.env.EXPO_PUBLIC_SENTRY_DSN = 'http://key@127.0.0.1/1';
  await crashReporter.start(async () => null);
  console.error(plantedMessage);

  await launchSignedIn(await server.addUser(), `/contacts/planted-id?q=${planted.query}`);
  await screen.findByText('Something went wrong');
  await waitFor(() => expect(reports).not.toEqual([]));
  await tap('Go to Today');
  await expectPath('/');

  expect(takeCrashes()).toContainEqual(new RangeError(plantedMessage));
  expect(JSON.parse(reports[0].split('\n')[2])).toMatchObject({
    release: 'leads@1.0+7',
    tags: { screen: '/contacts/[id]' },
    exception: { values: [{ type: 'RangeError' }] },
  });
  expect(reports.join()).not.toMatch(ANYTHING_PLANTED);
  expect(initNativeSdk).toHaveBeenCalledWith(
    expect.objectContaining({ maxBreadcrumbs: 0, enableNetworkBreadcrumbs: false }),
  );
});
