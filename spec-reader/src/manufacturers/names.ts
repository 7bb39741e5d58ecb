import { isAbbreviation } from '../outline/sentences';
import { FIRM_WORDS, STOP_COMPOUND, STOP_WORDS } from '../wording/names';
import { matchesOf } from '../wording/pattern';
import { isCompanyWord, isLegalSuffix, isOrdinaryWord, isTradeWord, type NameWord } from './words';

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
const MODEL_CODE = /\d\D*\d|-\d/;
const JOINT = /^(?:[®™]? |\.? (?:&|\+|and|AND) |\.? d[eu] )$/;
/** What follows the surname in "Tollan, Jay R. Mfg. Co." */
const GIVEN_NAME = /^, (?:[A-Z][a-z]+ )?[A-Z]\.(?: ?[A-Z]\.)?,? (?:Mfg|Co|Inc|Corp|&)/;
const JOINT_BEFORE_SUFFIX = /^(?:\.?,? | (?:&|and) )$/;

export function nameOf(source: string, words: NameWord[]): Name {
  const start = words[0]?.start ?? 0;
  const { text = '', end: lastEnd = 0 } = words.at(-1) ?? {};
  const end =
    source[lastEnd] === '.' && text.length > 1 && isAbbreviation(text) ? lastEnd + 1 : lastEnd;
  return { text: source.slice(start, end).replace(/[®™]/g, ''), start, end, words };
}

function canBeInName({ text, lower, end }: NameWord, source: string): boolean {
  if (text === lower) return !isOrdinaryWord(text);
  if (text === 'A') return source[end] === '.';
  if (STOP_COMPOUND.test(lower)) return false;
  if (!STOP_WORDS.has(lower)) return !MODEL_CODE.test(text);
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
  if (isLegalSuffix(next)) return JOINT_BEFORE_SUFFIX.test(gap) && !isColorado;
  if (isLegalSuffix(last) || /\d/.test(next.text)) return false;
  if (gap === ', ') return GIVEN_NAME.test(source.slice(last.end, last.end + 30));
  if (/^['’]s $/.test(gap)) return isCompanyWord(next);
  if (gap === ' of ') return next.lower === 'america';
  // "W. R. Acme" goes on after a stop, where "Class A. Acme" does not.
  if (gap === '. ') return isAbbreviation(last.text) && !isTradeWord(words.at(-2)?.text ?? '');
  return JOINT.test(gap);
}

/** In "Acme, Zenith and Orbit" the "and" parts two names. In "Stone and Vale, or equal" it does not. */
function splitLastInSeries(
  words: NameWord[],
  previous: NameWord | undefined,
  source: string,
): NameWord[][] {
  const at = words.findIndex(
    ({ start }, index) => index > 0 && / and $/i.test(source.slice(start - 5, start)),
  );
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
  for (const { 0: text, index: start } of matchesOf(WORD, source)) {
    const word = { text, lower: text.toLowerCase(), start, end: start + text.length };
    if (!canBeInName(word, source)) continue;
    const run = runs.at(-1);
    if (run && joins(run, word, source)) run.push(word);
    else runs.push([word]);
  }
  const parted =
    /\band\b/i.test(source) && runs.some((words) => words.length > 1)
      ? runs.flatMap((words, at) => splitLastInSeries(words, runs[at - 1]?.at(-1), source))
      : runs;
  return parted.map((words) => nameOf(source, words));
}
