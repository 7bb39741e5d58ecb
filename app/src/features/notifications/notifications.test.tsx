import { followRoutes } from '@leads/contract/follows/routes';
import { act, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { expectPath, launchApp, launchSignedIn, submitSignIn, tap } from '../../testing/app';
import { dropSockets, network } from '../../testing/network';
import { tapNotification, tray } from '../../testing/notifications';
import { withServer } from '../../testing/server';

const server = withServer();
const EMPTY_TODAY = 'Follow projects or companies to see updates here';

async function newProject() {
  const project = { id: randomUUID(), title: 'Harbor Clinic', stage: 'design' };
  await server.load({ projects: [project] });
  return { project, target: { targetType: 'project', targetId: project.id } };
}

test('a tap that launched the app waits for a slow sign-in, and is not replayed', async () => {
  const [user, { project, target }] = await Promise.all([server.addUser(), newProject()]);
  let answerSignIn;
  const slowly = new Promise((resolve) => (answerSignIn = resolve));
  network.intercept = ({ path, pass }) =>
    path.endsWith('/sign-in') ? slowly.then(() => pass()) : pass();

  tapNotification(target, 'first');
  const app = await launchApp();
  await submitSignIn(user);
  await waitFor(() => expect(network.requests).toContain('/api/v1/auth/sign-in'));
  await expectPath('/sign-in');
  answerSignIn();
  await expectPath(`/projects/${project.id}`);
  await tap('Back');
  await expectPath('/');
  await app.unmountAsync();

  // As Android does when it restarts an app from its recents.
  tapNotification(target, 'first');
  await launchApp();
  await screen.findByText(EMPTY_TODAY);
  await waitFor(() => expect(tray.lastResponse).toBeNull());
  await expectPath('/');
});

test('once allowed, a change shows one notification, even across a lost connection', async () => {
  const [user, { project, target }] = await Promise.all([server.addUser(), newProject()]);
  await user.call(followRoutes.follow, { params: target });
  await launchSignedIn(user);
  await screen.findByText('No updates yet');
  expect(tray.permission).toBe('undetermined');
  await tap('Turn on');
  await waitFor(() => expect(network.requests).toContain('/api/v1/push/collect'));

  dropSockets();
  await server.load({ projects: [{ ...project, stage: 'bidding' }] });
  const body = 'Stage moved from Design to Bidding';
  expect(await screen.findByText(body)).toBeOnTheScreen();
  await waitFor(() => expect(tray.shown).toEqual([{ title: project.title, body, data: target }]));

  await act(async () => tapNotification(target));
  await expectPath(`/projects/${project.id}`);
  await act(async () => tapNotification({ targetType: 'today', targetId: '' }));
  await expectPath('/');

  await server.setSubscription(user, 'lapsed');
  await screen.findByText('Your account has no active subscription');
  await waitFor(() => expect(tray.shown).toEqual([]));
});
