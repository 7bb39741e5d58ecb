import cors, { type FastifyCorsOptions } from '@fastify/cors';
import { routePath } from '@leads/contract/api/route';
import { documentRoutes } from '@leads/contract/documents/routes';
import type { FastifyInstance, FastifyRequest } from 'fastify';

const FILE_URL = new RegExp(
  `^${routePath(documentRoutes.file, { id: 'ID' }).replace('ID', '[^/?]+')}\\?`,
);

const openToAll: FastifyCorsOptions = {
  origin: '*',
  methods: ['GET', 'HEAD'],
  allowedHeaders: ['range'],
  exposedHeaders: ['accept-ranges', 'content-range', 'content-length', 'content-encoding'],
  maxAge: 3600,
};

/** A phone's viewer is a page of another origin. Only signed files open to it, and no cookie goes. */
export async function shareFilesAcrossOrigins(app: FastifyInstance): Promise<void> {
  await app.register(cors, {
    delegator: async ({ url }: FastifyRequest) =>
      FILE_URL.test(url) ? openToAll : { origin: false },
  });
}
