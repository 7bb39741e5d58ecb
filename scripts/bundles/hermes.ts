import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { glob } from 'tinyglobby';
import { run } from '../run';
import { check } from './check';

const HERMES_MAGIC = 'c61fbc03c103191f';

export async function checkHermesBundles(): Promise<void> {
  const folder = mkdtempSync(join(tmpdir(), 'leads-phones-'));
  run(`npx expo export --platform ios --platform android --output-dir "${folder}"`, { cwd: 'app' });
  for (const platform of ['ios', 'android']) {
    const [bundle] = await glob(`_expo/static/js/${platform}/*.hbc`, { cwd: folder });
    const magic = bundle && readFileSync(join(folder, bundle)).toString('hex', 0, 8);
    check(magic === HERMES_MAGIC, `the ${platform} bundle is Hermes bytecode`);
  }
  rmSync(folder, { recursive: true });
}
