import { randomUUID } from 'node:crypto';
import { accountOperatorRoutes } from '@leads/contract/accounts/operator-routes';
import { accountRoutes } from '@leads/contract/accounts/routes';
import { decodeJwt } from 'jose';
import { describe, expect, test } from 'vitest';
import { readSettings } from '../settings';
import { PASSWORD, useServer } from '../testing/server';
import { accountCalls, codeOf, NEW_PASSWORD, secondApi } from './testing/calls';

const server = useServer();

const { signIn, refresh, me, openLink } = accountCalls(server);
const addTeam = (seats) =>
  server.operator.call(accountOperatorRoutes.addTeam, { body: { name: 'Team', seats } });
const addUser = (body) => server.operator.call(accountOperatorRoutes.addUser, { body });

describe('signing in', () => {
  test('the token names the user, the team and the subscription', async () => {
    const user = await server.signUp();
    const { accessToken } = await signIn(` ${user.email.toUpperCase()} `);
    expect(decodeJwt(accessToken)).toMatchObject({
      sub: user.id,
      teamId: user.teamId,
      subscriptionStatus: 'active',
    });
  });

  test('a wrong password and an unknown address get the same answer', async () => {
    const { email } = await server.signUp();
    const answer = { code: 'wrong_credentials', message: 'Wrong e-mail or password' };
    await expect(signIn(email, 'wrong')).rejects.toMatchObject(answer);
    await expect(signIn('nobody@example.com')).rejects.toMatchObject(answer);
  });

  test('ten failures, even in parallel, stop that account for fifteen minutes', async () => {
    const [user, other] = [await server.signUp(), await server.signUp()];
    const codes = await Promise.all(
      Array.from({ length: 14 }, () => codeOf(signIn(user.email, 'wrong'))),
    );
    expect(codes.filter((code) => code === 'wrong_credentials')).toHaveLength(10);
    expect(await codeOf(signIn(user.email))).toBe('too_many_attempts');
    expect(await codeOf(signIn(other.email))).toBe('ok');

    server.clock.advance({ minutes: 15 });
    expect(await codeOf(signIn(user.email))).toBe('ok');
  });

  test('an access token expires after fifteen minutes', async () => {
    const { grant } = await server.signUp();
    server.clock.advance({ minutes: 14 });
    expect(await codeOf(me(grant.accessToken))).toBe('ok');
    server.clock.advance({ minutes: 2 });
    expect(await codeOf(me(grant.accessToken))).toBe('unauthenticated');
  });

  test('a browser gets its refresh token only in an HttpOnly cookie', async () => {
    const { email } = await server.signUp();
    const post = (path, body, cookie = '') =>
      fetch(`${server.url}/api/v1/auth/${path}`, {
        method: 'POST',
        headers: { 'content-type': 'application/json', cookie },
        body: JSON.stringify(body),
      });

    const signedIn = await post('sign-in', { email, password: PASSWORD, refreshTokenIn: 'cookie' });
    const cookie = signedIn.headers.get('set-cookie');
    expect(cookie).toMatch(/HttpOnly.*SameSite=Strict/);
    expect(await signedIn.json()).not.toHaveProperty('refreshToken');

    const refreshed = await post('refresh', {}, cookie.split(';')[0]);
    expect(Object.keys(await refreshed.json())).toEqual([
      'accessToken',
      'expiresInSeconds',
      'user',
    ]);
    expect(refreshed.headers.get('set-cookie')).not.toBe(cookie);
  });
});

describe('refresh tokens', () => {
  test('twenty refreshes at once get one successor, and none is stored in clear', async () => {
    const { grant } = await server.signUp();
    const grants = await Promise.all(Array.from({ length: 20 }, () => refresh(grant.refreshToken)));
    const [successor, ...others] = new Set(grants.map(({ refreshToken }) => refreshToken));
    expect(others).toEqual([]);
    expect(successor).not.toBe(grant.refreshToken);
    expect(await codeOf(refresh(successor))).toBe('ok');

    const stored = await server.db.selectFrom('refreshTokens').selectAll().execute();
    expect(JSON.stringify(stored)).not.toContain(successor);
  });

  test("a replay after a minute ends that device's sign-in and no other", async () => {
    const user = await server.signUp();
    const otherDevice = await signIn(user.email);
    const next = await refresh(user.grant.refreshToken);
    server.clock.advance({ seconds: 61 });

    expect(await codeOf(refresh(user.grant.refreshToken))).toBe('unauthenticated');
    expect(await codeOf(refresh(next.refreshToken))).toBe('unauthenticated');
    expect(await codeOf(me(next.accessToken))).toBe('unauthenticated');
    expect(await codeOf(refresh(otherDevice.refreshToken))).toBe('ok');
  });

  test('an attempt whose reply was lost can be repeated days later', async () => {
    const [{ grant }, attemptId] = [await server.signUp(), randomUUID()];
    const lost = await refresh(grant.refreshToken, attemptId);
    server.clock.advance({ days: 3 });

    const { refreshToken } = await refresh(grant.refreshToken, attemptId);
    expect(refreshToken).toBe(lost.refreshToken);
    expect(await codeOf(refresh(refreshToken))).toBe('ok');
  });

  test.each([
    ['under another id', async () => randomUUID()],
    ['once the successor was used', (next, id) => refresh(next.refreshToken).then(() => id)],
  ])('an attempt that is repeated late %s is a replay', async (_, idToRepeat) => {
    const [{ grant }, attemptId] = [await server.signUp(), randomUUID()];
    const next = await refresh(grant.refreshToken, attemptId);
    server.clock.advance({ seconds: 61 });

    const repeat = refresh(grant.refreshToken, await idToRepeat(next, attemptId));
    expect(await codeOf(repeat)).toBe('unauthenticated');
    expect(await codeOf(me(next.accessToken))).toBe('unauthenticated');
  });

  test('an unused token expires after sixty days', async () => {
    const { grant } = await server.signUp();
    server.clock.advance({ days: 61 });
    expect(await codeOf(refresh(grant.refreshToken))).toBe('unauthenticated');
  });

  test('signing out ends both tokens at once', async () => {
    const { accessToken, refreshToken } = (await server.signUp()).grant;
    await server.stranger.call(accountRoutes.signOut, { body: { refreshToken } });
    expect(await codeOf(me(accessToken))).toBe('unauthenticated');
    expect(await codeOf(refresh(refreshToken))).toBe('unauthenticated');
  });
});

