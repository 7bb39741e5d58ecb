import { startInstallation, type Installation } from '@leads/acceptance/testing/installation';
import { accountOperatorRoutes } from '@leads/contract/accounts/operator-routes';
import { network } from './network';

/** Runs the real, built server for this file's tests. The result is filled in before the first. */
export function withServer() {
  const server = {
    setSubscription: ({ teamId }, status) =>
      server.operator(accountOperatorRoutes.setSubscription, {
        params: { id: teamId },
        body: { status },
      }),
  } as Installation & { setSubscription(user, status: 'active' | 'lapsed'): Promise<void> };

  beforeAll(async () => {
    Object.assign(server, await startInstallation());
    network.serverUrl = server.url;
  });
  afterAll(() => server.stop?.());
  return server;
}
