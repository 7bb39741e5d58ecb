import { PDFDataRangeTransport } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { Source } from './bridge';
import { tell } from './host';

const STALL_MS = 15_000;
const RETRY_DELAYS_MS = [500, 1500];
/** A browser would queue the rest of a burst itself, with their stall timers running. */
const PARALLEL_READS = 6;

class LinkRefused extends Error {}

async function fetchRange(url: string, begin: number, end: number): Promise<Uint8Array> {
  const stall = new AbortController();
  const watch = (): number => setTimeout(() => stall.abort(), STALL_MS);
  let timer = watch();
  try {
    const { status, body } = await fetch(url, {
      headers: { Range: `bytes=${begin}-${end - 1}` },
      // Chromium's cache makes requests for one address wait for each other.
      cache: 'no-store',
      signal: stall.signal,
    });
    if (status === 401 || status === 403) throw new LinkRefused();
    if (status !== 206 || !body) throw new Error(`Range request answered ${status}`);
    const bytes = new Uint8Array(end - begin);
    const reader = body.getReader();
    for (let filled = 0; filled < bytes.length;) {
      const { value } = await reader.read();
      if (!value) throw new Error('Range ended early');
      bytes.set(value, filled);
      filled += value.length;
      clearTimeout(timer);
      timer = watch();
    }
    return bytes;
  } finally {
    clearTimeout(timer);
  }
}

/** Reads by range from a signed link. A read never fails: it waits for the app's next link. */
export class LinkTransport extends PDFDataRangeTransport {
  #url: string;
  #nextLink: Promise<void> | undefined;
  #resume: (() => void) | undefined;
  #waiting: [begin: number, end: number][] = [];
  #running = 0;

  constructor({ url, sizeBytes }: Source) {
    super(sizeBytes, null);
    this.#url = url;
  }

  renew(url: string): void {
    this.#url = url;
    this.#nextLink = undefined;
    this.#resume?.();
  }

  override requestDataRange(begin: number, end: number): void {
    this.#waiting.push([begin, end]);
    if (this.#running < PARALLEL_READS) void this.#work();
  }

  async #work(): Promise<void> {
    this.#running += 1;
    for (let range; (range = this.#waiting.shift());) {
      this.onDataRange(range[0], await this.#read(...range));
    }
    this.#running -= 1;
  }

  async #read(begin: number, end: number): Promise<Uint8Array> {
    for (let failures = 0; ; failures += 1) {
      await this.#nextLink;
      const url = this.#url;
      try {
        return await fetchRange(url, begin, end);
      } catch (error) {
        if (url !== this.#url) continue;
        const delay = RETRY_DELAYS_MS[failures];
        if (delay === undefined) this.#askForLink('stalled');
        else if (error instanceof LinkRefused) this.#askForLink('linkExpired');
        else await new Promise((resolve) => setTimeout(resolve, delay));
      }
    }
  }

  #askForLink(type: 'linkExpired' | 'stalled'): void {
    this.#nextLink ??= new Promise((resolve) => {
      this.#resume = resolve;
      tell({ type });
    });
  }
}
