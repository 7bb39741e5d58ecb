import { curationOperatorRoutes as routes } from '@leads/contract/curation/operator-routes';
import type { Context } from '../context';
import type { Handle } from '../http/handle';
import { eraseContact, eraseUser } from './erase';
import { find } from './find';
import { mergeRecords } from './merge';
import { reinstate, withdraw } from './withdraw';

const erasers = { contact: eraseContact, user: eraseUser };

export function serveCuration(handle: Handle, context: Context): void {
  handle(routes.find, ({ body }) => find(context.db, body));

  handle(routes.merge, ({ body }) => mergeRecords(context, body));

  handle(routes.withdraw, ({ params }) => withdraw(context, params));

  handle(routes.reinstate, ({ params }) => reinstate(context, params));

  handle(routes.erase, ({ params }) => erasers[params.kind](context, params.id));
}
