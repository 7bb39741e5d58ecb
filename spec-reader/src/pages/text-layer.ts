import type { Word } from './page';
import type { Pdfium } from './pdfium';
import { findStrikes, isStruck, type Strike } from './strikes';
import { lastRectangle, union, type Rectangle, type View } from './view';

export interface TextLayer {
  lines: Word[][];
  /** Too many of its characters are in fonts that do not say which letter they are. */
  isGarbled: boolean;
}

const MAX_GARBLED_SHARE = 0.3;
const NEWLINE = 0x0a;
const SPACE = 0x20;
const DELETE = 0x7f;
/** PDFium puts one of these in place of a hyphen and the line break after it. */
const LINE_END_HYPHENS = [0x02, 0xfffe];
const BLANK = /\s/;
const MEANINGLESS = /[\p{Cc}\p{Co}\p{Cn}\ufffd]/u;

function readCharacters(
  pdfium: Pdfium,
  textPage: number,
  view: View,
  strikes: Strike[],
): TextLayer {
  const { call, scratch } = pdfium;
  const count = call.FPDFText_CountChars(textPage);
  const lines: Word[][] = [];
  let line: Word[] = [];
  let text = '';
  let first = 0;
  let last = 0;
  let kept = 0;
  let dropped = 0;
  let unmapped = 0;

  function rectangleOf(index: number): Rectangle {
    call.FPDFText_GetLooseCharBox(textPage, index, scratch);
    return lastRectangle(pdfium);
  }

  function add(character: string, index: number): void {
    const box = strikes.length > 0 && view.place(character, rectangleOf(index));
    if (box && isStruck(box, strikes)) return;
    if (!text) first = index;
    last = index;
    text += character;
  }

  // A word runs straight, at whatever angle, so the characters at its ends bound it.
  function endWord(): void {
    if (!text) return;
    const word = view.place(text, union(rectangleOf(first), rectangleOf(last)));
    if (word) line.push(word);
    if (call.FPDFText_HasUnicodeMapError(textPage, first) === 1) unmapped += text.length;
    kept += text.length;
    text = '';
  }

  function endLine(): void {
    endWord();
    if (line.length > 0) lines.push(line);
    line = [];
  }

  for (let index = 0; index < count; index++) {
    const code = call.FPDFText_GetUnicode(textPage, index);
    if (code > SPACE && code < DELETE) add(String.fromCharCode(code), index);
    else if (code === SPACE) endWord();
    else if (code === NEWLINE) endLine();
    else if (LINE_END_HYPHENS.includes(code) && call.FPDFText_IsHyphen(textPage, index) === 1) {
      add('-', index);
      endLine();
    } else {
      const character = code >>> 0 > 0x10ffff ? '\ufffd' : String.fromCodePoint(code);
      if (BLANK.test(character)) endWord();
      else if (MEANINGLESS.test(character)) dropped++;
      else add(character, index);
    }
  }
  endLine();
  return { lines, isGarbled: dropped + unmapped > MAX_GARBLED_SHARE * (dropped + kept) };
}

/** Struck-out text is left out by the character, since a correction often runs on from it. */
export function readTextLayer(pdfium: Pdfium, page: number, view: View): TextLayer {
  const textPage = pdfium.call.FPDFText_LoadPage(page);
  const whole = readCharacters(pdfium, textPage, view, []);
  const strikes = findStrikes(pdfium, page, view, whole.lines);
  const standing = strikes.length > 0 ? readCharacters(pdfium, textPage, view, strikes) : whole;
  pdfium.call.FPDFText_ClosePage(textPage);
  return standing;
}
