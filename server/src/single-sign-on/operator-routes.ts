import {
  singleSignOnOperatorRoutes as routes,
  type ProviderSummary,
} from '@leads/contract/single-sign-on/operator-routes';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../context';
import type { Handle } from '../http/handle';
import { publicAddress } from '../http/public-address';
import { redirectUri } from './flow';
import { findProvider, listDomains, setProvider } from './providers';

export function serveSingleSignOnOperations(handle: Handle, context: Context): void {
  const { db } = context;

  async function summarise(teamId: string, request: FastifyRequest): Promise<ProviderSummary> {
    const { issuer, clientId } = await findProvider(db, teamId);
    return {
      issuer,
      clientId,
      domains: await listDomains(db, teamId),
      redirectUri: redirectUri({ origin: publicAddress(context, request), teamId }),
    };
  }

  handle(routes.set, async ({ params, body, request }) => {
    await setProvider(context, params.id, body);
    return summarise(params.id, request);
  });

  handle(routes.get, ({ params, request }) => summarise(params.id, request));

  handle(routes.remove, async ({ params }) => {
    const { teamId } = await findProvider(db, params.id);
    await db.deleteFrom('ssoProviders').where('teamId', '=', teamId).execute();
  });
}
