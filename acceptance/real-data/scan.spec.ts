import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect } from '@playwright/test';
import { projectWith } from '../testing/documents';
import { signIn, test } from '../testing/fixtures';
import { hitRows, viewerOn } from '../testing/viewer';

test('a scanned addendum is found by keyword, and the hit is marked on its page @desktop', async ({
  page,
  installation,
}) => {
  test.setTimeout(400_000);
  const path = 'documents/ochlocknee/ochlocknee_water_tank_addendum_1.pdf';
  const scan = readFile(join(process.env.REAL_DATA, path));
  const { list } = await projectWith(installation, { 'Addendum 1': scan }, 'addendum');
  await signIn(page, await installation.addUser(), `${list}?q=ochlocknee`);
  await hitRows(page).first().click({ timeout: 300_000 });

  await expect(page.getByText('Not fully searched')).toBeHidden({ timeout: 300_000 });

  const viewer = viewerOn(page);
  await viewer.expectPage(1);
  await expect(viewer.currentMark).toBeInViewport();
  const sheet = await viewer.sheet(1).boundingBox();
  const mark = await viewer.currentMark.boundingBox();
  // Where the word stands on the paper, in fractions of its width and height.
  expect((mark.x + mark.width / 2 - sheet.x) / sheet.width).toBeCloseTo(0.38, 1);
  expect((mark.y + mark.height / 2 - sheet.y) / sheet.height).toBeCloseTo(0.31, 1);
});
