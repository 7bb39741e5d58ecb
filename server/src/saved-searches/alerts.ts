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
    .$narrowType<Alert>();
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

/** The rows of `matches`, each after the alert's user, id and baseline. */
export function foundBy(
  { userId, id, alertsAfterChange }: Alert,
  matches: RawBuilder<unknown>,
): RawBuilder<unknown> {
  return sql`select ${userId}::identifier, ${id}::identifier, ${alertsAfterChange}::bigint, *
    from (${matches}) as matches`;
}

/**
 * Remembers what alerts have `found`, and puts in the outbox what is news and was not known.
 * An alert that was changed or deleted meanwhile gets nothing.
 * @returns The users who have news.
 */
export async function recordMatches(db: Db, found: RawBuilder<unknown>): Promise<string[]> {
  const { rows } = await sql<{ userId: string }>`
    with found (user_id, search_id, baseline, target_id, import_id, is_news) as (${found}),
    unchanged as (
      select user_id, id as search_id from saved_searches
      where (user_id, id, alerts_after_change) in (select user_id, search_id, baseline from found)
      for no key update
    ), remembered as (
      insert into alert_matches
      select user_id, search_id, target_id from found join unchanged using (user_id, search_id)
      on conflict do nothing returning *
    ), fresh as (
      insert into outbox (user_id, search_id, match_id, import_id)
      select user_id, search_id, target_id, import_id
      from remembered join found using (user_id, search_id, target_id)
      where is_news returning user_id, search_id
    )
    update saved_searches set new_count = new_count + news.count
    from (select user_id, search_id, count(*) from fresh group by user_id, search_id) as news
    where saved_searches.user_id = news.user_id and id = search_id
    returning news.user_id`.execute(db);
  return rows.map(({ userId }) => userId);
}

/** No copy is kept of what documents said before a change, so an alert on them lists its baseline. */
export async function recordBaseline(db: Db, alert: Alert, now: Date): Promise<void> {
  const { record, documents } = conditionsOf(alert, now);
  if (!documents) return;
  const matches = sql`select id, null, false from projects where ${allOf(record, documents)}`;
  await recordMatches(db, foundBy(alert, matches));
}
