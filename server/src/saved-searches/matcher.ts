import { setImmediate } from 'node:timers/promises';
import { sql } from 'kysely';
import type { Context } from '../context';
import type { Db } from '../database/schema';
import { inChunks } from '../in-chunks';
import { publish } from '../sync/publish';
import { selectAlerts, type Alert } from './alerts';
import { catalogueChanges, documentChanges, type Queue } from './queues';
import { mayFindAny } from './shortlist';

const CHANGES_PER_BATCH = 10_000;
const ALERTS_PER_STATEMENT = 50;

/** Fills `matches_in_hand`. It locks nothing, so no user's request waits for it. */
async function findMatches(db: Db, queue: Queue, alerts: Alert[], now: Date): Promise<void> {
  const outlines = await queue.prepare(db);
  await sql`create temporary table matches_in_hand (
    user_id identifier, search_id identifier, baseline bigint,
    target_id identifier, import_id identifier, is_news boolean) on commit drop`.execute(db);
  for (const some of inChunks(alerts, ALERTS_PER_STATEMENT)) {
    const queries = some
      .filter(({ definition }) => mayFindAny(definition, outlines[definition.kind] ?? []))
      .map(
        (alert) => sql`
          select ${alert.userId}, ${alert.id}, ${alert.alertsAfterChange}::bigint, *
          from (${queue.matches(alert, now)}) as matches`,
      );
    if (queries.length === 0) await setImmediate();
    else await sql`insert into matches_in_hand ${sql.join(queries, sql` union all `)}`.execute(db);
  }
}

/**
 * Remembers `matches_in_hand`, and puts in the outbox what is news and was not known. An alert that
 * was changed or deleted meanwhile gets nothing.
 * @returns The users who have news.
 */
async function recordMatches(db: Db): Promise<string[]> {
  // The planner cannot tell how many rows each step leaves, and must not scan this for each.
  await sql`create index on matches_in_hand (user_id, search_id, target_id)`.execute(db);
  await sql`analyze matches_in_hand`.execute(db);
  const { rows } = await sql<{ userId: string }>`
    with unchanged as (
      select user_id, id as search_id from saved_searches
      where (user_id, id, alerts_after_change)
        in (select user_id, search_id, baseline from matches_in_hand)
      for no key update
    ), remembered as (
      insert into alert_matches select user_id, search_id, target_id
      from unchanged join matches_in_hand using (user_id, search_id)
      on conflict do nothing returning *
    ), fresh as (
      insert into outbox (user_id, search_id, match_id, import_id)
      select user_id, search_id, target_id, import_id
      from remembered join matches_in_hand using (user_id, search_id, target_id)
      where is_news returning user_id, search_id
    )
    update saved_searches set new_count = new_count + news.count
    from (select user_id, search_id, count(*) from fresh group by user_id, search_id) as news
    where saved_searches.user_id = news.user_id and id = search_id
    returning news.user_id`.execute(db);
  return rows.map(({ userId }) => userId);
}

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

    const alerts = await selectAlerts(db).where(queue.concerns).execute();
    if (alerts.length === 0) return true;
    await findMatches(db, queue, alerts, clock.now());
    await publish(db, 'searches', await recordMatches(db));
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
