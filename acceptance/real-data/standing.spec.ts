import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { brandRoutes } from '@leads/contract/brands/routes';
import { followRoutes } from '@leads/contract/follows/routes';
import { expect } from '@playwright/test';
import { signIn, test as base } from '../testing/fixtures';
import { startInstallation, type Installation } from '../testing/installation';
import { verdictOn } from '../testing/standing';
import { viewerOn } from '../testing/viewer';

const KENAI = 'kenai-rec-center';
const real = (path) => join(process.env.REAL_DATA, path);

// These move the bid and attach addenda, so each has a Kenai of its own.
const test = base.extend<{ kenai: Installation }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads the pattern
  kenai: async ({}, use) => {
    const installation = await startInstallation();
    await installation.leads('import', real('kenai.json'));
    await use(installation);
    await installation.stop();
  },
  baseURL: ({ kenai }, use) => use(kenai.url),
});

test.describe.configure({ timeout: 240_000 });

async function follower(kenai: Installation) {
  const rep = await kenai.addUser();
  await rep.call(followRoutes.follow, { params: { targetType: 'project', targetId: KENAI } });
  return rep;
}

async function sell(rep, ours, section, competitors) {
  for (const name of [ours, ...competitors]) {
    const relation = name === ours ? 'ours' : 'competitor';
    await rep.call(brandRoutes.add, { body: { name, relation, sections: [section] } });
  }
}

const attachAddendum = (kenai: Installation, number) =>
  kenai.leads('attach', KENAI, real(`documents/${KENAI}/addendum_${number}.pdf`));

test('a GAF rep sees who has the roof and how long is left @phone', async ({ page, kenai }) => {
  const rep = await follower(kenai);
  await sell(rep, 'GAF', '07 55 00', ['Carlisle', 'Firestone']);
  await page.clock.setFixedTime('2023-03-03T12:00:00');
  await signIn(page, rep, `/projects/${KENAI}`);
  const roofing = verdictOn(page, /^07 55 00/);
  const viewer = viewerOn(page);

  await expect(roofing.headline).toContainText(
    'Carlisle is basis of design. You are not named. Requests close in 6 days.',
  );
  await expect(roofing.headline).toBeInViewport({ ratio: 1 });
  await expect(roofing.row(/^GAF/)).toContainText('Not named');
  await expect(roofing.row(/^Carlisle/)).toHaveText(/Basis of design.*Page 96/);
  await expect(roofing.row(/^Firestone/)).toContainText('Listed');
  await expect(roofing.rules).toHaveText([
    /^Closes 9 Mar 2023.*Page 92.*14 days before the bid on 23 Mar/,
    /^Closes 13 Mar 2023.*Page 1.*10 days before/,
    /^Closes 16 Mar 2023.*Page 57.*7 days before/,
  ]);

  await roofing.row(/^Carlisle/).click();
  await viewer.expectPage(96);
  await viewer.expectMarkOn(/carlisle/i);
  await page.goBack();
  await roofing.rules.first().click();
  await viewer.expectPage(92);
  await viewer.expectMarkOn(/fourteen/);
  await page.goBack();

  await page.clock.setFixedTime('2023-03-22T12:00:00');
  await attachAddendum(kenai, 2);
  await expect(page.getByText(/gives the bid date as 28 Mar 2023/)).toBeVisible();

  const { projects } = JSON.parse(await readFile(real('kenai.json'), 'utf8'));
  await kenai.load({ projects: [{ ...projects[0], bidDate: '2023-03-28' }] });
  await expect(roofing.headline).toContainText('Requests closed 14 Mar.');
  await expect(roofing.rules.first()).toHaveText(
    /^Closed 14 Mar 2023.*Had closed on 9 Mar, before the bid moved from 23 Mar to 28 Mar\./,
  );
  await expect(page.getByText(/gives the bid date as/)).toBeHidden();
});

test('a rep finds a misspelt name, a name on the drawings and an approval @desktop', async ({
  page,
  kenai,
}) => {
  const rep = await follower(kenai);
  await sell(rep, 'Benjamin Moore', '09 90 00', ['Sherwin-Williams', 'ICI']);
  await sell(rep, 'York', '23', ['Daikin']);
  await signIn(page, rep, `/projects/${KENAI}`);
  const viewer = viewerOn(page);

  const painting = verdictOn(page, /^09 90 00/);
  await expect(painting.row(/^Benjamin Moore/)).toContainText('Not named');
  await expect(painting.row(/^ICI/)).toHaveText(/Basis of design.*Page 115/);
  await expect(painting.row(/^Sherwin-Williams/)).toHaveText(/Listed.*Page 114.*Sherman Williams/);
  await painting.row(/^Sherwin-Williams/).click();
  await viewer.expectPage(114);
  await viewer.expectMarkOn(/Sherman Williams/);
  await page.goBack();

  const outside = verdictOn(page, /^Outside your sections/);
  await expect(outside.headline).toContainText('Daikin is mentioned. Your standing is unknown.');
  await expect(outside.headline).toContainText('The documents hold no section');
  await attachAddendum(kenai, 1);
  await expect(outside.headline).toContainText('York is approved.');

  await outside.headline.click();
  await expect(outside.row(/^York/)).toHaveText(/Approved for RTUs.*Page 1\D/);
  await outside.row(/^Daikin/).click();
  await viewer.expectPage(12);
  await expect(viewer.currentMark.first()).toBeInViewport();
});
