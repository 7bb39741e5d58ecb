import { randomUUID } from 'node:crypto';
import { pathToFileURL } from 'node:url';
import { brandRoutes } from '@leads/contract/brands/routes';
import { followRoutes } from '@leads/contract/follows/routes';
import { expect, type Page } from '@playwright/test';
import { glob } from 'tinyglobby';
import { projectWith } from './testing/documents';
import { expectAccessible, signIn, test } from './testing/fixtures';
import { makePdf, SHEET_36_BY_48 } from './testing/pdfs';
import { hitRows, searchDocuments, viewerOn } from './testing/viewer';

const FILE = '**/documents/*/file?*';
const note = { text: 'Glazed curtain-walls by Kawneer', x: 200, y: 400 };
const section = [
  'SECTION 07 59 17 - STONE BALLASTED ROOFING',
  'PART 2 - PRODUCTS',
  '2.1 MANUFACTURERS',
  'A. Provide products by one of the following:',
  '1. Tarvex.',
  '2. Oakridge.',
  'END OF SECTION',
].map((text, index) => ({ text, x: 72, y: 100 + index * 20 }));
const manual = (pages, weight = 0) =>
  makePdf(pages, (page) => ({ weight, texts: { 2: [note], 5: section, 30: [note] }[page] }));

const banner = (page: Page) => page.getByText('Offline — showing saved data');

/** Everything that the app has written to the browser's files, as one text. */
const storedText = (page: Page) =>
  page.evaluate(async () => {
    const done = (request) =>
      new Promise<never>((resolve) => (request.onsuccess = () => resolve(request.result)));
    const files: IDBDatabase = await done(indexedDB.open('files'));
    return JSON.stringify(await done(files.transaction('files').objectStore('files').getAll()));
  });

const expectStored = (page: Page, text) =>
  expect.poll(async () => (await storedText(page)).includes(text)).toBe(true);

test.describe('with the service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('what is followed or was opened is read and searched after a cold start offline @phone', async ({
    page,
    context,
    installation,
  }) => {
    test.slow();
    const project = await projectWith(installation, { Manual: manual(30), Plans: manual(2) });
    const projectId = project.list.split('/')[2];
    const [companyId, contactId] = [randomUUID(), randomUUID()];
    await installation.load({
      companies: [{ id: companyId, name: 'Tidewater Design', type: 'architect' }],
      contacts: [{ id: contactId, companyId, name: 'Ada Okafor', phone: '907-555-0101' }],
    });
    const user = await installation.addUser();
    for (const [targetType, targetId] of [
      ['project', projectId],
      ['company', companyId],
    ]) {
      await user.call(followRoutes.follow, { params: { targetType, targetId } });
    }
    await user.call(brandRoutes.add, { body: { name: 'Tarvex', relation: 'competitor' } });
    await project.attach(
      'Addendum 1',
      makePdf(1, () => undefined),
      'addendum',
    );

    await signIn(page, user, project.viewer);
    await expectStored(page, 'edition');
    await expectStored(page, 'Ada Okafor');
    await expectStored(page, '\\"feed\\"');
    await expectStored(page, '\\"brands\\",\\"projects\\"');
    await page.goto(`${project.list}?q=curtainwall`);
    await expect(hitRows(page)).toHaveCount(3);
    const online = await hitRows(page).allTextContents();
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await page.close();

    await context.setOffline(true);
    const cold = await context.newPage();
    await cold.goto('/');
    await expect(cold.getByRole('region', { name: 'Updates' })).toContainText('Addendum 1');
    await cold.goto(`/companies/${companyId}`);
    await expect(cold.getByText('Ada Okafor')).toBeVisible();
    await expect(cold.getByText('Not saved on this device')).toHaveCount(0);
    await cold.goto(`/contacts/${contactId}`);
    await expect(cold.getByText('Tidewater Design')).toBeVisible();
    await expect(banner(cold)).toBeVisible();
    await cold.goto(`/projects/${projectId}`);
    await expect(cold.getByText('Harbor Clinic').first()).toBeVisible();
    await expect(cold.getByText('Tarvex').first()).toBeVisible();
    await expect(cold.getByText('Not saved on this device')).toHaveCount(0);

    await cold.goto(project.list);
    await searchDocuments(cold, 'curtainwall');
    await expect(cold.getByText('2 pages with “curtainwall” in saved documents')).toBeVisible();
    expect(await hitRows(cold).allTextContents()).toEqual(online.slice(0, 2));
    await expectAccessible(cold);
    await hitRows(cold).last().click();
    await viewerOn(cold).expectPage(30);
    await viewerOn(cold).expectMarkOn(/^curtain-walls$/);
    expect(
      await viewerOn(cold)
        .sheet(30)
        .evaluate(() => origin),
    ).toBe('null');

    await cold.goBack();
    await cold.getByRole('link', { name: /^Plans.*Not saved/ }).click();
    await expect(cold.getByText('Not saved on this device')).toBeVisible();
    const kept = await cold.evaluate(async () => {
      const stores = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
      return (await Promise.all(stores.map((each) => each.keys()))).flat().map(({ url }) => url);
    });
    expect(kept.filter((url) => url.includes('/api/'))).toEqual([]);

    await context.setOffline(false);
    await viewerOn(cold).expectPage(1);
  });
});

