import { PDFDataRangeTransport } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { Source } from './bridge';
import { fetchRange, LinkRefused } from './fetch-range';
import { tell } from './host';

const RETRY_DELAYS_MS = [500, 1500];
/** A browser would queue the rest of a burst itself, with their stall timers running. */
const PARALLEL_READS = 6;

type Range = [begin: number, end: number];
type Reader = (range: Range, replaced: AbortSignal) => Promise<Uint8Array>;

/** Neither `fetch` nor range requests work on `file:` addresses. */
function loadBlob(uri: string): Promise<Blob> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('GET', uri);
    request.responseType = 'blob';
    request.onload = () => resolve(request.response as Blob);
    request.onerror = reject;
    request.send();
  });
}

function readerOf(source: Source): Reader {
  if (source.kind === 'link') return (range, replaced) => fetchRange(source.url, range, replaced);
  let blob: Blob | Promise<Blob> | undefined;
  return async (range) => {
    blob ??= source.kind === 'blob' ? source.blob : loadBlob(source.uri);
    return new Uint8Array(await (await blob).slice(...range).arrayBuffer());
  };
}

/** Feeds PDF.js the ranges that it asks for. A read never fails: it waits for another source. */
export class Transport extends PDFDataRangeTransport {
  #reader: Reader;
  #replaced = new AbortController();
  #nextSource: Promise<void> | undefined;
  #resume: (() => void) | undefined;
  #waiting: Range[] = [];
  #running = 0;

  constructor(source: Source, sizeBytes: number) {
    super(sizeBytes, null);
    this.#reader = readerOf(source);
  }

  readFrom(source: Source): void {
    this.#reader = readerOf(source);
    this.#replaced.abort();
    this.#replaced = new AbortController();
    this.#nextSource = undefined;
    this.#resume?.();
  }

  override requestDataRange(begin: number, end: number): void {
    this.#waiting.push([begin, end]);
    if (this.#running < PARALLEL_READS) void this.#work();
  }

  async #work(): Promise<void> {
    this.#running += 1;
    for (let range; (range = this.#waiting.shift());) {
      this.onDataRange(range[0], await this.#read(range));
    }
    this.#running -= 1;
  }

  async #read(range: Range): Promise<Uint8Array> {
    for (let failures = 0; ; failures += 1) {
      await this.#nextSource;
      const { signal } = this.#replaced;
      try {
        return await this.#reader(range, signal);
      } catch (error) {
        if (signal.aborted) continue;
        const delay = RETRY_DELAYS_MS[failures];
        if (delay === undefined) this.#askForSource('stalled');
        else if (error instanceof LinkRefused) this.#askForSource('linkExpired');
        else await new Promise((resolve) => setTimeout(resolve, delay));
      }
    }
  }

  #askForSource(type: 'linkExpired' | 'stalled'): void {
    this.#nextSource ??= new Promise((resolve) => {
      this.#resume = resolve;
      tell({ type });
    });
  }
}
