import { readFileSync, writeFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import { glob } from 'tinyglobby';
import { run } from '../run';
import { buildServiceWorker } from './service-worker';
import type { Step } from './step';

export const web: Step = {
  name: 'web',
  title: 'the web app, which takes a minute or two the first time',
  inputs: [
    '{app,contract,places}/src/**',
    'app/{assets,public,generated,map,service-worker}/**',
    'app/*.{js,json,ts}',
    'places/generated/**',
    'scripts/build/{web,service-worker}.ts',
  ],
  output: 'dist/web/index.html',
  async build() {
    run('npx expo export --platform web --output-dir ../dist/web', { cwd: 'app' });
    await buildServiceWorker('dist/web');
    for (const file of await glob('dist/web/**/*.{js,css,html,json,svg}')) {
      writeFileSync(`${file}.gz`, gzipSync(readFileSync(file), { level: 9 }));
    }
  },
};
