// Writes this release's sample backup: npm run write-format. Never rewrite a released one.
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createGzip } from 'node:zlib';
import { subDays } from 'date-fns/subDays';
import { version } from '../../../../package.json';
import { seedDemo } from '../../demo/seed';
import { openInstallation } from '../../installation';
import { createLog } from '../../log';
import { readSettings } from '../../settings';
import { takeBackup } from '../take';

const dataDir = await mkdtemp(join(tmpdir(), 'leads-format-'));
let daysAgo = 0;
const { context, close } = await openInstallation({
  settings: readSettings({ LEADS_DATA_DIR: dataDir }),
  log: createLog('error'),
  duty: 'command',
  clock: { now: () => subDays('2027-03-01T15:00:00Z', daysAgo) },
});
await seedDemo(context, { projects: 30, documented: 2, rewind: (days) => (daysAgo = days) });
// No key or password belongs in the repository. A restored store makes new keys.
await context.db.deleteFrom('secrets').execute();
await context.db.updateTable('users').set({ passwordHash: null }).execute();

const folder = join(import.meta.dirname, 'formats');
await mkdir(folder, { recursive: true });
await writeFile(join(folder, `${version}.tar.gz`), takeBackup(context).pipe(createGzip()));
await close();
await rm(dataDir, { recursive: true });
