import { notificationRoutes as routes } from '@leads/contract/notifications/routes';
import type { PushService, SentNotification } from '@leads/contract/notifications/routes';
import { sql } from 'kysely';
import type { Context } from '../context';
import type { Handle } from '../http/handle';
import { Refusal } from '../refusal';

const LOG_LENGTH = 50;

export function serveNotifications(handle: Handle, context: Context): void {
  const services: PushService[] = context.settings.expoPush ? ['local', 'expo'] : ['local'];

  handle(routes.services, async () => ({ services }));

  handle(routes.register, async ({ sessionId, body: { service, token } }) => {
    if (!services.includes(service)) {
      throw new Refusal('invalid', "This server does not send through Expo's service");
    }
    await context.transaction(async ({ db }) => {
      // Deleted, not moved, so that pushes meant for the token's last owner go with it.
      await db
        .deleteFrom('pushTokens')
        .where(sql<boolean>`(token = ${token}) <> (session_id = ${sessionId})`)
        .where((row) => row.or({ token, sessionId }))
        .execute();
      await db
        .insertInto('pushTokens')
        .values({ token, sessionId, service })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    });
  });

  handle(routes.collect, async ({ sessionId }) => {
    const { rows } = await sql<SentNotification>`
      with collected as (
        delete from pushes using push_tokens
        where pushes.token = push_tokens.token and session_id = ${sessionId} and state = 'uncollected'
        returning notification_id
      )
      select id::text, title, body, data, sent_at
      from notification_log join collected on id = notification_id
      order by notification_id`.execute(context.db);
    return { items: rows };
  });

  handle(routes.log, async ({ user }) => ({
    items: await context.db
      .selectFrom('notificationLog')
      .select([sql<string>`id::text`.as('id'), 'title', 'body', 'data', 'sentAt'])
      .where('userId', '=', user.id)
      .orderBy('notificationLog.id', 'desc')
      .limit(LOG_LENGTH)
      .execute(),
  }));
}
