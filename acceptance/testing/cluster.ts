import { randomUUID } from 'node:crypto';
import { freePort } from '@leads/contract/testing/free-port';
/* eslint-disable no-restricted-imports -- these only make an empty database and bucket */
import { emptyBucket } from '../../server/src/files/testing/bucket';
import { createNativeDatabase } from '../../server/src/testing/stores';
/* eslint-enable no-restricted-imports */
import { startInstallation } from './installation';
import { operatorOf } from './operator';
import { startProxy } from './proxy';

/** Two API processes and a worker, which share only Postgres and a bucket, behind a TLS proxy. */
export async function startCluster() {
  if (!process.env.TEST_DATABASE_URL || !emptyBucket())
    throw new Error('Run this under .ci/with-postgres and .ci/with-s3');
  const ports = await Promise.all([freePort(), freePort()]);
  const addresses = ports.map((port) => `http://127.0.0.1:${port}`);
  const [database, proxy] = await Promise.all([createNativeDatabase(), startProxy(addresses)]);
  const shared = {
    ...emptyBucket(),
    DATABASE_URL: database.url,
    LEADS_OPERATOR_KEY: randomUUID(),
    LEADS_PUBLIC_URL: proxy.url,
    LEADS_TRUSTED_PROXIES: '127.0.0.1',
  };
  const start = (part, PORT) => startInstallation({ ...shared, PORT }, undefined, ['--only', part]);
  const processes = await Promise.all([
    ...ports.map((port) => start('api', String(port))),
    start('jobs', '0'),
  ]);

  return {
    // The operator reaches one process directly, and the app whichever the proxy chooses.
    ...operatorOf({ ...processes[0].access, url: addresses[0] }),
    url: proxy.url,
    certificate: proxy.certificate,
    async stop() {
      proxy.stop();
      await Promise.all(processes.map(({ stop }) => stop()));
      await database.drop();
    },
  };
}
