import { once } from 'node:events';
import { tmpdir } from 'node:os';
import { createInterface } from 'node:readline';
import { accountRoutes } from '@leads/contract/accounts/routes';
import { expect, inject, onTestFinished, test } from 'vitest';
import { runLeads, spawnLeads } from '../testing/command';
import { copyStore } from '../testing/stores';
import { createApiClient } from './api-client';
import { createProgram } from './program';

async function setUp() {
  const store = await copyStore(inject('template'));
  const env = { ...store.env, PORT: '0', LEADS_LOG_LEVEL: 'warn' };
  const stops = [];
  onTestFinished(async () => {
    for (const stop of stops) await stop();
    await store.remove();
  });
  return {
    env,
    leads: (args, input) => runLeads(args, { env, input }),
    async serve() {
      const child = spawnLeads(['serve'], env);
      const exited = once(child, 'exit');
      const stop = (signal = 'SIGTERM') => (child.kill(signal), exited);
      stops.push(stop);
      const [line] = await once(createInterface(child.stdout), 'line');
      return { url: /http\S+/.exec(line)[0], stop };
    },
  };
}

const signIn = ({ url }, email, password) =>
  createApiClient(url, 'none').call(accountRoutes.signIn, { body: { email, password } });

test('commands work with and without a server, and what they did survives kill -9', async () => {
  const { leads, serve } = await setUp();
  const team = (await leads(['team', 'add', 'Northwest', '--seats', '2', '--json'])).json();

  const first = await serve();
  expect(first.url).toMatch(/^http:\/\/127\.0\.0\.1:/);
  const add = ['user', 'add', 'Ana@example.com', '--team', team.id, '--admin', '--password-stdin'];
  expect(await leads(add, 'a long password\r\n')).toMatchObject({ status: 0 });
  expect(await leads(['team', 'subscription', team.id, 'lapsed'])).toMatchObject({ status: 0 });
  await first.stop('SIGKILL');

  const second = await serve();
  expect((await signIn(second, 'ana@example.com', 'a long password')).user).toMatchObject({
    isAdmin: true,
    teamName: 'Northwest',
    subscriptionStatus: 'lapsed',
  });
  const invited = await leads(['user', 'add', 'bo@example.com', '--team', team.id]);
  expect(invited.stdout).toContain(`${second.url}/invitation?token=`);
  expect(await second.stop()).toEqual([0, null]);
});

test('commands started together all take effect', async () => {
  const { leads } = await setUp();
  await Promise.all(['A', 'B', 'C'].map((name) => leads(['team', 'add', name])));
  const { items } = (await leads(['team', 'list', '--json'])).json();
  expect(items.map(({ name }) => name).sort()).toEqual(['A', 'B', 'C']);
});

test('a second server refuses an embedded database that is in use', async () => {
  const { env, leads, serve } = await setUp();
  env.DATABASE_URL = '';
  await serve();
  expect(await leads(['serve'])).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/^The database in .* is in use by process \d+\n$/),
  });
});

test.each([
  [{ PORT: 'http' }, 'PORT: must be a number\n'],
  [{ PORT: '70000' }, 'PORT: must be a whole number from 0 to 65535\n'],
  [
    { LEADS_PUSH: 'apns', LEADS_LOG_LEVEL: 'loud' },
    'LEADS_PUSH: must be local or expo\nLEADS_LOG_LEVEL: must be silent, error, warn, info or debug\n',
  ],
  [{ DATABASE_URL: 'mysql://x' }, 'DATABASE_URL: must start with postgres://\n'],
  [{ LEADS_METRICS_KEY: 'short' }, 'LEADS_METRICS_KEY: must have at least 24 characters\n'],
  [{ LEADS_DATA_DIR: import.meta.filename }, expect.stringMatching(/^LEADS_DATA_DIR: EEXIST.*\n$/)],
  [
    {
      LEADS_DATA_DIR: tmpdir(),
      DATABASE_URL: `postgres://me:secret@/leads?host=${import.meta.dirname}`,
    },
    expect.stringMatching(/^DATABASE_URL: connect E\w+ (?!.*secret).*\n$/),
  ],
  [{ LEADS_URL: 'http://127.0.0.1:1' }, 'LEADS_URL needs LEADS_OPERATOR_KEY\n'],
])('the settings %j are refused by name', async (env, stderr) => {
  expect(await runLeads(['team', 'list'], { env })).toMatchObject({
    status: 1,
    stdout: '',
    stderr,
  });
});

test('the embedded database cannot be split between processes', async () => {
  expect(await runLeads(['serve', '--only', 'api'])).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('--only needs DATABASE_URL'),
  });
});

test('a command that is named is loaded without the others', async () => {
  const namesIn = ({ commands }) => commands.map((command) => command.name());
  const all = namesIn(await createProgram());
  for (const name of all) {
    const loaded = namesIn(await createProgram(name));
    expect(loaded).toContain(name);
    expect(loaded, name).not.toEqual(all);
  }
});

test('every command has --help, which explains it and each of its options', async () => {
  const withPaths = (command, path) => [
    { command, path },
    ...command.commands.flatMap((child) => withPaths(child, [...path, child.name()])),
  ];
  const program = await createProgram();
  const commands = withPaths(program, []);
  expect(commands.map(({ path }) => path.join(' '))).toContain('team add');
  for (const { command, path } of commands) {
    let help = '';
    command.exitOverride().configureOutput({ writeOut: (text) => (help += text) });
    expect(() => program.parse([...path, '--help'], { from: 'user' })).toThrow('outputHelp');
    expect(help).toContain(`Usage: ${['leads', ...path].join(' ')}`);
    const descriptions = [command.description(), ...command.options.map((one) => one.description)];
    expect(descriptions, path.join(' ')).not.toContain('');
  }
});
