import { randomUUID } from 'node:crypto';
import type { SubscriptionStatus } from '@leads/contract/accounts/account';
import type { Context } from '../context';
import type { Db } from '../database/schema';
import { found, Refusal } from '../refusal';
import { publish } from '../sync/publish';
import { invite } from './invitations';
import { hashPassword } from './password-sign-in';

export async function addTeam(
  { db, clock }: Context,
  team: { name: string; seats?: number },
): Promise<{ id: string }> {
  const id = randomUUID();
  await db
    .insertInto('teams')
    .values({ id, ...team, subscriptionStatus: 'active', createdAt: clock.now() })
    .execute();
  return { id };
}

export async function setSubscription(
  { db }: Context,
  teamId: string,
  subscriptionStatus: SubscriptionStatus,
): Promise<void> {
  const team = await db
    .updateTable('teams')
    .set({ subscriptionStatus })
    .where('id', '=', teamId)
    .returning('id')
    .executeTakeFirst();
  found(team, 'team');
  const members = await db.selectFrom('users').select('id').where('teamId', '=', teamId).execute();
  await publish(
    db,
    'account',
    members.map(({ id }) => id),
  );
}

export interface NewUser {
  email: string;
  teamId: string;
  isAdmin: boolean;
  displayName?: string;
  password?: string;
}

/** Locks the team, so that two additions cannot both take its last seat. */
async function requireFreeSeat(db: Db, { teamId, email }: NewUser): Promise<void> {
  const { seats } = found(
    await db
      .selectFrom('teams')
      .select('seats')
      .where('id', '=', teamId)
      .forUpdate()
      .executeTakeFirst(),
    'team',
  );
  const { taken } = await db
    .selectFrom('users')
    .select(({ fn }) => fn.countAll<number>().as('taken'))
    .where('teamId', '=', teamId)
    .where('email', '!=', email)
    .executeTakeFirstOrThrow();
  if (seats !== null && taken >= seats) {
    throw new Refusal('limit_reached', `The team has no free seat: it has ${seats}`);
  }
}

/** Adding someone who has not accepted their invitation yet renews it. */
export async function addUser(
  context: Context,
  user: NewUser,
): Promise<{ id: string; invitationToken?: string }> {
  const { email, teamId, isAdmin, password } = user;
  const displayName = user.displayName ?? email.slice(0, email.indexOf('@'));
  const passwordHash = password === undefined ? null : await hashPassword(password);
  const now = context.clock.now();

  return context.transaction(async ({ db }) => {
    await requireFreeSeat(db, user);
    const added = await db
      .insertInto('users')
      .values({
        id: randomUUID(),
        email,
        teamId,
        displayName,
        isAdmin,
        passwordHash,
        createdAt: now,
      })
      .onConflict((conflict) =>
        conflict
          .column('email')
          .doUpdateSet({ displayName, isAdmin, passwordHash })
          .where('users.teamId', '=', teamId)
          .where('users.passwordHash', 'is', null),
      )
      .returning('id')
      .executeTakeFirst();
    if (!added) throw new Refusal('conflict', `${email} already has an account`);

    if (!passwordHash) return { ...added, invitationToken: await invite(db, added.id, now) };
    await db.deleteFrom('invitations').where('userId', '=', added.id).execute();
    return added;
  });
}
