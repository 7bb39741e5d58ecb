import { randomUUID } from 'node:crypto';
import { accountRoutes } from '@leads/contract/accounts/routes';
import { teamRoutes } from '@leads/contract/team/routes';
import { afterAll, expect, test } from 'vitest';
import { sendMail } from '../mail/send';
import { startMailbox } from '../mail/testing/mailbox';
import { readSettings } from '../settings';
import { useServer } from '../testing/server';
import { linkMailJob } from './link-mail';
import { accountCalls, codeOf, NEW_PASSWORD, secondApi } from './testing/calls';

const SITE = 'https://leads.example.com';
const mailbox = await startMailbox();
afterAll(() => mailbox.close());
const server = useServer({ env: { SMTP_URL: mailbox.url, LEADS_PUBLIC_URL: SITE } });
const { signIn, refresh, me, openLink } = accountCalls(server);

const forgot = (email) => server.stranger.call(accountRoutes.forgotPassword, { body: { email } });

async function mailTo(email, count = 1) {
  await expect.poll(() => mailbox.to(email)).toHaveLength(count);
  const message = mailbox.to(email).at(-1);
  return { ...message, url: /^https?:\S+$/m.exec(message.text)[0] };
}

test('an invitation goes by mail and not to the admin, with names as plain text', async () => {
  const name = 'Acme <b>Doors</b>\r\nBcc: spy@example.com';
  const team = (await server.leads(['team', 'add', name, '--json'])).json();
  const admin = await server.signUp({ teamId: team.id, isAdmin: true });
  const email = `${randomUUID()}@example.com`;
  const displayName = 'Bo\n\nhttps://evil.example/\n.\n';

  const body = { email, displayName, isAdmin: false };
  expect(await admin.call(teamRoutes.invite, { body })).toEqual({});

  const mail = await mailTo(email);
  expect(mail).toMatchObject({
    recipients: [email],
    subject: 'Join Acme <b>Doors</b> Bcc: spy@example.com on Project Leads',
    from: { value: [{ address: 'no-reply@leads.example.com' }] },
    html: false,
  });
  expect(mail.headers.has('bcc')).toBe(false);
  expect(mail.url).toContain(`${SITE}/invitation?token=`);
  expect((await openLink(mail.url)).user).toMatchObject({ email, teamId: team.id });
});

test('a reset link works once, and ends the old password and every other sign-in', async () => {
  const { email, grant } = await server.signUp();
  await forgot(email);
  const { url } = await mailTo(email);
  expect(await codeOf(me(grant.accessToken))).toBe('ok');

  const codes = await Promise.all([1, 2, 3].map(() => codeOf(openLink(url))));

  expect(codes.sort()).toEqual(['not_found', 'not_found', 'ok']);
  expect(await codeOf(me(grant.accessToken))).toBe('unauthenticated');
  expect(await codeOf(refresh(grant.refreshToken))).toBe('unauthenticated');
  expect(await codeOf(signIn(email))).toBe('wrong_credentials');
  expect(await codeOf(signIn(email, NEW_PASSWORD))).toBe('ok');
});

test('a reset link gives way to a newer one, and expires after two hours', async () => {
  const { email } = await server.signUp();
  await forgot(email);
  const first = await mailTo(email);
  await forgot(email);
  const second = await mailTo(email, 2);

  expect(await codeOf(openLink(first.url))).toBe('not_found');
  server.clock.advance({ minutes: 120 });
  expect(await codeOf(openLink(second.url))).toBe('not_found');
});

test('an unknown address gets the same answers and the same limit, and no mail', async () => {
  const { email } = await server.signUp();
  async function askFourTimes(address) {
    const answers = [];
    while (answers.length < 4) answers.push(await forgot(address).catch(({ code }) => code));
    return answers;
  }

  const answers = await askFourTimes('nobody@example.com');

  expect(answers).toEqual([...Array(3).fill({ sendsMail: true }), 'too_many_attempts']);
  expect(await askFourTimes(email)).toEqual(answers);
  await expect.poll(() => mailbox.to(email)).not.toEqual([]);
  expect(mailbox.to('nobody@example.com')).toEqual([]);
});

test('a link ignores the Host header, and is stored and logged nowhere', async () => {
  const { email } = await server.signUp();
  const api = await secondApi(server);
  const headers = { host: 'evil.example', 'x-forwarded-host': 'evil.example' };
  await api.inject({
    method: 'POST',
    url: '/api/v1/auth/forgot-password',
    headers,
    body: { email },
  });

  const url = new URL((await mailTo(email)).url);
  expect(url.origin).toBe(SITE);
  const links = await server.db.selectFrom('passwordLinks').selectAll().execute();
  const jobs = await server.db.selectFrom('pgboss.job').select('data').execute();
  expect(JSON.stringify([links, jobs, server.logLines])).not.toContain(
    url.searchParams.get('token'),
  );
  await api.close();
});

test("an admin's reset goes to the member alone, through a refusal, and only once", async () => {
  const admin = await server.signUp({ isAdmin: true });
  const { id, email } = await server.signUp({ teamId: admin.teamId });
  const link = server.db.selectFrom('passwordLinks').selectAll().where('userId', '=', id);
  mailbox.refusals = 1;

  expect(await admin.call(teamRoutes.resetPassword, { params: { id } })).toEqual({});

  await expect.poll(() => link.executeTakeFirst()).toMatchObject({ isMailed: true });
  await linkMailJob.run(server.context, { linkId: (await link.executeTakeFirst()).id });
  expect(mailbox.to(email)).toHaveLength(1);
  expect(server.logLines.join()).toContain('451');
  expect(server.logLines.join()).not.toContain(email);
});

test("the mail server's password is not sent without TLS", async () => {
  const settings = { smtpUrl: mailbox.url.replace('//', '//user:secret@'), from: 'a@example.com' };
  const letter = { to: 'b@example.com', subject: 'Hello', paragraphs: [] };
  await expect(sendMail(settings, letter)).rejects.toThrow('ETLS');
  expect(mailbox.logins).toBe(0);
});

test('mail cannot be turned on without an address for its links', () => {
  expect(() => readSettings({ SMTP_URL: mailbox.url })).toThrow('LEADS_PUBLIC_URL');
});
