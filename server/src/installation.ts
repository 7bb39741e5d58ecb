import { mkdir } from 'node:fs/promises';
import type { Logger } from 'pino';
import { systemClock, type Clock, type Context } from './context';
import { openDatabase } from './database/open';
import { openFileStore } from './files/open-store';
import { openJobQueue, type Duty } from './jobs/queue';
import { jobs } from './jobs/registry';
import { createMetrics } from './operations/metrics';
import { isOutOfSpace } from './outage';
import { Refusal } from './refusal';
import { loadSecrets } from './secrets';
import { blame, type Settings } from './settings';

export interface InstallationOptions {
  settings: Settings;
  log: Logger;
  duty: Duty;
  clock?: Clock;
}

export interface Installation {
  context: Context;
  /** Hands running jobs back and takes no more. `close` does it too. */
  stopWorking(): Promise<void>;
  close(): Promise<void>;
}

/** Opens the database and the file store, migrates, and starts working on jobs. */
export async function openInstallation(options: InstallationOptions): Promise<Installation> {
  const { settings, log, duty, clock = systemClock } = options;
  await mkdir(settings.dataDir, { recursive: true, mode: 0o700 }).catch(blame('LEADS_DATA_DIR'));
  const database = await openDatabase(settings, log);
  try {
    const secrets = await loadSecrets(database.db);
    const queue = await openJobQueue({ database, jobs, duty, log });
    const context: Context = {
      db: database.db,
      files: await openFileStore(settings),
      secrets: { ...secrets, operatorKey: settings.operatorKey ?? secrets.operatorKey },
      transaction: queue.transaction,
      listen: database.pool.listen,
      clock,
      settings,
      log,
      metrics: createMetrics(),
    };
    await queue.startWorking(context);
    return {
      context,
      stopWorking: queue.stop,
      async close() {
        await queue.stop();
        await database.db.destroy();
      },
    };
  } catch (error) {
    await database.db.destroy();
    if (isOutOfSpace(error)) throw new Refusal('unavailable', "The database's disk is too full");
    throw error;
  }
}
