import { createHash } from 'node:crypto';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { basename, dirname, resolve } from 'node:path';
import { build } from 'esbuild';
import { glob } from 'tinyglobby';
import type { Step } from './step';

const OUTPUT = 'app/generated/viewer.html';

async function bundle(entry: string): Promise<{ script: string; styles: string }> {
  const { outputFiles } = await build({
    entryPoints: [entry],
    outdir: dirname(OUTPUT),
    write: false,
    bundle: true,
    minify: true,
    format: 'iife',
    target: ['safari16.4', 'chrome110'],
    // The images belong to PDF.js's editing tools, which are off.
    loader: { '.svg': 'empty', '.gif': 'empty' },
    logLevel: 'error',
  });
  const text = (extension: string): string =>
    outputFiles.find(({ path }) => path.endsWith(extension))?.text ?? '';
  return { script: text('.js'), styles: text('.css') };
}

function embed(name: string, content: Buffer): string {
  return `<script type="text/plain" id="${name}">${content.toString('base64')}</script>`;
}

/** Only the page's own script runs. A phone's server can be at any address. */
function securityPolicy(script: string): string {
  const hash = createHash('sha256').update(script).digest('base64');
  return [
    "default-src 'none'",
    `script-src 'sha256-${hash}' 'wasm-unsafe-eval'`,
    "style-src 'unsafe-inline'",
    'worker-src blob:',
    'img-src blob: data:',
    'font-src data:',
    'connect-src http: https: file:',
    "base-uri 'none'",
    "form-action 'none'",
  ].join('; ');
}

export const viewer: Step = {
  name: 'viewer',
  title: 'the document viewer',
  inputs: ['app/viewer/**', 'scripts/build/viewer.ts'],
  output: OUTPUT,
  async build() {
    const pdfjs = createRequire(resolve('app/package.json')).resolve('pdfjs-dist/package.json');
    const [page, worker, files] = await Promise.all([
      bundle('app/viewer/main.ts'),
      bundle('app/viewer/worker.ts'),
      glob(['standard_fonts/*.{pfb,ttf}', 'wasm/{jbig2,openjpeg}.wasm'], {
        cwd: dirname(pdfjs),
        absolute: true,
      }),
    ]);
    mkdirSync(dirname(OUTPUT), { recursive: true });
    writeFileSync(
      OUTPUT,
      `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${securityPolicy(page.script)}">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1">
<title>Document</title>
<style>${page.styles}</style>
<div id="scroller" tabindex="0" role="document" aria-label="Pages"><div class="pdfViewer"></div></div>
${embed('worker.js', Buffer.from(worker.script))}
${files
  .sort()
  .map((file) => embed(basename(file), readFileSync(file)))
  .join('\n')}
<script>${page.script}</script>
</html>
`,
    );
  },
};
