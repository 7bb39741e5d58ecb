import { floatAt, type Pdfium } from './pdfium';
import type { View } from './view';

const TEXT = 1;
const PATH = 2;
const IMAGE = 3;
const FORM = 5;
const INVISIBLE = 3;

/** Review stamps and running headers stay under this. A page with more words has its own text. */
const FEW_WORDS = 80;
const SEGMENTS_PER_OUTLINED_WORD = 100;
const WORDS_PER_SCANNED_PAGE = 100;
/** Room for a border or a logo on an otherwise blank page. */
const DECORATION_WORDS = 3;

/** Whether pictures and outlines could hold more of the page's writing than its text does. */
export function isMostlyArtwork(pdfium: Pdfium, page: number, view: View, words: number): boolean {
  if (words >= FEW_WORDS) return false;
  const { call, scratch } = pdfium;
  let segments = 0;
  let pictureArea = 0;
  let hasRecognisedText = false;

  function areaScale(object: number): number {
    call.FPDFPageObj_GetMatrix(object, scratch);
    const at = (index: number): number => floatAt(pdfium, index);
    return Math.abs(at(0) * at(3) - at(1) * at(2));
  }

  function measure(object: number, scale: number): void {
    const type = call.FPDFPageObj_GetType(object);
    if (type === PATH) segments += call.FPDFPath_CountSegments(object);
    if (type === IMAGE) pictureArea += scale * areaScale(object);
    // A scanner that recognises text lays it invisibly over the picture.
    if (type === TEXT)
      hasRecognisedText ||= call.FPDFTextObj_GetTextRenderMode(object) === INVISIBLE;
    if (type === FORM) {
      const innerScale = scale * areaScale(object);
      for (let index = 0, count = call.FPDFFormObj_CountObjects(object); index < count; index++) {
        measure(call.FPDFFormObj_GetObject(object, index), innerScale);
      }
    }
  }

  for (let index = 0, count = call.FPDFPage_CountObjects(page); index < count; index++) {
    measure(call.FPDFPage_GetObject(page, index), 1);
  }
  const scannedShare =
    hasRecognisedText && words > 0 ? 0 : pictureArea / (view.width * view.height);
  const drawnWords = segments / SEGMENTS_PER_OUTLINED_WORD + scannedShare * WORDS_PER_SCANNED_PAGE;
  return drawnWords > words + DECORATION_WORDS;
}
