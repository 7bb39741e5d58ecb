import Fastify from 'fastify';
import { expect, test } from 'vitest';
import { readSettings } from '../settings';
import { serveAssociations } from './associations';

const FINGERPRINT = Array(32).fill('A1').join(':');

function fetchBoth(environment) {
  const app = Fastify();
  serveAssociations(app, readSettings(environment).phoneApps);
  const names = ['apple-app-site-association', 'assetlinks.json'];
  return Promise.all(names.map((name) => app.inject(`/.well-known/${name}`)));
}

test('no app is vouched for until one is named', async () => {
  expect((await fetchBoth({})).map(({ statusCode }) => statusCode)).toEqual([404, 404]);
});

test('the named apps get links to records, and none to sign-in or the API', async () => {
  const [apple, android] = await fetchBoth({
    LEADS_IOS_APP: 'ABCDE12345.com.firm.leads',
    LEADS_ANDROID_APP: `com.firm.leads,${FINGERPRINT}`,
  });
  const [{ appIDs, components }] = apple.json().applinks.details;
  expect(apple.headers['content-type']).toMatch(/^application\/json/);
  expect(appIDs).toEqual(['ABCDE12345.com.firm.leads']);
  expect(components).toContainEqual({ '/': '/projects/*' });
  expect(JSON.stringify(components)).not.toMatch(/api|sign|"\/\*"/);
  expect(android.json()[0].target).toMatchObject({
    package_name: 'com.firm.leads',
    sha256_cert_fingerprints: [FINGERPRINT],
  });
});

test.each(['LEADS_IOS_APP', 'LEADS_ANDROID_APP'])('%s needs more than a bundle id', (name) => {
  expect(() => readSettings({ [name]: 'com.firm.leads' })).toThrow(`${name}: must be`);
});
