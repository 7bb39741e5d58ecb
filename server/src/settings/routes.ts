import { settingsRoutes, type UserSettings } from '@leads/contract/settings/routes';
import type { Context } from '../context';
import type { Db } from '../database/schema';
import type { Handle } from '../http/handle';
import { reconsiderHeld } from '../notifications/outbox';
import { publish } from '../sync/publish';
import { findUserSettings } from './user-settings';

async function store(db: Db, userId: string, changes: Partial<UserSettings>): Promise<void> {
  const { quietHours, ...columns } = changes;
  const quiet = { quietStart: quietHours?.start ?? null, quietEnd: quietHours?.end ?? null };
  await db
    .updateTable('users')
    .set({ id: userId, ...columns, ...(quietHours !== undefined && quiet) })
    .where('id', '=', userId)
    .execute();
}

export function serveUserSettings(handle: Handle, context: Context): void {
  handle(settingsRoutes.get, ({ user }) => findUserSettings(context.db, user.id));

  handle(settingsRoutes.change, ({ user, body }) =>
    context.transaction(async (tx) => {
      await store(tx.db, user.id, body);
      await reconsiderHeld(tx, user.id, context.clock.now());
      await publish(tx.db, 'settings', [user.id]);
      if (body.units) await publish(tx.db, 'account', [user.id]);
      return findUserSettings(tx.db, user.id);
    }),
  );
}
