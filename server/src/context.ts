import type { Logger } from 'pino';
import type { ListeningPool } from './database/pool';
import type { Db } from './database/schema';
import type { FileStore } from './files/file-store';
import type { Job } from './jobs/job';
import type { Metrics } from './operations/metrics';
import type { Secrets } from './secrets';
import type { Settings } from './settings';

export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

/** What a feature needs from the running installation. */
export interface Context {
  db: Db;
  files: FileStore;
  clock: Clock;
  secrets: Secrets;
  settings: Settings;
  log: Logger;
  metrics: Metrics;
  listen: ListeningPool['listen'];
  /**
   * The embedded database has one connection, so `work` must use only the `Transaction` it is
   * given, and must not wait on files, the network or PDFs.
   */
  transaction<T>(work: (tx: Transaction) => Promise<T>): Promise<T>;
}

export interface Transaction {
  db: Db;
  /** The job exists only if the transaction commits. */
  enqueue<Payload extends object>(
    job: Job<Payload>,
    payload: Payload,
    options?: { inSeconds: number },
  ): Promise<void>;
}
