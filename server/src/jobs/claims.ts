import type { Session } from '../database/pool';

// A job is held by an advisory lock of its worker's session. Postgres frees that when the worker
// dies and never before, so a dead worker's jobs are known at once, and a slow one keeps its own.
const lockOf = (id: string): string => `hashtextextended(${id}::text, 0)`;

/** Gives a worker that lost its session, and not its life, the time to stop. */
const ORPHAN_PAUSE_SECONDS = 2;

export interface Claim {
  id: string;
  name: string;
  payload: object;
  /** How many attempts have failed, or died with their worker. */
  failures: number;
  retryLimit: number;
  ageInSeconds: number;
}

/** The oldest job that is due in these queues, and among `ids` if those are given. */
export async function claimNext(
  session: Session,
  names: string[],
  ids: string[] | undefined,
): Promise<Claim | undefined> {
  const { rows } = await session.query(
    `update pgboss.job
    set state = 'active', started_on = now(), retry_count = retry_count + (started_on is not null)::int
    where name = any($1) and (name, id) = (
      select name, id from pgboss.job
      where name = any($1) and ($2::uuid[] is null or id = any($2))
        and state < 'active' and start_after <= now()
      order by created_on, id limit 1 for update skip locked
    )
    returning id, name, data as payload, retry_count as failures, retry_limit as "retryLimit",
      extract(epoch from now() - created_on)::int as "ageInSeconds",
      pg_advisory_lock_shared(${lockOf('id')})::text as lock`,
    [names, ids ?? null],
  );
  return rows[0] as Claim | undefined;
}

export async function letGo(session: Session, { id }: Claim): Promise<void> {
  await session.query(`select pg_advisory_unlock_shared(${lockOf('$1')})`, [id]);
}

/** Queues it again without counting the attempt, unless another worker has taken it since. */
export async function handBack(session: Session, claim: Claim, inSeconds = 0): Promise<void> {
  await session.query(
    `update pgboss.job
    set state = 'retry', started_on = null, start_after = now() + make_interval(secs => $4)
    where name = $1 and id = $2 and retry_count = $3 and state in ('active', 'retry')
      and pg_try_advisory_xact_lock(${lockOf('$2::uuid')})`,
    [claim.name, claim.id, claim.failures, inSeconds],
  );
}

/** Queues the jobs that nobody holds, and counts them. A session cannot see its `own` locks. */
export async function requeueOrphans(
  session: Session,
  names: string[],
  own: string[],
): Promise<number> {
  const { rows } = await session.query(
    `with active as materialized (
      select id from pgboss.job
      where name = any($1) and state = 'active' and id <> all($2::uuid[]) for update skip locked
    ), orphans as materialized (
      select id from active where pg_try_advisory_xact_lock(${lockOf('id')})
    )
    update pgboss.job set state = 'retry', start_after = now() + make_interval(secs => $3)
    where name = any($1) and id = any(array(select id from orphans)) returning id`,
    [names, own, ORPHAN_PAUSE_SECONDS],
  );
  return rows.length;
}
