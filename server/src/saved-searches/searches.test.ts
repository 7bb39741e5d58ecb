import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { savedSearchRoutes as routes } from '@leads/contract/saved-searches/routes';
import { expect, test } from 'vitest';
import { notificationsOf, notify, outcomes } from '../testing/activity';
import { useServer } from '../testing/server';

const server = useServer();

const definition = (query, fields = {}) => ({
  kind: 'project',
  query,
  filters: {},
  near: null,
  ...fields,
});
const run = (user, search, count = 0) => user.call(routes.recordRun, { body: { search, count } });
const save = (user, id, search, alertsOn = false) =>
  user.call(routes.save, { params: { id }, body: { name: id, search, alertsOn } });

test('an identical search updates its entry with the new time and count', async () => {
  const user = await server.signUp();
  await run(user, definition('roof', { filters: { stage: ['design', 'bidding'] } }), 3);
  server.clock.advance({ minutes: 5 });
  const again = definition(' ROOF ', { filters: { stage: ['bidding', 'design'] } });
  await Promise.all([run(user, again, 4), run(user, again, 4)]);

  expect((await user.call(routes.list)).recent).toMatchObject([
    { lastCount: 4, lastRunAt: server.clock.now().toISOString() },
  ]);
});

test('the newest 20 are kept, and neither trimming nor swiping removes a saved search', async () => {
  const user = await server.signUp();
  await save(user, 'kept', definition('search 0'));
  await save(user, 'also kept', definition('search 21'));
  for (let n = 0; n < 22; n += 1) {
    server.clock.advance({ seconds: 1 });
    await run(user, definition(`search ${n}`));
  }
  const { recent } = await user.call(routes.list);
  expect(recent.map(({ search }) => search.query)).toEqual(
    Array.from({ length: 20 }, (_, n) => `search ${21 - n}`),
  );

  await user.call(routes.remove, { params: { id: recent[0].id } });
  const after = await user.call(routes.list);
  expect([after.recent.length, after.saved.map(({ name }) => name)]).toEqual([
    19,
    ['also kept', 'kept'],
  ]);
});

test('parallel requests stop at 25 alerts, and searches can still be saved without one', async () => {
  const user = await server.signUp();
  const calls = Array.from({ length: 30 }, (_, n) =>
    save(user, `s${n}`, definition(`q${n}`), true),
  );
  expect(await outcomes(calls)).toEqual({
    succeeded: 25,
    refusals: ['You can have alerts on at most 25 searches. Turn one off first.'],
  });
  await save(user, 'plain', definition('q'));
  expect((await user.call(routes.list)).saved).toHaveLength(26);
});

test('"near me" can be saved, but not with an alert', async () => {
  const user = await server.signUp();
  const search = definition('', { near: 'me', filters: { radiusMeters: 8000 } });
  await expect(save(user, 'here', search, true)).rejects.toThrow('An alert needs a typed place');
  await save(user, 'here', search);
  expect((await user.call(routes.list)).saved).toMatchObject([{ search, alertsOn: false }]);
});

test('an alert on a company search tells of new firms that match, once', async () => {
  const user = await server.signUp();
  const load = async (...companies) => {
    const file = join(server.context.settings.dataDir, 'firms.json');
    await writeFile(file, JSON.stringify({ companies }));
    await server.leads(['import', file]);
    await notify(server);
  };
  const firm = (id, type) => ({
    id,
    name: `Glazing ${id}`,
    type,
    address: 'Plano, TX',
    preferredBuildingTypes: ['School'],
  });
  await load(firm('old', 'subcontractor'));
  const filters = { companyType: ['subcontractor'], region: ['TX'], buildingType: ['School'] };
  await save(user, 'glaziers', definition('glazing', { kind: 'company', filters }), true);

  await load(firm('old', 'subcontractor'), firm('new', 'subcontractor'), firm('other', 'owner'));
  await notify(server);
  expect(await notificationsOf(user)).toMatchObject([
    {
      body: expect.stringContaining('1 new company'),
      data: { targetType: 'search', targetId: 'glaziers' },
    },
  ]);
  expect((await user.call(routes.list)).saved).toMatchObject([{ newCount: 1 }]);
});
