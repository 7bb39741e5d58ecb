import type { Readable } from 'node:stream';
import { errorReply } from '@leads/contract/api/errors';
import { routePath, type Route, type RouteInput, type RouteReply } from '@leads/contract/api/route';
import { ofetch } from 'ofetch';
import { Refusal } from '../refusal';

type Input<R extends Route> = RouteInput<R> &
  (R extends { upload: string } ? { file: Readable } : unknown);

export interface ApiClient {
  /** Throws the server's `Refusal` as one. */
  call: <R extends Route>(route: R, input: Input<R>) => Promise<RouteReply<R>>;
}

interface AnyInput {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: object;
  file?: Readable;
}

export function createApiClient(url: string, bearer: string): ApiClient {
  return {
    async call(route, input) {
      const { params, query, body, file } = input as AnyInput;
      const response = await ofetch
        .raw(url + routePath(route, params), {
          method: route.method,
          headers: {
            authorization: `Bearer ${bearer}`,
            ...(route.upload && { 'content-type': route.upload }),
          },
          query,
          body: file ?? body,
          // With any other value, fetch keeps a copy of an upload in case it must send it again.
          redirect: 'error',
          ignoreResponseError: true,
        })
        .catch(() => {
          throw new Refusal('internal', `The server at ${url} does not answer`);
        });
      if (response.ok) return response._data as RouteReply<typeof route>;

      const { data: error } = errorReply.safeParse(response._data);
      throw new Refusal(
        error?.code ?? 'internal',
        error?.message ?? `${url} answered ${response.status}`,
      );
    },
  };
}
