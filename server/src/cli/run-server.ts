import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { Logger } from 'pino';
import { collectDefaultMetrics } from 'prom-client';
import type { Clock, Context } from '../context';
import { buildApp, buildMonitor } from '../http/app';
import { openInstallation } from '../installation';
import { createLog } from '../log';
import { Refusal } from '../refusal';
import { blame, type Settings } from '../settings';
import { localUrl } from './local-url';
import { announceAddress } from './server-address';

/** Under the 30 seconds after which supervisors commonly kill. */
const STOP_WITHIN_MS = 25_000;

export type Part = 'api' | 'jobs';

export interface ServerOptions {
  only?: Part;
  clock?: Clock;
  /** Runs after migrating and before listening. */
  prepare?(context: Context): Promise<void>;
  onReady(url: string): void;
}

function explainListenError(error: NodeJS.ErrnoException, { port }: Settings): never {
  if (error.code === 'EADDRINUSE')
    throw new Refusal('conflict', `Port ${port} is in use. Set PORT to another.`);
  return blame(error.code === 'EACCES' ? 'PORT' : 'HOST')(error);
}

/** Node would print the whole error, with whatever data it holds. */
function logStrayErrors(log: Logger): void {
  // pg-boss's scheduler leaves a query unattended, which fails when the database goes away.
  process.on('unhandledRejection', (err) => log.error({ err }, 'A failure went unhandled'));
  process.on('uncaughtException', (err) => {
    log.fatal({ err }, 'The process cannot go on');
    process.exit(1);
  });
}

/** After a second signal or the deadline it ends as if killed, which loses nothing either. */
async function stopSignal(log: Logger): Promise<void> {
  const signals = ['SIGINT', 'SIGTERM'];
  await Promise.race(signals.map((signal) => once(process, signal)));
  log.info('Stopping');
  const endNow = (): void => {
    log.warn('Stopped before everything had finished');
    process.exit(1);
  };
  for (const signal of signals) process.once(signal, endNow);
  setTimeout(endNow, STOP_WITHIN_MS).unref();
}

/** Serves the API, the jobs and the web app until the process is told to stop. */
export async function runServer(settings: Settings, options: ServerOptions): Promise<void> {
  const { only, clock } = options;
  const log = createLog(settings.logLevel ?? 'info');
  logStrayErrors(log);
  const duty = only === 'api' ? 'api' : 'server';
  const installation = await openInstallation({ settings, log, duty, clock });
  const { context } = installation;
  try {
    collectDefaultMetrics({ register: context.metrics.registry });
    await options.prepare?.(context);
    const app = only === 'jobs' ? buildMonitor(context) : await buildApp(context);
    await app.ready();
    await app
      .listen({ host: settings.host, port: settings.port })
      .catch((error: Error) => explainListenError(error, settings));

    const url = localUrl({ host: settings.host, port: (app.server.address() as AddressInfo).port });
    const { operatorKey } = context.secrets;
    const withdrawAddress =
      only === 'jobs' ? undefined : await announceAddress(settings.dataDir, { url, operatorKey });
    const stopped = stopSignal(log);
    options.onReady(only === 'jobs' ? url : (settings.publicUrl ?? url));

    await stopped;
    await withdrawAddress?.();
    await Promise.all([app.close(), installation.stopWorking()]);
  } finally {
    await installation.close();
  }
}
