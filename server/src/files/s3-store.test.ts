import { createHash, randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { expect, inject, onTestFinished, test } from 'vitest';
import { readSettings } from '../settings';
import { openFileStore } from './open-store';

const bytes = randomBytes(3000);
const hash = createHash('sha256').update(bytes).digest('hex');

/** A store whose bucket misbehaves as `answer` says. */
async function storeThat(answer, timeoutSeconds = 30) {
  const server = createServer(answer).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close().closeAllConnections());
  return openFileStore(
    readSettings({
      LEADS_DATA_DIR: mkdtempSync(join(inject('template').scratch, 'files-')),
      LEADS_S3_ENDPOINT: `http://127.0.0.1:${server.address().port}`,
      LEADS_S3_BUCKET: 'leads',
      LEADS_S3_ACCESS_KEY_ID: 'id',
      LEADS_S3_SECRET_ACCESS_KEY: 'secret',
      LEADS_S3_TIMEOUT_SECONDS: String(timeoutSeconds),
    }),
  );
}

test('gives up on a bucket that never answers', async () => {
  const store = await storeThat(() => undefined, 0.1);
  const calls = [store.find(hash), store.read(hash), store.put(Readable.from([bytes]))];
  await Promise.all(calls.map((call) => expect(call).rejects.toThrow(/timed out|within/)));
});

test('gives up on a download that stalls', async () => {
  const store = await storeThat(
    (_, response) => response.writeHead(200, { 'content-length': 10 }).flushHeaders(),
    0.1,
  );
  await expect(store.read(hash).then(buffer)).rejects.toThrow(/timed out|within/);
});

test('carries on a download from where it broke', async () => {
  const asked = [];
  let latest;
  const store = await storeThat(({ headers }, response) => {
    asked.push(headers.range);
    const start = Number(/\d+/.exec(headers.range ?? '0')[0]);
    latest = response.writeHead(200, { 'content-length': bytes.length - start });
    response.write(bytes.subarray(start, start + 1000));
  });
  const chunks = [];
  for await (const chunk of await store.read(hash)) {
    chunks.push(chunk);
    latest.destroy();
  }
  expect(Buffer.concat(chunks)).toEqual(bytes);
  expect(asked).toEqual([undefined, 'bytes=1000-', 'bytes=2000-']);
});

test('never hands a reader a file that is not the one it asked for', async () => {
  const store = await storeThat((_, response) => response.end('something else'));
  await expect(store.withLocalPath(hash, async () => 'read')).rejects.toThrow('is damaged');
});

test('does not take a refusal for a missing file', async () => {
  const store = await storeThat((_, response) => response.writeHead(403).end());
  await expect(store.find(hash)).rejects.toThrow();
});
