import { accountOperatorRoutes } from '@leads/contract/accounts/operator-routes';
import { accountRoutes } from '@leads/contract/accounts/routes';
import { beforeAll, expect, test } from 'vitest';
import { addDocument } from '../documents/testing/documents';
import { notify } from '../testing/activity';
import { rowsMatching } from '../testing/records';
import { insertCompanies, insertContacts, insertProjects } from '../testing/rows';
import { PASSWORD, useServer } from '../testing/server';
import { operationsOf, requestsFor } from './testing/requests';

// Nothing here names a route. The owner writes through every route that takes their input, and the
// others then try every route with the owner's ids, so a new route is covered as it is added.

const server = useServer();

const secrets = { personal: 'qzpersonal', team: 'qzteam', catalogue: 'qzcatalogue' };
const methodOrder = ['GET', 'PUT', 'POST', 'PATCH', 'DELETE'];
const isForUsers = ({ security }) => security.some((scheme) => 'user' in scheme);
const isForOperator = ({ security }) => security.some((scheme) => 'operator' in scheme);
const isTeams = ({ path }) => path.startsWith('/api/v1/team');
const nameOf = ({ method, path }) => `${method} ${path}`;

let operations, owner, confidant, others, catalogueIds, ownersIds, views;

async function send(user, { method, address, body }) {
  const response = await fetch(server.url + address, {
    method,
    body,
    redirect: 'manual',
    headers: {
      ...(user && { authorization: `Bearer ${user.grant.accessToken}` }),
      ...(body && { 'content-type': 'application/json' }),
    },
  });
  const text = await response.text();
  return { status: response.status, text, headers: JSON.stringify([...response.headers]) };
}

/** A walk can end its own sign-in, after which every refusal would prove nothing. */
async function staySignedIn(user) {
  if ((await send(user, { method: 'GET', address: '/api/v1/me' })).status !== 401) return;
  const body = { email: user.email, password: PASSWORD };
  user.grant = await server.stranger.call(accountRoutes.signIn, { body });
}

async function walk(user, walked, { ids, text = () => 'harmless', known = {} }) {
  const replies = [];
  for (const operation of walked) {
    const requests = requestsFor(operation, {
      ids,
      url: server.url,
      text: text(operation),
      known: {
        targetType: 'project',
        targetId: 'project',
        projectId: 'project',
        email: owner.email,
        timeZone: 'UTC',
        quietHours: null,
        ...known,
      },
    });
    for (const request of requests) {
      replies.push({ operation, request, ...(await send(user, request)) });
    }
    if (user && operation.method !== 'GET') await staySignedIn(user);
  }
  return replies;
}

/** Everything that a user can read, by address. */
async function viewOf(user, isWanted = isForUsers) {
  const reads = operations.filter((one) => one.method === 'GET' && isForUsers(one));
  const replies = await walk(user, reads.filter(isWanted), { ids: catalogueIds });
  return Object.fromEntries(replies.map(({ request, text }) => [request.address, text]));
}

const teammatesView = () => viewOf(others.teammate, (operation) => !isTeams(operation));

function plant(user, id, toUserId, isWanted = isForUsers) {
  const writes = operations.filter((one) => isForUsers(one) && /^P/.test(one.method));
  return walk(user, writes.filter(isWanted), {
    ids: [id],
    text: (operation) => (isTeams(operation) ? secrets.team : secrets.personal),
    known: { toUserId, email: `${secrets.team}@example.com` },
  });
}

/** The rows, in any table, that name the owner or their team or hold what they wrote. */
async function ownersRows() {
  await notify(server);
  const marks = [owner.id, owner.teamId, secrets.personal, secrets.team].join('|');
  const rows = await rowsMatching(server, marks);
  // The others may keep the owner's ids as text in rows of their own.
  const isOthers = (row) => Object.values(others).some((user) => user && row.includes(user.id));
  return rows.filter((row) => !isOthers(row));
}

