import { isExists } from 'date-fns/isExists';
import { matchesOf } from '../wording/pattern';
import { REPLACED_BY } from '../wording/substitutions';

export interface PrintedDate {
  date: string;
  start: number;
  end: number;
}

const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const MONTH = `(?:${MONTHS.join('|')})[a-z]{0,6}`;
const ORDINAL = '(?: ?(?:st|nd|rd|th))?';

const FORMS = [
  String.raw`(?<month>${MONTH})\.? (?<day>\d\d?)${ORDINAL} ?,? ?(?<year>\d{4})`,
  String.raw`(?<day>\d\d?)${ORDINAL} (?:day of |of )?(?<month>${MONTH})\.?,? (?<year>\d{4})`,
  String.raw`(?<month>\d\d?)[-/](?<day>\d\d?)[-/](?<year>\d{4}|\d\d)`,
  String.raw`(?<year>\d{4})-(?<month>\d\d)-(?<day>\d\d)`,
].map((form) => new RegExp(String.raw`(?<![\w/-])${form}\b`, 'gi'));

/** The whole dates in a text, in order. One without its year is left out. */
export function datesIn(text: string): PrintedDate[] {
  const dates = FORMS.flatMap((form) => matchesOf(form, text)).flatMap((match) => {
    const { year = '', month = '', day = '' } = match.groups ?? {};
    const monthNumber = MONTHS.indexOf(month.slice(0, 3).toLowerCase()) + 1 || Number(month);
    const fullYear = year.padStart(4, '20');
    if (!isExists(Number(fullYear), monthNumber - 1, Number(day))) return [];
    const date = `${fullYear}-${String(monthNumber).padStart(2, '0')}-${day.padStart(2, '0')}`;
    return { date, start: match.index, end: match.index + match[0].length };
  });
  return dates.sort((a, b) => a.start - b.start);
}

/** Leaves out a date that the next one replaces: "moved from March 12, 2027 to March 19, 2027". */
export function datesInForce(text: string): PrintedDate[] {
  return datesIn(text).filter(({ end }, index, dates) => {
    const next = dates[index + 1];
    return !next || !REPLACED_BY.test(text.slice(end, next.start));
  });
}
