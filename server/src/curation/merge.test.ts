import { catalogueRoutes } from '@leads/contract/catalogue/routes';
import { curationOperatorRoutes as routes } from '@leads/contract/curation/operator-routes';
import { documentRoutes } from '@leads/contract/documents/routes';
import { followRoutes } from '@leads/contract/follows/routes';
import { offlineRoutes } from '@leads/contract/offline/routes';
import { shareRoutes } from '@leads/contract/shares/routes';
import { standingRoutes } from '@leads/contract/standing/routes';
import { updateRoutes } from '@leads/contract/updates/routes';
import { beforeAll, describe, expect, test } from 'vitest';
import { pagesWith } from '../documents/testing/documents';
import { operationsOf, requestsFor } from '../http/testing/requests';
import { painting, roofing } from '../reading/testing/manual';
import { inBrief, seller, standingOn } from '../standing/testing/calls';
import { connect } from '../sync/testing/client';
import { follow, notificationsOf, notify, share } from '../testing/activity';
import { loadRecords, saveFile, tablesMatching } from '../testing/records';
import { useServer } from '../testing/server';
import { company, idsFound, notesOn, project, read, writeNote } from './testing/calls';

const server = useServer();
const merge = (kind, duplicateId, survivorId) =>
  server.operator.call(routes.merge, { body: { kind, duplicateId, survivorId } });

/** What each reading route under `collection` answers for an id. */
async function repliesFor(user, collection, id) {
  const headers = { authorization: `Bearer ${await user.accessToken()}` };
  const replies = {};
  for (const operation of await operationsOf(server)) {
    const { method, path } = operation;
    if (method !== 'GET' || !path.startsWith(`/api/v1/${collection}/{id}`)) continue;
    const [{ address }] = requestsFor(operation, { ids: [id], text: 'x', known: {} });
    const response = await fetch(server.url + address, { headers });
    replies[path] = [response.status, await response.text()];
  }
  return replies;
}

