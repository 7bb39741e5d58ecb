import { termsOf, tokenize, type Token } from '@leads/contract/text/tokens';
import type { Tsvector } from '../database/columns';
import { MAX_OCCURRENCES, toTsvector } from '../search/tsvector';
import { pairsIn } from '../search/word-pairs';

export interface Passage {
  search: Tsvector;
  pairs: number[];
}

/** Far below Postgres's last position, since a vector of long words must also fit in 1 MB. */
const MAX_TOKENS = 2000;
/** As many words as a query holds, so that no phrase falls between two passages. */
const OVERLAP_TOKENS = 250;

function passageEnd(tokens: Token[], start: number): number {
  const occurrences = new Map<string, number>();
  const candidates = tokens.slice(start, start + MAX_TOKENS);
  const overflow = candidates.findIndex((token) =>
    termsOf(token).some((term) => {
      const count = (occurrences.get(term) ?? 0) + 1;
      occurrences.set(term, count);
      return count > MAX_OCCURRENCES;
    }),
  );
  return start + (overflow < 0 ? candidates.length : overflow);
}

function split(tokens: Token[]): Token[][] {
  const passages: Token[][] = [];
  for (let start = 0; start < tokens.length;) {
    const end = passageEnd(tokens, start);
    passages.push(tokens.slice(start, end));
    if (end === tokens.length) break;
    start = end - Math.min(OVERLAP_TOKENS, Math.floor((end - start) / 2));
  }
  return passages;
}

function withBrokenWordsJoined(tokens: Token[]): Token[] {
  return tokens.flatMap((token, index) => {
    const { unbroken } = token;
    if (!unbroken) return token;
    return tokens[index - 1]?.unbroken === unbroken
      ? []
      : { ...token, stem: unbroken, word: unbroken };
  });
}

/**
 * The passages under which a page is found. A hyphen at a line end may part two words or break one,
 * which moves every later position, so such a page is indexed both ways.
 */
export function passagesOf(pageText: string): Passage[] {
  const tokens = tokenize(pageText);
  const hasBrokenWord = tokens.some((token) => token.unbroken);
  const readings = hasBrokenWord ? [tokens, withBrokenWordsJoined(tokens)] : [tokens];
  return readings
    .flatMap(split)
    .map((passage) => ({ search: toTsvector(passage), pairs: pairsIn(passage) }));
}
