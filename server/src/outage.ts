import { setTimeout } from 'node:timers/promises';

/** Something that the server depends on is away for now. */
export class Outage extends Error {}

const NETWORK =
  /^(ECONN(REFUSED|RESET|ABORTED)|ETIMEDOUT|EPIPE|E(HOST|NET)(UNREACH|DOWN)|ENOTFOUND|EAI_AGAIN)$/;
/** Postgres's classes for a lost connection, exhausted resources and a shutdown. */
const DATABASE = /^(08|53|57P)\w{2,3}$/;
const DISK = /^(EIO|EROFS|ESTALE|EMFILE)$/;
/** The last two are Postgres's "disk full" and "read only". */
const NO_ROOM = /^(ENOSPC|EDQUOT|EFBIG|53100|25006)$/;
/** `pg` gives these no code. */
const DRIVER = /^(Connection terminated|timeout exceeded when trying|Client .* is not queryable)/;

interface Failure {
  name?: string;
  code?: unknown;
  message?: string;
  cause?: unknown;
  /** On every error of the S3 client. */
  $metadata?: { httpStatusCode?: number };
}

function anyCause(error: unknown, matches: (failure: Failure) => boolean): boolean {
  if (typeof error !== 'object' || error === null) return false;
  return matches(error) || anyCause((error as Failure).cause, matches);
}

export function isOutOfSpace(error: unknown): boolean {
  return anyCause(error, ({ code }) => NO_ROOM.test(String(code)));
}

/** Whether the fault lies with the database, the document store or the disk, and not the work. */
export function isOutage(error: unknown): boolean {
  return anyCause(
    error,
    (failure) =>
      failure instanceof Outage ||
      [NETWORK, DATABASE, DISK, NO_ROOM].some((codes) => codes.test(String(failure.code))) ||
      failure.name === 'TimeoutError' ||
      DRIVER.test(failure.message ?? '') ||
      (failure.$metadata !== undefined && failure.$metadata.httpStatusCode !== 404),
  );
}

const OUTLAST_SECONDS = 15 * 60;

/** For recording what has happened outside and cannot be undone: keeps trying through an outage. */
export async function outlastOutage<T>(work: () => Promise<T>): Promise<T> {
  for (let attempt = 1; ; attempt += 1) {
    try {
      return await work();
    } catch (error) {
      if (!isOutage(error) || attempt === OUTLAST_SECONDS) throw error;
      await setTimeout(1000);
    }
  }
}
