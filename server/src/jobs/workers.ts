import { setMaxListeners } from 'node:events';
import type PgBoss from 'pg-boss';
import type { Context } from '../context';
import type { ListeningPool, Session } from '../database/pool';
import { describeError } from '../log';
import { attempt, type Outcome } from './attempt';
import { claimNext, handBack, letGo, requeueOrphans, type Claim } from './claims';
import type { Job } from './job';

/** How long a job that another process enqueued, or left behind, goes unnoticed. */
const POLL_MS = 1000;
const LONGEST_OUTAGE_PAUSE_SECONDS = 30;

export interface Workers {
  /** Called once a job's transaction has committed. */
  wake(): void;
  /** Tells running jobs to stop, and resolves when they are back in the queue. */
  stop(): Promise<void>;
}

interface WorkerOptions {
  boss: PgBoss;
  pool: ListeningPool;
  context: Context;
  jobs: Job[];
  /** A command works only the jobs that it enqueued. They leave the set as they end. */
  only?: Set<string>;
}

interface Lane {
  job: Job;
  running: number;
  /** Outages met in a row. The lane rests, or it would try its whole backlog in vain. */
  outages: number;
  restsUntil: number;
}

const isFree = ({ job, running, restsUntil }: Lane): boolean =>
  running < (job.concurrency ?? 1) && restsUntil <= performance.now();

function rest(lane: Lane): number {
  const seconds = Math.min(2 ** lane.outages, LONGEST_OUTAGE_PAUSE_SECONDS);
  lane.outages += 1;
  lane.restsUntil = performance.now() + seconds * 1000;
  return seconds;
}

/** A pause that `ring` ends, even if it rang before the pause began. */
function createAlarm(): { ring(): void; pause(): Promise<void> } {
  let ring = (): void => undefined;
  const arm = (): Promise<void> => new Promise((resolve) => (ring = resolve));
  let rung = arm();
  return {
    ring: () => ring(),
    async pause() {
      const timer = setTimeout(ring, POLL_MS);
      await rung;
      clearTimeout(timer);
      rung = arm();
    },
  };
}

export function startWorkers({ boss, pool, context, jobs, only }: WorkerOptions): Workers {
  const { log, metrics } = context;
  const names = jobs.map(({ name }) => name);
  const lanes = jobs.map((job): Lane => ({ job, running: 0, outages: 0, restsUntil: 0 }));
  const running = new Map<string, Promise<void>>();
  /** Jobs whose end the database never heard of. */
  const unsettled = new Set<Claim>();
  const shutdown = new AbortController();
  const alarm = createAlarm();
  let isCutOff = false;

  async function settle(session: Session, lane: Lane, claim: Claim, outcome: Outcome) {
    const { id, name } = claim;
    if (outcome.kind === 'interrupted') return handBack(session, claim);
    if (outcome.kind === 'postponed') return handBack(session, claim, rest(lane));
    lane.outages = 0;
    const db = { executeSql: session.query };
    if (outcome.kind === 'failed') await boss.fail(name, id, describeError(outcome.error), { db });
    else await boss.deleteJob(name, id, { db });
    only?.delete(id);
  }

  async function work(session: Session, lane: Lane, claim: Claim, stopping: AbortSignal) {
    const { job } = lane;
    lane.running += 1;
    const observe = metrics.jobs.startTimer({ job: job.name });
    const outcome = await attempt({ context, job, claim, stopping, isOnlyAttempt: Boolean(only) });
    observe({ outcome: outcome.kind });
    await settle(session, lane, claim, outcome).catch(() => unsettled.add(claim));
    await letGo(session, claim).catch(() => undefined);
    lane.running -= 1;
    running.delete(claim.id);
    alarm.ring();
  }

  async function recover(session: Session): Promise<void> {
    for (const claim of unsettled) {
      await handBack(session, claim);
      unsettled.delete(claim);
    }
    const count = await requeueOrphans(session, names, [...running.keys()]);
    if (count > 0) log.warn({ count }, 'Queued the jobs of a worker that has gone');
    if (isCutOff) log.info('Jobs are running again');
    isCutOff = false;
  }

  async function dispatch(session: Session, stopping: AbortSignal): Promise<void> {
    for (let recoveredAt = -Infinity; !stopping.aborted;) {
      if (performance.now() - recoveredAt >= POLL_MS) {
        await recover(session);
        recoveredAt = performance.now();
      }
      const free = lanes.filter(isFree).map(({ job }) => job.name);
      const claim = await claimNext(session, free, only && [...only]);
      const lane = lanes.find(({ job }) => job.name === claim?.name);
      if (!claim || !lane) await alarm.pause();
      else {
        // A job that was just handed back can be claimed before its last run has tidied up.
        await running.get(claim.id);
        running.set(claim.id, work(session, lane, claim, stopping));
      }
    }
  }

  /** Lasts as long as one session, since jobs may run only while its locks hold them. */
  async function workShift(): Promise<void> {
    const session = await pool.openSession();
    const ending = new AbortController();
    const end = (): void => ending.abort();
    const causes = [session.ended, shutdown.signal];
    setMaxListeners(0, ending.signal);
    for (const cause of causes) cause.addEventListener('abort', end);
    try {
      if (!shutdown.signal.aborted) await dispatch(session, ending.signal);
      session.ended.throwIfAborted();
    } finally {
      end();
      for (const cause of causes) cause.removeEventListener('abort', end);
      await Promise.all(running.values());
      await session.end();
    }
  }

  async function workShifts(): Promise<void> {
    while (!shutdown.signal.aborted) {
      await workShift().catch(async (err: unknown) => {
        if (!isCutOff) log.warn({ err }, 'Jobs wait for the database');
        isCutOff = true;
        await alarm.pause();
      });
    }
  }

  const working = workShifts();
  return {
    wake: alarm.ring,
    stop() {
      shutdown.abort();
      alarm.ring();
      return working;
    },
  };
}
