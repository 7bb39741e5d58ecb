import { calendarDateOf, daysBetween, formatDate } from '@leads/contract/dates/calendar';
import { format } from 'date-fns/format';

const COUNTED_DAYS = 30;
const URGENT_DAYS = 7;

/** "today", "in 6 days", "3 days ago"; beyond a month, the date. */
export function formatRelativeDay(date: string, from: string): string {
  const days = daysBetween(from, date);
  if (Math.abs(days) > COUNTED_DAYS) return formatDate(date, from);
  if (days > 1) return `in ${days} days`;
  if (days < -1) return `${-days} days ago`;
  return days === 0 ? 'today' : days === 1 ? 'tomorrow' : 'yesterday';
}

/** The day that an instant fell on here, as `formatRelativeDay` words it. */
export function formatRelativeInstant(instant: string, from: string): string {
  return formatRelativeDay(calendarDateOf(new Date(instant)), from);
}

/** The time on the clock here at an instant: "2:30 PM". */
export function formatTimeOf(instant: string): string {
  return format(instant, 'h:mm a');
}

export interface TimeToBid {
  /** "Bids in 6 days", "Bids 1 Jun", or once it has passed, "Bids closed 9 Mar". */
  text: string;
  /** The text counts days instead of naming the date. */
  isCountdown: boolean;
  isUrgent: boolean;
}

export function timeToBid(bidDate: string, from: string): TimeToBid {
  const days = daysBetween(from, bidDate);
  if (days < 0) {
    return {
      text: `Bids closed ${formatDate(bidDate, from)}`,
      isCountdown: false,
      isUrgent: false,
    };
  }
  return {
    text: `Bids ${formatRelativeDay(bidDate, from)}`,
    isCountdown: days <= COUNTED_DAYS,
    isUrgent: days <= URGENT_DAYS,
  };
}
