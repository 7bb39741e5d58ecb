import { startInstallation } from '@leads/acceptance/testing/installation';
import { waitFor } from '@testing-library/react-native';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { launchSignedIn } from '../../testing/app';
import { network } from '../../testing/network';
import { tray } from '../../testing/notifications';

jest.mock('expo-constants', () => {
  const constants = jest.requireActual('expo-constants');
  const expoConfig = { scheme: 'leads', extra: { eas: { projectId: 'a-project' } } };
  return { ...constants, __esModule: true, default: { ...constants.default, expoConfig } };
});

let server;
const expo = createServer((_, response) => response.writeHead(503).end());
beforeAll(async () => {
  await once(expo.listen(0, '127.0.0.1'), 'listening');
  const EXPO_BASE_URL = `http://127.0.0.1:${expo.address().port}`;
  server = await startInstallation({ LEADS_PUSH: 'expo', EXPO_BASE_URL });
  network.serverUrl = server.url;
});
afterAll(() => server.stop().finally(() => expo.close()));

test('a phone gives its Expo token to a server that pushes through Expo', async () => {
  Object.assign(tray, { permission: 'granted', expoToken: 'ExponentPushToken[phone]' });
  const accepted = [];
  network.intercept = async ({ init, pass }) => {
    const response = await pass();
    if (response.ok && init.body) accepted.push(JSON.parse(init.body));
    return response;
  };

  await launchSignedIn(await server.addUser());
  await waitFor(() => expect(accepted).toContainEqual({ service: 'expo', token: tray.expoToken }));
  expect(tray.channels.includes('default')).toBe(process.env.EXPO_OS === 'android');
});
