import { Readable } from 'node:stream';
import { errorReply } from '@leads/contract/api/errors';
import { routePath, type Route, type RouteInput, type RouteReply } from '@leads/contract/api/route';
import { ofetch } from 'ofetch';
import { Refusal } from '../refusal';

type Input<R extends Route> = RouteInput<R> &
  (R extends { upload: string } ? { file: Readable } : unknown);

export interface ApiClient {
  /** Throws the server's `Refusal` as one. */
  call: <R extends Route>(route: R, input: Input<R>) => Promise<RouteReply<R>>;
  /** For a route whose reply is a file. */
  download: <R extends Route>(route: R, input: Input<R>) => Promise<Readable>;
}

interface AnyInput {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: object;
  file?: Readable;
}

export function createApiClient(url: string, bearer: string): ApiClient {
  async function send(route: Route, input: AnyInput, responseType?: 'stream'): Promise<unknown> {
    const { params, query, body, file } = input;
    const response = await ofetch
      .raw(url + routePath(route, params), {
        method: route.method,
        headers: {
          authorization: `Bearer ${bearer}`,
          ...(route.upload && { 'content-type': route.upload }),
        },
        query,
        body: file ?? body,
        responseType,
        // With any other value, fetch keeps a copy of an upload in case it must send it again.
        redirect: 'error',
        ignoreResponseError: true,
      })
      .catch(() => {
        throw new Refusal('internal', `The server at ${url} does not answer`);
      });
    if (response.ok) return response._data;

    const reply: unknown = responseType ? await response.json().catch(() => null) : response._data;
    const { data: error } = errorReply.safeParse(reply);
    throw new Refusal(
      error?.code ?? 'internal',
      error?.message ?? `${url} answered ${response.status}`,
    );
  }

  return {
    call: async (route, input) =>
      (await send(route, input as AnyInput)) as RouteReply<typeof route>,
    download: async (route, input) =>
      Readable.from((await send(route, input as AnyInput, 'stream')) as AsyncIterable<Uint8Array>),
  };
}
