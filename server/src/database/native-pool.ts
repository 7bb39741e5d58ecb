import pg from 'pg';
import type { Logger } from 'pino';
import { typeParsers, type Pool } from './pool';

export function createNativePool(connectionString: string, log: Logger): Pool {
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
  return pool;
}
