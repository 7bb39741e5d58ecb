import { once } from 'node:events';
import { access, constants, stat } from 'node:fs/promises';
import { PassThrough, type Writable } from 'node:stream';
import type { Reading } from '@leads/contract/reading/reading';
import type { TextPage } from '@leads/spec-reader/lines/text-page';
import { PdfError } from '@leads/spec-reader/pages/pdf-error';
import { readSpecification } from '@leads/spec-reader/read-specification';
import { Refusal } from '../refusal';
import { damagedPagesOf } from './damaged-pages';
import { withOcr } from './readers';
import { spreadOverReaders } from './spread';

export interface ReadFile {
  pages: TextPage[];
  unreadablePages: number[];
  reading: Reading;
}

async function checkIsFile(path: string): Promise<void> {
  await access(path, constants.R_OK).catch(({ code }: NodeJS.ErrnoException) => {
    throw new Refusal('invalid', code === 'ENOENT' ? 'No such file' : 'The file cannot be opened');
  });
  if (!(await stat(path)).isFile()) throw new Refusal('invalid', 'This is not a file');
}

/** Writes the pages in order, until the stream is closed. */
async function extractInto(stream: Writable, path: string): Promise<void> {
  const closed = new AbortController();
  stream.on('close', () => closed.abort());
  const arrived: TextPage[] = [];
  let next = 1;
  await spreadOverReaders({
    path,
    stopping: closed.signal,
    read: (run, range) => run('readText', range),
    take(pages) {
      for (const page of pages) arrived[page.number] = page;
      while (arrived[next]) stream.write(arrived[next++]);
    },
  });
  stream.end();
}

async function recognised(path: string, page: TextPage): Promise<TextPage> {
  try {
    return await withOcr((run) => run('readText', { path, number: page.number }));
  } catch (error) {
    if (error instanceof PdfError) return page;
    throw error;
  }
}

/** What a PDF says, with no database. @throws PdfError or Refusal, with a message fit to show. */
export async function readFile(path: string, { ocr }: { ocr?: boolean }): Promise<ReadFile> {
  await checkIsFile(path);
  const extracted = new PassThrough({ objectMode: true });
  const pages: TextPage[] = [];
  async function* arriving(): AsyncGenerator<TextPage> {
    for await (const typed of extracted as AsyncIterable<TextPage>) {
      const page = ocr && !typed.readable ? await recognised(path, typed) : typed;
      pages.push(page);
      yield page;
    }
  }
  const [reading, damaged] = await Promise.all([
    readSpecification(arriving()),
    // Not before a page has come, so that a file which is refused is not searched.
    once(extracted, 'readable').then(() => damagedPagesOf(path)),
    extractInto(extracted, path),
  ]).finally(() => extracted.destroy());
  const unreadablePages = pages.flatMap(({ number, readable }) =>
    readable && !damaged.includes(number) ? [] : number,
  );
  return { pages, unreadablePages, reading };
}
