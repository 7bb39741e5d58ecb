import { GONE, LINE_END_HYPHEN, withCharacters, type Characters } from './characters';
import type { Word } from './page';
import type { Ptr } from './pdfium';
import { findStrikes, isStruck, type Strike } from './strikes';
import { tokensIn, type Tokens } from './tokens';
import { rectangleAround, type View } from './view';

export interface TextLayer {
  lines: Word[][];
  /** Too many of its characters are in fonts that do not say which letter they are. */
  isGarbled: boolean;
}

const MAX_GARBLED_SHARE = 0.3;
const WORDS_SAMPLED = 100;
/** Its multiples fall evenly on the columns of any table, as every second or third word would not. */
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;
const MEANINGLESS = /(?![\s\ufffe])[\p{Cc}\p{Co}\p{Cn}\p{Cs}]/gu;
const BEYOND_ASCII = /[^ -~\r\n]+/g;

function withoutMeaningless(text: string): string {
  return text.replace(BEYOND_ASCII, (rare) =>
    rare.replace(MEANINGLESS, ({ length }) => GONE.repeat(length)),
  );
}

/** A word runs straight, at whatever angle, so the characters at its ends bound it. */
function linesOf({ texts, ends, lineEnds }: Tokens, characters: Characters, view: View): Word[][] {
  const corners = characters.rectanglesAt(ends);
  const lines: Word[][] = [];
  let at = 0;
  for (const lineEnd of lineEnds) {
    const line: Word[] = [];
    for (; at < lineEnd; at++) {
      const word = view.place(texts[at] ?? '', rectangleAround(corners, 8 * at, 8 * (at + 1)));
      if (word) line.push(word);
    }
    if (line.length > 0) lines.push(line);
  }
  return lines;
}

function isGarbled(text: string, { texts, ends }: Tokens, characters: Characters): boolean {
  const dropped = characters.omitted + text.split(GONE).length - 1;
  const share = Math.min(WORDS_SAMPLED / texts.length, 1);
  let [kept, unmapped] = [0, 0];
  texts.forEach(({ length }, at) => {
    kept += length;
    const isSampled = at * GOLDEN_RATIO - Math.floor(at * GOLDEN_RATIO) < share;
    if (isSampled && characters.isUnmapped(ends[2 * at] ?? 0)) unmapped += length / share;
  });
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
