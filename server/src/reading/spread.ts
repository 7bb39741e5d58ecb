import { stat } from 'node:fs/promises';
import { PdfError } from '@leads/spec-reader/pages/pdf-error';
import type { Run } from './processes/pool';
import type { Batch, PageRange, ReaderTasks } from './reader.worker';
import { READERS, withReader } from './readers';

interface Spread<T> {
  path: string;
  read(run: Run<ReaderTasks>, range: PageRange): Promise<Batch<T>>;
  /** Gets each page once, in batches that come nearly in order. */
  take(pages: T[]): unknown;
  stopping?: AbortSignal;
}

/** Short, so that the readers finish together. */
const RANGE = { pages: 25, bytes: 1024 ** 2 };
/** Files that are read together take turns of this length. */
const TURN_MILLISECONDS = 4000;

function rangesOf(pageCount: number, bytes: number): PageRange[] {
  const length = Math.min(Math.ceil((pageCount * RANGE.bytes) / bytes), RANGE.pages);
  return Array.from({ length: Math.ceil(pageCount / length) }, (_, at) => ({
    from: at * length + 1,
    to: Math.min((at + 1) * length, pageCount),
  }));
}

/** Reads every page of a file, with as many readers as it has work for. */
export async function spreadOverReaders<T>(spread: Spread<T>): Promise<void> {
  const { path, read, take, stopping } = spread;
  const { size } = await stat(path);
  let unread: PageRange[] | undefined;
  let anyPageOpened = false;
  const lanes: Promise<unknown>[] = [];
  const failures: unknown[] = [];
  const hasWork = (): boolean => unread?.length !== 0 && failures.length === 0;

  async function readRanges(run: Run<ReaderTasks>, ranges: PageRange[]): Promise<void> {
    const deadline = performance.now() + TURN_MILLISECONDS;
    for (let range; hasWork() && performance.now() < deadline && (range = ranges.shift());) {
      const batch = await read(run, range);
      const from = range.from + batch.pages.length;
      if (from <= range.to) ranges.unshift({ ...range, from });
      anyPageOpened ||= batch.anyPageOpened;
      await take(batch.pages);
    }
  }

  async function takeTurn(run: Run<ReaderTasks>): Promise<void> {
    if (!hasWork()) return;
    const pageCount = await run('open', path);
    unread ??= rangesOf(pageCount, size);
    while (lanes.length < Math.min(READERS, unread.length)) addLane();
    await readRanges(run, unread).finally(() => run('close'));
  }

  async function takeTurns(): Promise<void> {
    while (hasWork()) await withReader(takeTurn, stopping);
  }

  function addLane(): void {
    lanes.push(takeTurns().catch((error: unknown) => failures.push(error)));
  }

  addLane();
  // The first lane adds the others. All stop before a failure is told, as the file may then go.
  for (const lane of lanes) await lane;
  if (failures.length > 0) throw failures[0];
  if (!anyPageOpened) throw new PdfError('corrupt');
}
