import type { SearchDefinition } from '@leads/contract/saved-searches/definition';
import { sql } from 'kysely';
import type { Context } from '../context';
import type { Db } from '../database/schema';
import { allOf, filterCondition, keywordCondition } from '../search/conditions';
import { publish } from '../sync/publish';

const CHANGES_PER_BATCH = 5000;

interface Alert {
  userId: string;
  id: string;
  definition: SearchDefinition;
  alertsAfterChange: number;
}

/** Resolves to whether the alert has new matches, which are then in the outbox. */
async function matchAlert(db: Db, alert: Alert, now: Date): Promise<boolean> {
  const { userId, id, definition, alertsAfterChange } = alert;
  const { kind, query, filters, near } = definition;
  const centre = near === 'me' || near === null ? undefined : near;
  const matches = allOf(
    filterCondition(kind, { ...filters, near: centre }, now),
    keywordCondition(query),
  );
  const table = sql.table(kind === 'project' ? 'projects' : 'companies');
  // Only new companies are noted as changes, so none of them matched before.
  const matchedBefore =
    kind === 'project' ? sql`search is not null and (${matches}) is true` : sql`false`;

  const { numAffectedRows } = await sql`
    with earliest as (
      select distinct on (target_id) target_id, import_id, ${matchedBefore} as matched
      from changes_in_hand where target_type = ${kind} and id > ${alertsAfterChange}
      order by target_id, id
    ), turned as (
      select * from earliest
      where matched <> exists (select from ${table} where id = earliest.target_id and ${matches})
    ), remembered as (
      insert into alert_matches select ${userId}, ${id}, target_id from turned
      on conflict do nothing returning target_id
    ), fresh as (
      insert into outbox (user_id, search_id, match_id, import_id)
      select ${userId}, ${id}, target_id, import_id from remembered join turned using (target_id)
      where not matched returning 1
    )
    update saved_searches set new_count = new_count + (select count(*) from fresh)
    where user_id = ${userId} and id = ${id} and exists (select from fresh)`.execute(db);
  return Boolean(numAffectedRows);
}

/** Resolves to false when no change was waiting. */
function matchBatch({ transaction, clock }: Context): Promise<boolean> {
  return transaction(async ({ db }) => {
    // One matcher at a time, since a project's changes must be read in their order.
    await sql`select pg_advisory_xact_lock(hashtext('alert matcher'))`.execute(db);
    if (!(await db.selectFrom('catalogueChanges').select('id').limit(1).executeTakeFirst()))
      return false;

    await sql`create temporary table changes_in_hand (like catalogue_changes) on commit drop`.execute(
      db,
    );
    await sql`
      with taken as (
        delete from catalogue_changes
        where id in (select id from catalogue_changes order by id limit ${CHANGES_PER_BATCH})
        returning *
      )
      insert into changes_in_hand select * from taken`.execute(db);

    const alerts = await db
      .selectFrom('savedSearches')
      .select(['userId', 'id', 'definition', 'alertsAfterChange'])
      .where('alertsAfterChange', 'is not', null)
      .$narrowType<Alert>()
      .forKeyShare()
      .execute();
    const alerted = [];
    for (const alert of alerts) {
      if (await matchAlert(db, alert, clock.now())) alerted.push(alert.userId);
    }
    await publish(db, 'searches', alerted);
    return true;
  });
}

export async function matchAlerts(context: Context, stopping: AbortSignal): Promise<void> {
  while (await matchBatch(context)) stopping.throwIfAborted();
}
