import { setTimeout } from 'node:timers/promises';
import pLimit from 'p-limit';
import pg from 'pg';
import type { Logger } from 'pino';
import { Outage } from '../outage';
import { typeParsers, type Listener, type ListeningPool, type Session } from './pool';
import { statementName } from './prepared';

const PING_EVERY_MS = 5000;
const SILENCE_MS = 20_000;

const sessionSettings = [
  // Compiling a plan takes longer than any of our queries.
  'jit=off',
  // So does starting workers, and they take their cores from other requests.
  'max_parallel_workers_per_gather=0',
  // With less, the matches of a common word are kept as whole pages, and all their rows rechecked.
  'work_mem=24MB',
  // Frees a vanished machine's locks after 40 s, by when that machine has stopped its own work.
  'tcp_keepalives_idle=10',
  'tcp_keepalives_interval=10',
  'tcp_keepalives_count=3',
  'tcp_user_timeout=40000',
];

/** A cut cable closes no connection, so only a question that gets no answer reveals it. */
async function untilSilent({ query, ended }: Session): Promise<void> {
  for (let hasAnswered = true; hasAnswered;) {
    await setTimeout(PING_EVERY_MS, undefined, { signal: ended });
    hasAnswered = await Promise.race([
      query('select').then(() => true),
      setTimeout(SILENCE_MS, false, { ref: false }),
    ]);
  }
}

export function createNativePool(connectionString: string, log: Logger): ListeningPool {
  const types = new pg.TypeOverrides();
  for (const [oid, parse] of Object.entries(typeParsers)) types.setTypeParser(Number(oid), parse);
  const config: pg.ClientConfig = {
    connectionString,
    types,
    connectionTimeoutMillis: 10_000,
    options: sessionSettings.map((setting) => `-c ${setting}`).join(' '),
  };

  const clients = new Set<pg.Client>();
  function track(client: pg.Client): void {
    clients.add(client.once('end', () => clients.delete(client)));
    // A dropped connection emits an error, which would end the process if nothing listened.
    client.on('error', () => undefined);
  }
  const drop = ({ connection }: pg.Client): void => void connection.stream.destroy();

  // A new connection must plan its statements and map the shared buffers all over again.
  const pool = new pg.Pool({ ...config, max: 12, idleTimeoutMillis: 10 * 60_000 });
  pool.on('connect', (client) => track(client as unknown as pg.Client));
  pool.on('error', (err) => log.warn({ err }, 'Lost an idle database connection'));

  async function openSession(): Promise<Session & { client: pg.Client }> {
    const client = new pg.Client(config);
    const ending = new AbortController();
    track(client.once('end', () => ending.abort(new Outage('The database session has ended'))));
    await client.connect();
    const inTurn = pLimit(1);
    const session: Session = {
      ended: ending.signal,
      query: (text, parameters) => inTurn(() => client.query(text, parameters)),
      end: () => client.end(),
    };
    untilSilent(session).then(
      () => {
        log.warn('The database has gone silent');
        // Queries on the other connections would wait for many minutes.
        clients.forEach(drop);
      },
      () => drop(client),
    );
    return { ...session, client };
  }

  async function listen(channel: string, listener: Listener): Promise<void> {
    const { client, query, ended, end } = await openSession();
    try {
      if (pool.ending) throw new Error('The database is closed');
      client.on('notification', ({ payload }) => listener.onPayload(payload ?? ''));
      await query("set application_name = 'leads listener'");
      await query(`listen ${client.escapeIdentifier(channel)}`);
      ended.throwIfAborted();
    } catch (error) {
      await end();
      throw error;
    }
    ended.addEventListener('abort', () => void resume(channel, listener));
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
    openSession,
    async connect() {
      const client = await pool.connect();
      return {
        query: (text, values) => client.query({ text, values, name: statementName(text) }),
        release: () => client.release(),
      };
    },
    async end() {
      await pool.end();
      await Promise.all([...clients].map((client) => client.end()));
    },
  };
}
