import { addDays } from 'date-fns/addDays';
import type { Context } from '../context';
import type { Db } from '../database/schema';
import { Refusal } from '../refusal';
import { randomToken, sha256 } from '../secrets';
import { hashPassword } from './password-sign-in';

const INVITATION_DAYS = 14;

/** Resolves to the token for the link. It replaces any earlier one. */
export async function invite(db: Db, userId: string, now: Date): Promise<string> {
  const token = randomToken();
  const invitation = { tokenHash: sha256(token), expiresAt: addDays(now, INVITATION_DAYS) };
  await db
    .insertInto('invitations')
    .values({ userId, ...invitation })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(invitation))
    .execute();
  return token;
}

/** Resolves to the user's id. */
export async function acceptInvitation(
  context: Context,
  { token, password }: { token: string; password: string },
): Promise<string> {
  const passwordHash = await hashPassword(password);
  return context.transaction(async ({ db }) => {
    const invitation = await db
      .deleteFrom('invitations')
      .where('tokenHash', '=', sha256(token))
      .where('expiresAt', '>', context.clock.now().toISOString())
      .returning('userId')
      .executeTakeFirst();
    if (!invitation) {
      throw new Refusal('not_found', 'This invitation has expired or was used. Ask for a new one.');
    }
    await db
      .updateTable('users')
      .set({ passwordHash })
      .where('id', '=', invitation.userId)
      .execute();
    return invitation.userId;
  });
}
