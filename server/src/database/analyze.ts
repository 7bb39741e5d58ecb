import { sql } from 'kysely';
import type { Job } from '../jobs/job';

/** The embedded database has no autovacuum, and plans badly without statistics. */
export const analyzeJob: Job = {
  name: 'vacuum-embedded-database',
  cron: '17 * * * *',
  async run({ db, settings }) {
    if (!settings.databaseUrl) await sql`vacuum analyze`.execute(db);
  },
};
