import { z } from 'zod';
import { units } from '../accounts/account';
import { clockTime, text } from '../api/fields';
import { route } from '../api/route';
import { notificationType } from '../notifications/message';

function isTimeZone(timeZone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

export const quietHours = z
  .object({ start: clockTime, end: clockTime })
  .refine(({ start, end }) => start !== end, 'Quiet hours must start and end at different times');
export type QuietHours = z.infer<typeof quietHours>;

export const userSettings = z.object({
  units,
  quietHours: quietHours.nullable(),
  /** The IANA zone that quiet hours are read in. */
  timeZone: text(100).refine(isTimeZone, 'Not a known time zone'),
  /** These still show on Today. */
  mutedTypes: z.array(notificationType).max(20),
});
export type UserSettings = z.infer<typeof userSettings>;

export const settingsRoutes = {
  get: route({
    method: 'GET',
    path: '/me/settings',
    summary: "The user's settings",
    reply: userSettings,
  }),
  change: route({
    method: 'PATCH',
    path: '/me/settings',
    summary: 'Change some settings',
    body: userSettings.partial(),
    reply: userSettings,
  }),
};
