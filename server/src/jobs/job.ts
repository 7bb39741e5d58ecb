import type { Context } from '../context';

/** Background work. It may run more than once, or beside its like, to the same effect. */
export interface Job<Payload extends object = object> {
  name: string;
  /** A command that runs without a server does this job itself, if it enqueued it. */
  runsInCommands?: boolean;
  /** How many one process works on at a time. One by default. */
  concurrency?: number;
  /** After this long it is told to stop, and the attempt has failed. Six hours by default. */
  expireInSeconds?: number;
  /**
   * How often it is tried again, after a pause that starts at a second and doubles. 4 by default.
   * An outage of the database or the document store uses up none.
   */
  retries?: number;
  /** Also enqueued, with an empty payload, on this schedule. */
  cron?: string;
  /** `stopping` aborts when the process must let go of the job: throw then, and it runs again. */
  run(context: Context, payload: Payload, stopping: AbortSignal): Promise<void>;
  /** Called when the last attempt has failed, so that nothing waits for ever. */
  giveUp?(context: Context, payload: Payload, error: unknown): Promise<void>;
}
