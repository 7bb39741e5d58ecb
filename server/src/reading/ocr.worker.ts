import { textPageOf } from '@leads/spec-reader/lines/text-page';
import { recognisePage } from '@leads/spec-reader/ocr/recognise-page';
import { indexedPageOf } from '../documents/indexed-page';
import { serveTasks } from './processes/serve-tasks';

interface PageOfFile {
  path: string;
  number: number;
}

const tasks = {
  readText: async ({ path, number }: PageOfFile) => textPageOf(await recognisePage(path, number)),
  readForIndex: async ({ path, number }: PageOfFile) =>
    indexedPageOf(await recognisePage(path, number)),
};

export type OcrTasks = typeof tasks;
serveTasks(tasks);
