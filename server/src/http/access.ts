import { NO_SUBSCRIPTION_MESSAGE } from '@leads/contract/accounts/account';
import type { Access } from '@leads/contract/api/route';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { authenticate, type SignedIn } from '../accounts/access-tokens';
import type { Context } from '../context';
import { Refusal } from '../refusal';
import { isSameSecret } from '../secrets';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }
  interface FastifyRequest {
    signedIn?: SignedIn;
  }
}

/** The options of a route that is open to all, and not part of the API's description. */
export const unlisted = { config: { access: 'public' as const }, schema: { hide: true } };

export function bearerOf({ headers }: FastifyRequest): string {
  return /^Bearer (.+)$/i.exec(headers.authorization ?? '')?.[1] ?? '';
}

/** Closes every route to all but subscribers, unless it says otherwise. */
export function guardRoutes(app: FastifyInstance, context: Context): void {
  app.decorateRequest('signedIn');
  app.addHook('onRequest', async (request) => {
    const { access = 'subscriber' } = request.routeOptions.config;
    if (access === 'public' || request.is404) return;

    const token = bearerOf(request);
    if (access === 'operator') {
      if (isSameSecret(token, context.secrets.operatorKey)) return;
      throw new Refusal('unauthenticated', 'The operator key is missing or wrong');
    }

    request.signedIn = await authenticate(context, token);
    if (access === 'subscriber' && request.signedIn.account.subscriptionStatus !== 'active') {
      throw new Refusal('subscription_lapsed', NO_SUBSCRIPTION_MESSAGE);
    }
  });
}
