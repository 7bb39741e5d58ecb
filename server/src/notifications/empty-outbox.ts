import { sql, type SelectQueryBuilder } from 'kysely';
import { lockUser, selectAccounts } from '../accounts/accounts';
import type { Context } from '../context';
import type { Db, Tables } from '../database/schema';
import { findUserSettings } from '../settings/user-settings';
import { compose, type Event } from './compose';
import { describeEvents } from './events';
import { quietUntil } from './quiet-hours';

type Loggable = Event & { updateId?: number; shareId?: string };

/** One import is one message, so all that it has for a user waits together. */
const burst = sql`outbox.user_id, coalesce(outbox.import_id, outbox.id::text)`;

/** Drawings can be in OCR for hours, so only a scanned addendum is waited for. */
const awaitingDocuments = sql`
  select ${burst} from outbox
  join updates on updates.id = update_id join documents on documents.id = updates.document_id
  where state = 'queued' or (awaits_ocr and type = 'addendum')
    or documents.project_id in (select project_id from stale_projects)`;

/**
 * Rows whose import has ended and been matched against alerts, whose documents have been read, and
 * whose quiet hours are over.
 */
function selectDue(db: Db, now: Date): SelectQueryBuilder<Tables, 'outbox', object> {
  return db.selectFrom('outbox').where(sql<boolean>`
    (held_until is null or held_until <= ${now})
    and (${burst}) not in (${awaitingDocuments})
    and not exists (select from imports where id = outbox.import_id and finished_at is null)
    and not exists (select from catalogue_changes where import_id = outbox.import_id)`);
}

async function logAndPush(
  db: Db,
  events: Loggable[],
  { userId, now, isDigest }: { userId: string; now: Date; isDigest: boolean },
): Promise<void> {
  const { title, body, data } = compose(events, { isDigest });
  const { updateId, shareId } = (events.length === 1 && events[0]) || {};
  const { id } = await db
    .insertInto('notificationLog')
    .values({ userId, updateId, shareId, title, body, data: JSON.stringify(data), sentAt: now })
    .returning('id')
    .executeTakeFirstOrThrow();
  await sql`
    insert into pushes (token, notification_id, state, due_at)
    select token, ${id}, 'pending', ${now}
    from push_tokens join sessions on sessions.id = session_id
    where user_id = ${userId}`.execute(db);
}

/** Resolves to the end of the user's quiet hours, if those held their rows back. */
async function notifyUser(db: Db, userId: string, now: Date): Promise<Date | undefined> {
  await lockUser(db, userId);
  const rows = await selectDue(db, now)
    .select(['id', 'heldUntil'])
    .where('userId', '=', userId)
    .execute();
  const ids = rows.map(({ id }) => id);
  const isDue = sql<boolean>`id = any(${ids})`;
  const settings = await findUserSettings(db, userId);

  const heldUntil = quietUntil(now, settings);
  if (heldUntil) {
    await db.updateTable('outbox').set({ heldUntil }).where(isDue).execute();
    return heldUntil;
  }

  const account = await selectAccounts(db).where('users.id', '=', userId).executeTakeFirstOrThrow();
  const isWanted = ({ type }: Event): boolean =>
    account.subscriptionStatus === 'active' && !settings.mutedTypes.includes(type);
  const { shares, news } = await describeEvents(db, account.teamId, ids);
  const isDigest = rows.some((row) => row.heldUntil !== null);
  const groups: Loggable[][] = isDigest
    ? [[...shares, ...news]]
    : [...shares.map((share) => [share]), news];
  for (const events of groups.map((group) => group.filter(isWanted))) {
    if (events.length > 0) await logAndPush(db, events, { userId, now, isDigest });
  }
  await db.deleteFrom('outbox').where(isDue).execute();
  return undefined;
}

/** Turns what is due into logged notifications and pushes. Resolves to when more will be due. */
export async function emptyOutbox(context: Context, stopping: AbortSignal): Promise<Date[]> {
  const now = context.clock.now();
  const quietEnds = [];
  for (const { userId } of await selectDue(context.db, now).select('userId').distinct().execute()) {
    stopping.throwIfAborted();
    const quietEnd = await context.transaction(({ db }) => notifyUser(db, userId, now));
    if (quietEnd) quietEnds.push(quietEnd);
  }
  return quietEnds;
}
