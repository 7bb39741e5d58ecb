import { intakeOperatorRoutes } from '@leads/contract/intake/operator-routes';
import { intakeRoutes } from '@leads/contract/intake/routes';
import type { Context } from '../context';
import type { Handle } from '../http/handle';
import { importStatus, startImport } from './imports';
import { streetsOf } from './streets';

export function serveIntake(handle: Handle, context: Context): void {
  handle(intakeOperatorRoutes.start, ({ body }) => startImport(context, body));
  handle(intakeOperatorRoutes.status, ({ params }) => importStatus(context.db, params.id));
  handle(intakeRoutes.streets, async ({ body }) => ({ items: await streetsOf(context.db, body) }));
}
