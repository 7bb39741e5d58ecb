import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { expectAccessible, signIn, test } from './testing/fixtures';
import { makePdf } from './testing/pdfs';
import { verdictOn } from './testing/standing';
import { viewerOn } from './testing/viewer';

const pages = [
  [
    'SECTION 01 25 00 - SUBSTITUTION PROCEDURES',
    'PART 1 - GENERAL',
    '1.1 REQUESTS',
    'A. Submit requests for substitution no later than 7 days before the bid date.',
    'END OF SECTION',
  ],
  [
    'SECTION 07 54 00 - THERMOPLASTIC ROOFING',
    'PART 1 - GENERAL',
    '1.1 SUBSTITUTIONS',
    'A. Submit requests for substitution at least 14 days prior to the bid date.',
  ],
  [
    'PART 2 - PRODUCTS',
    '2.1 TPO MEMBRANE',
    'A. Basis-of-Design Product: Ridgeway Membranes; Skyguard 60.',
    '2.2 POLYISOCYANURATE INSULATION',
    'A. Manufacturers: Provide products by one of the following:',
    '1. Tamarack Boards.',
    '2. Ridgeway Membranes.',
    'PART 3 - EXECUTION',
    'END OF SECTION',
  ],
];

function manual() {
  return makePdf(pages.length, (number) => ({
    texts: pages[number - 1].map((text, line) => ({ text, x: 72, y: 100 + line * 24 })),
  }));
}

test('a rep lists their products, reads their standing, opens the proof and corrects it @phone', async ({
  page,
  installation,
}) => {
  test.slow();
  const id = randomUUID();
  const project = { id, title: 'Alder School', stage: 'bidding', address: 'Kenai, AK' };
  await installation.load({ projects: [{ ...project, bidDate: '2031-03-25' }] });
  await installation.leads('attach', id, await installation.file(`${id}.pdf`, await manual()));
  await page.clock.setFixedTime('2031-03-05T12:00:00');
  await signIn(page, await installation.addUser(), `/projects/${id}`);
  const press = (name) => page.getByRole('button', { name }).click();
  const roofing = verdictOn(page, /^07 54 00/);

  await test.step('set up from suggestions', async () => {
    await page.getByRole('link', { name: 'Add brands' }).click();
    await press('Add a brand');
    await page.getByLabel('Name', { exact: true }).fill('tama');
    await press(/^Tamarack Boards/);
    await press(/^07 54 00/);
    await expectAccessible(page);
    await press('Save');
    await press(/^Ridgeway Membranes \d+ project/);
    await expect(page.getByRole('button', { name: /^Ridgeway Membranes.*Edit/ })).toBeVisible();
    await expect(page.getByRole('button', { name: /^We're specified [1-9]/ })).toBeVisible();

    await press('Add a competitor');
    await page.getByLabel('Name', { exact: true }).fill('tamarack boards');
    await press('Save');
    await expect(page.getByRole('alert')).toHaveText('Tamarack Boards is already on the list');
    await press('Cancel');
    await press('Discard');
    await expectAccessible(page);
    await press('Back');
  });

  await test.step('read the answer, and open its page', async () => {
    await expect(roofing.headline).toContainText(
      'Tamarack Boards is listed. Ridgeway Membranes is basis of design. Requests close in 6 days.',
    );
    await expect(roofing.row(/^Tamarack/)).toContainText('Listed for polyisocyanurate insulation');
    await expect(roofing.rules).toHaveText([
      /^Closes 11 Mar 2031.*Page 2.*14 days before the bid on 25 Mar/,
      /^Closes 18 Mar 2031.*Page 1.*7 days before the bid on 25 Mar/,
    ]);
    await expectAccessible(page);

    await roofing.row(/^Ridgeway/).click();
    await viewerOn(page).expectPage(3);
    await viewerOn(page).expectMarkOn(/Ridgeway Membranes/);
    await expect(page.getByRole('link', { name: 'Open project' })).toHaveAttribute(
      'href',
      `/projects/${id}`,
    );
    await page.goBack();
  });

  await test.step('correct it, and take that back', async () => {
    await press('Pages and corrections for Tamarack Boards');
    await page.getByRole('dialog').getByRole('button', { name: 'Not named' }).click();
    await expectAccessible(page);
    await press('Save');
    await expect(roofing.headline).toContainText('is basis of design. You are not named.');
    await expect(roofing.row(/^Tamarack/)).toContainText(/Corrected by .* Read as “Listed”/);

    await press('Pages and corrections for Tamarack Boards');
    await press('Take back correction');
    await expect(roofing.headline).toContainText('Tamarack Boards is listed.');
  });

  await test.step('see every manufacturer', async () => {
    await page.getByRole('link', { name: 'Every manufacturer, in 2 sections' }).click();
    await page.getByRole('searchbox', { name: 'Section or manufacturer' }).fill('tamar');
    await expect(page.getByRole('link', { name: /Page \d+/ })).toHaveText([
      /^Tamarack Boards.*Your brand/,
    ]);
    await expectAccessible(page);
  });
});
