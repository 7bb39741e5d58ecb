import type { Phrase, PhraseWord } from '@leads/contract/text/phrase';
import { termsOf, type Token } from '@leads/contract/text/tokens';

// Vectors and queries are written as literals, so no Postgres parser or stemmer ever sees our text.
// Terms hold only letters and digits, so quoting them needs no escapes.

/** Postgres keeps no more positions of one word, so phrases fail beyond them. */
export const MAX_OCCURRENCES = 255;

/** No phrase matches across two runs. */
export function toTsvector(...runs: Token[][]): string {
  const positions = new Map<string, string>();
  let position = 0;
  for (const run of runs) {
    for (const token of run) {
      position += 1;
      for (const term of termsOf(token)) {
        const known = positions.get(term);
        positions.set(term, known ? `${known},${position}` : `'${term}':${position}`);
      }
    }
    position += 1;
  }
  return [...positions.values()].join(' ');
}

function wordQuery({ stem, prefix }: PhraseWord, completions?: string[]): string {
  if (prefix === undefined) return `'${stem}'`;
  if (completions) return `('${[stem, ...completions].join("' | '")}')`;
  return stem === prefix ? `'${prefix}':*` : `('${stem}' | '${prefix}':*)`;
}

/** The phrase must have a reading. `completions` stand in for its prefix. */
export function toTsquery({ readings }: Phrase, completions?: string[]): string {
  const inRow = (words: PhraseWord[]): string =>
    words.map((word) => wordQuery(word, completions)).join(' <-> ');
  return `(${readings.map(inRow).join(' | ')})`;
}
