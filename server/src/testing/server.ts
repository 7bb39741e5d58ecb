import { randomUUID } from 'node:crypto';
import { accountOperatorRoutes } from '@leads/contract/accounts/operator-routes';
import { accountRoutes } from '@leads/contract/accounts/routes';
import { afterAll, beforeAll, inject } from 'vitest';
import { createApiClient } from '../cli/api-client';
import { buildApp } from '../http/app';
import { openInstallation } from '../installation';
import { createLog } from '../log';
import { readSettings } from '../settings';
import { runLeads } from './command';
import { copyStore } from './stores';

export const PASSWORD = 'a password for tests';

/** Stands still until a test moves it. */
function createClock() {
  let now = new Date('2027-03-01T15:00:00Z');
  return {
    now: () => now,
    set: (time) => void (now = new Date(time)),
    advance: ({ days = 0, minutes = 0, seconds = 0 }) =>
      void (now = new Date(now.getTime() + ((days * 1440 + minutes) * 60 + seconds) * 1000)),
  };
}

/** The real server, listening on loopback, on a store of its own. */
export async function startServer({ env = {}, inFolder = false } = {}) {
  const store = await copyStore(inject('template'), { inFolder });
  const clock = createClock();
  const logLines = [];
  const log = createLog('info', {
    write(line) {
      logLines.push(line);
      if (JSON.parse(line).level >= 50) process.stderr.write(line);
    },
  });
  const settings = readSettings({ ...store.env, ...env });
  const installation = await openInstallation({ settings, log, clock, duty: 'server' });
  const { context } = installation;
  const app = await buildApp(context);
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  const operator = createApiClient(url, context.secrets.operatorKey);
  const stranger = createApiClient(url, 'none');

  /** A new user, signed in. `call` outlives the access token, so tests can move the clock. */
  async function signUp({ teamId = undefined, ...fields } = {}) {
    teamId ??= (await operator.call(accountOperatorRoutes.addTeam, { body: { name: 'Team' } })).id;
    const body = { email: `${randomUUID()}@example.com`, password: PASSWORD, teamId, ...fields };
    await operator.call(accountOperatorRoutes.addUser, { body });

    const signIn = () => stranger.call(accountRoutes.signIn, { body });
    let grant = await signIn();
    let grantedAt = clock.now();
    async function accessToken() {
      if (clock.now() !== grantedAt) [grant, grantedAt] = [await signIn(), clock.now()];
      return grant.accessToken;
    }
    const call = async (route, input = {}) =>
      createApiClient(url, await accessToken()).call(route, input);
    return { ...grant.user, grant, accessToken, call };
  }

  return {
    url,
    context,
    db: context.db,
    clock,
    logLines,
    operator,
    stranger,
    signUp,
    /** Runs the built `leads` command against this server. */
    leads: (args, options = {}) =>
      runLeads(args, {
        ...options,
        env: { LEADS_URL: url, LEADS_OPERATOR_KEY: context.secrets.operatorKey },
      }),
    async close() {
      await app.close();
      await installation.close();
      await store.remove();
    },
  };
}

/** One server for a test file. Its fields are filled in before the first test. */
export function useServer(options = {}) {
  const server = {} as Awaited<ReturnType<typeof startServer>>;
  beforeAll(async () => void Object.assign(server, await startServer(options)));
  afterAll(() => server.close());
  return server;
}
