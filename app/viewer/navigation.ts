import type { Rectangle } from '@leads/contract/documents/highlights';
import { measureAround, pageView, scroller, viewer } from './pages';
import { textBlockOf } from './text-block';
import { fitScale, GUTTER, isZoomChosen } from './zoom';

/** A page that fits only below this scale is a drawing sheet, whose words are then specks. */
const SHEET_SCALE = 0.35;
const SPECK_PIXELS = 5;
const SMALL_PRINT_PIXELS = 10;
const LEGIBLE_PIXELS = 15;
const USUAL_LETTER_PIXELS = 18;

interface Framing {
  scale: number;
  /** What to centre, as a share of the page's width. */
  middle: number;
}

let latestMove = 0;

function clamp(value: number, least: number, most: number): number {
  return Math.max(least, Math.min(value, most));
}

/** A move waits for its page, and gives way to any other that is asked for meanwhile. */
function beginMove(): () => boolean {
  const thisMove = ++latestMove;
  return () => thisMove === latestMove;
}

function scrollToTopOf(page: number, scale: number): void {
  viewer.currentScale = scale;
  viewer.currentPageNumber = page;
  scroller.scrollTop = pageView(page).div.offsetTop - GUTTER;
}

function usualScale(page: number): number {
  return isZoomChosen() ? viewer.currentScale : fitScale(page);
}

export async function goToPage(wanted: number): Promise<void> {
  const page = clamp(wanted, 1, viewer.pagesCount);
  const isLatest = beginMove();
  await measureAround(page);
  if (!isLatest()) return;
  scrollToTopOf(page, usualScale(page));
  viewer.update();
}

/** A hit's width and the height of its letters, at a scale of one. */
function sizeOf(page: number, hit: Rectangle): { across: number; letters: number } {
  const { width, height, scale } = pageView(page);
  const across = ((hit.right - hit.left) * width) / scale;
  const down = ((hit.bottom - hit.top) * height) / scale;
  // The shorter side is the height of the letters, unless the box is of a whole block of CAD notes.
  return { across, letters: Math.min(across, down, USUAL_LETTER_PIXELS) };
}

/** A sheet is entered at its hit. Small print loses its margins, but no part of any line. */
async function framingOf(page: number, hit: Rectangle): Promise<Framing> {
  const usual = usualScale(page);
  const { across, letters } = sizeOf(page, hit);
  const legible = LEGIBLE_PIXELS / letters;
  const middle = (hit.left + hit.right) / 2;
  if (usual < SHEET_SCALE || letters * usual < SPECK_PIXELS) {
    const allInView = (scroller.clientWidth - 4 * GUTTER) / across;
    return { scale: clamp(Math.min(legible, allInView), usual, 3), middle };
  }
  const isSmall = !isZoomChosen() && letters * usual < SMALL_PRINT_PIXELS;
  const block = isSmall && (await textBlockOf(page).catch(() => undefined));
  if (!block || middle < block.left || middle > block.right) return { scale: usual, middle };
  const scale = clamp(fitScale(page) / (block.right - block.left), usual, legible);
  return { scale, middle: (block.left + block.right) / 2 };
}

/** Centres a hit, as nearly as can be without scrolling its page's neighbours into view. */
export async function reveal(page: number, [hit]: Rectangle[]): Promise<void> {
  if (!hit || page > viewer.pagesCount) return goToPage(page);
  const isLatest = beginMove();
  await measureAround(page);
  const { scale, middle } = await framingOf(page, hit);
  if (!isLatest()) return;
  scrollToTopOf(page, scale);
  const { offsetLeft, offsetTop, offsetWidth, offsetHeight } = pageView(page).div;
  const x = middle * offsetWidth - scroller.clientWidth / 2;
  const y = ((hit.top + hit.bottom) / 2) * offsetHeight - scroller.clientHeight / 2;
  scroller.scrollTo(
    offsetLeft + clamp(x, -GUTTER, offsetWidth + GUTTER - scroller.clientWidth),
    offsetTop + clamp(y, -GUTTER, offsetHeight + GUTTER - scroller.clientHeight),
  );
  viewer.update();
}
