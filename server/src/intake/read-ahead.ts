import { on } from 'node:events';
import { stat } from 'node:fs/promises';
import { Worker } from 'node:worker_threads';
import { distPath } from '../dist-path';
import { Refusal } from '../refusal';
import { readBatches, type Batch, type BatchSource } from './batches';
import type { Message } from './batches.worker';

/** A smaller text file is read in less time than a thread takes to start. */
const THREAD_FROM_BYTES = 200_000;
/** With a larger allowance, the thread only collects its garbage later. */
const HEAP = { maxOldGenerationSizeMb: 256 };

async function* readInThread(source: BatchSource): AsyncGenerator<Batch> {
  const worker = new Worker(distPath('server/batches.worker.js'), {
    workerData: source,
    resourceLimits: HEAP,
  });
  try {
    for await (const [message] of on(worker, 'message') as AsyncIterable<[Message]>) {
      if (message === 'end') return;
      if ('refusal' in message) throw new Refusal(message.refusal.code, message.refusal.message);
      worker.postMessage('received');
      yield JSON.parse(message.json) as Batch;
    }
  } finally {
    await worker.terminate();
  }
}

/** Reads a large file in a thread, while this one writes the last batch and answers users. */
export async function* readAhead(source: BatchSource): AsyncGenerator<Batch> {
  const { size } = await stat(source.path);
  const isQuick = size < THREAD_FROM_BYTES && source.request.format !== 'xlsx';
  yield* isQuick ? readBatches(source) : readInThread(source);
}
