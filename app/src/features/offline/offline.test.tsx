import { projectWith } from '@leads/acceptance/testing/documents';
import { makePdf } from '@leads/acceptance/testing/pdfs';
import { followRoutes } from '@leads/contract/follows/routes';
import { screen, waitFor } from '@testing-library/react-native';
import { launchApp, launchSignedIn, tap, type } from '../../testing/app';
import { cachedPdfs, purgeCache } from '../../testing/files';
import { network, setAirplaneMode } from '../../testing/network';
import { withServer } from '../../testing/server';
import { storedText } from '../../testing/storage';
import { bytesAt, viewerOf } from '../../testing/viewer';

const server = withServer();
const note = { text: 'Overflow scupper detail', x: 300, y: 400 };

test('an opened document is read and searched offline, until the system removes its file', async () => {
  const pdf = await makePdf(3, (page) => ({ texts: page === 2 ? [note] : [] }));
  const { viewer: address } = await projectWith(server, { Manual: pdf });
  let app = await launchSignedIn(await server.addUser(), address);
  let viewer = await viewerOf('Manual');
  expect((await viewer.open(3)).source.kind).toBe('link');
  expect((await viewer.command('source')).source.kind).toBe('file');
  await waitFor(async () => expect(await storedText()).toContain('"edition"'));
  await app.unmountAsync();

  setAirplaneMode(true);
  app = await launchApp(address);
  viewer = await viewerOf('Manual');
  expect(bytesAt((await viewer.open(3)).source).equals(pdf)).toBe(true);
  await type('Find in this document', 'scuppers');
  expect(await viewer.command('reveal')).toMatchObject({ page: 2, rectangles: [{}] });
  await app.unmountAsync();

  purgeCache('.pdf');
  await launchApp(address);
  await (await viewerOf('Manual')).tell({ type: 'ready' });
  expect(await screen.findByText('Not saved on this device')).toBeOnTheScreen();
});

test('"Download all" pauses with the network, goes on with it, and saves what was never opened', async () => {
  const pdf = await makePdf(8, () => ({ weight: 200_000 }));
  const { list } = await projectWith(server, { Plans: pdf });
  await launchSignedIn(await server.addUser(), list);
  network.intercept = ({ path, init, pass }) => {
    if (!path.endsWith('/file') || init.headers.Range.startsWith('bytes=0-')) return pass();
    setAirplaneMode(true);
    return Promise.reject(new TypeError('Network request failed'));
  };
  await tap('Download all');
  expect(await screen.findByText('Download paused')).toBeOnTheScreen();
  expect(screen.getByText('0 of 1 saved · 1 MB of 1.5 MB')).toBeOnTheScreen();

  network.intercept = undefined;
  setAirplaneMode(false);
  await screen.findByText(/^All saved on this device/);

  network.intercept = () => new Promise(() => undefined);
  await tap(/^Plans/, 'link');
  expect(bytesAt((await (await viewerOf('Plans')).open(8)).source).equals(pdf)).toBe(true);
});

test('signing out removes saved documents', async () => {
  const { viewer } = await projectWith(server, { Manual: makePdf(1, () => ({ texts: [note] })) });
  const app = await launchSignedIn(await server.addUser(), viewer);
  await (await viewerOf('Manual')).open();
  await waitFor(() => expect(cachedPdfs()).toHaveLength(1));
  await app.unmountAsync();

  await launchApp('/settings');
  expect(await screen.findByText(/^1 document · \d+ KB of 500 MB$/)).toBeOnTheScreen();
  await tap('Sign out');
  await waitFor(() => expect(cachedPdfs()).toEqual([]));
  expect(await storedText()).not.toContain('scupper');
});

test('follows are fetched ahead in batches, only once, and show at a launch on a weak signal', async () => {
  const user = await server.addUser();
  const projects = Array.from({ length: 25 }, (_, index) => ({
    id: `${user.id}-${index}`,
    title: `Library ${index}`,
    stage: 'bidding',
    address: 'Kenai, AK',
    description: `Reading room ${index}.`,
  }));
  await server.load({ projects });
  for (const { id } of projects) {
    await user.call(followRoutes.follow, { params: { targetType: 'project', targetId: id } });
  }
  const count = (end) => network.requests.filter((path) => path.endsWith(end)).length;

  let app = await launchSignedIn(user, '/settings');
  await waitFor(async () => {
    expect((await storedText()).match(/"key":\["offline"/g)).toHaveLength(25);
  });
  await app.unmountAsync();
  expect(count('/bundles')).toBe(2);

  network.requests = [];
  app = await launchApp('/settings');
  // The second is asked for when the socket connects, after the first has been dealt with.
  await waitFor(() => expect(count('/versions')).toBeGreaterThan(1));
  await app.unmountAsync();
  expect(count('/bundles')).toBe(0);

  purgeCache();
  network.intercept = () => new Promise(() => undefined);
  await launchApp(`/projects/${projects[0].id}`);
  expect(await screen.findByText('Reading room 0.')).toBeOnTheScreen();
});
