import { join } from 'node:path';
import { followRoutes } from '@leads/contract/follows/routes';
import { notificationRoutes } from '@leads/contract/notifications/routes';
import { expect } from '@playwright/test';
import { signIn, test } from '../testing/fixtures';
import { fakeTray } from '../testing/notifications';

const STARTED = 'Stage moved from Planning to Construction';

test('a followed project starts construction in the second quarter, and the rep is told once @desktop', async ({
  page,
  installation,
}) => {
  function load(quarter) {
    const list = join(process.env.REAL_DATA, `lists/bc-major-projects-2025-${quarter}`);
    return installation.leads('import', list, '--mapping', 'bc-major-projects');
  }
  await load('q1.xlsx');
  const user = await installation.addUser();
  await user.call(followRoutes.follow, { params: { targetType: 'project', targetId: 'bc-4645' } });
  const tray = await fakeTray(page);
  await Promise.all([tray.listening(), signIn(page, user)]);
  await expect(page.getByRole('heading', { name: 'No updates yet' })).toBeVisible();

  await load('q2.csv');
  const rows = page
    .getByRole('region', { name: 'Updates' })
    .getByRole('link')
    .filter({ hasNotText: 'Add brands' });
  await expect(rows).toContainText([STARTED]);
  await expect.poll(tray.shown).toMatchObject([{ body: STARTED }]);

  await load('q2.csv');
  expect((await user.call(notificationRoutes.log)).items).toHaveLength(1);
  expect(await tray.shown()).toHaveLength(1);
  await expect(rows).toHaveCount(1);
});