describe('teams', () => {
  test('parallel additions never exceed the seats', async () => {
    const { id: teamId } = await addTeam(2);
    const codes = await Promise.all(
      [1, 2, 3, 4, 5].map((n) => codeOf(addUser({ email: `seat${n}@example.com`, teamId }))),
    );
    expect(codes.sort()).toEqual([...Array(3).fill('limit_reached'), 'ok', 'ok']);
  });

  test('an address with an account cannot be added again, in its team or another', async () => {
    const { email, teamId } = await server.signUp();
    expect(await codeOf(addUser({ email, teamId }))).toBe('conflict');
    expect(await codeOf(addUser({ email, teamId: (await addTeam()).id }))).toBe('conflict');
  });

  test('only the newest invitation link works, and only once', async () => {
    const user = { email: 'invited@example.com', teamId: (await addTeam(1)).id };
    const accept = ({ invitationUrl }) => openLink(invitationUrl);
    const [first, second] = [await addUser(user), await addUser(user)];

    expect(await codeOf(accept(first))).toBe('not_found');
    expect((await accept(second)).user.email).toBe(user.email);
    expect(await codeOf(accept(second))).toBe('not_found');
    expect(await codeOf(signIn(user.email, NEW_PASSWORD))).toBe('ok');
  });

  test('accepting an invitation ends the sign-in that the device had, unless it fails', async () => {
    const { teamId, grant } = await server.signUp();
    const { invitationUrl } = await addUser({ email: 'second@example.com', teamId });
    const device = { refreshToken: grant.refreshToken };

    expect(await codeOf(openLink(`${invitationUrl}x`, device))).toBe('not_found');
    expect(await codeOf(me(grant.accessToken))).toBe('ok');
    await openLink(invitationUrl, device);
    expect(await codeOf(refresh(grant.refreshToken))).toBe('unauthenticated');
  });
});

describe('the limit on failed sign-ins', () => {
  /** Eleven wrong guesses through two servers in turn. Resolves to how many were answered. */
  async function guess(env, senderOf) {
    const { email } = await server.signUp();
    const { trustedProxies } = readSettings(env);
    const apis = await Promise.all([1, 2].map(() => secondApi(server, { trustedProxies })));
    const replies = await Promise.all(
      Array.from({ length: 11 }, (_, n) =>
        apis[n % 2].inject({
          method: 'POST',
          url: '/api/v1/auth/sign-in',
          body: { email, password: 'wrong' },
          headers: { 'x-forwarded-for': senderOf(n) },
        }),
      ),
    );
    await Promise.all(apis.map((api) => api.close()));
    return replies.filter(({ statusCode }) => statusCode === 401).length;
  }
  const proxied = { LEADS_TRUSTED_PROXIES: '127.0.0.0/8, ::1' };

  test.each([
    ['ignores a forwarded address by default', {}, (n) => `192.0.2.${n}`, 10],
    ['tells apart the clients of a trusted proxy', proxied, (n) => `192.0.2.${n}`, 11],
    ['ignores what a client claims to the proxy', proxied, (n) => `192.0.2.${n}, 192.0.2.99`, 10],
    ['counts an IPv6 network as one', proxied, (n) => `2001:db8::${n + 1}`, 10],
    ['tells apart IPv4 clients written as IPv6', proxied, (n) => `::ffff:192.0.2.${n}`, 11],
  ])('is shared between servers, and %s', async (_, env, senderOf, answered) => {
    expect(await guess(env, senderOf)).toBe(answered);
  });
});

describe('passwords', () => {
  const change = (user, password) =>
    user.call(accountRoutes.changePassword, { body: { password, newPassword: NEW_PASSWORD } });

  test("a change needs the current one, and ends links and other devices' sign-ins", async () => {
    const user = await server.signUp();
    const otherDevice = await signIn(user.email);
    const { url } = (await server.leads(['user', 'reset', user.email, '--json'])).json();
    expect(await codeOf(change(user, 'wrong'))).toBe('wrong_credentials');

    await change(user, PASSWORD);

    expect(await codeOf(refresh(user.grant.refreshToken))).toBe('ok');
    expect(await codeOf(refresh(otherDevice.refreshToken))).toBe('unauthenticated');
    expect(await codeOf(openLink(url))).toBe('not_found');
    expect(await codeOf(signIn(user.email))).toBe('wrong_credentials');
    expect(await codeOf(signIn(user.email, NEW_PASSWORD))).toBe('ok');
  });

  test('no sign-in with the old one outlives a reset that it raced', async () => {
    const { id, email } = await server.signUp();
    const link = await server.operator.call(accountOperatorRoutes.resetPassword, {
      body: { email },
    });
    const reset = openLink(link.url);
    await Promise.allSettled([reset, ...[1, 2, 3, 4, 5].map(() => signIn(email))]);

    const sessions = server.db.selectFrom('sessions').selectAll().where('userId', '=', id);
    expect(await sessions.execute()).toHaveLength(1);
    expect(await codeOf(me((await reset).accessToken))).toBe('ok');
  });
});
