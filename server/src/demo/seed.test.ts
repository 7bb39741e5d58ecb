import { accountRoutes } from '@leads/contract/accounts/routes';
import { expect, onTestFinished, test } from 'vitest';
import { insertProjects } from '../testing/rows';
import { startServer } from '../testing/server';
import { seedDemo } from './seed';

async function start() {
  const server = await startServer();
  onTestFinished(server.close);
  return server;
}

test('an empty store is seeded once, with placed projects and sign-ins that work', async () => {
  const { context, db, stranger } = await start();
  const signIns = await seedDemo(context);
  expect(await seedDemo(context)).toEqual(signIns);

  const grants = await Promise.all(
    signIns.map((body) => stranger.call(accountRoutes.signIn, { body })),
  );
  expect(grants.map(({ user }) => user.subscriptionStatus)).toEqual([
    ...Array(4).fill('active'),
    'lapsed',
  ]);
  expect(
    await db.selectFrom('projects').select('id').where('lat', 'is not', null).execute(),
  ).toHaveLength(300);
});

test('a store with real data gets no demo', async () => {
  const server = await start();
  await insertProjects(server, {});
  expect(await seedDemo(server.context)).toEqual([]);
  expect(await server.db.selectFrom('users').select('id').execute()).toEqual([]);
});
