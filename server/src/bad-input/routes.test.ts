import { randomUUID } from 'node:crypto';
import { accountOperatorRoutes } from '@leads/contract/accounts/operator-routes';
import { searchSort } from '@leads/contract/search/request';
import { searchRoutes } from '@leads/contract/search/routes';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { encodeCursor } from '../database/cursor';
import { storeFile } from '../documents/testing/documents';
import { inputFor, operationsOf, toRequest } from '../http/testing/requests';
import { roofing } from '../reading/testing/manual';
import { addBrand } from '../standing/testing/calls';
import { follow, notify } from '../testing/activity';
import { loadRecords, saveFile } from '../testing/records';
import { useServer } from '../testing/server';
import { forgedCursors, pathsIn, spoiled, withValue } from './testing/wrong-values';

// Nothing here lists the routes, so a new one is tried as it is added.

const server = useServer();
const REQUESTS_AT_ONCE = 4;
const tried = { requests: 0, records: 0 };
/** Becomes another id in each request, since a write that is taken for a repeat does nothing. */
const NEW_ID = 'new-id';
const neverUnderstood = [];
let operations, user, ids, known;

const place = { address: '1 Main St', town: 'Austin', region: 'TX', lat: 30.27, lon: -97.74 };
const records = {
  companies: [{ id: 'company', name: 'Firm', type: 'architect', avgProjectValue: 1, ...place }],
  contacts: [{ id: 'contact', companyId: 'company', name: 'Pat', email: 'pat@example.com' }],
  projects: ['project', 'second'].map((id) => ({
    ...{ id, title: 'Roof', stage: 'bidding', valueMin: 1, valueMax: 2, currency: 'USD' },
    ...{ bidDate: '2027-04-01', bidTime: '14:00', description: 'Roof', ...place },
  })),
  participations: [
    {
      projectId: 'project',
      companyId: 'company',
      role: 'architect',
      interestedSince: '2027-01-01',
    },
  ],
  documents: [
    {
      projectId: 'project',
      type: 'specification',
      title: 'Manual',
      issuedAt: '2027-01-01',
      fileUrl: 'roof.pdf',
    },
  ],
  updates: [
    {
      targetType: 'project',
      targetId: 'project',
      kind: 'stage_change',
      summary: 'Out',
      createdAt: '2027-02-01T00:00:00Z',
    },
  ],
};

beforeAll(async () => {
  operations = await operationsOf(server);
  await saveFile(server, 'roof.pdf', [roofing]);
  const { documents } = await loadRecords(server, records);
  user = await server.signUp({ isAdmin: true });
  const mate = await server.signUp({ teamId: user.teamId });
  const spare = await server.operator.call(accountOperatorRoutes.addTeam, { body: { name: 'B' } });
  const brandId = await addBrand(user, 'Veltrane', { sections: ['07'] });
  await follow(user, { targetType: 'project', targetId: 'project' });
  await notify(server);
  ids = {
    ...{ projects: 'project', companies: 'company', contacts: 'contact' },
    ...{ documents: documents[0].id, members: mate.id, brands: brandId, teams: spare.id },
  };
  known = {
    ...{ targetType: 'project', targetId: 'project', toUserId: mate.id, teamId: spare.id, brandId },
    ...{ hash: (await storeFile(server, Buffer.from('{}'))).hash, timeZone: 'UTC' },
    ...{ email: `${NEW_ID}@example.com`, survivorId: 'project' },
  };
  known.uploadsHash = known.hash;
});

// A job's fault, or one that a route's fallback covers up, shows only in the log.
afterEach(() => {
  const errors = server.logLines.splice(0).filter((line) => JSON.parse(line).level >= 50);
  expect(errors.slice(0, 3)).toEqual([]);
});

afterAll(() => console.info('Bad inputs tried:', tried));

async function send({ security }, { method, address, body, type = 'application/json' }) {
  const isOperators = security.some((scheme) => 'operator' in scheme);
  const bearer = isOperators ? server.context.secrets.operatorKey : user.grant.accessToken;
  const renewed = (text) => text?.replaceAll?.(NEW_ID, randomUUID()) ?? text;
  const response = await fetch(server.url + renewed(address), {
    method,
    body: renewed(body),
    redirect: 'manual',
    headers: { authorization: `Bearer ${bearer}`, ...(body && { 'content-type': type }) },
  });
  await response.arrayBuffer();
  return response.status;
}

/** The requests that the server failed on. */
async function faultsOf(operation, requests) {
  const faults = [];
  const waiting = requests.values();
  const work = async () => {
    for (const request of waiting) {
      if ((await send(operation, request)) < 500) continue;
      faults.push(`${request.method} ${request.address} ${request.body ?? ''}`.slice(0, 400));
    }
  };
  await Promise.all(Array.from({ length: REQUESTS_AT_ONCE }, work));
  tried.requests += requests.length;
  return faults;
}

function inputsOf(operation) {
  const id = ids[/(\w+)\/\{id\}/.exec(operation.path)?.[1]] ?? NEW_ID;
  const filling = { id, known, text: 'roof', url: server.url };
  return [false, true].map((isFull) => inputFor(operation, { ...filling, isFull }));
}

