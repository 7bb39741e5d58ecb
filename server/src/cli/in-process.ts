import type { Context } from '../context';
import { buildApp } from '../http/app';
import { openInstallation } from '../installation';
import { createLog } from '../log';
import type { Settings } from '../settings';
import { localUrl } from './local-url';
import type { ServerAddress } from './server-address';

type PrivateServer = ServerAddress & { close(): Promise<void> };

/** The API on a loopback port that nobody else is told of. */
export async function servePrivately(context: Context): Promise<PrivateServer> {
  const app = await buildApp(context);
  return {
    url: await app.listen({ host: '127.0.0.1', port: 0 }),
    operatorKey: context.secrets.operatorKey,
    close: () => app.close(),
  };
}

/** Opens the store and serves it privately, for the life of one command. */
export async function serveCommand(settings: Settings): Promise<PrivateServer> {
  const installation = await openInstallation({
    // Links must lead to where the real server will listen, not to this one.
    settings: { ...settings, publicUrl: settings.publicUrl ?? localUrl(settings) },
    log: createLog(settings.logLevel ?? 'warn'),
    duty: 'command',
  });
  const server = await servePrivately(installation.context);
  return {
    ...server,
    async close() {
      await server.close();
      await installation.close();
    },
  };
}
