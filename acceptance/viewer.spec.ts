import { expect, type Page } from '@playwright/test';
import { projectWith } from './testing/documents';
import { signIn, test } from './testing/fixtures';
import { makePdf, SHEET_36_BY_48 } from './testing/pdfs';
import { viewerOn } from './testing/viewer';

const FILE = '**/documents/*/file?*';
const IOS_CANVAS_PIXELS = 2 ** 24;

const note = { text: 'Overflow scupper detail', x: 300, y: 400 };
const heavyPdf = (pages) => makePdf(pages, () => ({ weight: 200_000, texts: [note] }));

/** On a metered connection a file over 25 MB is not saved, and so is read by its link alone. */
const meterConnection = (page: Page) =>
  page.addInitScript(() =>
    Object.defineProperty(navigator, 'connection', { value: { saveData: true } }),
  );

async function open(page: Page, installation, pdf, query = '') {
  const project = await projectWith(installation, { Drawings: pdf });
  await signIn(page, await installation.addUser(), project.viewer + query);
  return viewerOn(page);
}

async function centreOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

async function pinch(page: Page, { x, y }, from, to) {
  const screen = await page.context().newCDPSession(page);
  const fingers = (spread) => [-1, 1].map((side, id) => ({ id, x, y: y + (side * spread) / 2 }));
  await screen.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: fingers(from) });
  for (let step = 1; step <= 8; step += 1) {
    const touchPoints = fingers(from + ((to - from) * step) / 8);
    await screen.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
  }
  await screen.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('buttons and gestures zoom, about the place that is pointed at', async ({
  page,
  installation,
  isMobile,
}) => {
  const pdf = makePdf(5, (number) => ({ texts: number === 3 ? [note] : [] }));
  const viewer = await open(page, installation, pdf, '?q=scupper');
  await viewer.expectMarkOn(/^scupper$/);
  const { width } = await page.locator('iframe').boundingBox();
  if (isMobile) {
    await test.step('a hit opens without its margins, and with every line whole', async () => {
      await expect.poll(() => viewer.sheetWidth(3)).toBeGreaterThan(1.5 * width);
      for (const line of ['General requirements', note.text]) {
        const margin = async () => {
          const box = await viewer.sheet(3).getByText(line).boundingBox();
          // The text is hidden while its page is drawn again.
          return box ? Math.min(box.x, width - box.x - box.width) : 0;
        };
        await expect.poll(margin).toBeGreaterThan(0);
      }
    });
    await page.keyboard.press('0');
  }
  await expect.poll(() => viewer.sheetWidth(3)).toBeLessThan(width);
  const fitted = await viewer.sheetWidth(3);
  expect(fitted).toBeGreaterThan(width - 40);
  const expectZoom = (times) =>
    expect.poll(async () => (await viewer.sheetWidth(3)) / fitted).toBeCloseTo(times, 1);

  await viewer.press('Zoom in');
  await expectZoom(1.5);
  await viewer.press('Zoom out');
  await expectZoom(1);

  const point = await centreOf(viewer.currentMark);
  if (isMobile) {
    await pinch(page, point, 80, 240);
    await expectZoom(3);
  } else {
    await page.mouse.move(point.x, point.y);
    await page.keyboard.down('Control');
    for (let notch = 0; notch < 3; notch += 1) await page.mouse.wheel(0, -100);
    await page.keyboard.up('Control');
    await expectZoom(2.1);
  }
  const after = await centreOf(viewer.currentMark);
  expect(Math.hypot(after.x - point.x, after.y - point.y)).toBeLessThan(10);
  await viewer.expectMarkOn(/^scupper$/);

  if (isMobile) {
    const screen = await page.context().newCDPSession(page);
    await screen.send('Input.synthesizeTapGesture', {
      ...point,
      tapCount: 2,
      gestureSourceType: 'touch',
    });
  } else await viewer.press('Fit to width');
  await expectZoom(1);
});

test('a link in a PDF opens outside the viewer', async ({ page, installation, context }) => {
  const link = `${installation.url}/healthz`;
  const viewer = await open(
    page,
    installation,
    makePdf(1, () => ({ texts: [{ ...note, link }] })),
  );
  const opened = context.waitForEvent('page');
  await viewer.frame.getByRole('link').click();
  await expect(await opened).toHaveURL(link);
  await viewer.expectPage(1);
});

test('a viewer page that has to load anew returns to its page and marks', async ({
  page,
  installation,
}) => {
  const viewer = await open(
    page,
    installation,
    makePdf(9, () => ({ texts: [note] })),
    '?q=scupper',
  );
  await viewer.expectPage(1);
  await viewer.goTo(7);
  await viewer.expectPage(7);

  const reopened = page.waitForEvent('framenavigated', (frame) => frame !== page.mainFrame());
  await viewer.sheet(7).evaluate(() => void setTimeout(() => location.reload()));
  await reopened;
  await expect(viewer.sheet(7).locator('mark')).toBeInViewport();
  await viewer.expectPage(7);
});

