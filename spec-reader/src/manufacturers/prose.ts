import { sentencesOf } from '../outline/sentences';
import { CUES, NEXT_IN_SERIES, PRODUCT_FOLLOWS } from '../wording/cues';
import { CITES_STANDARD, MAKER_FOLLOWS, NOT_A_LIST_OF_MAKERS } from '../wording/manufacturers';
import { isListed, makerWithin, type Acquaintance } from './acquaintance';
import {
  isDistinctive,
  isFirm,
  isParentCompany,
  isPlace,
  isPlausible,
  isPossible,
} from './evidence';
import type { Name } from './names';
import { lineOf, type Naming, type Passage } from './passages';
import { isOrdinaryWord, isTradeWord } from './words';

/** A name, with as much of the text around it as its cues may stand in. */
interface Candidate {
  name: Name;
  before: string;
  after: string;
  isDistinct: boolean;
}

const MAX_BEFORE = 60;
const MAX_AFTER = 130;
const BEFORE_OWN_PRODUCT = /^(?:[:;]| [-–]) $/;
const OPEN_QUOTE = /(?:^|[\s(])["“][^"“”]*$/;

/** Most capitals only start a sentence, and are not worth the cues' time. */
function opensSentence({ words, text, start, end }: Name, source: string): boolean {
  const isFirst = start === 0 || source[start - 2] === '.';
  return (
    isFirst && words.length === 1 && /[a-z]/.test(source[end + 1] ?? '') && isOrdinaryWord(text)
  );
}

function isCued({ name, before, after, isDistinct }: Candidate, isAmongProducts: boolean): boolean {
  if (isAmongProducts && isDistinct && isFirm(name)) return true;
  const met = { possible: true, plausible: isPlausible(name), distinctive: isDistinct };
  return CUES.some(
    (cue) =>
      met[cue.needs] &&
      (isAmongProducts || !cue.amongProducts) &&
      (cue.before?.test(before) ?? true) &&
      (cue.after?.test(after) ?? true),
  );
}

/** `between` is the text since the last maker. */
function continuesSeries({ name, after, isDistinct }: Candidate, between: string): boolean {
  if (between.length > MAX_BEFORE || !NEXT_IN_SERIES.test(between)) return false;
  if (sentencesOf(`${between}A`).length > 1) return false;
  const isBare = /^,? (?:or |and )?$/.test(between) && /^(?:[,.;]| or | and |$)/.test(after);
  return (
    isDistinct ||
    isBare ||
    (isPlausible(name) && PRODUCT_FOLLOWS.some((product) => product.test(after)))
  );
}

/** A product, a heading, a town or a maker's owner. */
function isSomethingElse({ name, before, after }: Candidate, source: string): boolean {
  const isQuoted = OPEN_QUOTE.test(before) && /^[^"“”]{0,60}["”](?!\w)/.test(after);
  const last = name.words.at(-1)?.text ?? '';
  const isHeading = name.start === 0 && isTradeWord(last) && /^[\w -]{0,30}:/.test(after);
  return (
    isQuoted ||
    isHeading ||
    CITES_STANDARD.test(before) ||
    MAKER_FOLLOWS.test(after) ||
    isPlace(name, source) ||
    isParentCompany(name, source)
  );
}

/** Makers that running text names: "as manufactured by Acme", "Acme 795 or equal". */
export function makersInProse(
  passage: Passage,
  acquaintance: Acquaintance,
  isAmongProducts: boolean,
): Naming[] {
  const { text } = passage;
  const found: Name[] = [];
  for (const whole of passage.names.filter(
    (name) => !opensSentence(name, text) && isPossible(name),
  )) {
    const name = makerWithin(whole, text, acquaintance);
    const candidate = {
      name,
      before: text.slice(Math.max(name.start - MAX_BEFORE, 0), name.start),
      after: text.slice(name.end, name.end + MAX_AFTER),
      isDistinct: isDistinctive(name) || isListed(name, acquaintance),
    };
    const previous = found.at(-1);
    const between = previous ? text.slice(previous.end, name.start) : '';
    if (BEFORE_OWN_PRODUCT.test(between)) continue;
    const isNamed = isCued(candidate, isAmongProducts) || continuesSeries(candidate, between);
    if (isNamed && !isSomethingElse(candidate, text)) found.push(name);
  }
  const isAboutOthers =
    found.length > 0 && lineOf(passage).some(({ heading }) => NOT_A_LIST_OF_MAKERS.test(heading));
  return isAboutOthers ? [] : found.map((name) => ({ passage, name }));
}
