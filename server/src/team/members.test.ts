import { randomUUID } from 'node:crypto';
import { accountOperatorRoutes } from '@leads/contract/accounts/operator-routes';
import { accountRoutes } from '@leads/contract/accounts/routes';
import { searchRoutes } from '@leads/contract/search/routes';
import { teamRoutes } from '@leads/contract/team/routes';
import { expect, test } from 'vitest';
import { accountCalls, codeOf } from '../accounts/testing/calls';
import { createApiClient } from '../cli/api-client';
import { connect } from '../sync/testing/client';
import { useServer } from '../testing/server';

const server = useServer();
const { signIn, openLink } = accountCalls(server);

async function newTeam(seats = undefined) {
  const body = { name: 'Team', seats };
  const { id: teamId } = await server.operator.call(accountOperatorRoutes.addTeam, { body });
  const ana = await server.signUp({ teamId, displayName: 'Ana', isAdmin: true });
  return { teamId, ana, bo: await server.signUp({ teamId, displayName: 'Bo' }) };
}

const change = (admin, { id }, body) =>
  admin.call(teamRoutes.changeMember, { params: { id }, body });
const reset = (admin, { id }) => admin.call(teamRoutes.resetPassword, { params: { id } });
const invite = (admin, fields = {}) =>
  admin.call(teamRoutes.invite, {
    body: { email: `${randomUUID()}@example.com`, displayName: 'Cy', isAdmin: false, ...fields },
  });

test('an invitation holds a seat, and withdrawing it frees the seat and ends the link', async () => {
  const { ana } = await newTeam(3);
  const { url } = await invite(ana);
  const { items, subscription } = await ana.call(teamRoutes.members);
  expect(items.map(({ status }) => status)).toEqual(['active', 'active', 'invited']);
  expect(subscription).toEqual({ status: 'active', seats: 3, seatsTaken: 3 });
  expect(await codeOf(invite(ana))).toBe('limit_reached');

  await change(ana, items[2], { isDeactivated: true });

  expect(await codeOf(openLink(url))).toBe('not_found');
  expect((await openLink((await invite(ana)).url)).user.teamId).toBe(ana.teamId);
});

test("the team's open apps hear of each change to its members, seats and roles", async () => {
  const { teamId, ana, bo } = await newTeam();
  const { heard } = await connect(server, bo);
  const changes = () => heard.filter((topic) => topic === 'members').length;

  const { user: cy } = await openLink((await invite(ana)).url);
  await change(ana, cy, { isDeactivated: true });
  const seats = { params: { id: teamId }, body: { seats: 5 } };
  await server.operator.call(accountOperatorRoutes.setSeats, seats);

  await expect.poll(changes).toBe(4);
});

test('a deactivated member is lapsed at once and at sign-in, until reactivated', async () => {
  const { ana, bo } = await newTeam();
  await change(ana, bo, { isDeactivated: true });

  await expect(bo.call(searchRoutes.options)).rejects.toMatchObject({
    code: 'subscription_lapsed',
    message: 'Your account has no active subscription',
  });
  expect((await signIn(bo.email)).user.subscriptionStatus).toBe('lapsed');
  expect((await ana.call(teamRoutes.teammates)).items).toEqual([]);

  await change(ana, bo, { isDeactivated: false });
  expect(await codeOf(bo.call(searchRoutes.options))).toBe('ok');
});

test('invitations and a reactivation that race for the last seat take it once', async () => {
  const { ana, bo } = await newTeam(2);
  await change(ana, bo, { isDeactivated: true });

  const rivals = [invite(ana), change(ana, bo, { isDeactivated: false }), invite(ana), invite(ana)];

  const codes = await Promise.all(rivals.map(codeOf));
  expect(codes.sort()).toEqual([...Array(3).fill('limit_reached'), 'ok']);
  expect((await ana.call(teamRoutes.members)).subscription.seatsTaken).toBe(2);
});

test('the operator can change the seats, but not to fewer than are taken', async () => {
  const { teamId, ana } = await newTeam(2);
  expect((await server.leads(['team', 'seats', teamId, '1'])).stderr).toContain('needs 2 seats');
  await server.leads(['team', 'seats', teamId, 'unlimited']);
  expect(await codeOf(invite(ana))).toBe('ok');
});

test.each([{ isAdmin: false }, { isDeactivated: true }])(
  'the last admin cannot be removed by %o, and an invited one does not count',
  async (removal) => {
    const { ana, bo } = await newTeam();
    await invite(ana, { isAdmin: true });
    expect(await codeOf(change(ana, ana, removal))).toBe('conflict');

    await change(ana, bo, { isAdmin: true });
    expect(await codeOf(change(ana, ana, removal))).toBe('ok');
  },
);

test.each(['themselves', 'each other'])(
  'two admins removing %s at once leave one',
  async (whom) => {
    const { ana, bo } = await newTeam();
    await change(ana, bo, { isAdmin: true });
    const [first, second] = whom === 'themselves' ? [ana, bo] : [bo, ana];

    const codes = await Promise.all([
      codeOf(change(ana, first, { isAdmin: false })),
      codeOf(change(bo, second, { isDeactivated: true })),
    ]);

    expect(codes.filter((code) => code === 'ok')).toHaveLength(1);
  },
);

test("a member can manage nobody, and an admin nobody of another team's", async () => {
  const { ana, bo } = await newTeam();
  const rival = await server.signUp({ isAdmin: true });

  const byMember = [invite(bo), change(bo, bo, { isAdmin: true }), reset(bo, ana)];
  expect(await Promise.all(byMember.map(codeOf))).toEqual(Array(3).fill('forbidden'));
  const byRival = [change(rival, bo, { isDeactivated: true }), reset(rival, bo)];
  expect(await Promise.all(byRival.map(codeOf))).toEqual(['not_found', 'not_found']);
});

test('an admin cannot get into an account by inviting its owner again', async () => {
  const { ana, bo } = await newTeam();
  await change(ana, bo, { isDeactivated: true });
  expect(await codeOf(invite(ana, { email: bo.email }))).toBe('conflict');
});

test('the use of a reset link that an admin saw is shown to the member and the admins', async () => {
  const { ana, bo } = await newTeam();
  const { accessToken } = await openLink((await reset(ana, bo)).url);

  const record = { adminName: 'Ana', at: server.clock.now().toISOString() };
  const own = await createApiClient(server.url, accessToken).call(accountRoutes.adminResets, {});
  expect(own.items).toEqual([record]);
  expect((await ana.call(teamRoutes.members)).items[1].lastAdminReset).toEqual(record);
  expect(await codeOf(bo.call(accountRoutes.me))).toBe('unauthenticated');
});

test('the links that an admin saw stop working when they stop being one', async () => {
  const { ana, bo } = await newTeam();
  await change(ana, bo, { isAdmin: true });
  const links = [await reset(bo, ana), await invite(bo, { isAdmin: true })];

  await change(ana, bo, { isDeactivated: true });

  for (const { url } of links) expect(await codeOf(openLink(url))).toBe('not_found');
});
