import { closeCodes, type SyncMessage } from '@leads/contract/sync/messages';
import type { WebSocket } from 'ws';
import type { SignedIn } from '../accounts/access-tokens';
import { findSessionAccount } from '../accounts/accounts';
import type { Context } from '../context';
import { CHANNEL, type Change } from './publish';

interface Client {
  socket: WebSocket;
  sessionId: string;
  hasAnswered: boolean;
}

export interface Hub {
  join(socket: WebSocket, signedIn: SignedIn): Promise<void>;
  /** Shows each client that we are here, and drops those that have not shown that they are. */
  beat(): void;
}

/** A client this far behind has stopped reading. It refetches everything when it reconnects. */
const MAX_BUFFERED_BYTES = 64 * 1024;

/** The sockets of this process, by user. */
export function createHub({ db, listen, metrics }: Context): Hub {
  const clients = new Map<string, Set<Client>>();
  const everyone = (): Client[] => [...clients.values()].flatMap((set) => [...set]);

  function drop({ socket }: Client): void {
    metrics.droppedSockets.inc();
    socket.terminate();
  }

  function send(client: Client, message: SyncMessage): void {
    const { socket } = client;
    if (socket.readyState !== socket.OPEN) return;
    if (socket.bufferedAmount > MAX_BUFFERED_BYTES) drop(client);
    else socket.send(JSON.stringify(message));
  }

  /** Sends only to a client that is still signed in and subscribed, and closes any other. */
  async function sendIfEntitled(client: Client, message: SyncMessage): Promise<void> {
    try {
      const account = await findSessionAccount(db, client.sessionId);
      if (!account) client.socket.close(closeCodes.unauthenticated);
      else if (account.subscriptionStatus === 'active') send(client, message);
      else client.socket.close(closeCodes.subscription_lapsed);
    } catch {
      client.socket.terminate();
    }
  }

  function onPayload(payload: string): void {
    const { topic, userIds } = JSON.parse(payload) as Change;
    for (const client of userIds.flatMap((userId) => [...(clients.get(userId) ?? [])])) {
      if (topic === 'account') void sendIfEntitled(client, { type: 'changed', topic });
      else send(client, { type: 'changed', topic });
    }
  }

  function onGap(): void {
    for (const client of everyone()) void sendIfEntitled(client, { type: 'ready' });
  }

  let listening: Promise<void> | undefined;

  return {
    async join(socket, { sessionId, account }) {
      listening ??= listen(CHANNEL, { onPayload, onGap }).catch((error: unknown) => {
        listening = undefined;
        throw error;
      });
      await listening;
      if (socket.readyState !== socket.OPEN) return;

      const client: Client = { socket, sessionId, hasAnswered: true };
      const own = clients.get(account.id) ?? new Set();
      clients.set(account.id, own.add(client));
      metrics.sockets.inc();
      socket.on('pong', () => (client.hasAnswered = true));
      socket.on('close', () => {
        metrics.sockets.dec();
        own.delete(client);
        if (own.size === 0) clients.delete(account.id);
      });
      await sendIfEntitled(client, { type: 'ready' });
    },

    beat() {
      for (const client of everyone()) {
        if (!client.hasAnswered) drop(client);
        client.hasAnswered = false;
        client.socket.ping();
        send(client, { type: 'heartbeat' });
      }
    },
  };
}
