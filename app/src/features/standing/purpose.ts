import type { Evidence } from '@leads/contract/standing/standing';

/** Headings that name no product, like an addendum's "01-02 Bidder Question" or "Section 07 54 23". */
const NO_PURPOSE =
  /^\d+[-.]\d|^section \d|\b(?:questions?|clarifications?|manufacturers?)\b|^(?:general|products?|materials?)$/i;
/** In a heading that is all capitals, what is no ordinary word. */
const ACRONYM = /^(?:[^AEIOUY]+|.*\d.*|ADA|CMU|EIFS|EPDM|EPS|HVAC|LED|RTUS?|TPO|VAV)$/;

/** A heading as it reads inside a sentence: "EPDM SHEET" and "EPDM Sheet" give "EPDM sheet". */
function inSentence(heading: string): string {
  const isShouted = heading === heading.toUpperCase();
  return heading.replace(/[\p{L}\p{N}]+/gu, (word) =>
    (isShouted ? ACRONYM.test(word) : !/^\p{Lu}\p{Ll}+$/u.test(word)) ? word : word.toLowerCase(),
  );
}

function purposeOf({ article, product, standing }: Evidence): string | null {
  // An addendum rules on the product that was put forward.
  if (!article) return standing === 'approved' || standing === 'rejected' ? product : null;
  return NO_PURPOSE.test(article) ? product : inSentence(article.replace(/[\s:.–-]+$/, ''));
}

/** "for recovery board, insulation". Nothing when any naming is for the section as a whole. */
export function namedFor(namings: Evidence[]): string | undefined {
  const purposes = new Set(namings.map(purposeOf));
  return purposes.size === 0 || purposes.has(null) ? undefined : `for ${[...purposes].join(', ')}`;
}
