import { randomUUID } from 'node:crypto';
import { symlink, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { catalogueRoutes } from '@leads/contract/catalogue/routes';
import { intakeRoutes } from '@leads/contract/intake/routes';
import { savedSearchRoutes } from '@leads/contract/saved-searches/routes';
import { makePdf } from '@leads/spec-reader/testing/pdfs';
import { expect, test } from 'vitest';
import { follow, notificationsOf, notify } from '../testing/activity';
import { useServer } from '../testing/server';
import { importFile } from './import-file';

const server = useServer();

async function save(extension, contents) {
  const path = join(server.context.settings.dataDir, `${randomUUID()}.${extension}`);
  await writeFile(path, contents);
  return path;
}

const saveJson = (records) => save('json', `\ufeff${JSON.stringify(records)}`);

async function load(records, options = {}) {
  const report = await importFile(server.operator, await saveJson(records), options);
  await notify(server);
  return report;
}

const loadList = async (lines, mapping) =>
  importFile(server.operator, await save('csv', lines.join('\n')), { mapping });
const storedProject = (id) =>
  server.db.selectFrom('projects').selectAll().where('id', '=', id).executeTakeFirst();

async function summariesOf(projectId) {
  const updates = server.db
    .selectFrom('updates')
    .select('summary')
    .where('projectId', '=', projectId);
  return (await updates.orderBy('id').execute()).map(({ summary }) => summary);
}

const project = (id, fields = {}) => ({ id, title: 'Library', stage: 'design', ...fields });

test('an open range clears the bound that it leaves open, and a blank cell clears none', async () => {
  const boundsAfter = async (cells) => {
    await loadList(['id,title,stage,value,valueMin', `ranged,Hall,design,${cells}`]);
    const { valueMin, valueMax } = await storedProject('ranged');
    return [valueMin, valueMax];
  };
  expect(await boundsAfter('$5M - $10M,')).toEqual([5e6, 10e6]);
  expect(await boundsAfter(',6000000')).toEqual([6e6, 10e6]);
  expect(await boundsAfter('$10M+,')).toEqual([10e6, null]);
  expect(await boundsAfter('Under $20M,')).toEqual([null, 20e6]);
});

test('bad records are reported by row and column while good ones load', async () => {
  await symlink(process.execPath, join(server.context.settings.dataDir, 'link.pdf'));
  const path = await saveJson({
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
      { projectId: 'good', type: 'plan', title: 'Plans', fileUrl: 'link.pdf' },
    ],
  });
  const { status, stderr, json } = await server.leads(['import', path, '--json']);
  expect(status).toBe(1);
  expect(stderr).toContain('Rejected: projects row 2, bidDate: Must be a real date');
  expect(json()).toMatchObject({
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
      { table: 'documents', row: 3, message: expect.stringContaining('must lie in') },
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
  expect(await load(later)).toMatchObject({ rejected: [], projects: { updated: 1 } });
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

test('a dry run reports what an import would, and changes nothing', async () => {
  await load({ projects: [project('dry-old')] });
  const records = {
    companies: [{ id: 'dry-firm', name: 'Dry' }],
    projects: [project('dry-old', { stage: 'bidding' }), project('dry-new'), project('')],
    participations: ['dry-new', 'nothing'].map((projectId) => ({
      projectId,
      companyId: 'dry-firm',
      role: 'owner',
    })),
  };
  const rehearsal = await load(records, { dryRun: true });
  expect(rehearsal).toMatchObject({ projects: { created: 1, updated: 1 }, rejectedCount: 2 });
  expect(await storedProject('dry-old')).toMatchObject({ stage: 'design' });
  expect(await storedProject('dry-new')).toBeUndefined();
  expect(await load(records)).toEqual(rehearsal);
});

test("a source's first import is silent, and its firms are matched within a state", async () => {
  const mapping = await save(
    'yaml',
    `title: County permits
idPrefix: cp-
project: { id: No, title: Job, stage: Status, address: Site }
firms: [{ role: bidder, name: { column: Bidders, split: / } }]`,
  );
  const list = (stage, bidders) => [
    'No,Job,Status,Site,Bidders',
    `1,Gym,${stage},"Plano, TX",${bidders}`,
    '2,Pool,Design,"Austin, TX","OKAPI BUILDERS, L.L.C."',
    '3,Rink,Design,"Tulsa, OK",Okapi Builders',
  ];
  await loadList([list()[0], '1,Gym,Unheard of,,'], mapping);
  await loadList(list('Design', 'Okapi Builders Inc.'), mapping);
  expect(await summariesOf('cp-1')).toEqual([]);
  const firms = server.db.selectFrom('companies').select('region').where('name', 'ilike', 'okapi%');
  expect(await firms.orderBy('region').execute()).toEqual([{ region: 'OK' }, { region: 'TX' }]);

  server.clock.advance({ days: 1 });
  const { projects } = await loadList(list('Bidding', 'okapi builders / Tapir Co'), mapping);
  expect(projects).toEqual({ created: 0, updated: 1, unchanged: 2 });
  expect(await summariesOf('cp-1')).toEqual([
    'Stage moved from Design to Bidding',
    'New bidder: Tapir Co',
    'Bidder on Gym',
  ]);
  const user = await server.signUp();
  expect((await user.call(catalogueRoutes.project, { params: { id: 'cp-2' } })).source).toEqual({
    name: 'County permits',
    lastListedAt: server.clock.now().toISOString(),
  });
});

test('an import that began before a later list does not undo it', async () => {
  const mapping = await save(
    'yaml',
    'idPrefix: late-\nproject: { id: No, title: No, stage: Status }',
  );
  const earlier = server.clock.now();
  server.clock.advance({ days: 1 });
  await loadList(['No,Status', '1,bidding'], mapping);
  const later = server.clock.now();
  server.clock.set(earlier);
  const { projects } = await loadList(['No,Status', '1,design', '2,design'], mapping);
  server.clock.set(later);
  expect(projects).toEqual({ created: 1, updated: 0, unchanged: 1 });
  expect(await storedProject('late-1')).toMatchObject({ stage: 'bidding' });
});

test('under one key, a repeated row collapses and a different one is reported, batches apart', async () => {
  const mapping = await save('yaml', 'key: Job\nproject: { title: Job, stage: Status }');
  const filler = Array.from({ length: 600 }, (_, n) => `Shed ${n},design`);
  const report = await loadList(
    ['Job,Status', 'Gym,design', ...filler, 'Gym,design', 'GYM,bidding'],
    mapping,
  );
  expect(report).toMatchObject({
    projects: { created: 601, updated: 0 },
    warnings: [{ row: 603, message: 'It repeats row 2' }],
    rejected: [{ row: 604, message: expect.stringContaining('Row 2 has the same id or key') }],
  });
});

test("a provider's own Updates are added once", async () => {
  const about = { kind: 'new_project_for_company', createdAt: '2027-02-01T09:00:00-06:00' };
  const records = {
    companies: [{ id: 'own-firm', name: 'Own' }],
    projects: [project('own')],
    participations: [{ projectId: 'own', companyId: 'own-firm', role: 'owner' }],
    updates: [
      { targetType: 'project', targetId: 'own', kind: 'stage_change', summary: 'Funded' },
      { targetType: 'company', targetId: 'own-firm', summary: 'Bought the site', ...about },
      { targetType: 'company', targetId: 'nobody', summary: 'Lost', ...about },
    ],
  };
  await load(records);
  expect((await load(records)).rejected).toMatchObject([{ table: 'updates', row: 3 }]);
  expect(await summariesOf('own')).toEqual(['Owner on Library', 'Funded', 'Bought the site']);
});

test('a street learned from published points places later records, unless it is long', async () => {
  const at = (id, street, lat = undefined) =>
    project(id, { address: `${street}, Boise, ID`, lat, lon: lat && -116.2 });
  await load({
    projects: [
      at('s1', '1 Elm St', 43.6),
      at('s2', '9 Elm Street', 43.62),
      at('s3', '1 Long Rd', 43.5),
      at('s4', '9 Long Rd', 43.7),
    ],
  });
  await load({ projects: [at('s5', '5 ELM ST, Suite 2'), at('s6', '5 Long Rd')] });
  expect(await storedProject('s5')).toMatchObject({ precision: 'street', lat: 43.61 });
  expect(await storedProject('s6')).toMatchObject({ precision: 'town' });
  const user = await server.signUp();
  expect(await user.call(intakeRoutes.streets, { body: { town: 'BOISE', region: 'ID' } })).toEqual({
    items: [{ key: 'elm st', lat: 43.61, lon: -116.2 }],
  });
});

test('a published point survives a vaguer record, but not a move to another street', async () => {
  const point = { lat: 35.1, lon: -106.6 };
  const site = (address) => ({ projects: [project('site', { address })] });
  await load({ projects: [project('site', { address: '1 Oak St, Albuquerque, NM', ...point })] });
  for (const address of [
    'Albuquerque, NM',
    'To be announced',
    '1 Oak Street, Albuquerque, NM 87102',
  ]) {
    await load(site(address));
    expect(await storedProject('site')).toMatchObject({ ...point, precision: 'exact' });
  }
  const { warnings } = await load(site('8 Pine St, Albuquerque, NM'));
  expect(warnings).toMatchObject([{ message: expect.stringContaining('another address') }]);
  expect(await storedProject('site')).toMatchObject({ precision: 'town' });
});

test('a file that cannot be read ends its import with the cause', async () => {
  expect((await loadList(['id,name', '1,Gym'], undefined)).failure).toMatch(
    /no column named "title", "stage"/,
  );
  const path = await save('xlsx', 'id,title,stage');
  const { status, stderr } = await server.leads(['import', path]);
  expect([status, stderr]).toEqual([1, expect.stringContaining('not an XLSX workbook')]);
  await expect(loadList(['Job'], await save('yaml', 'project: { titel: Job }'))).rejects.toThrow(
    /titel/,
  );
  await expect(loadList(['Job'], 'ohio')).rejects.toThrow(/texas-tdlr/);
});

test('documents load silently when asked, and a damaged file never replaces a good one', async () => {
  const manual = { id: 'kept', projectId: 'revised', type: 'specification', title: 'Manual' };
  const loadFile = async (contents, options = {}) => {
    const documents = [{ ...manual, fileUrl: basename(await save('pdf', contents)) }];
    return load({ documents, projects: [project('revised')] }, options);
  };
  const stored = () =>
    server.db.selectFrom('documents').selectAll().where('id', '=', 'kept').executeTakeFirst();
  await loadFile(await makePdf(['Slate']), { silent: true });
  const good = await stored();

  expect((await loadFile('%PDF-1.7 torn')).rejected).toMatchObject([
    { row: 1, message: expect.stringMatching(/damaged.*keeps its earlier file/) },
  ]);
  expect(await stored()).toEqual({ ...good, state: 'ready' });
  expect(await summariesOf('revised')).toEqual([]);

  await loadFile(await makePdf(['Copper', 'Zinc']));
  expect(await stored()).toMatchObject({ state: 'ready', pageCount: 2 });
  expect(await summariesOf('revised')).toEqual(['Revised document: Manual']);
});

test('a file may name more documents than one request could', async () => {
  const documents = Array.from({ length: 1000 }, (_, n) => ({
    projectId: 'many',
    type: 'plan',
    title: 'Plans',
    fileUrl: `${'folder/'.repeat(160)}${n}.pdf`,
  }));
  const report = await load({ projects: [project('many')], documents });
  expect(report).toMatchObject({ projects: { created: 1 }, rejectedCount: 1000 });
  expect(report.rejected.at(-1).message).toMatch(/999.pdf: No such file$/);
});

test('a missing file is reported in plain words', async () => {
  expect(await server.leads(['import', 'absent.csv'])).toMatchObject({
    status: 1,
    stderr: 'absent.csv: no such file or directory\n',
  });
});
