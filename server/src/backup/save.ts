import { randomUUID } from 'node:crypto';
import { createWriteStream, rmSync } from 'node:fs';
import { access, constants, rm, stat } from 'node:fs/promises';
import { dirname } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { backupOperatorRoutes } from '@leads/contract/backup/operator-routes';
import { withOperator } from '../cli/operator';
import { findAddress } from '../cli/server-address';
import { embeddedDirectory } from '../database/open';
import { moveDurably, unlessMissing } from '../files/on-disk';
import { Refusal } from '../refusal';
import type { Settings } from '../settings';
import { peekManifest, verifyBackup, type Contents } from './inspect';

/** A mistyped folder would otherwise become an empty store, and its backup replace a good one. */
async function refuseMissingStore(settings: Settings): Promise<void> {
  if (settings.remoteUrl || settings.databaseUrl) return;
  if (await unlessMissing(stat(embeddedDirectory(settings)))) return;
  if (await findAddress(settings.dataDir)) return;
  throw new Refusal('not_found', `LEADS_DATA_DIR: there is no installation in ${settings.dataDir}`);
}

async function refuseOtherFile(path: string): Promise<void> {
  const existing = await unlessMissing(stat(path));
  if (existing && !(existing.isFile() && (existing.size === 0 || (await peekManifest(path)))))
    throw new Refusal('conflict', `${path} exists and is not a backup`);
}

/** `path` appears, or replaces an earlier backup, only once the new one has been read back whole. */
export async function saveBackup(settings: Settings, path: string): Promise<Contents> {
  await refuseMissingStore(settings);
  await refuseOtherFile(path);
  await access(dirname(path), constants.W_OK);
  const draft = `${path}.${randomUUID().slice(0, 8)}.partial`;
  const abandon = (signal: NodeJS.Signals): void => {
    rmSync(draft, { force: true });
    process.kill(process.pid, signal);
  };
  process.once('SIGINT', abandon).once('SIGTERM', abandon);
  try {
    await withOperator(async (operator) => {
      const backup = await operator.download(backupOperatorRoutes.take, {});
      const file = createWriteStream(draft, { flags: 'wx', mode: 0o600, flush: true });
      await pipeline(backup, file).catch((error: Error) => {
        if ('syscall' in error) throw error;
        throw new Refusal('internal', "The backup broke off. The server's log may say why.");
      });
    });
    const { contents } = await verifyBackup(draft);
    await moveDurably(draft, path);
    return contents;
  } finally {
    process.off('SIGINT', abandon).off('SIGTERM', abandon);
    await rm(draft, { force: true });
  }
}
