import {
  closeCodes,
  HEARTBEAT_SECONDS,
  SYNC_PATH,
  syncMessage,
  type SyncMessage,
} from '@leads/contract/sync/messages';
import { serverAddress } from '../platform/server-address';
import type { Api } from './client';

const FIRST_PAUSE_MS = 1000;
const LONGEST_PAUSE_MS = 30_000;
/** A phone that loses its signal is told nothing, so two missed heartbeats end the connection. */
const LONGEST_SILENCE_MS = 2.4 * HEARTBEAT_SECONDS * 1000;
const refusals: number[] = Object.values(closeCodes);

export interface Socket {
  /** Cuts short the pause before the next attempt. */
  wake(): void;
  close(): void;
}

/** Stays connected until closed. */
export function openSocket(api: Api, onMessage: (message: SyncMessage) => void): Socket {
  let isOpen = true;
  let failures = 0;
  let hangUp: (() => void) | undefined;
  let endPause: (() => void) | undefined;

  /** Resolves when the connection ends, to the server's reason if it gave one. */
  function listen(accessToken: string): Promise<number | undefined> {
    return new Promise((resolve) => {
      const socket = new WebSocket(serverAddress().replace(/^http/, 'ws') + SYNC_PATH);
      let watchdog = setTimeout(end, LONGEST_SILENCE_MS);

      function end(code?: number): void {
        clearTimeout(watchdog);
        socket.onopen = socket.onmessage = socket.onclose = null;
        socket.close();
        resolve(code);
      }

      hangUp = end;
      socket.onopen = () => socket.send(JSON.stringify({ accessToken }));
      socket.onclose = ({ code }) => end(code);
      socket.onmessage = ({ data }) => {
        failures = 0;
        clearTimeout(watchdog);
        watchdog = setTimeout(end, LONGEST_SILENCE_MS);
        // A newer server may have topics that this app does not know.
        const message = syncMessage.safeParse(JSON.parse(String(data))).data;
        if (message) onMessage(message);
      };
    });
  }

  async function connect(): Promise<void> {
    const accessToken = await api.accessToken();
    const code = isOpen ? await listen(accessToken) : undefined;
    // This replaces an expired token, and ends the session if the sign-in or subscription has.
    if (code && refusals.includes(code)) await api.renew();
  }

  function pause(): Promise<void> {
    const longest = Math.min(LONGEST_PAUSE_MS, FIRST_PAUSE_MS * 2 ** failures++);
    return new Promise((resolve) => {
      // Jitter keeps every client from returning at once after an outage.
      const timer = setTimeout(resolve, (longest * (1 + Math.random())) / 2);
      endPause = () => {
        clearTimeout(timer);
        resolve();
      };
    });
  }

  async function run(): Promise<void> {
    while (isOpen) {
      await connect().catch(() => undefined);
      if (isOpen) await pause();
    }
  }

  void run();
  return {
    wake: () => endPause?.(),
    close() {
      isOpen = false;
      hangUp?.();
      endPause?.();
    },
  };
}
