import { likelySpans } from './likely-spans';
import { termsOf, tokenize, type Token } from './tokens';

export interface PhraseWord {
  stem: string;
  /** When set, any word that starts with this matches too. */
  prefix?: string;
}

/** Words that must stand side by side. It matches if any of its readings does. */
export interface Phrase {
  readings: PhraseWord[][];
}

export interface Span {
  start: number;
  end: number;
}

/** Four digits are split after a pair ("25 1600UT"), so a query that starts so is read both ways. */
function readingsOf(text: string): Token[][] {
  const tokens = tokenize(text);
  const [first] = tokens;
  if (!first) return [];
  if (!/^\d{4}$/.test(first.word)) return [tokens];
  return [tokens, tokenize(`00 ${text.slice(first.start)}`).slice(1)];
}

/** A text with no letters or digits gives a phrase with no readings, which matches nothing. */
export function parsePhrase(text: string, { asPrefix = false } = {}): Phrase {
  const readings = readingsOf(text).map((tokens, reading) =>
    tokens.map(({ stem, word }, index) =>
      asPrefix && reading === 0 && index === tokens.length - 1 ? { stem, prefix: word } : { stem },
    ),
  );
  return { readings };
}

/** A single letter or a number is a name ("Type A", "E 84"), not the start of another. */
export function endsInPartialWord(text: string): boolean {
  return /^\D{2,}$/.test(tokenize(text).at(-1)?.word ?? '');
}

function answersTo(token: Token, { stem, prefix }: PhraseWord): boolean {
  return termsOf(token).some(
    (term) => term === stem || (prefix !== undefined && term.startsWith(prefix)),
  );
}

/** The index after the last token of `words` read from `from`, or undefined if they differ. */
function matchFrom(tokens: Token[], from: number, words: PhraseWord[]): number | undefined {
  let index = from;
  for (const word of words) {
    const token = tokens[index];
    if (!token || !answersTo(token, word)) return undefined;
    const spansLineEnd = token.unbroken === word.stem && tokens[index + 1]?.unbroken === word.stem;
    index += spansLineEnd ? 2 : 1;
  }
  return index;
}

export function findAmong(tokens: Token[], { readings }: Phrase): Span[] {
  const spans: Span[] = [];
  tokens.forEach(({ start }, from) => {
    if (start < (spans.at(-1)?.end ?? 0)) return;
    for (const words of readings) {
      const after = matchFrom(tokens, from, words);
      const last = after === undefined ? undefined : tokens[after - 1];
      if (last) {
        spans.push({ start, end: last.end });
        return;
      }
    }
  });
  return spans;
}

/** Where a phrase occurs in a text, in order and without overlaps. */
export function findPhrase(text: string, phrase: Phrase): Span[] {
  return likelySpans(text, phrase).flatMap((part) =>
    findAmong(tokenize(text.slice(part.start, part.end)), phrase).map(({ start, end }) => ({
      start: part.start + start,
      end: part.start + end,
    })),
  );
}
