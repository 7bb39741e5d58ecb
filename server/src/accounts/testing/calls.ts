import { accountRoutes } from '@leads/contract/accounts/routes';
import { createApiClient } from '../../cli/api-client';
import { buildApp } from '../../http/app';
import { PASSWORD } from '../../testing/server';

export const NEW_PASSWORD = 'a newer password for tests';

export const codeOf = (call) =>
  call.then(
    () => 'ok',
    ({ code }) => code,
  );

export function accountCalls(server) {
  const call = (route, body) => server.stranger.call(route, { body });
  return {
    signIn: (email, password = PASSWORD) => call(accountRoutes.signIn, { email, password }),
    refresh: (refreshToken, attemptId = undefined) =>
      call(accountRoutes.refresh, { refreshToken, attemptId }),
    me: (accessToken) => createApiClient(server.url, accessToken).call(accountRoutes.me, {}),
    openLink: (url, more = {}) =>
      call(accountRoutes.choosePassword, {
        token: new URL(url).searchParams.get('token'),
        password: NEW_PASSWORD,
        ...more,
      }),
  };
}

/** Another API server on the same database, which is all that two processes share. */
export function secondApi({ context }, settings = {}) {
  return buildApp({ ...context, settings: { ...context.settings, ...settings } });
}
