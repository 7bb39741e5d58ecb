import { backupOperatorRoutes } from '@leads/contract/backup/operator-routes';
import type { Context } from '../context';
import type { Handle } from '../http/handle';
import { Refusal } from '../refusal';
import { takeBackup } from './take';

/** A client that stops reading must not hold a snapshot open for ever. */
const SILENCE_MS = 10 * 60_000;

export function serveBackups(handle: Handle, context: Context): void {
  let isUnderWay = false;
  handle(backupOperatorRoutes.take, async ({ request, reply }) => {
    if (isUnderWay) throw new Refusal('conflict', 'Another backup is being taken');
    isUnderWay = true;
    request.raw.socket.setTimeout(SILENCE_MS);
    reply.type(backupOperatorRoutes.take.download);
    return takeBackup(context)
      .once('close', () => (isUnderWay = false))
      .once('error', (err) => {
        // Until then, the error handler logs it.
        if (reply.raw.headersSent) request.log.error({ err }, 'A backup broke off');
      });
  });
}
