import { createHash } from 'node:crypto';
import { cpSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, resolve } from 'node:path';
import { build } from 'esbuild';
import type { Step } from './step';

const PAGE = 'app/generated/map.html';
/** Browsers get the worker as a file, since the server's policy allows no worker made from text. */
const WORKER = 'app/public/generated/map-worker.js';

const locate = createRequire(resolve('app/package.json')).resolve;

function fontFace(family: string, weight: number): string {
  const file = locate(`@fontsource/source-sans-3/files/source-sans-3-latin-${weight}-normal.woff2`);
  const url = `data:font/woff2;base64,${readFileSync(file, 'base64')}`;
  return `@font-face { font-family: ${family}; src: url(${url}); }`;
}

/** Only the page's own script runs. The operator's map style can be at any address. */
function securityPolicy(script: string): string {
  const hash = createHash('sha256').update(script).digest('base64');
  return `default-src 'none'; script-src 'sha256-${hash}'; worker-src blob:; style-src 'unsafe-inline'; img-src blob: data:; font-src data:; connect-src http: https:`;
}

export const map: Step = {
  name: 'map',
  title: "the phones' map page",
  inputs: [
    'app/map/**',
    'contract/src/{geography,map}/**',
    'places/generated/basemap.json',
    'scripts/build/map.ts',
  ],
  output: PAGE,
  async build() {
    const { outputFiles } = await build({
      entryPoints: ['app/map/page.ts'],
      write: false,
      bundle: true,
      minify: true,
      target: ['safari16.4', 'chrome110'],
      logLevel: 'error',
    });
    const script = outputFiles[0]?.text ?? '';
    cpSync(locate('maplibre-gl/dist/maplibre-gl-csp-worker.js'), WORKER);
    mkdirSync(dirname(PAGE), { recursive: true });
    writeFileSync(
      PAGE,
      `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${securityPolicy(script)}">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1">
<title>Map</title>
<style>${fontFace('SourceSans', 400)}${fontFace('SourceSansSemiBold', 600)}</style>
<body style="position: fixed; inset: 0; margin: 0">
<script>${script}</script>
</html>
`,
    );
  },
};
