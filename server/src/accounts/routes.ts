import { accountRoutes, type Grant } from '@leads/contract/accounts/routes';
import { API_PREFIX } from '@leads/contract/api/route';
import type { FastifyReply } from 'fastify';
import type { Context } from '../context';
import type { Handle } from '../http/handle';
import { acceptInvitation } from './invitations';
import { checkPassword } from './password-sign-in';
import { endSession, REFRESH_TOKEN_DAYS, refreshSession, startSession } from './sessions';
import type { FullGrant } from './sessions';

const COOKIE = 'leads_refresh';

export function serveAccounts(handle: Handle, context: Context): void {
  const cookieOptions = {
    path: `${API_PREFIX}/auth`,
    httpOnly: true,
    sameSite: 'strict',
    secure: context.settings.publicUrl?.startsWith('https:') || 'auto',
  } as const;

  function deliver(grant: FullGrant, carrier: 'body' | 'cookie', reply: FastifyReply): Grant {
    if (carrier === 'body') return grant;
    const { refreshToken, ...rest } = grant;
    reply.setCookie(COOKIE, refreshToken, {
      ...cookieOptions,
      maxAge: REFRESH_TOKEN_DAYS * 86_400,
    });
    return rest;
  }

  handle(accountRoutes.signIn, async ({ body, request, reply }) => {
    const userId = await checkPassword(context, { ...body, networkAddress: request.ip });
    return deliver(await startSession(context, userId), body.refreshTokenIn, reply);
  });

  handle(accountRoutes.acceptInvitation, async ({ body, reply }) => {
    const userId = await acceptInvitation(context, body);
    return deliver(await startSession(context, userId), body.refreshTokenIn, reply);
  });

  handle(accountRoutes.refresh, async ({ body, request, reply }) => {
    const token = body.refreshToken ?? request.cookies[COOKIE] ?? '';
    const carrier = body.refreshToken === undefined ? 'cookie' : 'body';
    return deliver(await refreshSession(context, token), carrier, reply);
  });

  handle(accountRoutes.signOut, async ({ body, request, reply }) => {
    await endSession(context.db, body.refreshToken ?? request.cookies[COOKIE] ?? '');
    reply.clearCookie(COOKIE, cookieOptions);
  });

  handle(accountRoutes.me, async ({ user }) => user);
}
