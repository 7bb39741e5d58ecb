import { execFile, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import { accountOperatorRoutes } from '@leads/contract/accounts/operator-routes';
import { accountRoutes } from '@leads/contract/accounts/routes';
import { routePath } from '@leads/contract/api/route';

// Imports no test runner, so that Playwright and the phone presets can both use it.
// Each runs in its own workspace folder, one below the package.
const LEADS = join(process.cwd(), '../bin/leads.js');

export type Installation = Awaited<ReturnType<typeof startInstallation>>;

function clientOf(url, bearer) {
  return async (route, { params = {}, query = {}, body = undefined } = {}) => {
    const response = await fetch(
      `${url}${routePath(route, params)}?${new URLSearchParams(query)}`,
      {
        method: route.method,
        headers: {
          authorization: `Bearer ${bearer}`,
          ...(body && { 'content-type': 'application/json' }),
        },
        body: body && JSON.stringify(body),
      },
    );
    const text = await response.text();
    if (!response.ok) throw new Error(`${route.method} ${route.path}: ${response.status} ${text}`);
    return text ? JSON.parse(text) : undefined;
  };
}

/** Runs the built `leads serve` on an empty store, and seeds it as an operator would. */
export async function startInstallation(settings = {}, command = LEADS) {
  const folder = await mkdtemp(join(tmpdir(), 'leads-acceptance-'));
  const operatorKey = randomUUID();
  const env = {
    PATH: process.env.PATH,
    LEADS_DATA_DIR: join(folder, 'data'),
    LEADS_OPERATOR_KEY: operatorKey,
    LEADS_LOG_LEVEL: 'warn',
    PORT: '0',
    ...settings,
  };
  const server = spawn(process.execPath, [command, 'serve'], {
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(server, 'exit');
  const [line] = await Promise.race([
    once(createInterface(server.stdout), 'line'),
    exited.then(() => Promise.reject(new Error('The server did not start'))),
  ]);
  const url = /http\S+/.exec(line)[0];
  const operator = clientOf(url, operatorKey);

  /** Runs a command, and resolves to what it prints with `--json`. */
  async function leads(...args) {
    const run = promisify(execFile)(process.execPath, [command, ...args, '--json'], { env });
    return JSON.parse((await run).stdout);
  }

  /** Writes a file for a command to read, and resolves to its path. */
  async function file(name, content) {
    await writeFile(join(folder, name), content);
    return join(folder, name);
  }

  return {
    url,
    operator,
    leads,
    file,

    /** Imports `{projects, companies, contacts, participations, documents}`. */
    load: async (records) =>
      leads('import', await file(`${randomUUID()}.json`, JSON.stringify(records))),

    /** A new user, in a new team unless one is named. `call` is the API as another of their devices. */
    async addUser({ teamId = undefined, lapsed = false, ...fields } = {}) {
      teamId ??= (await operator(accountOperatorRoutes.addTeam, { body: { name: 'Northwest' } }))
        .id;
      const credentials = { email: `${randomUUID()}@example.com`, password: randomUUID() };
      const body = { ...credentials, teamId, ...fields };
      await operator(accountOperatorRoutes.addUser, { body });
      if (lapsed) {
        const input = { params: { id: teamId }, body: { status: 'lapsed' } };
        await operator(accountOperatorRoutes.setSubscription, input);
      }
      const { user, accessToken } = await clientOf(url, 'none')(accountRoutes.signIn, { body });
      return { ...user, password: body.password, call: clientOf(url, accessToken) };
    },

    async stop() {
      server.kill();
      await exited;
      await rm(folder, { recursive: true, force: true });
    },
  };
}
