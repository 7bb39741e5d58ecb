import { stem as englishStem } from 'porter2';
import { compoundParts } from './compounds';

/** The unit that indexed text, queries and highlights are all compared in. */
export interface Token {
  stem: string;
  /** Unstemmed, for prefixes: "glazi" starts "glazing" but not its stem. */
  word: string;
  /** The stem of the whole word, on both halves of one that a line-end hyphen may have broken. */
  unbroken?: string;
  /** Where it stands in the original text. */
  start: number;
  end: number;
}

/** Longer runs are noise, and Postgres refuses a lexeme over 2 KB. */
const MAX_WORD_LENGTH = 60;

// Initials ("P.S.") and apostrophes ("O'Brien") stay inside a word. Letters and digits part.
const PIECE =
  /\p{L}(?:\.\p{L})+(?![\p{L}\p{M}])|\p{L}[\p{L}\p{M}\u00ad]*(?:['’]\p{L}[\p{L}\p{M}]*)*|\p{Nd}+|\p{N}/gu;
const PLAIN = /^[a-z0-9]+$/;
const PLAIN_WORDS = /^[a-z0-9]+(?: [a-z0-9]+){0,20}$/i;
const LINE_END_HYPHEN = /^[-\u00ad\u2010]?\n$/;
const SECTION_SEPARATOR = /^[\s\p{Pd}]{1,3}$/u;

const unaccented: Record<string, string> = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd' };

/** Lower case, without accents, ligatures or punctuation, which becomes a space. */
export function fold(text: string): string {
  if (PLAIN_WORDS.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}'’.\u00ad]/gu, '')
    .replace(/[ßæœøłđ]/g, (letter) => unaccented[letter] ?? letter)
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

const compounds = new Map(compoundParts.map((parts) => [englishStem(parts.join('')), parts]));

function foldedWords(piece: string): string[] {
  const lower = piece.toLowerCase();
  return PLAIN.test(lower) ? [lower] : fold(piece).split(' ').filter(Boolean);
}

function wordTokens(word: string, start: number, end: number): Token[] {
  const stem = englishStem(word);
  const parts = compounds.get(stem);
  if (!parts) return [{ stem, word, start, end }];
  const [first, second] = parts;
  return [
    { stem: englishStem(first), word, start, end },
    { stem: englishStem(second), word: word.slice(first.length), start, end },
  ];
}

function digitPairs({ word, start, end }: Omit<Token, 'stem'>): Token[] {
  return (word.match(/\d\d/g) ?? []).map((pair) => ({ stem: pair, word: pair, start, end }));
}

/** "084413" and the tail of "08 4413" are section numbers; "1600" alone is just a number. */
function isPackedSectionNumber(word: string, previous: Token | undefined, gap: string): boolean {
  if (word.length !== 4) return word.length === 6 && /^\d{6}$/.test(word);
  return /^\d{4}$/.test(word) && /^\d\d$/.test(previous?.word ?? '') && SECTION_SEPARATOR.test(gap);
}

function joinAcrossLineEnd(before: Token, after: Token): void {
  if (/\d/.test(before.word + after.word)) return;
  before.unbroken = after.unbroken = englishStem(before.word + after.word);
}

export function tokenize(text: string): Token[] {
  const tokens: Token[] = [];
  for (const { 0: piece, index: start } of text.matchAll(PIECE)) {
    const end = start + piece.length;
    const previous = tokens.at(-1);
    const gap = text.slice(previous?.end ?? 0, start);
    const firstNew = tokens.length;
    for (const folded of foldedWords(piece)) {
      const word = folded.slice(0, MAX_WORD_LENGTH);
      const isSectionNumber = isPackedSectionNumber(word, previous, gap);
      tokens.push(
        ...(isSectionNumber ? digitPairs({ word, start, end }) : wordTokens(word, start, end)),
      );
    }
    const next = tokens[firstNew];
    const isHyphenated = gap.length > 1 || text[start - 2] === '\u00ad';
    if (previous && next && isHyphenated && LINE_END_HYPHEN.test(gap)) {
      joinAcrossLineEnd(previous, next);
    }
  }
  return tokens;
}

/** Every term under which a token is indexed. */
export function termsOf({ stem, word, unbroken }: Token): string[] {
  const terms = stem === word ? [stem] : [stem, word];
  return unbroken && !terms.includes(unbroken) ? [...terms, unbroken] : terms;
}
