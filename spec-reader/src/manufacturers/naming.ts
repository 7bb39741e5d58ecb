import type { MentionStanding } from '@leads/contract/reading/reading';
import type { Item } from '../outline/outline';
import { CONTACT_DETAILS, PARENT_COMPANY } from '../wording/manufacturers';
import { isCapitals, isCompanyWord, isLegalSuffix, nameOf, namesIn, type Name } from './names';

/** An item of the outline, ready to be searched for makers. */
export interface Passage {
  item: Item;
  /** The item's text with unedited master text blanked out, so that offsets are the same. */
  text: string;
  names: Name[];
  parent?: Passage;
}

/** A maker found in a passage. */
export interface Naming {
  passage: Passage;
  name: Name;
  /** Where the wording around the name does not decide it. */
  standing?: MentionStanding;
  /** Where it is not what follows the name. */
  product?: string | null;
}

const MASTER_TEXT = /\[[^[\]]{0,400}\]|<[^<>]{0,200}>/g;
const NOT_A_PRODUCT = /\b(?:shall|basis|unless|listed|are|is)\b|^\w+$(?<=^(?:or|no))/i;
const MAX_PRODUCT_LENGTH = 80;
const PRODUCT_END =
  /\t|;|(?<!\b[Nn][Oo]s?|\b[A-Z]|\bCat|\bFig)\.(?: |$)|,? \(?(?:or|as|by|with|for|is|are|in|to|shall|which)\b|, [a-z]|, \p{Lu}\p{Ll}|: | ?[()]|, ["“]| [a-z]+ [a-z]+ [a-z]/u;

export function passagesOf(items: Item[]): Passage[] {
  const passages = new Map<Item | undefined, Passage>();
  for (const item of items) {
    const text = item.text.replace(MASTER_TEXT, ({ length }) => ' '.repeat(length));
    passages.set(item, { item, text, names: namesIn(text), parent: passages.get(item.parent) });
  }
  return [...passages.values()];
}

/** Whether the name belongs to a clause such as "a division of Acme" or "an Acme company". */
export function isParentCompany({ start }: Name, text: string): boolean {
  const before = text.slice(Math.max(start - 60, 0), start);
  const clause = /(?:[;,(]| [-–]| (?=an? [a-z]+ of|div))\s?([^;,(]*)$/i.exec(before)?.[1];
  return Boolean(clause) && PARENT_COMPANY.test(clause + text.slice(start, start + 50));
}

/** "Acme XR" and "Acme L Series" name the maker Acme. */
export function withoutModel(name: Name, text: string): Name {
  const { words } = name;
  if (words.some(isLegalSuffix)) return name;
  const hasSeries = /^[ -](?:series|\d)/i.test(text.slice(name.end, name.end + 8));
  const at = words.findIndex((word, index) => {
    const previous = words[index - 1];
    const isCode =
      word.text.length > 1
        ? /^\p{Lu}{2}/u.test(word.text) && !/\p{Ll}{2}/u.test(word.text)
        : hasSeries;
    return (
      previous &&
      !isCapitals(previous) &&
      isCode &&
      !isCompanyWord(word) &&
      text.slice(previous.end, word.start).trim() === ''
    );
  });
  return at < 0 ? name : nameOf(text, words.slice(0, at));
}

export function tidyProduct(text: string): string | null {
  const product = text.replace(/["“”®™]/g, '').replace(/^[\s,;:(–—-]+|[\s,;:.(–—-]+$/g, '');
  const isProduct =
    /^(?:[\p{Lu}\d#]|model|series|type)/u.test(product) &&
    !NOT_A_PRODUCT.test(product) &&
    !CONTACT_DETAILS.test(product);
  return isProduct && product.length <= MAX_PRODUCT_LENGTH ? product.replace(/\s+/g, ' ') : null;
}

/** The product that stands before "by Acme" or "(Acme)". */
function productBefore(before: string): string | null {
  const lead = /(?:,? (?:as )?(?:[a-z]+ed |made )?by (?:the )?|(?<=["”]) ?\( ?)$/i.exec(before);
  if (!lead) return null;
  const text = before.slice(0, lead.index);
  const quoted = /["“]([^"“”]+)["”]$/.exec(text)?.[1];
  const clause = text.split(/[:;,] |\b(?:[Pp]rovide|be|equal to|or) /).at(-1) ?? '';
  return tidyProduct(quoted ?? clause);
}

/** The product named with a maker, passing over its parent company and its address. */
export function productOf({ start, end }: Name, text: string): string | null {
  const before = productBefore(text.slice(Math.max(start - 120, 0), start));
  if (before) return before;
  if (text[end - 1] !== '.' && /^[.)]/.test(text.slice(end))) return null;
  const clauses = text
    .slice(end, end + 200)
    .replace(/^['’]s\b/, '')
    .split(';');
  const clause =
    clauses
      .map((part) => part.replace(/^[\s,:–—-]+/, ''))
      .find((part) => part !== '' && !PARENT_COMPANY.test(part)) ?? '';
  if (
    /^(?:\d+ )?[\p{L} .]+, (?:\p{Lu}{2}\b|[\p{L} ]+, \p{Lu}{2}\b)|\b(?:Div\.|Division)/u.test(
      clause,
    )
  )
    return null;
  const quoted = /^["“]([^"“”]+)/.exec(clause)?.[1];
  return tidyProduct(quoted ?? clause.split(PRODUCT_END, 1)[0] ?? '');
}
