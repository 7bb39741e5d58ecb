import { routePath } from '@leads/contract/api/route';
import { exportRoutes as routes } from '@leads/contract/exports/routes';
import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import ICAL from 'ical.js';
import { sql } from 'kysely';
import { afterEach, beforeAll, expect, test, vi } from 'vitest';
import { follow } from '../testing/activity';
import {
  insertCompanies,
  insertContacts,
  insertParticipations,
  insertProjects,
} from '../testing/rows';
import { useServer } from '../testing/server';
import { vcard } from './vcard';

const server = useServer();
let user;
beforeAll(async () => void (user = await server.signUp()));
afterEach(() => vi.unstubAllEnvs());

const table = (csv) => parse(csv, { columns: true, bom: true });
const exported = async (body) => table(await user.call(routes.search, { body }));
const eventOf = (id) => user.call(routes.bidDate, { params: { id } });

test('a row has a stable key, readable values and the firms to call', async () => {
  await insertProjects(server, {
    id: '00123',
    title: 'Häfele "North" Hall,\nphase 2',
    stage: 'on_hold',
    valueMax: 4_200_000,
    bidDate: '2027-03-23',
    bidTime: '14:00',
    lat: 32.78,
    lon: -96.8,
  });
  const firms = await insertCompanies(server, { id: 'a', name: 'Arc' }, { id: 'b', name: 'Beam' });
  await insertParticipations(
    server,
    ...firms.map(({ id }) => ({ projectId: '00123', companyId: id, role: 'architect' })),
  );

  expect(await exported({ query: 'hafele' })).toMatchObject([
    {
      Key: 'project:00123',
      Name: 'Häfele "North" Hall,\nphase 2',
      Stage: 'On hold',
      'Value from': '',
      'Value to': '4200000',
      'Bid date': '2027-03-23',
      'Bid time': '2:00 PM',
      Architect: 'Arc; Beam',
      Longitude: '-96.8',
      'Updated (UTC)': '2027-03-01 15:00',
      Link: `${server.url}/projects/00123`,
    },
  ]);
});

test('the file has the byte order mark and line ends that Excel needs, even with no rows', async () => {
  const response = await fetch(server.url + routePath(routes.follows), {
    headers: { authorization: `Bearer ${await user.accessToken()}` },
  });
  expect(response.headers.get('content-type')).toBe('text/csv; charset=utf-8');
  expect(Buffer.from(await response.arrayBuffer()).toString()).toMatch(/^\uFEFF"Key",.*\r\n$/);
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t=1'])('%j stays text in a cell', async (start) => {
  const [{ id, name }] = await insertCompanies(server, { name: `${start} formula` });
  const rows = await exported({ kind: 'company', query: 'formula' });
  expect(rows.find(({ ID }) => ID === id).Name).toBe(`'${name}`);
});

test('10,000 results are exported whole and in order, and one more is refused', async () => {
  await sql`
    insert into projects (id, title, stage, currency, description, address, region, value_max,
      search, created_at, updated_at)
    select 'bulk-' || n, 'Depot', 'design', 'USD', '', '', 'WY', n, '', now(), now()
    from generate_series(1, 10000) as n`.execute(server.db);
  const body = { filters: { region: ['WY'] }, sort: 'value' };
  expect((await exported(body)).map(({ ID }) => ID)).toEqual(
    Array.from({ length: 10_000 }, (_, n) => `bulk-${10_000 - n}`),
  );

  await insertProjects(server, { region: 'WY' });
  await expect(exported(body)).rejects.toThrow('at most 10,000 rows');
});

test('followed projects and companies share one table', async () => {
  const follower = await server.signUp();
  await insertProjects(server, { id: 'same' });
  await insertCompanies(server, { id: 'same', phone: '214 555 0142' });
  await follow(follower, { targetType: 'project', targetId: 'same' });
  server.clock.advance({ minutes: 1 });
  await follow(follower, { targetType: 'company', targetId: 'same' });

  expect(table(await follower.call(routes.follows))).toMatchObject([
    { Key: 'company:same', Stage: '', Phone: '214 555 0142' },
    { Key: 'project:same', Stage: 'Bidding', Phone: '' },
  ]);
});

test.each(['Pacific/Honolulu', 'Pacific/Tongatapu'])('a bid keeps its day in %s', async (zone) => {
  vi.stubEnv('TZ', zone);
  const bidDate = '2027-12-31';
  const [allDay, timed] = await insertProjects(server, { bidDate }, { bidDate, bidTime: '23:30' });
  expect(await eventOf(allDay.id)).toContain(
    'DTSTART;VALUE=DATE:20271231\r\nDTEND;VALUE=DATE:20280101\r\n',
  );
  expect(await eventOf(timed.id)).toContain('DTSTART:20271231T233000\r\n');
});

test('a title cannot add to an event, and a project with no bid date has none', async () => {
  const title = 'Pool; a, b\r\nEND:VEVENT\rBEGIN:VEVENT';
  const [dated, undated] = await insertProjects(server, { title, bidDate: '2027-03-23' }, {});
  const events = ICAL.Component.fromString(await eventOf(dated.id)).getAllSubcomponents();
  expect(events.map((event) => event.getFirstPropertyValue('summary'))).toEqual([
    'Bids due: Pool; a, b\nEND:VEVENT\nBEGIN:VEVENT',
  ]);
  await expect(eventOf(undated.id)).rejects.toThrow('no bid date');
});

test('a contact becomes a vCard', async () => {
  const [{ id: companyId }] = await insertCompanies(server, { name: 'Lee; Park, Inc.' });
  const contact = {
    name: 'Mary Ann Lee, AIA',
    title: '',
    phone: '(214) 555-0142',
    email: 'm@x.co',
  };
  await insertContacts(server, { id: 'lee', companyId, ...contact });

  expect((await user.call(routes.contact, { params: { id: 'lee' } })).split('\r\n')).toEqual([
    'BEGIN:VCARD',
    'VERSION:3.0',
    'UID:contact:lee',
    'FN:Mary Ann Lee\\, AIA',
    'N:Lee;Mary Ann;;;AIA',
    'ORG:Lee\\; Park\\, Inc.',
    'TEL;TYPE=WORK:(214) 555-0142',
    'EMAIL;TYPE=WORK:m@x.co',
    'END:VCARD',
    '',
  ]);
});

test('no text adds a line to a vCard', () => {
  const unit = fc.constantFrom('\r', '\n', '\u2028', ';', ',', '\\', ':', 'é', 'END:VCARD', ' ');
  const names = ['UID', 'FN', 'N', 'ORG', 'TITLE', 'TEL', 'EMAIL'];
  fc.assert(
    fc.property(fc.string({ unit, minLength: 1 }), (text) => {
      const fields = ['id', 'name', 'title', 'companyName', 'phone', 'email'];
      const card = vcard(Object.fromEntries(fields.map((field) => [field, text])));
      const lines = card
        .replaceAll('\r\n ', '')
        .trim()
        .split(/\r\n|[\r\n\u2028]/);
      expect(lines.slice(2, -1).map((line) => /^\w+/.exec(line)[0])).toEqual(names);
    }),
    { seed: 20270106 },
  );
});
