import type { FastifyRequest } from 'fastify';
import { localUrl } from '../cli/local-url';
import type { Context } from '../context';

/** Where links lead. Never taken from the Host header, which the caller chooses. */
export function publicAddress({ settings }: Context, { socket }: FastifyRequest): string {
  const { publicUrl, host, port } = settings;
  return publicUrl ?? localUrl({ host, port: socket.localPort ?? port });
}
