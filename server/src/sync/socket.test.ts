import { accountOperatorRoutes } from '@leads/contract/accounts/operator-routes';
import { accountRoutes } from '@leads/contract/accounts/routes';
import { noteRoutes } from '@leads/contract/notes/routes';
import { savedSearchRoutes } from '@leads/contract/saved-searches/routes';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { follow, newProjectTarget, share } from '../testing/activity';
import { useServer } from '../testing/server';
import { recordUpdates } from '../updates/record';
import { publish } from './publish';
import * as sockets from './testing/client';

const server = useServer();

const open = (greeting) => sockets.open(server, greeting);
const connect = (user) => sockets.connect(server, user);

test('each change reaches its owners and nobody else', async () => {
  const ana = await server.signUp();
  const [bo, cy] = [
    await server.signUp({ teamId: ana.teamId }),
    await server.signUp({ teamId: ana.teamId }),
  ];
  const [toAna, toBo, toCy] = await Promise.all([ana, bo, cy].map(connect));
  const target = await newProjectTarget(server);
  const now = server.clock.now();

  await follow(ana, target);
  await ana.call(noteRoutes.save, {
    params: { id: 'n' },
    body: { ...target, body: 'x', updatedAt: now },
  });
  const search = { kind: 'project', query: 'x', filters: {}, near: null };
  await ana.call(savedSearchRoutes.recordRun, { body: { search, count: 0 } });
  await share(ana, bo, target);
  const update = {
    ...target,
    projectId: target.targetId,
    kind: 'new_bidder',
    summary: '',
    createdAt: now,
  };
  await server.context.transaction((tx) => recordUpdates(tx, [update]));
  // Heard last by everyone, so whatever else was coming has come.
  await publish(server.db, 'settings', [ana.id, bo.id, cy.id]);

  await expect
    .poll(() => toAna.heard)
    .toEqual(['follows', 'feed', 'notes', 'searches', 'shares', 'feed', 'settings']);
  await expect.poll(() => toBo.heard).toEqual(['shares', 'settings']);
  await expect.poll(() => toCy.heard).toEqual(['settings']);
});

test('a change for more users than one NOTIFY holds still arrives', async () => {
  const user = await server.signUp();
  const { heard } = await connect(user);
  await publish(server.db, 'feed', [
    ...Array.from({ length: 500 }, () => crypto.randomUUID()),
    user.id,
  ]);
  await expect.poll(() => heard).toEqual(['feed']);
});

test.each(['nonsense', '{"accessToken":"forged"}'])(
  'the greeting %s closes the socket',
  async (greeting) => {
    const { heard, closed } = await open(greeting);
    expect([await closed, heard]).toEqual([4401, []]);
  },
);

test('a lapse closes open sockets, and refuses new ones', async () => {
  const user = await server.signUp();
  const { closed } = await connect(user);
  const input = { params: { id: user.teamId }, body: { status: 'lapsed' } };
  await server.operator.call(accountOperatorRoutes.setSubscription, input);
  expect(await closed).toBe(4403);
  expect(await (await open(JSON.stringify(user.grant))).closed).toBe(4403);
});

test('signing out closes the socket', async () => {
  const user = await server.signUp();
  const { closed } = await connect(user);
  await server.stranger.call(accountRoutes.signOut, { body: user.grant });
  expect(await closed).toBe(4401);
});

test.runIf(process.env.TEST_DATABASE_URL)(
  'after losing Postgres, the server listens again and says to refetch',
  async () => {
    const user = await server.signUp();
    const { heard } = await connect(user);
    await sql`select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and application_name = 'leads listener'`.execute(server.db);
    await expect.poll(() => heard).toEqual(['ready']);
    await publish(server.db, 'feed', [user.id]);
    await expect.poll(() => heard).toEqual(['ready', 'feed']);
  },
);
