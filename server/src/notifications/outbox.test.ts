import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { notificationRoutes } from '@leads/contract/notifications/routes';
import { settingsRoutes } from '@leads/contract/settings/routes';
import { updateRoutes } from '@leads/contract/updates/routes';
import { sql } from 'kysely';
import { expect, test, vi } from 'vitest';
import * as alerts from '../saved-searches/matcher';
import { follow, newProjectTarget, notificationsOf, notify, share } from '../testing/activity';
import { insertCompanies } from '../testing/rows';
import { useServer } from '../testing/server';
import { recordUpdates } from '../updates/record';
import { emptyOutbox } from './empty-outbox';
import { notifyJob } from './notify-job';

const server = useServer();
const TODAY = { targetType: 'today', targetId: '' };

const configure = (user, body) => user.call(settingsRoutes.change, { body });
const bodiesOf = async (user) => (await notificationsOf(user)).map(({ body }) => body);

function record(tx, target, summary, fields = {}) {
  const createdAt = server.clock.now();
  return recordUpdates(tx, [
    { ...target, projectId: target.targetId, kind: 'new_bidder', summary, createdAt, ...fields },
  ]);
}

/** Unlike any other update, an import's starts no job. */
async function importing(tx, target, summary) {
  const [id, now] = [randomUUID(), server.clock.now()];
  const request = { request: {}, isSilent: false, tally: {} };
  await tx.db
    .insertInto('imports')
    .values({ id, ...request, startedAt: now, finishedAt: now })
    .execute();
  await record(tx, target, summary, { importId: id });
}

async function happen(...update) {
  await server.context.transaction((tx) => record(tx, ...update));
  await notify(server);
}

async function follower(settings = {}) {
  const user = await server.signUp();
  const target = await newProjectTarget(server, { title: 'Library' });
  await follow(user, target);
  await configure(user, settings);
  return { user, target };
}

test.each([
  ['14 March', '07:00', '2027-03-14T03:00Z', '2027-03-14T11:00Z'],
  ['14 March', '02:30', '2027-03-14T03:00Z', '2027-03-14T07:30Z'],
  ['7 November', '07:00', '2027-11-07T02:00Z', '2027-11-07T12:00Z'],
  ['7 November', '01:30', '2027-11-07T02:00Z', '2027-11-07T05:30Z'],
])(
  'when clocks change in New York on %s, quiet hours from 22:00 to %s end in one digest',
  async (_, end, startsAt, endsAt) => {
    server.clock.set(startsAt);
    const quietHours = { start: '22:00', end };
    const { user, target } = await follower({ quietHours, timeZone: 'America/New_York' });
    await happen(target, 'First');
    server.clock.set(Date.parse(endsAt) - 1000);
    await happen(target, 'Second');
    expect(await notificationsOf(user)).toEqual([]);

    server.clock.set(endsAt);
    await notify(server);
    const digest = {
      title: 'During your quiet hours',
      body: 'Library: First\nLibrary: Second',
      data: TODAY,
    };
    expect(await notificationsOf(user)).toEqual([digest]);

    // On 7 November it is now 01:15 again, which must not begin a second night.
    server.clock.advance({ minutes: 45 });
    await happen(target, 'Third');
    server.clock.advance({ minutes: 60 });
    await notify(server);
    expect(await notificationsOf(user)).toEqual([
      digest,
      { title: 'Library', body: 'Third', data: target },
    ]);
  },
);

test('turning quiet hours off releases what they held, shares included', async () => {
  server.clock.set('2027-03-01T23:00Z');
  const { user, target } = await follower({ quietHours: { start: '22:00', end: '07:00' } });
  await share(await server.signUp({ teamId: user.teamId, displayName: 'Ana' }), user, target);
  await happen(target, 'Held');
  await configure(user, { quietHours: null });
  await notify(server);
  expect(await bodiesOf(user)).toEqual(['Ana shared Library\nLibrary: Held']);
});

