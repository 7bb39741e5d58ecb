import pLimit from 'p-limit';
import type { Tasks } from './messages';
import { startWorker, type WorkerProcess } from './worker-process';

/** @throws PdfError, also when the task crashes its process or overruns its time or memory. */
export type RunTask<T extends Tasks> = <Name extends keyof T & string>(
  name: Name,
  ...input: Parameters<T[Name]>
) => Promise<Awaited<ReturnType<T[Name]>>>;

/** Waits its turn, and then gives `use` one process to itself. */
export type Pool<T extends Tasks> = <Result>(
  use: (run: RunTask<T>, othersWait: () => boolean) => Promise<Result>,
  stopping?: AbortSignal,
) => Promise<Result>;

interface PoolOptions {
  worker: string;
  processes: number;
  timeLimitSeconds: number;
}

const IDLE_MILLISECONDS = 10_000;

/** Processes start when they are needed, and an idle one does not stay. */
export function processPool<T extends Tasks>(options: PoolOptions): Pool<T> {
  const inTurn = pLimit(options.processes);
  const idle: { worker: WorkerProcess; retirement: NodeJS.Timeout }[] = [];

  function borrow(): WorkerProcess {
    const { worker, retirement } = idle.pop() ?? {};
    clearTimeout(retirement);
    if (!worker) return startWorker(options.worker, options.timeLimitSeconds);
    return worker.hasEnded() ? borrow() : worker;
  }

  function giveBack(worker: WorkerProcess): void {
    idle.push({ worker, retirement: setTimeout(() => worker.end(), IDLE_MILLISECONDS).unref() });
  }

  return (use, stopping) =>
    inTurn(async () => {
      let worker: WorkerProcess | undefined;
      const stop = (): void => worker?.end(stopping?.reason);
      const run = async (name: string, input?: unknown): Promise<unknown> => {
        stopping?.throwIfAborted();
        return (worker ??= borrow()).ask({ name, input });
      };
      stopping?.addEventListener('abort', stop);
      try {
        return await use(run as RunTask<T>, () => inTurn.pendingCount > 0);
      } finally {
        stopping?.removeEventListener('abort', stop);
        if (worker) giveBack(worker);
      }
    });
}
