import { Worker } from 'node:worker_threads';
import { PdfError } from '@leads/spec-reader/pages/pdf-error';
import { distPath } from '../../dist-path';
import type { Call, Outcome, Tasks } from './messages';
import { STOP_SIGNALS } from './signals';

async function outcomeOf(tasks: Tasks, { name, input }: Call): Promise<Outcome> {
  try {
    return { result: await tasks[name]?.(input as never) };
  } catch (error) {
    return error instanceof PdfError ? { refusal: error.code } : { fault: error };
  }
}

/** A worker process's entry point. It lives until its parent ends it, or ends. */
export function serveTasks(tasks: Tasks): void {
  for (const signal of STOP_SIGNALS) process.on(signal, () => undefined);
  const leave = (): never => process.exit();
  process.on('disconnect', leave).on('error', leave);
  process.on('message', (call: Call) => {
    void outcomeOf(tasks, call).then((outcome) => process.send?.(outcome));
  });
  new Worker(distPath('server/watchdog.worker.js'), { workerData: process.ppid }).unref();
}
