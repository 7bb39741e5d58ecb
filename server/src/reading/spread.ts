import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { finished } from 'node:stream/promises';
import { setTimeout } from 'node:timers/promises';
import { limits } from '@leads/contract/limits';
import { PdfError } from '@leads/spec-reader/pages/pdf-error';
import type { RunTask } from './processes/pool';
import type { Batch, PageRange, ReaderTasks } from './reader.worker';
import { READERS, withReader } from './readers';

type Reader = RunTask<ReaderTasks>;

interface Spread<T> {
  path: string;
  read(run: Reader, range: PageRange): Promise<Batch<T>>;
  /** Gets each page once, in batches that come nearly in order. */
  take(pages: T[]): unknown;
  stopping?: AbortSignal;
}

/** Short, so that the readers finish together. */
const RANGE = { pages: 25, bytes: 1024 ** 2 };
/** Files that are read together take turns of this length. */
const TURN_MILLISECONDS = 1000;

function rangesOf(pageCount: number, bytes: number): PageRange[] {
  const length = Math.min(Math.ceil((pageCount * RANGE.bytes) / bytes), RANGE.pages);
  return Array.from({ length: Math.ceil(pageCount / length) }, (_, at) => ({
    from: at * length + 1,
    to: Math.min((at + 1) * length, pageCount),
  }));
}

/** PDFium takes a failed read for a gap in the file. This fails instead, and fills the cache. */
async function readThrough(path: string): Promise<void> {
  await finished(createReadStream(path, { highWaterMark: RANGE.bytes }).resume());
}

function isStalled(work: Promise<unknown>): Promise<boolean> {
  return Promise.race([
    work.then(() => false),
    setTimeout(TURN_MILLISECONDS, true, { ref: false }),
  ]);
}

/** Reads every page of a file, with as many readers as it has work for. */
export async function spreadOverReaders<T>(spread: Spread<T>): Promise<void> {
  const { path, read, take, stopping } = spread;
  const { size: bytes } = await stat(path);
  if (bytes <= limits.pdfBytes) await readThrough(path);
  let unread: PageRange[] | undefined;
  let anyPageOpened = false;
  const lanes: Promise<unknown>[] = [];
  const failures: unknown[] = [];
  const hasWork = (): boolean => unread?.length !== 0 && failures.length === 0;

  /** Gives way to other files, and keeps no reader while `take` is held up. */
  async function readRanges(run: Reader, othersWait: () => boolean): Promise<{ taking?: unknown }> {
    const deadline = performance.now() + TURN_MILLISECONDS;
    for (let range; hasWork() && (range = unread?.shift());) {
      const batch = await read(run, range);
      const from = range.from + batch.pages.length;
      if (from <= range.to) unread?.unshift({ ...range, from });
      anyPageOpened ||= batch.anyPageOpened;
      const taking = Promise.resolve(take(batch.pages));
      if (await isStalled(taking)) return { taking };
      if (othersWait() && performance.now() > deadline) break;
    }
    return {};
  }

  async function runLane(): Promise<void> {
    while (hasWork()) {
      const unfinished = await withReader(async (run, othersWait) => {
        if (!hasWork()) return undefined;
        const pageCount = await run('open', path);
        unread ??= rangesOf(pageCount, bytes);
        while (lanes.length < Math.min(READERS, unread.length)) addLane();
        // A reader that cannot be asked to close the file has ended, which closes it.
        return readRanges(run, othersWait).finally(() => run('close').catch(() => undefined));
      }, stopping);
      await unfinished?.taking;
    }
  }

  function addLane(): void {
    lanes.push(runLane().catch((error: unknown) => failures.push(error)));
  }

  addLane();
  // The first lane adds the others. All stop before a failure is told, as the file may then go.
  for (const lane of lanes) await lane;
  if (failures.length > 0) throw failures[0];
  if (!anyPageOpened) throw new PdfError('corrupt');
}
