import { sql } from 'kysely';
import type { Context, Transaction } from '../context';
import { lockIntake } from '../intake/writing/turn';
import { publish } from '../sync/publish';

/** A change to the catalogue, made between two batches of any import and told to every device. */
export function curate<T>(
  context: Context,
  change: (tx: Transaction, now: Date) => Promise<T>,
): Promise<T> {
  return context.transaction(async (tx) => {
    await sql`select ${lockIntake}`.execute(tx.db);
    const result = await change(tx, context.clock.now());
    const signedIn = await tx.db.selectFrom('sessions').select('userId').distinct().execute();
    await publish(
      tx.db,
      'catalogue',
      signedIn.map(({ userId }) => userId),
    );
    return result;
  });
}
