import type { StatedBidDate } from '@leads/contract/reading/reading';
import type { Item } from '../outline/outline';
import { quoteAround } from '../outline/sentences';
import { BIDS_DUE, OTHER_OCCASION } from '../wording/substitutions';
import { datesIn, datesInForce } from './dates';
import { statementsIn } from './statements';

const KEYWORD = /\b(?:bids?|proposals?|tenders?|date)\b/i;
const MAX_DISTANCE = 200;

/** Addenda print wrong years: the same day in another year is the first one, mistyped. */
export function withoutWrongYears(dates: StatedBidDate[]): StatedBidDate[] {
  const firstOn = new Map(dates.toReversed().map(({ date }) => [date.slice(5), date]));
  return dates.filter(({ date }) => firstOn.get(date.slice(5)) === date);
}

/** The days on which bids are said to be due. */
export function bidDatesIn(outline: Item[]): StatedBidDate[] {
  return statementsIn(outline, KEYWORD).flatMap((statement) => {
    const { text } = statement;
    const cue = BIDS_DUE.exec(text);
    if (!cue) return [];
    const first = datesIn(text).find(({ start }) => start > cue.index);
    if (!first || first.start - cue.index - cue[0].length > MAX_DISTANCE) return [];
    const { date, start } = datesInForce(text).find((one) => one.start >= first.start) ?? first;
    if (OTHER_OCCASION.test(text.slice(Math.max(cue.index - 60, 0), start))) return [];
    return { page: statement.pageAt(start), date, quote: quoteAround(text, start) };
  });
}
