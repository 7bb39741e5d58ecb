import { accountOperatorRoutes } from '@leads/contract/accounts/operator-routes';
import { accountRoutes } from '@leads/contract/accounts/routes';
import { searchRoutes } from '@leads/contract/search/routes';
import { QueryObserver } from '@tanstack/react-query';
import { configure, waitFor } from '@testing-library/react-native';
import { setClockAhead } from '../testing/clock';
import { keychain } from '../testing/keychain';
import { network, setAirplaneMode } from '../testing/network';
import { withServer } from '../testing/server';
import { storedText, uninstall } from '../testing/storage';
import { SAVED_FOR_MS, savedOnDevice } from './query-cache';
import { recallAccount, rememberAccount } from './remembered-account';
import { createSessionStore, type SessionStore } from './session-store';

configure({ asyncUtilTimeout: 20_000 });

const server = withServer();
const notify = jest.fn();
const REFRESH = '/api/v1/auth/refresh';
const ME = '/api/v1/me';
let store: SessionStore;

function start() {
  store?.close();
  store = createSessionStore(notify);
  return store.launch();
}

const status = () => store.current().state.status;
const askWhoIAm = () => store.current().api.call(accountRoutes.me, {});
const cached = () => store.current().queryClient.getQueryData(['content']);
const noRoute = () => Promise.reject(new TypeError('No route'));
const contentQuery = (queryFn) => ({ queryKey: ['content'], queryFn, ...savedOnDevice });
const refreshToken = () => JSON.parse([...keychain.values.values()][0]).refreshToken;

/** Signs a new user in, with one answer saved on the device. */
async function signInAndRead() {
  const user = await server.addUser();
  await start();
  await store.actions.signIn(user);
  await store.current().queryClient.fetchQuery(contentQuery(() => 'Harbour School'));
  await waitFor(async () => expect(await storedText()).toContain('Harbour School'));
  network.requests = [];
  return user;
}

/** Makes the server refuse requests until there is a refresh, each after the next of `delays`. */
function expireAccessToken(delays = []) {
  network.intercept = async ({ path, init, pass }) => {
    if (path === REFRESH) {
      network.intercept = undefined;
      return pass();
    }
    await new Promise((wake) => setTimeout(wake, delays.shift()));
    const headers = new Headers(init.headers);
    headers.set('authorization', 'Bearer expired');
    return pass({ headers });
  };
}

