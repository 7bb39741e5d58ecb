import { setImmediate } from 'node:timers/promises';
import { sql } from 'kysely';
import type { Context } from '../context';
import type { Db } from '../database/schema';
import { inChunks } from '../in-chunks';
import { publish } from '../sync/publish';
import { foundBy, recordMatches, selectAlerts, type Alert } from './alerts';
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
      .map((alert) => foundBy(alert, queue.matches(alert, now)));
    if (queries.length === 0) await setImmediate();
    else await sql`insert into matches_in_hand ${sql.join(queries, sql` union all `)}`.execute(db);
  }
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
    await sql`analyze matches_in_hand`.execute(db);
    await publish(db, 'searches', await recordMatches(db, sql`table matches_in_hand`));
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
