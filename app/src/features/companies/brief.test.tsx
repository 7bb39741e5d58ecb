import { randomUUID } from 'node:crypto';
import { brandRoutes } from '@leads/contract/brands/routes';
import { followRoutes } from '@leads/contract/follows/routes';
import { screen, waitFor } from '@testing-library/react-native';
import nativePrinter from 'expo-print/build/ExponentPrint';
import { launchApp, launchSignedIn, tap } from '../../testing/app';
import { setAirplaneMode } from '../../testing/network';
import { withServer } from '../../testing/server';
import { storedText } from '../../testing/storage';

jest.mock('expo-print/build/ExponentPrint', () => ({
  __esModule: true,
  default: { print: jest.fn() },
}));

const server = withServer();

test("a followed firm's brief is read and printed offline, though it was never opened", async () => {
  const [id, projectId] = [randomUUID(), randomUUID()];
  await server.load({
    companies: [{ id, name: 'Pike <b>&</b> Stone', type: 'architect' }],
    projects: [{ id: projectId, title: 'Harbor School', stage: 'design' }],
    participations: [{ projectId, companyId: id, role: 'architect' }],
  });
  const user = await server.addUser();
  await user.call(brandRoutes.add, { body: { name: 'Elsworth', relation: 'ours' } });
  await user.call(followRoutes.follow, { params: { targetType: 'company', targetId: id } });
  const app = await launchSignedIn(user, '/settings');
  await waitFor(async () => expect(await storedText()).toContain('allProjects'));
  await app.unmountAsync();

  setAirplaneMode(true);
  await launchApp(`/companies/${id}/brief`);
  expect(
    await screen.findByText(/^No readable section of ours in its 1 project/),
  ).toBeOnTheScreen();
  await waitFor(() => expect(screen.getByRole('button', { name: 'Print' })).toBeEnabled());
  nativePrinter.print.mockRejectedValueOnce(new Error('No printer'));
  await tap('Print');
  expect(await screen.findByText('This could not be printed.')).toBeOnTheScreen();
  const [{ html }] = nativePrinter.print.mock.lastCall;
  expect(html).toMatch(/Pike &lt;b&gt;&amp;&lt;\/b&gt; Stone.*share is unknown.*Harbor School/s);
});
