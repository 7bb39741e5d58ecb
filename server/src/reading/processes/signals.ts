/** Sent to a whole group by a terminal or a service manager. The parent decides when to stop. */
export const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;

const isWindows = process.platform === 'win32';

/** Where it can be, it is not the SIGKILL of a machine that is short of memory. */
export const WATCHDOG_SIGNAL = isWindows ? 'SIGKILL' : 'SIGUSR2';

const CRASH_SIGNALS = ['SIGABRT', 'SIGBUS', 'SIGFPE', 'SIGILL', 'SIGSEGV', 'SIGTRAP'];

/** Whether a process that ended so was ended by its file. Windows has no signals to tell by. */
export function isFaultOfFile(signal: NodeJS.Signals | null): boolean {
  return isWindows || [...CRASH_SIGNALS, WATCHDOG_SIGNAL].includes(signal ?? '');
}
