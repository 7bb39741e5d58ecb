import { Piscina } from 'piscina';
import { distPath } from '../dist-path';
import type { Batch, BatchRequest } from './read-batch.worker';

export const READER_THREADS = 2;

/** A batch ends itself after a few seconds, so only a page that never ends reaches this. */
const TIME_LIMIT_MILLISECONDS = 120_000;

// Threads start when they are needed, and an idle one neither stays nor keeps the process alive.
let pool: Piscina<BatchRequest, Batch> | undefined;

/** Reads the next pages in a thread, which is ended if it overruns or `stopping` aborts. */
export async function readBatchInThread(
  request: BatchRequest,
  stopping: AbortSignal,
  timeLimit = TIME_LIMIT_MILLISECONDS,
): Promise<Batch> {
  pool ??= new Piscina({
    filename: distPath('server/read-batch.worker.js'),
    minThreads: 0,
    maxThreads: READER_THREADS,
    idleTimeout: 10_000,
    resourceLimits: { maxOldGenerationSizeMb: 1024 },
  });
  const timeout = AbortSignal.timeout(timeLimit);
  try {
    return await pool.run(request, { signal: AbortSignal.any([stopping, timeout]) });
  } catch (error) {
    if (timeout.aborted) return { failure: 'A page took too long to read' };
    if ((error as NodeJS.ErrnoException).code !== 'ERR_WORKER_OUT_OF_MEMORY') throw error;
    return { failure: 'A page holds too much text to read' };
  }
}
