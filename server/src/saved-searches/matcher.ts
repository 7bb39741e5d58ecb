import { sql } from 'kysely';
import type { Context } from '../context';
import type { Db } from '../database/schema';
import { allOf, type Condition } from '../search/conditions';
import { publish } from '../sync/publish';
import { conditionsOf, recordMatches, selectAlerts, type Alert } from './alerts';

const CHANGES_PER_BATCH = 5000;

/** A queue of changes. Its batch is in the table `changes_in_hand` while the alerts are matched. */
interface Queue {
  table: string;
  /** Over `users`: whose alerts the batch may concern. */
  concerns: Condition;
  /** Resolves to whether the alert has new matches, which are then in the outbox. */
  match(db: Db, alert: Alert, now: Date): Promise<boolean>;
}

const catalogueChanges: Queue = {
  table: 'catalogue_changes',
  concerns: sql`true`,
  match(db, alert, now) {
    const { kind } = alert.definition;
    const { record, documents } = conditionsOf(alert, now);
    const table = sql.table(kind === 'project' ? 'projects' : 'companies');
    const isSo = (condition: Condition): Condition =>
      sql`exists (select from ${table} where id = earliest.target_id and ${condition})`;
    // Only new companies are noted as changes, so none of them matched before.
    const matchedBefore =
      kind === 'project' ? sql`search is not null and (${record}) is true` : sql`false`;
    const turned = sql`
      select target_id, import_id, not matched from (
        select distinct on (target_id) target_id, import_id, ${matchedBefore} as matched
        from changes_in_hand where target_type = ${kind} and id > ${alert.alertsAfterChange}
        order by target_id, id
      ) as earliest
      where ${allOf(sql`matched <> ${isSo(record)}`, documents && isSo(documents))}`;
    return recordMatches(db, alert, turned);
  },
};

/** A silent change must not take into the baseline a match whose news is still on its way. */
function awaitsNews({ definition }: Alert): Condition {
  return sql`project_id in (select project_id from stale_projects where not silent)
    or project_id in (select project_id from document_changes where not silent)
    or project_id in (select target_id from catalogue_changes where target_type = 'project')
    or ${Boolean(definition.filters.phrase)}
      and exists (select from documents where project_id = changed.project_id and awaits_ocr)`;
}

const documentChanges: Queue = {
  table: 'document_changes',
  concerns: sql`team_id in (select team_id from changes_in_hand)
    or exists (select from changes_in_hand where team_id is null)`,
  async match(db, alert, now) {
    const { record, documents } = conditionsOf(alert, now);
    if (!documents) return false;
    const matches = sql`
      select project_id, null, is_news from (
        select project_id, bool_or(not silent) as is_news from changes_in_hand
        where team_id is null or team_id = ${alert.teamId} group by project_id
      ) as changed
      where (is_news or not (${awaitsNews(alert)})) and exists (
        select from projects where id = changed.project_id and ${allOf(record, documents)})`;
    return recordMatches(db, alert, matches);
  },
};

/** Resolves to false when no change was waiting. */
function matchBatch({ transaction, clock }: Context, queue: Queue): Promise<boolean> {
  const table = sql.table(queue.table);
  return transaction(async ({ db }) => {
    // One matcher at a time, since a project's changes must be read in their order.
    await sql`select pg_advisory_xact_lock(hashtext('alert matcher'))`.execute(db);
    const waiting = await sql`select 1 from ${table} limit 1`.execute(db);
    if (waiting.rows.length === 0) return false;

    await sql`create temporary table changes_in_hand (like ${table}) on commit drop`.execute(db);
    await sql`
      with taken as (
        delete from ${table}
        where id in (select id from ${table} order by id limit ${CHANGES_PER_BATCH})
        returning *
      )
      insert into changes_in_hand select * from taken`.execute(db);

    const alerted = [];
    for (const alert of await selectAlerts(db).where(allOf(queue.concerns)).execute()) {
      if (await queue.match(db, alert, clock.now())) alerted.push(alert.userId);
    }
    await publish(db, 'searches', alerted);
    return true;
  });
}

export async function matchAlerts(context: Context, stopping: AbortSignal): Promise<void> {
  while (
    (await matchBatch(context, catalogueChanges)) ||
    (await matchBatch(context, documentChanges))
  ) {
    stopping.throwIfAborted();
  }
}
