import { setTimeout } from 'node:timers/promises';
import pg from 'pg';
import type { Logger } from 'pino';
import { typeParsers, type Listener, type ListeningPool } from './pool';

export function createNativePool(connectionString: string, log: Logger): ListeningPool {
  const types = new pg.TypeOverrides();
  for (const [oid, parse] of Object.entries(typeParsers)) types.setTypeParser(Number(oid), parse);

  const pool = new pg.Pool({
    connectionString,
    types,
    max: 12,
    connectionTimeoutMillis: 10_000,
    // Compiling a plan takes longer than any of our queries.
    options: '-c jit=off',
  });
  // A dropped connection emits an error, which would end the process if nothing listened.
  pool.on('connect', (client) => client.on('error', () => undefined));
  pool.on('error', (err) => log.warn({ err }, 'Lost an idle database connection'));

  const listening = new Set<pg.PoolClient>();

  async function listen(channel: string, listener: Listener): Promise<void> {
    const client = await pool.connect();
    listening.add(client);
    client.on('notification', ({ payload }) => listener.onPayload(payload ?? ''));
    client.once('end', () => {
      if (!listening.delete(client)) return;
      client.release(true);
      void resume(channel, listener);
    });
    await client.query(`listen ${client.escapeIdentifier(channel)}`);
  }

  async function resume(channel: string, listener: Listener): Promise<void> {
    while (!pool.ending) {
      try {
        await listen(channel, listener);
        return listener.onGap();
      } catch {
        await setTimeout(1000, undefined, { ref: false });
      }
    }
  }

  return {
    listen,
    connect: () => pool.connect(),
    end() {
      for (const client of listening) client.release(true);
      listening.clear();
      return pool.end();
    },
  };
}
