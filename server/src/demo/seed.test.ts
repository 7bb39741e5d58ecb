import { accountRoutes } from '@leads/contract/accounts/routes';
import { updateRoutes } from '@leads/contract/updates/routes';
import { subDays } from 'date-fns/subDays';
import { expect, onTestFinished, test } from 'vitest';
import { createApiClient } from '../cli/api-client';
import { insertProjects } from '../testing/rows';
import { startServer } from '../testing/server';
import { inventCatalogue } from './fiction/catalogue';
import { seedDemo } from './seed';

async function start() {
  const server = await startServer();
  onTestFinished(server.close);
  const now = server.clock.now();
  const rewind = (days) => server.clock.set(subDays(now, days));
  return { ...server, options: { projects: 60, documented: 5, rewind } };
}

test('the same recipe gives the same catalogue, and another seed another', async () => {
  const recipe = { seed: 1, today: '2027-03-01', projects: 50, documented: 3 };
  expect(await inventCatalogue(recipe)).toEqual(await inventCatalogue(recipe));
  expect(await inventCatalogue({ ...recipe, seed: 2 })).not.toEqual(await inventCatalogue(recipe));
});

test('a seeding that broke off is finished, and gives a rep news, documents and a sign-in', async () => {
  const { context, db, stranger, url, options } = await start();
  function rewindUntilLastWeek(days) {
    if (days > 0 && days < 7) throw new Error('Interrupted');
    options.rewind(days);
  }
  await expect(seedDemo(context, { ...options, rewind: rewindUntilLastWeek })).rejects.toThrow(
    'Interrupted',
  );
  const signIns = await seedDemo(context, options);
  expect(await seedDemo(context, options)).toEqual(signIns);

  const grants = await Promise.all(
    signIns.map((body) => stranger.call(accountRoutes.signIn, { body })),
  );
  expect(grants.map(({ user }) => user.subscriptionStatus)).toEqual([
    ...Array(4).fill('active'),
    'lapsed',
  ]);
  const placed = db.selectFrom('projects').select('id').where('lat', 'is not', null);
  expect(await placed.execute()).toHaveLength(60);
  const states = await db.selectFrom('documents').select('state').distinct().execute();
  expect(states).toEqual([{ state: 'ready' }]);

  const { items } = await createApiClient(url, grants[0].accessToken).call(updateRoutes.feed, {});
  expect(items.map(({ kind }) => kind)).toEqual(
    expect.arrayContaining(['stage_change', 'new_document', 'new_bidder']),
  );
  expect(items.map(({ summary }) => summary).join()).not.toMatch(/Bidding to Design/i);
});

test('a store with real data gets no demo', async () => {
  const server = await start();
  await insertProjects(server, {});
  expect(await seedDemo(server.context, server.options)).toEqual([]);
  expect(await server.db.selectFrom('users').select('id').execute()).toEqual([]);
});
