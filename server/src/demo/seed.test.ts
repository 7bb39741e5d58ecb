import { accountRoutes } from '@leads/contract/accounts/routes';
import { calendarDateOf } from '@leads/contract/dates/calendar';
import { followRoutes } from '@leads/contract/follows/routes';
import { standing } from '@leads/contract/standing/standing';
import { updateRoutes } from '@leads/contract/updates/routes';
import { subDays } from 'date-fns/subDays';
import { expect, onTestFinished, test } from 'vitest';
import { createApiClient } from '../cli/api-client';
import { standingOn } from '../standing/testing/calls';
import { insertProjects } from '../testing/rows';
import { startServer } from '../testing/server';
import { DEMO_SIZE } from './commands';
import { inventCatalogue } from './fiction/catalogue';
import { seedDemo } from './seed';

async function start() {
  const server = await startServer();
  onTestFinished(server.close);
  const now = server.clock.now();
  const rewind = (days) => server.clock.set(subDays(now, days));
  return { ...server, options: { projects: 60, documented: 12, rewind } };
}

test('the same recipe gives the same catalogue, and another seed another', async () => {
  const recipe = { seed: 1, today: '2027-03-01', projects: 50, documented: 3 };
  expect(await inventCatalogue(recipe)).toEqual(await inventCatalogue(recipe));
  expect(await inventCatalogue({ ...recipe, seed: 2 })).not.toEqual(await inventCatalogue(recipe));
});

test('each specifying architect has several manuals in each of the last three years', async () => {
  const { editions } = await inventCatalogue({ ...DEMO_SIZE, seed: 7, today: '2027-03-01' });
  const all = (table) => editions.flatMap((edition) => edition[table]);
  const counts = new Map();
  for (const { projectId } of all('documents').filter(({ type }) => type === 'specification')) {
    const { bidDate } = all('projects').findLast(({ id }) => id === projectId);
    const { companyId } = all('participations').find(
      (party) => party.projectId === projectId && party.role === 'architect',
    );
    const key = `${companyId} ${bidDate.slice(0, 4)}`;
    if (/^202[456]/.test(bidDate)) counts.set(key, (counts.get(key) ?? 0) + 1);
  }
  expect(counts.size).toBe(4 * 3);
  expect(Math.min(...counts.values())).toBeGreaterThanOrEqual(2);
});

test('a seeding that broke off is finished, and gives a rep news, every standing and a sign-in', async () => {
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

  const rep = createApiClient(url, grants[0].accessToken);
  const follows = (await rep.call(followRoutes.list, {})).items;
  const answers = await Promise.all(
    follows
      .filter(({ targetType }) => targetType === 'project')
      .map(({ targetId }) => standingOn(rep, targetId)),
  );
  const ours = answers.flatMap(({ items }) => items.filter(({ relation }) => relation === 'ours'));
  expect(new Set(ours.map((item) => item.standing))).toEqual(new Set(standing.options));
  const today = calendarDateOf(context.clock.now());
  const open = answers
    .flatMap(({ closings }) => closings)
    .filter(({ closesOn, closedBeforeMove }) => closesOn > today && !closedBeforeMove);
  expect(open).toHaveLength(7);
  expect(answers.flatMap(({ otherBidDate }) => otherBidDate ?? [])).toEqual([]);

  const { items } = await rep.call(updateRoutes.feed, {});
  expect(items.map(({ summary }) => summary)).toContain('Addendum 1 approves Corvane');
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
