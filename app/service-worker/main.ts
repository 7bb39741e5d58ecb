import { matchPrecache, precacheAndRoute, type PrecacheEntry } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';

declare const self: ServiceWorkerGlobalScope;
/** Every file of the web export, which the build writes in. Nothing else is ever stored here. */
declare const RELEASE_FILES: PrecacheEntry[];

/** How long a weak signal may hold up a launch. */
const PATIENCE_MS = 1000;

/** The server's page comes first, so that a new release is used at once. */
async function openApp({ request }: { request: Request }): Promise<Response> {
  const fresh = fetch(request);
  const prompt = await Promise.race([
    fresh.catch(() => undefined),
    new Promise<undefined>((resolve) => setTimeout(resolve, PATIENCE_MS)),
  ]);
  if (prompt && prompt.status < 500) return prompt;
  return (await matchPrecache('/index.html')) ?? fresh;
}

registerRoute(new NavigationRoute(openApp, { denylist: [/^\/(api|assets)\//, /^\/healthz/] }));
precacheAndRoute(RELEASE_FILES);

self.addEventListener('install', () => void self.skipWaiting());
self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));
