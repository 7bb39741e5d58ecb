import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { catalogueRoutes } from '@leads/contract/catalogue/routes';
import { savedSearchRoutes } from '@leads/contract/saved-searches/routes';
import { expect, test } from 'vitest';
import { follow, notificationsOf, notify } from '../testing/activity';
import { useServer } from '../testing/server';

const server = useServer();

async function load(records) {
  const path = join(server.context.settings.dataDir, `${randomUUID()}.json`);
  await writeFile(path, `\ufeff${JSON.stringify(records)}`);
  const { status, json } = await server.leads(['import', path, '--json']);
  await notify(server);
  return { status, ...json() };
}

const project = (id, fields = {}) => ({ id, title: 'Library', stage: 'design', ...fields });

test('bad records are reported by row and column while good ones load', async () => {
  const report = await load({
    projects: [
      project('good'),
      project('b', { bidDate: '2027-02-30' }),
      project('good', { title: 'Other' }),
      null,
    ],
    participations: [{ projectId: 'good', companyId: 'nobody', role: 'owner' }],
    documents: [
      { projectId: 'good', type: 'plan', title: 'Plans', fileUrl: 'missing.pdf' },
      { projectId: 'good', type: 'plan', title: 'Plans', fileUrl: '../other.pdf' },
    ],
  });
  expect(report).toMatchObject({
    status: 1,
    projects: { created: 1 },
    rejected: [
      { table: 'projects', row: 2, column: 'bidDate' },
      { table: 'projects', row: 3, message: expect.stringContaining('Row 1 has the same id') },
      { table: 'projects', row: 4 },
      { table: 'participations', row: 1, message: 'No such company: "nobody"' },
      { table: 'documents', row: 1, message: 'missing.pdf: No such file' },
      {
        table: 'documents',
        row: 2,
        message: "../other.pdf: It must lie in the imported file's folder",
      },
    ],
  });
});

test('a later file erases nothing, tells a follower once, and changes nothing the second time', async () => {
  const user = await server.signUp();
  const point = { lat: 33.02, lon: -96.7 };
  await load({
    projects: [
      project('p', { address: 'Plano, TX', bidDate: '2027-03-23', valueMin: 5, ...point }),
    ],
  });
  await follow(user, { targetType: 'project', targetId: 'p' });
  const later = {
    companies: [{ id: 'c', name: 'Builder' }],
    projects: [project('p', { stage: 'bidding', bidDate: '2027-03-28' })],
    participations: [{ projectId: 'p', companyId: 'c', role: 'bidder' }],
  };
  expect(await load(later)).toMatchObject({ status: 0, projects: { updated: 1 } });
  const updatedAt = server.clock.now().toISOString();
  server.clock.advance({ days: 1 });
  expect(await load(later)).toMatchObject({ projects: { unchanged: 1 } });

  const stored = await user.call(catalogueRoutes.project, { params: { id: 'p' } });
  expect(stored).toMatchObject({ ...point, town: 'Plano', valueMin: 5, updatedAt });
  expect((await notificationsOf(user)).map(({ body }) => body.split('\n'))).toEqual([
    [
      'Stage moved from Design to Bidding',
      'Bid date moved from 23 Mar to 28 Mar',
      'New bidder: Builder',
    ],
  ]);
});

test('an alert reports a project the first time it matches, and never its baseline', async () => {
  const user = await server.signUp();
  const pools = (stages) => ({
    projects: stages.map((stage, n) => project(`pool${n}`, { title: 'Pool', stage })),
  });
  await load(pools(['bidding', 'design']));
  const search = { kind: 'project', query: 'pool', filters: { stage: ['bidding'] }, near: null };
  await user.call(savedSearchRoutes.save, {
    params: { id: 's' },
    body: { name: 'Pools', search, alertsOn: true },
  });

  await load(pools(['on_hold', 'bidding', 'bidding']));
  await load(pools(['bidding', 'on_hold', 'bidding']));
  await load(pools(['bidding', 'bidding', 'bidding']));
  expect(await notificationsOf(user)).toMatchObject([
    { body: '2 new projects match pool', data: { targetType: 'search', targetId: 's' } },
  ]);
});
