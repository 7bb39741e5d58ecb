import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { glob } from 'tinyglobby';
import { run } from './run';

const WEB_BUDGET_BYTES = 800_000;
const HERMES_MAGIC = 'c61fbc03c103191f';

function check(passed: boolean, finding: string): void {
  console.log(`${passed ? 'ok' : 'FAILED'}: ${finding}`);
  if (!passed) process.exitCode = 1;
}

function checkWebBudget(): void {
  const page = readFileSync('dist/web/index.html', 'utf8');
  const scripts = [...page.matchAll(/<script[^>]* src="([^"]+)"/g)].map(([, path]) => path);
  const bytes = scripts.reduce((sum, path) => sum + statSync(`dist/web${path}.gz`).size, 0);
  check(
    bytes > 0 && bytes <= WEB_BUDGET_BYTES,
    `the web app starts with ${Math.round(bytes / 1000)} of ${WEB_BUDGET_BYTES / 1000} KB of gzipped script`,
  );
}

async function checkPhoneBundles(): Promise<void> {
  const folder = mkdtempSync(join(tmpdir(), 'leads-phones-'));
  run(`npx expo export --platform ios --platform android --output-dir "${folder}"`, { cwd: 'app' });
  for (const platform of ['ios', 'android']) {
    const [bundle] = await glob(`_expo/static/js/${platform}/*.hbc`, { cwd: folder });
    const magic = bundle && readFileSync(join(folder, bundle)).toString('hex', 0, 8);
    check(magic === HERMES_MAGIC, `the ${platform} bundle is Hermes bytecode`);
  }
  rmSync(folder, { recursive: true });
}

run('npm run --silent build');
checkWebBudget();
await checkPhoneBundles();
