import type { Route, RouteReply } from '@leads/contract/api/route';
import { cancellable } from './cancellation';
import { ApiError, hasCode, localError } from './errors';
import { send, TIMEOUT_MS, type CallOptions } from './transport';

export interface Api {
  /** `api.call(searchRoutes.search, { body, signal })`. Rejects with an `ApiError`. */
  call<R extends Route>(route: R, options: CallOptions<R>): Promise<RouteReply<R>>;
  /** The same for work that nobody waits for, whose slowness is not announced. */
  background: Api['call'];
  /** The token in use, which may have expired. */
  accessToken(): Promise<string>;
  /** Gets a new access token, and with it the account as it stands now. */
  renew(): Promise<string>;
}

interface ApiOptions {
  accessToken?: string;
  fetchAccessToken(): Promise<string>;
  onFailure(error: ApiError): void;
  /** Cancels every request, so that none is answered after its user has gone. */
  closed: AbortSignal;
}

export function createApi({ accessToken, fetchAccessToken, onFailure, closed }: ApiOptions): Api {
  let token = accessToken;
  let renewal: Promise<string> | undefined;
  /** Counted, since two tokens issued in one second are the same text. */
  let renewals = 0;

  function renew(): Promise<string> {
    renewal ??= fetchAccessToken()
      .then((fresh) => {
        renewals += 1;
        return (token = fresh);
      })
      .finally(() => (renewal = undefined));
    return renewal;
  }

  async function sendSignedIn<R extends Route>(
    route: R,
    options: CallOptions<R>,
  ): Promise<RouteReply<R>> {
    const used = token ?? (await renew());
    const renewalsBefore = renewals;
    try {
      return await send(route, options, used);
    } catch (error) {
      if (!hasCode(error, 'unauthenticated')) throw error;
      // A slow refusal can arrive after another request has already renewed the token.
      return send(route, options, token && renewals > renewalsBefore ? token : await renew());
    }
  }

  function report(error: unknown): void {
    if (error instanceof ApiError && !closed.aborted) onFailure(error);
  }

  async function reported<T>(work: Promise<T>): Promise<T> {
    // The user hears of the first timeout, since the attempts after it take 20 seconds more.
    const slow = setTimeout(() => report(localError('timeout')), TIMEOUT_MS);
    try {
      return await work;
    } catch (error) {
      report(error);
      throw error;
    } finally {
      clearTimeout(slow);
    }
  }

  const request: Api['call'] = (route, options) =>
    cancellable([closed, options.signal], (signal) => sendSignedIn(route, { ...options, signal }));

  return {
    call: (route, options) => reported(request(route, options)),
    background: (route, options) =>
      request(route, options).catch((error: unknown) => {
        if (!hasCode(error, 'timeout')) report(error);
        throw error;
      }),
    accessToken: async () => token ?? reported(renew()),
    renew: () => reported(renew()),
  };
}
