import assert from 'node:assert';
import { createReadStream } from 'node:fs';
import { textPageOf } from '@leads/spec-reader/lines/text-page';
import { hasDamagedStream, MAX_STREAM_BYTES } from '@leads/spec-reader/pages/damage';
import type { Page } from '@leads/spec-reader/pages/page';
import { openPages, type PageSource } from '@leads/spec-reader/pages/read-pages';
import { indexedPageOf, pageFrom, type StoredPage } from '../documents/indexed-page';
import { serveTasks } from './processes/serve-tasks';

export interface PageRange {
  from: number;
  to: number;
}

/** The first pages of a range: at least one, and all of them unless they are slow. */
export interface Batch<T> {
  pages: T[];
  anyPageOpened: boolean;
}

const MAX_MILLISECONDS = 2000;

let source: PageSource | undefined;

function whileInTime<T>(
  { from, to }: PageRange,
  visit: (open: PageSource, number: number) => T,
): T[] {
  assert(source, 'No file is open');
  const deadline = performance.now() + MAX_MILLISECONDS;
  const pages: T[] = [];
  for (let number = from; number <= to; number++) {
    pages.push(visit(source, number));
    if (performance.now() > deadline) break;
  }
  return pages;
}

function readBatch<T extends { width: number }>(
  range: PageRange,
  keep: (page: Page) => T,
): Batch<T> {
  const pages = whileInTime(range, (open, number) => keep(open.read(number)));
  return { pages, anyPageOpened: pages.some(({ width }) => width > 0) };
}

const tasks = {
  /** Answers with the number of its pages. */
  open: (path: string) => (source = openPages(path)).pageCount,
  close() {
    source?.close();
    source = undefined;
  },
  readText: (range: PageRange) => readBatch(range, textPageOf),
  readForIndex: (range: PageRange) => readBatch(range, indexedPageOf),
  /** In the streams that start within a part of a file. */
  async hasDamage({ path, start, end }: { path: string; start: number; end: number }) {
    const part = { start, end: end + MAX_STREAM_BYTES, highWaterMark: MAX_STREAM_BYTES };
    return hasDamagedStream(Buffer.concat(await createReadStream(path, part).toArray()));
  },
  findDamage: (range: PageRange) => ({
    pages: whileInTime(range, (open, number) => ({ number, isDamaged: open.isDamaged(number) })),
    // A file of which no page opens is refused when its text is read.
    anyPageOpened: true,
  }),
  async understand(pages: StoredPage[]) {
    // Loaded late, as most processes only read pages.
    const { readSpecification } = await import('@leads/spec-reader/read-specification');
    return readSpecification(pages.map((page) => textPageOf(pageFrom(page))));
  },
};

export type ReaderTasks = typeof tasks;
serveTasks(tasks);
