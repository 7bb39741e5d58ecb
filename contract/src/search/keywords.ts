import { parsePhrase, type Phrase } from '../text/phrase';

export interface Keywords {
  required: Phrase[];
  excluded: Phrase[];
}

// A minus excludes only when it touches its word, so "084413 - GLAZED" excludes nothing.
const TERM = /(-(?=\S))?(?:["“”]([^"“”]*)["“”]?|(\d\d \d\d ?\d\d(?!\d)\S*|[^\s"“”]+))/g;

/**
 * Reads a catalogue query: every word is required, the last may be the start of a word,
 * "quotes" hold a phrase together and -word excludes. A section number is one phrase.
 */
export function parseKeywords(query: string): Keywords {
  const keywords: Keywords = { required: [], excluded: [] };
  const terms = [...query.matchAll(TERM)];
  terms.forEach(([, minus, quoted, bare], index) => {
    const asPrefix = index === terms.length - 1 && !minus && quoted === undefined;
    const phrase = parsePhrase(quoted ?? bare ?? '', { asPrefix });
    if (phrase.readings.length > 0) keywords[minus ? 'excluded' : 'required'].push(phrase);
  });
  return keywords;
}
