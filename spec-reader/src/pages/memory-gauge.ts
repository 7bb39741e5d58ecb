const MB = 1024 ** 2;
const FREE_BYTES = 200 * MB;
const GROWTH_BYTES = 32 * MB;
/** A look costs a tenth as much as a page. */
const MILLISECONDS_BETWEEN_LOOKS = 40;

/** Tells whether the process is large, and has grown much since the gauge was made. */
export function memoryGauge(): () => boolean {
  const ceiling = Math.max(FREE_BYTES, process.memoryUsage.rss() + GROWTH_BYTES);
  let looked = performance.now();
  return () => {
    if (performance.now() - looked < MILLISECONDS_BETWEEN_LOOKS) return false;
    looked = performance.now();
    return process.memoryUsage.rss() > ceiling;
  };
}
