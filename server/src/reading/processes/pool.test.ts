import { execFileSync, spawn } from 'node:child_process';
import { subscribe } from 'node:diagnostics_channel';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { makePdf } from '@leads/spec-reader/testing/pdfs';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { distPath } from '../../dist-path';
import { processPool } from './pool';

const folder = mkdtempSync(join(tmpdir(), 'leads-pool-'));
const [sound, endless, greedy] = ['sound', 'endless', 'greedy'].map((name) => join(folder, name));

let latestChild;
subscribe('child_process', (started) => (latestChild = started.process));

/** Each form draws the next forty times, which would take PDFium years. */
const nestedForms = (innermost) => (pdf) => {
  let inner;
  for (let depth = 0; depth < 12; depth++) {
    const Resources = { XObject: inner ? { Next: inner } : {} };
    const form = pdf.ref({ Subtype: 'Form', BBox: [0, 0, 9, 9], Resources });
    form.end(inner ? '/Next Do '.repeat(40) : innermost.repeat(100_000));
    inner = form;
  }
  pdf.page.xobjects.Endless = inner;
  pdf.addContent('/Endless Do');
};

beforeAll(async () => {
  writeFileSync(sound, await makePdf(['Roof']));
  writeFileSync(endless, await makePdf([nestedForms('q Q ')]));
  writeFileSync(greedy, await makePdf([nestedForms('0 0 9 9 re f ')]));
});
afterAll(() => rmSync(folder, { recursive: true }));

const poolOfOne = (timeLimitSeconds = 240) =>
  processPool({ worker: 'reader', processes: 1, timeLimitSeconds });

const firstPageOf = (path, meanwhile) => async (run) => {
  await run('open', path);
  const reading = run('readText', { from: 1, to: 1 });
  meanwhile?.();
  return (await reading).pages[0].text;
};

test.each([
  ['never ends', 'too_slow', firstPageOf(endless), 8],
  ['takes all the memory', 'too_complex', firstPageOf(greedy), undefined],
  [
    'crashes its process',
    'too_complex',
    firstPageOf(endless, () => latestChild.kill('SIGSEGV')),
    undefined,
  ],
])('a page that %s is refused as %s, and the next file is read', async (_, code, read, limit) => {
  const pool = poolOfOne(limit);
  const [bad, next] = [pool(read), pool(firstPageOf(sound))];
  await expect(bad).rejects.toMatchObject({ name: 'PdfError', code });
  expect(await next).toBe('Roof');
});

test('a stop ends the work at once, and blames no file', async () => {
  const stopping = new AbortController();
  const reading = poolOfOne()(
    firstPageOf(endless, () => stopping.abort()),
    stopping.signal,
  );
  await expect(reading).rejects.toMatchObject({ name: 'AbortError' });
  await expect.poll(() => latestChild.signalCode).toBe('SIGKILL');
});

test("a signal to the server's whole group blames no file", async () => {
  const pool = poolOfOne();
  const starting = pool((run) => Promise.all([run('open', sound), latestChild.kill('SIGTERM')]));
  await expect(starting).rejects.toMatchObject({ name: 'Error' });
  expect(await pool(firstPageOf(sound, () => latestChild.kill('SIGTERM')))).toBe('Roof');
});

test('a kill from outside, as when the machine is short of memory, blames no file', async () => {
  const reading = poolOfOne()(firstPageOf(endless, () => latestChild.kill('SIGKILL')));
  await expect(reading).rejects.toThrow("A reader's process ended with SIGKILL");
});

test('a process that ended while idle is replaced', async () => {
  const pool = poolOfOne();
  await pool(firstPageOf(sound));
  latestChild.kill('SIGKILL');
  await expect.poll(() => latestChild.signalCode).toBe('SIGKILL');
  expect(await pool(firstPageOf(sound))).toBe('Roof');
});

test('a stuck reader does not outlive a command that is killed', async () => {
  const command = spawn(process.execPath, [distPath('../bin/leads.js'), 'read', endless]);
  const timesOfChildren = () =>
    execFileSync('ps', ['-A', '-o', 'ppid=,time='], { encoding: 'utf8' })
      .split('\n')
      .filter((row) => parseInt(row) === command.pid);
  await expect.poll(timesOfChildren).toEqual([expect.stringMatching(/:(?!0[01])\d\d/)]);
  command.kill('SIGKILL');
  // The reader shares the command's standard error, which closes only when both have ended.
  expect(await once(command, 'close')).toEqual([null, 'SIGKILL']);
});
