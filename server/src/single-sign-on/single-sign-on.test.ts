import { randomUUID } from 'node:crypto';
import { accountOperatorRoutes } from '@leads/contract/accounts/operator-routes';
import { singleSignOnOperatorRoutes } from '@leads/contract/single-sign-on/operator-routes';
import { singleSignOnRoutes as routes } from '@leads/contract/single-sign-on/routes';
import { teamRoutes } from '@leads/contract/team/routes';
import { startIdentityProvider } from '@leads/contract/testing/identity-provider';
import { visitProvider } from '@leads/contract/testing/provider-visit';
import { describe, expect, onTestFinished, test } from 'vitest';
import { accountCalls, codeOf, secondApi } from '../accounts/testing/calls';
import { useServer } from '../testing/server';
import { redirectUri } from './flow';

const server = useServer();
const { signIn, me, openLink } = accountCalls(server);

const configure = (id, body) =>
  server.operator.call(singleSignOnOperatorRoutes.set, { params: { id }, body });

/** A team with a provider of its own, and one member. */
async function newCompany() {
  const domain = `${randomUUID()}.example.com`;
  const member = await server.signUp({ email: `kim@${domain}`, isAdmin: true });
  const { teamId, email } = member;
  const provider = await startIdentityProvider(redirectUri({ origin: server.url, teamId }));
  onTestFinished(provider.close);
  const settings = { ...provider.settings, domains: [domain] };
  await configure(teamId, settings);
  return { domain, teamId, email, member, provider, settings };
}

const start = (email, returnTo = 'web') =>
  server.stranger.call(routes.start, { body: { email, returnTo } });
const finish = (code, verifier) =>
  server.stranger.call(routes.finish, { body: { code, verifier } });

async function follow(callback) {
  const address = (await fetch(callback, { redirect: 'manual' })).headers.get('location');
  return { address, ...Object.fromEntries(new URL(address).searchParams) };
}

async function goToProvider(email, returnTo = 'web', claims = { sub: '1', email }) {
  const { url, verifier } = await start(email, returnTo);
  return { verifier, callback: await visitProvider(url, claims) };
}

/** Resolves to the id of whoever is signed in by these claims, or to why nobody is. */
async function signOn({ email }, claims) {
  const { callback, verifier } = await goToProvider(email, 'web', { sub: '1', email, ...claims });
  const { code, failure } = await follow(callback);
  return failure ?? (await finish(code, verifier)).user.id;
}

describe('the flow', () => {
  test('uses PKCE, state and nonce, and may end on another server than it began', async () => {
    const { email, member } = await newCompany();
    const { url, verifier } = await start(email);
    expect(Object.fromEntries(new URL(url).searchParams)).toMatchObject({
      code_challenge_method: 'S256',
      state: expect.any(String),
      nonce: expect.any(String),
    });
    const other = await secondApi(server, { publicUrl: server.url });
    onTestFinished(() => other.close());

    const { pathname, search } = await visitProvider(url, { sub: '1', email });
    const { location } = (await other.inject(pathname + search)).headers;

    const code = new URL(location).searchParams.get('code');
    expect(location).toBe(`${server.url}/single-sign-on?code=${code}`);
    expect((await finish(code, verifier)).user.id).toBe(member.id);
  });

  test('returns only to the web app or the phone app', async () => {
    const { email } = await newCompany();
    const { address } = await follow((await goToProvider(email, 'phone')).callback);
    expect(address).toMatch(/^leads:\/\/single-sign-on\?code=[\w-]+$/);
    expect(await codeOf(start(email, 'https://evil.example'))).toBe('invalid');
  });

  test('gives a code that works once, and only for the app that began', async () => {
    const { email } = await newCompany();
    const { callback, verifier } = await goToProvider(email);
    const { code } = await follow(callback);

    expect(await codeOf(finish(code, (await start(email)).verifier))).toBe('wrong_credentials');
    expect(await codeOf(finish('', verifier))).toBe('wrong_credentials');
    expect(await codeOf(finish(code, verifier))).toBe('ok');
    expect(await codeOf(finish(code, verifier))).toBe('wrong_credentials');
    expect((await follow(callback)).failure).toBe('expired');
  });

  test('allows fifteen minutes at the provider, and two for the code', async () => {
    const { email } = await newCompany();
    const [prompt, slow] = [await goToProvider(email), await goToProvider(email)];
    const { code } = await follow(prompt.callback);

    server.clock.advance({ minutes: 2 });
    expect(await codeOf(finish(code, prompt.verifier))).toBe('wrong_credentials');
    server.clock.advance({ minutes: 13 });
    expect((await follow(slow.callback)).failure).toBe('expired');
  });

  test("refuses an answer with another nonce, another flow's code or another team's state", async () => {
    const { email, teamId } = await newCompany();
    const tampered = new URL((await start(email)).url);
    tampered.searchParams.set('nonce', 'another');
    const answer = await visitProvider(tampered, { sub: '1', email });
    expect((await follow(answer)).failure).toBe('provider');

    const [own, other] = [await goToProvider(email), await goToProvider(email)];
    const elsewhere = own.callback.href.replace(teamId, (await newCompany()).teamId);
    expect((await follow(elsewhere)).failure).toBe('expired');
    own.callback.searchParams.set('code', other.callback.searchParams.get('code'));
    expect((await follow(own.callback)).failure).toBe('provider');
  });

  test('says when the provider refuses, is down, or is not set up', async () => {
    const company = await newCompany();
    expect(await signOn(company, { sub: '' })).toBe('denied');
    company.provider.close();
    await expect(start(company.email)).rejects.toThrow('did not answer');
    await expect(start('kim@elsewhere.example.com')).rejects.toThrow('not set up');
  });
});

