import { cpSync, existsSync, readFileSync, rmSync } from 'node:fs';
import { basename } from 'node:path';
import { build } from 'esbuild';
import { glob } from 'tinyglobby';
import { gazetteer } from './gazetteer';
import type { Step } from './step';

export const server: Step = {
  name: 'server',
  title: 'the server',
  inputs: [
    '{server,contract,places,spec-reader}/src/**',
    'server/mappings/**',
    gazetteer.output,
    'scripts/build/server.ts',
    'package.json',
  ],
  output: 'dist/server',
  async build() {
    const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8')) as {
      dependencies: Record<string, string>;
    };
    const workers = await glob('{server,spec-reader}/src/**/*.worker.ts');
    rmSync('dist/server', { recursive: true, force: true });
    rmSync('dist/mappings', { recursive: true, force: true });
    await build({
      entryPoints: ['server/src/cli/main.ts', ...workers].map((file) => ({
        in: file,
        out: basename(file, '.ts'),
      })),
      outdir: 'dist/server',
      bundle: true,
      splitting: true,
      format: 'esm',
      platform: 'node',
      target: 'node20',
      external: Object.keys(dependencies),
      logLevel: 'warning',
    });
    if (existsSync('server/mappings'))
      cpSync('server/mappings', 'dist/mappings', { recursive: true });
  },
};
