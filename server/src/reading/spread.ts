import { PdfError } from '@leads/spec-reader/pages/pdf-error';
import type { Batch, PageRange } from './reader.worker';
import { inReaderThread, READER_THREADS } from './threads';

const RANGE_PAGES = { least: 32, most: 400 };

/** Long at first, since each opening walks to its first page; short at the end, to finish together. */
function rangeLength(pagesLeft: number): number {
  const share = Math.ceil(pagesLeft / (1.5 * READER_THREADS));
  return Math.min(Math.max(share, RANGE_PAGES.least), RANGE_PAGES.most, pagesLeft);
}

/**
 * Reads every page of a file once, on all the reader's threads. Batches reach `take` in any order.
 * Each thread asks for one range at a time, so files that are read together take turns.
 */
export async function spreadOverThreads<T>(
  path: string,
  read: (range: PageRange) => Promise<Batch<T>>,
  take: (pages: T[]) => unknown,
): Promise<void> {
  const pageCount = await inReaderThread('countPages', path);
  let taken = 0;
  let anyPageOpened = false;
  const failures: unknown[] = [];

  async function readRanges(): Promise<void> {
    while (taken < pageCount) {
      let from = taken + 1;
      const to = (taken += rangeLength(pageCount - taken));
      while (from <= to && failures.length === 0) {
        const batch = await read({ path, from, to });
        anyPageOpened ||= batch.anyPageOpened;
        from += batch.pages.length;
        await take(batch.pages);
      }
    }
  }

  // Every thread stops before a failure is reported, since the file may be gone after that.
  const noteFailure = (error: unknown): number => failures.push(error);
  await Promise.all(Array.from({ length: READER_THREADS }, () => readRanges().catch(noteFailure)));
  if (failures.length > 0) throw failures[0];
  if (!anyPageOpened) throw new PdfError('corrupt');
}
