import { CompiledQuery } from 'kysely';
import PgBoss from 'pg-boss';
import type { Logger } from 'pino';
import type { Context, Transaction } from '../context';
import type { Database } from '../database/open';
import type { Pool } from '../database/pool';
import type { Db } from '../database/schema';
import type { Job } from './job';
import { commandWorkers, serverWorkers, type Enqueued, type Workers } from './workers';

/** A server works every job. A command works only its own, and schedules nothing. */
export type Duty = 'server' | 'command';

export interface JobQueue {
  transaction: Context['transaction'];
  startWorking(context: Context): Promise<void>;
  stop(): Promise<void>;
}

interface QueueOptions {
  database: Database;
  jobs: Job[];
  duty: Duty;
  log: Logger;
}

function throughPool(pool: Pool): PgBoss.Db {
  return {
    async executeSql(text, values) {
      const connection = await pool.connect();
      try {
        return await connection.query(text, values);
      } catch (error) {
        // pg-boss sends BEGIN…COMMIT as one text, and a failure would leave that open.
        await connection.query('rollback').catch(() => undefined);
        throw error;
      } finally {
        connection.release();
      }
    },
  };
}

function throughTransaction(db: Db): PgBoss.Db {
  return {
    executeSql: (text, values) => db.withoutPlugins().executeQuery(CompiledQuery.raw(text, values)),
  };
}

export async function openJobQueue({ database, jobs, duty, log }: QueueOptions): Promise<JobQueue> {
  const isServer = duty === 'server';
  const connection = throughPool(database.pool);
  const boss = new PgBoss({ db: connection, supervise: isServer, schedule: isServer });
  boss.on('error', (err) => log.error({ err }, 'The job queue failed'));
  await boss.start();
  for (const { name } of jobs) await boss.createQueue(name);
  if (database.isEmbedded) {
    // Only one process has this database, so whatever is active died with the last one.
    await connection.executeSql(`update pgboss.job set state = 'retry' where state = 'active'`, []);
  }

  const stopping = new AbortController();
  let workers: Workers | undefined;

  return {
    async transaction(work) {
      const enqueued: Enqueued[] = [];
      const result = await database.db.transaction().execute((db) => {
        const enqueue: Transaction['enqueue'] = async (job, payload, options) => {
          const id = await boss.send(job.name, payload, {
            db: throughTransaction(db),
            startAfter: options?.inSeconds,
            retryLimit: job.retries ?? 4,
            retryDelay: 1,
            retryBackoff: true,
            expireInSeconds: job.expireInSeconds ?? 15 * 60,
          });
          if (!id) throw new Error(`The job ${job.name} is not registered`);
          enqueued.push({ id, job, payload });
        };
        return work({ db, enqueue });
      });
      for (const entry of enqueued) workers?.wake(entry);
      return result;
    },

    async startWorking(context) {
      const shift = { boss, context, stopping: stopping.signal };
      workers = isServer ? await serverWorkers(shift, jobs) : commandWorkers(shift);
    },

    async stop() {
      stopping.abort();
      await workers?.stop();
      await boss.stop({ graceful: false, close: false });
    },
  };
}
