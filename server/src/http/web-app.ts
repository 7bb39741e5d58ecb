import { readdir } from 'node:fs/promises';
import { sep } from 'node:path';
import helmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { distPath } from '../dist-path';
import type { Settings } from '../settings';
import { unlisted } from './access';

export async function addSecurityHeaders(
  app: FastifyInstance,
  { map, sentryDsn }: Settings,
): Promise<void> {
  const sentryOrigins = sentryDsn ? [new URL(sentryDsn).origin] : [];
  await app.register(helmet, {
    // Phones on a LAN use plain HTTP; a proxy that adds TLS adds its own policy.
    strictTransportSecurity: false,
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        connectSrc: ["'self'", ...map.origins, ...sentryOrigins],
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:', 'blob:'],
        baseUri: ["'none'"],
        objectSrc: ["'none'"],
        frameAncestors: ["'self'"],
      },
    },
  });
}

const HASHED_NAME = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/;

const VIEWER_PAGE = /^assets\/.*\/viewer\.\w+\.html$/;
/** The viewer page names its own script by hash, in a policy of its own that adds to this one. */
const VIEWER_POLICY = "sandbox allow-scripts; frame-ancestors 'self'";

/** Serves the web export. Any other address outside the API is a screen of the single page. */
export async function serveWebApp(app: FastifyInstance): Promise<void> {
  const root = distPath('web');
  const entries = await readdir(root, { recursive: true }).catch(() => []);
  const files = new Set(entries.map((entry) => entry.replaceAll(sep, '/')));
  await app.register(fastifyStatic, {
    root,
    serve: false,
    preCompressed: true,
    suppressWarning: true,
  });

  app.get<{ Params: { '*': string } }>('/*', unlisted, (request, reply) => {
    const path = request.params['*'];
    if (VIEWER_PAGE.test(path)) reply.header('content-security-policy', VIEWER_POLICY);
    if (files.has(path) && HASHED_NAME.test(path)) {
      return reply.sendFile(path, { maxAge: '1y', immutable: true });
    }
    if (files.has(path)) return reply.sendFile(path);
    if (/^(api|_expo|assets)\//.test(path)) return reply.callNotFound();
    return reply.sendFile('index.html');
  });
}
