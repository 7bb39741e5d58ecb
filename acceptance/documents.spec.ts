import { expect } from '@playwright/test';
import { projectWith } from './testing/documents';
import { signIn, test } from './testing/fixtures';
import { makePdf } from './testing/pdfs';
import { hitRows, searchDocuments, viewerOn } from './testing/viewer';

const manual = () =>
  makePdf(
    20,
    (page) =>
      ({
        3: { texts: [{ text: 'A shower curtain mounted on the wall', x: 72, y: 200 }] },
        12: {
          texts: [
            { text: 'Provide glazed curtain wall as shown', x: 72, y: 200 },
            { text: 'Anchor the curtainwall to the slab', x: 300, y: 700 },
          ],
        },
        17: { rotate: 90, texts: [{ text: 'Test all CURTAIN-WALLS here', x: 90, y: 600 }] },
      })[page],
  );

test('a keyword leads to its page, and next and previous walk the marked hits', async ({
  page,
  installation,
}) => {
  const { list } = await projectWith(installation, { 'Project Manual': manual() });
  const viewer = viewerOn(page);
  await signIn(page, await installation.addUser(), list);
  await expect(page.getByRole('link', { name: 'Project Manual' })).toContainText(
    '9 Mar 2026 · 20 pages',
  );

  await searchDocuments(page, 'c');
  await expect(page.getByText('Type at least 2 characters')).toBeVisible();
  await searchDocuments(page, 'curtain wall');
  await expect(hitRows(page)).toHaveText([/^Page 12.*glazed curtain wall/, /^Page 17/]);

  await hitRows(page).first().click();
  await viewer.expectPage(12);
  await viewer.expectMarkOn(/^curtain wall$/);
  await expect(page.getByText('1 of 3', { exact: true })).toBeVisible();
  await expect(viewer.sheet(12).locator('mark')).toHaveCount(2);

  await viewer.press('Next match');
  await viewer.expectMarkOn(/^curtainwall$/);
  await viewer.press('Next match');
  await viewer.expectPage(17);
  await viewer.expectMarkOn(/^CURTAIN-WALLS$/);
  await expect(page.getByText('3 of 3', { exact: true })).toBeVisible();
  await viewer.press('Previous match');
  await viewer.expectPage(12);
  await viewer.expectMarkOn(/^curtainwall$/);

  await page.goBack();
  await expect(page).toHaveURL(/\/documents\?q=curtain/);
  await expect(hitRows(page)).toHaveCount(2);
});

test('the viewer jumps to a page, keeps it over a reload, and has its own find', async ({
  page,
  installation,
}) => {
  const project = await projectWith(installation, { Manual: manual() });
  const viewer = viewerOn(page);
  await signIn(page, await installation.addUser(), `${project.viewer}?q=curtain+wall`);
  await viewer.expectPage(12);

  await viewer.goTo(21);
  await expect(page.getByText('Enter a page from 1 to 20')).toBeVisible();
  await page.getByLabel('Page number').fill('14');
  await viewer.press(/^Go$/);
  await viewer.expectPage(14);

  await page.reload();
  await viewer.expectPage(14);
  await expect(page.getByText('3 matches', { exact: true })).toBeVisible();
  await viewer.press('Next match');
  await viewer.expectPage(17);

  await viewer.findBox.fill('show');
  await viewer.expectMarkOn(/^shown$|^shower$/);
  await viewer.findBox.fill('zeppelin');
  await expect(page.getByText('No matches')).toBeVisible();
  await expect(viewer.frame.locator('mark')).toHaveCount(0);
});

test('the list says what search cannot see, and pages through many hits', async ({
  page,
  installation,
}) => {
  const { list, attach } = await projectWith(installation, {
    Manual: makePdf(60, (number) => ({ scan: number === 2 || number === 3 })),
  });
  const locked = makePdf(1, () => ({}), { userPassword: 'secret' });
  await expect(attach('Bid Form', locked, 'other')).rejects.toThrow();
  await signIn(page, await installation.addUser(), list);
  await expect(page.getByText('Pages 2–3 cannot be searched')).toBeVisible();
  await expect(page.getByRole('link', { name: 'Bid Form' })).toContainText(/password|encrypted/);

  await searchDocuments(page, 'requirements');
  await expect(page.getByText('58 pages with “requirements”')).toBeVisible();
  await expect(hitRows(page)).toHaveCount(50);
  await page.getByRole('button', { name: 'Show more' }).click();
  await expect(hitRows(page)).toHaveCount(58);

  await searchDocuments(page, 'zeppelin');
  await expect(page.getByText('No pages with “zeppelin”')).toBeVisible();
  await page.getByRole('link', { name: 'Bid Form' }).click();
  await expect(page.getByText('It is locked with a password.')).toBeVisible();
});

