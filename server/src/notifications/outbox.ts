import { sql } from 'kysely';
import type { Transaction } from '../context';
import { publish } from '../sync/publish';
import { notifyJob } from './notify-job';

/** What an import wrote is sent when it ends, as one message for each user. */
export async function notifyFollowers(tx: Transaction, updateIds: number[]): Promise<void> {
  const { rows } = await sql<{ userId: string; importId: string | null }>`
    with added as (
      insert into outbox (user_id, update_id, import_id)
      select user_id, updates.id, import_id
      from updates join follows using (target_type, target_id)
      where updates.id = any(${updateIds}) and updates.created_at >= follows.created_at
      returning user_id, import_id
    )
    select distinct * from added`.execute(tx.db);
  await publish(
    tx.db,
    'feed',
    rows.map(({ userId }) => userId),
  );
  if (rows.some(({ importId }) => importId === null)) await tx.enqueue(notifyJob, {});
}

export async function notifyOfShare(
  tx: Transaction,
  share: { id: string; toUserId: string },
): Promise<void> {
  await tx.db.insertInto('outbox').values({ userId: share.toUserId, shareId: share.id }).execute();
  await tx.enqueue(notifyJob, {});
}

/** After a change of settings, quiet hours may end at another time, or be over. */
export async function reconsiderHeld(tx: Transaction, userId: string, now: Date): Promise<void> {
  const { numUpdatedRows } = await tx.db
    .updateTable('outbox')
    .set({ heldUntil: now })
    .where('userId', '=', userId)
    .where('heldUntil', 'is not', null)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows > 0) await tx.enqueue(notifyJob, {});
}
