import { randomBytes } from 'node:crypto';
import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import pg from 'pg';
import { emptyBucket } from '../files/testing/bucket';

async function administer(statement) {
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export async function createNativeDatabase(template = 'template0') {
  const name = `leads_test_${randomBytes(6).toString('hex')}`;
  await administer(`create database ${name} template ${template}`);
  const url = new URL(process.env.TEST_DATABASE_URL);
  url.pathname = name;
  return { name, url: url.href, drop: () => administer(`drop database ${name} with (force)`) };
}

/** An empty, migrated store: native with TEST_DATABASE_URL, and in a bucket with TEST_S3_URL. */
export async function copyStore({ scratch, dataDir, databaseName }, { inFolder = false } = {}) {
  const copy = mkdtempSync(join(scratch, 'store-'));
  cpSync(dataDir, copy, { recursive: true });
  const native = databaseName ? await createNativeDatabase(databaseName) : undefined;
  return {
    env: { LEADS_DATA_DIR: copy, DATABASE_URL: native?.url ?? '', ...(!inFolder && emptyBucket()) },
    async remove() {
      await native?.drop();
      rmSync(copy, { recursive: true, force: true });
    },
  };
}
