import { run } from './run';

const workspaces = ['contract', 'places', 'spec-reader', 'server', 'app', 'acceptance'];
const chosen = process.argv.length > 2 ? process.argv.slice(2) : workspaces;

run('npm run --silent build');
if (chosen.includes('acceptance')) await import('./install-browser');
const named = chosen.map((workspace) => `--workspace ${workspace}`).join(' ');
run(`npm test ${named}`, { output: 'inherit' });
