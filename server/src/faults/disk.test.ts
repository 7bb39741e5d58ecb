import { randomBytes } from 'node:crypto';
import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, inject, onTestFinished, test } from 'vitest';
import { uploadFile } from '../files/upload';
import { createSmallDisk } from './testing/disk';
import { createSite } from './testing/site';
import { beginStory } from './testing/story';
import { until } from './testing/until';

const undisturbed = inject('undisturbed');
const noRoom = { code: 'unavailable', message: expect.stringContaining('has no room') };

async function onSmallDisk(database) {
  const disk = createSmallDisk(onTestFinished);
  const site = await createSite(onTestFinished, { database, dataDir: disk.path, retries: false });
  const server = await site.serve();
  return { disk, site, server, story: await beginStory(site) };
}

test('the embedded database outlives a disk that fills, slowly or in the middle of an import', async () => {
  const { disk, site, server, story } = await onSmallDisk('embedded');

  let makeRoom = disk.fill(server, { leavingBytes: 10e6 });
  await expect(story.note()).rejects.toMatchObject(noRoom);
  // A limit on file size gives no warning, so nothing can be kept back for reading.
  if (disk.isMounted) expect(await story.readNotes()).toEqual([]);
  makeRoom();
  await until(story.readNotes);
  await story.note();

  const gate = site.closeGate('import');
  await story.import();
  await gate.reached();
  makeRoom = disk.fill(server);
  gate.open();
  await until(async () => (await server.statusOf('/healthz')) === 503);
  await expect(story.readNotes()).rejects.toMatchObject(noRoom);
  expect(await server.statusOf('/livez')).toBe(200);
  makeRoom();

  expect(await story.finish()).toEqual(undisturbed);
});

test('a full document folder refuses an upload with the reason, and keeps no part of it', async () => {
  const { disk, site, server, story } = await onSmallDisk('native');
  const files = () => readdirSync(join(disk.path, 'files'), { recursive: true });
  const before = files();
  const large = join(site.scratch, 'large.pdf');
  writeFileSync(large, randomBytes(20e6));

  const makeRoom = disk.fill(server, { leavingBytes: 4096 });
  await expect(uploadFile(server.operator, large)).rejects.toMatchObject(noRoom);
  await expect(story.attach()).rejects.toMatchObject(noRoom);
  expect(files()).toEqual(before);
  await story.note();
  makeRoom();

  expect(await story.finish()).toEqual(undisturbed);
});