afterEach(() => {
  store.close();
  notify.mockClear();
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test("another tab's late refresh does not undo a sign-out", async () => {
  await signInAndRead();
  const { user } = store.current().state;
  network.intercept = () => new Promise(() => undefined);
  await store.actions.signOut();

  await rememberAccount(user);
  await store.recall();

  expect(status()).toBe('signedOut');
  expect(await recallAccount()).toBeUndefined();
});

describe('an expired access token', () => {
  test('ten requests get one refresh and ten answers, however late they are refused', async () => {
    const user = await signInAndRead();
    expireAccessToken([600, 300]);

    const answers = await Promise.all(Array.from({ length: 10 }, askWhoIAm));

    expect(answers.map(({ id }) => id)).toEqual(Array(10).fill(user.id));
    expect(network.requests.filter((path) => path === REFRESH)).toHaveLength(1);
  });

  test('leads to sign-in when the refresh is refused too', async () => {
    const user = await signInAndRead();
    await user.call(accountRoutes.signOut, { body: { refreshToken: refreshToken() } });
    expireAccessToken();

    await expect(askWhoIAm()).rejects.toMatchObject({ code: 'unauthenticated' });

    expect(store.current().state).toEqual({ status: 'signedOut', ended: 'expired' });
  });

  test('signs nobody out when the refresh cannot get through', async () => {
    await signInAndRead();
    expireAccessToken();
    const refuse = network.intercept;
    network.intercept = (request) => (request.path === REFRESH ? noRoute() : refuse(request));

    await expect(askWhoIAm()).rejects.toMatchObject({ code: 'unreachable' });

    expect([status(), cached()]).toEqual(['signedIn', 'Harbour School']);
  });
});

test('a refresh whose reply was lost is repeated under its own id, even after a restart', async () => {
  await signInAndRead();
  const sent = [];
  network.intercept = async ({ path, init, pass }) => {
    const response = await pass();
    const isLost = path === REFRESH && sent.push(JSON.parse(init.body)) === 1;
    return isLost ? new Promise(() => undefined) : response;
  };
  void start();
  await waitFor(() => expect(sent).toHaveLength(1));

  await start();
  await start();

  const [lost, repeat, next] = sent;
  expect(repeat).toEqual({ ...lost, attemptId: expect.any(String) });
  expect([repeat.attemptId === lost.attemptId, next.attemptId === lost.attemptId]).toEqual([
    true,
    false,
  ]);
});

describe('toasts', () => {
  test('a timeout offers Retry at once and after the last of three attempts, and Retry loads the data', async () => {
    const user = await signInAndRead();
    const observer = new QueryObserver(store.current().queryClient, {
      queryKey: ['me'],
      queryFn: askWhoIAm,
    });
    network.intercept = () => new Promise(() => undefined);
    jest.useFakeTimers();
    observer.subscribe(() => undefined);
    await jest.advanceTimersByTimeAsync(10_000);
    expect(notify).toHaveBeenCalledTimes(1);
    await jest.advanceTimersByTimeAsync(300_000);
    jest.useRealTimers();

    expect(network.requests).toEqual([ME, ME, ME]);
    const toast = [
      expect.stringContaining('too long'),
      expect.objectContaining({ label: 'Retry' }),
    ];
    expect(notify.mock.calls).toEqual([toast, toast]);

    network.intercept = undefined;
    notify.mock.calls[0][1].onPress();
    await waitFor(() => expect(observer.getCurrentResult().data?.id).toBe(user.id));
  });

  test('a refusal is shown, and the user stays signed in', async () => {
    await signInAndRead();
    network.intercept = async () =>
      Response.json({ code: 'forbidden', message: 'Admins only' }, { status: 403 });

    await expect(askWhoIAm()).rejects.toThrow('Admins only');

    expect(notify.mock.calls).toEqual([['Admins only']]);
    expect(status()).toBe('signedIn');
  });
});

describe('a launch', () => {
  test('shows saved content before the server has answered', async () => {
    await signInAndRead();
    network.intercept = () => new Promise(() => undefined);

    void start();

    await waitFor(() => expect([status(), cached()]).toEqual(['signedIn', 'Harbour School']), {
      timeout: 9_000,
    });
  });

  test.each([
    ['the server out of reach', (broken) => (network.intercept = broken ? noRoute : undefined)],
    ['a keychain that cannot be read', (broken) => (keychain.isLocked = broken)],
  ])('with %s keeps the sign-in and the cache, and offers Retry', async (_, setBroken) => {
    const user = await signInAndRead();

    setBroken(true);
    await start();
    expect([status(), cached()]).toEqual(['signedIn', 'Harbour School']);
    expect(notify.mock.calls[0][1].label).toBe('Retry');

    setBroken(false);
    expect((await askWhoIAm()).id).toBe(user.id);
  });

  test('in airplane mode offers Retry only once the user asks for a check', async () => {
    await signInAndRead();
    setAirplaneMode(true);

    await start();
    expect([status(), cached()]).toEqual(['signedIn', 'Harbour School']);
    expect(notify).not.toHaveBeenCalled();

    await store.actions.checkAccount();
    expect(notify.mock.calls[0][1].label).toBe('Retry');
  });

  test('after fourteen days without a check has no saved content', async () => {
    await signInAndRead();
    setClockAhead(SAVED_FOR_MS + 1000);
    network.isConnected = false;

    await start();

    expect([status(), cached()]).toEqual(['signedIn', undefined]);
    expect(await storedText()).not.toContain('Harbour School');
  });

  test('after a reinstall ends the sign-in that the keychain still holds', async () => {
    const user = await signInAndRead();
    const body = { refreshToken: refreshToken() };
    await uninstall();

    await start();

    expect([status(), keychain.values.size]).toEqual(['signedOut', 0]);
    await expect(user.call(accountRoutes.refresh, { body })).rejects.toThrow('401');
  });
});

test.each([
  ['at launch', start],
  ['in mid-use', () => store.current().api.call(searchRoutes.options, {})],
])('a lapse found %s wipes the cache', async (_, findOut) => {
  await server.setSubscription(await signInAndRead(), 'lapsed');

  await Promise.allSettled([findOut()]);

  await waitFor(async () => expect(await storedText()).not.toContain('Harbour School'));
  expect([status(), cached()]).toEqual(['lapsed', undefined]);
  expect(notify).not.toHaveBeenCalled();
});

test('an app left running for fourteen days without a check drops its content on return', async () => {
  await signInAndRead();
  setClockAhead(SAVED_FOR_MS + 1000);

  await store.resume();

  expect([status(), cached()]).toEqual(['signedIn', undefined]);
  expect(await storedText()).not.toContain('Harbour School');
});

test("accepting an invitation while signed in revokes the last user's token", async () => {
  const user = await signInAndRead();
  const body = { refreshToken: refreshToken() };
  const invitee = await server.operator(accountOperatorRoutes.addUser, {
    body: { email: `invited-${user.email}`, teamId: user.teamId },
  });
  const token = new URL(invitee.invitationUrl).searchParams.get('token');

  await store.actions.choosePassword({ token, password: 'a long enough password' });

  expect([(await askWhoIAm()).id, cached()]).toEqual([invitee.id, undefined]);
  await expect(user.call(accountRoutes.refresh, { body })).rejects.toThrow('401');
});

test('a keychain that cannot be written does not cost the sign-in', async () => {
  const user = await server.addUser();
  await start();
  keychain.isLocked = true;
  await store.actions.signIn(user);
  expireAccessToken();

  expect((await askWhoIAm()).id).toBe(user.id);
});

describe('signing out', () => {
  test('with a request pending leaves nothing for the next user', async () => {
    const first = await signInAndRead();
    const { queryClient, api } = store.current();
    let deliver;
    network.intercept = async ({ pass }) => {
      const response = await pass({ signal: null });
      return new Promise((resolve) => (deliver = () => resolve(response)));
    };
    const pending = askWhoIAm();
    void queryClient.prefetchQuery({ ...contentQuery(() => pending), staleTime: 0 });
    await waitFor(() => expect(deliver).toBeDefined());
    network.intercept = undefined;

    await store.actions.signOut();
    await store.actions.signIn(await server.addUser());
    deliver();

    await expect(pending).rejects.toMatchObject({ code: 'cancelled' });
    await expect(api.call(accountRoutes.me, {})).rejects.toMatchObject({ code: 'cancelled' });
    // Long enough for a throttled save to fall due.
    await new Promise((wake) => setTimeout(wake, 1500));
    expect(cached()).toBeUndefined();
    expect(await storedText()).not.toMatch(new RegExp(`Harbour School|${first.id}`));
  });

  test('with no network reaches the server on reconnecting, though a sign-in failed meanwhile', async () => {
    const user = await signInAndRead();
    const body = { refreshToken: refreshToken() };
    network.intercept = ({ path, pass }) => (path.endsWith('/sign-out') ? noRoute() : pass());
    await store.actions.signOut();
    await expect(store.actions.signIn({ ...user, password: 'wrong' })).rejects.toThrow('Wrong');

    network.intercept = undefined;
    await store.resume();

    await expect(user.call(accountRoutes.refresh, { body })).rejects.toThrow('401');
  });

  test('with no network holds, and reaches the server at the next launch', async () => {
    const user = await signInAndRead();
    const body = { refreshToken: refreshToken() };
    network.isConnected = false;
    await store.actions.signOut();
    store.close();

    network.isConnected = true;
    await start();

    expect(status()).toBe('signedOut');
    await expect(user.call(accountRoutes.refresh, { body })).rejects.toThrow('401');
  });
});

test("a refresh that answers for someone else drops this user's cache and requests", async () => {
  await signInAndRead();
  const other = await server.addUser();
  const { refreshToken } = await other.call(accountRoutes.signIn, { body: other });
  keychain.values.set([...keychain.values.keys()][0], JSON.stringify({ refreshToken }));
  expireAccessToken();

  await expect(askWhoIAm()).rejects.toMatchObject({ code: 'cancelled' });

  await waitFor(() => expect(store.current().state.user?.id).toBe(other.id));
  expect(cached()).toBeUndefined();
});
