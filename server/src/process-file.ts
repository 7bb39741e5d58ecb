import { readFile } from 'node:fs/promises';

function isRunning(pid: number): boolean {
  try {
    return process.kill(pid, 0);
  } catch (error) {
    return (error as NodeJS.ErrnoException).code === 'EPERM';
  }
}

/** Reads a JSON file that a process left about itself, if that process still runs. */
export async function readProcessFile<T extends { pid: number }>(
  path: string,
): Promise<T | undefined> {
  try {
    const contents = JSON.parse(await readFile(path, 'utf8')) as T;
    // After a container restarts, the dead process's id is often our own.
    return contents.pid !== process.pid && isRunning(contents.pid) ? contents : undefined;
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    if (error instanceof SyntaxError || code === 'ENOENT' || code === 'ENOTDIR') return;
    throw error;
  }
}
