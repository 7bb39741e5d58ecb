import { randomUUID } from 'node:crypto';
import type { SubscriptionStatus } from '@leads/contract/accounts/account';
import { sql } from 'kysely';
import type { Context } from '../context';
import type { Db } from '../database/schema';
import { found, Refusal } from '../refusal';
import { publishToTeams } from '../sync/publish';
import { issueLink } from './password-links';
import { hashPassword, withdrawLinks } from './passwords';
import { lockTeam, requireEnoughSeats } from './seats';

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
  await publishToTeams(db, 'account', [teamId]);
}

export function setSeats(context: Context, teamId: string, seats: number | null): Promise<void> {
  return context.transaction(async ({ db }) => {
    await lockTeam(db, teamId);
    await db.updateTable('teams').set({ seats }).where('id', '=', teamId).execute();
    await requireEnoughSeats(db, teamId);
    await publishToTeams(db, 'members', [teamId]);
  });
}

export interface NewUser {
  email: string;
  teamId: string;
  isAdmin: boolean;
  displayName?: string;
}

/** Someone who is invited to this team and has not joined is added anew. Resolves to the id. */
export async function insertUser(
  { clock }: Context,
  db: Db,
  { email, teamId, isAdmin, displayName, passwordHash }: NewUser & { passwordHash?: string },
): Promise<string> {
  await lockTeam(db, teamId);
  const details = {
    displayName: displayName || email.slice(0, email.indexOf('@')),
    isAdmin,
    passwordHash,
    hasJoined: passwordHash !== undefined,
    isDeactivated: false,
  };
  const { id } = await db
    .insertInto('users')
    .values({ id: randomUUID(), email, teamId, ...details, createdAt: clock.now() })
    .onConflict((conflict) =>
      conflict
        .column('email')
        .doUpdateSet(details)
        .where('users.teamId', '=', teamId)
        .where('users.hasJoined', '=', false),
    )
    .returning('id')
    .executeTakeFirstOrThrow(() => new Refusal('conflict', `${email} already has an account`));
  await requireEnoughSeats(db, teamId);
  await withdrawLinks(db, id);
  await publishToTeams(db, 'members', [teamId]);
  return id;
}

export async function addUser(
  context: Context,
  { password, ...user }: NewUser & { password?: string },
): Promise<{ id: string; invitationPath?: string }> {
  const passwordHash = password === undefined ? undefined : await hashPassword(password);
  return context.transaction(async (tx) => {
    const id = await insertUser(context, tx.db, { ...user, passwordHash });
    if (passwordHash) return { id };
    const link = { purpose: 'invitation', user: sql<boolean>`id = ${id}` } as const;
    return { id, invitationPath: await issueLink(context, tx, link) };
  });
}

/** Resolves to the link's path. */
export function resetUser(context: Context, email: string): Promise<string> {
  return context.transaction(async (tx) => {
    const user = tx.db.selectFrom('users').select('id').where('email', '=', email);
    const { id } = found(await user.executeTakeFirst(), 'user');
    return issueLink(context, tx, { purpose: 'reset', user: sql`id = ${id}` });
  });
}
