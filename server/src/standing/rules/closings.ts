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

export interface LayeredClosing extends Closing {
  layer: number;
  /** An addendum says it in its own words, not in a section that it attaches. */
  amends: boolean;
}

/** Divisions 00 and 01 bind every section. */
const isGeneral = ({ section }: Closing): boolean => !section || /^0[01]/.test(section);
const isBeforeBid = ({ anchor }: Closing): boolean => anchor === 'before_bid' || anchor === 'fixed';

/** A general amendment leaves a section's own rule standing, since a date too late loses the job. */
function replaces(later: LayeredClosing, earlier: LayeredClosing): boolean {
  return (
    later.amends &&
    later.layer > earlier.layer &&
    isBeforeBid(later) === isBeforeBid(earlier) &&
    (!isGeneral(later) || isGeneral(earlier))
  );
}

/** The rules that bind `section`, or with null every section, earliest first. */
export function closingsFor(section: string | null, all: LayeredClosing[]): Closing[] {
  const binding = all.filter((rule) => isGeneral(rule) || rule.section === section);
  return earliestFirst(binding.filter((rule) => !binding.some((later) => replaces(later, rule))));
}

/** Without a bid date, the longest notice is still the earliest. */
function earliestFirst(closings: Closing[]): Closing[] {
  const noticeOf = ({ anchor, days }: Closing): number =>
    anchor === 'before_bid' ? (days ?? 0) : -1;
  return closings.toSorted(
    (a, b) =>
      (a.closesOn ?? 'never').localeCompare(b.closesOn ?? 'never') || noticeOf(b) - noticeOf(a),
  );
}
