import { followRoutes } from '@leads/contract/follows/routes';
import { updateRoutes } from '@leads/contract/updates/routes';
import { expect, test } from 'vitest';
import { follow, newProjectTarget, outcomes } from '../testing/activity';
import { insertCompanies, insertProjects } from '../testing/rows';
import { useServer } from '../testing/server';
import { recordUpdates } from '../updates/record';

const server = useServer();

test('following twice is following once, and unfollowing undoes it', async () => {
  const user = await server.signUp();
  const target = await newProjectTarget(server, { title: 'Library' });
  await follow(user, target);
  await follow(user, target);
  expect((await user.call(followRoutes.list)).items).toMatchObject([
    { target: { title: 'Library' } },
  ]);

  await user.call(followRoutes.unfollow, { params: target });
  expect((await user.call(followRoutes.list)).items).toEqual([]);
  await expect(follow(user, { ...target, targetType: 'company' })).rejects.toThrow(
    'No such company',
  );
});

test('parallel requests stop at 500 follows, and a repeat at the limit is no error', async () => {
  const user = await server.signUp();
  const projects = await insertProjects(server, ...Array(510).fill({}));
  const targets = projects.map(({ id }) => ({ targetType: 'project', targetId: id }));
  const rows = targets
    .slice(0, 497)
    .map((target) => ({ ...target, userId: user.id, createdAt: new Date() }));
  await server.db.insertInto('follows').values(rows).execute();

  expect(await outcomes(targets.slice(497).map((target) => follow(user, target)))).toEqual({
    succeeded: 3,
    refusals: ['You can follow at most 500 projects and companies. Unfollow one first.'],
  });
  await follow(user, targets[0]);
  expect((await user.call(followRoutes.list)).items).toHaveLength(500);
});

test('the feed pages through the updates of followed targets only, newest first', async () => {
  const user = await server.signUp();
  const project = await newProjectTarget(server, { title: 'Library' });
  // A company may have the same id as a project.
  const [{ id }] = await insertCompanies(server, { id: project.targetId, name: 'Studio' });
  const targets = [
    project,
    { targetType: 'company', targetId: id },
    await newProjectTarget(server),
  ];
  const updates = Array.from({ length: 120 }, (_, n) => ({
    ...targets[n % 3],
    projectId: project.targetId,
    kind: 'new_bidder',
    summary: String(n),
    createdAt: new Date(Date.UTC(2027, 0, 1 + Math.floor(n / 10))),
  }));
  await server.context.transaction((tx) => recordUpdates(tx, updates));
  await follow(user, targets[0]);
  await follow(user, targets[1]);

  const first = await user.call(updateRoutes.feed, { query: {} });
  const second = await user.call(updateRoutes.feed, { query: { cursor: first.nextCursor } });
  expect([...first.items, ...second.items].map(({ summary }) => summary)).toEqual(
    updates.flatMap(({ summary }, n) => (n % 3 === 2 ? [] : summary)).toReversed(),
  );
  expect(second.nextCursor).toBeNull();
  expect(first.items.slice(0, 2).map(({ targetName }) => targetName)).toEqual([
    'Studio',
    'Library',
  ]);

  const history = await user.call(updateRoutes.projectHistory, { params: { id }, query: {} });
  expect(history.items).toHaveLength(40);
});
