import type { Target } from '@leads/contract/catalogue/target';
import { followRoutes, type Follow } from '@leads/contract/follows/routes';
import { limits } from '@leads/contract/limits';
import { lockUser } from '../accounts/accounts';
import { requireTarget, withTargets } from '../catalogue/targets';
import type { Context } from '../context';
import type { Db } from '../database/schema';
import type { Handle } from '../http/handle';
import { Refusal } from '../refusal';
import { withStandings } from '../search/leading-sections';
import { publish } from '../sync/publish';

async function publishFollows(db: Db, userId: string): Promise<void> {
  await publish(db, 'follows', [userId]);
  await publish(db, 'feed', [userId]);
}

export function follow(context: Context, userId: string, target: Target): Promise<void> {
  return context.transaction(async ({ db }) => {
    await requireTarget(db, target);
    await lockUser(db, userId);
    await db
      .insertInto('follows')
      .values({ userId, ...target, createdAt: context.clock.now() })
      .onConflict((conflict) => conflict.doNothing())
      .execute();

    const { count } = await db
      .selectFrom('follows')
      .select(({ fn }) => fn.countAll<number>().as('count'))
      .where('userId', '=', userId)
      .executeTakeFirstOrThrow();
    if (count > limits.follows) {
      throw new Refusal(
        'limit_reached',
        `You can follow at most ${limits.follows} projects and companies. Unfollow one first.`,
      );
    }
    await publishFollows(db, userId);
  });
}

export async function listFollows(
  { db, clock }: Context,
  { id: userId, teamId }: { id: string; teamId: string },
): Promise<Follow[]> {
  const rows = await db
    .selectFrom('follows')
    .select(['targetType', 'targetId', 'createdAt'])
    .where('userId', '=', userId)
    .orderBy('createdAt', 'desc')
    .orderBy('targetId')
    .execute();
  const follows = await withTargets(db, rows);
  const targets = follows.map(({ target }) => target);
  const leads = await withStandings(db, targets, { teamId, now: clock.now() });
  return follows.map((one, index) => ({ ...one, target: leads[index] ?? one.target }));
}

export function serveFollows(handle: Handle, context: Context): void {
  handle(followRoutes.list, async ({ user }) => ({
    items: await listFollows(context, user),
  }));

  handle(followRoutes.follow, ({ user, params }) => follow(context, user.id, params));

  handle(followRoutes.unfollow, ({ user, params }) =>
    context.transaction(async ({ db }) => {
      await db
        .deleteFrom('follows')
        .where((row) => row.and({ userId: user.id, ...params }))
        .execute();
      await publishFollows(db, user.id);
    }),
  );
}
