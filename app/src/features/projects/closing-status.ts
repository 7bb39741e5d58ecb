import { daysBetween, formatDate } from '@leads/contract/dates/calendar';
import type { StandingSummary } from '@leads/contract/standing/standing';
import { formatRelativeDay, timeToBid, today } from '../../ui/format/time';
import type { Color } from '../../ui/theme';

export interface ClosingStatus {
  /** "Requests close in 3 days". */
  text: string;
  /** Under a column head that says what closes: "in 3 days". */
  short: string;
  color: Color;
  isUrgent: boolean;
}

const calm = { color: 'quietInk', isUrgent: false } as const;

/** How long substitutions can still be requested. Nothing, if the documents do not say. */
export function closingStatus(
  { closesOn, hadClosed, isClosed }: StandingSummary,
  from = today(),
): ClosingStatus | undefined {
  if (isClosed) return { text: 'No substitutions', short: 'no substitutions', ...calm };
  if (!closesOn) return undefined;
  if (daysBetween(from, closesOn) < 0) {
    const short = `closed ${formatDate(closesOn, from)}`;
    return { text: `Requests ${short}`, short, ...calm };
  }
  if (hadClosed) {
    const short = 'may have reopened';
    return { text: `Requests ${short}`, short, color: 'warning', isUrgent: false };
  }
  const short = formatRelativeDay(closesOn, from);
  const { isUrgent } = timeToBid(closesOn, from);
  return {
    text: `Requests close ${short}`,
    short,
    color: isUrgent ? 'warning' : 'quietInk',
    isUrgent,
  };
}
