import { email as emailField } from '@leads/contract/accounts/account';
import type { Failure } from '@leads/contract/single-sign-on/routes';
import { replacePassword } from '../accounts/passwords';
import { lockTeam } from '../accounts/seats';
import type { Db } from '../database/schema';
import type { Person } from './oidc';
import { findProviderFor } from './providers';

export type Outcome = { userId: string } | { failure: Failure };

/** A person is an issuer and a subject. The e-mail serves once, to find which member they are. */
export async function findOrLinkMember(db: Db, teamId: string, person: Person): Promise<Outcome> {
  await lockTeam(db, teamId);
  const identity = { teamId, issuer: person.issuer, subject: person.subject };
  const known = await db
    .selectFrom('ssoIdentities')
    .select('userId')
    .where((row) => row.and(identity))
    .executeTakeFirst();
  if (known) return known;
  if (person.isEmailUnverified) return { failure: 'unverified' };

  // Parsing lowers the case, which would turn a Kelvin sign into someone else's "k".
  const email = /^[ -~]+$/.test(person.email ?? '') && emailField.safeParse(person.email).data;
  if (!email || (await findProviderFor(db, email))?.teamId !== teamId) {
    return { failure: 'no_member' };
  }
  const member = await db
    .selectFrom('users')
    .select('id')
    .where((row) => row.and({ email, teamId }))
    .forNoKeyUpdate()
    .executeTakeFirst();
  const linked =
    member &&
    (await db
      .insertInto('ssoIdentities')
      .values({ ...identity, userId: member.id })
      .onConflict((conflict) => conflict.doNothing())
      .returning('userId')
      .executeTakeFirst());
  if (!linked) return { failure: 'no_member' };

  // From now on the company says who gets in, and not whoever first opened the invitation.
  await replacePassword(db, linked.userId, { passwordHash: null });
  return linked;
}
