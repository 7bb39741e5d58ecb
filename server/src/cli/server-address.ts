import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { readProcessFile, writeProcessFile } from '../process-file';

/** How operator commands reach a server. */
export interface ServerAddress {
  url: string;
  operatorKey: string;
}

const fileIn = (dataDir: string): string => join(dataDir, 'server.lock');

/** Tells commands on this data directory where the server is. Resolves to `withdraw`. */
export async function announceAddress(
  dataDir: string,
  address: ServerAddress,
): Promise<() => Promise<void>> {
  await writeProcessFile(fileIn(dataDir), address);
  return () => rm(fileIn(dataDir), { force: true });
}

export function findAddress(dataDir: string): Promise<ServerAddress | undefined> {
  return readProcessFile<ServerAddress>(fileIn(dataDir));
}
