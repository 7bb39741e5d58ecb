import { bytesFrom, memory, NULL_PTR, offsetBy, pdfium, textFrom, type Ptr } from './pdfium';

/** A page's text, and what PDFium knows of the character at each offset in it. */
export interface Characters {
  text: string;
  /** How many it left out of the text, as they stand for nothing. */
  omitted: number;
  /** Four floats for each offset. */
  rectanglesAt(offsets: number[]): Float32Array;
  /** Whether its font does not say which letter it is. */
  isUnmapped(offset: number): boolean;
}

/** PDFium puts it in place of a hyphen and the line break after it, and of a glyph mapped to zero. */
export const LINE_END_HYPHEN = '\ufffe';
/** Takes the place of a character that is left out, so that the others keep their offsets. */
export const GONE = '\ufffd';
const SURROGATE = /[\ud800-\udfff]/;

/** PDFium counts omitted characters too, and a surrogate pair as one. Its anchors say where. */
function indexShifts(textPage: Ptr, length: number): Int32Array {
  const count = pdfium.EPDFText_GetCharToTextMap(textPage, NULL_PTR, 0);
  if (count <= 0) return new Int32Array();
  const anchors = new Int32Array(
    bytesFrom(8 * count, (room) => pdfium.EPDFText_GetCharToTextMap(textPage, room, count)).buffer,
  );
  const shifts = new Int32Array(length);
  for (let at = 0; at < anchors.length; at += 2) {
    const [index = 0, offset = 0, , nextOffset] = anchors.subarray(at, at + 4);
    shifts.fill(index - offset, offset, nextOffset);
  }
  return shifts;
}

const RECTANGLE_BYTES = 16;
const RECTANGLES_AT_ONCE = 2048;
const shelf = memory.alloc(RECTANGLES_AT_ONCE * RECTANGLE_BYTES);
/** Made once, as making a pointer costs a third as much as the call that takes it. */
const slots = Array.from({ length: RECTANGLES_AT_ONCE }, (_, at) =>
  offsetBy(shelf, at * RECTANGLE_BYTES),
);

function rectanglesOf(textPage: Ptr, indexes: number[]): Float32Array {
  const bytes = new Uint8Array(indexes.length * RECTANGLE_BYTES);
  for (let from = 0; from < indexes.length; from += RECTANGLES_AT_ONCE) {
    const count = Math.min(indexes.length - from, RECTANGLES_AT_ONCE);
    for (let at = 0; at < count; at++)
      pdfium.FPDFText_GetLooseCharBox(textPage, indexes[from + at] ?? 0, slots[at] ?? shelf);
    bytes.set(memory.readBytes(shelf, count * RECTANGLE_BYTES), from * RECTANGLE_BYTES);
  }
  return new Float32Array(bytes.buffer);
}

export function withCharacters<T>(page: Ptr, use: (characters: Characters) => T): T {
  const textPage = pdfium.FPDFText_LoadPage(page);
  const units = pdfium.EPDFText_GetTextFull(textPage, NULL_PTR, 0);
  const text = textFrom(2 * units, (room) => pdfium.EPDFText_GetTextFull(textPage, room, units));
  const surplus = pdfium.FPDFText_CountChars(textPage) - text.length;
  const isOneToOne = surplus === 0 && !SURROGATE.test(text);
  const shifts = isOneToOne ? undefined : indexShifts(textPage, text.length);
  const indexOf = (offset: number): number => offset + (shifts?.[offset] ?? 0);
  const result = use({
    text: text.replaceAll(LINE_END_HYPHEN, (mark, offset: number) =>
      pdfium.FPDFText_IsHyphen(textPage, indexOf(offset)) === 1 ? mark : GONE,
    ),
    omitted: Math.max(surplus, 0),
    rectanglesAt: (offsets) => rectanglesOf(textPage, shifts ? offsets.map(indexOf) : offsets),
    isUnmapped: (offset) => pdfium.FPDFText_HasUnicodeMapError(textPage, indexOf(offset)) === 1,
  });
  pdfium.FPDFText_ClosePage(textPage);
  return result;
}
