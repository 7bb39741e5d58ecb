import { sentencesOf } from '../outline/sentences';
import {
  BASIS_OF_DESIGN,
  BASIS_OF_DESIGN_AFTER,
  CUES,
  NEXT_IN_SERIES,
  NOT_A_LIST_OF_MAKERS,
  REFUSED_AFTER,
  type Cue,
} from '../wording/manufacturers';
import { pattern } from '../wording/pattern';
import { headingOf } from './lead-ins';
import {
  isCapitals,
  isCoined,
  isCompanyWord,
  isDistinctive,
  isFirm,
  isLegalSuffix,
  isPlace,
  isPlausible,
  nameOf,
  type Name,
} from './names';
import { isParentCompany, type Naming, type Passage } from './naming';
import { isTradeWord } from './words';

/** How far around a name its cues may stand. */
const BEFORE = 60;
const AFTER = 130;
const MAX_PRODUCT_IN_SERIES = 60;
const AFTER_BASIS_OF_DESIGN = pattern`${BASIS_OF_DESIGN}[^.]{0,25}$`;

/** What the rest of the section says of names. */
export interface Acquaintance {
  /** The first words of the makers that its lists name. */
  listed: ReadonlySet<string>;
  /** For each first word, how many words all the names that start with it share. */
  shared: ReadonlyMap<string, number>;
}

export function acquaintanceOf(passages: Passage[], listed: Naming[]): Acquaintance {
  const firstSeen = new Map<string, Name>();
  const shared = new Map<string, number>();
  for (const name of passages.flatMap(({ names }) => names)) {
    const key = name.words[0]?.lower ?? '';
    const other = firstSeen.get(key) ?? name;
    firstSeen.set(key, other);
    const differs = name.words.findIndex(
      ({ lower }, at) => other.words[at] && other.words[at].lower !== lower,
    );
    if (differs > 0) shared.set(key, Math.min(shared.get(key) ?? differs, differs));
  }
  return {
    listed: new Set(listed.map(({ name }) => name.words[0]?.text.toUpperCase() ?? '')),
    shared,
  };
}

/** Running text sets a maker among other capitals: "Silicone Acme Sureseal Tape". */
export function makerWithin(name: Name, text: string, { shared }: Acquaintance): Name {
  if (name.words.some(isLegalSuffix)) return name;
  const coined = name.words.findIndex(isCoined);
  const isDescribed =
    coined > 0 && name.words.slice(0, coined).every((word) => isTradeWord(word.text));
  const words = isDescribed ? name.words.slice(coined) : name.words;
  const [first] = words;
  const isOwn = first && (isCoined(first) || isCapitals(first));
  let length = (isOwn && shared.get(first.lower)) || words.length;
  const company = words.findLastIndex(isCompanyWord);
  if (company > 0) length = company + 1;
  return nameOf(text, words.slice(0, length));
}

function isAboutOthers({ text, parent }: Passage): boolean {
  return (
    NOT_A_LIST_OF_MAKERS.test(headingOf(text) ?? '') ||
    (parent !== undefined && isAboutOthers(parent))
  );
}

/** Makers that running text names: "as manufactured by Acme", "Acme 795 or equal". */
export function makersInProse(
  passage: Passage,
  acquaintance: Acquaintance,
  isProducts: boolean,
): Naming[] {
  const { text } = passage;
  const found: Naming[] = [];
  let previous: Name | undefined;

  for (const whole of passage.names) {
    if (!isPlausible(whole)) continue;
    const name = makerWithin(whole, text, acquaintance);
    const before = text.slice(Math.max(name.start - BEFORE, 0), name.start);
    const after = text.slice(name.end, name.end + AFTER);
    const isKnown =
      acquaintance.listed.has(name.words[0]?.text.toUpperCase() ?? '') &&
      !isTradeWord(name.words[0]?.text ?? '');
    const isDistinct = isDistinctive(name) || isKnown;
    const fits = (cue: Cue): boolean =>
      (isDistinct || cue.needs === 'plausible') &&
      (isProducts || !cue.productsOnly) &&
      (cue.before?.test(before) ?? true) &&
      (cue.after?.test(after) ?? true);
    const between = previous ? text.slice(previous.end, name.start) : '';
    const isInSeries =
      previous !== undefined &&
      between.length <= MAX_PRODUCT_IN_SERIES &&
      NEXT_IN_SERIES.test(between) &&
      sentencesOf(`${between}A`).length === 1 &&
      (isDistinct ||
        (/^ (?:[A-Z][a-z]+ |[A-Z]{1,4}[ -])*(?:\d|["“])/.test(after) && isCapitals(name)) ||
        (/^,? (?:or |and )?$/.test(between) && /^(?:[,.;]| or |$)/.test(after)));
    const isNamed =
      CUES.some(fits) ||
      isInSeries ||
      (isProducts && isFirm(name) && isDistinctive(name)) ||
      (isDistinct &&
        (AFTER_BASIS_OF_DESIGN.test(before) ||
          BASIS_OF_DESIGN_AFTER.test(after) ||
          REFUSED_AFTER.test(after)));
    const isProductOfNext =
      /^[^,;.]{0,50}\bby (?:[Tt]he )?\p{Lu}/u.test(after) &&
      !/\bor\b/.test(after.split(' by ', 1)[0] ?? '');
    const isQuoted =
      /["“][^"“”]*$/.test(before) &&
      /^[^"“”]{0,60}["”](?!\w)/.test(after) &&
      /(?:^|[\s(])["“][^"“”]*$/.test(before);
    if (
      !isNamed ||
      isProductOfNext ||
      isQuoted ||
      isPlace(name, text) ||
      isParentCompany(name, text)
    )
      continue;
    found.push({ passage, name });
    previous = name;
  }
  return found.length > 0 && isAboutOthers(passage) ? [] : found;
}
