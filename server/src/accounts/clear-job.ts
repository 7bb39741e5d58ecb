import type { Job } from '../jobs/job';

export const clearExpiredJob: Job = {
  name: 'clear-expired-sign-in-records',
  cron: '41 * * * *',
  async run({ db, clock }) {
    for (const table of ['attempts', 'passwordLinks', 'refreshTokens', 'ssoFlows'] as const) {
      await db.deleteFrom(table).where('expiresAt', '<=', clock.now().toISOString()).execute();
    }
  },
};
