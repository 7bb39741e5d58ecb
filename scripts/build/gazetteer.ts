import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { buildTables } from '../../places/build/tables';
import type { Step } from './step';

const output = 'places/generated/tables.json';

export const gazetteer: Step = {
  name: 'gazetteer',
  title: 'the gazetteer',
  inputs: [
    'places/build/**',
    'places/src/{names,regions}.ts',
    'contract/src/text/tokens.ts',
    'scripts/build/gazetteer.ts',
  ],
  output,
  build() {
    mkdirSync(dirname(output), { recursive: true });
    writeFileSync(output, JSON.stringify(buildTables()));
  },
};
