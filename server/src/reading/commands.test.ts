import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { damaged, makePdf, scan } from '@leads/spec-reader/testing/pdfs';
import { scanOf } from '@leads/spec-reader/testing/scans';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { runLeads, spawnLeads } from '../testing/command';
import { painting, roofing } from './testing/manual';

const folder = mkdtempSync(join(tmpdir(), 'leads-read-'));
afterAll(() => rmSync(folder, { recursive: true }));

async function file(name, bytes) {
  writeFileSync(join(folder, name), await bytes);
  return join(folder, name);
}

async function readAsJson(...args) {
  const { stdout, status } = await runLeads(['read', '--json', ...args]);
  return {
    status,
    results: stdout
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line)),
  };
}

test('a long manual is read in order, and each bad file beside it fails alone', async () => {
  const filler = Array.from({ length: 170 }, (_, page) => `Note ${page}`);
  const manual = await makePdf([scan, ...filler, roofing, painting]);
  const files = [
    await file('empty.pdf', ''),
    await file('manual.pdf', manual),
    await file('cut.pdf', manual.subarray(0, 300)),
    await file('locked.pdf', makePdf(['One'], { userPassword: 'secret' })),
    join(folder, 'missing.pdf'),
    folder,
  ];
  const { status, results } = await readAsJson(...files);
  expect(status).toBe(1);
  expect(results.map((result) => result.file)).toEqual(files);
  expect(results).toMatchObject([
    { error: 'The file is empty' },
    { pageCount: 173, unreadablePages: [1], sections: [{ firstPage: 172 }, { firstPage: 173 }] },
    { error: 'The file is damaged, or is not a PDF' },
    { error: 'The PDF needs a password to open' },
    { error: 'No such file' },
    { error: 'This is not a file' },
  ]);
});

test('whatever the damage, each file is read or refused with its reason', async () => {
  const sound = await makePdf([roofing, painting, scan], { compress: false });
  const position = fc.nat(sound.length - 1);
  const damage = fc.tuple(fc.array(fc.tuple(position, fc.nat(255)), { size: 'large' }), position);
  const files = await Promise.all(
    fc.sample(damage, 150).map(([changes, length], index) => {
      const bytes = Buffer.from(sound);
      for (const [at, value] of changes) bytes[at] = value;
      return file(`damaged-${index}.pdf`, index % 3 ? bytes : bytes.subarray(0, length));
    }),
  );
  const { results } = await readAsJson(...files, await file('sound.pdf', sound));
  expect(results).toHaveLength(151);
  for (const { error } of results.filter((result) => !result.pageCount))
    expect(error).toMatch(/^(The file is|A page is|The PDF needs)/);
  expect(results.at(-1).sections).toHaveLength(2);
});

test('a person gets a table by section', async () => {
  const { stdout } = await runLeads(['read', await file('two.pdf', makePdf([roofing, painting]))]);
  expect(stdout).toMatch(/2 pages, 2 sections\n\n07 55 00 {2}MEMBRANE ROOFING {2}\(Page 1/i);
  expect(stdout).toMatch(/\n {2}Veltrane +Listed +p\. 1/);
  expect(stdout).toContain('No substitution deadline was found');
});

test('a brand is "not named" only in a section that was read whole', async () => {
  const [start, end] = painting.replace('09 90 00', '09 96 00').split('PART 3');
  const path = await file('brand.pdf', makePdf([roofing, painting, start, scan, `PART 3${end}`]));
  const { results } = await readAsJson(path, '--brand', 'Northlake Roofing, Inc.');
  expect(results[0].brand).toMatchObject({
    namings: [{ section: '075500', page: 1, manufacturer: 'Northlake Roofing' }],
    notNamedIn: ['099000'],
    unknownIn: ['099600'],
  });
});

test('a brand that is only in a schedule of finishes is mentioned, as in the app', async () => {
  const schedule =
    'SECTION 09 06 00 - FINISH SCHEDULE\nPART 1 - GENERAL\nWalls to match the Zorvex sample.\nEND OF SECTION';
  const path = await file('schedule.pdf', makePdf([schedule, painting]));
  const { results } = await readAsJson(path, '--brand', 'Zorvex');
  expect(results[0].brand).toMatchObject({
    namings: ['090600', '099000'].map((section) => ({ section, page: 1, standing: 'mentioned' })),
    notNamedIn: [],
  });
});

test('a brand keeps each of its standings, though their words are the same', async () => {
  const lists =
    '2.1 PRIMERS\nA. Basis of Design:\n1. Zorvex\n2.2 TOPCOATS\nA. Manufacturers:\n1. Zorvex';
  const section = `SECTION 09 91 00 - PAINT\nPART 1 - GENERAL\nPART 2 - PRODUCTS\n${lists}`;
  const { results } = await readAsJson(
    await file('twice.pdf', makePdf([section])),
    '--brand',
    'Zorvex',
  );
  expect(results[0].brand.namings).toMatchObject([
    { standing: 'basis_of_design', article: 'PRIMERS' },
    { standing: 'listed', article: 'TOPCOATS' },
  ]);
});

test('a name outside every section leaves each of them in doubt', async () => {
  const path = await file('cover.pdf', makePdf(['Walls to match the Zorvex sample.', painting]));
  const { results } = await readAsJson(path, '--brand', 'Zorvex');
  expect(results[0].brand).toMatchObject({
    namings: [{ section: null, page: 1, standing: 'mentioned' }],
    notNamedIn: [],
    doubtfulIn: ['099000'],
  });
});

test('a brand on a damaged page is unknown, and never "not named"', async () => {
  const [start, middle, end] = painting.split(/(?=PART [23])/);
  const path = await file('rotten.pdf', damaged(await makePdf([start, middle, end]), 2, 0.1));
  const { results } = await readAsJson(path, '--brand', 'Halvorsen');
  expect(results).toMatchObject([
    { unreadablePages: [2], brand: { notNamedIn: [], unknownIn: ['099000'] } },
  ]);
});

test('a pipe that closes early is no failure', async () => {
  const path = await file('piped.pdf', makePdf([roofing]));
  const command = spawnLeads(['read', ...Array(20).fill(path)]);
  command.stdout.destroy();
  expect(await once(command, 'exit')).toEqual([0, null]);
});

test('with --ocr a scan is read too', async () => {
  const path = await file('scan.pdf', makePdf([await scanOf(roofing)]));
  const { results } = await readAsJson(path, '--ocr');
  expect(results).toMatchObject([{ unreadablePages: [], sections: [{ number: '075500' }] }]);
}, 120_000);
