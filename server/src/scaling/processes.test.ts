import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { createInterface } from 'node:readline';
import { accountOperatorRoutes } from '@leads/contract/accounts/operator-routes';
import { accountRoutes } from '@leads/contract/accounts/routes';
import { documentRoutes } from '@leads/contract/documents/routes';
import { limits } from '@leads/contract/limits';
import { teamRoutes } from '@leads/contract/team/routes';
import { updateRoutes } from '@leads/contract/updates/routes';
import { makePdf } from '@leads/spec-reader/testing/pdfs';
import { freePort } from '@leads/contract/testing/free-port';
import { sql } from 'kysely';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { newStore, scratchPath, withStore } from '../backup/testing/moves';
import { createApiClient } from '../cli/api-client';
import { search } from '../documents/testing/documents';
import { emptyBucket } from '../files/testing/bucket';
import { openInstallation } from '../installation';
import { createLog } from '../log';
import { startMailbox } from '../mail/testing/mailbox';
import { readSettings } from '../settings';
import { connect } from '../sync/testing/client';
import { follow, notificationsOf, outcomes } from '../testing/activity';
import { runLeads, spawnLeads } from '../testing/command';
import { PASSWORD } from '../testing/server';
import { createNativeDatabase } from '../testing/stores';

test.runIf(process.env.TEST_DATABASE_URL)('many can be the first to open a database', async () => {
  const options = { settings: readSettings(await newStore()), log: createLog('error') };
  const opened = await Promise.allSettled(
    Array.from({ length: 6 }, () => openInstallation({ ...options, duty: 'server' })),
  );
  await Promise.all(opened.map(({ value }) => value?.close()));
  expect(opened.flatMap(({ reason }) => reason?.message ?? [])).toEqual([]);
  expect(new Set(opened.map(({ value }) => JSON.stringify(value.context.secrets))).size).toBe(1);
});

