import { fork } from 'node:child_process';
import { once } from 'node:events';
import { PdfError } from '@leads/spec-reader/pages/pdf-error';
import { distPath } from '../../dist-path';
import type { Call, Outcome } from './messages';
import { isFaultOfFile } from './signals';

export interface WorkerProcess {
  /** One call at a time. Once the process has ended, each is rejected with the reason. */
  ask(call: Call): Promise<unknown>;
  end(reason?: unknown): void;
  hasEnded(): boolean;
}

/** None of the server's settings, which hold secrets. */
const ENVIRONMENT = {
  LD_LIBRARY_PATH: process.env.LD_LIBRARY_PATH,
  // Otherwise glibc hands each page's memory back and asks again, for up to a third of the time.
  GLIBC_TUNABLES: 'glibc.malloc.top_pad=0x1000000:glibc.malloc.tcache_count=4000',
};

function reasonFor(status: number | null, signal: NodeJS.Signals | null): Error {
  const cause = new Error(`A reader's process ended with ${signal ?? `status ${status}`}`);
  return isFaultOfFile(signal) ? new PdfError('too_complex', { cause }) : cause;
}

export function startWorker(name: string, timeLimitSeconds: number): WorkerProcess {
  const child = fork(distPath(`server/${name}.worker.js`), {
    env: ENVIRONMENT,
    execArgv: [],
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
  // Only the timer of a call keeps the parent alive.
  child.unref();
  child.channel?.unref();
  const life = new AbortController();
  const { signal } = life;

  function end(reason?: unknown): void {
    life.abort(reason);
    child.kill('SIGKILL');
  }
  child.on('exit', (status, by) => end(reasonFor(status, by))).on('error', end);

  async function ask(call: Call): Promise<unknown> {
    signal.throwIfAborted();
    const timer = setTimeout(() => end(new PdfError('too_slow')), timeLimitSeconds * 1000);
    try {
      child.send(call);
      const [outcome] = (await once(child, 'message', { signal })) as [Outcome];
      if ('result' in outcome) return outcome.result;
      if ('refusal' in outcome) throw new PdfError(outcome.refusal);
      // It may have been left holding PDFium's memory.
      end(outcome.fault);
      throw outcome.fault;
    } catch (error) {
      throw signal.reason ?? error;
    } finally {
      clearTimeout(timer);
    }
  }

  return { ask, end, hasEnded: () => signal.aborted };
}
