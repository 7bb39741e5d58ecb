import { createHash, createHmac, randomBytes, timingSafeEqual } from 'node:crypto';
import type { Db } from './database/schema';

const names = [
  'accessTokens',
  'refreshTokens',
  'passwordLinks',
  'signedUrls',
  'operatorKey',
] as const;

export type Secrets = Record<(typeof names)[number], string>;

export function randomToken(): string {
  return randomBytes(32).toString('base64url');
}

export function sha256(text: string): string {
  return createHash('sha256').update(text).digest('base64url');
}

export function sign(secret: string, text: string): string {
  return createHmac('sha256', secret).update(text).digest('base64url');
}

/** Takes the same time wherever the two differ. */
export function isSameSecret(a: string, b: string): boolean {
  return timingSafeEqual(Buffer.from(sha256(a)), Buffer.from(sha256(b)));
}

/** Made at first start and kept in the database, so that every process agrees on them. */
export async function loadSecrets(db: Db): Promise<Secrets> {
  await db
    .insertInto('secrets')
    .values(names.map((name) => ({ name, value: randomToken() })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const rows = await db.selectFrom('secrets').selectAll().execute();
  return Object.fromEntries(rows.map(({ name, value }) => [name, value])) as Secrets;
}
