import { on } from 'node:events';
import { parentPort, workerData } from 'node:worker_threads';
import { Refusal } from '../refusal';
import { readBatches, type BatchSource } from './batches';

/** A batch travels as JSON, which is read several times faster than a structured clone. */
export type Message = { json: string } | { refusal: Pick<Refusal, 'code' | 'message'> } | 'end';

const BATCHES_AHEAD = 3;

if (!parentPort) throw new Error('This runs in a worker thread');
const port = parentPort;
const send = (message: Message): void => port.postMessage(message);
const receipts = on(port, 'message');

try {
  let sent = 0;
  for await (const batch of readBatches(workerData as BatchSource)) {
    send({ json: JSON.stringify(batch) });
    if ((sent += 1) >= BATCHES_AHEAD) await receipts.next();
  }
  send('end');
} catch (error) {
  if (!(error instanceof Refusal)) throw error;
  send({ refusal: { code: error.code, message: error.message } });
}
