import type { ZoomChange } from './bridge';
import { pageView, scroller, viewer, visiblePages } from './pages';

export interface Point {
  x: number;
  y: number;
}

/** Around and between pages, as in viewer.css. */
export const GUTTER = 8;
const LARGEST_FIT = 1.5;
const LARGEST_SCALE = 8;
/** Below this, PDF.js cannot put off drawing until a gesture rests. */
const SMALLEST_LIVE_SCALE = 0.1;
const GESTURE_REST_MS = 200;
const STEP = 1.5;

/** A zoom that the reader chose is kept from page to page; otherwise each page is fitted. */
let isChosen = false;

export function isZoomChosen(): boolean {
  return isChosen;
}

export function fitScale(page: number): number {
  const { width, scale } = pageView(page);
  return Math.min(((scroller.clientWidth - 2 * GUTTER) / width) * scale, LARGEST_FIT);
}

function centre(): Point {
  return { x: scroller.clientWidth / 2, y: scroller.clientHeight / 2 };
}

function pageAt({ y }: Point): number {
  const reaching = visiblePages().filter((n) => pageView(n).div.getBoundingClientRect().top <= y);
  return reaching.length > 0 ? Math.max(...reaching) : viewer.currentPageNumber;
}

/** Runs `rescale`, and scrolls so that what was under `from` ends under `to`. */
function holding(from: Point, to: Point, rescale: () => void): void {
  const { div } = pageView(pageAt(from));
  const before = div.getBoundingClientRect();
  rescale();
  const after = div.getBoundingClientRect();
  const growth = after.width / before.width;
  scroller.scrollBy(
    after.left + (from.x - before.left) * growth - to.x,
    after.top + (from.y - before.top) * growth - to.y,
  );
  viewer.update();
}

/** Limits a scale that the reader asks for, and notes whether it is still the fitted one. */
function choose(scale: number, page: number): number {
  const fit = fitScale(page);
  // On a wide screen a whole page is smaller than a fitted one.
  const { height, scale: current } = pageView(page);
  const whole = ((scroller.clientHeight - 2 * GUTTER) / height) * current;
  const limited = Math.min(Math.max(scale, Math.min(fit, whole, current)), LARGEST_SCALE);
  isChosen = Math.abs(limited / fit - 1) > 0.02;
  return limited;
}

function zoomTo(scale: number, point: Point): void {
  holding(point, point, () => (viewer.currentScale = choose(scale, pageAt(point))));
}

export function zoomDuringGesture(wanted: number, from: Point, to: Point): void {
  const scale = choose(wanted, pageAt(from));
  const scaleFactor = scale / viewer.currentScale;
  holding(from, to, () => {
    if (scale < SMALLEST_LIVE_SCALE) viewer.currentScale = scale;
    else viewer.updateScale({ scaleFactor, drawingDelay: GESTURE_REST_MS });
  });
}

/** A double tap goes in far enough to read, and another goes back. */
export function toggleZoom(point: Point): void {
  const fit = fitScale(pageAt(point));
  const isZoomedIn = viewer.currentScale > fit * 1.1;
  zoomTo(isZoomedIn ? fit : Math.max(fit * 2.2, 0.5), point);
}

export function changeZoom(change: ZoomChange): void {
  if (change !== 'fit') {
    zoomTo(viewer.currentScale * (change === 'in' ? STEP : 1 / STEP), centre());
    return;
  }
  const page = viewer.currentPageNumber;
  isChosen = false;
  holding(centre(), centre(), () => (viewer.currentScale = fitScale(page)));
  if (viewer.currentPageNumber !== page) viewer.currentPageNumber = page;
}

/** Keeps a fitted page fitted when the phone is turned or the window resized. */
export function refitOnResize(): void {
  let width = scroller.clientWidth;
  new ResizeObserver(() => {
    // A screen that another covers has no width.
    if (scroller.clientWidth === 0) return;
    const hasChanged = scroller.clientWidth !== width;
    width = scroller.clientWidth;
    if (hasChanged && !isChosen) viewer.currentScale = fitScale(viewer.currentPageNumber);
    viewer.update();
  }).observe(scroller);
}
