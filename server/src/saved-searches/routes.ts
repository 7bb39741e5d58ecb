import { savedSearchRoutes as routes } from '@leads/contract/saved-searches/routes';
import type { Context } from '../context';
import type { Handle } from '../http/handle';
import { publish } from '../sync/publish';
import { listSearches, recordRun, saveSearch } from './searches';

export function serveSavedSearches(handle: Handle, context: Context): void {
  handle(routes.list, ({ user }) => listSearches(context.db, user.id));

  handle(routes.recordRun, ({ user, body }) => recordRun(context, user.id, body));

  handle(routes.save, ({ user, params, body }) =>
    saveSearch(context, { userId: user.id, id: params.id }, body),
  );

  handle(routes.remove, ({ user, params }) =>
    context.transaction(async ({ db }) => {
      await db
        .deleteFrom('savedSearches')
        .where((row) => row.and({ userId: user.id, id: params.id }))
        .execute();
      await publish(db, 'searches', [user.id]);
    }),
  );
}
