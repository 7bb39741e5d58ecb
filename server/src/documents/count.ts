import type { Db } from '../database/schema';

/** A file that could not be read is not counted. The caller holds the project's lock. */
export async function recountDocuments(db: Db, projectId: string): Promise<void> {
  const count = db
    .selectFrom('documents')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('projectId', '=', projectId)
    .where('state', '<>', 'failed');
  await db
    .updateTable('projects')
    .set({ documentCount: count })
    .where('id', '=', projectId)
    .execute();
}
