import { limits } from '@leads/contract/limits';

const reasons = {
  empty: 'The file is empty',
  corrupt: 'The file is damaged, or is not a PDF',
  encrypted: 'The PDF needs a password to open',
  too_complex: 'A page is too complex or too damaged to read',
  too_slow: 'A page took too long to read',
  too_large: `A PDF may be at most ${limits.pdfBytes / 1024 ** 3} GB`,
  too_many_pages: `The PDF has more than ${limits.pdfPages.toLocaleString('en-US')} pages`,
};

/** The file is at fault, so reading it again will not help. The message is fit to show. */
export class PdfError extends Error {
  override name = 'PdfError';

  constructor(
    readonly code: keyof typeof reasons,
    options?: ErrorOptions,
  ) {
    super(reasons[code], options);
  }
}
