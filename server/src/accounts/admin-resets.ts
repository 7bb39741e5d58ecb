import type { AdminReset } from '@leads/contract/accounts/routes';
import { subDays } from 'date-fns/subDays';
import type { Context } from '../context';

export const SHOWN_DAYS = 90;

/**
 * Newest first. An admin who is shown a reset link could use it themselves, so each use is shown to
 * the member and to the other admins, and nobody can clear it.
 */
export function listAdminResets(
  { db, clock }: Context,
  whose: { 'members.id': string } | { 'members.teamId': string },
): Promise<(AdminReset & { userId: string })[]> {
  return db
    .selectFrom('adminResets')
    .innerJoin('users as members', 'members.id', 'userId')
    .innerJoin('users as admins', 'admins.id', 'adminId')
    .select(['userId', 'at', 'admins.displayName as adminName'])
    .where((row) => row.and(whose))
    .where('at', '>', subDays(clock.now(), SHOWN_DAYS).toISOString())
    .orderBy('at', 'desc')
    .execute();
}
