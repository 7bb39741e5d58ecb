import { operationsOperatorRoutes as routes } from '@leads/contract/operations/operator-routes';
import type { Context } from '../context';
import type { Handle } from '../http/handle';
import { listFailures, retryFailures } from './failures';
import { countPushes, queueStatuses } from './queues';

export function serveOperations(handle: Handle, context: Context): void {
  const { db } = context;

  handle(routes.status, async () => ({
    queues: await queueStatuses(db),
    pendingPushes: (await countPushes(db)).pending,
    failed: {
      documents: await listFailures(db, 'documents'),
      pushes: await listFailures(db, 'pushes'),
      jobs: await listFailures(db, 'jobs'),
    },
  }));

  handle(routes.retry, async ({ body }) => ({ ids: await retryFailures(context, body) }));
}
