import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { build } from 'esbuild';
import { glob } from 'tinyglobby';

/** It lists the export's files by content, so every release installs a worker of its own. */
export async function buildServiceWorker(root: string): Promise<void> {
  const paths = await glob('**/*', { cwd: root, ignore: ['metadata.json'] });
  const files = paths.sort().map((path) => ({
    url: `/${path}`,
    revision: createHash('sha256')
      .update(readFileSync(`${root}/${path}`))
      .digest('hex'),
  }));
  await build({
    entryPoints: ['app/service-worker/main.ts'],
    outfile: `${root}/service-worker.js`,
    bundle: true,
    minify: true,
    target: ['safari16.4', 'chrome110'],
    define: { RELEASE_FILES: JSON.stringify(files) },
    logLevel: 'error',
  });
}