test('"Download all" goes on by range after a reload, and Settings clears it @desktop', async ({
  page,
  installation,
}) => {
  const project = await projectWith(installation, { Manual: manual(16, 200_000) });
  const starts = [];
  let isStalled = true;
  await page.route(FILE, (route) => {
    const start = Number(/\d+/.exec(route.request().headers().range)[0]);
    if (isStalled && start >= 2 ** 21) return;
    starts.push(start / 2 ** 20);
    return route.continue();
  });
  await signIn(page, await installation.addUser(), project.list);
  await page.getByRole('button', { name: 'Download all' }).click();
  await expect(page.getByText(/^0 of 1 saved · 2 MB of 3\.\d MB$/)).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Download' })).toHaveAttribute(
    'aria-valuenow',
    /^6\d$/,
  );
  await expectAccessible(page);

  await page.goto('about:blank');
  isStalled = false;
  await page.goto(project.list);
  await expect(page.getByText('All saved on this device')).toBeVisible();
  expect(starts).toEqual([0, 1, 2, 3]);

  // A weak signal: requests hang, and the browser still believes that it is online.
  await expectStored(page, 'Harbor Clinic');
  await expectStored(page, '\\"documents\\"],');
  await page.route('**/api/**', () => undefined);
  await page.goto(`${project.list}?q=kawneer`);
  await hitRows(page).click();
  await viewerOn(page).expectMarkOn(/^Kawneer$/);

  await page.getByRole('link', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Clear document cache' }).click();
  await page.getByRole('button', { name: 'Clear', exact: true }).click();
  await expect(page.getByText('No documents saved')).toBeVisible();
  expect(await storedText(page)).not.toContain('Glazed');
});

test('offline, Search and Nearby show the banner and have no control that works', async ({
  page,
  context,
  installation,
}) => {
  const title = `Cannery ${randomUUID().slice(0, 8)}`;
  const project = { id: randomUUID(), title, stage: 'bidding', address: 'Homer, AK' };
  await installation.load({ projects: [project] });
  await signIn(page, await installation.addUser(), `/search?q=${title}&stage=bidding`);
  await expect(page.getByRole('link', { name: title })).toBeVisible();
  const working = page
    .locator(':is(button, [role=button]):not([aria-disabled=true]), input:read-write')
    .filter({ visible: true });
  await expect(working).not.toHaveCount(0);

  await context.setOffline(true);
  await expect(banner(page)).toBeVisible();
  await expect(working).toHaveText([]);
  await page.getByRole('link', { name: 'Nearby' }).click();
  await expect(page.getByText('Nearby needs a connection')).toBeVisible();
  await expect(banner(page)).toBeVisible();
  await expect(working).toHaveText([]);
});

test("from file://, on a phone's messages, the viewer draws a sheet of a large set by slices @phone", async ({
  playwright,
  launchOptions,
  installation,
}) => {
  const drawings = await makePdf(60, () => ({ size: SHEET_36_BY_48, weight: 700_000 }));
  const file = await installation.file(`${randomUUID()}.pdf`, drawings);
  const sizeBytes = drawings.length;
  expect(sizeBytes).toBeGreaterThan(40e6);
  // What `allowFileAccessFromFileURLs` grants a WebView.
  const args = ['--allow-file-access-from-files'];
  const browser = await playwright.chromium.launch({ ...launchOptions, args });
  try {
    const page = await browser.newPage({ offline: true, viewport: { width: 390, height: 844 } });
    const events = [];
    await page.exposeFunction('report', (message) => events.push(JSON.parse(message)));
    await page.addInitScript(`
      window.ReactNativeWebView = { postMessage: (text) => report(text) };
      window.bytesRead = 0;
      const { arrayBuffer } = Blob.prototype;
      Blob.prototype.arrayBuffer = function () {
        bytesRead += this.size;
        return arrayBuffer.call(this);
      };`);
    const send = (command) =>
      page.evaluate(
        (data) => document.dispatchEvent(new MessageEvent('message', { data })),
        JSON.stringify(command),
      );

    const [exported] = await glob('../dist/web/assets/**/viewer.*.html');
    await page.goto(pathToFileURL(exported).href);
    await expect.poll(() => events).toEqual([{ type: 'ready' }]);
    const source = { kind: 'file', uri: pathToFileURL(file).href };
    await send({ type: 'open', source, sizeBytes, page: 42 });
    await expect
      .poll(() => events)
      .toEqual(expect.arrayContaining([{ type: 'opened', pageCount: 60 }, { type: 'drawn' }]));
    await expect(page.getByText('sheet 42 of the set')).toBeInViewport();
    const hasInk = (canvas: HTMLCanvasElement) => {
      const { data } = canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height);
      return data[0] === 255 && data.some((shade) => shade < 255);
    };
    const sheet = page.locator('[data-page-number="42"] canvas').first();
    await expect.poll(() => sheet.evaluate(hasInk)).toBe(true);
    const bytesRead = await page.evaluate('bytesRead');
    expect(bytesRead).toBeGreaterThan(700_000);
    expect(bytesRead).toBeLessThan(sizeBytes / 4);

    const hits = [[{ left: 0.1, top: 0.1, right: 0.3, bottom: 0.12 }]];
    await send({ type: 'highlight', pages: [{ page: 42, hits }], current: { page: 42, index: 0 } });
    await expect(page.locator('mark[aria-current]')).toBeInViewport();
  } finally {
    await browser.close();
  }
});