test('reading goes on in place after the link expires, and after the network drops', async ({
  page,
  installation,
}) => {
  await meterConnection(page);
  const firstRead = page.waitForRequest(FILE);
  const viewer = await open(page, installation, heavyPdf(140), '?page=5');
  await viewer.expectPage(5);
  await viewer.press('Zoom in');

  // The server's clock cannot be moved, so it is shown the old link with an end in the past.
  const expired = new URL((await firstRead).url());
  expired.searchParams.set('expires', '1');
  // Reading ahead can meet the refusal before the jump does, so the watch begins first.
  let link = 'expired';
  const renewal = page.waitForResponse('**/documents/*/link');
  await page.route('**/documents/*/link', (route) => {
    link = 'good';
    return route.continue();
  });
  await page.route(FILE, (route) => {
    if (link === 'unreachable') return route.abort();
    return route.continue(link === 'expired' ? { url: expired.href } : {});
  });
  const zoomed = await viewer.sheetWidth(5);
  await viewer.goTo(30);
  await renewal;
  await expect(viewer.sheet(30).getByText('sheet 30 of the set')).toBeAttached();
  await viewer.expectPage(30);
  expect(await viewer.sheetWidth(30)).toBe(zoomed);

  link = 'unreachable';
  await viewer.goTo(50);
  await expect(page.getByText('Pages are not loading')).toBeVisible();
  await viewer.press('Retry');
  await expect(viewer.sheet(50).getByText('sheet 50 of the set')).toBeAttached();
  await viewer.expectPage(50);
});

test.describe('on a 3× phone @phone', () => {
  test.use({ deviceScaleFactor: 3 });

  test('page 12 of a 40 MB file takes a small share of it, from another origin', async ({
    page,
    installation,
  }) => {
    const pdf = await heavyPdf(200);
    const reads = [];
    page.on('response', (response) => {
      if (response.url().includes('/file?') && response.frame() !== page.mainFrame())
        reads.push(response);
    });
    // The copy for offline use is held back, so that the viewer has only its own reads to go on.
    await page.route(FILE, (route) =>
      route.request().frame() === page.mainFrame() ? undefined : route.continue(),
    );
    const viewer = await open(page, installation, pdf, '?page=12');
    await expect(viewer.sheet(12).getByText('sheet 12 of the set')).toBeAttached();
    await expect(viewer.sheet(13).locator('canvas')).toBeAttached();

    expect(await reads[0].request().headerValue('origin')).toBe('null');
    const bytes = reads.reduce((sum, read) => sum + Number(read.headers()['content-length']), 0);
    expect(pdf.length).toBeGreaterThan(40e6);
    expect(bytes).toBeLessThan(pdf.length / 10);
  });

  test('36×48 inch sheets are legible and sharp, on canvases that stay bounded', async ({
    page,
    installation,
  }) => {
    const pdf = makePdf(200, (number) => ({
      size: SHEET_36_BY_48,
      texts: number === 1 ? [{ ...note, x: 2900, y: 2000 }] : [],
    }));
    const viewer = await open(page, installation, pdf, '?q=scupper');
    await viewer.expectMarkOn(/^scupper$/);
    expect((await viewer.currentMark.boundingBox()).height).toBeGreaterThan(12);

    const canvases = () =>
      viewer.frame.locator('.page canvas').evaluateAll((all: HTMLCanvasElement[]) =>
        all.map((canvas) => ({
          pixels: canvas.width * canvas.height,
          density: canvas.width / canvas.getBoundingClientRect().width,
        })),
      );
    async function expectBounded() {
      const pixels = (await canvases()).map((canvas) => canvas.pixels);
      expect(Math.max(...pixels)).toBeLessThan(IOS_CANVAS_PIXELS);
      expect(pixels.reduce((sum, count) => sum + count)).toBeLessThan(2 * IOS_CANVAS_PIXELS);
    }

    for (let step = 0; step < 7; step += 1) await viewer.press('Zoom in');
    await expect.poll(() => viewer.sheetWidth(1)).toBeCloseTo(48 * 96 * 8, -1);
    await expect
      .poll(async () => Math.max(...(await canvases()).map(({ density }) => density)))
      .toBeCloseTo(3, 1);
    await expectBounded();

    for (let number = 2; number <= 200; number += 1) {
      if (number === 20) await page.keyboard.press('0');
      await page.keyboard.press('j');
      await page.getByRole('button', { name: `Page ${number} of` }).waitFor();
      await viewer.sheet(number).locator('canvas').first().waitFor();
      await expectBounded();
    }
  });
});
