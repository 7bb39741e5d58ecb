import { matrixOf, objectTypes, visitObjects } from './objects';
import { pdfium, type Ptr } from './pdfium';
import type { View } from './view';

const INVISIBLE = 3;

/** Review stamps and running headers stay under this. A page with more words has its own text. */
const FEW_WORDS = 80;
const SEGMENTS_PER_OUTLINED_WORD = 100;
const WORDS_PER_SCANNED_PAGE = 100;
/** Room for a border or a logo on an otherwise blank page. */
const DECORATION_WORDS = 3;

/** Whether pictures and outlines could hold more of the page's writing than its text does. */
export function isMostlyArtwork(page: Ptr, view: View, words: number): boolean {
  if (words >= FEW_WORDS) return false;
  let segments = 0;
  let pictureArea = 0;
  let hasRecognisedText = false;

  visitObjects(page, (object, type, toPage) => {
    if (type === objectTypes.path) segments += pdfium.FPDFPath_CountSegments(object);
    if (type === objectTypes.image) {
      const [a, b, c, d] = matrixOf(object, toPage);
      pictureArea += Math.abs(a * d - b * c);
    }
    // A scanner that recognises text lays it invisibly over the picture.
    if (type === objectTypes.text)
      hasRecognisedText ||= pdfium.FPDFTextObj_GetTextRenderMode(object) === INVISIBLE;
  });
  const scannedShare =
    hasRecognisedText && words > 0 ? 0 : pictureArea / (view.width * view.height);
  const drawnWords = segments / SEGMENTS_PER_OUTLINED_WORD + scannedShare * WORDS_PER_SCANNED_PAGE;
  return drawnWords > words + DECORATION_WORDS;
}