/** Each field is spoiled in the fullest request that the server understands, to get furthest. */
async function spoiledInputs(operation) {
  const [least, most] = inputsOf(operation);
  const isUnderstood = async (input) =>
    (await send(operation, toRequest(operation, input))) !== 400;
  const paths = pathsIn(most).filter(([part, field]) => field ?? (part === 'body' && most.body));
  const isMostUnderstood = await isUnderstood(most);
  if (!isMostUnderstood && !(await isUnderstood(least))) neverUnderstood.push(operation.path);
  const inputs = isMostUnderstood
    ? spoiled(most, paths)
    : paths.flatMap((path) => {
        const [part, field] = path;
        const base = field ? withValue(least, [part, field], most[part][field]) : least;
        return spoiled(base, [path]);
      });
  const isPaged = operation.parameters?.some(({ name }) => name === 'cursor');
  const cursors = isPaged ? forgedCursors() : [];
  return [...inputs, ...cursors.map((cursor) => withValue(least, ['query', 'cursor'], cursor))];
}

test('no wrong value in any path, query or body makes the server fail', async () => {
  const faults = [];
  const isDeletion = ({ method }) => Number(method === 'DELETE');
  for (const operation of operations.toSorted((a, b) => isDeletion(a) - isDeletion(b))) {
    if (!operation.parameters?.length && !operation.requestBody) continue;
    const requests = (await spoiledInputs(operation)).map((input) => toRequest(operation, input));
    faults.push(...(await faultsOf(operation, requests)));
  }
  expect(faults).toEqual([]);
  // That one passes its schema, and is refused since its issuer is no identity provider.
  expect(neverUnderstood).toEqual(['/api/v1/operator/teams/{id}/sso']);
  // Had the walk signed itself out, the refusals would prove nothing.
  await user.call(searchRoutes.search, { body: {} });
}, 600_000);

test('nor does a body that is not the JSON that it should be', async () => {
  const bodies = [
    { body: '{"a":' },
    { body: '['.repeat(400_000) + ']'.repeat(400_000) },
    { body: '{"__proto__":{"isAdmin":true}}' },
    { body: Buffer.from([0x22, 0xff, 0xfe, 0x22]) },
    { body: 'a=1', type: 'text/plain' },
    { body: '{}', type: 'application/octet-stream' },
  ];
  const faults = [];
  for (const operation of operations.filter(({ requestBody }) => requestBody)) {
    const request = toRequest(operation, inputsOf(operation)[0]);
    faults.push(
      ...(await faultsOf(
        operation,
        bodies.map((body) => ({ ...request, ...body })),
      )),
    );
  }
  expect(faults).toEqual([]);
});

test("nor does a search's own cursor with a part changed", async () => {
  const operation = operations.find(({ path }) => path.endsWith(`v1${searchRoutes.search.path}`));
  const faults = [];
  for (const sort of searchSort.exclude(['deadline']).options) {
    const body = { sort, limit: 1, filters: { near: { lat: 30, lon: -97 }, updatedWithinDays: 9 } };
    const { nextCursor } = await user.call(searchRoutes.search, { body });
    const forged = spoiled(JSON.parse(Buffer.from(nextCursor, 'base64url'))).filter(Boolean);
    const requests = forged.map((position) =>
      toRequest(operation, { query: {}, body: { ...body, cursor: encodeCursor(position) } }),
    );
    faults.push(...(await faultsOf(operation, requests)));
  }
  expect(faults).toEqual([]);
});

test('an import rejects wrong values row by row, and what it accepts can be read', async () => {
  const wrong = Object.entries(records).map(([table, [record]]) => {
    const rows = spoiled(record).map((row, index) =>
      record.id && row?.id === record.id ? { ...row, id: `${table}-${index}` } : row,
    );
    return [table, rows];
  });
  const report = await loadRecords(server, Object.fromEntries(wrong));
  tried.records += wrong.flatMap(([, rows]) => rows).length;
  expect(report.failure).toBeUndefined();
  expect(Math.min(report.rejectedCount, report.projects.created)).toBeGreaterThan(0);

  const faults = [];
  const firm = { projectId: 'project', companyId: 'company', role: 'architect' };
  const projects = await server.db.selectFrom('projects').select('id').execute();
  await loadRecords(server, {
    participations: projects.map(({ id }) => ({ ...firm, projectId: id })),
  });
  for (const operation of operations) {
    const [least] = inputsOf(operation);
    const isRead = operation.method === 'GET' || /search$/.test(operation.path);
    const inputs = operation.path.endsWith('bid-event')
      ? projects.map((params) => ({ ...least, params }))
      : [withValue(least, ['query', 'limit'], 1000)];
    if (!isRead || operation.path.includes('/operator/')) continue;
    faults.push(
      ...(await faultsOf(
        operation,
        inputs.map((input) => toRequest(operation, input)),
      )),
    );
  }
  expect(faults).toEqual([]);
});

test('an import whose list of uploads is something else ends with the cause', async () => {
  const operation = operations.find(({ path }) => path.endsWith('/operator/imports'));
  const { hash: uploadsHash } = await storeFile(server, Buffer.from('not JSON'));
  const body = { hash: known.hash, format: 'json', uploadsHash };
  expect(await send(operation, toRequest(operation, { query: {}, body }))).toBe(200);
  const failures = () => server.db.selectFrom('imports').select('failure').execute();
  await expect.poll(failures).toContainEqual({ failure: 'The list of uploads cannot be read' });
});
