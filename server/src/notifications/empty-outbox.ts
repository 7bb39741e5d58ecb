import type { Notification } from '@leads/contract/notifications/message';
import { sql, type Insertable, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { selectAccounts } from '../accounts/accounts';
import type { Context } from '../context';
import type { Db, Tables } from '../database/schema';
import { inChunks } from '../in-chunks';
import { insertion } from '../intake/writing/bulk';
import { findSettingsOf } from '../settings/user-settings';
import { compose } from './compose';
import { describeEvents, type UsersEvent } from './events';
import { quietUntil } from './quiet-hours';

type Message = Notification & { updateId: number | null; shareId: string | null };

const USERS_PER_TRANSACTION = 50;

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
  messages: Insertable<Tables['notificationLog']>[],
): Promise<void> {
  if (messages.length === 0) return;
  await sql`
    with logged as (${insertion('notificationLog', messages)} returning id, user_id, sent_at)
    insert into pushes (token, notification_id, state, due_at)
    select token, logged.id, 'pending', sent_at
    from logged join sessions using (user_id) join push_tokens on session_id = sessions.id
    order by logged.id for key share of push_tokens`.execute(db);
}

/** Each share is a message, and all other news is one. A digest holds everything. */
function messagesOf(events: UsersEvent[], isDigest: boolean): Message[] {
  const shares = events.filter(({ type }) => type === 'share');
  const news = events.filter(({ type }) => type !== 'share');
  return (isDigest ? [events] : [...shares.map((share) => [share]), news])
    .filter((group) => group.length > 0)
    .map((group) => {
      const { updateId = null, shareId = null } = (group.length === 1 && group[0]) || {};
      return { ...compose(group, { isDigest }), updateId, shareId };
    });
}

/** Resolves to the ends of the quiet hours that held rows back. */
async function notifyUsers(db: Db, userIds: string[], now: Date): Promise<Date[]> {
  const accounts = await selectAccounts(db)
    .where('users.id', 'in', userIds)
    .orderBy('users.id')
    .forNoKeyUpdate('users')
    .execute();
  const rows = await selectDue(db, now)
    .select(['id', 'userId', 'heldUntil'])
    .where('userId', 'in', userIds)
    .execute();
  const idsOf = (some: typeof rows): number[] => some.map(({ id }) => id);
  const isAmong = (some: typeof rows): RawBuilder<boolean> => sql`id = any(${idsOf(some)})`;
  const settings = await findSettingsOf(db, userIds);

  const quietEnds = new Map<string, Date>();
  for (const [userId, own] of settings) {
    const heldUntil = quietUntil(now, own);
    if (!heldUntil) continue;
    quietEnds.set(userId, heldUntil);
    const held = rows.filter((row) => row.userId === userId);
    await db.updateTable('outbox').set({ heldUntil }).where(isAmong(held)).execute();
  }

  const due = rows.filter(({ userId }) => !quietEnds.has(userId));
  const events = await describeEvents(db, idsOf(due));
  const messages = accounts.flatMap(({ id: userId, subscriptionStatus }) => {
    if (subscriptionStatus !== 'active') return [];
    const muted = settings.get(userId)?.mutedTypes ?? [];
    const wanted = events.filter((event) => event.userId === userId && !muted.includes(event.type));
    const isDigest = due.some((row) => row.userId === userId && row.heldUntil !== null);
    return messagesOf(wanted, isDigest).map((message) => ({ ...message, userId, sentAt: now }));
  });
  await logAndPush(db, messages);
  await db.deleteFrom('outbox').where(isAmong(due)).execute();
  return [...quietEnds.values()];
}

/** Turns what is due into logged notifications and pushes. Resolves to when more will be due. */
export async function emptyOutbox(context: Context, stopping: AbortSignal): Promise<Date[]> {
  const now = context.clock.now();
  const waiting = await selectDue(context.db, now).select('userId').distinct().execute();
  const userIds = waiting.map(({ userId }) => userId);
  const quietEnds = [];
  for (const some of inChunks(userIds, USERS_PER_TRANSACTION)) {
    stopping.throwIfAborted();
    quietEnds.push(...(await context.transaction(({ db }) => notifyUsers(db, some, now))));
  }
  return quietEnds;
}
