import { daysBetween, formatDate } from '@leads/contract/dates/calendar';
import type { Closing } from '@leads/contract/standing/standing';
import { plural } from '../../ui/format/count';
import type { Color } from '../../ui/theme';
import { closingDayStatus } from '../projects/closing-status';

const anchors = {
  before_bid: 'before the bid',
  after_award: 'after the award',
  after_start: 'after work starts',
  before_work: 'before the work',
};

export interface Status {
  /** "Requests close in 6 days", "Requests closed 9 Mar". */
  text: string;
  color: Color;
}

function notice({ days, unit, anchor }: Closing): string {
  if (anchor === 'fixed' || days === null) return 'on a date that the document fixes';
  return `${plural(days, unit === 'working' ? 'working day' : 'day')} ${anchors[anchor]}`;
}

export function statusOf(rule: Closing, today: string): Status {
  const { closesOn, closedBeforeMove } = rule;
  if (!closesOn) return { text: `Requests close ${notice(rule)}`, color: 'ink' };
  const { text, color } = closingDayStatus(closesOn, !!closedBeforeMove, today);
  // Quiet in a row, a deadline still to come is the news on its own project.
  return { text, color: color === 'quietInk' && closesOn >= today ? 'ink' : color };
}

/** How the closing day follows from the rule. */
export function arithmetic(rule: Closing, bidDate: string | null): string {
  if (rule.anchor !== 'before_bid') return notice(rule);
  if (!bidDate) return `${notice(rule)}, which has no date yet`;
  const caveat = rule.unit === 'working' ? ', not allowing for holidays' : '';
  return `${notice(rule)} on ${formatDate(bidDate, rule.closesOn ?? undefined)}${caveat}`;
}

/** Both dates, for a rule that had run out before the bid moved. */
export function history(rule: Closing, bidDate: string | null, today: string): string | undefined {
  const { closesOn, closedBeforeMove: before } = rule;
  if (!closesOn || !before || !bidDate) return undefined;
  const day = (date: string): string => formatDate(date, closesOn);
  const closed = `Had closed on ${day(before.closesOn)}, before the bid moved from ${day(before.bidDate)} to ${day(bidDate)}.`;
  return daysBetween(today, closesOn) < 0
    ? closed
    : `${closed} Only the architect can confirm that requests have reopened.`;
}

/** The words of a rule to mark on its page. */
export function keyWords({ quote }: Closing): string | undefined {
  return /(?:\S+ ){1,2}days?\b(?: \S+){0,3}/i.exec(quote)?.[0];
}
