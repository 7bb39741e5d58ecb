import { accountRoutes } from '@leads/contract/accounts/routes';
import { catalogueRoutes } from '@leads/contract/catalogue/routes';
import { curationOperatorRoutes as routes } from '@leads/contract/curation/operator-routes';
import { documentRoutes } from '@leads/contract/documents/routes';
import { mapRoutes } from '@leads/contract/map/routes';
import { savedSearchRoutes } from '@leads/contract/saved-searches/routes';
import { shareRoutes } from '@leads/contract/shares/routes';
import { standingRoutes } from '@leads/contract/standing/routes';
import { updateRoutes } from '@leads/contract/updates/routes';
import { addHours } from 'date-fns/addHours';
import { beforeAll, expect, test } from 'vitest';
import { addDocument, pagesWith } from '../documents/testing/documents';
import { reconsiderHeld } from '../notifications/outbox';
import { roofing } from '../reading/testing/manual';
import { addBrand, seller, standingOn } from '../standing/testing/calls';
import { connect } from '../sync/testing/client';
import { follow, newProjectTarget, notificationsOf, notify, share } from '../testing/activity';
import { loadRecords, saveFile, tablesMatching } from '../testing/records';
import { useServer } from '../testing/server';
import { idsFound, notesOn, project, read, writeNote } from './testing/calls';

const server = useServer();
const ask = (route, kind, id) => server.operator.call(route, { params: { kind, id } });
const find = async (kind, query) =>
  (await server.operator.call(routes.find, { body: { kind, query } })).items;

let manual;
beforeAll(async () => void (manual = await saveFile(server, 'roofing.pdf', [roofing])));

const documented = (id) => ({
  companies: [{ id: 'firm', name: 'Firm' }],
  projects: [{ id, title: id, stage: 'bidding', lat: 30, lon: -97 }],
  participations: [{ projectId: id, companyId: 'firm', role: 'bidder' }],
  documents: [{ projectId: id, title: 'Manual', type: 'specification', fileUrl: 'roofing.pdf' }],
});

async function downloadOf(user, id) {
  const { url } = await read(user, documentRoutes.link, id);
  return async () => (await fetch(new URL(url, server.url), { method: 'HEAD' })).status;
}

test('a withdrawn project is gone and stays gone, but for its notes, until reinstated', async () => {
  const { documents } = await loadRecords(server, documented('clinic'));
  const user = await seller(server, ['07'], 'Veltrane');
  const mate = await server.signUp({ teamId: user.teamId });
  await follow(user, project('clinic'));
  await share(user, mate, project('clinic'));
  await writeNote(user, project('clinic'), 'Before');
  const download = await downloadOf(user, documents[0].id);
  const viewport = { south: 29, north: 31, west: -98, east: -96, zoom: 8 };
  const pins = async () =>
    JSON.stringify(
      await user.call(mapRoutes.markers, {
        body: { query: 'clinic', kinds: ['project'], viewport },
      }),
    );
  expect([await download(), await pins()]).toEqual([200, expect.stringContaining('clinic')]);
  await notify(server);
  const { heard } = await connect(server, user);

  const { stdout } = await server.leads(['withdraw', 'project', 'clinic']);
  expect(stdout).toBe('Withdrew "clinic"\n');
  await expect.poll(() => heard).toContain('catalogue');
  await ask(routes.withdraw, 'project', 'clinic');
  const report = await loadRecords(server, documented('clinic'));
  expect(report).toMatchObject({ projects: { created: 0 }, rejected: [], warningCount: 3 });

  expect(await idsFound(user, { query: 'clinic' })).toEqual([]);
  expect(await pins()).not.toContain('clinic');
  expect(await download()).not.toBe(200);
  await expect(standingOn(user, 'clinic')).rejects.toThrow('No such project');
  expect(await mate.call(shareRoutes.list, { query: { box: 'inbox' } })).toMatchObject({
    unreadCount: 0,
  });
  await writeNote(user, project('clinic'), 'Late');
  expect(await tablesMatching(server, '"clinic"')).toEqual([
    'notes',
    'notification_log',
    'retirements',
  ]);

  expect(await find('withdrawn', 'clin')).toMatchObject([{ id: 'clinic' }]);
  await ask(routes.reinstate, 'project', 'clinic');
  await loadRecords(server, documented('clinic'));
  expect(await pagesWith(user, 'clinic', 'Veltrane')).toEqual([1]);
  expect(await notesOn(user, project('clinic'))).toEqual(['Before', 'Late']);
});

