import { randomUUID } from 'node:crypto';
import type { ParsedInput, RouteReply } from '@leads/contract/api/route';
import { limits } from '@leads/contract/limits';
import {
  ALERT_NEEDS_PLACE_MESSAGE,
  searchFingerprint,
} from '@leads/contract/saved-searches/definition';
import type { SearchDefinition } from '@leads/contract/saved-searches/definition';
import type { savedSearchRoutes } from '@leads/contract/saved-searches/routes';
import { sql } from 'kysely';
import { lockUser } from '../accounts/accounts';
import type { Context } from '../context';
import type { Db } from '../database/schema';
import { Refusal } from '../refusal';
import { sha256 } from '../secrets';
import { publish } from '../sync/publish';
import { recordBaseline, selectAlerts } from './alerts';

type Routes = typeof savedSearchRoutes;

function stored(search: SearchDefinition): { definition: string; fingerprint: string } {
  return { definition: JSON.stringify(search), fingerprint: sha256(searchFingerprint(search)) };
}

export async function listSearches(db: Db, userId: string): Promise<RouteReply<Routes['list']>> {
  const rows = await db
    .selectFrom('savedSearches')
    .select([
      'id',
      'isRecent',
      'name',
      'definition as search',
      'lastRunAt',
      'lastCount',
      'newCount',
    ])
    .select(sql<boolean>`alerts_after_change is not null`.as('alertsOn'))
    .where('userId', '=', userId)
    .orderBy('lastRunAt', 'desc')
    .execute();
  return {
    recent: rows.filter(({ isRecent }) => isRecent),
    saved: rows
      .filter(({ isRecent }) => !isRecent)
      .sort((a, b) => a.name.localeCompare(b.name, 'en')),
  };
}

export function recordRun(
  context: Context,
  userId: string,
  { search, count }: ParsedInput<Routes['recordRun']>['body'],
): Promise<void> {
  const { definition, fingerprint } = stored(search);
  const run = { lastRunAt: context.clock.now(), lastCount: count, newCount: 0 };
  return context.transaction(async ({ db }) => {
    await lockUser(db, userId);
    await db
      .updateTable('savedSearches')
      .set(run)
      .where((row) => row.and({ userId, fingerprint }))
      .execute();
    await db
      .insertInto('savedSearches')
      .values({ userId, id: randomUUID(), isRecent: true, definition, fingerprint, ...run })
      .onConflict((conflict) =>
        conflict
          .columns(['userId', 'fingerprint'])
          .where('isRecent', '=', true)
          .doUpdateSet({ definition }),
      )
      .execute();

    const oldest = db
      .selectFrom('savedSearches')
      .select('id')
      .where((row) => row.and({ userId, isRecent: true }))
      .orderBy('lastRunAt', 'desc')
      .offset(limits.recentSearches);
    await db
      .deleteFrom('savedSearches')
      .where('userId', '=', userId)
      .where('id', 'in', oldest)
      .execute();
    await publish(db, 'searches', [userId]);
  });
}

async function enforceLimits(db: Db, userId: string): Promise<void> {
  const { saved, alerts } = await db
    .selectFrom('savedSearches')
    .select(({ fn }) => [
      fn.countAll<number>().as('saved'),
      fn.count<number>('alertsAfterChange').as('alerts'),
    ])
    .where((row) => row.and({ userId, isRecent: false }))
    .executeTakeFirstOrThrow();
  if (alerts > limits.alerts) {
    const message = `You can have alerts on at most ${limits.alerts} searches. Turn one off first.`;
    throw new Refusal('limit_reached', message);
  }
  if (saved > limits.savedSearches) {
    const message = `You can save at most ${limits.savedSearches} searches. Delete one first.`;
    throw new Refusal('limit_reached', message);
  }
}

export async function saveSearch(
  context: Context,
  key: { userId: string; id: string },
  { name, search, alertsOn, count }: ParsedInput<Routes['save']>['body'],
): Promise<void> {
  if (alertsOn && search.near === 'me') throw new Refusal('invalid', ALERT_NEEDS_PLACE_MESSAGE);
  const latestChange = sql<number>`nextval(pg_get_serial_sequence('catalogue_changes', 'id'))`;
  const fields = { name, isRecent: false, ...stored(search) };

  await context.transaction(async ({ db }) => {
    await lockUser(db, key.userId);
    const existing = await db
      .selectFrom('savedSearches')
      .select(['fingerprint', 'alertsAfterChange'])
      .where((row) => row.and(key))
      // A match that is being recorded must be there before the old ones are deleted.
      .forNoKeyUpdate()
      .executeTakeFirst();
    const isSameSearch = existing?.fingerprint === fields.fingerprint;
    // Renaming keeps an alert's memory. Any other change starts it from a new baseline.
    const baseline = alertsOn && isSameSearch ? existing.alertsAfterChange : null;
    if (baseline === null) {
      await db
        .deleteFrom('alertMatches')
        .where((row) => row.and({ userId: key.userId, searchId: key.id }))
        .execute();
    }

    const changes = { ...fields, alertsAfterChange: alertsOn ? (baseline ?? latestChange) : null };
    const run = { lastRunAt: context.clock.now(), lastCount: count, newCount: 0 };
    await db
      .insertInto('savedSearches')
      .values({ ...key, ...changes, ...run })
      .onConflict((conflict) =>
        conflict
          .columns(['userId', 'id'])
          .doUpdateSet(isSameSearch ? changes : { ...changes, ...run }),
      )
      .execute();
    await enforceLimits(db, key.userId);
    if (alertsOn && baseline === null) {
      const alert = await selectAlerts(db)
        .where((row) => row.and({ userId: key.userId, 'savedSearches.id': key.id }))
        .executeTakeFirstOrThrow();
      await recordBaseline(db, alert, context.clock.now());
    }
    await publish(db, 'searches', [key.userId]);
  });
}
