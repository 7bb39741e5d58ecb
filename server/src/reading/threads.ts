import { availableParallelism } from 'node:os';
import { PdfError } from '@leads/spec-reader/pages/pdf-error';
import pLimit from 'p-limit';
import { Piscina } from 'piscina';
import { distPath } from '../dist-path';
import type { Outcome } from './outcome';
import type { OcrTasks } from './ocr.worker';
import type { ReaderTasks } from './reader.worker';

type Tasks = Record<string, (input: never) => unknown>;

/** @throws PdfError, also when the task overruns its time or memory and its thread is ended. */
type Run<T extends Tasks> = <Name extends keyof T & string>(
  name: Name,
  input: Parameters<T[Name]>[0],
  stopping?: AbortSignal,
) => Promise<Awaited<ReturnType<T[Name]>>>;

interface PoolOptions {
  worker: string;
  threads: number;
  timeLimitSeconds: number;
}

/** Threads start when they are needed, and an idle one neither stays nor keeps the process alive. */
export function threadPool<T extends Tasks>(options: PoolOptions): Run<T> {
  const { worker, threads, timeLimitSeconds } = options;
  // Tasks wait here and not in the pool, so that waiting does not count against their time.
  const inTurn = pLimit(threads);
  let pool: Piscina<unknown, Outcome<never>> | undefined;

  async function run(name: string, input: unknown, stopping?: AbortSignal): Promise<never> {
    pool ??= new Piscina({
      filename: distPath(`server/${worker}.worker.js`),
      minThreads: 0,
      maxThreads: threads,
      idleTimeout: 10_000,
      // Pages make many short-lived words, and more room for them saves collections.
      resourceLimits: { maxOldGenerationSizeMb: 1024, maxYoungGenerationSizeMb: 96 },
    });
    const timeout = AbortSignal.timeout(timeLimitSeconds * 1000);
    const signal = stopping ? AbortSignal.any([stopping, timeout]) : timeout;
    const outcome = await pool.run({ name, input }, { signal }).catch((error: unknown) => {
      if (timeout.aborted) throw new PdfError('too_slow');
      const isOutOfMemory = (error as NodeJS.ErrnoException).code === 'ERR_WORKER_OUT_OF_MEMORY';
      throw isOutOfMemory ? new PdfError('too_complex') : error;
    });
    if ('refusal' in outcome) throw new PdfError(outcome.refusal);
    return outcome.result;
  }

  return (name, input, stopping) => inTurn(run, name, input, stopping);
}

export const READER_THREADS = Math.min(availableParallelism(), 8);

/** A range of pages ends itself after a few seconds, so only a page that never ends overruns. */
export const inReaderThread = threadPool<ReaderTasks>({
  worker: 'reader',
  threads: READER_THREADS,
  timeLimitSeconds: 60,
});

export const inOcrThread = threadPool<OcrTasks>({
  worker: 'ocr',
  threads: 1,
  timeLimitSeconds: 10 * 60,
});
