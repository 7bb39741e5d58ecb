import { createHash, randomBytes } from 'node:crypto';
import { mkdtempSync, readdirSync, readFileSync, utimesSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { describe, expect, inject, test } from 'vitest';
import { readSettings } from '../settings';
import { openFileStore } from './open-store';
import { emptyBucket } from './testing/bucket';

const hashOf = (bytes) => createHash('sha256').update(bytes).digest('hex');
const hashOfStream = async (stream) => hashOf(await buffer(await stream));

async function listed(store) {
  const files = [];
  for await (const file of store.list()) files.push(file);
  return files;
}

const kinds = { folder: () => ({}), ...(emptyBucket() && { S3: emptyBucket }) };

describe.each(Object.entries(kinds))('the %s store', (_, variables) => {
  async function emptyStore() {
    const dataDir = mkdtempSync(join(inject('template').scratch, 'files-'));
    const store = await openFileStore(readSettings({ LEADS_DATA_DIR: dataDir, ...variables() }));
    return { store, drafts: join(dataDir, 'files/incoming') };
  }

  // The largest goes to a bucket in three parts.
  test.each([0, 1, 70_000, 11_000_000])('gives back a file of %i bytes', async (sizeBytes) => {
    const { store, drafts } = await emptyStore();
    const bytes = randomBytes(sizeBytes);
    const hash = hashOf(bytes);
    expect(await store.find(hash)).toBeUndefined();
    await expect(store.read(hash)).rejects.toThrow();

    expect(await store.put(Readable.from([bytes]))).toEqual({ hash, sizeBytes });
    expect(await store.find(hash)).toEqual({ hash, sizeBytes });
    expect(await hashOfStream(store.read(hash))).toBe(hash);
    expect(await store.withLocalPath(hash, async (path) => hashOf(readFileSync(path)))).toBe(hash);
    expect(readdirSync(drafts)).toEqual([]);
  });

  test('reads a range, both ends included', async () => {
    const { store } = await emptyStore();
    const { hash } = await store.put(Readable.from([Buffer.from('0123456789')]));
    const part = async (range) => String(await buffer(await store.read(hash, range)));
    expect(await part({ start: 0, end: 0 })).toBe('0');
    expect(await part({ start: 2, end: 4 })).toBe('234');
    expect(await part({ start: 7 })).toBe('789');
  });

  test('lists each content once, until it is removed', async () => {
    const { store } = await emptyStore();
    expect(await listed(store)).toEqual([]);
    const put = (text) => store.put(Readable.from([Buffer.from(text)]));
    const [kept, , removed] = await Promise.all([put('kept'), put('kept'), put('removed')]);
    expect(await listed(store)).toHaveLength(2);

    await store.remove(removed.hash);
    await store.remove(removed.hash);
    expect(await store.find(removed.hash)).toBeUndefined();
    expect(await listed(store)).toEqual([kept]);
  });

  test('keeps nothing of an upload that breaks off, or of one killed long ago', async () => {
    const { store, drafts } = await emptyStore();
    async function* broken() {
      yield randomBytes(100_000);
      throw new Error('Broke off');
    }
    await expect(store.put(broken())).rejects.toThrow('Broke off');
    expect(await listed(store)).toEqual([]);

    for (const name of ['abandoned', 'under-way']) writeFileSync(join(drafts, name), 'part');
    utimesSync(join(drafts, 'abandoned'), new Date(0), new Date(0));
    await store.put(Readable.from([Buffer.from('next')]));
    expect(readdirSync(drafts)).toEqual(['under-way']);
  });
});

test('a bucket needs its keys, so that none is ever looked for elsewhere', () => {
  expect(() => readSettings({ LEADS_S3_BUCKET: 'leads', AWS_ACCESS_KEY_ID: 'other' })).toThrow(
    'LEADS_S3_BUCKET: needs LEADS_S3_ACCESS_KEY_ID',
  );
  expect(() => readSettings({ LEADS_S3_ENDPOINT: 'http://127.0.0.1:1' })).toThrow(
    'LEADS_S3_ENDPOINT: needs LEADS_S3_BUCKET',
  );
});
