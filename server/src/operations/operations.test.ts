import { noteRoutes } from '@leads/contract/notes/routes';
import { notificationRoutes } from '@leads/contract/notifications/routes';
import { operationsOperatorRoutes as routes } from '@leads/contract/operations/operator-routes';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { ocrJob } from '../documents/ocr-job';
import { getDocument } from '../documents/queries';
import { addDocument, addProject } from '../documents/testing/documents';
import { newProjectTarget, notify, share } from '../testing/activity';
import { PASSWORD, useServer } from '../testing/server';

const METRICS_KEY = 'a-metrics-key-that-is-only-for-these-tests';
const server = useServer({ env: { LEADS_METRICS_KEY: METRICS_KEY } });

const get = (path, key = 'none') =>
  fetch(server.url + path, { headers: { authorization: `Bearer ${key}` } });
const failed = async (kind) => (await server.operator.call(routes.status, {})).failed[kind].items;

async function sharedWithDevice(message) {
  const user = await server.signUp({ displayName: 'Planted Name' });
  const sender = await server.signUp({ teamId: user.teamId });
  const target = await newProjectTarget(server);
  await user.call(notificationRoutes.register, {
    body: { service: 'local', token: `planted-${user.id}` },
  });
  await share(sender, user, target, { message });
  await notify(server);
  return { user, target };
}

test('the probes are open, and the metrics only to their key, which opens nothing else', async () => {
  const { grant } = await server.signUp({ isAdmin: true });
  const asked = [
    ['/healthz'],
    ['/livez'],
    ['/metrics', METRICS_KEY],
    ['/metrics', server.context.secrets.operatorKey],
    ['/metrics'],
    ['/metrics', grant.accessToken],
    ['/api/v1/operator/status', METRICS_KEY],
  ];
  const statuses = await Promise.all(asked.map(async (one) => (await get(...one)).status));
  expect(statuses).toEqual([200, 200, 200, 200, 401, 401, 401]);
});

test('metrics and logs count what happened, and hold nothing personal', async () => {
  const { user, target } = await sharedWithDevice('planted message');
  const body = { ...target, body: 'planted note', updatedAt: server.clock.now() };
  await user.call(noteRoutes.save, { params: { id: 'planted' }, body });
  await get('/api/v1/planted?q=planted');

  const metrics = await (await get('/metrics', METRICS_KEY)).text();
  expect(metrics.split('\n')).toEqual(
    expect.arrayContaining([
      'leads_request_seconds_count{method="PUT",route="/api/v1/notes/:id",status="204"} 1',
      expect.stringMatching(/^leads_job_seconds_count\{job="notify",outcome="done"\} [1-9]/),
      'leads_queued_jobs{job="import",state="waiting"} 0',
      'leads_push_outcomes_total{service="local",outcome="uncollected"} 1',
      'leads_pushes{state="uncollected"} 1',
      'leads_database_up 1',
    ]),
  );
  const everything = metrics + server.logLines.map((line) => JSON.stringify(JSON.parse(line)));
  for (const personal of ['planted', user.email, user.id, PASSWORD, user.grant.accessToken])
    expect(everything.toLowerCase()).not.toContain(personal.toLowerCase());
});

test('status lists failed documents, and retry indexes those that now can be', async () => {
  const projectId = await addProject(server);
  const broken = await addDocument(server, projectId, Buffer.from('%PDF-1.7'), { title: 'Torn' });
  const [unlucky, scanned] = [
    await addDocument(server, projectId, ['First'], { silent: true }),
    await addDocument(server, projectId, ['Second'], { silent: true }),
  ];
  await server.db
    .updateTable('documents')
    .set({ state: 'failed', failure: 'A fault' })
    .where('id', '=', unlucky.id)
    .execute();
  await server.db
    .updateTable('documents')
    .set({ awaitsOcr: true })
    .where('id', '=', scanned.id)
    .execute();
  await ocrJob.giveUp(server.context, { id: scanned.id, revision: 1 });

  const { stdout } = await server.leads(['status']);
  expect(stdout).toMatch(/^index-document +\d+ /m);
  expect(stdout).toContain('Failed documents: 3');
  expect(stdout).toContain(`${broken.id}  Torn (project ${projectId}): ${broken.failure}`);

  expect(await server.leads(['retry', 'documents'])).toMatchObject({
    status: 1,
    stdout: `3 tried again\n${broken.id}: ${broken.failure}\n`,
  });
  for (const { id } of [unlucky, scanned])
    expect(await getDocument(server.db, id)).toMatchObject({ state: 'ready', failure: null });
  const updates = server.db.selectFrom('updates').where('projectId', '=', projectId);
  expect(await updates.select('documentId').execute()).toEqual([{ documentId: unlucky.id }]);
});

test('a failed push is listed, and retry sends the one that is named', async () => {
  const { user } = await sharedWithDevice('Hello');
  await sharedWithDevice('Other');
  await server.db.updateTable('pushes').set({ state: 'failed', failure: 'HTTP 401' }).execute();
  const before = await failed('pushes');
  const push = before.find(({ subject }) => subject.includes(user.id));
  expect(push.reason).toBe('HTTP 401');

  expect(await server.leads(['retry', 'pushes', push.id, 'unknown'])).toMatchObject({
    status: 1,
    stdout: '1 tried again\nunknown: Not among the failed pushes\n',
  });
  await expect
    .poll(async () => (await user.call(notificationRoutes.collect)).items)
    .toMatchObject([{ body: 'Hello' }]);
  expect(await failed('pushes')).toEqual(before.filter((other) => other !== push));
});

test('a job that failed for good is listed, and retry runs it', async () => {
  await sql`alter table attempts rename to hidden`.execute(server.db);
  const { rows } = await sql`insert into pgboss.job (name, data, retry_limit)
    values ('clear-old-rows', '{}', 0) returning id`.execute(server.db);
  const [{ id }] = rows;
  await expect
    .poll(() => failed('jobs'))
    .toEqual([{ id, subject: 'clear-old-rows', reason: 'relation "…" does not exist' }]);
  await sql`alter table hidden rename to attempts`.execute(server.db);

  expect(await server.operator.call(routes.retry, { body: { kind: 'jobs' } })).toEqual({
    ids: [id],
  });
  const left = sql`select from pgboss.job where id = ${id}`;
  await expect.poll(async () => (await left.execute(server.db)).rows).toEqual([]);
});
