import { calendarDateOf, daysBetween, formatDate } from '@leads/contract/dates/calendar';

export function today(): string {
  return calendarDateOf(new Date());
}

/** "today", "in 6 days", "3 days ago"; beyond a month, the date. */
export function formatRelativeDay(date: string, from = today()): string {
  const days = daysBetween(from, date);
  if (Math.abs(days) > 30) return formatDate(date, from);
  if (days > 1) return `in ${days} days`;
  if (days < -1) return `${-days} days ago`;
  return days === 0 ? 'today' : days === 1 ? 'tomorrow' : 'yesterday';
}

/** The day that an instant fell on here, as `formatRelativeDay` words it. */
export function formatRelativeInstant(instant: string, from = today()): string {
  return formatRelativeDay(calendarDateOf(new Date(instant)), from);
}

/** "Bids in 6 days", which is urgent within a week. */
export function timeToBid(bidDate: string, from = today()): { text: string; isUrgent: boolean } {
  const days = daysBetween(from, bidDate);
  if (days < 0) return { text: `Bid ${formatDate(bidDate, from)}`, isUrgent: false };
  return { text: `Bids ${formatRelativeDay(bidDate, from)}`, isUrgent: days <= 7 };
}
