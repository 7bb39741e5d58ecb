import type { Account } from '@leads/contract/accounts/account';
import type { Target } from '@leads/contract/catalogue/target';
import { requireTarget } from '../catalogue/targets';
import type { Context } from '../context';
import { notifyOfShare } from '../notifications/outbox';
import { Refusal } from '../refusal';
import { publish } from '../sync/publish';

export type NewShare = Target & { id: string; toUserId: string; message: string };

export function sendShare(
  context: Context,
  sender: Pick<Account, 'id' | 'teamId'>,
  { message, ...share }: NewShare,
): Promise<void> {
  const identity = { ...share, fromUserId: sender.id };
  return context.transaction(async (tx) => {
    const { db } = tx;
    if (share.toUserId === sender.id)
      throw new Refusal('invalid', 'You cannot share with yourself');
    const teammate = await db
      .selectFrom('users')
      .select('id')
      .where((row) => row.and({ id: share.toUserId, teamId: sender.teamId, isDeactivated: false }))
      .executeTakeFirst();
    if (!teammate) throw new Refusal('forbidden', 'You can share only with your own team');
    await requireTarget(db, share);

    const inserted = await db
      .insertInto('shares')
      .values({ ...identity, message, createdAt: context.clock.now() })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (inserted) {
      await notifyOfShare(tx, share);
    } else {
      const edited = await db
        .updateTable('shares')
        .set({ message })
        .where((row) => row.and(identity))
        .returning('id')
        .executeTakeFirst();
      if (!edited) throw new Refusal('conflict', 'That id belongs to another share');
    }
    await publish(db, 'shares', [sender.id, share.toUserId]);
  });
}
