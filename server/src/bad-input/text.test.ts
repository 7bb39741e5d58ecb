import { routePath } from '@leads/contract/api/route';
import { catalogueRoutes } from '@leads/contract/catalogue/routes';
import { curationOperatorRoutes, findable } from '@leads/contract/curation/operator-routes';
import { documentRoutes } from '@leads/contract/documents/routes';
import { exportRoutes } from '@leads/contract/exports/routes';
import { parse } from 'csv-parse/sync';
import ICAL from 'ical.js';
import { beforeAll, expect, test } from 'vitest';
import { company, idsFound, notesOn, project, writeNote } from '../curation/testing/calls';
import { search } from '../documents/testing/documents';
import { operationsOf, requestsFor } from '../http/testing/requests';
import { follow, notificationsOf, notify, share } from '../testing/activity';
import { loadRecords, saveFile } from '../testing/records';
import { useServer } from '../testing/server';
import { MARKUP } from './testing/wrong-values';

// One text goes into every field that takes any, and is looked for wherever those come out.

const server = useServer();
const TEXT = `${MARKUP}end`;
const TAG = '<img src=x onerror=alert(1)>';
let user, mate, documentId;

beforeAll(async () => {
  const fileUrl = '=1+1 <b> 50%\r\n.pdf';
  await saveFile(server, fileUrl, [`Flashing ${TAG} 50%_ done`]);
  const report = await loadRecords(server, {
    companies: [{ id: 'firm', name: TEXT, address: TEXT, phone: TEXT, specifiedProducts: [TEXT] }],
    contacts: [{ id: 'pat', companyId: 'firm', name: TEXT, title: TEXT, phone: TEXT, email: TEXT }],
    projects: [
      {
        ...{ id: TEXT, stage: 'bidding', bidDate: '2027-04-01' },
        ...{ title: TEXT, address: TEXT, buildingType: TEXT, description: TEXT },
      },
      { id: 'plain', title: 'Plain', stage: 'design' },
    ],
    participations: [{ projectId: TEXT, companyId: 'firm', role: 'architect', contactId: 'pat' }],
    documents: [{ projectId: TEXT, type: 'specification', title: TEXT, fileUrl }],
  });
  expect(report.rejected).toEqual([]);
  documentId = report.documents[0].id;
  user = await server.signUp();
  mate = await server.signUp({ teamId: user.teamId });
  for (const target of [project(TEXT), company('firm')]) await follow(user, target);
  await writeNote(user, project(TEXT), TEXT);
  await share(mate, user, project(TEXT), { message: TEXT });
  await notify(server);
});

const get = (address) =>
  fetch(new URL(address, server.url), {
    headers: { authorization: `Bearer ${user.grant.accessToken}` },
  });
const download = async (route, id) => (await get(routePath(route, { id }))).text();

test('it comes back as it was written', async () => {
  const params = { id: TEXT };
  expect(await user.call(catalogueRoutes.project, { params })).toMatchObject({
    ...{ title: TEXT, description: TEXT },
    participants: [{ company: { name: TEXT }, contact: { name: TEXT } }],
  });
  expect(await notesOn(user, project(TEXT))).toEqual([TEXT]);
  expect(await notificationsOf(user)).toMatchObject([{ body: TEXT }]);
  expect((await search(user, TEXT, 'flashing')).hits[0].snippet).toContain(TAG);
});

test('no reply that holds it could be taken for a page, or gains a header', async () => {
  const { url } = await user.call(documentRoutes.link, { params: { id: documentId } });
  const filling = { ids: [TEXT, 'firm', 'pat', documentId], text: TAG, known: {} };
  const addresses = (await operationsOf(server))
    .filter(({ method, security }) => method === 'GET' && security[0]?.user)
    .flatMap((operation) => requestsFor(operation, filling).map(({ address }) => address));
  const types = new Set();
  for (const address of [url, ...addresses]) {
    const response = await get(address);
    await response.arrayBuffer();
    expect(response.headers.get('x-extra'), address).toBeNull();
    expect(response.headers.get('x-content-type-options'), address).toBe('nosniff');
    types.add(response.headers.get('content-type').split(';')[0]);
  }
  expect([...types].sort()).toEqual([
    ...['application/json', 'application/pdf'],
    ...['text/calendar', 'text/csv', 'text/vcard'],
  ]);
});

test('it makes no formula and no row in a table', async () => {
  const rows = parse(await download(exportRoutes.follows), { bom: true });
  expect(rows).toHaveLength(3);
  expect(rows.flat()).toContain(`'${TEXT}`);
  expect(rows.flat().filter((cell) => /^[=+@\t\r]/.test(cell))).toEqual([]);
});

test('it adds no property to a calendar file or a vCard', async () => {
  for (const file of [
    await download(exportRoutes.bidDate, TEXT),
    await download(exportRoutes.contact, 'pat'),
  ]) {
    expect(JSON.stringify(ICAL.parse(file))).toContain(TAG);
    expect(file.split(/\r\n|[\r\n\u2028]/).filter((line) => /^X-Extra/i.test(line))).toEqual([]);
  }
});

test.each(['%', '_', 'Pl%', 'Pla_n', '.*', "' or ''='"])('%s is no wildcard', async (query) => {
  const isPrefix = query === 'Pl%';
  expect((await idsFound(user, { query })).includes('plain')).toBe(isPrefix);
  for (const kind of findable.options.filter((one) => !(isPrefix && one === 'project'))) {
    const body = { kind, query };
    const { items } = await server.operator.call(curationOperatorRoutes.find, { body });
    expect(items.filter(({ name }) => name !== TEXT)).toEqual([]);
  }
});

test('it reaches a terminal on one line', async () => {
  const { stdout } = await server.leads(['find', 'contact', 'pat']);
  expect(stdout.split(/[\r\n]/)).toEqual([expect.stringContaining(TAG), '']);
});
