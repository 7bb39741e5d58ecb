import { spawnSync } from 'node:child_process';

/** Keeps Expo's tools from calling home. */
const offline = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', DO_NOT_TRACK: '1' };

/** Runs a command line, and exits as it did if it fails. Standard output is left to `npm pack`. */
export function run(command: string, { cwd = '.', env = {} } = {}): void {
  const { status } = spawnSync(command, {
    cwd,
    shell: true,
    stdio: ['ignore', process.stderr, process.stderr],
    env: { ...process.env, ...offline, ...env },
  });
  if (status !== 0) {
    console.error(`Failed: ${command}`);
    process.exit(status ?? 1);
  }
}
