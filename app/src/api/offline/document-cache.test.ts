import { projectWith } from '@leads/acceptance/testing/documents';
import { makePdf } from '@leads/acceptance/testing/pdfs';
import { accountRoutes } from '@leads/contract/accounts/routes';
import { documentRoutes } from '@leads/contract/documents/routes';
import { limits } from '@leads/contract/limits';
import { onlineManager } from '@tanstack/react-query';
import { configure, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { setClockAhead } from '../../testing/clock';
import { allFiles, cachedPdfs, purgeCache } from '../../testing/files';
import { network } from '../../testing/network';
import { withServer } from '../../testing/server';
import { storedText } from '../../testing/storage';
import { SAVED_FOR_MS } from '../query-cache';
import { createSessionStore, type SessionStore } from '../session-store';
import { searchSaved } from './saved-text';

configure({ asyncUtilTimeout: 20_000 });

const MB = 2 ** 20;
const server = withServer();
const phrases = ['Glazed curtain-walls by Kawneer', 'SECTION 08 44 13 curtain wall', 'Roof drains'];
let store: SessionStore, user, plans, plansPdf, manuals, projectId;

beforeAll(async () => {
  const manual = (shift) =>
    makePdf(30, (page) => ({
      weight: 20_000,
      texts: [{ text: phrases[(page + shift) % 3], x: 72, y: 400 }],
    }));
  plansPdf = await makePdf(12, () => ({ weight: 200_000 }));
  const pdfs = { Plans: plansPdf, A: manual(0), B: manual(1), C: manual(2) };
  projectId = (await projectWith(server, pdfs)).list.split('/')[2];
  const { call } = await server.addUser();
  const { items } = await call(documentRoutes.list, { params: { id: projectId } });
  const details = await Promise.all(
    items.map(({ id }) => call(documentRoutes.get, { params: { id } })),
  );
  plans = details.find(({ title }) => title === 'Plans');
  manuals = details.filter((each) => each !== plans);
}, 120_000);

function launch() {
  store?.close();
  store = createSessionStore(() => undefined);
  return store.launch();
}

beforeEach(async () => {
  user = await server.addUser();
  await launch();
  await store.actions.signIn(user);
});

afterEach(() => {
  store.close();
  jest.useRealTimers();
  jest.restoreAllMocks();
});

const cache = () => store.current().documents;
const documentFiles = () => allFiles().filter(({ uri }) => uri.includes('/documents/'));
const hasPlans = () => cachedPdfs().some((bytes) => bytes.equals(plansPdf));

async function open(...documents) {
  for (const document of documents) {
    await cache().keep(document);
    await cache().resume();
  }
}

/** Lets `answer` take any request for a piece. Gives the megabyte at which each one starts. */
function watchPieces(answer?) {
  const starts = [];
  network.intercept = (request) => {
    if (!request.path.endsWith('/file')) return request.pass();
    const start = Number(/\d+/.exec(new Headers(request.init.headers).get('range'))[0]) / MB;
    starts.push(start);
    return answer?.(start, request) ?? request.pass();
  };
  return starts;
}

test('a full cache gives up the document opened longest ago, not the one saved first', async () => {
  const [first, second, third] = manuals;
  await open(first, second, first);
  const [{ text }] = cache().current().cached;
  jest.replaceProperty(limits, 'documentCacheBytes', 2.9 * (first.sizeBytes + text.bytes));

  await open(third);

  const isThere = await Promise.all(manuals.map(async (each) => !!(await cache().locate(each))));
  expect(isThere).toEqual([true, false, true]);
  expect(cachedPdfs()).toHaveLength(2);
});

test('a download that was cut is no PDF yet, and goes on from there after a restart', async () => {
  watchPieces((start) => (start === 2 ? Promise.reject(new TypeError('Lost')) : undefined));
  await cache().request([plans]);
  await cache().resume();
  expect(cache().current()).toMatchObject({
    cached: [{ receivedBytes: 2 * MB }],
    failure: expect.any(String),
  });
  expect([cachedPdfs().length, await cache().locate(plans)]).toEqual([0, undefined]);

  await launch();
  const starts = watchPieces();
  await cache().resume();

  expect([starts, hasPlans()]).toEqual([[2], true]);
});

test('a link that expires mid-download is signed again, and no address is stored', async () => {
  const starts = watchPieces(() =>
    starts.length === 2 ? Promise.resolve({ status: 403 }) : undefined,
  );
  await open(plans);

  expect([starts, hasPlans()]).toEqual([[0, 1, 1, 2], true]);
  expect(network.requests.filter((path) => path.endsWith('/link'))).toHaveLength(2);
  expect(await storedText()).not.toMatch(/file:\/\/|\/file\?/);
});

test('a file that the server cannot give holds up no other', async () => {
  const [first, broken] = manuals;
  watchPieces((_, { path }) =>
    path.includes(broken.id) ? Promise.resolve({ status: 500 }) : undefined,
  );
  const held = jest.spyOn(onlineManager, 'isOnline').mockReturnValue(false);
  await cache().request([first]);
  setClockAhead(1000);
  await cache().request([broken]);
  held.mockRestore();

  await cache().resume();

  expect(await cache().locate(first)).toBeDefined();
  expect(cache().current().failure).toEqual(expect.any(String));
});

test('a full device stops a download with the reason, and it goes on once there is room', async () => {
  const { write } = File.prototype;
  const full = jest.spyOn(File.prototype, 'write').mockImplementation(function (content, options) {
    if (typeof content !== 'string') throw new Error('No space left on device');
    return write.call(this, content, options);
  });
  await open(plans);
  expect(cache().current().failure).toMatch(/space/);

  full.mockRestore();
  await cache().resume();
  expect([cache().current().failure, hasPlans()]).toEqual([undefined, true]);
});

test('a file that the system removed is not offered, and is fetched again', async () => {
  await open(plans);
  purgeCache('.pdf');
  expect(await cache().locate(plans)).toBeUndefined();

  await cache().resume();
  expect(hasPlans()).toBe(true);
});

test("saved documents give the server's hits, in its order", async () => {
  await open(...manuals);
  const queries = ['curtain wall', 'CURTAINWALL', '084413', 'roof drain', 'kawn', 'wall curtain'];
  const totals = [];
  for (const query of queries) {
    const input = { params: { id: projectId }, body: { query, limit: 100 } };
    const { hits, asPrefix } = await user.call(documentRoutes.search, input);
    const found = await searchSaved(cache().shelf, manuals, query, new AbortController().signal);
    expect(found).toMatchObject({ hits, asPrefix });
    totals.push(hits.length);
  }
  expect(totals).toEqual([60, 60, 30, 30, 30, 0]);
});

test.each([
  [
    'a lapse',
    async () => {
      await server.setSubscription(user, 'lapsed');
      await Promise.allSettled([store.current().api.call(accountRoutes.me, {})]);
      await store.actions.checkAccount();
    },
  ],
  [
    'a launch after fourteen days without a check',
    () => {
      setClockAhead(SAVED_FOR_MS + 1000);
      network.isConnected = false;
      return launch();
    },
  ],
])('%s leaves no document on the device', async (_, end) => {
  await open(manuals[0]);
  expect(cachedPdfs()).toHaveLength(1);

  await end();

  await waitFor(() => expect(documentFiles().length).toBe(0));
});

test('a piece that arrives after signing out is not stored', async () => {
  let arrive;
  const held = new Promise((resolve) => (arrive = resolve));
  const starts = watchPieces((start, { pass }) =>
    start === 1 ? held.then(() => pass({ signal: undefined })) : undefined,
  );
  const saving = cache();
  await saving.request([plans]);
  await waitFor(() => expect(starts).toEqual([0, 1]));

  await store.actions.signOut();
  arrive();
  await saving.resume();

  expect(documentFiles().length).toBe(0);
});
