// These run inside the map's and the viewer's pages, so they can use nothing outside themselves.

export function readPins(body: HTMLElement) {
  return Array.from(body.querySelectorAll('.maplibregl-marker'))
    .filter((pin) => pin.getClientRects().length > 0)
    .map((pin) => pin.getAttribute('aria-label'));
}

/** The drawn page that takes the most of the viewer's height. */
export function readViewedPage(body: HTMLElement) {
  const [{ page }] = Array.from(body.querySelectorAll('.page:has(canvas)'))
    .map((page) => {
      const { top, bottom } = page.getBoundingClientRect();
      return { page, height: Math.min(bottom, innerHeight) - Math.max(top, 0) };
    })
    .sort((a, b) => b.height - a.height);
  return { number: Number(page.getAttribute('data-page-number')), text: page.textContent };
}
