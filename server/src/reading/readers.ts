import { availableParallelism } from 'node:os';
import type { OcrTasks } from './ocr.worker';
import { processPool } from './processes/pool';
import type { ReaderTasks } from './reader.worker';

export const READERS = Math.min(availableParallelism(), 8);

/** A range of pages ends itself after a few seconds, so only a page that never ends overruns. */
export const withReader = processPool<ReaderTasks>({
  worker: 'reader',
  processes: READERS,
  timeLimitSeconds: 60,
});

export const withOcr = processPool<OcrTasks>({
  worker: 'ocr',
  processes: 1,
  timeLimitSeconds: 10 * 60,
});
