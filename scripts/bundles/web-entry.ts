import { readFileSync, statSync } from 'node:fs';
import { check } from './check';

const BUDGET_BYTES = 800_000;

export function checkWebEntry(): void {
  const page = readFileSync('dist/web/index.html', 'utf8');
  const scripts = [...page.matchAll(/<script[^>]* src="([^"]+)"/g)].map(
    ([, path]) => `dist/web${path}`,
  );
  const bytes = scripts.reduce((sum, file) => sum + statSync(`${file}.gz`).size, 0);
  check(
    bytes > 0 && bytes <= BUDGET_BYTES,
    `the web app starts with ${Math.round(bytes / 1000)} of ${BUDGET_BYTES / 1000} KB of gzipped script`,
  );
  check(
    !scripts.some((file) => readFileSync(file).includes('__SENTRY__')),
    'the web app starts without Sentry',
  );
}
