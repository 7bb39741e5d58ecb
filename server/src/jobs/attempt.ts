import type { Context } from '../context';
import { isOutage } from '../outage';
import type { Claim } from './claims';
import type { Job } from './job';

/** An "outage" that meets one job for this long is more likely a fault of that job. */
const PATIENCE_SECONDS = 24 * 60 * 60;
const DEFAULT_EXPIRY_SECONDS = 6 * 60 * 60;

export type Outcome =
  /** `given_up`: the job's own `giveUp` has recorded the failure where it belongs. */
  { kind: 'done' | 'given_up' | 'interrupted' | 'postponed' } | { kind: 'failed'; error: unknown };

interface Attempt {
  context: Context;
  job: Job;
  claim: Claim;
  stopping: AbortSignal;
  /** Somebody is waiting at a terminal, and would rather hear of a failure. */
  isOnlyAttempt: boolean;
}

async function run({ context, job, claim, stopping }: Attempt): Promise<void> {
  // Otherwise a job that kills its worker would kill every worker, for ever.
  if (claim.failures > claim.retryLimit) throw new Error('Its worker died at every attempt');
  const ending = new AbortController();
  const stop = (): void => ending.abort(stopping.reason);
  const expiry = setTimeout(
    () => ending.abort(new Error('It took too long')),
    (job.expireInSeconds ?? DEFAULT_EXPIRY_SECONDS) * 1000,
  );
  stopping.addEventListener('abort', stop);
  try {
    stopping.throwIfAborted();
    await job.run(context, claim.payload, ending.signal);
  } finally {
    stopping.removeEventListener('abort', stop);
    clearTimeout(expiry);
  }
}

export async function attempt(given: Attempt): Promise<Outcome> {
  const { context, job, claim, stopping, isOnlyAttempt } = given;
  try {
    await run(given);
    return { kind: 'done' };
  } catch (error) {
    if (stopping.aborted) return { kind: 'interrupted' };
    const entry = { err: error, job: job.name, jobId: claim.id };
    if (isOutage(error) && !isOnlyAttempt && claim.ageInSeconds < PATIENCE_SECONDS) {
      context.log.warn(entry, 'A job waits for an outage to end');
      return { kind: 'postponed' };
    }
    context.log.error(entry, 'A job failed');
    const isLast = isOnlyAttempt || claim.failures >= claim.retryLimit;
    if (!isLast || !job.giveUp) return { kind: 'failed', error };
    return job.giveUp(context, claim.payload, error).then(
      () => ({ kind: 'given_up' }),
      (error: unknown) => (isOutage(error) ? { kind: 'postponed' } : { kind: 'failed', error }),
    );
  }
}
