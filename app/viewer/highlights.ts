import type { Rectangle } from '@leads/contract/documents/highlights';
import type { HitPosition, PageHighlights } from './bridge';
import { eventBus, pageView, scroller } from './pages';

let layers = new Map<number, HTMLElement>();

function mark({ left, top, right, bottom }: Rectangle, isCurrent: boolean): HTMLElement {
  const element = document.createElement('mark');
  element.style.inset = [top, 1 - right, 1 - bottom, left].map((n) => `${n * 100}%`).join(' ');
  if (isCurrent) element.setAttribute('aria-current', 'true');
  return element;
}

function layerOf({ page, hits }: PageHighlights, current: HitPosition | undefined): HTMLElement {
  const layer = document.createElement('div');
  layer.className = 'highlights';
  hits.forEach((rectangles, index) => {
    const isCurrent = page === current?.page && index === current.index;
    layer.append(...rectangles.map((rectangle) => mark(rectangle, isCurrent)));
  });
  return layer;
}

/** A layer sits beside its page's canvas, since PDF.js clears everything else on a zoom. */
function attach(page: number): void {
  const layer = layers.get(page);
  if (layer) pageView(page).div.querySelector('.canvasWrapper')?.append(layer);
}

export function showHighlights(pages: PageHighlights[], current: HitPosition | undefined): void {
  for (const layer of scroller.querySelectorAll('.highlights')) layer.remove();
  layers = new Map(pages.map((highlights) => [highlights.page, layerOf(highlights, current)]));
  for (const page of layers.keys()) attach(page);
}

export function keepHighlightsOnRedraw(): void {
  eventBus.on('pagerender', ({ pageNumber }: { pageNumber: number }) => attach(pageNumber));
}
