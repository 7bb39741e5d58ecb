import type { Socket } from 'node:net';
import cookie from '@fastify/cookie';
import swagger from '@fastify/swagger';
import { API_PREFIX } from '@leads/contract/api/route';
import { limits } from '@leads/contract/limits';
import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { jsonSchemaTransform, validatorCompiler } from 'fastify-type-provider-zod';
import type { Context } from '../context';
import { resolveOldIds } from '../curation/old-ids';
import { shareFilesAcrossOrigins } from '../documents/cross-origin';
import { serveMonitoring } from '../operations/monitoring';
import { serveAssociations } from '../phones/associations';
import { Refusal } from '../refusal';
import { serveSync } from '../sync/socket';
import { guardRoutes, unlisted } from './access';
import { replyWithError } from './errors';
import { features } from './features';
import { createHandle } from './handle';
import { compileReply } from './replies';
import { addSecurityHeaders, serveWebApp } from './web-app';

async function describeApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Construction Project Leads', version: '1' },
      components: {
        securitySchemes: {
          user: { type: 'http', scheme: 'bearer', description: 'An access token' },
          operator: { type: 'http', scheme: 'bearer', description: 'The operator key' },
        },
      },
    },
  });
  app.get(`${API_PREFIX}/openapi.json`, unlisted, () => app.swagger());
}

/** Shutdown waits for requests under way, but not for connections that are merely open. */
function closePromptly(app: FastifyInstance): void {
  const sockets = new Set<Socket>();
  app.server.on('connection', (socket) => {
    sockets.add(socket.once('close', () => sockets.delete(socket)));
  });
  app.addHook('preClose', async () => {
    // Otherwise a download that ends during shutdown keeps its connection a minute.
    app.server.keepAliveTimeout = 1;
    // Clients connect ahead of need, and Node does not count an unused connection as idle.
    for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
  });
}

function createApp(context: Context): FastifyInstance {
  const app = Fastify({
    loggerInstance: context.log as FastifyBaseLogger,
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: context.settings.trustedProxies,
    bodyLimit: limits.requestBodyBytes,
    routerOptions: { maxParamLength: 2000 },
    frameworkErrors: replyWithError,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(compileReply);
  app.setErrorHandler(replyWithError);
  app.setNotFoundHandler((request, reply) =>
    replyWithError(new Refusal('not_found', 'No such route'), request, reply),
  );
  // Scripts often name JSON on every request, with a body or without.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => (body === '' ? done(null) : parseJson(request, body, done)),
  );
  // An upload's handler streams the body itself.
  app.addContentTypeParser('application/octet-stream', (_request, _body, done) => done(null));

  closePromptly(app);
  return app;
}

/** For a process that only works on jobs. */
export function buildMonitor(context: Context): FastifyInstance {
  const app = createApp(context);
  serveMonitoring(app, context);
  return app;
}

export async function buildApp(context: Context): Promise<FastifyInstance> {
  const app = createApp(context);
  await addSecurityHeaders(app, context.settings);
  await shareFilesAcrossOrigins(app);
  await app.register(cookie);
  await describeApi(app);
  guardRoutes(app, context);
  resolveOldIds(app, context.db);
  serveMonitoring(app, context);

  const handle = createHandle(app);
  for (const serve of features) serve(handle, context);
  await serveSync(app, context);
  serveAssociations(app, context.settings.phoneApps);
  await serveWebApp(app);
  return app;
}
