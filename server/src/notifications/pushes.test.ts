import { accountRoutes } from '@leads/contract/accounts/routes';
import { notificationRoutes as routes } from '@leads/contract/notifications/routes';
import { settingsRoutes } from '@leads/contract/settings/routes';
import { addMinutes } from 'date-fns';
import { afterAll, expect, test } from 'vitest';
import { newProjectTarget, notify, share } from '../testing/activity';
import { useServer } from '../testing/server';
import { startExpoStandIn } from './testing/expo-stand-in';

const expo = await startExpoStandIn();
process.env.EXPO_BASE_URL = expo.url;
afterAll(expo.close);
const server = useServer({ env: { LEADS_PUSH: 'expo' } });

const newToken = () => `ExponentPushToken[${crypto.randomUUID()}]`;

async function withDevice(service = 'expo', token = newToken()) {
  const user = await server.signUp();
  const sender = await server.signUp({ teamId: user.teamId, displayName: 'Ana' });
  const target = await newProjectTarget(server, { title: 'Library' });
  await user.call(routes.register, { body: { service, token } });
  const tell = (message = 'Hello') =>
    share(sender, user, target, { message }).then(() => notify(server));
  return { user, token, target, tell };
}

const isRegistered = async (token) =>
  Boolean(
    await server.db
      .selectFrom('pushTokens')
      .select('token')
      .where('token', '=', token)
      .executeTakeFirst(),
  );
const bodiesTo = (token) => expo.messagesTo(token).map(({ body }) => body);

async function later(minutes) {
  server.clock.advance({ minutes });
  await notify(server);
}

test('a local push waits for its device, and is handed out once', async () => {
  const { user, target, tell } = await withDevice('local');
  await tell();
  const [first, second] = await Promise.all([user.call(routes.collect), user.call(routes.collect)]);
  expect([...first.items, ...second.items]).toMatchObject([
    { title: 'Ana shared Library', data: target },
  ]);
});

test('Expo gets each message once, and the largest fits', async () => {
  const { token, target, tell } = await withDevice();
  await tell('界'.repeat(500));
  await later(20);
  expect(expo.messagesTo(token)).toMatchObject([
    { to: token, title: 'Ana shared Library', data: target },
  ]);
  expect(
    await server.db.selectFrom('pushes').selectAll().where('token', '=', token).execute(),
  ).toEqual([]);
});

test('a token registered by a second account gets only its messages, even those in waiting', async () => {
  const a = await withDevice();
  expo.outages.push(503);
  await a.tell('for A, delayed');
  const b = await withDevice('expo', a.token);
  await a.tell('for A');
  await b.tell('for B');
  await later(5);
  expect(bodiesTo(a.token)).toEqual(['for B']);
});

test('signing out releases the token', async () => {
  const { user, token, tell } = await withDevice();
  await server.stranger.call(accountRoutes.signOut, { body: user.grant });
  await tell();
  expect(bodiesTo(token)).toEqual([]);
});

test.each(['ticketErrors', 'receiptErrors'])(
  'DeviceNotRegistered in %s clears that token only',
  async (where) => {
    const { user, token, tell } = await withDevice();
    const otherDevice = newToken();
    server.clock.advance({ seconds: 1 });
    await user.call(routes.register, { body: { service: 'expo', token: otherDevice } });
    expo[where][token] = 'DeviceNotRegistered';

    await tell();
    await later(14);
    expect(await isRegistered(token)).toBe(where === 'receiptErrors');
    await later(2);
    expect([await isRegistered(token), await isRegistered(otherDevice)]).toEqual([false, true]);
  },
);

test.each([[[0]], [[500]], [[429, 429, 429]]])(
  'after the outage %j the push is sent once',
  async (outages) => {
    await later(20);
    const { token, tell } = await withDevice();
    expo.outages.push(...outages);
    await tell();
    expect(bodiesTo(token)).toEqual([]);
    await later(1);
    await later(5);
    expect(bodiesTo(token)).toEqual(['Hello']);
  },
);

test('a refusal is kept as a failure, and not retried', async () => {
  const { token, tell } = await withDevice();
  expo.ticketErrors[token] = 'InvalidCredentials';
  await tell();
  await later(60);
  expect(bodiesTo(token)).toHaveLength(1);
  expect(
    await server.db
      .selectFrom('pushes')
      .select(['state', 'failure'])
      .where('token', '=', token)
      .execute(),
  ).toEqual([{ state: 'failed', failure: 'InvalidCredentials' }]);
});

test("another Expo project's token fails no push that is sent with it", async () => {
  const { user, token, tell } = await withDevice();
  const tokens = [token, newToken(), newToken()];
  for (const token of tokens.slice(1)) {
    server.clock.advance({ seconds: 1 });
    await user.call(routes.register, { body: { service: 'expo', token } });
  }
  expo.foreignTokens.push(tokens[1]);
  expo.ticketErrors[tokens[1]] = 'DeviceNotRegistered';

  await tell();

  expect(tokens.map(bodiesTo)).toEqual([['Hello'], ['Hello'], ['Hello']]);
  expect(await Promise.all(tokens.map(isRegistered))).toEqual([true, false, true]);
});

test('a push that an outage delays into quiet hours waits for their end', async () => {
  await later(20);
  const { user, token, tell } = await withDevice();
  const timeIn = (minutes) => addMinutes(server.clock.now(), minutes).toISOString().slice(11, 16);
  const quietHours = { start: timeIn(1), end: timeIn(60) };
  await user.call(settingsRoutes.change, { body: { quietHours } });
  expo.outages.push(503);
  await tell();

  await later(59);
  expect(bodiesTo(token)).toEqual([]);
  await later(1);
  expect(bodiesTo(token)).toEqual(['Hello']);
});

test('250 devices are sent to in requests of at most 100', async () => {
  const { user, tell } = await withDevice();
  const ids = Array.from({ length: 249 }, newToken);
  await server.db
    .insertInto('sessions')
    .values(ids.map((id) => ({ id, userId: user.id, createdAt: new Date() })))
    .execute();
  await server.db
    .insertInto('pushTokens')
    .values(ids.map((id) => ({ token: id, sessionId: id, service: 'expo' })))
    .execute();
  expo.requests.length = 0;
  await tell();
  expect(expo.requests.map(({ length }) => length).sort()).toEqual([100, 100, 50]);
});
