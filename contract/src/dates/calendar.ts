import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

// A calendar date ("2027-03-23") is read and written in the same zone, so it never drifts a day.

/** The day that a moment falls on where this code runs. */
export function calendarDateOf(moment: Date): string {
  return format(moment, 'yyyy-MM-dd');
}

/** The start of a day where this code runs. */
export function startOf(date: string): Date {
  return parseISO(date);
}

export function daysAfter(date: string, days: number): string {
  return calendarDateOf(addDays(startOf(date), days));
}

/** Negative when `to` is the earlier. */
export function daysBetween(from: string, to: string): number {
  return differenceInCalendarDays(startOf(to), startOf(from));
}

/** "23 Mar 2027", or "23 Mar" when it is in the same year as `beside`. */
export function formatDate(date: string, beside?: string): string {
  const isSameYear = date.slice(0, 4) === beside?.slice(0, 4);
  return format(startOf(date), isSameYear ? 'd MMM' : 'd MMM yyyy');
}

/** "14:00" as "2:00 PM". */
export function formatClockTime(time: string): string {
  return format(parseISO(`2000-01-01T${time}`), 'h:mm a');
}
