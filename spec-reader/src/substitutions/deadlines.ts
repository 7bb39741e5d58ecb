import type { Deadline } from '@leads/contract/reading/reading';
import { ancestorsOf, type Item } from '../outline/outline';
import { quoteAround } from '../outline/sentences';
import { ANSWER } from '../wording/addenda';
import { NUMBER, numberFrom } from '../wording/numbers';
import { everywhere, lastMatch, matchesOf, pattern } from '../wording/pattern';
import {
  ABOUT_ASKING,
  ABOUT_SOMETHING_ELSE,
  ABOUT_SUBSTITUTION,
  ANCHORS,
  ANOTHERS_DUTY,
  BIDS_DUE,
  DUE,
  OPENS,
  WEEKENDS_LEFT_OUT,
} from '../wording/substitutions';
import { datesInForce } from './dates';
import { statementsIn, type Statement } from './statements';

type Rule = Pick<Deadline, 'days' | 'unit' | 'anchor' | 'date'> & { offset: number };

const KEYWORD = /\b(?:days?|weeks?|hours|20\d\d)\b|\/\d\d?\/\d/i;
const PERIOD = everywhere(
  pattern`(${NUMBER})(?:th)?\]?\)?(?: \((\w{1,12})\))?[ -](?:(?:full|consecutive|clear) )?(calendar |working |business |work ?)?(day|week|hour)s?(?:\(s\)| \(\d+\))?,? (?:\(?${WEEKENDS_LEFT_OUT}[\w, ]{0,30}holidays[,)] )?`,
);
const DAYS_IN: Record<Deadline['unit'], Record<string, number>> = {
  calendar: { day: 1, week: 7, hour: 1 / 24 },
  working: { day: 1, week: 5, hour: 1 / 8 },
};

function periodsIn(text: string): Rule[] {
  return matchesOf(PERIOD, text).flatMap((match) => {
    const { 0: whole, 1: count = '', 2: figure = '', 3: kind = '', 4: span = '', index } = match;
    const after = text.slice(index + whole.length);
    const [anchor] = ANCHORS.find(([, wording]) => wording.test(after)) ?? [];
    const isWorking = /^[wb]/i.test(kind);
    // Of "one hundred twenty (120)", the words that are read are only the last.
    const amount = Number(figure) || numberFrom(count);
    const perSpan = DAYS_IN[isWorking ? 'working' : 'calendar'][span.toLowerCase()] ?? 1;
    const skipsWeekends = isWorking || (!/week/i.test(span) && WEEKENDS_LEFT_OUT.test(text));
    const unit = skipsWeekends ? 'working' : 'calendar';
    const days = Math.ceil(amount * perSpan);
    return anchor ? { days, unit, anchor, date: null, offset: index } : [];
  });
}

/** "No more than 30 days after award" is a deadline, and "no more than 30 days before bid" is not. */
function opensRequests(text: string, { anchor, offset }: Rule): boolean {
  return !anchor.startsWith('after') && OPENS.test(text.slice(0, offset));
}

function fixedDatesIn(text: string): Rule[] {
  return datesInForce(text).flatMap(({ date, start }) => {
    const before = text.slice(Math.max(start - 90, 0), start);
    const isDue = DUE.test(before) && !BIDS_DUE.test(before) && !/\bdated $/i.test(before);
    return isDue ? { days: null, unit: 'calendar', anchor: 'fixed', date, offset: start } : [];
  });
}

/** Whether the words before a period give it to something else, such as questions. */
function isForSomethingElse(before: string): boolean {
  const other = lastMatch(ABOUT_SOMETHING_ELSE, before);
  if (!other) return ANOTHERS_DUTY.test(before);
  const [earlier, later] = [before.slice(0, other.index), before.slice(other.index)];
  // "Substitution requests and questions are due …" is a deadline for both.
  const isJoint = /(?:and|or|,) $/i.test(earlier) && !/\bdays?\b|\d{4}/i.test(earlier.slice(-40));
  return !ABOUT_SUBSTITUTION.test(isJoint ? before : later) || ANOTHERS_DUTY.test(before);
}

function isForSubstitutions(
  { text, item, earlier, previous }: Statement,
  { offset }: Rule,
): boolean {
  if (isForSomethingElse(text.slice(0, offset))) return false;
  if (ABOUT_SUBSTITUTION.test(text)) return true;
  const question = ANSWER.test(item.text) ? previous : '';
  const context = [earlier, question, ...ancestorsOf(item).map((lead) => lead.text)];
  return ABOUT_ASKING.test(text) && context.some((lead) => ABOUT_SUBSTITUTION.test(lead));
}

/** When requests for substitution close, as a section or the text between sections has it. */
export function deadlinesIn(
  outline: Item[],
  sectionOf: (statement: Statement) => string | null,
): Deadline[] {
  return statementsIn(outline, KEYWORD).flatMap((statement) => {
    const { text } = statement;
    const periods = periodsIn(text);
    const rules = periods.length > 0 ? periods : fixedDatesIn(text);
    // On its own, such a bound is a deadline that was worded the wrong way round.
    return rules
      .filter((rule) => rules.length === 1 || !opensRequests(text, rule))
      .filter((rule) => isForSubstitutions(statement, rule))
      .map(({ offset, ...rule }) => ({
        page: statement.pageAt(offset),
        section: sectionOf(statement),
        ...rule,
        quote: quoteAround(text, offset),
      }));
  });
}
