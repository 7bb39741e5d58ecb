import type { Account } from '@leads/contract/accounts/account';
import { errorReply } from '@leads/contract/api/errors';
import { API_PREFIX } from '@leads/contract/api/route';
import type { ParsedInput, Route, RouteReply } from '@leads/contract/api/route';
import type { FastifyInstance, FastifyReply, FastifyRequest, FastifySchema } from 'fastify';
import { z } from 'zod';

type Caller<R extends Route> = R extends { access: 'public' | 'operator' }
  ? unknown
  : { user: Account; sessionId: string };

export type HandlerInput<R extends Route> = ParsedInput<R> &
  Caller<R> & { request: FastifyRequest; reply: FastifyReply };

/** A download's handler returns the stream or text to send. */
type HandlerOutput<R extends Route> = R extends { download: string }
  ? unknown
  : R extends { reply: z.ZodType }
    ? RouteReply<R>
    : unknown;

/** Serves a route of the contract, which validates its input and output and describes it. */
export type Handle = <R extends Route>(
  route: R,
  handler: (input: HandlerInput<R>) => Promise<HandlerOutput<R>>,
) => void;

function successSchema({ reply, download }: Route): object {
  if (reply) return { 200: reply };
  if (download) return { 200: { content: { [download]: { schema: z.any() } } } };
  return { 204: z.undefined() };
}

function schemaOf(route: Route): FastifySchema {
  const { summary, access, params, query, body, upload } = route;
  return {
    summary,
    security: access === 'public' ? [] : [{ [access === 'operator' ? 'operator' : 'user']: [] }],
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    ...(upload && { description: `The body is the file itself, as ${upload}.` }),
    response: { ...successSchema(route), default: errorReply },
  };
}

export function createHandle(app: FastifyInstance): Handle {
  return (route, handler) => {
    app.route({
      method: route.method,
      url: API_PREFIX + route.path.replace(/\{(\w+)\}/g, ':$1'),
      config: { access: route.access },
      schema: schemaOf(route),
      async handler(request, reply) {
        const { params, query, body, signedIn } = request;
        const caller = { user: signedIn?.account, sessionId: signedIn?.sessionId };
        reply.header('cache-control', 'no-store');
        const input = { params, query, body, ...caller, request, reply };
        const output = await handler(input as HandlerInput<typeof route>);
        return route.reply || route.download ? output : reply.code(204).send();
      },
    });
  };
}
