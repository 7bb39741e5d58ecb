import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { accountOperatorRoutes } from '@leads/contract/accounts/operator-routes';
import { accountRoutes } from '@leads/contract/accounts/routes';
import { documentOperatorRoutes } from '@leads/contract/documents/operator-routes';
import { followRoutes } from '@leads/contract/follows/routes';
import { intakeOperatorRoutes } from '@leads/contract/intake/operator-routes';
import { noteRoutes } from '@leads/contract/notes/routes';
import { notificationRoutes } from '@leads/contract/notifications/routes';
import { operationsOperatorRoutes } from '@leads/contract/operations/operator-routes';
import { shareRoutes } from '@leads/contract/shares/routes';
import { makePdf } from '@leads/spec-reader/testing/pdfs';
import { sql } from 'kysely';
import { createApiClient } from '../../cli/api-client';
import { uploadFile } from '../../files/upload';
import { until } from './until';

export const ROWS = 1100;
export const PAGES = 120;
const TOKEN = 'ExponentPushToken[faults]';
const target = { targetType: 'project', targetId: 'job-0' };

function list(count, stage) {
  const row = (n) => `job-${n},Job ${n},${stage},"Plano, TX",USD`;
  return [
    'id,title,stage,address,currency',
    ...Array.from({ length: count }, (_, n) => row(n)),
  ].join('\n');
}

const recordsBy = {
  projects: 'select id, title, stage, lat, search::text from projects order by id',
  updates: 'select target_id, kind, summary from updates order by id',
  imports: 'select cursor, tally, failure from imports order by started_at',
  documents: 'select title, state, page_count, failure, reader_version from documents',
  pages: 'select page, text from document_pages order by page',
  passages: 'select page, part, search::text from document_passages order by page, part',
  notes: 'select id, body from notes order by id',
  notifications: 'select title, body from notification_log order by id',
  leftOver: 'select id from outbox union all select id from catalogue_changes',
};

/**
 * One day's work, the same in every test: an import, a document, a note and a share, each
 * acknowledged when its step resolves. Whatever befalls it, it must end with the same records.
 */
export async function beginStory(site) {
  const call = (route, input = {}) => site.api.operator.call(route, input);

  async function upload(name, content) {
    const path = join(site.scratch, name);
    await writeFile(path, content);
    return (await uploadFile({ call }, path)).hash;
  }

  async function importList(count, stage) {
    const hash = await upload('list.csv', list(count, stage));
    await call(intakeOperatorRoutes.start, { body: { hash, format: 'csv' } });
  }

  const status = () => call(operationsOperatorRoutes.status);
  const isIdle = ({ queues }) =>
    queues.every((one) => one.waiting + one.running + one.delayed === 0);
  const idle = () => until(async () => isIdle(await status()));

  async function signUp(teamId, displayName) {
    const body = {
      teamId,
      displayName,
      email: `${displayName}@example.com`,
      password: randomUUID(),
    };
    await call(accountOperatorRoutes.addUser, { body });
    const { user, accessToken } = await call(accountRoutes.signIn, { body });
    const asUser = (route, input) => createApiClient(site.api.url, accessToken).call(route, input);
    return { id: user.id, accessToken, call: asUser };
  }

  await importList(20, 'design');
  const team = await call(accountOperatorRoutes.addTeam, { body: { name: 'Team' } });
  const [ana, bo] = [await signUp(team.id, 'Ana'), await signUp(team.id, 'Bo')];
  await idle();
  await ana.call(notificationRoutes.register, { body: { service: 'expo', token: TOKEN } });
  await ana.call(followRoutes.follow, { params: target });

  const steps = {
    import: () => importList(ROWS, 'bidding'),
    async attach() {
      const pages = Array.from({ length: PAGES }, (_, n) => `Page ${n} of the roofing manual`);
      const hash = await upload('manual.pdf', await makePdf(pages));
      const body = { hash, type: 'specification', title: 'Manual' };
      // Nobody follows this one, so that no push is in flight while it is indexed.
      await call(documentOperatorRoutes.attach, { params: { id: 'job-1' }, body });
    },
    note: () =>
      ana.call(noteRoutes.save, {
        params: { id: 'note' },
        body: { ...target, body: 'Call the architect', updatedAt: new Date() },
      }),
    share: () =>
      bo.call(shareRoutes.send, {
        params: { id: 'share' },
        body: { ...target, toUserId: ana.id, message: 'Yours?' },
      }),
  };
  const begun = new Set();
  const take = (name) => async () => {
    await steps[name]();
    begun.add(name);
  };

  return {
    ...Object.fromEntries(Object.keys(steps).map((name) => [name, take(name)])),
    ana,
    bo,
    idle,
    status,
    readNotes: async () => (await ana.call(noteRoutes.list, { query: target })).items,
    /** Takes the steps that are left, stops every process, and reads what they have left. */
    async finish() {
      for (const name of Object.keys(steps).filter((step) => !begun.has(step))) {
        await idle();
        await steps[name]();
      }
      await idle();
      const { failed, pendingPushes } = await status();
      await Promise.all(site.processes.map(({ kill }) => kill()));
      const records = await site.withDatabase(async (db) => {
        const tables = {};
        for (const [name, query] of Object.entries(recordsBy))
          tables[name] = (await sql.raw(query).execute(db)).rows;
        return tables;
      });
      const pushes = site.expo.messagesTo(TOKEN).map(({ body }) => body);
      const errors = site.processes.flatMap(
        ({ log }) => log().match(/^(?!\{"level":40).+/gm) ?? [],
      );
      return { ...records, pushes, failed, pendingPushes, errors };
    },
  };
}
