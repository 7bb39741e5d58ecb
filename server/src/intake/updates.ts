import { stageLabels, type Stage, type UpdateKind } from '@leads/contract/catalogue/vocabulary';
import { formatDate } from '@leads/contract/dates/calendar';

interface Watched {
  stage: Stage;
  bidDate: string | null;
}

function bidDateSummary(from: string | null, to: string | null): string {
  if (!to) return 'Bid date withdrawn';
  if (!from) return `Bid date set to ${formatDate(to)}`;
  return `Bid date moved from ${formatDate(from, to)} to ${formatDate(to, from)}`;
}

export function describeChanges(
  before: Watched,
  after: Watched,
): { kind: UpdateKind; summary: string }[] {
  const changes: ReturnType<typeof describeChanges> = [];
  if (before.stage !== after.stage) {
    const summary = `Stage moved from ${stageLabels[before.stage]} to ${stageLabels[after.stage]}`;
    changes.push({ kind: 'stage_change', summary });
  }
  if (before.bidDate !== after.bidDate) {
    changes.push({
      kind: 'bid_date_change',
      summary: bidDateSummary(before.bidDate, after.bidDate),
    });
  }
  return changes;
}
