import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import type { IncomingMessage } from 'node:http';

const REQUESTS = 'http.server.request.start';
const MILLISECONDS_FOR_A_REQUEST = 10;
/** However busy the server is, an import keeps a third of its speed. */
const MOST_REST_FOR_WORK = 2;

/**
 * Does `work`, and counts the requests of users that this process takes meanwhile.
 * @returns For how many milliseconds to leave the cores to them.
 */
export async function restEarnedBy(work: () => Promise<void>): Promise<number> {
  let requests = 0;
  const count = (message: unknown): void => {
    const { request } = message as { request: IncomingMessage };
    if (!request.url?.includes('/operator/')) requests += 1;
  };
  const start = performance.now();
  subscribe(REQUESTS, count);
  try {
    await work();
  } finally {
    unsubscribe(REQUESTS, count);
  }
  const worked = performance.now() - start;
  return Math.min(requests * MILLISECONDS_FOR_A_REQUEST, worked * MOST_REST_FOR_WORK);
}
