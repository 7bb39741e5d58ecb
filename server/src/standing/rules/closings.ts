import { calendarDateOf, daysAfter, startOf } from '@leads/contract/dates/calendar';
import type { Deadline } from '@leads/contract/reading/reading';
import type { Closing } from '@leads/contract/standing/standing';
import { subBusinessDays } from 'date-fns/subBusinessDays';
import type { BidHistory } from './dossier';

/** Working days skip weekends. Holidays differ by owner, and are not known. */
function closingDay({ anchor, date, days, unit }: Deadline, bidDate: string | null): string | null {
  if (anchor === 'fixed') return date;
  if (anchor !== 'before_bid' || bidDate === null || days === null) return null;
  if (unit === 'calendar') return daysAfter(bidDate, -days);
  return calendarDateOf(subBusinessDays(startOf(bidDate), days));
}

export function datesOf(
  rule: Deadline,
  { bidDate, bidMoves }: BidHistory,
): Pick<Closing, 'closesOn' | 'closedBeforeMove'> {
  const closesOn = closingDay(rule, bidDate);
  for (const { fromDate, movedOn } of bidMoves) {
    const before = closingDay(rule, fromDate);
    if (closesOn && before && before < movedOn && before < closesOn) {
      return { closesOn, closedBeforeMove: { closesOn: before, bidDate: fromDate } };
    }
  }
  return { closesOn, closedBeforeMove: null };
}

/** Without a bid date, the longest notice is still the earliest. */
export function earliestFirst(closings: Closing[]): Closing[] {
  const noticeOf = ({ anchor, days }: Closing): number =>
    anchor === 'before_bid' ? (days ?? 0) : -1;
  return closings.toSorted(
    (a, b) =>
      (a.closesOn ?? 'never').localeCompare(b.closesOn ?? 'never') || noticeOf(b) - noticeOf(a),
  );
}
