import { readAnnotations } from '../pages/annotations';
import { openPdf } from '../pages/open-pdf';
import type { Box, Page, Word } from '../pages/page';
import { PdfError } from '../pages/pdf-error';
import { pdfium, type Ptr } from '../pages/pdfium';
import { readTextLayer } from '../pages/text-layer';
import { isDrawingSheet, viewOf, type View } from '../pages/view';
import { seeLines, type SeenWord } from './engine';
import { drawPicture, unturn, type Canvas } from './picture';
import { owns, tilesOf } from './tiles';

interface Sighting {
  lines: SeenWord[][];
  /** The share of its characters that are in words the engine is sure of. 1 for a blank page. */
  sureShare: number;
}

const DOTS_PER_INCH = { prose: 300, scattered: 200 };
const POINTS_PER_INCH = 72;
const MAX_SIDE_PIXELS = 9600;
const CONFIDENCE = { kept: 30, sure: 65 };
/** A shaded band or a logo reads as lines without one sure word, but so does smudged type. */
const NOISE_WEIGHT = 0.25;
/** Below this too many words are wrong for the absence of a name to mean anything. */
const READABLE_SURE_SHARE = 0.8;
/** Below this the page may have gone through the scanner sideways or upside down. */
const UPRIGHT_SURE_SHARE = 0.4;

const within = (share: number): number => Math.min(Math.max(share, 0), 1);
const characters = (words: Word[]): number => words.reduce((sum, w) => sum + w.text.length, 0);

const isSure = ({ confidence }: SeenWord): boolean => confidence >= CONFIDENCE.sure;

function sureShareOf(lines: SeenWord[][]): number {
  const weights = lines.map((line) => characters(line) * (line.some(isSure) ? 1 : NOISE_WEIGHT));
  const total = weights.reduce((sum, weight) => sum + weight, 0);
  return total === 0 ? 0 : characters(lines.flat().filter(isSure)) / total;
}

function placed(word: SeenWord, canvas: Canvas, { width, height }: View): SeenWord {
  const { left, top, right, bottom } = unturn(canvas, word);
  return {
    ...word,
    left: within(left) * width,
    top: within(top) * height,
    right: within(right) * width,
    bottom: within(bottom) * height,
  };
}

function moved(word: SeenWord, { left: x, top: y }: Box): SeenWord {
  const { left, top, right, bottom } = word;
  return { ...word, left: left + x, top: top + y, right: right + x, bottom: bottom + y };
}

async function see(page: Ptr, view: View, quarterTurns: number): Promise<Sighting> {
  const layout = isDrawingSheet(view) ? 'scattered' : 'prose';
  const scale = Math.min(
    DOTS_PER_INCH[layout] / POINTS_PER_INCH,
    MAX_SIDE_PIXELS / Math.max(view.width, view.height),
  );
  const [across, down] = [Math.ceil(view.width * scale), Math.ceil(view.height * scale)];
  const [width, height] = quarterTurns % 2 === 0 ? [across, down] : [down, across];
  const canvas = { page, quarterTurns, width, height };
  const lines: SeenWord[][] = [];
  let isBlank = true;
  for (const tile of tilesOf(width, height)) {
    const picture = drawPicture(canvas, tile);
    if (picture.isBlank) continue;
    isBlank = false;
    for (const line of await seeLines(picture.file, layout, scale * POINTS_PER_INCH)) {
      const own = line.map((word) => moved(word, tile)).filter((word) => owns(tile, word));
      lines.push(own.map((word) => placed(word, canvas, view)));
    }
  }
  return { lines, sureShare: isBlank ? 1 : sureShareOf(lines) };
}

async function seeUpright(page: Ptr, view: View): Promise<Sighting> {
  let best = await see(page, view, 0);
  for (const quarterTurns of isDrawingSheet(view) ? [] : [1, 3, 2]) {
    if (best.sureShare >= UPRIGHT_SURE_SHARE) break;
    const turned = await see(page, view, quarterTurns);
    if (turned.sureShare > best.sureShare) best = turned;
  }
  return best;
}

async function recognise(page: Ptr, number: number): Promise<Page> {
  const view = viewOf(page);
  const { lines, sureShare } = await seeUpright(page, view);
  const textLayer = readTextLayer(page, view);
  const typed = textLayer.isGarbled ? [] : textLayer.lines;
  const seen = lines.map((line) =>
    line.flatMap(({ confidence, ...word }) =>
      word.text && confidence >= CONFIDENCE.kept ? word : [],
    ),
  );
  // A typed stamp is in the picture too, so it is added only where it was misread.
  const seenTexts = new Set(seen.flat().map(({ text }) => text));
  const missed = typed.filter((line) => line.some(({ text }) => !seenTexts.has(text)));
  return {
    number,
    width: view.width,
    height: view.height,
    lines: [...seen, ...missed, ...readAnnotations(page, view)].filter((line) => line.length > 0),
    readable: sureShare >= READABLE_SURE_SHARE,
  };
}

/** Reads a page from its picture. It stays unreadable when too much of it is uncertain. */
export async function recognisePage(path: string, number: number): Promise<Page> {
  const pdf = openPdf(path);
  const page = pdfium.FPDF_LoadPage(pdf.document, number - 1);
  try {
    if (!page) throw new PdfError('corrupt');
    return await recognise(page, number);
  } finally {
    pdfium.FPDF_ClosePage(page);
    pdf.close();
  }
}
