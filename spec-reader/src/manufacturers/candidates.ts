import { isListed, makerWithin, type Acquaintance } from './acquaintance';
import { isDistinctive, isPossible } from './evidence';
import type { Name } from './names';
import type { Passage } from './passages';
import { withoutModel } from './products';

/** A name in running text, with as much of the text around it as its cues may stand in. */
export interface Candidate {
  name: Name;
  /** The capitalised words that it was cut from. */
  run: Name;
  before: string;
  after: string;
  isDistinct: boolean;
}

export const MAX_BEFORE = 60;
const MAX_AFTER = 130;

/** Most capitals only start a sentence, and are not worth the cues' time. */
function opensSentence({ words, start, end }: Name, source: string): boolean {
  const isFirst = start === 0 || source[start - 2] === '.';
  return (
    isFirst &&
    words.length === 1 &&
    words[0]?.is.ordinary === true &&
    /[a-z]/.test(source[end + 1] ?? '')
  );
}

export function candidatesIn({ text, names }: Passage, acquaintance: Acquaintance): Candidate[] {
  return names
    .filter((run) => !opensSentence(run, text) && isPossible(run))
    .map((run) => {
      const name = withoutModel(makerWithin(run, text, acquaintance), text);
      return {
        name,
        run,
        before: text.slice(Math.max(name.start - MAX_BEFORE, 0), name.start),
        after: text.slice(name.end, name.end + MAX_AFTER),
        isDistinct: isDistinctive(name) || isListed(name, acquaintance),
      };
    });
}
