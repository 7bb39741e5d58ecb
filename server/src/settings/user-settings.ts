import type { UserSettings } from '@leads/contract/settings/routes';
import type { Db } from '../database/schema';
import { found } from '../refusal';

/** By user id. */
export async function findSettingsOf(
  db: Db,
  userIds: string[],
): Promise<Map<string, UserSettings>> {
  const rows = await db
    .selectFrom('users')
    .select(['id', 'units', 'timeZone', 'mutedTypes', 'quietStart', 'quietEnd'])
    .where('id', 'in', userIds)
    .execute();
  return new Map(
    rows.map(({ id, quietStart: start, quietEnd: end, ...settings }) => [
      id,
      { ...settings, quietHours: start && end ? { start, end } : null },
    ]),
  );
}

export async function findUserSettings(db: Db, userId: string): Promise<UserSettings> {
  return found((await findSettingsOf(db, [userId])).get(userId), 'user');
}
