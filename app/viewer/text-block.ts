import { viewer } from './pages';

/** As shares of the page's width. */
export interface TextBlock {
  left: number;
  right: number;
}

/** What lies between a page's margins. A scan has no text to tell by. */
export async function textBlockOf(page: number): Promise<TextBlock | undefined> {
  const pdfPage = await viewer.pdfDocument?.getPage(page);
  if (!pdfPage) return undefined;
  const viewport = pdfPage.getViewport({ scale: 1 });
  const block = { left: 1, right: 0 };
  for (const item of (await pdfPage.getTextContent()).items) {
    if (!('str' in item) || !item.str.trim()) continue;
    const [a = 1, b = 0, , , x = 0, y = 0] = item.transform as number[];
    for (const along of [0, item.width / Math.hypot(a, b)]) {
      const [edge = 0] = viewport.convertToViewportPoint(x + a * along, y + b * along) as number[];
      block.left = Math.min(block.left, edge / viewport.width);
      block.right = Math.max(block.right, edge / viewport.width);
    }
  }
  return block.left < block.right ? block : undefined;
}
