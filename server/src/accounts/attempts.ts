import { addMinutes } from 'date-fns/addMinutes';
import ipaddr from 'ipaddr.js';
import { sql } from 'kysely';
import type { Context } from '../context';
import { Refusal } from '../refusal';
import { sign } from '../secrets';

export interface AttemptLimit {
  /** In the plural, for the refusal. */
  of: string;
  attempts: number;
  minutes: number;
}

/** One IPv6 customer has a whole /64 of addresses to choose from. */
export function networkOf(address: string): string {
  if (!ipaddr.isValid(address)) return address;
  const parsed = ipaddr.process(address);
  return parsed instanceof ipaddr.IPv6 ? parsed.parts.slice(0, 4).join(':') : parsed.toString();
}

function keyOf({ secrets }: Context, limit: AttemptLimit, subject: string): string {
  return sign(secrets.refreshTokens, `${limit.of} ${subject}`);
}

/** Call this before the attempt is made, so that parallel ones cannot slip under the limit. */
export async function countAttempt(
  context: Context,
  limit: AttemptLimit,
  subject: string,
): Promise<void> {
  const now = context.clock.now();
  const isStale = sql`attempts.expires_at <= ${now}`;
  const { count } = await context.db
    .insertInto('attempts')
    .values({
      key: keyOf(context, limit, subject),
      count: 1,
      expiresAt: addMinutes(now, limit.minutes),
    })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        count: sql`case when ${isStale} then 1 else attempts.count + 1 end`,
        expiresAt: sql`case when ${isStale} then excluded.expires_at else attempts.expires_at end`,
      }),
    )
    .returning('count')
    .executeTakeFirstOrThrow();
  if (count > limit.attempts) {
    throw new Refusal(
      'too_many_attempts',
      `There have been ${limit.attempts} ${limit.of}. Try again in ${limit.minutes} minutes.`,
    );
  }
}

export async function forgetAttempts(
  context: Context,
  limit: AttemptLimit,
  subject: string,
): Promise<void> {
  const key = keyOf(context, limit, subject);
  await context.db.deleteFrom('attempts').where('key', '=', key).execute();
}
