import { onlineManager } from '@tanstack/react-query';
import { cancellable } from '../cancellation';
import { hasCode } from '../errors';

/** How long a weak signal may keep a reader from what the device holds. */
const PATIENCE_MS = 2500;

/** The server's answer or, when that is slow or out of reach, the device's if it has one. */
export async function orSaved<T>(
  signal: AbortSignal,
  ask: (signal: AbortSignal) => Promise<T>,
  readSaved: (signal: AbortSignal) => Promise<T | undefined>,
): Promise<T> {
  const settled = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    return await cancellable([signal, settled.signal], (either) => {
      let saved: Promise<T | undefined> | undefined;
      const read = (): Promise<T | undefined> =>
        (saved ??= readSaved(either).catch(() => undefined));
      const asked = ask(either).catch(async (error: unknown) => {
        const answer = hasCode(error, 'unreachable', 'timeout') ? await read() : undefined;
        if (answer === undefined) throw error;
        return answer;
      });
      const impatient = new Promise<void>((wake) => {
        timer = setTimeout(wake, onlineManager.isOnline() ? PATIENCE_MS : 0);
      }).then(async () => (await read()) ?? asked);
      return Promise.race([asked, impatient]);
    });
  } finally {
    clearTimeout(timer);
    settled.abort();
  }
}
