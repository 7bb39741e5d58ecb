import { randomBytes } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';

export const LETTER = [612, 792];
export const SHEET_36_BY_48 = [48 * 72, 36 * 72];

export interface PagePlan {
  size?: number[];
  rotate?: number;
  /** Each at its left and top, in points on the unrotated page. */
  texts?: { text: string; x: number; y: number; link?: string }[];
  /** Bytes that do not compress, as in a page with a photograph. */
  weight?: number;
  /** A picture and no text. */
  scan?: boolean;
}

/** A PDF in 12-point Helvetica, whose page `n` is laid out by `plan(n)`. */
export function makePdf(pageCount, plan: (page: number) => PagePlan | undefined, options = {}) {
  const pdf = new PDFDocument({ autoFirstPage: false, ...options });
  for (let page = 1; page <= pageCount; page += 1) {
    const { size = LETTER, rotate = 0, texts = [], weight, scan } = plan(page) ?? {};
    pdf.addPage({ size, margin: 0 });
    pdf.page.dictionary.data.Rotate = rotate;
    if (weight) pdf.addContent(`% ${randomBytes(weight).toString('base64')}`);
    if (scan) pdf.addContent('q 612 0 0 792 0 0 cm BI /W 1 /H 1 /CS /G /BPC 8 /F /AHx ID cc> EI Q');
    else pdf.text(`General requirements for the work, sheet ${page} of the set`, 72, 40);
    for (const { text, x, y, link } of texts) pdf.text(text, x, y, { link });
  }
  pdf.end();
  return buffer(pdf);
}
