import { limits } from '@leads/contract/limits';
import { Tokenizer, TokenParser, TokenType, type ParsedTokenInfo } from '@streamparser/json';
import { Refusal } from '../../refusal';
import { quote } from '../bad-record';
import { tableNames, type TableName } from '../records';
import { reason } from './json';
import { readText, type TextFile } from './text';

const EXPECTED = `The file must be an object of these arrays: ${tableNames.join(', ')}`;
const OTHER_SHAPES =
  "Name a publisher's own array as a mapping's records. A file with a record on each line must end in .jsonl";

export interface JsonFile extends TextFile {
  /** The path to a publisher's array of projects, such as "result.records". */
  records?: string;
}

type OnToken = (token: ParsedTokenInfo) => void;

/** The parser reports records only, and so would pass over a misspelt or a misshapen table. */
function checkingTables(next: OnToken): OnToken {
  const seen = new Set<unknown>();
  let depth = 0;
  let name: unknown;
  let isValue = false;
  return (info) => {
    next(info);
    const { token, value } = info;
    if (isValue) {
      if (token !== TokenType.LEFT_BRACKET || !tableNames.includes(name as TableName))
        throw new Refusal('invalid', `${EXPECTED}. ${quote(name)} is not one. ${OTHER_SHAPES}`);
      if (seen.has(name)) throw new Refusal('invalid', `The file has ${quote(name)} twice`);
      seen.add(name);
    }
    if (depth === 1 && token === TokenType.STRING) name = value;
    isValue = depth === 1 && token === TokenType.COLON;
    if (token === TokenType.LEFT_BRACE || token === TokenType.LEFT_BRACKET) depth += 1;
    if (token === TokenType.RIGHT_BRACE || token === TokenType.RIGHT_BRACKET) depth -= 1;
  };
}

/** A JSON file's records in its own order, a few at a time. An array on its own is the projects. */
async function* scan(file: JsonFile): AsyncGenerator<[TableName, unknown][]> {
  const records: [TableName, unknown][] = [];
  let parser: TokenParser | undefined;
  let [offset, unfinished] = [0, 0];
  const tokenizer = new Tokenizer();
  const onToken: OnToken = (info) => {
    if (!parser) {
      const isList = info.token === TokenType.LEFT_BRACKET;
      if (!isList && info.token !== TokenType.LEFT_BRACE) throw new Refusal('invalid', EXPECTED);
      const path = isList ? '$.*' : `$.${file.records ?? '*'}.*`;
      parser = new TokenParser({ paths: [path], keepStack: false });
      parser.onValue = ({ value, stack }) =>
        records.push([isList || file.records ? 'projects' : (stack[1]?.key as TableName), value]);
    }
    offset = info.offset;
    parser.write(info);
  };
  tokenizer.onToken = file.records ? onToken : checkingTables(onToken);

  function write(text: string): void {
    try {
      tokenizer.write(text);
    } catch (error) {
      if (error instanceof Refusal) throw error;
      const cause = reason(error).replace(/ (at chunk position|in state) .*/, '');
      throw new Refusal('invalid', `The file is not JSON: ${cause} near position ${offset}`);
    }
  }

  for await (const chunk of readText(file)) {
    write(chunk);
    unfinished = records.length > 0 ? 0 : unfinished + chunk.length;
    if (unfinished > limits.listRowBytes)
      throw new Refusal('too_large', `A record may be at most ${limits.listRowBytes / 2 ** 20} MB`);
    yield records.splice(0);
  }
  if (!parser?.isEnded) throw new Refusal('invalid', 'The file is not JSON: it ends too soon');
  // Ends a stray number or string after the last bracket.
  write('\n');
}

/** Reads the whole file, so a fault anywhere in it is found. */
export async function countRecords(file: JsonFile): Promise<Map<TableName, number>> {
  const counts = new Map<TableName, number>();
  for await (const records of scan(file)) {
    for (const [table] of records) counts.set(table, (counts.get(table) ?? 0) + 1);
  }
  if (file.records && counts.size === 0)
    throw new Refusal('invalid', `The file has no records at ${quote(file.records)}`);
  return counts;
}

/** Reads the file as far as the end of one table, since tables load in an order of their own. */
export async function* readRecords(file: JsonFile, wanted: TableName): AsyncGenerator<unknown> {
  let hasBegun = false;
  for await (const records of scan(file)) {
    for (const [table, record] of records) {
      if (hasBegun && table !== wanted) return;
      hasBegun = table === wanted;
      if (hasBegun) yield record;
    }
  }
}
