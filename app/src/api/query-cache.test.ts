import { waitFor } from '@testing-library/react-native';
import { setClockAhead } from '../testing/clock';
import { storedText } from '../testing/storage';
import {
  CHARACTERS_PER_FILE,
  createQueryClient,
  restoreQueries,
  saveAnswer,
  SAVED_FOR_MS,
  savedOnDevice,
} from './query-cache';

let lifetime: AbortController;

async function relaunch(userId = 'ann') {
  lifetime?.abort();
  lifetime = new AbortController();
  const client = createQueryClient();
  await restoreQueries(client, userId, lifetime.signal);
  return client;
}

const load = (client, id, data) =>
  client.fetchQuery({ queryKey: ['projects', id], queryFn: () => data, ...savedOnDevice });

const patience = { timeout: 20_000, interval: 250 };
const saved = (text) =>
  waitFor(async () => expect((await storedText()).includes(text)).toBe(true), patience);

afterEach(() => {
  lifetime.abort();
  jest.restoreAllMocks();
});

test('only queries that ask for it are saved, and only for their user', async () => {
  const client = await relaunch();
  await client.fetchQuery({ queryKey: ['search', 'curtain wall'], queryFn: () => 'results' });
  await load(client, 'p1', 'Library');
  await saved('Library');

  expect(await storedText()).not.toContain('curtain wall');
  expect((await relaunch('bob')).getQueryData(['projects', 'p1'])).toBeUndefined();
  expect((await relaunch('ann')).getQueryData(['projects', 'p1'])).toBe('Library');
});

test('an answer stays saved through a failed refetch, and through a launch that never reads it', async () => {
  const client = await relaunch();
  await load(client, 'p1', 'Library');
  await client.invalidateQueries();
  await expect(load(client, 'p1', Promise.reject(new Error('offline')))).rejects.toThrow();
  await load(client, 'p2', 'School');
  await saved('School');
  await load(await relaunch(), 'p3', 'Clinic');
  await saved('Clinic');

  expect((await relaunch()).getQueryState(['projects', 'p1'])).toMatchObject({
    data: 'Library',
    status: 'success',
  });
});

test('each answer expires fourteen days after it was fetched', async () => {
  const client = await relaunch();
  await load(client, 'old', 'Library');
  setClockAhead(SAVED_FOR_MS - 60_000);
  await load(client, 'new', 'School');
  await saved('School');

  setClockAhead(SAVED_FOR_MS + 60_000);
  const later = await relaunch();

  expect(later.getQueryData(['projects', 'old'])).toBeUndefined();
  expect(later.getQueryData(['projects', 'new'])).toBe('School');
});

test('answers as large as those of 500 follows are all kept', async () => {
  const client = await relaunch();
  for (let id = 0; id < 2000; id++) saveAnswer(client, ['projects', id], `${id}.`.padEnd(6000));
  await waitFor(async () => expect((await storedText()).length).toBeGreaterThan(12e6), patience);

  expect((await relaunch()).getQueryCache().getAll()).toHaveLength(2000);
});

test('the oldest answers give way when the cache is full', async () => {
  const client = await relaunch();
  for (let age = 200; age >= 0; age--) {
    const text = `aged ${age}.`.padEnd(CHARACTERS_PER_FILE * 0.6);
    saveAnswer(client, ['projects', age], text, Date.now() - age * 1000);
  }
  await saved('aged 0.');

  expect((await storedText()).includes('aged 200.')).toBe(false);
});

test('a year of notes is kept, though it is more than a file has room for', async () => {
  const client = await relaunch();
  const notes = Array.from({ length: 2000 }, (_, id) => ({ body: `Visit ${id}.`.padEnd(400) }));
  expect(JSON.stringify(notes).length).toBeGreaterThan(CHARACTERS_PER_FILE);
  saveAnswer(client, ['notes'], notes);
  await saved('Visit 1999.');

  expect((await relaunch()).getQueryData(['notes'])).toHaveLength(2000);
});

test('own lists are restored first, and what changes meanwhile is saved with all the rest', async () => {
  const before = await relaunch();
  saveAnswer(before, ['feed'], 'Old news');
  for (let id = 0; id < 200; id++) saveAnswer(before, ['projects', id], 'Old');
  await waitFor(
    async () => expect((await storedText()).match(/"Old/g)).toHaveLength(201),
    patience,
  );

  lifetime.abort();
  lifetime = new AbortController();
  const client = createQueryClient();
  let atFirst;
  await restoreQueries(client, 'ann', lifetime.signal, () => {
    atFirst = client.getQueriesData({});
    saveAnswer(client, ['projects', 0], 'New');
  });
  await saved('"New"');

  expect(atFirst).toEqual([[['feed'], 'Old news']]);
  const later = await relaunch();
  expect(later.getQueryData(['projects', 0])).toBe('New');
  expect(later.getQueriesData({ queryKey: ['projects'] })).toHaveLength(200);
});
