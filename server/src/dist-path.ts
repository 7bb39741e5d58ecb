import { fileURLToPath } from 'node:url';

/** A path in the build. This module lies two folders below the package, bundled or not. */
export function distPath(path: string): string {
  return fileURLToPath(new URL(`../../dist/${path}`, import.meta.url));
}
