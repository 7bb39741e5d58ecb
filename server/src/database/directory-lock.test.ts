import { fork } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { glob } from 'tinyglobby';
import { expect, onTestFinished, test } from 'vitest';
import { DirectoryInUse, lockDirectory } from './directory-lock';

async function newFolder() {
  const folder = await mkdtemp(join(tmpdir(), 'leads-locks-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  return folder;
}

async function startTaker() {
  const child = fork(join(import.meta.dirname, 'testing/lock-taker.ts'), {
    execArgv: ['--import', 'tsx'],
  });
  const exited = once(child, 'exit');
  const kill = () => (child.kill('SIGKILL'), exited);
  onTestFinished(kill);
  const answer = () => once(child, 'message').then(([message]) => message);
  await answer();
  return { pid: child.pid, kill, lock: (directory) => (child.send(directory), answer()) };
}

test("of processes that find a dead one's lock together, one takes it", async () => {
  const folder = await newFolder();
  const directories = Array.from({ length: 100 }, (_, n) => join(folder, String(n)));
  const [dead, ...rivals] = await Promise.all(Array.from({ length: 4 }, startTaker));
  for (const directory of directories) await dead.lock(directory);
  await dead.kill();

  for (const directory of directories) {
    const answers = await Promise.all(rivals.map(({ lock }) => lock(directory)));
    expect(answers.sort()).toEqual(['conflict', 'conflict', 'locked']);
  }
});

test.runIf(process.platform === 'linux')(
  "a lock is free when its holder's process id has gone to another program",
  async () => {
    const folder = await newFolder();
    const directory = join(folder, 'database');
    const holder = await startTaker();
    await holder.lock(directory);
    await expect(lockDirectory(directory)).rejects.toThrow(DirectoryInUse);

    await holder.kill();
    const [file] = await glob('**', { cwd: folder, absolute: true });
    const left = JSON.parse(await readFile(file, 'utf8'));
    await writeFile(file, JSON.stringify({ ...left, pid: process.ppid }));

    await expect(lockDirectory(directory)).resolves.toBeTypeOf('function');
  },
);
