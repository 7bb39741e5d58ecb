import { stageLabels, type Stage } from '@leads/contract/catalogue/vocabulary';
import { formatClockTime, formatDate } from '@leads/contract/dates/calendar';
import type { NewUpdate } from '../../updates/record';

interface Watched {
  id: string;
  stage: Stage;
  bidDate: string | null;
  bidTime: string | null;
}

function bidSummary(before: Watched, after: Watched): string | undefined {
  const [from, to] = [before.bidDate, after.bidDate];
  if (from !== to) {
    if (!to) return 'Bid date withdrawn';
    if (!from) return `Bid date set to ${formatDate(to)}`;
    return `Bid date moved from ${formatDate(from, to)} to ${formatDate(to, from)}`;
  }
  if (!to || !before.bidTime || !after.bidTime || before.bidTime === after.bidTime)
    return undefined;
  return `Bid time moved from ${formatClockTime(before.bidTime)} to ${formatClockTime(after.bidTime)}`;
}

export function describeChanges(before: Watched, after: Watched): Omit<NewUpdate, 'createdAt'>[] {
  const about = { targetType: 'project' as const, targetId: after.id, projectId: after.id };
  const changes: ReturnType<typeof describeChanges> = [];
  if (before.stage !== after.stage) {
    const summary = `Stage moved from ${stageLabels[before.stage]} to ${stageLabels[after.stage]}`;
    changes.push({ ...about, kind: 'stage_change', summary });
  }
  const summary = bidSummary(before, after);
  if (summary) changes.push({ ...about, kind: 'bid_date_change', summary });
  return changes;
}
