import { followRoutes } from '@leads/contract/follows/routes';
import { network } from '../../testing/network';
import { withServer } from '../../testing/server';
import { createSessionStore } from '../session-store';
import { fetchAhead } from './fetch-ahead';

const server = withServer();

test('500 follows take 26 requests, then one, and a change fetches that follow alone', async () => {
  const user = await server.addUser();
  const projects = Array.from({ length: 500 }, (_, index) => ({
    id: `p${index}`,
    title: `Library ${index}`,
    stage: 'design',
    address: 'Kenai, AK',
  }));
  await server.load({ projects });
  for (const { id } of projects) {
    await user.call(followRoutes.follow, { params: { targetType: 'project', targetId: id } });
  }
  const store = createSessionStore(() => undefined);
  await store.launch();
  await store.actions.signIn(user);
  const { api, queryClient } = store.current();
  const stages = () => projects.map(({ id }) => queryClient.getQueryData(['projects', id]).stage);

  /** Resolves to how many targets each request asked for. */
  async function run() {
    const asked = [];
    network.intercept = ({ init, pass }) => {
      asked.push(init.body ? JSON.parse(init.body).targets.length : 0);
      return pass();
    };
    await fetchAhead(api, queryClient, new AbortController().signal);
    return asked;
  }

  try {
    expect(await run()).toEqual([0, ...Array(25).fill(20)]);
    expect(stages()).toEqual(Array(500).fill('design'));
    expect(await run()).toEqual([0]);

    await server.load({ projects: [{ ...projects[7], stage: 'bidding' }] });
    expect(await run()).toEqual([0, 1]);
    expect(stages()[7]).toBe('bidding');
  } finally {
    store.close();
  }
});
