import type { Account, SubscriptionStatus } from '@leads/contract/accounts/account';
import { sql, type SelectQueryBuilder } from 'kysely';
import { prepared } from '../database/prepared';
import type { Db, Tables } from '../database/schema';

const subscriptionStatus = sql<SubscriptionStatus>`
  case when is_deactivated then 'lapsed' else subscription_status end`;

export function selectAccounts(db: Db): SelectQueryBuilder<Tables, 'users' | 'teams', Account> {
  return db
    .selectFrom('users')
    .innerJoin('teams', 'teams.id', 'users.teamId')
    .select(['users.id', 'email', 'displayName', 'teamId', 'isAdmin', 'units'])
    .select(sql<boolean>`password_hash is not null`.as('hasPassword'))
    .select(['teams.name as teamName', subscriptionStatus.as('subscriptionStatus')]);
}

/** Makes a user's concurrent requests take turns, so that a count made next stays true. */
export async function lockUser(db: Db, userId: string): Promise<void> {
  await db.selectFrom('users').select('id').where('id', '=', userId).forNoKeyUpdate().execute();
}

export function findSessionAccount(db: Db, sessionId: string): Promise<Account | undefined> {
  return selectAccounts(db)
    .innerJoin('sessions', 'sessions.userId', 'users.id')
    .where('sessions.id', '=', sessionId)
    .modifyEnd(prepared)
    .executeTakeFirst();
}
