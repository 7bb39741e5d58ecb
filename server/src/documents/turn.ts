import type { Selectable } from 'kysely';
import type { Context, Transaction } from '../context';
import type { Db, Tables } from '../database/schema';

export type DocumentRow = Selectable<Tables['documents']>;

/** The document that a job works on, as it was when the job was queued. */
export interface Target {
  id: string;
  revision: number;
  /** Nobody is to be told what the document turns out to say. */
  silent?: boolean;
}

/** Says whether a job's work is still to be done: another run of it may have finished first. */
export type IsDue = (document: DocumentRow) => boolean;

/** Ends a job whose document has been replaced or finished while it was working. */
class Superseded extends Error {}

/** One job's hold on one document. */
export interface Turn {
  context: Context;
  target: Target;
  stopping?: AbortSignal;
  /** A transaction that has the project and the document locked. */
  write<T>(work: (tx: Transaction, document: DocumentRow) => Promise<T>): Promise<T>;
}

function selectTarget(db: Db, { id, revision }: Target) {
  return db
    .selectFrom('documents')
    .selectAll()
    .where((eb) => eb.and({ id, revision }));
}

export function lockProject(db: Db, id: string): Promise<{ id: string } | undefined> {
  return db
    .selectFrom('projects')
    .select('id')
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

/** Runs `work` if it is due, and abandons it at the first write after it no longer is. */
export async function takeTurn(
  job: Omit<Turn, 'write'>,
  isDue: IsDue,
  work: (turn: Turn, document: DocumentRow) => Promise<void>,
): Promise<void> {
  const { context, target } = job;
  const atStart = await selectTarget(context.db, target).executeTakeFirst();
  if (!atStart || !isDue(atStart)) return;
  const write: Turn['write'] = (change) =>
    context.transaction(async (tx) => {
      // The project first, as attaching does, or the two could deadlock.
      await lockProject(tx.db, atStart.projectId);
      const document = await selectTarget(tx.db, target).forNoKeyUpdate().executeTakeFirst();
      if (!document || !isDue(document)) throw new Superseded();
      return change(tx, document);
    });
  try {
    await work({ ...job, write }, atStart);
  } catch (error) {
    if (!(error instanceof Superseded)) throw error;
  }
}
