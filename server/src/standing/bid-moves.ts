import { calendarDateOf } from '@leads/contract/dates/calendar';
import type { Transaction } from '../context';
import { insertAll, isAmong } from '../intake/writing/bulk';
import { markProjectsStale } from './stale';

interface Dated {
  id: string;
  bidDate: string | null;
}

/** Keeps the dates that bids were moved from, and has the closing dates worked out again. */
export async function noteBidMoves(
  tx: Transaction,
  changes: { before: Dated; after: Dated }[],
  { now, silent }: { now: Date; silent: boolean },
): Promise<void> {
  const moved = changes.flatMap(({ before, after }) =>
    before.bidDate === after.bidDate ? [] : before,
  );
  if (moved.length === 0) return;
  const movedOn = calendarDateOf(now);
  await insertAll(
    tx.db,
    'bidMoves',
    moved.flatMap(({ id, bidDate }) =>
      bidDate ? { projectId: id, fromDate: bidDate, movedOn } : [],
    ),
  );
  const ids = moved.map(({ id }) => id);
  const withRules = await tx.db
    .selectFrom('documentDeadlines')
    .select('projectId')
    .distinct()
    .where(isAmong('projectId', ids))
    .execute();
  await markProjectsStale(
    tx,
    withRules.map(({ projectId }) => projectId),
    { silent },
  );
}
