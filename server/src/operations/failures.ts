import {
  MAX_FAILURES_LISTED,
  MAX_RETRIES_PER_REQUEST,
  type FailureKind,
  type Failures,
} from '@leads/contract/operations/operator-routes';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../context';
import type { Db } from '../database/schema';
import { retryDocument } from '../documents/retry';
import { notifyJob } from '../notifications/notify-job';

interface Kind {
  /** Rows of `id`, `subject`, `reason` and `since`. */
  rows: RawBuilder<unknown>;
  retry(context: Context, ids: string[]): Promise<unknown>;
}

const kinds: Record<FailureKind, Kind> = {
  documents: {
    rows: sql`select id::text, title || ' (project ' || project_id || ')' as subject,
        failure as reason, created_at as since
      from documents where failure is not null`,
    async retry({ clock, transaction }, ids) {
      // One at a time, since holding several documents' locks could deadlock with an import.
      for (const id of ids) await transaction((tx) => retryDocument(tx, id, clock.now()));
    },
  },
  pushes: {
    rows: sql`select pushes.id::text, 'To user ' || user_id as subject,
        failure as reason, sent_at as since
      from pushes join notification_log on notification_log.id = notification_id
      where state = 'failed'`,
    retry: ({ transaction, clock }, ids) =>
      transaction(async ({ db, enqueue }) => {
        await db
          .updateTable('pushes')
          .set({ state: 'pending', attempts: 0, failure: null, dueAt: clock.now() })
          .where('id', 'in', ids.map(Number))
          .where('state', '=', 'failed')
          .execute();
        await enqueue(notifyJob, {});
      }),
  },
  jobs: {
    rows: sql`select id::text, name as subject,
        coalesce(output ->> 'message', 'It took too long') as reason, completed_on as since
      from pgboss.job where state = 'failed'`,
    retry: ({ db }, ids) =>
      sql`update pgboss.job
        set state = 'created', retry_count = 0, started_on = null, completed_on = null,
          created_on = now(), start_after = now()
        where state = 'failed' and id = any(${ids})`.execute(db),
  },
};

/** The latest first. */
export async function listFailures(db: Db, kind: FailureKind): Promise<Failures> {
  const { rows } = await sql<Failures['items'][number] & { total: number }>`
    select id, subject, reason, count(*) over () as total from (${kinds[kind].rows}) as failures
    order by since desc, id limit ${MAX_FAILURES_LISTED}`.execute(db);
  return { total: rows[0]?.total ?? 0, items: rows };
}

/** Queues the next failures in the order of their ids, and returns those ids. */
export async function retryFailures(
  context: Context,
  { kind, ids, after }: { kind: FailureKind; ids?: string[]; after: string },
): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    select id from (${kinds[kind].rows}) as failures
    where id collate "C" > ${after} and ${ids ? sql`id = any(${ids})` : sql`true`}
    order by id collate "C" limit ${MAX_RETRIES_PER_REQUEST}`.execute(context.db);
  const found = rows.map(({ id }) => id);
  if (found.length > 0) await kinds[kind].retry(context, found);
  return found;
}
