import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import type { IncomingMessage, ServerResponse } from 'node:http';

const REQUESTS = 'http.server.request.start';
/** However busy the server is, an import keeps a quarter of its speed. */
const REST_FOR_WAITING = 3;

/**
 * Does `work`, and adds up how long users wait meanwhile for this process's replies. Slow replies
 * therefore earn more rest than quick ones.
 * @returns For how many milliseconds to leave the cores to them.
 */
export async function restEarnedBy(work: () => Promise<void>): Promise<number> {
  const waits: { from: number; to?: number }[] = [];
  const note = (message: unknown): void => {
    const { request, response } = message as { request: IncomingMessage; response: ServerResponse };
    if (request.url?.includes('/operator/')) return;
    const wait: (typeof waits)[number] = { from: performance.now() };
    waits.push(wait);
    response.once('close', () => (wait.to = performance.now()));
  };
  const start = performance.now();
  subscribe(REQUESTS, note);
  try {
    await work();
  } finally {
    unsubscribe(REQUESTS, note);
  }
  const end = performance.now();
  const waited = waits.reduce((sum, { from, to = end }) => sum + to - from, 0);
  return Math.min(waited, end - start) * REST_FOR_WAITING;
}