describe('two projects', () => {
  const kept = {
    id: 'kept',
    title: 'Harbour Library',
    stage: 'bidding',
    town: 'Austin',
    region: 'TX',
  };
  const twin = { id: 'twin', title: 'Harbor Library', stage: 'design', bidDate: '2027-04-01' };
  const file = (id, projectId, fileUrl) => ({
    id,
    projectId,
    fileUrl,
    title: id,
    type: 'specification',
  });
  const records = (changes = {}) => ({
    companies: ['a', 'b'].map((id) => ({ id, name: `Builder ${id}` })),
    contacts: [{ id: 'pat', companyId: 'a', name: 'Pat' }],
    projects: [
      { ...twin, valueMin: 5, currency: 'CAD', town: 'Dallas', region: 'TX', ...changes },
      kept,
    ],
    participations: [
      { projectId: 'kept', companyId: 'a', role: 'bidder' },
      { projectId: 'twin', companyId: 'a', role: 'bidder', contactId: 'pat' },
      { projectId: 'twin', companyId: 'b', role: 'bidder' },
    ],
    documents: [
      file('paint', 'kept', 'painting.pdf'),
      file('copy', 'twin', 'painting.pdf'),
      file('roof', 'twin', 'roofing.pdf'),
    ],
  });
  let user, mate;

  beforeAll(async () => {
    await saveFile(server, 'painting.pdf', [painting]);
    await saveFile(server, 'roofing.pdf', [roofing]);
    expect((await loadRecords(server, records())).rejected).toEqual([]);
    user = await seller(server, ['07'], 'Northlake Roofing', 'Veltrane');
    mate = await server.signUp({ teamId: user.teamId });
    for (const id of ['kept', 'twin']) await follow(user, project(id));
    await follow(mate, project('twin'));
    await writeNote(user, project('twin'), 'Before');
    await share(user, mate, project('twin'));
    const body = { brandId: user.brandId, section: '075500', standing: 'basis_of_design' };
    await user.call(standingRoutes.correct, { params: { id: 'twin' }, body });
    await notify(server);

    const { stdout } = await server.leads(['merge', 'project', 'twin', '--into', 'kept']);
    expect(stdout).toBe('Merged "Harbor Library" into "Harbour Library"\n');
    await notify(server);
  });

  test('become one that keeps its own fields, and gains the rest', async () => {
    expect(await idsFound(user, { query: 'library' })).toEqual(['kept']);
    expect(await read(user, catalogueRoutes.project, 'kept')).toMatchObject({
      ...{ title: kept.title, stage: 'bidding', town: 'Austin', documentCount: 2 },
      ...{ bidDate: twin.bidDate, valueMin: 5, currency: 'CAD' },
      participants: [{ contact: { id: 'pat' } }, { company: { id: 'b' } }],
    });
    expect(await pagesWith(user, 'kept', 'Veltrane')).toEqual([1]);
    expect(inBrief((await standingOn(user, 'kept')).items).join()).toMatch(
      /Northlake Roofing basis_of_design.*Veltrane listed/,
    );
    const { items: history } = await read(user, updateRoutes.projectHistory, 'kept');
    expect(history.map(({ summary }) => summary).sort()).toEqual([
      'New bidder: Builder a',
      'New bidder: Builder b',
      'New document: paint',
      'roof lists Veltrane',
    ]);
    for (const one of [user, mate]) {
      expect((await one.call(followRoutes.list)).items).toMatchObject([project('kept')]);
    }
    const { items: shares } = await mate.call(shareRoutes.list, { query: { box: 'inbox' } });
    expect(shares).toMatchObject([project('kept')]);
  });

  test('leave the old id in no table that is read by it', async () => {
    expect(await tablesMatching(server, '"twin"')).toEqual([
      'merged_records',
      'notification_log',
      'retirements',
    ]);
  });

  test('answer to the old id in every route, and for a note sent late', async () => {
    const replies = await repliesFor(user, 'projects', 'twin');
    expect(replies).toEqual(await repliesFor(user, 'projects', 'kept'));
    expect(new Set(Object.values(replies).map(([status]) => status))).toEqual(new Set([200]));
    expect(await read(user, documentRoutes.get, 'copy')).toMatchObject({ id: 'paint' });
    const bundles = await user.call(offlineRoutes.bundles, {
      body: { targets: [project('twin')] },
    });
    expect(bundles.projects).toMatchObject([{ project: { id: 'kept' } }]);

    await writeNote(user, project('twin'), 'Late');
    for (const id of ['kept', 'twin']) {
      expect(await notesOn(user, project(id))).toEqual(['Before', 'Late']);
    }
    await mate.call(followRoutes.unfollow, { params: project('twin') });
    expect((await mate.call(followRoutes.list)).items).toEqual([]);
  });

  test('take from a later import what has changed, once, and nothing else', async () => {
    const before = await read(user, catalogueRoutes.project, 'kept');
    const unchanged = { projects: { created: 0, updated: 0, unchanged: 2 }, rejected: [] };
    server.clock.advance({ minutes: 1 });
    expect(await loadRecords(server, records())).toMatchObject(unchanged);
    expect(await read(user, catalogueRoutes.project, 'kept')).toEqual(before);

    const awarded = records({ stage: 'awarded' });
    expect((await loadRecords(server, awarded, { dryRun: true })).projects.updated).toBe(1);
    expect((await loadRecords(server, awarded)).projects.updated).toBe(1);
    expect(await loadRecords(server, awarded)).toMatchObject(unchanged);
    expect(await read(user, catalogueRoutes.project, 'twin')).toMatchObject({
      ...{ id: 'kept', title: kept.title, stage: 'awarded', town: 'Austin', documentCount: 2 },
    });
    expect(await notificationsOf(user)).toMatchObject([{ data: project('kept') }]);
  });
});

