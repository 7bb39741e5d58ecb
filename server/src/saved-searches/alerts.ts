import type { SearchDefinition } from '@leads/contract/saved-searches/definition';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Db, Tables } from '../database/schema';
import { allOf, keywordCondition, recordCondition, type Condition } from '../search/conditions';
import { documentCondition } from '../search/document-conditions';

export interface Alert {
  userId: string;
  teamId: string;
  id: string;
  definition: SearchDefinition;
  alertsAfterChange: number;
}

export function selectAlerts(db: Db): SelectQueryBuilder<Tables, 'savedSearches' | 'users', Alert> {
  return db
    .selectFrom('savedSearches')
    .innerJoin('users', 'users.id', 'userId')
    .select(['userId', 'teamId', 'savedSearches.id', 'definition', 'alertsAfterChange'])
    .where('alertsAfterChange', 'is not', null)
    .$narrowType<Alert>()
    .forKeyShare('savedSearches');
}

/** What an alert asks of a record itself and, if anything, of its documents. */
export function conditionsOf(
  { definition, teamId }: Alert,
  now: Date,
): { record: Condition; documents: Condition | undefined } {
  const { kind, query, filters, near } = definition;
  const centre = near === 'me' || near === null ? undefined : near;
  return {
    record: allOf(
      recordCondition(kind, { ...filters, near: centre }, now),
      keywordCondition(query),
    ),
    documents: kind === 'project' ? documentCondition(filters, teamId) : undefined,
  };
}

/**
 * Remembers the `target_id`s that `matches` selects, and puts in the outbox those that are `news`
 * and were not known. Resolves to whether there were any.
 */
export async function recordMatches(
  db: Db,
  { userId, id }: Alert,
  matches: RawBuilder<unknown>,
): Promise<boolean> {
  const { numAffectedRows } = await sql`
    with found (target_id, import_id, is_news) as (${matches}), remembered as (
      insert into alert_matches select ${userId}, ${id}, target_id from found
      on conflict do nothing returning target_id
    ), fresh as (
      insert into outbox (user_id, search_id, match_id, import_id)
      select ${userId}, ${id}, target_id, import_id from remembered join found using (target_id)
      where is_news returning 1
    )
    update saved_searches set new_count = new_count + (select count(*) from fresh)
    where user_id = ${userId} and id = ${id} and exists (select from fresh)`.execute(db);
  return Boolean(numAffectedRows);
}

/** No copy is kept of what documents said before a change, so an alert on them lists its baseline. */
export async function recordBaseline(db: Db, alert: Alert, now: Date): Promise<void> {
  const { record, documents } = conditionsOf(alert, now);
  if (!documents) return;
  const matches = sql`select id, null, false from projects where ${allOf(record, documents)}`;
  await recordMatches(db, alert, matches);
}