test('an outline leads to a section, and a hit names its section', async ({
  page,
  installation,
}) => {
  const titles = ['Demolition', 'Concrete', 'Masonry', 'Metals', 'Carpentry', 'Roofing', 'Doors'];
  const sections = [...titles, 'Painting'].map((title, index) => [
    `SECTION 0${index + 2} 10 00 - ${title.toUpperCase()}`,
    'PART 1 - GENERAL',
    '1.1 SUMMARY',
    `A. Provide ${title === 'Roofing' ? 'tapered insulation' : 'the work'} as shown.`,
    'END OF SECTION',
  ]);
  const Manual = makePdf(sections.length, (number) => ({
    texts: sections[number - 1].map((text, line) => ({ text, x: 72, y: 120 + line * 24 })),
  }));
  const { list } = await projectWith(installation, { Manual });
  const viewer = viewerOn(page);
  const outline = page.getByRole('dialog');
  await signIn(page, await installation.addUser(), `${list}?q=tapered`);
  await expect(hitRows(page)).toHaveText([/^Page 6.*07 10 00 ROOFING.*tapered/i]);

  await searchDocuments(page, '');
  await viewer.press('8 sections of Manual');
  await outline.getByRole('searchbox').fill('roof');
  await expect(outline.getByRole('button', { name: /^\d\d / })).toHaveText([/07 10 00.*Page 6/]);
  await viewer.press(/^07 10 00/);
  await viewer.expectPage(6);

  await viewer.press(/^07 10 00 ROOFING. Go to a section/i);
  await outline.getByRole('button', { name: /Masonry/i }).click();
  await viewer.expectPage(3);
});

test('a document that is still being indexed says so, and is searched once it is ready', async ({
  page,
  installation,
}) => {
  const { list } = await projectWith(installation, { Manual: manual() });
  // Indexing is too quick to be caught in the act, so its answers are held back a stage.
  await page.route(`**/api/v1${list}`, async (route) => {
    const { items } = await (await route.fetch()).json();
    const queued = items.map((item) => ({ ...item, state: 'queued', indexed: false }));
    await route.fulfill({ json: { items: queued } });
  });
  const nothing = { hits: [], total: 0, asPrefix: false, notReady: [], titleOnly: false };
  await page.route(`**/api/v1${list}/search`, (route) => route.fulfill({ json: nothing }));
  await signIn(page, await installation.addUser(), `${list}?q=curtain+wall`);
  await expect(page.getByText('Search not ready for this document')).toBeVisible();

  await page.unrouteAll({ behavior: 'wait' });
  await expect(hitRows(page)).toHaveCount(2);
  await expect(page.getByText('Search not ready for this document')).toBeHidden();
});

test('on the desktop, hits stand beside the page and keys drive it @desktop', async ({
  page,
  installation,
}) => {
  const addendum = makePdf(2, () => ({ texts: [{ text: 'No curtain walls.', x: 72, y: 99 }] }));
  const project = await projectWith(installation, { Manual: manual() });
  const addendumViewer = await project.attach('Addendum 1', addendum, 'addendum');
  const viewer = viewerOn(page);
  await signIn(page, await installation.addUser(), `${project.list}?q=curtain+wall`);
  await hitRows(page).first().click();
  await viewer.expectPage(12);

  await hitRows(page).nth(1).click();
  await viewer.expectPage(17);
  await page.keyboard.press('p');
  await viewer.expectMarkOn(/^curtainwall$/);
  await viewer.sheet(12).click();
  await page.keyboard.press('j');
  await viewer.expectPage(13);
  await page.keyboard.press('Control+f');
  await expect(viewer.findBox).toBeFocused();

  await hitRows(page).last().click();
  await expect(page).toHaveURL(new RegExp(addendumViewer));
  await viewer.expectPage(2);
  await viewer.expectMarkOn(/^curtain walls\.$/);
  await page.goBack();
  await expect(page).toHaveURL(/\/documents\?q=curtain/);
});
