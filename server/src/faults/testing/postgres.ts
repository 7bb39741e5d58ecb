import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import { distPath } from '../../dist-path';

/** A Postgres that nobody else uses. */
export async function startPrivatePostgres(atEnd) {
  const script = 'echo "$TEST_DATABASE_URL $TEST_PG_CTL"; cat';
  const holder = spawn(distPath('../.ci/with-postgres'), ['sh', '-c', script]);
  atEnd(() => (holder.stdin.end(), once(holder, 'exit')));
  const [line] = await once(createInterface(holder.stdout), 'line');
  const [url, pgCtl] = line.split(' ');
  const control = (...args) => promisify(execFile)(pgCtl, args);
  return { url, stop: (mode) => control('stop', '-m', mode), start: () => control('start') };
}

/** A network path to the database at `url`, whose connections can go dead without closing. */
export async function startRelay(url, atEnd) {
  const address = new URL(url);
  const { hostname, port } = address;
  const pairs = [];
  const relay = createServer((near) => {
    const far = connect(Number(port), hostname);
    near.pipe(far).pipe(near);
    for (const end of [near, far]) end.on('error', () => (near.destroy(), far.destroy()));
    pairs.push({ near, far });
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  atEnd(() => {
    relay.close();
    for (const { near, far } of pairs) [near, far].forEach((end) => end.destroy());
  });
  address.port = relay.address().port;
  return {
    url: address.href,
    /** As in a failover: the database forgets its clients, and they hear nothing of it. */
    goSilent() {
      for (const { near, far } of pairs) {
        near.unpipe(far);
        far.unpipe(near).destroy();
      }
    },
  };
}
