import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { followRoutes } from '@leads/contract/follows/routes';
import { noteRoutes } from '@leads/contract/notes/routes';
import { savedSearchRoutes } from '@leads/contract/saved-searches/routes';
import { shareRoutes } from '@leads/contract/shares/routes';
import type { Driver } from './driver';
import {
  awaitsPushes,
  eventually,
  lists,
  newDocument,
  newProject,
  newWord,
  pushes,
  sees,
  signIn,
  type Check,
} from './steps';

const EMPTY_TODAY = 'Follow projects or companies to see updates here';
const KEYWORD = 'Search projects';
const CURTAIN_WALL = 'Provide glazed curtain wall as shown';

async function submit(app: Driver, label: string, text: string) {
  await app.type(label, text);
  await app.pressEnter(label);
}

function viewerShows(app: Driver, number: number, words: string) {
  return eventually(async () => {
    const page = await app.viewedPage('Manual');
    assert.equal(page.number, number);
    assert.ok(page.text.includes(words), `Page ${number} reads: ${page.text}`);
  });
}

/** The twelve acceptance checks, by title. Each runner gives them its own driver. */
export const checks: Record<string, Check> = {
  async 'Check 01: a lapsed account is told so, and loads no project data'(app, server) {
    const project = newProject('Alder Street Library');
    await server.load({ projects: [project] });
    await signIn(app, await server.addUser({ lapsed: true }), { path: `/projects/${project.id}` });

    await sees(app, 'Your account has no active subscription');
    assert.doesNotMatch(await app.text(), /Alder Street/);
    await app.tap('Sign out');
    await sees(app, 'Company single sign-on');
    const calls = (await app.requests()).filter((path) => path.startsWith('/api/'));
    assert.match(calls.join(), /auth\/sign-in/);
    assert.equal(calls.filter((path) => !path.includes('/auth/')).join(), '');
  },

  async 'Check 02: an empty Today says so, and its button leads to Search'(app, server) {
    await signIn(app, await server.addUser());

    await sees(app, EMPTY_TODAY);
    await app.tap('Search', 'Updates');
    await sees(app, 'Filters');
  },

  async 'Check 03: an addendum to a followed project is on Today, and is pushed'(app, server) {
    const project = newProject('Birch Lane Clinic');
    const [user] = await Promise.all([server.addUser(), server.load({ projects: [project] })]);
    const params = { targetType: 'project', targetId: project.id };
    await user.call(followRoutes.follow, { params });
    await signIn(app, user);
    await sees(app, 'No updates yet');
    await awaitsPushes(app);

    const addendum = { projectId: project.id, type: 'addendum', title: 'Addendum 1' };
    await server.load({ documents: [await newDocument(server, addendum)] });

    const news = /Birch Lane Clinic.*New document: Addendum 1/s;
    const feed = async () => (await app.rows('Updates')).filter((row) => row.includes('Birch'));
    await lists(feed, [news]);
    await lists(() => pushes(app), [news]);
  },

  async 'Check 04: filtering by the bidding stage lists only bidding projects'(app, server) {
    const word = newWord();
    const stages = { Arena: 'bidding', Bakery: 'design', Chapel: 'bidding', Depot: 'design' };
    const projects = Object.entries(stages).map(([name, stage]) =>
      newProject(`${name} ${word}`, { stage }),
    );
    await server.load({ projects });
    await signIn(app, await server.addUser(), { path: `/search?q=${word}` });
    const results = async () => (await app.rows('Results')).sort();
    await lists(results, [/^Arena/, /^Bakery.*Design/s, /^Chapel/, /^Depot.*Design/s]);

    await app.tap('Filters');
    await app.tap('Bidding');
    await app.tap('Show 2 projects');

    await lists(results, [/^Arena.*Bidding/s, /^Chapel.*Bidding/s]);
  },

  async 'Check 05: a repeated search is one recent entry, with a new time and count'(app, server) {
    const word = newWord();
    const add = (name) => server.load({ projects: [newProject(`${name} ${word}`)] });
    const [user] = await Promise.all([server.addUser(), add('Pool')]);
    await signIn(app, user, { path: '/search?stage=bidding' });

    /** Resolves to the time of the run, which the screen gives only to the minute. */
    async function run(total: string) {
      await submit(app, KEYWORD, word);
      await sees(app, total);
      await app.tap('Your searches');
      const entries = async () => (await app.rows('Recent Searches')).filter(Boolean);
      await lists(entries, [new RegExp(`^${word}\\W*Bidding · ${total} · \\w+, \\d+:\\d\\d`)]);
      await app.tap('Back');
      return Date.parse((await user.call(savedSearchRoutes.list)).recent[0].lastRunAt);
    }

    const first = await run('1 project');
    await add('Rink');
    assert.ok((await run('2 projects')) > first, 'The time of the run did not move');
  },

  async 'Check 06: every pin is within 10 miles of the town that was entered'(app, server) {
    // From Dodge City a degree is 69.1 miles northward and 54.6 eastward.
    const at = (north, east) => ({ lat: 37.7528 + north / 69.1, lon: -100.0171 + east / 54.6 });
    const site = (id, north, east) => ({ id, title: id, stage: 'bidding', ...at(north, east) });
    await server.load({
      projects: [
        site('Centre', 1, 0),
        site('Edge', 0, -9.7),
        site('Beyond', -10.3, 0),
        // Inside the square around the circle.
        site('Corner', 8, 8),
      ],
      companies: [
        { id: 'inside', name: 'Inside', ...at(-5, 5) },
        { id: 'outside', name: 'Outside', ...at(0, 11) },
      ],
    });
    await signIn(app, await server.addUser(), { path: '/nearby' });
    await submit(app, 'Address', 'Dodge City, KS');
    const pins = async () => (await app.pins()).sort();
    await app.tap('25 mi');
    await eventually(async () => assert.match((await pins()).join(), / 11 mi/));

    await app.tap('10 mi');

    await lists(pins, [/Inside, 7\.1 mi$/, /Centre, 1 mi$/, /Edge, 9\.7 mi$/]);
  },

  async 'Check 07: an address that matches nothing says "Address not found"'(app, server) {
    await signIn(app, await server.addUser(), { path: '/nearby' });
    await sees(app, 'Where should we look?');
    assert.doesNotMatch(await app.text(), /Address not found/);

    await submit(app, 'Address', 'zzzz qqqq');

    await sees(app, 'Address not found');
  },

  async 'Check 08: a keyword is found on page 12, and the viewer opens there'(app, server) {
    const project = newProject('Cedar Court');
    const texts = { 3: 'A shower curtain mounted on the wall', 12: CURTAIN_WALL };
    const manual = await newDocument(server, { projectId: project.id, title: 'Manual' }, texts);
    await server.load({ projects: [project], documents: [manual] });
    await signIn(app, await server.addUser(), { path: `/projects/${project.id}/documents` });

    await submit(app, 'Search inside all documents', 'curtain wall');
    const hits = async () => (await app.rows()).filter((row) => /^Page \d/.test(row));
    await lists(hits, [/^Page 12.*glazed curtain wall/s]);
    await app.tap(/^Page 12/);

    await viewerShows(app, 12, CURTAIN_WALL);
  },

  async 'Check 09: a shared company is unread in the Team inbox, and is pushed'(app, server) {
    const [tern, wren] = ['Tern', 'Wren'].map((name) => {
      return { id: randomUUID(), name: `${name} Studio ${newWord()}` };
    });
    await server.load({ companies: [tern, wren] });
    const ana = await server.addUser({ displayName: 'Ana Ruiz' });
    const ben = await server.addUser({ displayName: 'Ben Okafor', teamId: ana.teamId });
    const shares = async () => (await app.rows()).filter((row) => row.includes('Studio')).sort();

    await signIn(app, ana, { path: `/companies/${tern.id}` });
    await app.tap('Share');
    await app.tap('Ben Okafor');
    await app.tap('Send');
    await eventually(async () => assert.equal((await ben.call(shareRoutes.list)).unreadCount, 1));
    await signIn(app, ben, { path: '/team' });
    await lists(shares, [/Ana Ruiz.*Unread.*Tern Studio/s]);

    // The one device is now Ben's, so the share that it is to be told of is sent over HTTP.
    await awaitsPushes(app);
    const body = { targetType: 'company', targetId: wren.id, toUserId: ben.id, message: '' };
    await ana.call(shareRoutes.send, { params: { id: randomUUID() }, body });

    await lists(shares, [/Tern Studio/, /Ana Ruiz.*Unread.*Wren Studio/s]);
    await eventually(async () => assert.match((await pushes(app)).join(), /Ana Ruiz shared Wren/));
  },

  async 'Check 10: a note edited on the desktop shows on returning to the app'(app, server) {
    const project = newProject('Dogwood School');
    const [user] = await Promise.all([server.addUser(), server.load({ projects: [project] })]);
    const params = { id: randomUUID() };
    function writeOnDesktop(body, editId, basedOn) {
      const edit = { body, editId, basedOn, updatedAt: new Date().toISOString() };
      const target = { targetType: 'project', targetId: project.id };
      return user.call(noteRoutes.save, { params, body: { ...target, ...edit } });
    }
    await writeOnDesktop('Send samples', 'first', []);
    await signIn(app, user, { path: `/projects/${project.id}`, withoutSocket: true });
    await app.tap('Notes (1)');
    await sees(app, 'Send samples');

    await app.inBackground(() => writeOnDesktop('Samples were approved', 'second', ['first']));

    await sees(app, 'Samples were approved');
    assert.doesNotMatch(await app.text(), /Send samples/);
  },

  async 'Check 11: in airplane mode a cached document opens, and Search says so'(app, server) {
    const project = newProject('Elm Street Garage');
    const fields = { projectId: project.id, title: 'Manual' };
    const manual = await newDocument(server, fields, { 1: CURTAIN_WALL });
    await server.load({ projects: [project], documents: [manual] });
    const documents = `/projects/${project.id}/documents`;
    await signIn(app, await server.addUser(), { path: documents });
    await app.tap(/^Manual/);
    await viewerShows(app, 1, CURTAIN_WALL);
    await app.tap('Back');
    await sees(app, '· Saved');
    assert.doesNotMatch(await app.text(), /Offline/);

    await app.turnOnAirplaneMode();
    await app.relaunch(documents);
    await app.tap(/^Manual/);

    await viewerShows(app, 1, CURTAIN_WALL);
    await app.relaunch('/search');
    await sees(app, 'Offline — showing saved data');
  },

  async 'Check 12: Call hands the number of a bidder contact to the dialer'(app, server) {
    const project = newProject('Fir Ridge Station');
    const firm = (role, name, phone) => ({ id: randomUUID(), role, name, phone });
    const firms = [
      firm('architect', 'Ines Okafor', '(214) 555-0101'),
      firm('bidder', 'Raj Patel', '(214) 555-0142'),
    ];
    await server.load({
      projects: [project],
      companies: firms.map(({ id }) => ({ id, name: `Firm ${newWord()}` })),
      contacts: firms.map(({ id, name, phone }) => ({ id, companyId: id, name, phone })),
      participations: firms.map(({ id, role }) => {
        return { projectId: project.id, companyId: id, contactId: id, role };
      }),
    });
    await signIn(app, await server.addUser(), { path: `/projects/${project.id}` });

    await app.tap('Raj Patel');
    await app.tap('Call');

    await lists(() => app.dialled(), [/^2145550142$/]);
  },
};
