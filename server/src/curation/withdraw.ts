import type { Withdrawable } from '@leads/contract/curation/operator-routes';
import { sql } from 'kysely';
import type { Context, Transaction } from '../context';
import { recountDocuments } from '../documents/count';
import { lockProject } from '../documents/turn';
import { found } from '../refusal';
import { forgetUnusedWords } from '../search/word-index';
import { markProjectsStale } from '../standing/stale';
import { withdrawUpdates } from '../updates/record';
import { curate } from './curate';
import { findFate, retire } from './retirements';

interface Withdrawal {
  kind: Withdrawable;
  id: string;
}

type Removed = { name: string; projectId?: string; hash?: string } | undefined;

/** Notes stay with their writers. */
async function removeProject({ db }: Transaction, id: string): Promise<Removed> {
  const removed = await db
    .deleteFrom('projects')
    .where('id', '=', id)
    .returning(['title', sql<string[]>`tsvector_to_array(search)`.as('words')])
    .executeTakeFirst();
  if (!removed) return undefined;
  await forgetUnusedWords(db, removed.words);
  for (const table of ['follows', 'shares'] as const) {
    await db
      .deleteFrom(table)
      .where((eb) => eb.and({ targetType: 'project', targetId: id }))
      .execute();
  }
  // Alerts that wait to tell of it go with their matches.
  await sql`
    delete from alert_matches as matches using saved_searches
    where (saved_searches.user_id, id) = (matches.user_id, search_id)
      and target_id = ${id} and definition ->> 'kind' = 'project'`.execute(db);
  // Should it be reinstated, all that its records say is news.
  const merged = db.selectFrom('retirements').select('id').where('survivorId', '=', id);
  await db
    .updateTable('mergedRecords')
    .set({ lastSaid: {} })
    .where('kind', '=', 'project')
    .where((eb) => eb.or([eb('id', '=', id), eb('id', 'in', merged)]))
    .execute();
  return { name: removed.title };
}

async function removeDocument(tx: Transaction, id: string): Promise<Removed> {
  const { db } = tx;
  const document = await db
    .selectFrom('documents')
    .select(['title as name', 'projectId', 'hash'])
    .where('id', '=', id)
    .executeTakeFirst();
  if (!document) return undefined;
  const { projectId } = document;
  await lockProject(db, projectId);
  await db.deleteFrom('documents').where('id', '=', id).execute();
  await withdrawUpdates(db, { id, projectId });
  await recountDocuments(db, projectId);
  await markProjectsStale(tx, [projectId], { silent: true });
  return document;
}

const removers = { project: removeProject, document: removeDocument };

/** An id that was merged away is refused: withdrawing its survivor may not be what was meant. */
export function withdraw(context: Context, { kind, id }: Withdrawal): Promise<{ name: string }> {
  return curate(context, async (tx, now) => {
    const removed = await removers[kind](tx, id);
    if (removed) await retire(tx.db, { ...removed, kind, id, retiredAt: now });
    const fate = await findFate(tx.db, { kind, id });
    return found(fate?.currentId === id ? fate : undefined, kind);
  });
}

export async function reinstate({ db }: Context, which: Withdrawal): Promise<{ name: string }> {
  const lifted = await db
    .deleteFrom('retirements')
    .where((eb) => eb.and({ ...which, survivorId: null }))
    .returning('name')
    .executeTakeFirst();
  return found(lifted, `withdrawn ${which.kind}`);
}
