import { subtle, type webcrypto } from 'node:crypto';
import type { Account } from '@leads/contract/accounts/account';
import { addSeconds } from 'date-fns/addSeconds';
import { jwtVerify, SignJWT } from 'jose';
import type { Context } from '../context';
import { Refusal } from '../refusal';
import { findSessionAccount } from './accounts';

export const ACCESS_TOKEN_SECONDS = 15 * 60;

export interface SignedIn {
  sessionId: string;
  account: Account;
}

export function signInNeeded(): Refusal {
  return new Refusal('unauthenticated', 'Sign in to continue');
}

const keys = new WeakMap<Context['secrets'], webcrypto.CryptoKey>();

/** Importing a key takes longer than checking a token with it. */
async function keyOf({ secrets }: Context): Promise<webcrypto.CryptoKey> {
  const algorithm = { name: 'HMAC', hash: 'SHA-256' };
  const key =
    keys.get(secrets) ??
    (await subtle.importKey('raw', Buffer.from(secrets.accessTokens), algorithm, false, [
      'sign',
      'verify',
    ]));
  keys.set(secrets, key);
  return key;
}

export async function issueAccessToken(context: Context, signedIn: SignedIn): Promise<string> {
  const { id, teamId, subscriptionStatus } = signedIn.account;
  const now = context.clock.now();
  return new SignJWT({ sid: signedIn.sessionId, teamId, subscriptionStatus })
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(id)
    .setIssuedAt(now)
    .setExpirationTime(addSeconds(now, ACCESS_TOKEN_SECONDS))
    .sign(await keyOf(context));
}

/** The account is read afresh, so a lapse or a sign-out holds before the token expires. */
export async function authenticate(context: Context, accessToken: string): Promise<SignedIn> {
  const { db, clock } = context;
  const verified = await jwtVerify<{ sid: string }>(accessToken, await keyOf(context), {
    algorithms: ['HS256'],
    currentDate: clock.now(),
  }).catch(() => undefined);
  const account = verified && (await findSessionAccount(db, verified.payload.sid));
  if (!account) throw signInNeeded();
  return { sessionId: verified.payload.sid, account };
}
