import { access, constants, stat } from 'node:fs/promises';
import { PassThrough } from 'node:stream';
import type { Reading } from '@leads/contract/reading/reading';
import type { TextPage } from '@leads/spec-reader/lines/text-page';
import { PdfError } from '@leads/spec-reader/pages/pdf-error';
import { readSpecification } from '@leads/spec-reader/read-specification';
import { Refusal } from '../refusal';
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

function pagesInOrder(path: string): AsyncIterable<TextPage> {
  const stream = new PassThrough({ objectMode: true });
  const arrived: TextPage[] = [];
  let next = 1;
  spreadOverReaders({
    path,
    read: (run, range) => run('readText', range),
    take(pages) {
      for (const page of pages) arrived[page.number] = page;
      while (arrived[next]) stream.write(arrived[next++]);
    },
  }).then(
    () => stream.end(),
    (error: Error) => stream.destroy(error),
  );
  return stream;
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
  const pages: TextPage[] = [];
  async function* arriving(): AsyncGenerator<TextPage> {
    for await (const typed of pagesInOrder(path)) {
      const page = ocr && !typed.readable ? await recognised(path, typed) : typed;
      pages.push(page);
      yield page;
    }
  }
  const reading = await readSpecification(arriving());
  const unreadablePages = pages.filter(({ readable }) => !readable).map(({ number }) => number);
  return { pages, unreadablePages, reading };
}
