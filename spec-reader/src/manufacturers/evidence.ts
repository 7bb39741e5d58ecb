import type { Evidence } from '../wording/cues';
import { PARENT_COMPANY } from '../wording/manufacturers';
import { LABEL_NOUNS, SPECIES, STATES } from '../wording/names';
import { isOrdinaryWord, isTradeWord } from './dictionary';
import type { Name } from './names';

const STATE_FOLLOWS = /^,? ([A-Z][A-Za-z]{1,12})\b(?![-\d])\.?(?: \d{5}|[.,;)]| \(|$| [a-z])/;
const INITIALS_AND_SURNAME = /^(?!U\. ?S\.)[A-Z]\. ?[A-Z]\. [A-Z][a-z]/;
const LATIN_FOLLOWS = /^ (?:x )?([a-z]{3,}(?:a|um|[iou]s|ii|ens|ides|enne))\b/;
const COLON_FOLLOWS = /^(?: \([^)]*\))?:/;
const CLAUSE = /(?:[;,(]| [-–]| (?=an? [a-z]+ of|div))\s?([^;,(]+)$/i;

export function hasLegalSuffix({ words }: Name): boolean {
  return words.some(({ is }) => is.legalSuffix);
}

function hasFirmWord({ words }: Name): boolean {
  return words.some(({ is }, at) => is.legalSuffix || (at > 0 && is.firmWord));
}

function hasCompanyWord({ words }: Name): boolean {
  return words.some(({ is }, at) => at > 0 && is.companyWord);
}

/** "Acme Inc." and "Summit Products", but not "Roofing Products". */
export function isFirm(name: Name): boolean {
  return hasLegalSuffix(name) || (hasCompanyWord(name) && !name.words[0]?.is.trade);
}

/** A body that writes standards, a party to the contract, a document or a stray letter. */
export function isRuledOut(name: Name): boolean {
  const { words } = name;
  const first = words[0]?.is;
  if (!first || first.legalSuffix || first.neverFirst) return true;
  if (first.initialism && !hasFirmWord(name)) return true;
  if (words.some(({ is }) => is.notMaker) || words.every(({ text }) => text.length < 2))
    return true;
  return SPECIES.has(words.at(-1)?.lower ?? '');
}

/** Nothing speaks against it. Makers have names such as "Best" and "Pioneer". */
export function isPlausible(name: Name): boolean {
  const { words } = name;
  const isDescription = words.every(({ text, is }) => is.trade || /^(?:.|[IVX]+)$/.test(text));
  const isCompany = words.length > 2 && hasCompanyWord(name);
  return (!isDescription || isCompany) && !isRuledOut(name);
}

/** It could hardly be anything but a firm's or a brand's name. */
export function isDistinctive(name: Name): boolean {
  const hasOwnWord = name.words
    .filter(({ text }) => text.length > 1)
    .some(({ is }, at) => at < 2 && is.coined);
  return (
    (hasOwnWord || hasFirmWord(name) || INITIALS_AND_SURNAME.test(name.text)) && isPlausible(name)
  );
}

export function isPossible(name: Name): boolean {
  return name.words.length > 1 ? !isRuledOut(name) : isPlausible(name);
}

/** Capitals that no sentence calls for: "Red Summit". */
export function isTitled({ words }: Name): boolean {
  return words.length > 1 && !words.every(({ is }) => is.capitals);
}

export function meets(name: Name, needs: Evidence): boolean {
  if (needs === 'possible') return isPossible(name);
  return (
    isDistinctive(name) ||
    (isPlausible(name) &&
      (needs === 'plausible' || isFirm(name) || (needs === 'titled' && isTitled(name))))
  );
}

/** "Proprietary Product:" and "Coated Glass (GL-1):" say what follows, where "Summit Glass:" names. */
export function isLabel(name: Name, source: string): boolean {
  if (!COLON_FOLLOWS.test(source.slice(name.end, name.end + 40))) return false;
  const parts = name.words.flatMap(({ lower }) => lower.split('-'));
  const describes = (part: string): boolean =>
    part.length < 2 || isTradeWord(part) || (/...ed$/.test(part) && isTradeWord(part.slice(0, -2)));
  return LABEL_NOUNS.has(parts.at(-1) ?? '') || (!isFirm(name) && parts.every(describes));
}

/** "Dayton" in "Acme, Dayton, OH", and the state itself. */
export function isPlace(name: Name, source: string): boolean {
  if (hasLegalSuffix(name)) return false;
  const state = STATE_FOLLOWS.exec(source.slice(name.end, name.end + 24))?.[1] ?? '';
  const isState = name.words.length <= 2 && STATES.has(name.words.at(-1)?.lower ?? '');
  return isState || STATES.has(state.toLowerCase());
}

/** A genus, which its species follows: "Acer rubrum". */
export function isPlant({ words, end }: Name, source: string): boolean {
  const epithet = LATIN_FOLLOWS.exec(source.slice(end, end + 24))?.[1];
  return words.length === 1 && epithet !== undefined && !isOrdinaryWord(epithet);
}

/** Whether the name is in a clause such as "a division of Acme" or "an Acme company". */
export function isParentCompany({ start }: Name, source: string): boolean {
  const clause = CLAUSE.exec(source.slice(Math.max(start - 60, 0), start))?.[1];
  return clause !== undefined && PARENT_COMPANY.test(clause + source.slice(start, start + 50));
}
