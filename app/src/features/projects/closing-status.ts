import { formatDate } from '@leads/contract/dates/calendar';
import type { StandingSummary } from '@leads/contract/standing/standing';
import { formatRelativeDay, timeToBid } from '../../ui/format/time';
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

/** Where a closing day stands today. `hadClosed` says that it had passed before the bid moved. */
export function closingDayStatus(
  closesOn: string,
  hadClosed: boolean,
  today: string,
): ClosingStatus {
  if (closesOn < today) {
    const short = `closed ${formatDate(closesOn, today)}`;
    return { text: `Requests ${short}`, short, ...calm };
  }
  if (hadClosed) {
    const short = 'may have reopened';
    return { text: `Requests ${short}`, short, color: 'warning', isUrgent: false };
  }
  const short = formatRelativeDay(closesOn, today);
  const { isUrgent } = timeToBid(closesOn, today);
  return {
    text: `Requests close ${short}`,
    short,
    color: isUrgent ? 'warning' : 'quietInk',
    isUrgent,
  };
}

/** How long substitutions can still be requested. Nothing, if the documents do not say. */
export function closingStatus(
  { closesOn, hadClosed, isClosed }: StandingSummary,
  today: string,
): ClosingStatus | undefined {
  if (isClosed) return { text: 'No substitutions', short: 'no substitutions', ...calm };
  return closesOn ? closingDayStatus(closesOn, hadClosed, today) : undefined;
}