test('an alert that quiet hours hold back does not tell of a project withdrawn since', async () => {
  const user = await server.signUp();
  const search = { kind: 'project', query: 'stadium', filters: {}, near: null };
  const body = { name: 'Stadiums', search, alertsOn: true };
  await user.call(savedSearchRoutes.save, { params: { id: 'stadiums' }, body });
  const keepQuiet = (quietStart, quietEnd) =>
    server.db
      .updateTable('users')
      .set({ quietStart, quietEnd })
      .where('id', '=', user.id)
      .execute();
  const timeIn = (hours) => addHours(server.clock.now(), hours).toISOString().slice(11, 16);
  await keepQuiet(timeIn(-1), timeIn(1));
  const projects = ['east', 'west'].map((id) => ({ id, title: 'Stadium', stage: 'design' }));
  await loadRecords(server, { projects });
  await notify(server);
  expect(await notificationsOf(user)).toEqual([]);

  await ask(routes.withdraw, 'project', 'west');
  await keepQuiet(null, null);
  await server.context.transaction((tx) => reconsiderHeld(tx, user.id, server.clock.now()));
  await notify(server);
  expect(await notificationsOf(user)).toMatchObject([{ body: '1 new project matches stadium' }]);
});

test('a withdrawn document leaves search, standing, history and downloads', async () => {
  const user = await seller(server, ['07'], 'Veltrane');
  await loadRecords(server, documented('arena'));
  const [{ id }] = await find('document', 'arena');
  const download = await downloadOf(user, id);
  expect((await standingOn(user, 'arena')).items).toMatchObject([{ standing: 'listed' }]);

  await ask(routes.withdraw, 'document', id);
  const report = await loadRecords(server, documented('arena'));
  expect(report).toMatchObject({ documents: [], rejected: [], warningCount: 1 });
  const attached = await server.leads(['attach', 'arena', manual]);
  expect(attached.stderr).toContain(`leads reinstate document ${id}`);

  expect(await pagesWith(user, 'arena', 'Veltrane')).toEqual([]);
  expect(await download()).not.toBe(200);
  expect(await read(user, catalogueRoutes.project, 'arena')).toMatchObject({ documentCount: 0 });
  expect((await standingOn(user, 'arena')).items).not.toMatchObject([{ standing: 'listed' }]);
  expect(JSON.stringify(await read(user, updateRoutes.projectHistory, 'arena'))).not.toMatch(
    /Manual/,
  );
  expect(await tablesMatching(server, id)).toEqual(['import_problems', 'imports', 'retirements']);

  await ask(routes.reinstate, 'document', id);
  await loadRecords(server, documented('arena'));
  expect(await pagesWith(user, 'arena', 'Veltrane')).toEqual([1]);
});

test('an id that was merged away does not withdraw its survivor, but goes with it', async () => {
  const projects = ['old', 'new'].map((id) => ({ id, title: 'Depot', stage: 'design' }));
  await loadRecords(server, { projects });
  const body = { kind: 'project', duplicateId: 'old', survivorId: 'new' };
  await server.operator.call(routes.merge, { body });
  await expect(ask(routes.withdraw, 'project', 'old')).rejects.toThrow('No such project');

  await ask(routes.withdraw, 'project', 'new');
  await loadRecords(server, { projects });
  expect(await find('project', 'depot')).toEqual([]);
  await ask(routes.reinstate, 'project', 'new');
  await loadRecords(server, { projects });
  expect(await find('project', 'depot')).toMatchObject([{ id: 'new' }]);
});

