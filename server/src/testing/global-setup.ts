import { execSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { openInstallation } from '../installation';
import { createLog } from '../log';
import { readSettings } from '../settings';
import { createNativeDatabase } from './stores';

export function buildServer(project) {
  execSync('npm run --silent build -- server', { cwd: join(project.config.root, '..') });
}

/** Builds the worker threads, and migrates one store for every test to copy. */
export default async function setUp(project) {
  buildServer(project);

  const scratch = mkdtempSync(join(tmpdir(), 'leads-test-'));
  const native = process.env.TEST_DATABASE_URL ? await createNativeDatabase() : undefined;
  const settings = readSettings({
    LEADS_DATA_DIR: join(scratch, 'template'),
    DATABASE_URL: native?.url,
  });
  await (await openInstallation({ settings, log: createLog('error'), duty: 'command' })).close();
  project.provide('template', { scratch, dataDir: settings.dataDir, databaseName: native?.name });

  return async () => {
    await native?.drop();
    rmSync(scratch, { recursive: true, force: true });
  };
}
