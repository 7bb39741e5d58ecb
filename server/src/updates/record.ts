import { sql, type Insertable, type RawBuilder } from 'kysely';
import type { Transaction } from '../context';
import type { Db, Tables } from '../database/schema';
import { insertion } from '../intake/writing/bulk';
import { notifyFollowers } from '../notifications/outbox';

export type NewUpdate = Insertable<Tables['updates']>;

/** Every Update is written here, in the transaction of the change that it describes. */
export async function recordUpdates(tx: Transaction, updates: NewUpdate[]): Promise<void> {
  if (updates.length === 0) return;
  const complete = updates.map((update) => ({ documentId: null, importId: null, ...update }));
  const insert = sql<{ id: number }>`${insertion('updates', complete)} returning id`;
  const { rows } = await insert.execute(tx.db);
  await notifyFollowers(
    tx,
    rows.map(({ id }) => id),
  );
}

interface Announced {
  id: string;
  projectId: string;
}

const announces = ({ id, projectId }: Announced): RawBuilder<boolean> =>
  sql`target_type = 'project' and target_id = ${projectId} and document_id = ${id}`;

/** A file that cannot be opened is no news. Its notifications, which were waiting, go with it. */
export async function withdrawUpdates(db: Db, document: Announced): Promise<void> {
  await db.deleteFrom('updates').where(announces(document)).execute();
}

/** What a replacement says is no part of the Updates that announced the files before it. */
export async function detachUpdates(db: Db, document: Announced): Promise<void> {
  await db.updateTable('updates').set({ documentId: null }).where(announces(document)).execute();
}
