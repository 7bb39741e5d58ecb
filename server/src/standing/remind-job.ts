import { calendarDateOf, daysAfter } from '@leads/contract/dates/calendar';
import { sql } from 'kysely';
import type { Db } from '../database/schema';
import type { Job } from '../jobs/job';
import { notifyJob } from '../notifications/notify-job';
import { isReminderDue, NOTICE_DAYS, reminderText } from './rules/reminder';

interface Approaching {
  userId: string;
  timeZone: string;
  projectId: string;
  closesOn: string;
  sections: string[];
}

/** The dates of the follower's team's sections or, where it has none, the project's general one. */
async function findApproaching(db: Db, now: Date): Promise<Approaching[]> {
  const today = calendarDateOf(now);
  // A day more on each side, for users in other time zones.
  const isNear = sql`closes_on between ${daysAfter(today, -1)} and ${daysAfter(today, NOTICE_DAYS + 1)}`;
  const { rows } = await sql<Approaching>`
    with followers as not materialized (
      select user_id, team_id, time_zone, target_id as project_id
      from follows join users on users.id = user_id where target_type = 'project'
    ), closings as (
      select user_id, time_zone, project_id, closes_on, section
      from team_sections join followers using (team_id, project_id)
      where ${isNear} and not is_closed
      union all
      select user_id, time_zone, project_id, closes_on, null
      from project_closings join followers using (project_id)
      where ${isNear} and not exists (
        select from team_sections as own
        where own.team_id = followers.team_id and own.project_id = followers.project_id)
    )
    select user_id, time_zone, project_id, closes_on,
      array_remove(array_agg(section order by section), null) as sections
    from closings join projects on projects.id = project_id
    where stage in ('planning', 'design', 'bidding')
      and project_id not in (select project_id from stale_projects)
      and not exists (
        select from reminders as sent where (sent.user_id, sent.project_id, sent.closes_on)
          = (closings.user_id, closings.project_id, closings.closes_on))
    group by user_id, time_zone, project_id, closes_on`.execute(db);
  return rows;
}

export const remindJob: Job = {
  name: 'remind-of-closings',
  cron: '*/15 * * * *',
  run: ({ clock, transaction }) =>
    transaction(async (tx) => {
      const { db } = tx;
      const now = clock.now();
      await sql`select pg_advisory_xact_lock(hashtext('reminders'))`.execute(db);
      for (const { timeZone, sections, ...reminder } of await findApproaching(db, now)) {
        const { userId, closesOn } = reminder;
        if (!isReminderDue(closesOn, now, timeZone)) continue;
        const { id } = await db
          .insertInto('reminders')
          .values({ ...reminder, summary: reminderText(closesOn, sections) })
          .returning('id')
          .executeTakeFirstOrThrow();
        await db.insertInto('outbox').values({ userId, reminderId: id }).execute();
      }
      await tx.enqueue(notifyJob, {});
    }),
};
