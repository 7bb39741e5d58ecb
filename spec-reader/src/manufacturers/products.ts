import { CONTACT_DETAILS, PARENT_COMPANY } from '../wording/manufacturers';
import { STATES } from '../wording/names';
import { hasLegalSuffix } from './evidence';
import { nameOf, type Name } from './names';

const MAX_PRODUCT_LENGTH = 80;
const ANOTHER_MAKER = /^, [A-Z][A-Za-z &-]{1,30}(?:,| is| are|,? or| and) /;
const MODEL_FOLLOWS = /^ (?:[A-Z]{2}|[A-Z#/-]*\d|[A-Z] [Ss]eries|[Mm]odel|[Ss]eries|["“])/;
const PRODUCT_START = /^(?:[A-Z\d#]|[a-z][A-Z]|model|series|type)/;
const PRODUCT_END =
  /\t|(?<!\b(?:[Nn][Oo]s?|[A-Z]|Cat|Fig))\.(?: |$)|,? \(?(?:or|as|by|with|for|is|are|in|to|shall|which)\b|, [A-Z]?[a-z]|, ["“]|: | ?[()]| [a-z]+ [a-z]+ [a-z]/;
const NOT_A_PRODUCT =
  /\b(?:shall|basis|unless|listed|are|is|not|approved|accepted|rejected|request|all|div\.|division)(?![a-z])|^(?:series|model|type|inc|llc)$/i;
/** A street and a town, and then what may be a state. */
const ADDRESS = /^(?:\d+ [A-Za-z .]+, )?[A-Za-z .]+, (?:[A-Z][a-z]+ )??([A-Z][A-Za-z]+)\b(?![-\d])/;
const BEFORE_MAKER = /(?:,? (?:as )?(?:[a-z]+ed |made )?by (?:the )?|(?<=["”]) ?\( ?)$/i;

/** "Acme XR 12" and "Acme L Series" name the maker Acme, where "Acme XR." may be a whole name. */
export function withoutModel(name: Name, source: string): Name {
  const { words, end } = name;
  if (words.length === 1 || hasLegalSuffix(name)) return name;
  const after = source.slice(end, end + 8);
  const at = words.findIndex((word, index) => {
    const previous = words[index - 1];
    if (!previous || previous.is.capitals || word.start - previous.end > 2) return false;
    if (word.text.length === 1) return /^[ -]series/i.test(after);
    const endsEntry = word.end === end && /^[A-Z]+$/.test(word.text) && /^(?:[.,;:]|$)/.test(after);
    return /^[A-Z][A-Z-]+s?$/.test(word.text) && !word.is.companyWord && !endsEntry;
  });
  return at < 0 ? name : nameOf(source, words.slice(0, at));
}

export function hasModel(name: Name, source: string): boolean {
  const { end } = withoutModel(name, source);
  return MODEL_FOLLOWS.test(source.slice(end, end + 20));
}

export function tidyProduct(text: string): string | null {
  const words = text.replace(/["“”®™]/g, '').split(/\s+/);
  const product = words.join(' ').replace(/^[ ,;:(–—-]+|[ ,;:.(–—-]{1,9}$/g, '');
  const isOther = NOT_A_PRODUCT.test(product) || CONTACT_DETAILS.test(product);
  return PRODUCT_START.test(product) && product.length <= MAX_PRODUCT_LENGTH && !isOther
    ? product
    : null;
}

/** The product that stands before "by Acme" or "(Acme)". */
function productBefore(before: string): string | null {
  const lead = BEFORE_MAKER.exec(before);
  if (!lead) return null;
  const text = before.slice(0, lead.index);
  const quoted = /["“]([^"“”]+)["”]$/.exec(text)?.[1];
  return tidyProduct(quoted ?? text.split(/[:;,] |\b(?:[Pp]rovide|be|equal to|or) /).at(-1) ?? '');
}

/** The product that follows a name, passing over its parent company and stopping at its address. */
function productAfter(after: string): string | null {
  if (ANOTHER_MAKER.test(after)) return null;
  const clauses = after.replace(/^['’]s\b/, '').split(';');
  const clause = clauses
    .map((part) => part.replace(/^[\s,:–—-]+/, ''))
    .find((part) => part !== '' && !PARENT_COMPANY.test(part));
  if (!clause || STATES.has(ADDRESS.exec(clause)?.[1]?.toLowerCase() ?? '')) return null;
  const quoted = /^["“]([^"“”]+)/.exec(clause)?.[1];
  return tidyProduct(quoted ?? clause.split(PRODUCT_END, 1)[0] ?? '');
}

export function productOf({ start, end }: Name, source: string, nextMaker?: Name): string | null {
  const before = source.slice(Math.max(start - 120, 0), start);
  const product = productBefore(before) ?? productAfter(source.slice(end, end + 200));
  // "Acme 12, ZRX 9": the product stops where the next maker starts.
  if (!product || !nextMaker) return product;
  return product === nextMaker.text ? null : (product.split(`, ${nextMaker.text}`)[0] ?? null);
}
