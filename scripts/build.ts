import { basemap } from './build/basemap';
import { gazetteer } from './build/gazetteer';
import { map } from './build/map';
import { server } from './build/server';
import { buildIfStale } from './build/step';
import { viewer } from './build/viewer';
import { web } from './build/web';

/** In order: a step may use the output of those before it. */
const steps = [gazetteer, server, basemap, map, viewer, web];

const last = process.argv[2];
for (const step of steps) {
  await buildIfStale(step);
  if (step.name === last) break;
}
