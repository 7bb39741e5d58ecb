import { calendarDateOf, daysBetween, formatDate } from '@leads/contract/dates/calendar';

const COUNTED_DAYS = 30;
const URGENT_DAYS = 7;

export function today(): string {
  return calendarDateOf(new Date());
}

/** "today", "in 6 days", "3 days ago"; beyond a month, the date. */
export function formatRelativeDay(date: string, from = today()): string {
  const days = daysBetween(from, date);
  if (Math.abs(days) > COUNTED_DAYS) return formatDate(date, from);
  if (days > 1) return `in ${days} days`;
  if (days < -1) return `${-days} days ago`;
  return days === 0 ? 'today' : days === 1 ? 'tomorrow' : 'yesterday';
}

/** The day that an instant fell on here, as `formatRelativeDay` words it. */
export function formatRelativeInstant(instant: string, from = today()): string {
  return formatRelativeDay(calendarDateOf(new Date(instant)), from);
}

export interface TimeToBid {
  /** "Bids in 6 days", "Bids 1 Jun", or once it has passed, "Bids closed 9 Mar". */
  text: string;
  /** The text counts days instead of naming the date. */
  isCountdown: boolean;
  isUrgent: boolean;
}

export function timeToBid(bidDate: string, from = today()): TimeToBid {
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
