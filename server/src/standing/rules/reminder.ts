import { daysBetween, formatDate } from '@leads/contract/dates/calendar';
import { formatSectionNumber } from '@leads/contract/reading/sections';
import { Temporal } from 'temporal-polyfill';

export const NOTICE_DAYS = 3;
const FROM_HOUR = 8;

/** From the morning of the third day before, until the day itself for whoever follows late. */
export function isReminderDue(closesOn: string, now: Date, timeZone: string): boolean {
  const local = Temporal.Instant.from(now.toISOString()).toZonedDateTimeISO(timeZone);
  const daysLeft = daysBetween(local.toPlainDate().toString(), closesOn);
  return local.hour >= FROM_HOUR && daysLeft >= 0 && daysLeft <= NOTICE_DAYS;
}

export function reminderText(closesOn: string, sections: string[]): string {
  const which = sections.length > 0 ? ` for ${sections.map(formatSectionNumber).join(', ')}` : '';
  return `Substitution requests${which} close on ${formatDate(closesOn, closesOn)}`;
}
