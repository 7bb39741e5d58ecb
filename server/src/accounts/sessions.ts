import { randomUUID } from 'node:crypto';
import type { Grant } from '@leads/contract/accounts/routes';
import { addDays } from 'date-fns/addDays';
import type { Selectable, SelectQueryBuilder } from 'kysely';
import type { Context } from '../context';
import type { Db, Tables } from '../database/schema';
import { randomToken, sha256, sign } from '../secrets';
import { publish } from '../sync/publish';
import { ACCESS_TOKEN_SECONDS, issueAccessToken, signInNeeded } from './access-tokens';
import { findSessionAccount } from './accounts';

export const REFRESH_TOKEN_DAYS = 60;

/**
 * A used token that comes back this soon is a retry or a second tab. Later it is a stolen copy,
 * unless it repeats an attempt of that time.
 */
const REPEAT_GRACE_MS = 60_000;

export type FullGrant = Required<Grant>;

/** Runs in the transaction that acts on it. Resolves to the user's id, or refuses. */
export type Proof = (db: Db) => Promise<string>;

async function storeToken(db: Db, sessionId: string, token: string, now: Date): Promise<void> {
  await db
    .insertInto('refreshTokens')
    .values({ hash: sha256(token), sessionId, expiresAt: addDays(now, REFRESH_TOKEN_DAYS) })
    .execute();
}

function findToken(
  db: Db,
  hash: string,
  now: Date,
): Promise<Selectable<Tables['refreshTokens']> | undefined> {
  return db
    .selectFrom('refreshTokens')
    .selectAll()
    .where('hash', '=', hash)
    .where('expiresAt', '>', now.toISOString())
    .executeTakeFirst();
}

async function grant(
  context: Context,
  sessionId: string,
  refreshToken: string,
): Promise<FullGrant> {
  const account = await findSessionAccount(context.db, sessionId);
  if (!account) throw signInNeeded();
  const accessToken = await issueAccessToken(context, { sessionId, account });
  return { accessToken, expiresInSeconds: ACCESS_TOKEN_SECONDS, refreshToken, user: account };
}

export async function startSession(
  context: Context,
  prove: Proof,
  replacedToken: string,
): Promise<FullGrant> {
  const now = context.clock.now();
  const sessionId = randomUUID();
  const token = randomToken();
  await context.transaction(async ({ db }) => {
    const userId = await prove(db);
    // Unannounced: told by its socket, the device would sign out just as it is signing in.
    await db.deleteFrom('sessions').where('id', 'in', sessionOf(db, replacedToken)).execute();
    await db.insertInto('sessions').values({ id: sessionId, userId, createdAt: now }).execute();
    await storeToken(db, sessionId, token, now);
  });
  return grant(context, sessionId, token);
}

export async function refreshSession(
  context: Context,
  token: string,
  attemptId?: string,
): Promise<FullGrant> {
  const now = context.clock.now();
  const hash = sha256(token);
  // Derived, not drawn, so that a repeat gets the same successor though only hashes are stored.
  const successor = sign(context.secrets.refreshTokens, token);
  // Kept beside the spent token, under a hash that no token has.
  const attempt = attemptId && `${hash} ${sha256(attemptId)}`;

  const sessionId = await context.transaction(async ({ db }) => {
    // The session is locked first, as deleting one does, or the two could deadlock.
    await db
      .selectFrom('sessions')
      .select('id')
      .where('id', 'in', sessionOf(db, token))
      .forUpdate()
      .execute();
    const stored = await findToken(db, hash, now);
    if (!stored) return undefined;

    if (stored.usedAt === null) {
      await db.updateTable('refreshTokens').set({ usedAt: now }).where('hash', '=', hash).execute();
      await storeToken(db, stored.sessionId, successor, now);
    } else if (now.getTime() - Date.parse(stored.usedAt) > REPEAT_GRACE_MS) {
      const wasReplyLost =
        attempt &&
        (await findToken(db, attempt, now)) &&
        (await findToken(db, sha256(successor), now))?.usedAt === null;
      if (wasReplyLost) return stored.sessionId;
      await endSession(db, token);
      return undefined;
    }
    if (attempt) {
      await db
        .insertInto('refreshTokens')
        .values({ ...stored, hash: attempt, usedAt: now })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    }
    return stored.sessionId;
  });
  if (!sessionId) throw signInNeeded();
  return grant(context, sessionId, successor);
}

export async function endSession(db: Db, token: string): Promise<void> {
  const ended = await db
    .deleteFrom('sessions')
    .where('id', 'in', sessionOf(db, token))
    .returning('userId')
    .execute();
  await publish(
    db,
    'account',
    ended.map(({ userId }) => userId),
  );
}

export async function endSessionsOf(db: Db, userId: string, exceptId = ''): Promise<void> {
  await db
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('id', '!=', exceptId)
    .execute();
  await publish(db, 'account', [userId]);
}

function sessionOf(
  db: Db,
  token: string,
): SelectQueryBuilder<Tables, 'refreshTokens', { sessionId: string }> {
  return db.selectFrom('refreshTokens').select('sessionId').where('hash', '=', sha256(token));
}
