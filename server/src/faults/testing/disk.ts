import { execFileSync, spawnSync } from 'node:child_process';
import { rmSync, statfsSync } from 'node:fs';
import { join } from 'node:path';
import { temporaryFolder } from './site';

/**
 * A folder on a small file system of its own. Without the right to mount one, a limit on the size
 * of the server's files makes its writes fail instead.
 */
export function createSmallDisk(atEnd) {
  const path = temporaryFolder(atEnd);
  const isMounted =
    spawnSync('mount', ['-t', 'tmpfs', '-o', 'size=256m', 'tmpfs', path]).status === 0;
  if (isMounted) atEnd(() => void execFileSync('umount', ['--lazy', path]));
  const ballast = join(path, 'ballast');
  const limit = ({ pid }, bytes) => execFileSync('prlimit', [`--pid=${pid}`, `--fsize=${bytes}:`]);
  return {
    path,
    isMounted,
    /** Resolves to a function that makes room again. */
    fill(server, { leavingBytes = 0 } = {}) {
      if (!isMounted) return (limit(server, 1), () => limit(server, 'unlimited'));
      const { bavail, bsize } = statfsSync(path);
      execFileSync('fallocate', ['--length', String(bavail * bsize - leavingBytes), ballast]);
      return () => rmSync(ballast);
    },
  };
}
