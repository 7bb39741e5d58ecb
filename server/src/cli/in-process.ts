import { buildApp } from '../http/app';
import { openInstallation } from '../installation';
import { createLog } from '../log';
import type { Settings } from '../settings';
import { localUrl } from './local-url';
import type { ServerAddress } from './server-address';

/** A private server on loopback, for the life of one command. */
export async function serveCommand(
  settings: Settings,
): Promise<ServerAddress & { close(): Promise<void> }> {
  const installation = await openInstallation({
    // Links must lead to where the real server will listen, not to this one.
    settings: { ...settings, publicUrl: settings.publicUrl ?? localUrl(settings) },
    log: createLog(settings.logLevel ?? 'warn'),
    duty: 'command',
  });
  const app = await buildApp(installation.context);
  return {
    url: await app.listen({ host: '127.0.0.1', port: 0 }),
    operatorKey: installation.context.secrets.operatorKey,
    async close() {
      await app.close();
      await installation.close();
    },
  };
}
