import { distance } from 'fastest-levenshtein';
import type { Span } from '../text/phrase';
import { fold } from '../text/tokens';

export interface BrandNames {
  name: string;
  aliases: string[];
}

export interface BrandMatcher {
  /** Whether a manufacturer's name, as a document prints it, is this brand. */
  isNamedBy(printed: string): boolean;
  /** Where running text names it, in order. Many brands can share one `wordsOf(text)`. */
  findIn(text: string, words?: Word[]): Span[];
}

export interface Word extends Span {
  folded: string;
}

const set = (words: string): Set<string> => new Set(words.split(/,\s+/));

/** Left off the end of a name: legal forms, and words that only say what kind of firm it is. */
const suffixes = set(`co, company, companies, corp, corporation, gmbh, inc, incorporated, limited,
  llc, llp, lp, ltd, plc, brands, enterprises, group, industries, international, manufacturing,
  mfg, products, systems, usa`);
const joiningWords = ['and', 'the'];
/** Too many firms start with one of these for it to stand for any of them. */
const commonFirstWords = set(`air, allied, american, architectural, central, commercial,
  construction, continental, custom, general, industrial, international, metal, national, north,
  pacific, precision, south, southern, standard, steel, united, universal, us, western`);
const placeNames = set(`new england, new hampshire, new haven, new jersey, new mexico,
  new orleans, new york, north york`);

const WORD = /[\p{L}\p{N}]+(?:['’](?!s\b)\p{L}+)*/giu;
const STREET_OR_POSTAL_CODE =
  /^(?: (?:street|avenue|ave|boulevard|blvd|county)\b|, [a-z]{2},? \d{5}\b)/i;
/** What comes before a second name in one: "Schlage/Falcon", "Cafco by Isolatek", "W. R. Grace". */
const BEFORE_A_NAME = /(?:^|[/,;:(&]|\s[-–]|\b(?:an?|and|by|of|or|the)\s|\b\p{L}[. ])\s*$/iu;

/** Spaces may differ ("CertainTeed", "Certain Teed"), so up to this many words are run together. */
const SPARE_WORDS = 2;
const MIN_LETTERS = { forAVowel: 5, forOneSlip: 8, forTwoSlips: 12, forNoCapital: 9 };

export function wordsOf(text: string): Word[] {
  const words: Word[] = [];
  let end = 0;
  // Plain strings and indexOf take a fraction of the time of matchAll's objects.
  for (const word of text.match(WORD) ?? []) {
    const start = text.indexOf(word, end);
    end = start + word.length;
    const folded = /^\w+$/.test(word) ? word.toLowerCase() : fold(word);
    if (!joiningWords.includes(folded)) words.push({ folded, start, end });
  }
  return words;
}

/** The words of a name that tell it from others. */
export function coreOf(name: string): string[] {
  const words = wordsOf(name.replace(/\bL\.L\.C\b|\bU\.S\.A\b/gi, '')).map(({ folded }) => folded);
  const core = words.slice(0, words.findLastIndex((word) => !suffixes.has(word)) + 1);
  const isDistinctive = core.length > 1 || (core[0] && !commonFirstWords.has(core[0]));
  return isDistinctive ? core : words.slice(0, 2);
}

/** Whether one word could stand for a firm that has more. */
export function standsAlone(word: string): boolean {
  return word.length >= 3 && !commonFirstWords.has(word);
}

const consonantsOf = (word: string): string => word.replace(/[aeiouy]|(.)(?=\1)/g, '');

/** Rivals differ at an end (Bilco and Balco, Rockwood and Rockwool), and misspellings seldom do. */
function isSpelling(printed: string, wanted: string): boolean {
  if (printed === wanted) return true;
  if (!printed.startsWith(wanted.slice(0, 2)) || wanted.length < MIN_LETTERS.forAVowel)
    return false;
  const isLong = wanted.length >= MIN_LETTERS.forOneSlip;
  if (isLong && printed.replace(/s$/, '') === wanted.replace(/s$/, '')) return true;
  if (printed.at(-1) !== wanted.at(-1)) return false;
  const slips = distance(printed, wanted);
  if (!isLong) return slips === 1 && consonantsOf(printed) === consonantsOf(wanted);
  return slips <= (wanted.length >= MIN_LETTERS.forTwoSlips ? 2 : 1);
}

function spanFrom(words: Word[], from: number, core: string[]): Span | undefined {
  const first = words[from];
  if (!first || first.folded[0] !== core[0]?.[0]) return undefined;
  const wanted = core.join('');
  let printed = '';
  for (const { folded, end } of words.slice(from, from + core.length + SPARE_WORDS)) {
    printed += folded;
    if (printed.length > 1 && printed[1] !== wanted[1]) return undefined;
    if (isSpelling(printed, wanted)) return { start: first.start, end };
  }
  return undefined;
}

export function brandMatcher({ name, aliases }: BrandNames): BrandMatcher {
  const cores = [name, ...aliases].map(coreOf).filter((core) => core.length > 0);

  function occurrences(words: Word[]): Span[] {
    const spans: Span[] = [];
    words.forEach(({ folded, start }, from) => {
      for (const core of cores) {
        const span = spanFrom(words, from, core);
        if (!span || start < (spans.at(-1)?.end ?? 0)) continue;
        if (!placeNames.has(`${words[from - 1]?.folded} ${folded}`)) spans.push(span);
      }
    });
    return spans;
  }

  /** "Carlisle" is printed for Carlisle SynTec. */
  function isShortFor(printed: string[], core: string[]): boolean {
    const [first = '', second] = printed;
    if (!second && !standsAlone(first)) return false;
    return isSpelling(printed.join(''), core.slice(0, printed.length).join(''));
  }

  /** Many brands are ordinary words (Best, Carrier), but a long one may have no capital (dormakaba). */
  function isWrittenAsAName(printed: string): boolean {
    if (/\P{Ll}/u.test(printed.replace(/[^\p{L}\p{N}]/gu, ''))) return true;
    const isDistinctive =
      printed.length >= MIN_LETTERS.forNoCapital && !commonFirstWords.has(printed);
    return isDistinctive && cores.some((core) => core.join('') === printed);
  }

  return {
    isNamedBy(printed) {
      const printedCore = coreOf(printed);
      return (
        occurrences(wordsOf(printed)).some(({ start }) =>
          BEFORE_A_NAME.test(printed.slice(0, start)),
        ) || cores.some((core) => isShortFor(printedCore, core))
      );
    },
    findIn: (text, words = wordsOf(text)) =>
      occurrences(words).filter(
        ({ start, end }) =>
          isWrittenAsAName(text.slice(start, end)) &&
          !STREET_OR_POSTAL_CODE.test(text.slice(end, end + 20)),
      ),
  };
}
