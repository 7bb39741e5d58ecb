import { sentencesOf } from '../outline/sentences';
import { CONTACT_DETAILS, MAKERS_FOLLOW, type Evidence } from '../wording/manufacturers';
import { headingOf, isMakersLabel, listUnder } from './lead-ins';
import {
  isDistinctive,
  isFirm,
  isLegalSuffix,
  isPlace,
  isPlausible,
  namesIn,
  type Name,
} from './names';
import { isParentCompany, tidyProduct, type Naming, type Passage } from './naming';
import { isOrdinaryWord } from './words';

/** A hardware legend's code: "(IVE) Ives", "MK - McKinney". */
const CODE = /^(?:\([A-Z0-9]{1,4}\) ?|[A-Z0-9]{1,4}(?: [-–=] |\t))(?=\p{Lu}\p{Ll})/u;
/** What may stand between the start of an entry and its name. */
const PREAMBLE =
  /^\s*(?:subject to [^,]{1,60}, )?(?:(?:provide|furnish|use) )?(?:(?:products?|equipment|units?) (?:of|by|from) )?(?:the |or |["“(])?$/i;
const BETWEEN_NAMES =
  /^[®™.]?(?: \([^)]{1,30}\))?(?:[,;] (?:or |and )?| or | and | ?\/ ?|\t)(?:the )?$/i;

function meets(name: Name, needs: Evidence): boolean {
  return needs === 'plausible'
    ? isPlausible(name)
    : isDistinctive(name) || (isPlausible(name) && isFirm(name));
}

/** The name that an entry starts with, unless the entry is a sentence or a property. */
function leadingName(passage: Passage, from: number, needs: Evidence): Name | undefined {
  const { text, names } = passage;
  const start = from + (CODE.exec(text.slice(from))?.[0].length ?? 0);
  const name = names.find((candidate) => candidate.start >= start);
  if (!name || !PREAMBLE.test(text.slice(start, name.start)) || !meets(name, needs))
    return undefined;
  const after = text.slice(name.end);
  if (/["“]$/.test(text.slice(0, name.start)) && /\( ?\p{Lu}|\bby /u.test(after)) return undefined;
  if (/^[^,;.]{0,50}\b(?:manufactured |made )?by (?:[Tt]he )?\p{Lu}/u.test(after) && !isFirm(name))
    return undefined;
  if (isDistinctive(name)) return name;
  const isProperty =
    /^(?::| [-–] )/.test(after) &&
    !/^\W+(?:model|series|www|[A-Z-]*\d|["“])/i.test(after) &&
    !isFirm(name);
  const isSentence =
    /^,? (?!or\b|and\b|series|model|www|an? )[a-z]/.test(after) || /^[^.;]*\bshall\b/i.test(after);
  return isProperty || isSentence ? undefined : name;
}

/** "Acme, Zenith or Orbit": the names after the first, while nothing else comes between. */
function restOfSeries({ text, names }: Passage, first: Name, isInline: boolean): Name[] {
  const series = [first];
  for (const name of names.filter(({ start }) => start >= first.end)) {
    const gap = text.slice(series.at(-1)?.end, name.start);
    if (!BETWEEN_NAMES.test(gap) || isPlace(name, text) || (gap.includes(';') && !isInline)) break;
    series.push(name);
  }
  const span = text.slice(first.start, series.at(-1)?.end);
  const after = text.slice(series.at(-1)?.end);
  const isSeries =
    series.length > 2 ||
    / or | and /i.test(span) ||
    /^,? or /i.test(after) ||
    (isInline && !/^\S? ?[\d"“]/.test(after));
  return isSeries && !CONTACT_DETAILS.test(after.slice(0, 20))
    ? series.slice(1).filter(isPlausible)
    : [];
}

/** The firm in "Sureguard; Acme Products, Inc.", where the product comes first. */
function trailingFirm({ text, names }: Passage): Name | undefined {
  const [first] = names;
  const [sentence] = sentencesOf(text);
  const firm = names.find((name) => name.words.some(isLegalSuffix) && isPlausible(name));
  if (!firm || !first || firm === first || isFirm(first) || isParentCompany(firm, text))
    return undefined;
  return firm.start < (sentence?.text.length ?? 0) && /[;,–-] $/.test(text.slice(0, firm.start))
    ? firm
    : undefined;
}

function entryAt(passage: Passage, from: number, needs: Evidence, isPlural = false): Naming[] {
  const first = leadingName(passage, from, needs);
  if (!first) return [];
  const rest = restOfSeries(passage, first, isPlural);
  return [first, ...rest].map((name) => ({
    passage,
    name,
    product: rest.length > 0 ? null : undefined,
  }));
}

/** Some makers spell their names without a capital. */
function lowerCaseEntry(passage: Passage): Naming[] {
  const word = /^[a-z]{5,}(?=[.;,]|$| \p{Lu})/u.exec(passage.text)?.[0];
  const [name] = word && !isOrdinaryWord(word) ? namesIn(word.toUpperCase()) : [];
  return word && name ? [{ passage, name: { ...name, text: word } }] : [];
}

/** Makers after a label in the same paragraph: "Manufacturers: Acme, Zenith". */
function labelledMakers(passage: Passage): Naming[] {
  return sentencesOf(passage.text).flatMap(({ text, start }) =>
    [...text.matchAll(/(?::| [-–])\s|\t|\b(?:are|is|include|shall be) /g)]
      .slice(0, 4)
      .flatMap(({ 0: mark, index }) => {
        const lead =
          text
            .slice(0, index)
            .split(/[:;\t] ?/)
            .at(-1)
            ?.trim() ?? '';
        const isLabel = lead.length < 90 && isMakersLabel(lead);
        if (!isLabel && !(mark.startsWith(':') && MAKERS_FOLLOW.test(`${lead}:`))) return [];
        const isProduct =
          /^products?$/i.test(lead) || (!/^[:\t]/.test(mark) && lead.split(' ').length > 3);
        const from = start + index + mark.length;
        const firm = trailingFirm({
          ...passage,
          names: passage.names.filter((name) => name.start >= from),
        });
        if (firm && /product$/i.test(lead))
          return {
            passage,
            name: firm,
            product: tidyProduct(passage.text.slice(from, firm.start)),
          };
        return entryAt(
          passage,
          from,
          isProduct ? 'distinctive' : 'plausible',
          /rs$|following$/i.test(lead),
        );
      }),
  );
}

function entriesOf(entries: Passage[], needs: Evidence): Naming[] {
  const firms = entries.map(trailingFirm);
  const isProductFirst = firms.filter(Boolean).length > entries.length / 2;
  return entries.flatMap((passage, at) => {
    const firm = isProductFirst && firms[at];
    if (firm)
      return { passage, name: firm, product: tidyProduct(passage.text.slice(0, firm.start)) };
    if (
      listUnder(passage) &&
      passage.text.trim().endsWith(':') &&
      !passage.names.some(isDistinctive)
    )
      return [];
    const found = entryAt(passage, 0, needs);
    if (found.length > 0) return found;
    // "Hinges: Acme, Zenith" under a Manufacturers heading.
    const heading = headingOf(passage.text) ?? '';
    const from =
      heading.length +
      (/^(?::|\t| [-–])\s*/.exec(passage.text.slice(heading.length))?.[0].length ?? 0);
    if (heading && from > heading.length) return entryAt(passage, from, 'distinctive', true);
    return needs === 'plausible' ? lowerCaseEntry(passage) : [];
  });
}

/** Makers that stand in a list, under a lead-in or after a label. */
export function listedMakers(passages: Passage[]): Naming[] {
  const lists = new Map<Passage, Passage[]>();
  for (const passage of passages) {
    const { parent } = passage;
    if (parent) (lists.get(parent) ?? lists.set(parent, []).get(parent))?.push(passage);
  }
  const listed = [...lists].flatMap(([lead, entries]) => {
    const needs = listUnder(lead);
    return needs ? entriesOf(entries, needs) : [];
  });
  return [...listed, ...passages.flatMap(labelledMakers)];
}
