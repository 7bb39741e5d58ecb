import { accountOperatorRoutes } from '@leads/contract/accounts/operator-routes';
import { accountRoutes } from '@leads/contract/accounts/routes';
import { searchRoutes } from '@leads/contract/search/routes';
import { expect, test } from 'vitest';
import { insertProjects } from '../testing/rows';
import { useServer } from '../testing/server';
import { buildApp } from './app';
import { operationsOf } from './testing/requests';

const server = useServer();

async function reachableWith(bearer) {
  const reached = [];
  for (const { method, path } of await operationsOf(server)) {
    const headers = { authorization: `Bearer ${bearer}` };
    const { status } = await fetch(server.url + path.replace(/\{\w+\}/g, '1'), { method, headers });
    if (status !== 401 && status !== 403) reached.push(path.replace('/api/v1', ''));
  }
  return reached.sort();
}

const open = [
  '/auth/choose-password',
  '/auth/forgot-password',
  '/auth/refresh',
  '/auth/sign-in',
  '/auth/sign-out',
  '/auth/sso/finish',
  '/auth/sso/start',
  '/auth/sso/{id}/callback',
  '/crash-reports/settings',
  '/documents/{id}/file',
];

test('a stranger reaches only the routes that are meant to be open', async () => {
  expect(await reachableWith('none')).toEqual(open);
});

test('a lapse holds from the next request, and leaves the user only their account and sending notes', async () => {
  const user = await server.signUp();
  await server.operator.call(accountOperatorRoutes.setSubscription, {
    params: { id: user.teamId },
    body: { status: 'lapsed' },
  });

  expect(await reachableWith(user.grant.accessToken)).toEqual([...open, '/me', '/notes/{id}']);
  expect(await user.call(accountRoutes.me)).toMatchObject({ subscriptionStatus: 'lapsed' });
  await expect(user.call(searchRoutes.search, { body: {} })).rejects.toMatchObject({
    code: 'subscription_lapsed',
    message: 'Your account has no active subscription',
  });
});

test("a user's token opens no operator route, and the operator key no user's route", async () => {
  const { grant } = await server.signUp({ isAdmin: true });
  const isOperators = (path) => path.startsWith('/operator/');
  expect((await reachableWith(grant.accessToken)).filter(isOperators)).toEqual([]);
  const asOperator = await reachableWith(server.context.secrets.operatorKey);
  expect(asOperator.filter((path) => !isOperators(path))).toEqual(open);
});

test('a route that says nothing about access is closed', async () => {
  const app = await buildApp(server.context);
  app.get('/forgotten', async () => 'secret');
  expect((await app.inject('/forgotten')).statusCode).toBe(401);
  await app.close();
});

test('the OpenAPI document describes bodies and replies', async () => {
  const search = (await operationsOf(server)).find(({ path }) => path === '/api/v1/search');
  const fields = ({ content }) => Object.keys(content['application/json'].schema.properties);
  expect(fields(search.requestBody)).toEqual(expect.arrayContaining(['kind', 'query', 'filters']));
  expect(fields(search.responses[200])).toEqual(expect.arrayContaining(['total', 'items']));
});

test.each([
  ['{', 400, /JSON/],
  [JSON.stringify({ email: 'x'.repeat(2 ** 20) }), 413, /at most 1 MB/],
])('a broken or oversized body is refused with its reason', async (body, status, message) => {
  const headers = { 'content-type': 'application/json' };
  const response = await fetch(`${server.url}/api/v1/auth/sign-in`, {
    method: 'POST',
    headers,
    body,
  });
  expect([response.status, (await response.json()).message]).toEqual([
    status,
    expect.stringMatching(message),
  ]);
});

test('a route without a body takes a request that names JSON and sends nothing', async () => {
  const { grant } = await server.signUp();
  const [{ id }] = await insertProjects(server, {});
  const headers = {
    authorization: `Bearer ${grant.accessToken}`,
    'content-type': 'application/json',
  };
  const send = async (method, path) =>
    (await fetch(`${server.url}/api/v1${path}`, { method, headers })).status;
  expect(await send('PUT', `/follows/project/${id}`)).toBe(204);
  expect(await send('DELETE', `/follows/project/${id}`)).toBe(204);
  expect(await send('POST', '/search')).toBe(400);
});

test('logs name the route, never the address or what was searched for', async () => {
  const user = await server.signUp();
  const near = { lat: 12.345678, lon: 1 };
  await user.call(searchRoutes.search, { body: { query: 'planted', filters: { near } } });
  await fetch(`${server.url}/search?q=planted`);
  await fetch(`${server.url}/api/v1/planted`);

  const log = server.logLines.join('');
  expect(log).toContain('"route":"/api/v1/search"');
  expect(log).not.toMatch(new RegExp(`planted|12\\.345678|${user.email}`));
});
