import { sentencesOf } from '../outline/sentences';
import { CUES, NEXT_IN_SERIES, PRODUCT_FOLLOWS } from '../wording/cues';
import { CITES_STANDARD, COLOUR_LABEL, MAKER_FOLLOWS } from '../wording/manufacturers';
import type { Acquaintance } from './acquaintance';
import { candidatesIn, MAX_BEFORE, type Candidate } from './candidates';
import { choicesAmong } from './choices';
import {
  hasLegalSuffix,
  isFirm,
  isParentCompany,
  isPlace,
  isPlant,
  isPlausible,
  isTitled,
} from './evidence';
import type { Name } from './names';
import type { Naming, Passage } from './passages';

const BEFORE_OWN_PRODUCT = /^(?:[:;]| [-–]) $/;
/** "by Acme Co.; Zenith; Orbit or equal", where no semicolon leads to a product. */
const SEMICOLON_SERIES = /\bby [^;:\d]{2,50}(?:; [^;\d]{2,40}){1,8};? or (?:approved )?equal/;
const OPEN_QUOTE = /(?:^|[\s(])["“][^"“”]*$/;

function isCued({ name, before, after, isDistinct }: Candidate, isAmongProducts: boolean): boolean {
  if (isAmongProducts && isDistinct && isFirm(name)) return true;
  const plausible = isDistinct || isPlausible(name);
  const met = {
    possible: true,
    plausible,
    titled: plausible && isTitled(name),
    distinctive: isDistinct,
  };
  // What follows is tried first: it is anchored at its start, and so fails sooner.
  return CUES.some(
    (cue) =>
      met[cue.needs] &&
      (isAmongProducts || !cue.amongProducts) &&
      (cue.after?.test(after) ?? true) &&
      (cue.before?.test(before) ?? true),
  );
}

/** `between` is the text since the last maker. */
function continuesSeries({ name, after, isDistinct }: Candidate, between: string): boolean {
  if (between.length > MAX_BEFORE || !NEXT_IN_SERIES.test(between)) return false;
  if (sentencesOf(`${between}A`).length > 1) return false;
  if (isDistinct) return true;
  // Without a conjunction, "Acme, Harbor Mist, Grey" goes on to describe a product.
  const hasConjunction = /\b(?:or|and)\b/i.test(between + after);
  if (/^[,;]? (?:or |and )?$/.test(between) && /^(?:[,.;]| or | and | are |$)/.test(after))
    return hasConjunction;
  return (
    (hasConjunction || /[\d"”]/.test(between)) &&
    isPlausible(name) &&
    PRODUCT_FOLLOWS.some((product) => product.test(after))
  );
}

/** A product, a heading, a colour, a town, a plant or a maker's owner. */
function isSomethingElse({ name, before, after }: Candidate, source: string): boolean {
  const isQuoted = OPEN_QUOTE.test(before) && /^[^"“”]{0,60}["”](?!\w)/.test(after);
  const isHeading = name.start === 0 && name.words.at(-1)?.is.trade && /^[\w -]{0,30}:/.test(after);
  return (
    isQuoted ||
    isHeading ||
    CITES_STANDARD.test(before) ||
    COLOUR_LABEL.test(before) ||
    (MAKER_FOLLOWS.test(after) && !hasLegalSuffix(name)) ||
    isPlace(name, source) ||
    isPlant(name, source) ||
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
  const candidates = passage.isAboutOthers ? [] : candidatesIn(passage, acquaintance);
  if (candidates.length === 0) return [];
  const found: Name[] = [];
  const choices = isAmongProducts ? choicesAmong(candidates, text) : [];
  for (const candidate of candidates) {
    const { name } = candidate;
    const previous = found.at(-1);
    const between = previous ? text.slice(previous.end, name.start) : '';
    if (BEFORE_OWN_PRODUCT.test(between) && !SEMICOLON_SERIES.test(text)) continue;
    const isNamed =
      choices.includes(candidate) ||
      isCued(candidate, isAmongProducts) ||
      continuesSeries(candidate, between);
    if (isNamed && !isSomethingElse(candidate, text)) found.push(name);
  }
  return found.map((name) => ({ passage, name }));
}
