import { sentenceAt, sentencesOf } from '../outline/sentences';
import type { Evidence } from '../wording/cues';
import { CONTACT_DETAILS, MAKER_FOLLOWS, PREAMBLE } from '../wording/manufacturers';
import {
  hasLegalSuffix,
  isDistinctive,
  isFirm,
  isLabel,
  isParentCompany,
  isPlace,
  isPlant,
  isPlausible,
  isPossible,
  meets,
} from './evidence';
import type { Name } from './names';
import type { Naming, Passage } from './passages';
import { hasModel, tidyProduct } from './products';

/** A legend's code: "(SUM) Summit", "SM - Summit". */
const CODE =
  /^(?:\([A-Z]{2,4}\) ?|[A-Z]c?[A-Z]{1,3}(?: [-–=] |\t))(?=[A-Z][a-z. ][^\d]*$)|^([A-Z])[A-Z] [-–] (?=\1[A-Z]+$)/;
const BETWEEN_NAMES =
  /^[®™.]?(?: \([^)]{1,30}\))?(?:[,;] (?:or |and )?| or | and | ?\/ ?|\t)(?:the )?$/i;

const QUOTED_PRODUCT = /^["“][^"“”]{2,60}(?:["”](?:[;,] | [-–] |\t)|[;,]["”] )/;

const POSTCODE_FOLLOWS = /^, [A-Z][A-Za-z]{1,12},? \d{5}\b(?:-\d{4})?(?:$|[.;])/;

/** What follows the name in "Thickness: As shown", and in a sentence. */
const VALUE_FOLLOWS =
  /^(?::| [-–] )\s*(?:$|[a-z]{2,}\b(?!\.\w)|\d[\d./]* ?[a-z"”%]|(?:\S+ ){0,2}(?!series|model)[a-z]+\b(?!\.\w))/;
const SENTENCE_FOLLOWS =
  /^,? (?!or\b|and\b|(?:which is )?located|series|model|www|(?<=, )an? |an? (?:div|[A-Z]))[a-z]|^[^.;]*\b(?:shall|SHALL)\b/;

/** The name that an entry starts with, unless the entry is a product, a property or a sentence. */
function leadingName(
  { text, names, parent }: Passage,
  from: number,
  needs: Evidence,
): Name | undefined {
  const start = from + (CODE.exec(text.slice(from))?.[0].length ?? 0);
  const name = names.find((candidate) => candidate.start >= start);
  if (!name || !PREAMBLE.test(text.slice(start, name.start)) || !meets(name, needs))
    return undefined;
  if ((start === 0 && isLabel(name, text)) || isPlant(name, text)) return undefined;
  const after = text.slice(name.end);
  if (POSTCODE_FOLLOWS.test(after)) return undefined;
  if (/["“]/.test(text[name.start - 1] ?? '') && /\( ?[A-Z]|\bby /.test(after)) return undefined;
  if (isFirm(name) && !/\bshall\b/i.test(after)) return name;
  // Among manufacturers, "Summit by Acme" is a brand and its owner.
  if (after.startsWith(' by ') && /manufacturers$/i.test(parent?.heading ?? '')) return name;
  if (MAKER_FOLLOWS.test(after)) return undefined;
  if (!isDistinctive(name))
    return VALUE_FOLLOWS.test(after) || SENTENCE_FOLLOWS.test(after) ? undefined : name;
  const isProperty =
    needs === 'distinctive' && after.startsWith(':') && name.words.at(-1)?.is.trade;
  return isProperty ? undefined : name;
}

/** "Acme, Zenith or Orbit": the names after the first, while nothing else comes between. */
function restOfSeries({ text, names }: Passage, first: Name, isPlural: boolean): Name[] {
  const rest: Name[] = [];
  let { end } = first;
  for (const name of names.filter(({ start }) => start >= first.end)) {
    const gap = text.slice(end, name.start);
    if (/^ \($/.test(gap)) continue;
    // In a list of one maker a row, a semicolon leads to the maker's product.
    if (!BETWEEN_NAMES.test(gap) || isPlace(name, text) || (gap.includes(';') && !isPlural)) break;
    rest.push(name);
    end = name.end;
  }
  const after = text.slice(end, end + 20);
  const hasConjunction = / (?:or|and) |\t(?!.*\d)/i.test(text.slice(first.end, end + 5));
  const isSeries =
    (rest.length > 1 && !hasLegalSuffix(first)) ||
    hasConjunction ||
    (isPlural && !/^\S? ?[\d"“]/.test(after));
  const isOneEntry = CONTACT_DETAILS.test(after) || (!isPlural && /^; [A-Z]/.test(after));
  return isSeries && !isOneEntry ? rest.filter(isPossible) : [];
}

/** "Acme BB series, Zenith 400, Orbit": under a plural label, each comma leads to another maker. */
function restAfterProducts({ text, names }: Passage, first: Name): Name[] {
  const sentence = sentenceAt(text, first.start);
  if (CONTACT_DETAILS.test(sentence.text)) return [];
  const isNext = (name: Name): boolean =>
    text.slice(name.start - 2, name.start) === ', ' &&
    !isPlace(name, text) &&
    (isDistinctive(name) || (isPossible(name) && hasModel(name, text)));
  return names
    .filter(({ start }) => start > first.end && start < sentence.start + sentence.text.length)
    .filter(isNext);
}

/** The makers that the text at `from` starts with. `isPlural` where a label promises several. */
export function entryAt(
  passage: Passage,
  from: number,
  needs: Evidence,
  isPlural = false,
): Naming[] {
  const first = leadingName(passage, from, needs);
  if (!first) return [];
  const rest = restOfSeries(passage, first, isPlural);
  const withProducts =
    isPlural && hasModel(first, passage.text) ? restAfterProducts(passage, first) : [];
  if (withProducts.length >= rest.length)
    return [first, ...withProducts].map((name) => ({ passage, name }));
  return [first, ...rest].map((name) => ({ passage, name, product: null }));
}

/** "Sureguard; Acme Products, Inc.", and the like, where the product comes first. */
export function reversedEntryAt(passage: Passage, from: number): Naming | undefined {
  const { text } = passage;
  const [first, ...rest] = passage.names.filter(({ start }) => start >= from);
  const quoted = QUOTED_PRODUCT.exec(text.slice(from))?.[0] ?? '';
  const maker = rest.find((name) => name.start === from + quoted.length && isPossible(name));
  if (maker) return { passage, name: maker, product: tidyProduct(quoted) };
  const firm = rest.find((name) => hasLegalSuffix(name) && isPlausible(name));
  if (!first || !firm || isFirm(first) || isParentCompany(firm, text)) return undefined;
  const before = text.slice(from, firm.start);
  // Under "products by", "Summit; Acme Inc." is a maker and its owner.
  if (before.endsWith('; ') && passage.parent?.text.includes('products by')) return undefined;
  const isOneEntry = /[;,–-] $/.test(before) && sentencesOf(before).length === 1;
  return isOneEntry ? { passage, name: firm, product: tidyProduct(before) } : undefined;
}
