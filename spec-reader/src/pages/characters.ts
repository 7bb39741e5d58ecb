import { bytesFrom, floatsFrom, NULL_PTR, offsetBy, pdfium, textFrom, type Ptr } from './pdfium';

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
    rectanglesAt: (offsets) =>
      floatsFrom(4 * offsets.length, (room) =>
        offsets.forEach((offset, at) =>
          pdfium.FPDFText_GetLooseCharBox(textPage, indexOf(offset), offsetBy(room, 16 * at)),
        ),
      ),
    isUnmapped: (offset) => pdfium.FPDFText_HasUnicodeMapError(textPage, indexOf(offset)) === 1,
  });
  pdfium.FPDFText_ClosePage(textPage);
  return result;
}
