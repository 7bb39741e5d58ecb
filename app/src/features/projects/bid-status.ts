import type { ProjectSummary } from '@leads/contract/catalogue/records';
import type { Stage } from '@leads/contract/catalogue/vocabulary';
import { timeToBid, type TimeToBid } from '../../ui/format/time';
import type { Color } from '../../ui/theme';

/** A cancelled or paused project keeps its date, but nobody should hurry for it. */
export function isHeadingToBid(stage: Stage): boolean {
  return stage === 'planning' || stage === 'design' || stage === 'bidding';
}

export function bidStatus(
  { stage, bidDate }: Pick<ProjectSummary, 'stage' | 'bidDate'>,
  today: string,
): (TimeToBid & { color: Color }) | undefined {
  if (!bidDate || !isHeadingToBid(stage)) return undefined;
  const time = timeToBid(bidDate, today);
  return { ...time, color: time.isUrgent ? 'warning' : 'quietInk' };
}
