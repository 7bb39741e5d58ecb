import { singleSignOnRoutes as routes } from '@leads/contract/single-sign-on/routes';
import { countAttempt, networkOf, type AttemptLimit } from '../accounts/attempts';
import { signInDevice } from '../accounts/grants';
import type { Context } from '../context';
import type { Handle } from '../http/handle';
import { publicAddress } from '../http/public-address';
import { continueFlow, finishFlow, startFlow } from './flow';

/** Each start costs a row and a request to a provider. A whole office may share the address. */
const startsFromANetwork: AttemptLimit = { of: 'company sign-ins', attempts: 300, minutes: 15 };

export function serveSingleSignOn(handle: Handle, context: Context): void {
  handle(routes.start, async ({ body, request }) => {
    await countAttempt(context, startsFromANetwork, networkOf(request.ip));
    return startFlow(context, { ...body, origin: publicAddress(context, request) });
  });

  handle(routes.callback, async ({ params, query: { state = '' }, request, reply }) => {
    const origin = publicAddress(context, request);
    const { search } = new URL(request.url, origin);
    const next = await continueFlow(context, { origin, teamId: params.id, state, search });
    return reply.redirect(next, 303);
  });

  handle(routes.finish, (exchange) =>
    signInDevice(context, exchange, finishFlow(context, exchange.body)),
  );
}