test('a found record names its town once', async () => {
  const kiosk = { title: 'Kiosk', stage: 'design', town: 'Plano', region: 'TX' };
  const projects = [
    { ...kiosk, id: 'kiosk-1', address: '5 Plano Rd' },
    { ...kiosk, id: 'kiosk-2', address: '5 Oak St, Plano, TX 75074' },
    { id: 'kiosk-3', title: 'Kiosk', stage: 'design' },
  ];
  await loadRecords(server, { projects });
  expect((await find('project', 'kiosk')).map(({ detail }) => detail)).toEqual([
    'design, 5 Plano Rd, Plano, TX',
    'design, 5 Oak St, Plano, TX 75074',
    'design',
  ]);
});

test('an erased contact is in no table, also after the same import', async () => {
  const records = {
    companies: [{ id: 'firm', name: 'Firm' }],
    contacts: [{ id: 'qzlee', companyId: 'firm', name: 'Qzlee', email: 'qzlee@example.com' }],
    projects: [{ id: 'hall', title: 'Hall', stage: 'design' }],
    participations: [{ projectId: 'hall', companyId: 'firm', role: 'owner', contactId: 'qzlee' }],
  };
  await loadRecords(server, records);
  expect(await find('contact', 'QZLEE@')).toMatchObject([{ id: 'qzlee' }]);
  expect((await server.leads(['erase', 'contact', 'qzlee'])).stdout).toBe('Erased Qzlee\n');
  expect((await loadRecords(server, records)).rejected).toEqual([]);

  expect(await tablesMatching(server, '(?i)qzlee')).toEqual([]);
  const { participants } = await read(await server.signUp(), catalogueRoutes.project, 'hall');
  expect(participants).toMatchObject([{ company: { id: 'firm' }, contact: null }]);
});

test.each([
  ['short', 'Qzkim'],
  ['long', `Qzkim ${'é'.repeat(150)}`],
])(
  "an erased user with a %s name is in no table, and the team's work survives",
  async (_, displayName) => {
    const user = await server.signUp({ displayName, email: 'qzkim@example.com' });
    const mate = await server.signUp({ teamId: user.teamId, displayName: 'Jo' });
    const other = await server.signUp({ teamId: user.teamId });
    const target = await newProjectTarget(server);
    const brandId = await addBrand(user, 'Veltrane', { sections: ['07'] });
    await addDocument(server, target.targetId, [roofing]);
    const body = { brandId, section: '075500', standing: 'basis_of_design' };
    await user.call(standingRoutes.correct, { params: { id: target.targetId }, body });
    await follow(user, target);
    await writeNote(user, target, 'qzkim thinks');
    await writeNote(mate, target, 'Mine');
    await share(user, mate, target, { message: 'qzkim says' });
    await share(other, mate, target);
    await notify(server);
    const [own, mates] = [await connect(server, user), await connect(server, mate)];

    const [{ id }] = await find('user', 'qzkim@');
    await ask(routes.erase, 'user', id);

    expect(await own.closed).toBe(4401);
    await expect.poll(() => mates.heard).toContain('members');
    await expect(user.call(accountRoutes.me)).rejects.toThrow('Sign in');
    expect(await tablesMatching(server, `(?i)qzkim|${user.id}`)).toEqual([]);
    expect(await notesOn(mate, target)).toEqual(['Mine']);
    expect(await notificationsOf(mate)).toHaveLength(1);
    expect(JSON.stringify(await standingOn(mate, target.targetId))).toContain('A former teammate');
  },
);

test('the last admin is erased only when nobody is left to need one', async () => {
  const admin = await server.signUp({ isAdmin: true });
  const member = await server.signUp({ teamId: admin.teamId });
  await expect(ask(routes.erase, 'user', admin.id)).rejects.toThrow('needs an admin');
  expect(await admin.call(accountRoutes.me)).toMatchObject({ id: admin.id });

  for (const { id } of [member, admin]) await ask(routes.erase, 'user', id);
  expect(await find('user', admin.email)).toEqual([]);
});
