import { sql } from 'kysely';
import type { Transaction } from '../context';
import type { Db } from '../database/schema';
import { applyStandingJob } from './apply-job';

/** The caller holds the projects' locks. One change that is not silent makes the rewrite news. */
export async function markProjectsStale(
  tx: Transaction,
  projectIds: string[],
  { silent }: { silent: boolean },
): Promise<void> {
  if (projectIds.length === 0) return;
  await tx.db
    .insertInto('staleProjects')
    .values(projectIds.map((projectId) => ({ projectId, silent })))
    .onConflict((conflict) =>
      conflict
        .column('projectId')
        .doUpdateSet({ silent: sql`stale_projects.silent and excluded.silent` }),
    )
    .execute();
  await tx.enqueue(applyStandingJob, {});
}

export async function markTeamStale(tx: Transaction, teamId: string): Promise<void> {
  await tx.db.deleteFrom('staleTeams').where('teamId', '=', teamId).execute();
  await tx.db.insertInto('staleTeams').values({ teamId, doneThrough: '' }).execute();
  await tx.enqueue(applyStandingJob, {});
}

export async function isTeamStale(db: Db, teamId: string): Promise<boolean> {
  const stale = db.selectFrom('staleTeams').select('teamId').where('teamId', '=', teamId);
  return (await stale.executeTakeFirst()) !== undefined;
}
