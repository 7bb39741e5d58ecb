import { GONE, LINE_END_HYPHEN, withCharacters, type Characters } from './characters';
import type { Word } from './page';
import type { Ptr } from './pdfium';
import { findStrikes, isStruck, type Strike } from './strikes';
import { rectangleAround, type View } from './view';

export interface TextLayer {
  lines: Word[][];
  /** Too many of its characters are in fonts that do not say which letter they are. */
  isGarbled: boolean;
}

/** A word, with the offsets of the characters at its ends. */
interface Token {
  text: string;
  first: number;
  last: number;
  endsLine: boolean;
}

const MAX_GARBLED_SHARE = 0.3;
const WORDS_SAMPLED = 100;
/** Its multiples fall evenly on the columns of any table, as every second or third word would not. */
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;
const MEANINGLESS = /(?![\s\ufffe])[\p{Cc}\p{Co}\p{Cn}\p{Cs}]/gu;
const BEYOND_ASCII = /[^ -~\r\n]+/g;
const WORD_OR_BREAK = /[^\s\ufffd\ufffe](?:[^\s\ufffe]*[^\s\ufffd])?|[\n\ufffe]/g;

function withoutMeaningless(text: string): string {
  return text.replace(BEYOND_ASCII, (rare) =>
    rare.replace(MEANINGLESS, ({ length }) => GONE.repeat(length)),
  );
}

function tokenOf({ 0: printed, index: first }: RegExpExecArray): Token {
  const endsInPair = (printed.codePointAt(printed.length - 2) ?? 0) > 0xffff;
  const endsLine = printed.endsWith(LINE_END_HYPHEN);
  const kept = printed.includes(GONE) ? printed.replaceAll(GONE, '') : printed;
  const text = endsLine ? kept.replace(LINE_END_HYPHEN, '-') : kept;
  return { text, first, last: first + printed.length - (endsInPair ? 2 : 1), endsLine };
}

function tokensIn(text: string): Token[] {
  const tokens: Token[] = [];
  for (let match, latest; (match = WORD_OR_BREAK.exec(text));) {
    if (match[0] !== '\n') tokens.push((latest = tokenOf(match)));
    else if (latest) latest.endsLine = true;
  }
  return tokens;
}

/** A word runs straight, at whatever angle, so the characters at its ends bound it. */
function linesOf(tokens: Token[], characters: Characters, view: View): Word[][] {
  const ends: number[] = [];
  for (const { first, last } of tokens) ends.push(first, last);
  const corners = characters.rectanglesAt(ends);
  let line: Word[] = [];
  const lines = [line];
  tokens.forEach(({ text, endsLine }, at) => {
    const word = view.place(text, rectangleAround(corners, 8 * at, 8 * (at + 1)));
    if (word) line.push(word);
    if (endsLine) lines.push((line = []));
  });
  return lines.filter((words) => words.length > 0);
}

const lengthOf = (tokens: Token[]): number =>
  tokens.reduce((sum, { text }) => sum + text.length, 0);

function isGarbled(text: string, tokens: Token[], characters: Characters): boolean {
  const dropped = characters.omitted + text.split(GONE).length - 1;
  const kept = lengthOf(tokens);
  const share = Math.min(WORDS_SAMPLED / tokens.length, 1);
  const sample = tokens.filter((_, at) => (at * GOLDEN_RATIO) % 1 < share);
  const unmapped = lengthOf(sample.filter(({ first }) => characters.isUnmapped(first))) / share;
  return dropped + unmapped > MAX_GARBLED_SHARE * (dropped + kept);
}

/** By the character, since a correction often runs on from what it replaces. */
function withoutStruck(
  text: string,
  strikes: Strike[],
  characters: Characters,
  view: View,
): string {
  const corners = characters.rectanglesAt([...Array(text.length).keys()]);
  return text.replace(/\S/gu, (character, at: number) => {
    const box = view.place(character, rectangleAround(corners, 4 * at, 4 * (at + 1)));
    if (!box || !isStruck(box, strikes)) return character;
    return character === LINE_END_HYPHEN ? '\n' : GONE.repeat(character.length);
  });
}

export function readTextLayer(page: Ptr, view: View): TextLayer {
  return withCharacters(page, (characters) => {
    const text = withoutMeaningless(characters.text);
    const tokens = tokensIn(text);
    const printed = linesOf(tokens, characters, view);
    const strikes = findStrikes(page, view, printed);
    const lines =
      strikes.length > 0
        ? linesOf(tokensIn(withoutStruck(text, strikes, characters, view)), characters, view)
        : printed;
    return { lines, isGarbled: isGarbled(text, tokens, characters) };
  });
}
