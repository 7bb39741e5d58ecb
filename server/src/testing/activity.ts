import { randomUUID } from 'node:crypto';
import { followRoutes } from '@leads/contract/follows/routes';
import { notificationRoutes } from '@leads/contract/notifications/routes';
import { shareRoutes } from '@leads/contract/shares/routes';
import { sql } from 'kysely';
import { expect, vi } from 'vitest';
import { notifyJob } from '../notifications/notify-job';
import { applyChanges } from '../standing/apply-job';
import { insertProjects } from './rows';

export async function newProjectTarget(server, fields = {}) {
  const [{ id }] = await insertProjects(server, fields);
  return { targetType: 'project', targetId: id };
}

export const follow = (user, params) => user.call(followRoutes.follow, { params });

export async function share(from, to, target, { id = randomUUID(), message = '' } = {}) {
  await from.call(shareRoutes.send, {
    params: { id },
    body: { ...target, toUserId: to.id, message },
  });
  return id;
}

/** Runs the job twice at once, then waits for any run that the server began by itself. */
export async function notify({ context, db }) {
  await applyChanges(context);
  const run = () => notifyJob.run(context, {}, new AbortController().signal);
  await Promise.all([run(), run()]);
  const busy = sql`select from pgboss.job
    where name = ${notifyJob.name} and state <= 'active' and start_after <= now()`;
  await vi.waitFor(async () => expect((await busy.execute(db)).rows).toEqual([]), 30_000);
}

/** Oldest first. */
export async function notificationsOf(user) {
  const { items } = await user.call(notificationRoutes.log);
  return items.toReversed().map(({ title, body, data }) => ({ title, body, data }));
}

/** How many of the calls succeeded, and the messages of those that did not. */
export async function outcomes(calls) {
  const results = await Promise.allSettled(calls);
  const refusals = results.flatMap(({ reason }) => reason?.message ?? []);
  return { succeeded: results.length - refusals.length, refusals: [...new Set(refusals)] };
}
