import type { UserSettings } from '@leads/contract/settings/routes';
import type { Db } from '../database/schema';

export async function findUserSettings(db: Db, userId: string): Promise<UserSettings> {
  const {
    quietStart: start,
    quietEnd: end,
    ...settings
  } = await db
    .selectFrom('users')
    .select(['units', 'timeZone', 'mutedTypes', 'quietStart', 'quietEnd'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  return { ...settings, quietHours: start && end ? { start, end } : null };
}
