import { limits } from '@leads/contract/limits';
import { hash, verify } from '@node-rs/argon2';
import type { Context } from '../context';
import type { Db } from '../database/schema';
import { Refusal } from '../refusal';
import { publishToTeams } from '../sync/publish';
import { countAttempt, forgetAttempts, networkOf, type AttemptLimit } from './attempts';
import { endSessionsOf, type Proof } from './sessions';

const failedSignIns: AttemptLimit = {
  of: 'failed sign-ins',
  attempts: limits.failedSignIns,
  minutes: limits.failedSignInMinutes,
};

export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'));
}

interface Credentials {
  email: string;
  password: string;
  networkAddress: string;
}

export async function checkPassword(
  context: Context,
  { email, password, networkAddress }: Credentials,
  wrong = new Refusal('wrong_credentials', 'Wrong e-mail or password'),
): Promise<Proof> {
  const guesser = `${email} ${networkOf(networkAddress)}`;
  await countAttempt(context, failedSignIns, guesser);

  const user = await context.db
    .selectFrom('users')
    .select(['id', 'passwordHash'])
    .where('email', '=', email)
    .executeTakeFirst();
  // An unknown address costs a hash too, so that timing does not tell who has an account.
  const isRight = user?.passwordHash
    ? await verify(user.passwordHash, password.normalize('NFKC'))
    : await hashPassword(password).then(() => false);
  if (!user || !isRight) throw wrong;
  await forgetAttempts(context, failedSignIns, guesser);

  // The password may have been replaced while it was being checked.
  return async (db) => {
    const { id } = await db
      .selectFrom('users')
      .select('id')
      .where((row) => row.and(user))
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(() => wrong);
    return id;
  };
}

/** Ends every way in that there was before: the password, unused links, and sign-ins. */
export async function replacePassword(
  db: Db,
  userId: string,
  change: { passwordHash: string | null; keepSessionId?: string },
): Promise<void> {
  const { passwordHash, keepSessionId } = change;
  const { teamId } = await db
    .updateTable('users')
    .set({ passwordHash, hasJoined: true })
    .where('id', '=', userId)
    .returning('teamId')
    .executeTakeFirstOrThrow();
  await publishToTeams(db, 'members', [teamId]);
  await withdrawLinks(db, userId);
  await endSessionsOf(db, userId, keepSessionId);
}

export async function withdrawLinks(db: Db, userId: string): Promise<void> {
  await db.deleteFrom('passwordLinks').where('userId', '=', userId).execute();
}

export async function changePassword(
  context: Context,
  { newPassword, sessionId, ...current }: Credentials & { newPassword: string; sessionId: string },
): Promise<void> {
  const wrong = new Refusal('wrong_credentials', 'That is not your current password');
  const prove = await checkPassword(context, current, wrong);
  const passwordHash = await hashPassword(newPassword);
  await context.transaction(async ({ db }) =>
    replacePassword(db, await prove(db), { passwordHash, keepSessionId: sessionId }),
  );
}
