import type { Phrase, PhraseWord, Span } from './phrase';

// Stemming every word of a page is slow, and a regular expression rules most of them out.

/** A stem's last letters may not be the word's: "dying" gives "die". */
const REWRITTEN_LETTERS = 2;
/** What can stand inside a word: "P.S.", "O'Brien", and a hyphen at a line's end. */
const INSIDE_A_WORD = "[-.'\\n]*";
/** Accents and ligatures can fold to any letter. */
const NOT_ASCII = '[^\\0-\\x7f]';
const WORD_START = /(?<=\s)[a-z]/iy;

/** A pattern for the letters that any plain spelling of the longest word has. */
function clueTo(words: PhraseWord[]): string {
  const { stem } = words.reduce((a, b) => (b.stem.length > a.stem.length ? b : a));
  const kept = /\d/.test(stem) ? stem.length : Math.max(1, stem.length - REWRITTEN_LETTERS);
  return [...stem].slice(0, kept).join(INSIDE_A_WORD);
}

/** A number is no place to stop, since how it is split depends on what stands before it. */
function wordsAway(text: string, from: number, step: 1 | -1, words: number, limit: number): number {
  let at = from;
  for (let passed = 0; passed < words && at !== limit;) {
    WORD_START.lastIndex = at += step;
    if (WORD_START.test(text)) passed += 1;
  }
  return at;
}

/** Parts of the text, in order and apart, that hold every occurrence of the phrase. */
export function likelySpans(text: string, { readings }: Phrase): Span[] {
  const spans: Span[] = [];
  if (readings.length === 0) return spans;
  const clues = new RegExp([...readings.map(clueTo), NOT_ASCII].join('|'), 'gi');
  // Each word may be broken in two at a line's end.
  const reach = 2 * Math.max(...readings.map(({ length }) => length)) + 1;
  for (let clue; (clue = clues.exec(text));) {
    const last = spans.at(-1);
    const start = wordsAway(text, clue.index, -1, reach, Math.min(last?.end ?? 0, clue.index));
    // The clues up to the next word need no look of their own.
    clues.lastIndex = wordsAway(text, clue.index, 1, 1, text.length);
    const end = wordsAway(text, clues.lastIndex, 1, reach - 1, text.length);
    if (last && start <= last.end) last.end = end;
    else spans.push({ start, end });
  }
  return spans;
}
