import { textPageOf } from '@leads/spec-reader/lines/text-page';
import { recognisePage } from '@leads/spec-reader/ocr/recognise-page';
import { indexedPageOf } from '../documents/indexed-page';
import { serveTasks } from './outcome';

interface PageOfFile {
  path: string;
  number: number;
}

const tasks = {
  async readText({ path, number }: PageOfFile) {
    const page = await recognisePage(path, number);
    return { ...textPageOf(page), readable: page.readable };
  },
  readForIndex: async ({ path, number }: PageOfFile) =>
    indexedPageOf(await recognisePage(path, number)),
};

export type OcrTasks = typeof tasks;
export default serveTasks(tasks);
