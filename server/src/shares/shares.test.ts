import { notificationRoutes } from '@leads/contract/notifications/routes';
import { shareRoutes } from '@leads/contract/shares/routes';
import { teamRoutes } from '@leads/contract/team/routes';
import { expect, test } from 'vitest';
import { newProjectTarget, notificationsOf, notify, share, outcomes } from '../testing/activity';
import { useServer } from '../testing/server';

const server = useServer();

async function setUp() {
  const ana = await server.signUp({ displayName: 'Ana', isAdmin: true });
  const bo = await server.signUp({ displayName: 'Bo', teamId: ana.teamId });
  return { ana, bo, target: await newProjectTarget(server, { title: 'Library' }) };
}

const box = (user, name) => user.call(shareRoutes.list, { query: { box: name } });

test('a share arrives unread and notifies once, though it is sent again and edited', async () => {
  const { ana, bo, target } = await setUp();
  const id = await share(ana, bo, target, { message: 'Yours?' });
  await notify(server);
  await share(ana, bo, target, { id, message: 'Yours!' });
  await notify(server);

  expect(await box(bo, 'inbox')).toMatchObject({
    unreadCount: 1,
    items: [
      {
        id,
        message: 'Yours!',
        from: { displayName: 'Ana' },
        target: { title: 'Library' },
        readAt: null,
      },
    ],
  });
  expect(await notificationsOf(bo)).toEqual([
    { title: 'Ana shared Library', body: 'Yours?', data: { ...target, shareId: id } },
  ]);

  await bo.call(shareRoutes.markRead, { params: { id } });
  expect((await box(bo, 'inbox')).unreadCount).toBe(0);
  expect((await box(ana, 'sent')).items).toMatchObject([{ id, readAt: expect.any(String) }]);

  await ana.call(shareRoutes.takeBack, { params: { id } });
  expect((await box(bo, 'inbox')).items).toEqual([]);
});

test('a share that is taken back is not announced when the app is next opened', async () => {
  const { ana, bo, target } = await setUp();
  await bo.call(notificationRoutes.register, { body: { service: 'local', token: bo.id } });
  const id = await share(ana, bo, target, { message: 'Meant for Cy' });
  await share(ana, bo, target, { message: 'Yours?' });
  await notify(server);

  await ana.call(shareRoutes.takeBack, { params: { id } });

  expect((await bo.call(notificationRoutes.collect)).items).toMatchObject([{ body: 'Yours?' }]);
  expect(await notificationsOf(bo)).toMatchObject([{ body: 'Yours?' }]);
});

test('a share cannot go to oneself or another team, or run past 500 characters', async () => {
  const { ana, bo, target } = await setUp();
  await expect(share(ana, ana, target)).rejects.toThrow('cannot share with yourself');
  await expect(share(ana, await server.signUp(), target)).rejects.toThrow(
    'only with your own team',
  );
  const sends = [500, 501].map((size) => share(ana, bo, target, { message: 'x'.repeat(size) }));
  expect(await outcomes(sends)).toEqual({
    succeeded: 1,
    refusals: [expect.stringContaining('at most 500 characters')],
  });
  expect((await box(ana, 'sent')).items).toHaveLength(1);
});

test('everyone sees names to share with, and only an admin sees details', async () => {
  const { ana, bo } = await setUp();
  expect((await bo.call(teamRoutes.teammates)).items).toEqual([{ id: ana.id, displayName: 'Ana' }]);
  await expect(bo.call(teamRoutes.members)).rejects.toMatchObject({ code: 'forbidden' });
  expect((await ana.call(teamRoutes.members)).items).toMatchObject([
    { email: ana.email, isAdmin: true, status: 'active' },
    { email: bo.email, isAdmin: false },
  ]);
});
