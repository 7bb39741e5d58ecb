import { spawnSync } from 'node:child_process';

/** Keeps Expo's tools from calling home. */
const offline = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', DO_NOT_TRACK: '1' };

interface RunOptions {
  cwd?: string;
  env?: Record<string, string>;
  /** A build must leave standard output to `npm pack`, which prints its result there. */
  output?: 'inherit' | NodeJS.WriteStream;
}

/** Runs a command line, and exits as it did if it fails. */
export function run(command: string, { cwd, env, output = process.stderr }: RunOptions = {}): void {
  const { status } = spawnSync(command, {
    cwd,
    shell: true,
    stdio: ['ignore', output, 'inherit'],
    env: { ...process.env, ...offline, ...env },
  });
  if (status !== 0) {
    console.error(`Failed: ${command}`);
    process.exit(status ?? 1);
  }
}
