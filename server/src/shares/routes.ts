import { id as recordId, instant } from '@leads/contract/api/fields';
import type { RouteReply } from '@leads/contract/api/route';
import { shareRoutes } from '@leads/contract/shares/routes';
import type { Teammate } from '@leads/contract/team/routes';
import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import { withTargets } from '../catalogue/targets';
import type { Context } from '../context';
import { decodeCursor, toPage } from '../database/cursor';
import type { Db } from '../database/schema';
import type { Handle } from '../http/handle';
import { publish } from '../sync/publish';
import { sendShare } from './send';

const PAGE_SIZE = 50;

function teammate(column: string): RawBuilder<Teammate> {
  return sql`(select json_build_object('id', id, 'displayName', display_name)
    from users where id = ${sql.ref(column)})`;
}

async function listShares(
  db: Db,
  userId: string,
  { box, cursor }: { box: 'inbox' | 'sent'; cursor?: string },
): Promise<RouteReply<typeof shareRoutes.list>> {
  let query = db
    .selectFrom('shares')
    .select(['id', 'targetType', 'targetId', 'message', 'createdAt', 'readAt'])
    .select([teammate('fromUserId').as('from'), teammate('toUserId').as('to')])
    .where(box === 'inbox' ? 'toUserId' : 'fromUserId', '=', userId)
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(PAGE_SIZE + 1);
  if (cursor) {
    const after = decodeCursor(cursor, z.tuple([instant, recordId]));
    query = query.where(sql<boolean>`(created_at, id) < (${sql.join(after)})`);
  }
  const page = toPage(await query.execute(), PAGE_SIZE, ({ createdAt, id }) => [createdAt, id]);
  const { unreadCount } = await db
    .selectFrom('shares')
    .select(({ fn }) => fn.countAll<number>().as('unreadCount'))
    .where('toUserId', '=', userId)
    .where('readAt', 'is', null)
    .executeTakeFirstOrThrow();
  return { ...page, items: await withTargets(db, page.items), unreadCount };
}

function publishToBoth(db: Db, shares: { fromUserId: string; toUserId: string }[]): Promise<void> {
  return publish(
    db,
    'shares',
    shares.flatMap(({ fromUserId, toUserId }) => [fromUserId, toUserId]),
  );
}

export function serveShares(handle: Handle, context: Context): void {
  handle(shareRoutes.list, ({ user, query }) => listShares(context.db, user.id, query));

  handle(shareRoutes.send, ({ user, params, body }) =>
    sendShare(context, user, { ...params, ...body }),
  );

  handle(shareRoutes.takeBack, ({ user, params }) =>
    context.transaction(async ({ db }) => {
      const deleted = await db
        .deleteFrom('shares')
        .where((row) => row.and({ id: params.id, fromUserId: user.id }))
        .returning(['fromUserId', 'toUserId'])
        .execute();
      // With it go the pushes that no device has had yet.
      for (const { toUserId } of deleted) {
        await db
          .deleteFrom('notificationLog')
          .where((row) => row.and({ userId: toUserId, shareId: params.id }))
          .execute();
      }
      await publishToBoth(db, deleted);
    }),
  );

  handle(shareRoutes.markRead, ({ user, params }) =>
    context.transaction(async ({ db }) => {
      const read = await db
        .updateTable('shares')
        .set({ readAt: context.clock.now() })
        .where((row) => row.and({ id: params.id, toUserId: user.id }))
        .where('readAt', 'is', null)
        .returning(['fromUserId', 'toUserId'])
        .execute();
      await publishToBoth(db, read);
    }),
  );
}
