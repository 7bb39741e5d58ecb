import { setTimeout } from 'node:timers/promises';
import type { Notification } from '@leads/contract/notifications/message';
import { pushService, type PushService } from '@leads/contract/notifications/routes';
import { addMinutes } from 'date-fns/addMinutes';
import { subHours } from 'date-fns/subHours';
import { sql } from 'kysely';
import type { Context } from '../context';
import type { Db } from '../database/schema';
import { outlastOutage } from '../outage';
import { findSettingsOf } from '../settings/user-settings';
import { publish } from '../sync/publish';
import { outcomeOfError, type PushOutcome } from './push-sender';
import { quietUntil } from './quiet-hours';
import type { PushSenders } from './senders';

// Expo takes 100 messages a request and 600 a second, and keeps receipts for a day.
const MESSAGES_PER_REQUEST = 100;
const REQUEST_SPACING_MS = 200;
const RECEIPTS_PER_REQUEST = 1000;
const RECEIPT_MINUTES = 15;
const MAX_ATTEMPTS = 8;

/** How long a sender has them to itself: several times the longest that it waits for an answer. */
const minutesInHand = { pending: 2, unconfirmed: RECEIPT_MINUTES };

/** News older than this is on Today, and no longer worth a push. */
const STALE_AFTER_HOURS = 24;

interface Claimed extends Notification {
  id: number;
  to: string;
  userId: string;
  attempts: number;
  ticket: string | null;
}

/** Puts `due_at` off while they are in hand, so a process that dies leaves them to another. */
async function claim(
  { db, clock }: Context,
  wanted: { service: PushService; state: 'pending' | 'unconfirmed'; limit: number },
): Promise<Claimed[]> {
  const now = clock.now();
  const { rows } = await sql<Claimed>`
    with claimed as (
      update pushes set due_at = ${addMinutes(now, minutesInHand[wanted.state])}
      where id in (
        select id from pushes join push_tokens using (token)
        where state = ${wanted.state} and service = ${wanted.service} and due_at <= ${now}
        order by id limit ${wanted.limit} for update of pushes skip locked
      )
      returning *
    )
    select claimed.id, token as to, attempts, ticket, user_id, title, body, data
    from claimed join notification_log on notification_log.id = notification_id
    order by claimed.id`.execute(db);
  return rows;
}

async function record(db: Db, push: Claimed, outcome: PushOutcome, now: Date): Promise<unknown> {
  const update = db.updateTable('pushes').where('id', '=', push.id);
  switch (outcome.status) {
    case 'delivered':
      return db.deleteFrom('pushes').where('id', '=', push.id).execute();
    case 'not_registered':
      return db.deleteFrom('pushTokens').where('token', '=', push.to).execute();
    case 'uncollected':
      await update.set({ state: 'uncollected' }).execute();
      return publish(db, 'pushes', [push.userId]);
    case 'unconfirmed': {
      const dueAt = addMinutes(now, RECEIPT_MINUTES);
      return update.set({ state: 'unconfirmed', ticket: outcome.ticket, dueAt }).execute();
    }
    case 'retry':
    case 'failed': {
      const attempts = push.attempts + 1;
      const state = outcome.status === 'retry' && attempts < MAX_ATTEMPTS ? 'pending' : 'failed';
      const dueAt = addMinutes(now, 2 ** push.attempts);
      return update.set({ state, attempts, dueAt, failure: outcome.reason }).execute();
    }
  }
}

function recordAll(
  context: Context,
  pushes: Claimed[],
  outcomes: (PushOutcome | undefined)[],
): Promise<void> {
  return context.transaction(async ({ db }) => {
    for (const [index, push] of pushes.entries()) {
      const outcome = outcomes[index];
      if (outcome) await record(db, push, outcome, context.clock.now());
    }
  });
}

/** Puts off those that an outage or a retry has carried into quiet hours. Resolves to the rest. */
async function holdQuiet({ db, clock }: Context, pushes: Claimed[]): Promise<Claimed[]> {
  const settings = await findSettingsOf(
    db,
    pushes.map(({ userId }) => userId),
  );
  const due = [];
  for (const push of pushes) {
    const own = settings.get(push.userId);
    const dueAt = own && quietUntil(clock.now(), own);
    if (dueAt) await db.updateTable('pushes').set({ dueAt }).where('id', '=', push.id).execute();
    else due.push(push);
  }
  return due;
}

export async function sendPushes(
  context: Context,
  senders: PushSenders,
  stopping: AbortSignal,
): Promise<void> {
  for (const service of pushService.options) {
    const sender = senders[service];
    while (sender) {
      stopping.throwIfAborted();
      const claimed = await claim(context, {
        service,
        state: 'pending',
        limit: MESSAGES_PER_REQUEST,
      });
      if (claimed.length === 0) break;
      const pushes = await holdQuiet(context, claimed);
      if (pushes.length === 0) continue;
      let isRefused = false;
      const outcomes = await sender
        .send(pushes.map(({ to, title, body, data }) => ({ to, title, body, data })))
        .catch((error: { statusCode?: number }) => {
          isRefused = true;
          return pushes.map(() => outcomeOfError(error));
        });
      for (const { status } of outcomes)
        context.metrics.pushOutcomes.inc({ service, outcome: status });
      // What was sent and not recorded would be sent again.
      await outlastOutage(() => recordAll(context, pushes, outcomes));
      // The rest wait for the next run, or a silent service would hold up everything else.
      if (isRefused && outcomes[0]?.status === 'retry') break;
      if (service === 'expo') await setTimeout(REQUEST_SPACING_MS);
    }
  }
}

export async function checkReceipts(context: Context, senders: PushSenders): Promise<void> {
  const stale = subHours(context.clock.now(), STALE_AFTER_HOURS);
  await sql`
    delete from pushes using notification_log
    where notification_log.id = notification_id
      and state in ('uncollected', 'unconfirmed') and sent_at < ${stale}`.execute(context.db);

  for (const service of pushService.options) {
    const sender = senders[service];
    while (sender?.receipts) {
      const pushes = await claim(context, {
        service,
        state: 'unconfirmed',
        limit: RECEIPTS_PER_REQUEST,
      });
      if (pushes.length === 0) break;
      const tickets = pushes.map(({ ticket }) => ticket ?? '');
      const receipts = await sender.receipts(tickets).catch((error: { statusCode?: number }) => {
        context.log.warn({ service, statusCode: error.statusCode }, 'No receipts could be fetched');
      });
      if (!receipts) break;
      await recordAll(
        context,
        pushes,
        tickets.map((ticket) => receipts[ticket]),
      );
    }
  }
}
