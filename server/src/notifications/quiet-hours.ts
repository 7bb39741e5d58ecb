import type { UserSettings } from '@leads/contract/settings/routes';
import { Temporal } from 'temporal-polyfill';

/**
 * When the user's quiet hours end, if they are in them. A time that the clocks skip falls an hour
 * later, and one that they repeat counts the first time, so each night has one end.
 */
export function quietUntil(
  now: Date,
  { quietHours, timeZone: name }: Pick<UserSettings, 'quietHours' | 'timeZone'>,
): Date | undefined {
  if (!quietHours) return undefined;
  const { start, end } = quietHours;
  // Temporal refuses some names that Intl takes, such as "PST".
  const { timeZone } = new Intl.DateTimeFormat('en', { timeZone: name }).resolvedOptions();
  const today = Temporal.Instant.from(now.toISOString()).toZonedDateTimeISO(timeZone).toPlainDate();
  const at = (day: Temporal.PlainDate, plainTime: string): Date =>
    new Date(day.toZonedDateTime({ timeZone, plainTime }).epochMilliseconds);

  return [today.subtract({ days: 1 }), today]
    .map((day) => ({
      from: at(day, start),
      until: at(day.add({ days: end < start ? 1 : 0 }), end),
    }))
    .find(({ from, until }) => from <= now && now < until)?.until;
}
