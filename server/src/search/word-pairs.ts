import type { Phrase } from '@leads/contract/text/phrase';
import { termsOf, type Token } from '@leads/contract/text/tokens';

// The word index has no positions, so two common words that seldom meet would have most pages read.
// A passage also keeps a 16-bit hash of each pair of neighbours, which rules out nearly all of them.
// The hashes are stored: changing how they are made needs every document indexed again.

/** A word and its stem mostly share so many, and then make one pair. */
const LETTERS_HASHED = 4;

function hashOf(first: string, second: string): number {
  const text = `${first.slice(0, LETTERS_HASHED)} ${second.slice(0, LETTERS_HASHED)}`;
  let hash = 0;
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x9e3779b1);
  }
  return hash >> 16;
}

export function pairsIn(tokens: Token[]): number[] {
  const pairs = new Set<number>();
  let before: string[] = [];
  for (const terms of tokens.map(termsOf)) {
    for (const first of before) for (const second of terms) pairs.add(hashOf(first, second));
    before = terms;
  }
  return [...pairs];
}

/** Those that every passage with the phrase has, whichever way it is read. */
export function pairsRequiredBy({ readings }: Phrase): number[] {
  const [first = [], ...others] = readings.map((words) =>
    words.flatMap(({ stem, prefix }, index) => {
      const before = words[index - 1];
      return before && prefix === undefined ? hashOf(before.stem, stem) : [];
    }),
  );
  return first.filter((pair) => others.every((pairs) => pairs.includes(pair)));
}
