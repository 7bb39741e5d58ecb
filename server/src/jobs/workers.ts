import { setImmediate } from 'node:timers/promises';
import pLimit, { type LimitFunction } from 'p-limit';
import type PgBoss from 'pg-boss';
import type { Context } from '../context';
import type { Job } from './job';

export interface Enqueued {
  id: string;
  job: Job;
  payload: object;
}

export interface Workers {
  /** Called once the job's transaction has committed. */
  wake(entry: Enqueued): void;
  /** Resolves when no job is running. */
  stop(): Promise<void>;
}

interface Shift {
  boss: PgBoss;
  context: Context;
  stopping: AbortSignal;
}

async function attempt(
  { context, stopping }: Shift,
  { job, payload }: Enqueued,
  isLast: boolean,
): Promise<void> {
  stopping.throwIfAborted();
  try {
    await job.run(context, payload, stopping);
  } catch (err) {
    if (stopping.aborted) throw err;
    context.log.error({ err, job: job.name }, 'A job failed');
    if (isLast) await job.giveUp?.(context, payload, err);
    throw err;
  }
}

function trackRunning(): { track(work: Promise<void>): Promise<void>; idle(): Promise<void> } {
  const running = new Set<Promise<void>>();
  return {
    track(work) {
      running.add(work);
      return work.finally(() => running.delete(work));
    },
    async idle() {
      await Promise.allSettled(running);
      // Lets pg-boss send the outcome before the database closes.
      await setImmediate();
    },
  };
}

export async function serverWorkers(shift: Shift, jobs: Job[]): Promise<Workers> {
  const { boss } = shift;
  const { track, idle } = trackRunning();
  const workerIds = new Map(jobs.map(({ name }) => [name, [] as string[]]));
  const wake = ({ job }: { job: Job }): void =>
    workerIds.get(job.name)?.forEach((id) => boss.notifyWorker(id));

  for (const job of jobs) {
    const work = async (batch: PgBoss.JobWithMetadata<object>[]): Promise<void> => {
      // Otherwise pg-boss sleeps between jobs, however many are waiting.
      wake({ job });
      for (const { id, data, retryCount, retryLimit } of batch) {
        await track(attempt(shift, { id, job, payload: data }, retryCount >= retryLimit));
      }
    };
    for (let count = 0; count < (job.concurrency ?? 1); count += 1) {
      workerIds.get(job.name)?.push(await boss.work(job.name, { includeMetadata: true }, work));
    }
    if (job.cron) await boss.schedule(job.name, job.cron, {});
  }

  return {
    wake,
    async stop() {
      await Promise.all(jobs.map(({ name }) => boss.offWork(name)));
      await idle();
    },
  };
}

/** A job leaves the queue only when it is done, so a server finishes what a killed command began. */
export function commandWorkers(shift: Shift): Workers {
  const { track, idle } = trackRunning();
  const lanes = new Map<string, LimitFunction>();
  return {
    wake(entry) {
      const { id, job } = entry;
      if (!job.runsInCommands) return;
      const lane = lanes.get(job.name) ?? pLimit(job.concurrency ?? 1);
      lanes.set(job.name, lane);
      const work = lane(() => attempt(shift, entry, true));
      // `attempt` has logged the failure.
      track(work.then(() => shift.boss.deleteJob(job.name, id))).catch(() => undefined);
    },
    stop: idle,
  };
}
