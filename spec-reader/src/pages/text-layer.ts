import { withCharacters, type Characters } from './characters';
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
interface Run {
  text: string;
  first: number;
  last: number;
  endsLine: boolean;
}

const MAX_GARBLED_SHARE = 0.3;
const WORDS_SAMPLED = 100;
/** PDFium puts it in place of a hyphen and the line break after it. */
const LINE_END_HYPHEN = '\ufffe';
/** Takes the place of a character that is left out, so that the others keep their offsets. */
const GONE = '\ufffd';
const MEANINGLESS = /(?![\s\ufffe])[\p{Cc}\p{Co}\p{Cn}\p{Cs}]/gu;
const BEYOND_ASCII = /[^ -~\r\n]+/g;
const WORD_OR_BREAK = /[^\s\ufffd\ufffe](?:[^\s\ufffe]*[^\s\ufffd])?|[\n\ufffe]/g;

function withoutMeaningless(text: string): string {
  return text.replace(BEYOND_ASCII, (rare) =>
    rare.replace(MEANINGLESS, ({ length }) => GONE.repeat(length)),
  );
}

function runOf({ 0: printed, index: first }: RegExpExecArray): Run {
  const endsInPair = (printed.codePointAt(printed.length - 2) ?? 0) > 0xffff;
  const endsLine = printed.endsWith(LINE_END_HYPHEN);
  const kept = printed.includes(GONE) ? printed.replaceAll(GONE, '') : printed;
  const text = endsLine ? kept.replace(LINE_END_HYPHEN, '-') : kept;
  return { text, first, last: first + printed.length - (endsInPair ? 2 : 1), endsLine };
}

function runsIn(text: string): Run[] {
  const runs: Run[] = [];
  for (let match, latest; (match = WORD_OR_BREAK.exec(text));) {
    if (match[0] !== '\n') runs.push((latest = runOf(match)));
    else if (latest) latest.endsLine = true;
  }
  return runs;
}

/** A word runs straight, at whatever angle, so the characters at its ends bound it. */
function linesOf(runs: Run[], characters: Characters, view: View): Word[][] {
  const ends: number[] = [];
  for (const { first, last } of runs) ends.push(first, last);
  const corners = characters.rectanglesAt(ends);
  let line: Word[] = [];
  const lines = [line];
  runs.forEach(({ text, endsLine }, at) => {
    const word = view.place(text, rectangleAround(corners, 8 * at, 8 * (at + 1)));
    if (word) line.push(word);
    if (endsLine) lines.push((line = []));
  });
  return lines.filter((words) => words.length > 0);
}

const lengthOf = (runs: Run[]): number => runs.reduce((sum, { text }) => sum + text.length, 0);

function isGarbled(text: string, runs: Run[], characters: Characters): boolean {
  const dropped = characters.omitted + text.split(GONE).length - 1;
  const kept = lengthOf(runs);
  const step = Math.ceil(runs.length / WORDS_SAMPLED);
  const sample = runs.filter((_, at) => at % step === 0);
  const unmapped = step * lengthOf(sample.filter(({ first }) => characters.isUnmapped(first)));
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
    const runs = runsIn(text);
    const printed = linesOf(runs, characters, view);
    const strikes = findStrikes(page, view, printed);
    const lines =
      strikes.length > 0
        ? linesOf(runsIn(withoutStruck(text, strikes, characters, view)), characters, view)
        : printed;
    return { lines, isGarbled: isGarbled(text, runs, characters) };
  });
}
