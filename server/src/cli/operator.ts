import { setTimeout } from 'node:timers/promises';
import { DirectoryInUse } from '../database/directory-lock';
import { Refusal } from '../refusal';
import { readSettings, type Settings } from '../settings';
import { createApiClient, type ApiClient } from './api-client';
import { findAddress, type ServerAddress } from './server-address';

export type Operator = ApiClient;

interface Connection extends ServerAddress {
  close?(): Promise<void>;
}

async function serveInProcess(settings: Settings): Promise<Connection> {
  // Loaded only now: a command that finds a server starts in a fraction of the time.
  const { serveCommand } = await import('./in-process');
  return serveCommand(settings);
}

async function connect(settings: Settings): Promise<Connection> {
  const { remoteUrl, operatorKey, dataDir } = settings;
  if (remoteUrl) {
    if (!operatorKey) throw new Refusal('invalid', 'LEADS_URL needs LEADS_OPERATOR_KEY');
    return { url: remoteUrl, operatorKey };
  }
  for (let attempt = 0; ; attempt += 1) {
    try {
      return (await findAddress(dataDir)) ?? (await serveInProcess(settings));
    } catch (error) {
      // Another command has the database, or a server that is still starting.
      if (!(error instanceof DirectoryInUse)) throw error;
      if (attempt === 0) console.error(`${error.message}. Waiting for it…`);
      await setTimeout(500);
    }
  }
}

/** Runs `work` against the server, or against the same routes in this process if there is none. */
export async function withOperator<T>(work: (operator: Operator) => Promise<T>): Promise<T> {
  const connection = await connect(readSettings());
  try {
    return await work(createApiClient(connection.url, connection.operatorKey));
  } finally {
    await connection.close?.();
  }
}
