import { instant } from '@leads/contract/api/fields';
import { updateRoutes, type Update, type UpdatePage } from '@leads/contract/updates/routes';
import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import { targetName } from '../catalogue/targets';
import type { Context } from '../context';
import { decodeCursor, toPage } from '../database/cursor';
import type { Db } from '../database/schema';
import type { Handle } from '../http/handle';
import { summaryFor } from './summary';

const PAGE_SIZE = 50;
const position = z.tuple([instant, z.int()]);

/** Takes each target's newest from its own index range, so a long history costs nothing. */
async function listUpdates(
  db: Db,
  teamId: string,
  targets: RawBuilder<unknown>,
  cursor: string | undefined,
): Promise<UpdatePage> {
  const isOlder = cursor
    ? sql`(created_at, id) < (${sql.join(decodeCursor(cursor, position))})`
    : sql`true`;
  const newest = sql`order by created_at desc, id desc limit ${PAGE_SIZE + 1}`;
  const { rows } = await sql<Update>`
    select page.id::text, target_type, target_id, project_id, kind, created_at,
      worded.summary, worded.summary <> page.summary as is_brand_news,
      ${targetName('page')} as target_name
    from (
      select own.* from (${targets}) as targets (target_type, target_id), lateral (
        select * from updates
        where target_type = targets.target_type and target_id = targets.target_id and ${isOlder}
        ${newest}
      ) as own
      ${newest}
    ) as page, lateral (select ${summaryFor('page', teamId)} as summary offset 0) as worded
    order by created_at desc, page.id desc`.execute(db);
  return toPage(rows, PAGE_SIZE, ({ createdAt, id }) => [createdAt, Number(id)]);
}

export function listProjectHistory(
  db: Db,
  teamId: string,
  id: string,
  cursor?: string,
): Promise<UpdatePage> {
  return listUpdates(db, teamId, sql`select 'project'::text, ${id}::identifier`, cursor);
}

export function serveUpdates(handle: Handle, { db }: Context): void {
  handle(updateRoutes.feed, ({ user, query }) => {
    const followed = sql`select target_type, target_id from follows where user_id = ${user.id}`;
    return listUpdates(db, user.teamId, followed, query.cursor);
  });

  handle(updateRoutes.projectHistory, ({ user, params, query }) =>
    listProjectHistory(db, user.teamId, params.id, query.cursor),
  );
}
