import type { QueueStatus } from '@leads/contract/operations/operator-routes';
import { sql } from 'kysely';
import type { Db } from '../database/schema';
import type { NotificationTables } from '../notifications/tables';

export async function queueStatuses(db: Db): Promise<QueueStatus[]> {
  const isWaiting = sql`state < 'active' and start_after <= now()`;
  const { rows } = await sql<QueueStatus>`
    select name,
      count(*) filter (where ${isWaiting}) as waiting,
      count(*) filter (where state = 'active') as running,
      count(*) filter (where state < 'active' and start_after > now()) as delayed,
      count(*) filter (where state = 'failed') as failed,
      coalesce(extract(epoch from now() - min(start_after) filter (where ${isWaiting})), 0)::int
        as longest_wait_seconds
    from pgboss.queue left join pgboss.job using (name)
    where not starts_with(name, '__pgboss')
    group by name order by name collate "C"`.execute(db);
  return rows;
}

type PushState = NotificationTables['pushes']['state'];

export async function countPushes(db: Db): Promise<Record<PushState, number>> {
  const rows = await db
    .selectFrom('pushes')
    .select(({ fn }) => ['state', fn.countAll<number>().as('count')])
    .groupBy('state')
    .execute();
  const counts = { pending: 0, uncollected: 0, unconfirmed: 0, failed: 0 };
  for (const { state, count } of rows) counts[state] = count;
  return counts;
}
