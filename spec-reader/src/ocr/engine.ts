import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import Tesseract from 'tesseract.js';
import type { Word } from '../pages/page';

export interface SeenWord extends Word {
  /** From 0 to 100. */
  confidence: number;
}

let sharedEngine: Promise<Tesseract.Worker> | undefined;

function startEngine(): Promise<Tesseract.Worker> {
  const data = dirname(createRequire(import.meta.url).resolve('@tesseract.js-data/eng'));
  return Tesseract.createWorker('eng', Tesseract.OEM.LSTM_ONLY, {
    // Otherwise it downloads the language, and keeps a copy in the working directory.
    langPath: join(data, '4.0.0_best_int'),
    cacheMethod: 'none',
  });
}

/** The lines in a picture, with boxes in its pixels. The engine lives as long as this process. */
export async function seeLines(
  picture: Buffer,
  layout: 'prose' | 'scattered',
  dotsPerInch: number,
): Promise<SeenWord[][]> {
  const engine = await (sharedEngine ??= startEngine());
  const { SINGLE_BLOCK, SPARSE_TEXT } = Tesseract.PSM;
  await engine.setParameters({
    // Looking for columns would part an outline's numbers from their text.
    tessedit_pageseg_mode: layout === 'prose' ? SINGLE_BLOCK : SPARSE_TEXT,
    user_defined_dpi: String(Math.round(dotsPerInch)),
    debug_file: '/dev/null',
  });
  const { data } = await engine.recognize(picture, {}, { blocks: true, text: false });
  const lines = (data.blocks ?? []).flatMap((block) => block.paragraphs.flatMap((p) => p.lines));
  return lines.map(({ words, rowAttributes: { rowHeight, descenders }, baseline }) =>
    words.map(({ text, confidence, bbox }) => {
      // As tall as its line's type, like a word from a text layer, and following a skewed line.
      const slope = (baseline.y1 - baseline.y0) / (baseline.x1 - baseline.x0 || 1);
      const bottom = baseline.y0 + slope * (bbox.x0 - baseline.x0) + Math.abs(descenders);
      const box = { left: bbox.x0, top: bottom - rowHeight, right: bbox.x1, bottom };
      return { text: text.replace(/[\s\p{C}]/gu, ''), confidence, ...box };
    }),
  );
}