test('a chain of merges resolves, tells devices, and can be repeated but not reversed', async () => {
  const ids = ['one', 'two', 'three'];
  await loadRecords(server, { projects: ids.map((id) => ({ id, title: id, stage: 'design' })) });
  const user = await server.signUp();
  const { heard } = await connect(server, user);
  await merge('project', 'one', 'two');
  await merge('project', 'two', 'three');
  await expect.poll(() => heard).toEqual(['catalogue', 'catalogue']);
  expect(await read(user, catalogueRoutes.project, 'one')).toMatchObject({ id: 'three' });

  await merge('project', 'two', 'three');
  await expect(merge('project', 'three', 'two')).rejects.toThrow('No project has the id two');
  await expect(merge('project', 'three', 'three')).rejects.toThrow('two different');
  await expect(merge('company', 'one', 'three')).rejects.toThrow('No company');
});

test('notes and an import that race a merge all end on the survivor', async () => {
  const projects = ['left', 'right'].map((id) => ({ id, title: 'Ferry', stage: 'design' }));
  await loadRecords(server, { projects });
  const user = await server.signUp();
  const texts = [...'abcdefghijkl'];
  const write = (text) => writeNote(user, project('left'), text);
  await Promise.all([
    loadRecords(server, { projects }),
    ...texts.slice(0, 6).map(write),
    merge('project', 'left', 'right'),
    ...texts.slice(6).map(write),
  ]);
  expect(await notesOn(user, project('right'))).toEqual(texts);
  expect(await idsFound(user, { query: 'ferry' })).toEqual(['right']);
});

test('merged firms stay one, whether a list gives their ids or only their names', async () => {
  const mapping = await saveFile(
    server,
    'town.yaml',
    'project: { id: Id, title: Title, stage: Stage, town: Town, region: { constant: TX } }\nfirms: [{ role: architect, name: Firm }]',
  );
  const list = async (...rows) => {
    const lines = rows.map(([id, firm]) => `${id},School,design,Waco,${firm}`);
    const path = await saveFile(
      server,
      'town.csv',
      ['Id,Title,Stage,Town,Firm', ...lines].join('\n'),
    );
    expect((await server.leads(['import', path, '--mapping', mapping])).status).toBe(0);
  };
  const records = (phone) => ({
    companies: [
      { id: 'okafor', name: 'Okafor Architects', town: 'Waco', region: 'TX' },
      { id: 'okafor-2', name: 'Okafor Design', town: 'Waco', region: 'TX', phone },
    ],
    contacts: [{ id: 'ada', companyId: 'okafor-2', name: 'Ada' }],
  });
  await loadRecords(server, records('555 0100'));
  await list(['s1', 'Okafor Design Inc.'], ['s2', 'Okafor Arch']);
  const user = await server.signUp();
  await follow(user, company('okafor-2'));
  await writeNote(user, company('okafor-2'), 'Call Ada');

  const found = await server.leads(['find', 'company', 'okafor', '--json']);
  const duplicates = found.json().items.filter(({ id }) => id !== 'okafor');
  expect(duplicates).toHaveLength(2);
  for (const { id } of duplicates) await merge('company', id, 'okafor');
  await loadRecords(server, records('555 0199'));
  await list(['s1', 'Okafor Design Inc.'], ['s3', 'OKAFOR ARCH'], ['s4', 'Okafor Design']);

  expect(await idsFound(user, { kind: 'company', query: 'okafor' })).toEqual(['okafor']);
  expect(await read(user, catalogueRoutes.company, 'okafor')).toMatchObject({
    ...{ name: 'Okafor Architects', phone: '555 0199' },
    ...{ contacts: [{ id: 'ada' }], activeProjectCount: 4 },
  });
  expect(await repliesFor(user, 'companies', 'okafor-2')).toEqual(
    await repliesFor(user, 'companies', 'okafor'),
  );
  expect(await notesOn(user, company('okafor'))).toEqual(['Call Ada']);
  expect(await tablesMatching(server, '"okafor-2"')).toEqual(['merged_records', 'retirements']);
});
