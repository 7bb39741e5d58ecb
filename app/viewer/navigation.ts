import type { Rectangle } from '@leads/contract/documents/highlights';
import { measureAround, pageView, scroller, viewer } from './pages';
import { fitScale, GUTTER, isZoomChosen } from './zoom';

/** A page that fits only below this scale is a drawing sheet, whose words are then specks. */
const SHEET_SCALE = 0.35;
const SPECK_PIXELS = 5;
const LEGIBLE_PIXELS = 15;
const USUAL_LETTER_PIXELS = 18;

let latestMove = 0;

function clamp(value: number, least: number, most: number): number {
  return Math.max(least, Math.min(value, most));
}

/** Moves once the page's size is known, unless another move was asked for meanwhile. */
async function moveTo(page: number, move: () => void): Promise<void> {
  const thisMove = ++latestMove;
  await measureAround(page);
  if (thisMove !== latestMove) return;
  move();
  viewer.update();
}

function scrollToTopOf(page: number, scale: number): void {
  viewer.currentScale = scale;
  viewer.currentPageNumber = page;
  scroller.scrollTop = pageView(page).div.offsetTop - GUTTER;
}

function usualScale(page: number): number {
  return isZoomChosen() ? viewer.currentScale : fitScale(page);
}

export function goToPage(wanted: number): Promise<void> {
  const page = clamp(wanted, 1, viewer.pagesCount);
  return moveTo(page, () => scrollToTopOf(page, usualScale(page)));
}

function legibleScale(page: number, { left, top, right, bottom }: Rectangle): number {
  const usual = usualScale(page);
  const { width, height, scale } = pageView(page);
  const across = ((right - left) * width) / scale;
  const down = ((bottom - top) * height) / scale;
  // The shorter side is the height of the letters, unless the box is of a whole block of CAD notes.
  const letters = Math.min(across, down, USUAL_LETTER_PIXELS);
  if (usual >= SHEET_SCALE && letters * usual >= SPECK_PIXELS) return usual;
  const allInView = (scroller.clientWidth - 4 * GUTTER) / across;
  return clamp(Math.min(LEGIBLE_PIXELS / letters, allInView), usual, 3);
}

/** Centres a hit, as nearly as can be without scrolling its page's neighbours into view. */
export async function reveal(page: number, [hit]: Rectangle[]): Promise<void> {
  if (!hit || page > viewer.pagesCount) return goToPage(page);
  return moveTo(page, () => {
    scrollToTopOf(page, legibleScale(page, hit));
    const { offsetLeft, offsetTop, offsetWidth, offsetHeight } = pageView(page).div;
    const x = ((hit.left + hit.right) / 2) * offsetWidth - scroller.clientWidth / 2;
    const y = ((hit.top + hit.bottom) / 2) * offsetHeight - scroller.clientHeight / 2;
    scroller.scrollTo(
      offsetLeft + clamp(x, -GUTTER, offsetWidth + GUTTER - scroller.clientWidth),
      offsetTop + clamp(y, -GUTTER, offsetHeight + GUTTER - scroller.clientHeight),
    );
  });
}
