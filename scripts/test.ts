import { existsSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { findBrowser } from '../acceptance/testing/browser';
import { run } from './run';

const workspaces = ['contract', 'places', 'spec-reader', 'server', 'app', 'acceptance'];
const chosen = process.argv.length > 2 ? process.argv.slice(2) : workspaces;

function installBrowser(): void {
  // Debian's own Chromium comes with the libraries it needs, but only root can install it.
  if (process.getuid?.() === 0 && existsSync('/etc/debian_version')) {
    run(
      '(apt-get update -qq && apt-get install -qq -y chromium-headless-shell) || npx playwright install --with-deps chromium',
    );
  } else {
    run('npx playwright install chromium');
  }
}

run('npm run --silent build');
if (chosen.includes('acceptance') && !findBrowser() && !existsSync(chromium.executablePath())) {
  console.error('Installing a browser…');
  installBrowser();
}
for (const workspace of chosen) run(`npm test --workspace ${workspace}`, { output: 'inherit' });
