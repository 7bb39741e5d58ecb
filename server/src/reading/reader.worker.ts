import { textPageOf, type TextPage } from '@leads/spec-reader/lines/text-page';
import { withPdf } from '@leads/spec-reader/pages/open-pdf';
import type { Page } from '@leads/spec-reader/pages/page';
import { readRange } from '@leads/spec-reader/pages/read-pages';
import { readSpecification } from '@leads/spec-reader/read-specification';
import { indexedPageOf, pageFrom, type StoredPage } from '../documents/indexed-page';
import { serveTasks } from './outcome';

export interface PageRange {
  path: string;
  from: number;
  to: number;
}

/** The first pages of a range: at least one, and all of them unless they are heavy. */
export interface Batch<T> {
  pages: T[];
  anyPageOpened: boolean;
}

/** Other files get a turn after this long. */
const MAX_MILLISECONDS = 5000;

function readBatch<T>({ path, from, to }: PageRange, keep: (page: Page) => T): Promise<Batch<T>> {
  return withPdf(path, (pdf) => {
    const deadline = performance.now() + MAX_MILLISECONDS;
    const batch: Batch<T> = { pages: [], anyPageOpened: false };
    for (const page of readRange(pdf, from, to)) {
      batch.pages.push(keep(page));
      batch.anyPageOpened ||= page.width > 0;
      if (performance.now() > deadline) break;
    }
    return batch;
  });
}

const tasks = {
  countPages: (path: string) => withPdf(path, (pdf) => pdf.pageCount),
  readText: (range: PageRange) =>
    readBatch(range, (page) => ({ ...textPageOf(page), readable: page.readable })),
  readForIndex: (range: PageRange) => readBatch(range, indexedPageOf),
  understand: (pages: TextPage[]) => readSpecification(pages),
  understandStored: (pages: StoredPage[]) =>
    readSpecification(pages.map((page) => textPageOf(pageFrom(page)))),
};

export type ReaderTasks = typeof tasks;
export default serveTasks(tasks);
