import { writeFileSync } from 'node:fs';
import { buildBasemap } from '../../places/build/basemap';
import { gazetteer } from './gazetteer';
import type { Step } from './step';

const output = 'places/generated/basemap.json';

export const basemap: Step = {
  name: 'basemap',
  title: "the map's outlines",
  inputs: [...gazetteer.inputs, 'scripts/build/basemap.ts'],
  output,
  build: () => writeFileSync(output, JSON.stringify(buildBasemap())),
};