describe.runIf(process.env.TEST_DATABASE_URL && emptyBucket())(
  'two API and two job processes',
  () => {
    const LEADS_OPERATOR_KEY = randomUUID();
    const children = [];
    const complaints = [];
    let database, mailbox, shared, east, west;

    /** Each has a data directory of its own, as on a machine of its own. */
    async function start(part, settings = {}) {
      const child = spawnLeads(['serve', '--only', part], {
        ...shared,
        ...settings,
        LEADS_DATA_DIR: scratchPath(),
      });
      const exited = once(child, 'exit');
      children.push({ child, exited });
      createInterface(child.stderr).on('line', (line) => complaints.push(line));
      await Promise.race([
        once(child.stdout, 'data'),
        exited.then(() => Promise.reject(new Error(complaints.join('\n')))),
      ]);
    }

    async function startApi() {
      const PORT = String(await freePort());
      await start('api', { PORT });
      const url = `http://127.0.0.1:${PORT}`;
      const env = { LEADS_URL: url, LEADS_OPERATOR_KEY };
      return {
        url,
        as: (token) => createApiClient(url, token),
        leads: (...args) => runLeads(args, { env }),
      };
    }

    beforeAll(async () => {
      [database, mailbox] = await Promise.all([createNativeDatabase(), startMailbox()]);
      shared = {
        ...emptyBucket(),
        DATABASE_URL: database.url,
        SMTP_URL: mailbox.url,
        LEADS_PUBLIC_URL: 'https://leads.example.com',
        LEADS_OPERATOR_KEY,
        LEADS_LOG_LEVEL: 'error',
        PORT: '0',
      };
      [east, west] = await Promise.all([startApi(), startApi(), start('jobs'), start('jobs')]);
    });

    afterAll(async () => {
      await Promise.all(children.map(({ child, exited }) => child.kill() && exited));
      await Promise.all([database.drop(), mailbox.close()]);
      expect(complaints).toEqual([]);
    });

    async function signUp(api) {
      const { call } = api.as(LEADS_OPERATOR_KEY);
      const team = await call(accountOperatorRoutes.addTeam, { body: { name: 'Team' } });
      const email = `${randomUUID()}@example.com`;
      const body = { email, password: PASSWORD, teamId: team.id, isAdmin: true };
      await call(accountOperatorRoutes.addUser, { body });
      const grant = await api.as('none').call(accountRoutes.signIn, { body });
      return { email, grant, token: grant.accessToken, accessToken: () => grant.accessToken };
    }

    async function load(api, records) {
      const path = `${scratchPath()}.json`;
      writeFileSync(path, JSON.stringify(records));
      expect((await api.leads('import', path, '--json')).json().rejected).toEqual([]);
    }

    function untilIdle() {
      const due = sql`select from pgboss.job where state <= 'active' and start_after <= now()`;
      return withStore({ DATABASE_URL: database.url }, ({ db }) =>
        expect.poll(async () => (await due.execute(db)).rows, { timeout: 60_000 }).toEqual([]),
      );
    }

    test('an update through one reaches a socket on the other, and notifies once', async () => {
      const project = { id: 'gym', title: 'Gym', stage: 'design' };
      const [users] = await Promise.all([
        Promise.all([east, west, east, west].map(signUp)),
        load(east, { projects: [project] }),
      ]);
      for (const { token } of users)
        await follow(west.as(token), { targetType: 'project', targetId: 'gym' });
      const sockets = await Promise.all(users.map((user) => connect(west, user)));
      const feedsBefore = sockets.map(({ heard }) => heard.length);

      const moved = { projects: [{ ...project, stage: 'bidding' }] };
      await load(east, moved);
      for (const [index, { heard }] of sockets.entries())
        await expect.poll(() => heard.slice(feedsBefore[index])).toContain('feed');
      await Promise.all([load(east, moved), load(west, moved)]);
      await untilIdle();
      for (const { token } of users) {
        expect((await west.as(token).call(updateRoutes.feed, {})).items).toHaveLength(1);
        const user = { call: (route) => east.as(token).call(route, {}) };
        expect(await notificationsOf(user)).toHaveLength(1);
      }
    });

    test('of many queued letters, each is sent once', async () => {
      const { token } = await signUp(east);
      const addresses = Array.from({ length: 24 }, (_, index) => `rep${index + 10}@example.com`);
      await Promise.all(
        addresses.map((email, index) =>
          (index % 2 ? east : west)
            .as(token)
            .call(teamRoutes.invite, { body: { email, displayName: 'Rep', isAdmin: false } }),
        ),
      );
      await expect.poll(() => mailbox.messages.length).toBeGreaterThanOrEqual(addresses.length);
      await untilIdle();
      expect(mailbox.messages.flatMap(({ recipients }) => recipients).sort()).toEqual(addresses);
    });

    test('a PDF sent to one is read by a worker, and served by the other on the first one’s link', async () => {
      const [{ token }] = await Promise.all([
        signUp(east),
        load(west, { projects: [{ id: 'pool', title: 'Pool', stage: 'bidding' }] }),
      ]);
      const [path, pdf] = [
        `${scratchPath()}.pdf`,
        Buffer.from(await makePdf(['Cover', 'Roofing by Carlisle'])),
      ];
      writeFileSync(path, pdf);
      await east.leads('attach', 'pool', path);

      const { hits } = await search(west.as(token), 'pool', 'carlisle');
      expect(hits.map(({ page }) => page)).toEqual([2]);
      const link = await east
        .as(token)
        .call(documentRoutes.link, { params: { id: hits[0].documentId } });
      expect(Buffer.from(await (await fetch(west.url + link.url)).arrayBuffer())).toEqual(pdf);
    });

    test('a sign-in made on one is refreshed on the other, and ends on both', async () => {
      const { grant } = await signUp(east);
      const renewed = await west.as('none').call(accountRoutes.refresh, { body: grant });
      const readFeed = () => east.as(renewed.accessToken).call(updateRoutes.feed, {});
      expect(await readFeed()).toMatchObject({ items: [] });
      await west.as('none').call(accountRoutes.signOut, { body: renewed });
      await expect(readFeed()).rejects.toMatchObject({ code: 'unauthenticated' });
    });

    test('wrong passwords are counted across both', async () => {
      const { email } = await signUp(east);
      const signIn = (api, password) =>
        api.as('none').call(accountRoutes.signIn, { body: { email, password } });
      const guesses = Array.from({ length: limits.failedSignIns }, (_, index) =>
        signIn(index % 2 ? east : west, 'wrong'),
      );
      expect((await outcomes(guesses)).refusals).toEqual([
        expect.not.stringMatching(/Try again in/),
      ]);
      for (const api of [east, west])
        await expect(signIn(api, PASSWORD)).rejects.toMatchObject({ code: 'too_many_attempts' });
    });
  },
);
