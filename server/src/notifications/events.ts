import { sql } from 'kysely';
import { targetName } from '../catalogue/targets';
import type { Db } from '../database/schema';
import { summaryFor } from '../updates/summary';
import type { Event } from './compose';

export type UsersEvent = Event & { userId: string; updateId?: number; shareId?: string };

/** What these outbox rows are about, as it stands now: a share may have been edited or read. */
export async function describeEvents(db: Db, outboxIds: number[]): Promise<UsersEvent[]> {
  const rows = db
    .selectFrom('outbox')
    .select('outbox.userId')
    .where(sql<boolean>`outbox.id = any(${outboxIds})`);
  const [shares, alerts, updates, reminders] = await Promise.all([
    rows
      .innerJoin('shares', 'shares.id', 'shareId')
      .innerJoin('users', 'users.id', 'fromUserId')
      .select([sql.lit('share' as const).as('type'), 'shares.id as shareId', 'message'])
      .select(['targetType', 'targetId', targetName('shares').as('targetName')])
      .select('displayName as sender')
      .where('readAt', 'is', null)
      .orderBy('outbox.id')
      .execute(),
    rows
      .innerJoin('savedSearches as searches', (join) =>
        join.onRef('searches.userId', '=', 'outbox.userId').onRef('searches.id', '=', 'searchId'),
      )
      .select([sql.lit('search_alert' as const).as('type'), 'searches.id as searchId'])
      .select(['definition', 'name', sql<number>`count(*)`.as('count')])
      .groupBy(['outbox.userId', 'searches.userId', 'searches.id'])
      .orderBy('name')
      .execute(),
    rows
      .innerJoin('updates', 'updates.id', 'updateId')
      .innerJoin('users', 'users.id', 'outbox.userId')
      .select([
        'kind as type',
        'updates.id as updateId',
        summaryFor('updates', sql.ref('users.teamId')).as('summary'),
      ])
      .select(['targetType', 'targetId', targetName('updates').as('targetName')])
      .orderBy('updates.id')
      .execute(),
    rows
      .innerJoin('reminders', 'reminders.id', 'reminderId')
      .innerJoin('projects', 'projects.id', 'reminders.projectId')
      .select([sql.lit('requests_closing' as const).as('type'), 'summary', 'title as targetName'])
      .select([sql.lit('project' as const).as('targetType'), 'projects.id as targetId'])
      .orderBy('closesOn')
      .execute(),
  ]);
  const labelled = alerts.map(({ definition: { kind, query }, name, ...alert }) => ({
    ...alert,
    kind,
    label: query.trim() || name,
  }));
  return [...shares, ...reminders, ...labelled, ...updates];
}
