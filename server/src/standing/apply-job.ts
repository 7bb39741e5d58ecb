import { sql } from 'kysely';
import type { Context, Transaction } from '../context';
import type { Db } from '../database/schema';
import { lockProject } from '../documents/turn';
import { isAmong } from '../intake/writing/bulk';
import type { Job } from '../jobs/job';
import { notifyJob } from '../notifications/notify-job';
import { noteDocumentChange } from '../saved-searches/changes';
import { publish, publishToTeams } from '../sync/publish';
import { rewriteForTeams, rewriteStandings } from './rewrite';

/** Lets go the notifications that waited to learn what a document says. */
async function tellFollowers(tx: Transaction, projectId: string): Promise<void> {
  const followers = await tx.db
    .selectFrom('follows')
    .select('userId')
    .where((eb) => eb.and({ targetType: 'project', targetId: projectId }))
    .execute();
  if (followers.length === 0) return;
  await publish(
    tx.db,
    'feed',
    followers.map(({ userId }) => userId),
  );
  await tx.enqueue(notifyJob, {});
}

async function applyNextProject(tx: Transaction): Promise<boolean> {
  const { db } = tx;
  const next = await db
    .selectFrom('staleProjects')
    .select('projectId')
    .orderBy('position')
    .limit(1)
    .executeTakeFirst();
  if (!next) return false;
  const { projectId } = next;
  await lockProject(db, projectId);
  const taken = await db
    .deleteFrom('staleProjects')
    .where('projectId', '=', projectId)
    .returning('silent')
    .executeTakeFirst();
  // Another worker has done it.
  if (!taken) return true;
  const teams = await db.selectFrom('brands').select('teamId').distinct().execute();
  await rewriteStandings(tx, { projectId, teamIds: teams.map(({ teamId }) => teamId) });
  await noteDocumentChange(tx, { projectId, ...taken });
  await tellFollowers(tx, projectId);
  return true;
}

/** A corrected project may have rows and no document. */
async function nextProject(db: Db, after: string): Promise<string | null | undefined> {
  const { rows } = await sql<{ id: string | null }>`select least(
    (select min(project_id) from documents where project_id > ${after}),
    (select min(project_id) from team_sections where project_id > ${after})) as id`.execute(db);
  return rows[0]?.id;
}

/** Takes the team that has waited longest one project further, with any that have come as far. */
async function advanceNextTeams(tx: Transaction): Promise<boolean> {
  const { db } = tx;
  await sql`select pg_advisory_xact_lock(hashtext('stale teams'))`.execute(db);
  const oldest = db.selectFrom('staleTeams').select('doneThrough').orderBy('position').limit(1);
  const teams = await db
    .selectFrom('staleTeams')
    .select(['teamId', 'doneThrough'])
    .where('doneThrough', '=', oldest)
    .forUpdate()
    .execute();
  if (!teams[0]) return false;
  const teamIds = teams.map(({ teamId }) => teamId);
  const next = await nextProject(db, teams[0].doneThrough);
  if (next) {
    await rewriteForTeams(tx, next, teamIds);
    await db
      .updateTable('staleTeams')
      .set({ doneThrough: next })
      .where(isAmong('teamId', teamIds))
      .execute();
  } else {
    await db.deleteFrom('staleTeams').where(isAmong('teamId', teamIds)).execute();
    await publishToTeams(db, 'brands', teamIds);
  }
  return true;
}

/** One short transaction for each project. A new document goes before a team's changed list. */
export async function applyChanges(context: Context, stopping?: AbortSignal): Promise<void> {
  const step = async (tx: Transaction): Promise<boolean> => {
    // A step lost in a power cut is lost with the note that it was done.
    await sql`set local synchronous_commit = off`.execute(tx.db);
    return (await applyNextProject(tx)) || advanceNextTeams(tx);
  };
  while (await context.transaction(step)) stopping?.throwIfAborted();
}

export const applyStandingJob: Job = {
  name: 'apply-standing',
  cron: '*/5 * * * *',
  run: (context, _payload, stopping) => applyChanges(context, stopping),
};
