import type { Conventions } from '@leads/contract/intake/operator-routes';
import { isExists } from 'date-fns/isExists';
import { BadRecord, quote } from '../bad-record';

type Order = NonNullable<Conventions['dateOrder']>;

const MONTHS =
  'january february march april may june july august september october november december'.split(
    ' ',
  );
const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /;
const TIME_AFTER_DATE = /(?<=\d)(?:t|,? (?:(?:at|by|[@–-]) ?)?)(\d{1,2}(?::\d\d| ?[ap]\.?m\b).*)$/;
const PACKED = /^(\d{4})(\d\d)(\d\d)$/;
/** Milliseconds since 1970, as ArcGIS and JavaScript write a date. */
const INSTANT = /^\d{13}$/;
const TIME = /^(?:\d{4}-\d\d-\d\d[t ])?(\d{1,2})(?::(\d\d)(?::[\d.]+z?)?)? ?(?:([ap])\.?m\.?)?$/;

const twoDigits = (number: number): string => String(number).padStart(2, '0');

function monthNumber(word: string): number {
  if (/^\d{1,2}$/.test(word)) return Number(word);
  return word.length < 3 ? 0 : MONTHS.findIndex((month) => month.startsWith(word)) + 1;
}

function inOrder(parts: string[], order: Order): string | undefined {
  const [y = '', m = '', d = ''] = [...'ymd'].map((part) => parts[order.indexOf(part)]);
  if (!/^(?:\d\d){1,2}$/.test(y) || !/^\d{1,2}(?:st|nd|rd|th)?$/.test(d)) return undefined;
  const [year, month, day] = [Number(y.padStart(4, '20')), monthNumber(m), parseInt(d)];
  if (year < 1000 || !isExists(year, month - 1, day)) return undefined;
  return `${year}-${twoDigits(month)}-${twoDigits(day)}`;
}

/** Without an `order`, a date is read only if it can mean just one day. */
export function parseDate(cell: string, order: Order | undefined): string {
  if (INSTANT.test(cell)) return new Date(Number(cell)).toISOString().slice(0, 10);
  const text = cell.toLowerCase().replace(WEEKDAY, '').replace(TIME_AFTER_DATE, '');
  const parts = text.replace(PACKED, '$1-$2-$3').split(/[\s,./-]+/);
  const speaksForItself = parts.some((part) => /^[a-z]/.test(part));
  const orders: Order[] = /^\d{4}/.test(text)
    ? ['ymd']
    : order && !speaksForItself
      ? [order]
      : ['mdy', 'dmy'];
  const readings = parts.length === 3 ? orders.flatMap((each) => inOrder(parts, each) ?? []) : [];
  const [date, other = date] = readings;
  if (/^\d{5}$/.test(text)) {
    throw new BadRecord(`${quote(cell)} is a spreadsheet's day number. Format the column as dates`);
  }
  if (date === undefined) {
    throw new BadRecord(
      `${quote(cell)} is not a real date${order ? ` in ${order} order` : ', like 2027-03-23'}`,
    );
  }
  if (other !== date) {
    throw new BadRecord(
      `${quote(cell)} could be ${date} or ${other}. Pass --date-order mdy or --date-order dmy`,
    );
  }
  return date;
}

export function parseTime(cell: string): string {
  const [, hours, minutes, half] = TIME.exec(cell.toLowerCase()) ?? [];
  if ((!minutes && !half) || Number(hours) > (half ? 12 : 23) || Number(minutes) > 59) {
    throw new BadRecord(`${quote(cell)} is not a time, like 14:00 or 2:00 PM`);
  }
  const hour = half ? (Number(hours) % 12) + (half === 'p' ? 12 : 0) : Number(hours);
  return `${twoDigits(hour)}:${minutes ?? '00'}`;
}

/** Midnight stands for no time, and a time with a zone or an offset may not be the local one. */
export function timeAfterDate(cell: string): string | undefined {
  const written = TIME_AFTER_DATE.exec(cell.toLowerCase())?.[1];
  if (!written || written.endsWith('z') || !TIME.test(written)) return undefined;
  const time = parseTime(written);
  return time === '00:00' ? undefined : time;
}
