import { limits } from '@leads/contract/limits';
import { hash, verify } from '@node-rs/argon2';
import { subMinutes } from 'date-fns/subMinutes';
import { sql } from 'kysely';
import type { Context } from '../context';
import { Refusal } from '../refusal';
import { sign } from '../secrets';

export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'));
}

/** Counted before the password is checked, so that parallel guesses cannot slip under the limit. */
async function countAttempt({ db, clock }: Context, key: string): Promise<void> {
  const now = clock.now();
  const isStale = sql`sign_in_attempts.first_at <= ${subMinutes(now, limits.failedSignInMinutes)}`;
  const { count } = await db
    .insertInto('signInAttempts')
    .values({ key, count: 1, firstAt: now })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        count: sql`case when ${isStale} then 1 else sign_in_attempts.count + 1 end`,
        firstAt: sql`case when ${isStale} then excluded.first_at else sign_in_attempts.first_at end`,
      }),
    )
    .returning('count')
    .executeTakeFirstOrThrow();
  if (count > limits.failedSignIns) {
    throw new Refusal(
      'too_many_attempts',
      `${limits.failedSignIns} sign-ins have failed. Try again in ${limits.failedSignInMinutes} minutes.`,
    );
  }
}

interface Credentials {
  email: string;
  password: string;
  networkAddress: string;
}

/** Resolves to the user's id. */
export async function checkPassword(context: Context, credentials: Credentials): Promise<string> {
  const { db, secrets } = context;
  const { email, password, networkAddress } = credentials;
  const key = sign(secrets.refreshTokens, `sign-in ${email} ${networkAddress}`);
  await countAttempt(context, key);

  const user = await db
    .selectFrom('users')
    .select(['id', 'passwordHash'])
    .where('email', '=', email)
    .executeTakeFirst();
  // An unknown address costs a hash too, so that timing does not tell who has an account.
  const isRight = user?.passwordHash
    ? await verify(user.passwordHash, password.normalize('NFKC'))
    : await hashPassword(password).then(() => false);
  if (!user || !isRight) throw new Refusal('wrong_credentials', 'Wrong e-mail or password');

  await db.deleteFrom('signInAttempts').where('key', '=', key).execute();
  return user.id;
}
