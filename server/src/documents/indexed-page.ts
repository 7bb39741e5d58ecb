import { BOX_SCALE } from '@leads/contract/documents/box-scale';
import type { Page } from '@leads/spec-reader/pages/page';
import { packBoxes, unpackBoxes } from './boxes';
import { passagesOf, type Passage } from './passages';

/** All of a `Page`, so that a document can be read again without its file. */
export interface StoredPage {
  page: number;
  width: number;
  height: number;
  /** Words parted by one space, lines by one newline. */
  text: string;
  boxes: Uint8Array;
  readable: boolean;
}

export interface IndexedPage extends StoredPage {
  passages: Passage[];
}

export function indexedPageOf(page: Page): IndexedPage {
  const { number, width, height, lines, readable } = page;
  const text = lines.map((line) => line.map((word) => word.text).join(' ')).join('\n');
  const boxes = packBoxes(page);
  return { page: number, width, height, text, boxes, readable, passages: passagesOf(text) };
}

export function pageFrom({ page, width, height, text, boxes, readable }: StoredPage): Page {
  const sides = unpackBoxes(boxes).values();
  const next = (length: number): number => ((sides.next().value ?? 0) * length) / BOX_SCALE;
  const lines = (text ? text.split('\n') : []).map((line) =>
    line.split(' ').map((word) => ({
      text: word,
      left: next(width),
      top: next(height),
      right: next(width),
      bottom: next(height),
    })),
  );
  return { number: page, width, height, lines, readable };
}
