import { randomInt } from 'node:crypto';
import getPort from 'get-port';

/** Below those that the system gives to outgoing connections, one of which could take it first. */
export function freePort(): Promise<number> {
  const port = Array.from({ length: 20 }, () => randomInt(12_000, 32_000));
  return getPort({ host: '127.0.0.1', port });
}
