import { readFile, writeFile } from 'node:fs/promises';

interface Writer {
  pid: number;
  start?: string;
}

function isRunning(pid: number): boolean {
  try {
    return process.kill(pid, 0);
  } catch (error) {
    return (error as NodeJS.ErrnoException).code === 'EPERM';
  }
}

/** The boot and the moment of it at which a process began. Only Linux tells. */
async function startOf(pid: number): Promise<string | undefined> {
  try {
    const boot = await readFile('/proc/sys/kernel/random/boot_id', 'utf8');
    const stat = await readFile(`/proc/${pid}/stat`, 'utf8');
    // Fields are counted from the end of the program's name, which may hold spaces.
    return `${boot.trim()} ${stat.slice(stat.lastIndexOf(')')).split(' ')[20]}`;
  } catch {
    return undefined;
  }
}

/** After a machine or a container restarts, a dead process's id is often another's, or our own. */
async function isAlive({ pid, start }: Writer): Promise<boolean> {
  if (pid === process.pid || !isRunning(pid)) return false;
  const current = await startOf(pid);
  return !start || !current || start === current;
}

export async function writeProcessFile(path: string, contents: object = {}): Promise<void> {
  const writer: Writer = { pid: process.pid, start: await startOf(process.pid) };
  await writeFile(path, JSON.stringify({ ...writer, ...contents }), { mode: 0o600 });
}

/** Reads what another process left about itself, if that process still runs. */
export async function readProcessFile<T>(path: string): Promise<(T & Writer) | undefined> {
  try {
    const contents = JSON.parse(await readFile(path, 'utf8')) as T & Writer;
    return (await isAlive(contents)) ? contents : undefined;
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    if (error instanceof SyntaxError || code === 'ENOENT' || code === 'ENOTDIR') return;
    throw error;
  }
}
