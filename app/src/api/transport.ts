import { errorReply } from '@leads/contract/api/errors';
import { routePath, type Route, type RouteInput, type RouteReply } from '@leads/contract/api/route';
import { ofetch } from 'ofetch';
import { serverAddress } from '../platform/server-address';
import { cancellable } from './cancellation';
import { ApiError, hasCode, localError } from './errors';

export const TIMEOUT_MS = 10_000;
const FILE_TIMEOUT_MS = 60_000;
const BACKOFF_MS = [500, 1500];
const GATEWAY_STATUSES = [502, 503, 504];

export type CallOptions<R extends Route> = RouteInput<R> & { signal?: AbortSignal };

interface Request {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: Record<string, unknown>;
  signal?: AbortSignal;
}

/** Makes one request, and repeats it while the server is slow or out of reach. */
export async function send<R extends Route>(
  route: R,
  options: CallOptions<R>,
  accessToken?: string,
): Promise<RouteReply<R>> {
  const request = options as Request;
  const run = (): Promise<RouteReply<R>> =>
    attempt(route, request, accessToken) as Promise<RouteReply<R>>;

  for (const backoff of BACKOFF_MS) {
    try {
      return await run();
    } catch (error) {
      if (!hasCode(error, 'timeout', 'unreachable')) throw error;
    }
    // Jitter keeps every client from returning at once after an outage.
    const pause = backoff * (0.75 + Math.random() / 2);
    await cancellable([request.signal], () => new Promise((wake) => setTimeout(wake, pause)));
  }
  return run();
}

// ofetch's own timeout is off once it has a signal, and its retries reuse the aborted one.
async function attempt(route: Route, request: Request, accessToken?: string): Promise<unknown> {
  const deadline = new AbortController();
  const timer = setTimeout(() => deadline.abort(), route.download ? FILE_TIMEOUT_MS : TIMEOUT_MS);
  const response = await cancellable([request.signal, deadline.signal], (signal) =>
    ofetch.raw<unknown, 'json' | 'arrayBuffer'>(routePath(route, request.params), {
      baseURL: serverAddress(),
      method: route.method,
      query: request.query,
      body: request.body,
      headers: accessToken ? { authorization: `Bearer ${accessToken}` } : {},
      signal,
      retry: false,
      // Read as text, a file would lose its byte order mark.
      responseType: route.download ? 'arrayBuffer' : undefined,
      ignoreResponseError: true,
    }),
  )
    // ofetch's error is dropped, since it holds the address and the request.
    .catch(() => {
      if (request.signal?.aborted) throw localError('cancelled');
      throw localError(deadline.signal.aborted ? 'timeout' : 'unreachable');
    })
    .finally(() => clearTimeout(timer));

  const type = response.headers.get('content-type') ?? '';
  if (!response.ok) {
    const isUnread = route.download && type.startsWith('application/json');
    const text = isUnread && new TextDecoder().decode(response._data as ArrayBuffer);
    throw failure(response.status, text ? JSON.parse(text) : response._data);
  }
  // A hotel's Wi-Fi answers everything with its own sign-in page.
  if (route.reply && typeof response._data !== 'object') throw localError('unreachable');
  if (route.download && !type.startsWith(route.download)) throw localError('unreachable');
  if (!route.reply && !route.download && response.status !== 204) throw localError('unreachable');
  return response._data;
}

function failure(status: number, body: unknown): ApiError {
  const { data } = errorReply.safeParse(body);
  if (GATEWAY_STATUSES.includes(status)) {
    return data ? new ApiError('unreachable', data.message) : localError('unreachable');
  }
  if (data) return new ApiError(data.code, data.message);
  if (status === 403) return new ApiError('forbidden', 'The server refused that request.');
  return localError('unexpected');
}
