import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { glob } from 'tinyglobby';

export interface Step {
  name: string;
  title: string;
  /** Globs. The lock file is an input of every step. */
  inputs: string[];
  output: string;
  build(): void | Promise<void>;
}

const STAMPS = 'dist/.stamps';

async function fingerprint(inputs: string[]): Promise<string> {
  const files = await glob([...inputs, 'package-lock.json'], {
    ignore: ['**/node_modules/**', '**/*.test.*', '**/testing/**'],
  });
  const hash = createHash('sha256');
  for (const file of files.sort()) hash.update(file).update(readFileSync(file));
  return hash.digest('hex');
}

export async function buildIfStale(step: Step): Promise<void> {
  const stamp = `${STAMPS}/${step.name}`;
  const current = await fingerprint(step.inputs);
  if (existsSync(step.output) && existsSync(stamp) && readFileSync(stamp, 'utf8') === current)
    return;

  console.error(`Building ${step.title}…`);
  rmSync(stamp, { force: true });
  await step.build();
  mkdirSync(STAMPS, { recursive: true });
  writeFileSync(stamp, current);
}
