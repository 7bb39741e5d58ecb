import { catalogueRoutes } from '@leads/contract/catalogue/routes';
import { noteRoutes } from '@leads/contract/notes/routes';
import { network } from '../testing/network';
import { send } from './transport';

const params = { id: 'secret-project' };
const hang = () => new Promise<Response>(() => undefined);
const json = (status, body) =>
  new Response(JSON.stringify(body), { status, headers: { 'content-type': 'application/json' } });

/** Resolves to the reply or the error. */
const request = (signal?: AbortSignal) =>
  send(catalogueRoutes.project, { params, signal }).catch((error) => error);

async function outcome() {
  const pending = request();
  await jest.runAllTimersAsync();
  return pending;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('an attempt is dropped after ten seconds, and the next has a signal of its own', async () => {
  const signals = [];
  network.intercept = async ({ init }) =>
    signals.push(init.signal) < 2 ? hang() : json(200, params);
  const pending = request(new AbortController().signal);

  await jest.advanceTimersByTimeAsync(9_999);
  expect(signals.map(({ aborted }) => aborted)).toEqual([false]);
  await jest.advanceTimersByTimeAsync(1_000);

  expect(signals.map(({ aborted }) => aborted)).toEqual([true, false]);
  expect(await pending).toEqual(params);
});

test('a reply that stalls after its headers times out too', async () => {
  network.intercept = async () => new Response(new ReadableStream());
  expect(await outcome()).toMatchObject({ code: 'timeout' });
});

test.each([502, 503, 504])('a %i is tried three times, with a growing pause', async (status) => {
  const times = [];
  network.intercept = async () => (times.push(Date.now()), new Response('Bad', { status }));

  expect(await outcome()).toMatchObject({ code: 'unreachable' });
  expect(times).toHaveLength(3);
  expect(times[1] - times[0]).toBeGreaterThan(300);
  expect(times[2] - times[1]).toBeGreaterThan(times[1] - times[0]);
});

test.each([
  [404, 'not_found'],
  [429, 'too_many_attempts'],
  [500, 'internal'],
])("a %i is not repeated, and keeps the server's message", async (status, code) => {
  network.intercept = async () => json(status, { code, message: 'The reason' });

  expect(await outcome()).toMatchObject({ code, message: 'The reason' });
  expect(network.requests).toHaveLength(1);
});

test('a server that says why it is unavailable is tried again, and then quoted', async () => {
  const reply = { code: 'unavailable', message: 'The server has no room to save this.' };
  network.intercept = async () => json(503, reply);

  expect(await outcome()).toMatchObject({ code: 'unreachable', message: reply.message });
  expect(network.requests).toHaveLength(3);
});

test('a network failure is retried, and its error holds no address', async () => {
  network.isConnected = false;
  const error = await outcome();

  expect(network.requests).toHaveLength(3);
  expect(error.code).toBe('unreachable');
  expect(`${error.stack} ${error.cause}`).not.toMatch(/server\.test|secret-project/);
});

test.each([
  [200, 'unreachable'],
  [401, 'unexpected'],
])("a Wi-Fi portal's %i is not taken for the server's answer", async (status, code) => {
  network.intercept = async () => new Response('<h1>Welcome, guest</h1>', { status });
  expect(await outcome()).toMatchObject({ code });
});

test("a Wi-Fi portal's 200 does not pass for a saved note, whose reply is empty", async () => {
  network.intercept = async () => new Response('<h1>Welcome, guest</h1>');
  const pending = send(noteRoutes.save, { params, body: {} }).catch((error) => error);
  await jest.runAllTimersAsync();

  expect(await pending).toMatchObject({ code: 'unreachable' });
});

test.each([
  ['an attempt', 100],
  ['the pause after one', 10_100],
])('cancelling during %s ends the request at once', async (_, elapsed) => {
  const caller = new AbortController();
  let signal;
  network.intercept = ({ init }) => ((signal = init.signal), hang());
  const pending = request(caller.signal);
  await jest.advanceTimersByTimeAsync(elapsed);

  caller.abort();

  expect(await pending).toMatchObject({ code: 'cancelled' });
  expect(signal.aborted).toBe(true);
  await jest.runAllTimersAsync();
  expect(network.requests).toHaveLength(1);
});
