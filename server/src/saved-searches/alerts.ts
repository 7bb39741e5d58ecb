import type { SearchDefinition } from '@leads/contract/saved-searches/definition';
import { sql, type SelectQueryBuilder } from 'kysely';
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

/** No copy is kept of what documents said before a change, so an alert on them lists its baseline. */
export async function recordBaseline(db: Db, alert: Alert, now: Date): Promise<void> {
  const { record, documents } = conditionsOf(alert, now);
  if (!documents) return;
  await sql`
    insert into alert_matches select ${alert.userId}, ${alert.id}, id from projects
    where ${allOf(record, documents)}`.execute(db);
}
