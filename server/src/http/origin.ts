import type { FastifyRequest } from 'fastify';
import type { Context } from '../context';

/** Where the web app is, for links in a reply to this request. */
export function originOf({ settings }: Context, request: FastifyRequest): string {
  return settings.publicUrl ?? `${request.protocol}://${request.host}`;
}
