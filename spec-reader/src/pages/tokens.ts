import { GONE, LINE_END_HYPHEN } from './characters';

/** A page's words, before they have places. */
export interface Tokens {
  texts: string[];
  /** For each word in turn, the offsets of its first and last characters. */
  ends: number[];
  /** For each line, how many words there are up to its end. */
  lineEnds: number[];
}

const SPACE = 0x20;
const DELETE = 0x7f;
const BLANK = /\s/;
const LOW_SURROGATE = /[\udc00-\udfff]/;

/** A loop over characters, as a pattern's matches cost as much again for every word of a manual. */
export function tokensIn(text: string): Tokens {
  const tokens: Tokens = { texts: [], ends: [], lineEnds: [] };
  let [first, last, end] = [-1, 0, 0];
  let isPlain = true;

  function endWord(): void {
    if (first < 0) return;
    const printed = text.slice(first, end);
    tokens.texts.push(
      isPlain ? printed : printed.replaceAll(GONE, '').replace(LINE_END_HYPHEN, '-'),
    );
    tokens.ends.push(first, last);
    first = -1;
    isPlain = true;
  }

  function endLine(): void {
    endWord();
    tokens.lineEnds.push(tokens.texts.length);
  }

  function add(at: number): void {
    if (first < 0) first = at;
    last = at;
    end = at + 1;
  }

  function addRare(character: string, at: number): void {
    if (BLANK.test(character)) return character === '\n' ? endLine() : endWord();
    isPlain = false;
    if (LOW_SURROGATE.test(character)) end = at + 1;
    else if (character !== GONE) add(at);
    if (character === LINE_END_HYPHEN) endLine();
  }

  for (let at = 0; at < text.length; at++) {
    const code = text.charCodeAt(at);
    if (code > SPACE && code < DELETE) add(at);
    else if (code === SPACE) endWord();
    else addRare(text.charAt(at), at);
  }
  endLine();
  return tokens;
}
