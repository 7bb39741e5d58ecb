import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { operatorOf } from './operator';

// Imports no test runner, so that Playwright and the phone presets can both use it.
// Each runs in its own workspace folder, one below the package.
const LEADS = join(process.cwd(), '../bin/leads.js');

export type Installation = Awaited<ReturnType<typeof startInstallation>>;

/** Runs the built `leads serve` on an empty store. */
export async function startInstallation(settings = {}, command = LEADS, options = []) {
  const folder = await mkdtemp(join(tmpdir(), 'leads-acceptance-'));
  const env = {
    PATH: process.env.PATH,
    LEADS_DATA_DIR: join(folder, 'data'),
    LEADS_OPERATOR_KEY: randomUUID(),
    LEADS_LOG_LEVEL: 'warn',
    PORT: '0',
    ...settings,
  };
  const server = spawn(process.execPath, [command, 'serve', ...options], {
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(server, 'exit');
  const [line] = await Promise.race([
    once(createInterface(server.stdout), 'line'),
    exited.then(() => Promise.reject(new Error('The server did not start'))),
  ]);
  const url = /http\S+/.exec(line)[0];

  return {
    ...operatorOf({ url, folder, command, env }),

    async stop() {
      server.kill();
      await exited;
      await rm(folder, { recursive: true, force: true });
    },
  };
}
