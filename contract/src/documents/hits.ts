import { lineAt, sectionAt } from '../reading/sections';
import { endsInPartialWord, findPhrase, parsePhrase, type Phrase } from '../text/phrase';
import type { DocumentHit, OutlineSection } from './routes';
import { cutSnippet } from './snippet';

export interface Matches<Page> {
  phrase: Phrase;
  asPrefix: boolean;
  pages: Page[];
}

/** The pages with the query's words whole or, if there are none, with its last word begun. */
export async function findMatches<Page>(
  query: string,
  pagesWith: (phrase: Phrase) => Promise<Page[]>,
): Promise<Matches<Page>> {
  const whole = parsePhrase(query);
  const exact = { phrase: whole, asPrefix: false, pages: await pagesWith(whole) };
  if (exact.pages.length > 0 || !endsInPartialWord(query)) return exact;
  const phrase = parsePhrase(query, { asPrefix: true });
  const pages = await pagesWith(phrase);
  return pages.length > 0 ? { phrase, asPrefix: true, pages } : exact;
}

/** `sections` are those of the page's own document. */
export function hitOn(
  { documentId, page, text }: { documentId: string; page: number; text: string },
  phrase: Phrase,
  sections: Omit<OutlineSection, 'manufacturers' | 'substitutions'>[],
): DocumentHit {
  const matches = findPhrase(text, phrase);
  const found = sectionAt(sections, page, lineAt(text, matches[0]?.start ?? 0));
  const section = found ? { number: found.number, title: found.title } : null;
  return { documentId, page, ...cutSnippet(text, matches), matchCount: matches.length, section };
}
