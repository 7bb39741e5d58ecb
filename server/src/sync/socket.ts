import { once } from 'node:events';
import websocket from '@fastify/websocket';
import { closeCodes, greeting, HEARTBEAT_SECONDS, SYNC_PATH } from '@leads/contract/sync/messages';
import type { FastifyInstance } from 'fastify';
import type { WebSocket } from 'ws';
import { authenticate, signInNeeded } from '../accounts/access-tokens';
import type { Context } from '../context';
import { unlisted } from '../http/access';
import { isOutage } from '../outage';
import { Refusal } from '../refusal';
import { createHub } from './hub';

const GREETING_TIMEOUT_MS = 10_000;

async function readAccessToken(socket: WebSocket): Promise<string> {
  try {
    const signal = AbortSignal.timeout(GREETING_TIMEOUT_MS);
    const [message] = await once(socket, 'message', { signal });
    return greeting.parse(JSON.parse(String(message))).accessToken;
  } catch {
    throw signInNeeded();
  }
}

/** The socket says only which of a user's own queries to refetch. It never carries their rows. */
export async function serveSync(app: FastifyInstance, context: Context): Promise<void> {
  await app.register(websocket, { options: { maxPayload: 4096 } });
  const hub = createHub(context);
  const heartbeat = setInterval(hub.beat, HEARTBEAT_SECONDS * 1000).unref();
  app.addHook('preClose', async () => {
    clearInterval(heartbeat);
    // A polite close would wait half a minute for each phone that has lost its signal.
    for (const socket of app.websocketServer.clients) socket.terminate();
  });

  app.get(SYNC_PATH, { ...unlisted, websocket: true }, async (socket) => {
    try {
      await hub.join(socket, await authenticate(context, await readAccessToken(socket)));
    } catch (error) {
      if (error instanceof Refusal) socket.close(closeCodes.unauthenticated);
      else if (isOutage(error)) socket.terminate();
      else throw error;
    }
  });
}
