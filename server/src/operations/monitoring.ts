import { setTimeout } from 'node:timers/promises';
import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import type { Context } from '../context';
import { bearerOf, unlisted } from '../http/access';
import { Refusal } from '../refusal';
import { isSameSecret } from '../secrets';
import { countPushes, queueStatuses } from './queues';

const PATIENCE_MS = 5000;

/** A probe that hangs tells less than one that says no. */
function succeedsSoon(work: Promise<unknown>): Promise<boolean> {
  const outcome = work.then(
    () => true,
    () => false,
  );
  return Promise.race([outcome, setTimeout(PATIENCE_MS, false, { ref: false })]);
}

async function measureBacklog({ db, metrics }: Context): Promise<void> {
  for (const { name: job, longestWaitSeconds, ...counts } of await queueStatuses(db)) {
    metrics.longestWait.set({ job }, longestWaitSeconds);
    for (const [state, count] of Object.entries(counts))
      metrics.queuedJobs.set({ job, state }, count);
  }
  for (const [state, count] of Object.entries(await countPushes(db)))
    metrics.pushes.set({ state }, count);
}

/** Addresses can hold search text and signatures, so only the route's template is recorded. */
function recordRequests(app: FastifyInstance, { metrics }: Context): void {
  app.addHook('onResponse', async ({ log, method, routeOptions }, { statusCode, elapsedTime }) => {
    const route = routeOptions.url ?? 'none';
    metrics.requests.observe({ method, route, status: statusCode }, elapsedTime / 1000);
    log.info({ method, route, statusCode, ms: Math.round(elapsedTime) });
  });
}

/** What every process answers, whether or not it serves the API. */
export function serveMonitoring(app: FastifyInstance, context: Context): void {
  const { db, metrics, secrets, settings } = context;
  recordRequests(app, context);

  // Says nothing of the database, whose outage a restart of this process would not mend.
  app.get('/livez', unlisted, async () => ({ status: 'alive' }));

  app.get('/healthz', unlisted, async () => {
    if (await succeedsSoon(sql`select 1`.execute(db))) return { status: 'ready' };
    throw new Refusal('unavailable', 'The database does not answer');
  });

  app.get('/metrics', unlisted, async (request, reply) => {
    const keys = [secrets.operatorKey, settings.metricsKey];
    if (!keys.some((key) => key && isSameSecret(bearerOf(request), key)))
      throw new Refusal('unauthenticated', 'The metrics key is missing or wrong');
    metrics.databaseUp.set(Number(await succeedsSoon(measureBacklog(context))));
    return reply.type(metrics.registry.contentType).send(await metrics.registry.metrics());
  });
}
