import { localError } from './errors';

/** Runs `work` with a signal of its own, and rejects the moment any of `signals` aborts. */
export async function cancellable<T>(
  signals: (AbortSignal | undefined)[],
  work: (signal: AbortSignal) => Promise<T>,
): Promise<T> {
  if (signals.some((signal) => signal?.aborted)) throw localError('cancelled');

  // AbortSignal.any would shut out Safari before 17.4.
  const own = new AbortController();
  const abort = (): void => own.abort();
  for (const signal of signals) signal?.addEventListener('abort', abort);
  try {
    return await new Promise<T>((resolve, reject) => {
      own.signal.addEventListener('abort', () => reject(localError('cancelled')));
      work(own.signal).then(resolve, reject);
    });
  } finally {
    for (const signal of signals) signal?.removeEventListener('abort', abort);
  }
}
