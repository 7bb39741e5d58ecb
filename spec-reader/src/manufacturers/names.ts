import { FIRM_WORDS } from '../wording/names';
import { matchesOf } from '../wording/pattern';
import { wordAt, type NameWord } from './words';

/** A run of capitalised words, which may or may not name a maker. */
export interface Name {
  text: string;
  start: number;
  end: number;
  words: NameWord[];
}

const MAX_WORDS = 7;
const CAPITAL = 'A-ZÀ-Þ';
const LETTER = 'A-Za-zÀ-ÿ0-9';
/** It starts with a capital, is like "3M" or "nVent", or is in lower case where a name is due. */
const WORD = new RegExp(
  `(?<![${LETTER}'’/.-])(?:[${CAPITAL}]|(?:[a-z]{1,4}|\\d)(?=[A-Z])|\\d(?=[a-z]{4})|(?<=^|: |\\b(?:by|on) )(?=[a-z]{6,20}(?:[.;,]|$| [A-Z])|[a-z ]{4,20},? (?:Inc|LLC)))` +
    `[${LETTER}]*(?:(?:[-/&+.]|['’](?![sS]\\b))[${LETTER}]+){0,6}`,
  'g',
);
const JOINT = /^(?:[®™]? |\.? (?:&|\+|and|AND) |\.? d[eu] )$/;
/** "Tollan, Jay R. Mfg. Co." and "Tollan, USA, Inc." */
const GOES_ON_AFTER_COMMA =
  /^, (?:(?:[A-Z][a-z]+ )?[A-Z]\.(?: ?[A-Z]\.)?|USA),? (?:Mfg|Co|Inc|LLC|&)/;
const JOINT_BEFORE_SUFFIX = /^(?:\.?,? | (?:&|and) )$/;

export function nameOf(source: string, words: NameWord[]): Name {
  const start = words[0]?.start ?? 0;
  const last = words.at(-1);
  const hasStop = last?.is.abbreviation && last.text.length > 1 && source[last.end] === '.';
  const end = (last?.end ?? 0) + (hasStop ? 1 : 0);
  const printed = source.slice(start, end);
  return { text: words.length > 1 ? printed.replace(/[®™]/g, '') : printed, start, end, words };
}

function canBeInName({ text, lower, is, end }: NameWord, source: string): boolean {
  if (text === lower) return !is.ordinary;
  if (text === 'A') return source[end] === '.';
  if (!is.stopWord) return !is.neverInName;
  // "Applied Technologies" is a name, whatever its first word.
  return (
    source[end] === ' ' &&
    FIRM_WORDS.has(/^ (\w+)/.exec(source.slice(end, end + 16))?.[1]?.toLowerCase() ?? '')
  );
}

function joins(words: NameWord[], next: NameWord, source: string): boolean {
  const last = words.at(-1);
  if (!last || words.length >= MAX_WORDS || next.start - last.end > 6) return false;
  const gap = source.slice(last.end, next.start);
  const isColorado = next.text === 'CO' && gap === ', ';
  if (next.is.legalSuffix) return JOINT_BEFORE_SUFFIX.test(gap) && !isColorado;
  if (last.is.legalSuffix || /\d/.test(next.text)) return false;
  if (gap === ', ') return GOES_ON_AFTER_COMMA.test(source.slice(last.end, last.end + 30));
  if (/^['’]s $/.test(gap)) return next.is.companyWord;
  if (gap === ' of ') return next.lower === 'america';
  // "W. R. Acme" goes on after a stop, where "Class A. Acme" does not.
  if (gap === '. ') return last.is.abbreviation && !words.at(-2)?.is.trade;
  return JOINT.test(gap);
}

function indexAfterAnd(words: NameWord[], source: string): number {
  return words.findIndex(
    ({ start }, at) => at > 0 && / and $/i.test(source.slice(start - 5, start)),
  );
}

/** In "Acme, Zenith and Orbit" the "and" parts two names. In "Stone and Vale, or equal" it does not. */
function splitLastInSeries(
  words: NameWord[],
  previous: NameWord | undefined,
  source: string,
): NameWord[][] {
  const at = indexAfterAnd(words, source);
  if (at < 0) return [words];
  const before = source.slice(previous?.end, words[0]?.start);
  const after = source.slice(words.at(-1)?.end);
  const endsSeries = /^[^.;:]{0,25}, $/.test(before) && !/^,? (?:or|and) |^, [A-Z]/.test(after);
  const isPlural =
    /^\.? (?:are|have|will be considered|as (?:\w+ )?manufacturers)\b/.test(after) ||
    /\bare $/.test(before);
  return endsSeries || isPlural ? [words.slice(0, at), words.slice(at)] : [words];
}

export function namesIn(source: string): Name[] {
  const runs: NameWord[][] = [];
  for (const match of matchesOf(WORD, source)) {
    const word = wordAt(match[0], match.index);
    if (!canBeInName(word, source)) continue;
    const run = runs.at(-1);
    if (run && joins(run, word, source)) run.push(word);
    else runs.push([word]);
  }
  const parted = runs.some((words) => indexAfterAnd(words, source) > 0)
    ? runs.flatMap((words, at) => splitLastInSeries(words, runs[at - 1]?.at(-1), source))
    : runs;
  return parted.map((words) => nameOf(source, words));
}