test('quiet hours are kept in a zone that goes by three letters', async () => {
  server.clock.set('2027-03-02T07:00Z');
  const quietHours = { start: '22:00', end: '07:00' };
  const { user, target } = await follower({ quietHours, timeZone: 'PST' });
  const awake = await server.signUp();
  await follow(awake, target);
  await happen(target, 'Late');
  expect([await bodiesOf(user), await bodiesOf(awake)]).toEqual([[], ['Late']]);
});

test('a muted type is on Today but never sent, even once it is turned on again', async () => {
  const { user, target } = await follower({ mutedTypes: ['new_bidder', 'share'] });
  await share(await server.signUp({ teamId: user.teamId }), user, target);
  await happen(target, 'Muted');
  await configure(user, { mutedTypes: ['new_document'] });
  await happen(target, 'Wanted', { kind: 'stage_change' });

  expect(await bodiesOf(user)).toEqual(['Wanted']);
  expect((await user.call(updateRoutes.feed, { query: {} })).items).toMatchObject([
    { summary: 'Wanted' },
    { summary: 'Muted' },
  ]);
});

test("a company's new project notifies its followers only", async () => {
  const [user, { user: other, target: project }] = [await server.signUp(), await follower()];
  const [{ id }] = await insertCompanies(server, { id: project.targetId, name: 'Studio' });
  const company = { targetType: 'company', targetId: id };
  await follow(user, company);
  await happen(company, 'Architect on Library', { kind: 'new_project_for_company' });

  expect(await notificationsOf(user)).toEqual([
    { title: 'Studio', body: 'Architect on Library', data: company },
  ]);
  expect(await notificationsOf(other)).toEqual([]);
});

test('a fault in matching alerts holds up no other notification', async () => {
  const { user, target } = await follower();
  await server.context.transaction((tx) => importing(tx, target, 'News'));
  const matcher = vi.spyOn(alerts, 'matchAlerts').mockRejectedValue(new Error('A fault'));

  const run = notifyJob.run(server.context, {}, new AbortController().signal);

  await expect(run.finally(() => matcher.mockRestore())).rejects.toThrow('A fault');
  expect(await bodiesOf(user)).toEqual(['News']);
});

test.runIf(process.env.TEST_DATABASE_URL)(
  'an import that commits after a later one still notifies, and each does so once',
  async () => {
    const { user, target } = await follower();
    const steps = new EventTarget();
    const written = once(steps, 'written');
    const earlier = server.context.transaction(async (tx) => {
      await importing(tx, target, 'Earlier');
      steps.dispatchEvent(new Event('written'));
      await once(steps, 'commit');
    });
    await Promise.race([written, earlier]);
    try {
      await server.context.transaction((tx) => importing(tx, target, 'Later'));
      await notify(server);
      expect(await bodiesOf(user)).toEqual(['Later']);
    } finally {
      steps.dispatchEvent(new Event('commit'));
      await earlier;
    }
    await notify(server);
    expect(await bodiesOf(user)).toEqual(['Later', 'Earlier']);
  },
);

test.runIf(process.env.TEST_DATABASE_URL)(
  'a sign-out while the outbox is being emptied fails no notification',
  async () => {
    const { user, target } = await follower();
    await user.call(notificationRoutes.register, { body: { service: 'local', token: user.id } });
    const blocked = sql`select from pg_stat_activity
      where datname = current_database() and wait_event_type = 'Lock'`;

    let emptying;
    await server.context.transaction(async ({ db }) => {
      await db.deleteFrom('sessions').where('userId', '=', user.id).execute();
      await server.context.transaction((tx) => importing(tx, target, 'News'));
      emptying = emptyOutbox(server.context, new AbortController().signal).catch((error) => error);
      await expect.poll(async () => (await blocked.execute(server.db)).rows).not.toEqual([]);
    });

    expect(await emptying).not.toBeInstanceOf(Error);
    server.clock.advance({ seconds: 1 });
    expect(await bodiesOf(user)).toEqual(['News']);
  },
);