describe('linking', () => {
  test.each(['false', '"false"'])('is refused when email_verified is %s', async (verified) => {
    const company = await newCompany();
    expect(await signOn(company, { verified })).toBe('unverified');
    expect(await codeOf(signIn(company.email))).toBe('ok');
  });

  test("is refused to another team's issuer, even for an address in its own domain", async () => {
    const [ours, theirs] = [await newCompany(), await newCompany()];
    const { email } = await server.signUp({ teamId: ours.teamId, email: `bo@${theirs.domain}` });
    expect(await signOn(theirs, { email: ours.email, verified: 'true' })).toBe('no_member');
    expect(await signOn(theirs, { email, verified: 'true' })).toBe('no_member');
  });

  test("creates nobody, and takes no look-alike or address outside the team's domains", async () => {
    const company = await newCompany();
    const contractor = await server.signUp({ teamId: company.teamId });
    for (const email of [`new@${company.domain}`, `\u212Aim@${company.domain}`, contractor.email]) {
      expect(await signOn(company, { email, verified: 'true' })).toBe('no_member');
    }
  });

  test('happens once, and from then on the subject decides', async () => {
    const company = await newCompany();
    const bo = await server.signUp({ teamId: company.teamId, email: `bo@${company.domain}` });
    const { id } = company.member;

    expect(await signOn(company, { email: company.email.toUpperCase() })).toBe(id);
    expect(await signOn(company, { sub: '2', verified: 'true' })).toBe('no_member');
    expect(await signOn(company, { email: bo.email, verified: 'true' })).toBe(id);
  });

  test('ends the password, the links and the sign-ins from before', async () => {
    const company = await newCompany();
    const { member, teamId, email } = company;
    const admin = await server.signUp({ teamId, isAdmin: true });
    const reset = () => admin.call(teamRoutes.resetPassword, { params: { id: member.id } });
    const { url } = await reset();

    await signOn(company, {});

    expect(await codeOf(signIn(email))).toBe('wrong_credentials');
    expect(await codeOf(me(member.grant.accessToken))).toBe('unauthenticated');
    expect(await codeOf(openLink(url))).toBe('not_found');
    expect(await codeOf(reset())).toBe('conflict');
  });

  test('accepts an invitation, and lets no deactivated member read', async () => {
    const { member: admin, domain } = await newCompany();
    const email = `bo@${domain}`;
    await admin.call(teamRoutes.invite, { body: { email, isAdmin: false } });
    const id = await signOn({ email }, {});
    const [bo] = (await admin.call(teamRoutes.members)).items;
    expect(bo).toMatchObject({ id, status: 'active', usesSingleSignOn: true });

    await admin.call(teamRoutes.changeMember, { params: { id }, body: { isDeactivated: true } });

    const { callback, verifier } = await goToProvider(email);
    const { user } = await finish((await follow(callback)).code, verifier);
    expect(user.subscriptionStatus).toBe('lapsed');
  });

  test("begins anew after the operator's reset, and at a new issuer", async () => {
    const company = await newCompany();
    const { teamId, email, member, settings } = company;
    await signOn(company, {});
    const link = await server.operator.call(accountOperatorRoutes.resetPassword, {
      body: { email },
    });
    await openLink(link.url);
    expect(await signOn(company, { sub: '2' })).toBe(member.id);

    const next = await startIdentityProvider(redirectUri({ origin: server.url, teamId }));
    onTestFinished(next.close);
    await configure(teamId, { ...settings, ...next.settings });
    expect(await signOn(company, { sub: '2', email: `new@${company.domain}` })).toBe('no_member');
    expect(await signOn(company, { sub: '3' })).toBe(member.id);
  });
});

describe('setting up', () => {
  test('the commands set, show and remove a provider, and never repeat its secret', async () => {
    const company = await newCompany();
    const { teamId, domain, settings } = company;
    const sso = (verb, args = [], input = '') =>
      server.leads(['team', 'sso', verb, teamId, ...args], { input });
    const { issuer, clientId } = settings;
    const args = ['--issuer', issuer, '--client-id', clientId, '--client-secret-stdin'];

    const set = await sso('set', [...args, '--domain', domain.toUpperCase()], 'wrong-secret\n');
    expect(await signOn(company, {})).toBe('provider');
    const shown = await sso('show', ['--json']);

    expect(shown.json()).toEqual({
      issuer,
      clientId,
      domains: [domain],
      redirectUri: `${server.url}/api/v1/auth/sso/${teamId}/callback`,
    });
    expect(JSON.stringify([set, server.logLines])).not.toContain('wrong-secret');
    await sso('remove');
    expect(await codeOf(start(company.email))).toBe('not_found');
  });

  test("another team's domain, or an address that is not the issuer, changes nothing", async () => {
    const [ours, theirs] = [await newCompany(), await newCompany()];
    const set = (change) => configure(ours.teamId, { ...ours.settings, ...change });

    await expect(set({ domains: [theirs.domain] })).rejects.toThrow("another team's");
    const issuer = `${ours.settings.issuer}/.well-known/openid-configuration`;
    await expect(set({ issuer })).rejects.toThrow('names another issuer');
    expect(await signOn(ours, {})).toBe(ours.member.id);
  });
});
