import { limits } from '@leads/contract/limits';
import { Refusal } from '../../refusal';
import { BadRecord, quote } from '../bad-record';
import { tableNames, type TableName } from '../records';
import { readText, type TextFile } from './text';

/** A parser's message quotes the file, which may hold anything. */
export const reason = (error: unknown): string =>
  (error as SyntaxError).message.replace(/[\p{Cc}\p{Surrogate}]+/gu, ' ');

export async function* readLines(file: TextFile): AsyncGenerator<string> {
  let unfinished = '';
  for await (const chunk of readText(file)) {
    const lines = (unfinished + chunk).split('\n');
    unfinished = lines.pop() ?? '';
    yield* lines;
    if (unfinished.length > limits.listRowBytes) {
      throw new Refusal('too_large', `A line may be at most ${limits.listRowBytes / 2 ** 20} MB`);
    }
  }
  yield unfinished;
}

const lineTables: readonly unknown[] = tableNames.filter((name) => name !== 'documents');

/** A line is a project unless its `table` says otherwise. */
export function tableOf(line: unknown): TableName {
  const { table = 'projects' } = (line ?? {}) as { table?: unknown };
  if (lineTables.includes(table)) return table as TableName;
  const message =
    table === 'documents'
      ? 'Name documents in a .json file, or use leads attach'
      : `${quote(table)} is not one of ${lineTables.join(', ')}`;
  throw new BadRecord(message, 'table');
}

/** Passes over the lines that are not JSON, which are reported when their turn comes. */
export async function* readableLines(file: TextFile): AsyncGenerator<unknown> {
  for await (const line of readLines(file)) {
    try {
      yield JSON.parse(line);
    } catch {
      continue;
    }
  }
}

export function parseLine(line: string): unknown {
  try {
    return JSON.parse(line);
  } catch (error) {
    throw new BadRecord(`The line is not JSON: ${reason(error)}`);
  }
}
