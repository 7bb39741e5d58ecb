import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { openDurablePglite } from './durable-pglite';

vi.mock('node:fs', async (original) => {
  const real = await original();
  return { ...real, fsyncSync: vi.fn(real.fsyncSync) };
});

test('a commit flushes the write-ahead log, and a read flushes nothing', async () => {
  const folder = fs.mkdtempSync(join(tmpdir(), 'leads-durable-'));
  const pglite = await openDurablePglite(join(folder, 'database'));
  onTestFinished(() => pglite.close().then(() => fs.rmSync(folder, { recursive: true })));
  await pglite.exec('create table notes (body text)');

  const log = join(folder, 'database/pg_wal');
  const logFiles = fs.readdirSync(log).map((name) => fs.statSync(join(log, name)).ino);
  const logFlushes = () =>
    fs.fsyncSync.mock.calls.filter(([descriptor]) =>
      logFiles.includes(fs.fstatSync(descriptor).ino),
    );

  fs.fsyncSync.mockClear();
  for (const body of ['a', 'b', 'c']) await pglite.query('insert into notes values ($1)', [body]);
  expect(logFlushes()).toHaveLength(3);

  await pglite.query('select 1');
  expect(logFlushes()).toHaveLength(3);
});
