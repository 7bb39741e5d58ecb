import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { Clock, Context } from '../context';
import { buildApp } from '../http/app';
import { openInstallation } from '../installation';
import { resumeImports } from '../intake/imports';
import { createLog } from '../log';
import { Refusal } from '../refusal';
import type { Settings } from '../settings';
import { localUrl } from './local-url';
import { announceAddress } from './server-address';

export interface ServerHooks {
  clock?: Clock;
  /** Runs after migrating and before listening. */
  prepare?(context: Context): Promise<void>;
  onReady(url: string): void;
}

function explainListenError(error: NodeJS.ErrnoException, { port }: Settings): never {
  if (error.code !== 'EADDRINUSE') throw error;
  throw new Refusal('conflict', `Port ${port} is in use. Set PORT to another.`);
}

/** Serves the API, the jobs and the web app until the process is told to stop. */
export async function runServer(settings: Settings, hooks: ServerHooks): Promise<void> {
  const log = createLog(settings.logLevel ?? 'info');
  const installation = await openInstallation({
    settings,
    log,
    duty: 'server',
    clock: hooks.clock,
  });
  const { context } = installation;
  try {
    // The embedded database's queue restarts its own jobs.
    if (settings.databaseUrl) await resumeImports(context);
    await hooks.prepare?.(context);
    const app = await buildApp(context);
    await app
      .listen({ host: settings.host, port: settings.port })
      .catch((error: Error) => explainListenError(error, settings));

    const url = localUrl({ host: settings.host, port: (app.server.address() as AddressInfo).port });
    const { operatorKey } = context.secrets;
    const withdrawAddress = await announceAddress(settings.dataDir, { url, operatorKey });
    const stopSignal = Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
    hooks.onReady(settings.publicUrl ?? url);

    await stopSignal;
    await withdrawAddress();
    await app.close();
  } finally {
    await installation.close();
  }
}
