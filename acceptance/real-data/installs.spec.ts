import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { documentRoutes } from '@leads/contract/documents/routes';
import { expect, test } from '@playwright/test';
import { signIn } from '../testing/fixtures';
import { startInstallation } from '../testing/installation';

const SCANNED_ADDENDUM = 'documents/ochlocknee/ochlocknee_water_tank_addendum_1.pdf';
const root = resolve('..');

async function npm(cwd, ...args) {
  // Without the settings of the npm that runs this test, which name our own workspace.
  const env = Object.fromEntries(
    Object.entries(process.env).filter(([name]) => !name.startsWith('npm_')),
  );
  return (await promisify(execFile)('npm', args, { cwd, env })).stdout.trim();
}

const sources = {
  'a tarball': async (folder) =>
    join(folder, await npm(root, 'pack', '--silent', '--pack-destination', folder)),
  'a git URL': async () => `git+${pathToFileURL(root)}`,
};

for (const [name, source] of Object.entries(sources)) {
  test(`installed from ${name}, the package serves the app, imports a job and reads a scan @desktop`, async ({
    page,
  }) => {
    test.setTimeout(900_000);
    const folder = await mkdtemp(join(tmpdir(), 'leads-install-'));
    await writeFile(join(folder, 'package.json'), '{}');
    await npm(folder, 'install', await source(folder));

    const installation = await startInstallation({}, join(folder, 'node_modules/.bin/leads'));
    try {
      await installation.leads('import', join(process.env.REAL_DATA, 'kenai.json'));

      const dallas = join(process.env.REAL_DATA, 'lists/texas-dallas-2026-07.csv');
      const { projects } = await installation.leads('import', dallas, '--mapping', 'texas-tdlr');
      expect(projects.created).toBe(49);
      // A list of this size is read by a worker thread, which must be in the package too.
      const quarter = join(process.env.REAL_DATA, 'lists/bc-major-projects-2025-q2.csv');
      await installation.leads('import', quarter, '--mapping', 'bc-major-projects', '--dry-run');

      const user = await installation.addUser();
      const { hits } = await user.call(documentRoutes.search, {
        params: { id: 'kenai-rec-center' },
        body: { query: 'carlisle' },
      });
      expect(hits.map((hit) => hit.page)).toEqual([96, 98, 99]);

      const scan = join(process.env.REAL_DATA, SCANNED_ADDENDUM);
      await installation.leads('attach', 'kenai-rec-center', scan);
      const read = () =>
        user.call(documentRoutes.search, {
          params: { id: 'kenai-rec-center' },
          body: { query: 'ochlocknee' },
        });
      await expect.poll(async () => (await read()).total, { timeout: 300_000 }).toBeGreaterThan(0);

      await signIn(page, user, `${installation.url}/projects/kenai-rec-center`);
      await expect(page.getByRole('heading', { name: 'Kenai Rec Center Upgrades' })).toBeVisible();
    } finally {
      await installation.stop();
      await rm(folder, { recursive: true });
    }
  });
}
