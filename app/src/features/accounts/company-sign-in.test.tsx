import { singleSignOnOperatorRoutes } from '@leads/contract/single-sign-on/operator-routes';
import { visitProvider } from '@leads/contract/testing/provider-visit';
import { screen } from '@testing-library/react-native';
import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { expectPath, launchApp, tap, type } from '../../testing/app';
import { keychain } from '../../testing/keychain';
import { nodeFetch } from '../../testing/network';
import { withServer } from '../../testing/server';
import { browser, deliverDeepLinks } from '../../testing/system-browser';

const server = withServer();
const domain = `${randomUUID()}.example.com`;
const email = `kim@${domain}`;
let provider;

// In a process of its own, since Jest cannot load the provider's modules.
const PROVIDER = `
  import { startIdentityProvider } from '@leads/contract/testing/identity-provider';
  console.log(JSON.stringify((await startIdentityProvider(process.argv[1])).settings));`;

beforeAll(async () => {
  const { teamId } = await server.addUser({ email });
  const callback = `${server.url}/api/v1/auth/sso/${teamId}/callback`;
  provider = spawn(process.execPath, [
    '--import=tsx',
    '--input-type=module',
    '-e',
    PROVIDER,
    callback,
  ]);
  let output = '';
  while (!/\{"issuer.*\}/.test(output)) output += await once(provider.stdout, 'data');
  await server.operator(singleSignOnOperatorRoutes.set, {
    params: { id: teamId },
    body: { ...JSON.parse(/\{"issuer.*\}/.exec(output)[0]), domains: [domain] },
  });
});
afterAll(() => provider?.kill());

test('company sign-in goes through the system browser and back to the link that was opened', async () => {
  browser.visit = async (url) => {
    const callback = await visitProvider(url, { sub: '1', email }, nodeFetch);
    return (await nodeFetch(callback.href, { redirect: 'manual' })).headers.get('location');
  };
  deliverDeepLinks();
  await launchApp('/settings');

  await type('E-mail', email);
  await tap('Company single sign-on');
  await tap('Continue');

  await expectPath('/settings');
  expect(await screen.findByText('A company account')).toBeOnTheScreen();
  expect(keychain.values.size).toBe(1);
});

test('a return link that this phone did not ask for signs nobody in', async () => {
  await launchApp('/single-sign-on?code=from-elsewhere');

  expect(await screen.findByText(/began on another device/)).toBeOnTheScreen();
  await tap('Back to Sign in');
  await expectPath('/sign-in');
});
