import { isAbbreviation } from '../outline/sentences';
import {
  COMPANY_WORDS,
  FIRM_WORDS,
  INITIALISMS,
  LEGAL_SUFFIXES,
  NOT_MAKERS,
  STATES,
  STOP_WORDS,
} from '../wording/names';
import { isOrdinaryWord, isTradeWord } from './words';

interface NameWord {
  text: string;
  lower: string;
  start: number;
  end: number;
}

/** A run of capitalised words, which may or may not name a maker. */
export interface Name {
  text: string;
  start: number;
  end: number;
  words: NameWord[];
}

const MAX_WORDS = 7;
const LETTERS = String.raw`[\p{L}\d]*(?:(?:[-/&+.]|['’](?![sS]\b))[\p{L}\d]+){0,6}`;
/** It starts with a capital, or is like "3M" and "nVent". */
const WORD = new RegExp(
  String.raw`(?<![\p{L}\d'’/.-])(?:\p{Lu}|[\d\p{Ll}](?=\p{Lu}))${LETTERS}`,
  'gu',
);
const JOINT = /^(?:[®™]? |\.? (?:&|\+|and|AND) | de )$/;
const TOWN_AND_STATE = /^,? (\p{L}{2,13})\b(?![-\d])\.?(?: \d{5}|[.,;)]| \(|$| [a-z])/u;

export const isLegalSuffix = ({ lower }: NameWord): boolean => LEGAL_SUFFIXES.has(lower);
export const isCompanyWord = ({ lower }: NameWord): boolean =>
  COMPANY_WORDS.has(lower) || FIRM_WORDS.has(lower);
export const isCapitals = ({ text }: { text: string }): boolean => text === text.toUpperCase();

function joins(words: NameWord[], gap: string, next: NameWord): boolean {
  const last = words.at(-1);
  if (!last || words.length >= MAX_WORDS || /\d/.test(next.text)) return false;
  if (isLegalSuffix(next))
    return /^(?:\.?,? | (?:&|and) )$/.test(gap) && !(next.text === 'CO' && gap === ', ');
  if (isLegalSuffix(last)) return false;
  if (gap === ' of ') return next.lower === 'america';
  return (
    JOINT.test(gap) ||
    (gap === '. ' && isAbbreviation(last.text) && !isTradeWord(words.at(-2)?.text ?? ''))
  );
}

export function nameOf(source: string, words: NameWord[]): Name {
  const last = words.at(-1);
  const start = words[0]?.start ?? 0;
  const ownsStop =
    last && source[last.end] === '.' && last.text.length > 1 && isAbbreviation(last.text);
  const end = (last?.end ?? 0) + Number(ownsStop === true);
  return { text: source.slice(start, end).replace(/[®™]/g, ''), start, end, words };
}

/** In "Acme, Zenith and Orbit", the "and" parts two names. In "Stone and Vale Co." it does not. */
function splitLastInSeries(source: string, words: NameWord[], before?: NameWord): NameWord[][] {
  if (!before || !/^[^.;:]{0,25}, $/.test(source.slice(before.end, words[0]?.start)))
    return [words];
  const at = words.findIndex(
    ({ start }) => source.slice(start - 5, start).toLowerCase() === ' and ',
  );
  const isOneName = at < 1 || /^,? (?:or|and) |^, \p{Lu}/u.test(source.slice(words.at(-1)?.end));
  return isOneName ? [words] : [words.slice(0, at), words.slice(at)];
}

export function namesIn(text: string): Name[] {
  const runs: NameWord[][] = [];
  for (const { 0: printed, index: start } of text.matchAll(WORD)) {
    const word = {
      text: printed,
      lower: printed.toLowerCase(),
      start,
      end: start + printed.length,
    };
    const isArticle = printed === 'A' && text[word.end] !== '.';
    const startsFirm = (): boolean =>
      FIRM_WORDS.has(/^ (\w+)/.exec(text.slice(word.end))?.[1]?.toLowerCase() ?? '');
    if ((STOP_WORDS.has(word.lower) && !startsFirm()) || isArticle) continue;
    const run = runs.at(-1);
    if (run && joins(run, text.slice(run.at(-1)?.end, start), word)) run.push(word);
    else if (!/\d.*\d|-\d/.test(printed)) runs.push([word]);
  }
  return runs
    .flatMap((words, at) => splitLastInSeries(text, words, runs[at - 1]?.at(-1)))
    .map((words) => nameOf(text, words));
}

/** "Dayton" in "Acme, Dayton, OH", and the state itself. */
export function isPlace(name: Name, source: string): boolean {
  const state = TOWN_AND_STATE.exec(source.slice(name.end, name.end + 24))?.[1] ?? '';
  const isTown =
    STATES.has(state.toLowerCase()) && /^\p{Lu}/u.test(state) && !name.words.some(isLegalSuffix);
  return isTown || (name.words.length <= 2 && STATES.has(name.words.at(-1)?.lower ?? ''));
}

/** Nothing about it rules a maker out. Makers have names such as "Best" and "Pioneer". */
export function isPlausible({ words }: Name): boolean {
  const [first] = words;
  if (!first || isLegalSuffix(first) || words.every(({ text }) => text.length < 2)) return false;
  if (words.some(({ lower }) => NOT_MAKERS.has(lower))) return false;
  if (words.some(isLegalSuffix)) return true;
  if (first.lower.split(/[-/]/).some((part) => INITIALISMS.has(part.replace(/\d+$/, ''))))
    return false;
  const isCompany = words.length > 2 && words.slice(1).some(isCompanyWord);
  return (
    isCompany ||
    !words.every(({ text }) => text.length < 2 || isTradeWord(text) || /^[IVX]+$/.test(text))
  );
}

/** Not a word of English, nor initials, which specifications are full of. */
export function isCoined(word: NameWord): boolean {
  if (/^\p{Lu}\p{Ll}+\p{Lu}\p{Ll}/u.test(word.text)) return true;
  const isInitials = /^\p{Lu}{1,4}(?:s?$|-\p{Ll}|xx)/u.test(word.text);
  return (
    !isInitials && !/[\d.]/.test(word.text) && word.text.length > 2 && !isOrdinaryWord(word.text)
  );
}

export function isFirm({ words }: Name): boolean {
  const [first, ...rest] = words;
  return rest.some(isLegalSuffix) || (rest.some(isCompanyWord) && !isTradeWord(first?.text ?? ''));
}

/** It could hardly be anything but a firm's or a brand's name. */
export function isDistinctive(name: Name): boolean {
  const { words } = name;
  const hasOwnWord =
    words.slice(0, 2).some(isCoined) ||
    (words.slice(0, 3).some(isCoined) && words[0]?.text.length === 1);
  return isPlausible(name) && (hasOwnWord || words.some(isLegalSuffix));
}
