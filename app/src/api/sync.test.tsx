import { makePdf } from '@leads/acceptance/testing/pdfs';
import { curationOperatorRoutes } from '@leads/contract/curation/operator-routes';
import { followRoutes } from '@leads/contract/follows/routes';
import { savedSearchRoutes } from '@leads/contract/saved-searches/routes';
import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { randomUUID } from 'node:crypto';
import { basename } from 'node:path';
import { expectPath, launchSignedIn, tap } from '../testing/app';
import { dropSockets, network } from '../testing/network';
import { withServer } from '../testing/server';
import { storedText } from '../testing/storage';
import { viewerOf } from '../testing/viewer';

const server = withServer();

async function newProject() {
  const project = { id: randomUUID(), title: 'Harbor Clinic', stage: 'design' };
  await server.load({ projects: [project] });
  return project;
}

test('a project that changed while the socket was down is current once it is back', async () => {
  const project = await newProject();
  await launchSignedIn(await server.addUser(), `/projects/${project.id}`);
  await screen.findByText('Harbor Clinic');
  await server.load({ projects: [{ ...project, title: 'Harbor Hospital' }] });

  dropSockets();

  expect(await screen.findByText('Harbor Hospital')).toBeOnTheScreen();
});

test('an erased contact and a withdrawn project leave the screen and the device', async () => {
  const [{ id: projectId }, companyId, id] = [await newProject(), randomUUID(), randomUUID()];
  await server.load({
    companies: [{ id: companyId, name: `Pike ${companyId}`, type: 'architect' }],
    contacts: [{ id, companyId, name: 'Ana Reyes' }],
    participations: [{ projectId, companyId, contactId: id, role: 'architect' }],
  });
  await launchSignedIn(await server.addUser(), `/projects/${projectId}`);
  await tap('Ana Reyes', 'link');
  await screen.findByRole('button', { name: 'Save contact' });
  await waitFor(async () => expect(await storedText()).toContain('Ana Reyes'));

  await server.operator(curationOperatorRoutes.erase, { params: { kind: 'contact', id } });
  expect(await screen.findByText('Not found')).toBeOnTheScreen();
  await waitFor(async () => expect(await storedText()).not.toContain('Ana Reyes'));

  await act(async () => router.back());
  await screen.findByText('Harbor Clinic');
  await server.operator(curationOperatorRoutes.withdraw, {
    params: { kind: 'project', id: projectId },
  });
  expect(await screen.findByText('Not found')).toBeOnTheScreen();
  await waitFor(async () => expect(await storedText()).not.toContain('Harbor Clinic'));
});

test('a document that is revised while open starts over, and never mixes the two files', async () => {
  const document = { id: randomUUID(), projectId: (await newProject()).id, title: 'Manual' };
  async function issue(pageCount) {
    const pdf = await makePdf(pageCount, () => ({ texts: [] }));
    const fileUrl = basename(await server.file(`${randomUUID()}.pdf`, pdf));
    await server.load({ documents: [{ ...document, type: 'specification', fileUrl }] });
    return pdf.length;
  }
  const firstSize = await issue(1);
  await launchSignedIn(await server.addUser(), `/documents/${document.id}`);
  const first = await viewerOf('Manual');
  await first.tell({ type: 'ready' });
  expect((await first.command('open')).sizeBytes).toBe(firstSize);
  const secondSize = await issue(2);

  await first.tell({ type: 'linkExpired' });

  await waitFor(async () => expect((await viewerOf('Manual')).commands('open')).toEqual([]));
  expect((await (await viewerOf('Manual')).open(2)).sizeBytes).toBe(secondSize);
});

test('two searches whose deletion fails both come back', async () => {
  const user = await server.addUser();
  for (const query of ['roof', 'wall']) {
    const search = { kind: 'project', query, filters: {}, near: null, sort: 'updated' };
    await user.call(savedSearchRoutes.recordRun, { body: { search, count: 1 } });
  }
  await launchSignedIn(user, '/searches');
  await screen.findByText('wall');
  const refusals = [];
  network.intercept = ({ init }) =>
    new Promise((resolve) => init.method === 'DELETE' && refusals.push(resolve));
  for (const query of ['roof', 'wall']) {
    await tap(`Delete recent search: ${query}`);
    await waitFor(() => expect(screen.queryByText(query)).toBeNull());
  }

  await waitFor(() => expect(refusals).toHaveLength(2));
  for (const refuse of refusals) refuse(new Response('', { status: 500 }));

  await waitFor(() => expect(screen.getAllByText(/^(roof|wall)$/)).toHaveLength(2));
});

test('a toast about a follow does not outlast the sign-in', async () => {
  const [user, project] = [await server.addUser(), await newProject()];
  await user.call(followRoutes.follow, { params: { targetType: 'project', targetId: project.id } });
  await launchSignedIn(user, '/following');
  await tap('Unfollow Harbor Clinic');
  await screen.findByText('Unfollowed Harbor Clinic');

  await act(async () => router.dismissTo('/settings'));
  await tap('Sign out');
  await expectPath('/sign-in');

  expect(screen.queryByText('Unfollowed Harbor Clinic')).toBeNull();
});
