import { calendarDateOf } from '@leads/contract/dates/calendar';
import { subDays } from 'date-fns/subDays';
import { SHOWN_DAYS } from '../accounts/admin-resets';
import type { Job } from '../jobs/job';

const LOGS_KEPT_DAYS = 90;
const PROBLEMS_KEPT_DAYS = 7;

export const clearRowsJob: Job = {
  name: 'clear-old-rows',
  cron: '41 * * * *',
  async run({ db, clock }) {
    const now = clock.now();
    const daysAgo = (days: number): string => subDays(now, days).toISOString();
    // A spent refresh token stays until it expires, since its return gives away a stolen copy.
    const expiring = ['attempts', 'passwordLinks', 'refreshTokens', 'ssoFlows'] as const;
    const oldImports = db
      .selectFrom('imports')
      .select('id')
      .where('finishedAt', '<', daysAgo(PROBLEMS_KEPT_DAYS));

    const deletions = [
      ...expiring.map((table) => db.deleteFrom(table).where('expiresAt', '<=', daysAgo(0))),
      db
        .deleteFrom('sessions')
        .where(({ not, exists, selectFrom }) =>
          not(exists(selectFrom('refreshTokens').whereRef('sessionId', '=', 'sessions.id'))),
        ),
      db.deleteFrom('notificationLog').where('sentAt', '<', daysAgo(LOGS_KEPT_DAYS)),
      db.deleteFrom('adminResets').where('at', '<', daysAgo(SHOWN_DAYS)),
      db.deleteFrom('importProblems').where('importId', 'in', oldImports),
      db
        .deleteFrom('reminders')
        .where('closesOn', '<', calendarDateOf(subDays(now, LOGS_KEPT_DAYS))),
    ];
    for (const deletion of deletions) await deletion.execute();
  },
};
