import { randomUUID } from 'node:crypto';
import { addHours } from 'date-fns/addHours';
import { sql, type RawBuilder } from 'kysely';
import type { Context, Transaction } from '../context';
import { Refusal } from '../refusal';
import { sha256 } from '../secrets';
import { lockUser } from './accounts';
import { countAttempt, networkOf, type AttemptLimit } from './attempts';
import { linkKinds, linkPath, linkToken, type LinkPurpose } from './link-kinds';
import { linkMailJob } from './link-mail';
import { hashPassword, replacePassword } from './passwords';
import type { Proof } from './sessions';

const requestsForAnAccount: AttemptLimit = { of: 'requests for a link', attempts: 3, minutes: 60 };
const requestsFromANetwork: AttemptLimit = { ...requestsForAnAccount, attempts: 30 };

export const usesSingleSignOn: RawBuilder<boolean> = sql`
  exists (select from sso_identities where user_id = users.id)`;

interface NewLink {
  purpose: LinkPurpose;
  /** Picks the user. With none picked, the same work is done and nothing is sent. */
  user: RawBuilder<boolean>;
  /** The admin who will see the link, because there is no mail to carry it. */
  shownTo?: string;
}

/** Replaces the user's last link of this purpose, and mails it if it can. Resolves to its path. */
export async function issueLink(
  context: Context,
  tx: Transaction,
  { purpose, user, shownTo }: NewLink,
): Promise<string> {
  const id = randomUUID();
  const tokenHash = sha256(linkToken(context, id));
  const expiresAt = addHours(context.clock.now(), linkKinds[purpose].hours);
  await sql`
    insert into password_links (id, token_hash, user_id, purpose, expires_at, shown_to)
    select ${id}, ${tokenHash}, id, ${purpose}, ${expiresAt}, ${shownTo ?? null}
    from users where ${user}
    on conflict (user_id, purpose) do update set
      id = excluded.id, token_hash = excluded.token_hash, expires_at = excluded.expires_at,
      shown_to = excluded.shown_to, is_mailed = false`.execute(tx.db);
  if (context.settings.mail) await tx.enqueue(linkMailJob, { linkId: id });
  return linkPath(context, { id, purpose });
}

/** Answers alike, and as fast, whether or not the address has an account. */
export async function mailResetLink(
  context: Context,
  { email, networkAddress }: { email: string; networkAddress: string },
): Promise<void> {
  await countAttempt(context, requestsFromANetwork, networkOf(networkAddress));
  await countAttempt(context, requestsForAnAccount, email);
  const user = sql<boolean>`email = ${email} and not is_deactivated and not ${usesSingleSignOn}`;
  await context.transaction((tx) => issueLink(context, tx, { purpose: 'reset', user }));
}

export async function choosePassword(
  { clock }: Context,
  { token, password }: { token: string; password: string },
): Promise<Proof> {
  const passwordHash = await hashPassword(password);
  return async (db) => {
    const now = clock.now();
    const findLink = (): Promise<{ userId: string; purpose: string; shownTo: string | null }> =>
      db
        .selectFrom('passwordLinks')
        .select(['userId', 'purpose', 'shownTo'])
        .where('tokenHash', '=', sha256(token))
        .where('expiresAt', '>', now.toISOString())
        .executeTakeFirstOrThrow(
          () => new Refusal('not_found', 'This link has expired or was used. Ask for a new one.'),
        );
    // Read again under the lock, since another request may have used it meanwhile.
    await lockUser(db, (await findLink()).userId);
    const { userId, purpose, shownTo } = await findLink();

    await replacePassword(db, userId, { passwordHash });
    await db.deleteFrom('ssoIdentities').where('userId', '=', userId).execute();
    if (purpose === 'reset' && shownTo) {
      await db.insertInto('adminResets').values({ userId, adminId: shownTo, at: now }).execute();
    }
    return userId;
  };
}
