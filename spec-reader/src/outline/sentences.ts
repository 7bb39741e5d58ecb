import { ABBREVIATIONS } from '../wording/names';
import { matchesOf } from '../wording/pattern';

export interface Sentence {
  text: string;
  /** Where it starts in its paragraph. */
  start: number;
}

const STOP = /[.?!]["”)]?\s+(?=[A-Z"“(])/g;
/** The label of a paragraph that an addendum quotes: Add "4. Acme". */
const QUOTED_LABEL = /(?: ["“]\w{1,2}|: [a-z])$/;
const MAX_QUOTE_LENGTH = 300;

/** Whether a full stop after this word may be its own: "Inc.", "No.", "W." */
export function isAbbreviation(word: string): boolean {
  return /^(?:\p{Lu}\.)*\p{Lu}$/u.test(word) || ABBREVIATIONS.has(word.toLowerCase());
}

export function sentencesOf(text: string): Sentence[] {
  const sentences: Sentence[] = [];
  let start = 0;
  for (const { 0: stop, index } of matchesOf(STOP, text)) {
    const before = text.slice(Math.max(index - 16, 0), index);
    const word = before.slice(before.lastIndexOf(' ') + 1);
    if (QUOTED_LABEL.test(before)) continue;
    // "Class A." ends a sentence where "W. R." does not.
    if (isAbbreviation(word) && !/\b(?:class|type|grade|group) \w$/i.test(before)) continue;
    sentences.push({ text: text.slice(start, index + stop.length).trimEnd(), start });
    start = index + stop.length;
  }
  return [...sentences, { text: text.slice(start), start }];
}

export function sentenceAt(text: string, offset: number): Sentence {
  return sentencesOf(text).findLast(({ start }) => start <= offset) ?? { text, start: 0 };
}

/** The text, or as much of it around an offset as can be read at a glance. */
export function quoteAround(text: string, offset: number): string {
  const start = Math.max(
    Math.min(offset - MAX_QUOTE_LENGTH / 2, text.length - MAX_QUOTE_LENGTH),
    0,
  );
  const end = start + MAX_QUOTE_LENGTH;
  const words = text.slice(start, end).trim().split(/\s+/);
  if (start > 0) words[0] = '…';
  if (end < text.length) words[words.length - 1] = '…';
  return words.join(' ');
}
