import { expect, type Page } from '@playwright/test';

/** The document viewer as a reader sees it. */
export function viewerOn(page: Page) {
  const frame = page.locator('iframe:visible').contentFrame();
  const sheet = (number) => frame.locator(`.page[data-page-number="${number}"]`);
  const currentMark = frame.locator('mark[aria-current]');

  return {
    frame,
    sheet,
    currentMark,
    findBox: page.getByRole('searchbox', { name: 'Find in this document' }),
    press: (name) => page.getByRole('button', { name }).click(),
    sheetWidth: async (number) => (await sheet(number).boundingBox()).width,

    async goTo(number) {
      await page.getByRole('button', { name: 'Go to page' }).click();
      await page.getByLabel('Page number').fill(String(number));
      await page.keyboard.press('Enter');
    },

    async expectPage(number) {
      await expect(page.getByRole('button', { name: `Page ${number} of` })).toBeVisible();
      await expect(page).toHaveURL(new RegExp(`[?&]page=${number}(&|$)`));
      await expect(sheet(number).locator('canvas').first()).toBeInViewport();
    },

    /** The current mark is on screen, over text that PDF.js itself has laid out. */
    async expectMarkOn(text: RegExp) {
      await expect(currentMark.first()).toBeInViewport({ ratio: 0.9 });
      const textUnder = (mark: Element) => {
        const { left, top, right, bottom } = mark.getBoundingClientRect();
        const range = document.createRange();
        // A mark that has just been drawn again is on no page, and the next poll finds the new one.
        const spans =
          mark.closest('.page')?.querySelectorAll('.textLayer span[role=presentation]') ?? [];
        return [...spans]
          .flatMap(({ firstChild: node }) =>
            (node?.textContent ?? '').split('').filter((_, index) => {
              range.setStart(node, index);
              range.setEnd(node, index + 1);
              const box = range.getBoundingClientRect();
              const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
              return x > left && x < right && y > top && y < bottom;
            }),
          )
          .join('')
          .trim();
      };
      await expect.poll(() => currentMark.first().evaluate(textUnder)).toMatch(text);
    },
  };
}

export async function searchDocuments(page: Page, query) {
  await page.getByRole('searchbox', { name: 'Search inside all documents' }).fill(query);
}

/** The rows of a list of hits, which are links unless the viewer is open beside them. */
export function hitRows(page: Page) {
  return page
    .getByRole('link', { name: /^Page \d/ })
    .or(page.getByRole('button', { name: /^Page \d+(?!\d| of)/ }));
}
