import { setImmediate } from 'node:timers/promises';
import { CompiledQuery } from 'kysely';
import PgBoss from 'pg-boss';
import type { Logger } from 'pino';
import type { Context, Transaction } from '../context';
import type { Database } from '../database/open';
import { queryOnce } from '../database/pool';
import type { Db } from '../database/schema';
import { isOutage } from '../outage';
import type { Job } from './job';
import { startWorkers, type Workers } from './workers';

/**
 * A server works every job, and an API process none. A command works only its own, and schedules
 * nothing.
 */
export type Duty = 'server' | 'api' | 'command';

const FAILED_JOBS_KEPT_DAYS = 14;

export interface JobQueue {
  transaction: Context['transaction'];
  startWorking(context: Context): Promise<void>;
  /** Hands running jobs back. Jobs can still be enqueued afterwards. */
  stop(): Promise<void>;
}

interface QueueOptions {
  database: Database;
  jobs: Job[];
  duty: Duty;
  log: Logger;
}

function throughTransaction(db: Db): PgBoss.Db {
  return {
    executeSql: (text, values) => db.withoutPlugins().executeQuery(CompiledQuery.raw(text, values)),
  };
}

/** pg-boss's scheduler goes on querying after it was stopped, and leaves a failure unhandled. */
function throughPool(pool: Database['pool']): PgBoss.Db & { untilIdle(): Promise<void> } {
  const underWay = new Set<Promise<unknown>>();
  return {
    executeSql(text, values) {
      const query = queryOnce(pool, text, values);
      underWay.add(query);
      return query.finally(() => underWay.delete(query));
    },
    async untilIdle() {
      do {
        await Promise.allSettled(underWay);
        // An answer may lead to another query.
        await setImmediate();
      } while (underWay.size > 0);
    },
  };
}

/** One process at a time: two that create queues at once deadlock. */
async function install(boss: PgBoss, { pool, isEmbedded }: Database, jobs: Job[]): Promise<void> {
  const session = isEmbedded ? undefined : await pool.openSession();
  try {
    await session?.query(`select pg_advisory_lock(hashtext('pgboss'), 0)`);
    await boss.start();
    for (const { name } of jobs) await boss.createQueue(name);
  } finally {
    await session?.end();
  }
}

export async function openJobQueue({ database, jobs, duty, log }: QueueOptions): Promise<JobQueue> {
  const { pool } = database;
  const isServer = duty === 'server';
  const bossDb = throughPool(pool);
  const boss = new PgBoss({
    db: bossDb,
    supervise: isServer,
    schedule: isServer,
    // The most that pg-boss allows. Locks, not time, say when a job's worker has died.
    expireInHours: 23,
    retentionDays: 365,
    archiveFailedAfterSeconds: FAILED_JOBS_KEPT_DAYS * 24 * 60 * 60,
  });
  boss.on('error', (err) => log[isOutage(err) ? 'warn' : 'error']({ err }, 'The job queue failed'));
  await install(boss, database, jobs);

  const only = duty === 'command' ? new Set<string>() : undefined;
  let workers: Workers | undefined;
  let stopping: Promise<void> | undefined;

  async function stop(): Promise<void> {
    await workers?.stop();
    await boss.stop({ graceful: false, close: false });
    await bossDb.untilIdle();
  }

  return {
    async transaction(work) {
      const enqueued: { id: string; job: Job }[] = [];
      const result = await database.db.transaction().execute((db) => {
        const enqueue: Transaction['enqueue'] = async (job, payload, options) => {
          const id = await boss.send(job.name, payload, {
            db: throughTransaction(db),
            startAfter: options?.inSeconds,
            retryLimit: job.retries ?? 4,
            retryDelay: 1,
            retryBackoff: true,
          });
          if (!id) throw new Error(`The job ${job.name} is not registered`);
          enqueued.push({ id, job });
        };
        return work({ db, enqueue });
      });
      for (const { id, job } of enqueued) if (job.runsInCommands) only?.add(id);
      if (enqueued.length > 0) workers?.wake();
      return result;
    },

    async startWorking(context) {
      if (duty === 'api') return;
      for (const { name, cron } of jobs) if (isServer && cron) await boss.schedule(name, cron, {});
      workers = startWorkers({ boss, pool, context, jobs, only });
    },

    stop: () => (stopping ??= stop()),
  };
}
