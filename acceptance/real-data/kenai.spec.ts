import { join } from 'node:path';
import { expect } from '@playwright/test';
import { signIn, test } from '../testing/fixtures';
import { hitRows, searchDocuments, viewerOn } from '../testing/viewer';

test('a rep finds Carlisle in the Kenai project manual', async ({ page, installation }) => {
  await installation.leads('import', join(process.env.REAL_DATA, 'kenai.json'));
  await signIn(page, await installation.addUser(), '/search');

  await page.getByRole('searchbox').first().fill('kenai');
  await page.keyboard.press('Enter');
  await page.getByText('Kenai Rec Center Upgrades').first().click();
  await page
    .getByRole('link', { name: /documents/i })
    .first()
    .click();

  await searchDocuments(page, 'carlisle');
  await expect(hitRows(page)).toHaveText([/^Page 96/, /^Page 98/, /^Page 99/]);
  await hitRows(page).first().click();

  const viewer = viewerOn(page);
  await viewer.expectPage(96);
  await viewer.expectMarkOn(/^\W*carlisle\W*$/i);
});