beforeAll(async () => {
  operations = (await operationsOf(server)).sort(
    (a, b) => methodOrder.indexOf(a.method) - methodOrder.indexOf(b.method),
  );
  const name = secrets.catalogue;
  await insertProjects(server, { id: 'project', title: name, bidDate: '2027-04-01' });
  await insertCompanies(server, { id: 'company', name });
  await insertContacts(server, { id: 'contact', companyId: 'company', name, title: '' });
  const document = await addDocument(server, 'project', [name], { title: name });
  catalogueIds = ['project', 'company', 'contact', document.id];

  const body = { name: secrets.team };
  const { id: teamId } = await server.operator.call(accountOperatorRoutes.addTeam, { body });
  owner = await server.signUp({ teamId, isAdmin: true, displayName: secrets.team });
  confidant = await server.signUp({ teamId });
  others = {
    stranger: undefined,
    lapsed: await server.signUp({ isAdmin: true }),
    outsider: await server.signUp({ isAdmin: true }),
    teammate: await server.signUp({ teamId }),
  };
  await server.operator.call(accountOperatorRoutes.setSubscription, {
    params: { id: others.lapsed.teamId },
    body: { status: 'lapsed' },
  });

  const outsider = await viewOf(others.outsider);
  // What the team has in common, such as its brands, rightly colours a teammate's reading.
  const written = await plant(owner, 'written', confidant.id, isTeams);
  await notify(server);
  const before = { outsider, teammate: await teammatesView() };
  written.push(...(await plant(owner, 'written', confidant.id)));
  await plant(confidant, 'received', owner.id);
  await notify(server);
  views = {
    before,
    after: { outsider: await viewOf(others.outsider), teammate: await teammatesView() },
  };

  const seen = [...written.map(({ text }) => text), ...Object.values(await viewOf(owner))].join();
  const seenIds = [...seen.matchAll(/"id":"([^"]+)"/g)].map(([, id]) => id);
  const everyId = new Set([owner.id, teamId, 'written', 'received', ...catalogueIds, ...seenIds]);
  ownersIds = [...everyId].filter((id) => id !== others.teammate.id);
});

test('the owner has something to lose, and sees it', async () => {
  const tables = (await ownersRows()).map((row) => row.split(' ')[0]);
  expect(tables).toEqual(
    expect.arrayContaining(['follows', 'notes', 'shares', 'saved_searches', 'notification_log']),
  );
  expect(tables).toContain('brands');
  const view = JSON.stringify(await viewOf(owner));
  for (const secret of Object.values(secrets)) expect(view).toContain(secret);
});

test("what the owner does makes no difference to anyone else's reading", () => {
  expect(views.after).toEqual(views.before);
});

test('every route with an id in its path is tried with input that it understands', async () => {
  const byId = operations.filter((one) => isForUsers(one) && one.path.includes('{'));
  const user = await server.signUp({ isAdmin: true });
  const { id: toUserId } = await server.signUp({ teamId: user.teamId });
  const replies = await walk(user, byId, { ids: ['fresh'], known: { toUserId } });
  const isUnderstood = (one) =>
    replies.some(({ operation, status }) => operation === one && status !== 400);
  expect(byId.filter((one) => !isUnderstood(one)).map(nameOf)).toEqual([]);
});

test.each([
  ['a stranger', 'stranger', ['personal', 'team', 'catalogue']],
  ['a lapsed user', 'lapsed', ['personal', 'team', 'catalogue']],
  ["another team's admin", 'outsider', ['personal', 'team']],
  ['a teammate', 'teammate', ['personal']],
])("%s neither reads nor changes what is the owner's", async (_, who, kept) => {
  const [rows, view] = [await ownersRows(), await viewOf(owner)];
  const known = { toUserId: owner.id, userId: owner.id, teamId: owner.teamId };
  const replies = await walk(others[who], operations, { ids: ownersIds, known });
  const routesWhere = (isWrong) => [
    ...new Set(replies.filter(isWrong).map(({ operation }) => nameOf(operation))),
  ];

  const hidden = [...kept.map((kind) => secrets[kind]), owner.email];
  const leaks = ({ request, text, headers }) =>
    hidden.some((one) => (text + headers).includes(one) && !request.body?.includes(one));
  expect(routesWhere(leaks), 'replies that hold a secret').toEqual([]);
  expect(
    routesWhere(({ operation, status }) => isForOperator(operation) && status !== 401),
    'operator routes that let them in',
  ).toEqual([]);

  const rowsAfter = await ownersRows();
  const isTheirsToo = (row) => who === 'teammate' && /^(brands|team_\w+) /.test(row);
  expect(
    rows.filter((row) => !rowsAfter.includes(row) && !isTheirsToo(row)),
    'rows changed or deleted',
  ).toEqual([]);
  // A teammate may add to the owner's inbox.
  if (who !== 'teammate') expect(await viewOf(owner)).toEqual(view);
});
