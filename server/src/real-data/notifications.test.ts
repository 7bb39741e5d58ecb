import { join } from 'node:path';
import { settingsRoutes } from '@leads/contract/settings/routes';
import { expect, test } from 'vitest';
import { follow, notificationsOf, notify } from '../testing/activity';
import { useServer } from '../testing/server';

const server = useServer();

async function load(quarter) {
  const list = join(process.env.REAL_DATA, `lists/bc-major-projects-2025-${quarter}`);
  await server.leads(['import', list, '--mapping', 'bc-major-projects']);
  await notify(server);
}

test("British Columbia's second quarter arrives overnight, as one digest at seven", async () => {
  await load('q1.xlsx');
  const user = await server.signUp();
  for (const targetId of ['bc-4645', 'bc-4759']) {
    await follow(user, { targetType: 'project', targetId });
  }
  await user.call(settingsRoutes.change, {
    body: { quietHours: { start: '22:00', end: '07:00' }, timeZone: 'America/Vancouver' },
  });

  server.clock.set('2027-07-01T23:00-07:00');
  await load('q2.csv');
  server.clock.set('2027-07-02T06:59-07:00');
  await notify(server);
  expect(await notificationsOf(user)).toEqual([]);

  server.clock.advance({ minutes: 1 });
  await notify(server);
  const notifications = await notificationsOf(user);
  expect(notifications).toMatchObject([
    { title: 'During your quiet hours', data: { targetType: 'today' } },
  ]);
  expect(notifications[0].body.match(/Planning to Construction/g)).toHaveLength(2);
});
