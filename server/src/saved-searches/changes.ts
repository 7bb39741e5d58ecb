import type { TargetType } from '@leads/contract/catalogue/vocabulary';
import { sql } from 'kysely';
import type { Transaction } from '../context';
import type { Db } from '../database/schema';
import { notifyJob } from '../notifications/notify-job';

export const FILTERED_COLUMNS = sql.raw(
  'stage, building_type, region, currency, value_min, value_max, bid_date, lat, lon, updated_at, search',
);

/**
 * Call before writing these records, in the same transaction. Keeping a project as it was lets the
 * matcher tell "matches for the first time" without storing every match of every alert.
 */
export async function noteComingChanges(
  db: Db,
  change: { targetType: TargetType; ids: string[]; importId: string },
): Promise<void> {
  const { targetType, ids, importId } = change;
  if (ids.length === 0) return;
  await sql`
    insert into catalogue_changes (target_type, target_id, import_id, ${FILTERED_COLUMNS})
    select ${targetType}, changing.id, ${importId}, ${FILTERED_COLUMNS}
    from unnest(${ids}::text[]) as changing (id)
    left join projects on ${targetType === 'project'} and projects.id = changing.id collate "C"
    where exists (select from saved_searches where alerts_after_change is not null)`.execute(db);
}

/** What a project's documents say has changed: for everyone, or for some teams' brands alone. */
export async function noteDocumentChange(
  tx: Transaction,
  change: { projectId: string; teamIds?: string[]; silent: boolean },
): Promise<void> {
  const { projectId, teamIds = [null], silent } = change;
  const waiting = await tx.db.selectFrom('documentChanges').select('id').limit(1).execute();
  await tx.db
    .insertInto('documentChanges')
    .values(teamIds.map((teamId) => ({ projectId, teamId, silent })))
    .execute();
  // One job serves a long run of silent changes.
  if (!silent || waiting.length === 0) await tx.enqueue(notifyJob, {});
}
