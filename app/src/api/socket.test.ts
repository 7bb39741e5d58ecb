import { accountRoutes } from '@leads/contract/accounts/routes';
import { settingsRoutes } from '@leads/contract/settings/routes';
import { waitFor } from '@testing-library/react-native';
import { dropSockets } from '../testing/network';
import { withServer } from '../testing/server';
import { createApi } from './client';
import { openSocket } from './socket';
import { send } from './transport';

const server = withServer();

test('the socket renews a refused token, and comes back after a drop', async () => {
  const { email, password, call } = await server.addUser();
  const fetchAccessToken = jest.fn(
    async () => (await send(accountRoutes.signIn, { body: { email, password } })).accessToken,
  );
  const closed = new AbortController().signal;
  const api = createApi({ accessToken: 'expired', fetchAccessToken, onFailure: jest.fn(), closed });
  const heard = [];
  const socket = openSocket(api, (message) => {
    if (message.type !== 'heartbeat') heard.push(message.topic ?? message.type);
  });
  const expectHeard = (...all) => waitFor(() => expect(heard).toEqual(all), { timeout: 30_000 });

  try {
    await expectHeard('ready');
    dropSockets();
    await expectHeard('ready', 'ready');
    await call(settingsRoutes.change, { body: { mutedTypes: [] } });
    await expectHeard('ready', 'ready', 'settings');
    expect(fetchAccessToken).toHaveBeenCalledTimes(1);
  } finally {
    socket.close();
  }
});
