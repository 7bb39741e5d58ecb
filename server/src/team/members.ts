import type { Account } from '@leads/contract/accounts/account';
import type { Member, MemberChange } from '@leads/contract/team/routes';
import { sql } from 'kysely';
import { selectAccounts } from '../accounts/accounts';
import { listAdminResets } from '../accounts/admin-resets';
import { countAttempt, type AttemptLimit } from '../accounts/attempts';
import type { LinkPurpose } from '../accounts/link-kinds';
import { issueLink, usesSingleSignOn } from '../accounts/password-links';
import { withdrawLinks } from '../accounts/passwords';
import { lockTeam, requireEnoughSeats } from '../accounts/seats';
import { insertUser, type NewUser } from '../accounts/teams';
import type { Context, Transaction } from '../context';
import type { Db } from '../database/schema';
import { found, Refusal } from '../refusal';
import { publish, publishToTeams } from '../sync/publish';

const linksForATeam: AttemptLimit = { of: 'invitations and resets', attempts: 200, minutes: 60 };

const status = sql<Member['status']>`
  case when is_deactivated then 'deactivated' when has_joined then 'active' else 'invited' end`;

export function requireAdmin(user: Account): void {
  if (!user.isAdmin || user.subscriptionStatus !== 'active') {
    throw new Refusal('forbidden', "Only an admin can see and change the team's members");
  }
}

function asAdmin<T>(
  context: Context,
  { id, teamId }: Account,
  work: (tx: Transaction) => Promise<T>,
): Promise<T> {
  return context.transaction(async (tx) => {
    await lockTeam(tx.db, teamId);
    // Read afresh: while this request waited for the lock, another may have removed its admin.
    requireAdmin(await selectAccounts(tx.db).where('users.id', '=', id).executeTakeFirstOrThrow());
    return work(tx);
  });
}

export async function listMembers(context: Context, teamId: string): Promise<Member[]> {
  const resets = await listAdminResets(context, { 'members.teamId': teamId });
  const members = await context.db
    .selectFrom('users')
    .select(['id', 'displayName', 'email', 'isAdmin'])
    .select([status.as('status'), usesSingleSignOn.as('usesSingleSignOn')])
    .where('teamId', '=', teamId)
    .execute();
  return members.map((member) => ({
    ...member,
    lastAdminReset: resets.find(({ userId }) => userId === member.id),
  }));
}

/** Resolves to the path of a link for the member whose id `pick` gives. */
async function linkByAdmin(
  context: Context,
  admin: Account,
  purpose: LinkPurpose,
  pick: (db: Db) => Promise<string>,
): Promise<string> {
  requireAdmin(admin);
  await countAttempt(context, linksForATeam, admin.teamId);
  const shownTo = context.settings.mail ? undefined : admin.id;
  return asAdmin(context, admin, async (tx) =>
    issueLink(context, tx, { purpose, shownTo, user: sql`id = ${await pick(tx.db)}` }),
  );
}

export function inviteMember(
  context: Context,
  admin: Account,
  invitee: Omit<NewUser, 'teamId'>,
): Promise<string> {
  return linkByAdmin(context, admin, 'invitation', (db) =>
    insertUser(context, db, { ...invitee, teamId: admin.teamId }),
  );
}

export function resetMember(context: Context, admin: Account, id: string): Promise<string> {
  return linkByAdmin(context, admin, 'reset', async (db) => {
    const member = await db
      .selectFrom('users')
      .select(['isDeactivated', usesSingleSignOn.as('isLinked')])
      .where((row) => row.and({ id, teamId: admin.teamId }))
      .executeTakeFirst();
    const { isDeactivated, isLinked } = found(member, 'member');
    if (isDeactivated) throw new Refusal('conflict', 'Reactivate this member first');
    if (isLinked) throw new Refusal('conflict', 'This member signs in with a company account');
    return id;
  });
}

/** An admin who is only invited does not count: they may never come. */
export async function requireAnAdminLeft(db: Db, teamId: string): Promise<void> {
  await db
    .selectFrom('users')
    .select('id')
    .where((row) => row.and({ teamId, isAdmin: true, hasJoined: true, isDeactivated: false }))
    .executeTakeFirstOrThrow(
      () => new Refusal('conflict', 'The team needs an admin. Name another one first.'),
    );
}

export function changeMember(
  context: Context,
  admin: Account,
  id: string,
  change: MemberChange,
): Promise<void> {
  const { teamId } = admin;
  return asAdmin(context, admin, async ({ db }) => {
    if (Object.keys(change).length === 0) throw new Refusal('invalid', 'Nothing to change');
    const changed = await db
      .updateTable('users')
      .set(change)
      .where((row) => row.and({ id, teamId }))
      .returning('id')
      .executeTakeFirst();
    found(changed, 'member');
    await requireAnAdminLeft(db, teamId);
    if (change.isDeactivated === false) await requireEnoughSeats(db, teamId);
    if (change.isDeactivated) await withdrawLinks(db, id);
    if (change.isDeactivated || change.isAdmin === false) {
      await db.deleteFrom('passwordLinks').where('shownTo', '=', id).execute();
    }
    await publish(db, 'account', [id]);
    await publishToTeams(db, 'members', [teamId]);
  });
}
