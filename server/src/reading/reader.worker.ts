import { textPageOf, type TextPage } from '@leads/spec-reader/lines/text-page';
import { withPdf } from '@leads/spec-reader/pages/open-pdf';
import type { Page } from '@leads/spec-reader/pages/page';
import { readPage } from '@leads/spec-reader/pages/read-pages';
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

// A batch is stored in one transaction, for which the embedded database keeps everyone waiting.
const MAX_WORDS = 35_000;
const MAX_MILLISECONDS = 2000;

function readBatch<T>({ path, from, to }: PageRange, keep: (page: Page) => T): Promise<Batch<T>> {
  return withPdf(path, (pdf) => {
    const deadline = performance.now() + MAX_MILLISECONDS;
    const batch: Batch<T> = { pages: [], anyPageOpened: false };
    let words = 0;
    for (let number = from; number <= to; number++) {
      const page = readPage(pdf, number);
      batch.pages.push(keep(page));
      batch.anyPageOpened ||= page.width > 0;
      for (const line of page.lines) words += line.length;
      if (words > MAX_WORDS || performance.now() > deadline) break;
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
