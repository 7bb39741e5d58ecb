import { PdfError } from '@leads/spec-reader/pages/pdf-error';
import { readPages } from '@leads/spec-reader/pages/read-pages';
import type { Tsvector } from '../database/columns';
import { packBoxes } from './boxes';
import { passagesOf } from './passages';

export interface BatchRequest {
  path: string;
  from: number;
}

export interface IndexedPage {
  page: number;
  readable: boolean;
  text: string;
  boxes: Uint8Array;
  passages: Tsvector[];
}

export type Batch = { pages: IndexedPage[]; isLast: boolean } | { failure: string };

// A batch is stored in one transaction, for which the embedded database keeps everyone waiting.
const MAX_PAGES = 50;
const MAX_CHARACTERS = 200_000;
const MAX_MILLISECONDS = 5000;

export default async function readBatch({ path, from }: BatchRequest): Promise<Batch> {
  const deadline = performance.now() + MAX_MILLISECONDS;
  const pages: IndexedPage[] = [];
  let characters = 0;
  try {
    for await (const page of readPages(path, from)) {
      const text = page.lines.map((line) => line.map((word) => word.text).join(' ')).join('\n');
      const { number, readable } = page;
      pages.push({
        page: number,
        readable,
        text,
        boxes: packBoxes(page),
        passages: passagesOf(text),
      });
      characters += text.length;
      if (
        pages.length >= MAX_PAGES ||
        characters > MAX_CHARACTERS ||
        performance.now() > deadline
      ) {
        return { pages, isLast: false };
      }
    }
    return { pages, isLast: true };
  } catch (error) {
    if (error instanceof PdfError) return { failure: error.message };
    throw error;
  }
}
