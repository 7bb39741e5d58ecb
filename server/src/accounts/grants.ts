import type { Grant, SigningInDevice } from '@leads/contract/accounts/routes';
import { API_PREFIX } from '@leads/contract/api/route';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Context } from '../context';
import { endSession, REFRESH_TOKEN_DAYS, refreshSession, startSession } from './sessions';
import type { FullGrant, Proof } from './sessions';

const COOKIE = 'leads_refresh';

interface Exchange<Body = { refreshToken?: string; attemptId?: string }> {
  body: Body;
  request: FastifyRequest;
  reply: FastifyReply;
}

function cookieOptions({ settings }: Context): Parameters<FastifyReply['setCookie']>[2] {
  return {
    path: `${API_PREFIX}/auth`,
    httpOnly: true,
    sameSite: 'strict',
    secure: settings.publicUrl?.startsWith('https:') || 'auto',
  };
}

function heldToken({ body, request }: Exchange): string {
  return body.refreshToken ?? request.cookies[COOKIE] ?? '';
}

function inCookie(
  context: Context,
  { refreshToken, ...rest }: FullGrant,
  reply: FastifyReply,
): Grant {
  const maxAge = REFRESH_TOKEN_DAYS * 86_400;
  reply.setCookie(COOKIE, refreshToken, { ...cookieOptions(context), maxAge });
  return rest;
}

/** Signs a device in, in place of whoever was signed in on it. */
export async function signInDevice(
  context: Context,
  exchange: Exchange<SigningInDevice>,
  prove: Proof,
): Promise<Grant> {
  const grant = await startSession(context, prove, heldToken(exchange));
  return exchange.body.refreshTokenIn === 'body' ? grant : inCookie(context, grant, exchange.reply);
}

export async function refreshDevice(context: Context, exchange: Exchange): Promise<Grant> {
  const grant = await refreshSession(context, heldToken(exchange), exchange.body.attemptId);
  return exchange.body.refreshToken ? grant : inCookie(context, grant, exchange.reply);
}

export async function signOutDevice(context: Context, exchange: Exchange): Promise<void> {
  await endSession(context.db, heldToken(exchange));
  exchange.reply.clearCookie(COOKIE, cookieOptions(context));
}
