import { access, constants, stat } from 'node:fs/promises';
import type { Reading } from '@leads/contract/reading/reading';
import type { TextPage } from '@leads/spec-reader/lines/text-page';
import { PdfError } from '@leads/spec-reader/pages/pdf-error';
import { Refusal } from '../refusal';
import { spreadOverThreads } from './spread';
import { inOcrThread, inReaderThread } from './threads';

type ReadPage = TextPage & { readable: boolean };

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

async function recognised(path: string, page: ReadPage): Promise<ReadPage> {
  try {
    return await inOcrThread('readText', { path, number: page.number });
  } catch (error) {
    if (error instanceof PdfError) return page;
    throw error;
  }
}

/** What a PDF says, with no database. @throws PdfError or Refusal, with a message fit to show. */
export async function readFile(path: string, { ocr }: { ocr?: boolean }): Promise<ReadFile> {
  await checkIsFile(path);
  const pages: ReadPage[] = [];
  await spreadOverThreads(
    path,
    (range) => inReaderThread('readText', range),
    (batch) => pages.push(...batch),
  );
  pages.sort((a, b) => a.number - b.number);
  for (const [index, page] of pages.entries()) {
    if (ocr && !page.readable) pages[index] = await recognised(path, page);
  }
  return {
    pages,
    unreadablePages: pages.filter(({ readable }) => !readable).map(({ number }) => number),
    reading: await inReaderThread('understand', pages),
  };
}
