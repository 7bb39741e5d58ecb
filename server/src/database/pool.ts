/** The part of `pg`'s pool that Kysely and the job queue use, and that both databases offer. */
export interface Pool {
  connect(): Promise<Connection>;
  end(): Promise<void>;
}

export interface Listener {
  onPayload(payload: string): void;
  /** The connection was lost for a while, and with it whatever was sent meanwhile. */
  onGap(): void;
}

/** One database session for as long as it lasts, and with it its advisory locks. */
export interface Session {
  query: Connection['query'];
  /** Aborts once the session has ended, for whatever reason. */
  ended: AbortSignal;
  end(): Promise<void>;
}

export interface ListeningPool extends Pool {
  openSession(): Promise<Session>;
  /** Hears NOTIFY on a channel until the pool ends. Resolves once it is listening. */
  listen(channel: string, listener: Listener): Promise<void>;
}

export interface Connection {
  /** Without parameters, `text` may hold several statements. */
  query(text: string, parameters?: unknown[]): Promise<QueryResult>;
  release(): void;
}

export interface QueryResult {
  command?: string;
  rowCount?: number | null;
  rows: unknown[];
}

export async function queryOnce(
  pool: Pick<Pool, 'connect'>,
  ...query: Parameters<Connection['query']>
): Promise<QueryResult> {
  const connection = await pool.connect();
  try {
    return await connection.query(...query);
  } catch (error) {
    // pg-boss sends BEGIN…COMMIT as one text, and a failure would leave that open.
    await connection.query('rollback').catch(() => undefined);
    throw error;
  } finally {
    connection.release();
  }
}

const INT8 = 20;
const DATE = 1082;
const TIMESTAMPTZ = 1184;

/** Counts are numbers, and a calendar date never passes through a time zone. */
export const typeParsers: Record<number, (text: string) => unknown> = {
  [INT8]: Number,
  [DATE]: String,
  [TIMESTAMPTZ]: (text) => new Date(text).toISOString(),
};
