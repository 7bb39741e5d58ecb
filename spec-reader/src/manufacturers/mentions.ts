import type { Mention, MentionStanding } from '@leads/contract/reading/reading';
import type { Item } from '../outline/outline';
import { pageAt } from '../outline/paragraphs';
import { quoteAround, sentenceAt } from '../outline/sentences';
import {
  ADDENDUM_HEADING,
  EMPTY_HEADING,
  PROPERTY_LABEL,
  REFERENCE,
} from '../wording/manufacturers';
import { everywhere } from '../wording/pattern';
import { acquaintanceOf } from './acquaintance';
import { hasLegalSuffix } from './evidence';
import { hardwareMakers, isSetCode, isSetRow } from './hardware-sets';
import { listedMakers } from './lists';
import type { Name } from './names';
import { lineOf, passagesOf, type Naming, type Passage } from './passages';
import { productOf, withoutModel } from './products';
import { makersInProse } from './prose';
import { standingOf, type Namings } from './standing';
import { columnMakers, tabledMakers } from './tables';

const TURNS_TO_OTHERS = /\b(?:by|from|equal|equivalent|comparable)\b|\. /i;
/** After a semicolon or a colon these offer products of one maker: "Acme; Sureseal or Toughseal". */
const CHOICE = /^[^;:]*(?:\bor\b|[\d"”], )/i;

/** Beside a listed maker stand its products, until the text turns to other makers. */
function isBesideListed({ passage: { text }, name }: Naming, listed: Naming[]): boolean {
  const previous = listed.findLast((other) => other.name.start <= name.start)?.name;
  if (!previous)
    return listed.some((other) => sentenceAt(text, other.name.start).start <= name.start);
  const between = text.slice(previous.end, name.start);
  // "SPC, Summit Products Corp." is a brand and the firm behind it.
  if (between === ', ' && hasLegalSuffix(name)) return false;
  return !TURNS_TO_OTHERS.test(between) && !CHOICE.test(between);
}

/** "Product: Sureseal", under or after "Manufacturer: Acme". */
function isProperty({ passage, name }: Naming, maker: Passage | undefined): boolean {
  const { heading, parent } = passage;
  const isValue = PROPERTY_LABEL.test(heading) && name.start <= heading.length + 3;
  const isOfMaker = maker !== undefined && (maker === parent || maker.parent === parent);
  return isValue && isOfMaker && /manufacturer$/i.test(maker.heading);
}

/** Some offices name their makers in Part 1, in an article for the purpose. */
function isAmongProducts(passage: Passage): boolean {
  if (passage.item.part !== 1) return !isSetRow(passage);
  return /manufacturers$/i.test(lineOf(passage).at(-1)?.heading ?? '');
}

/** `isTechnical` for a section that specifies products, where weaker cues are trusted. */
export function namingsIn(passages: Passage[], isTechnical: boolean): Namings {
  const hasTables = passages.some(({ text }) => text.includes('\t'));
  const placed = [...(hasTables ? [hardwareMakers, tabledMakers, columnMakers] : []), listedMakers]
    .flatMap((find) => find(passages))
    .filter((naming) => !isSetCode(naming));
  const acquaintance = acquaintanceOf(passages, placed);
  const placedIn = new Map<Passage, Naming[]>(placed.map(({ passage }) => [passage, []]));
  for (const naming of placed.sort((a, b) => a.name.start - b.name.start))
    placedIn.get(naming.passage)?.push(naming);

  const namings = new Map<Passage, Naming[]>();
  let latest: Passage | undefined;
  for (const passage of passages) {
    const listed = placedIn.get(passage) ?? [];
    const inProse = makersInProse(passage, acquaintance, isTechnical && isAmongProducts(passage));
    if (listed.length + inProse.length === 0) continue;
    const found = [
      ...listed,
      ...inProse.filter((naming) => listed.length === 0 || !isBesideListed(naming, listed)),
    ]
      .sort((a, b) => a.name.start - b.name.start)
      .filter(({ name }, at, all) => name.start >= (all[at - 1]?.name.end ?? 0))
      .filter((naming) => !isProperty(naming, latest))
      .map((naming) => ({ ...naming, name: withoutModel(naming.name, passage.text) }));
    if (found.length > 0) namings.set((latest = passage), found);
  }
  return namings;
}

/** The nearest heading that says what a maker is named for. */
function articleOf({ passage, name }: Naming): string | null {
  const headings = lineOf(passage)
    .filter((lead) => lead !== passage || lead.heading.length < name.start)
    .map(({ heading }) => heading.replace(everywhere(REFERENCE), '').replace(/ [-–]?$/, ''));
  return (
    headings.find(
      (heading) =>
        /[a-z]{4}(?! [A-Z]?\d)/i.test(heading) &&
        !EMPTY_HEADING.test(heading) &&
        !ADDENDUM_HEADING.test(heading) &&
        !heading.includes(name.text),
    ) ?? null
  );
}

export function mentionOf(
  naming: Naming,
  standing: MentionStanding,
  section: string | null,
  nextMaker?: Name,
): Mention {
  const { passage, name, product = productOf(name, passage.text, nextMaker) } = naming;
  const sentence = sentenceAt(passage.item.text, name.start);
  return {
    section,
    page: pageAt(passage.item, name.start),
    manufacturer: name.text,
    product,
    article: articleOf(naming),
    standing,
    quote: quoteAround(sentence.text, name.start - sentence.start),
  };
}

/** The makers that a section names, or that text outside any section does. */
export function mentionsIn(outline: Item[], section: string | null): Mention[] {
  const hasProducts = outline.some(({ part }) => part === 2);
  // Covers, bidding forms and contracts name many firms, and no makers.
  if ((section === null || section.startsWith('00')) && !hasProducts) return [];
  const isTechnical = section !== null && !section.startsWith('01');
  const namings = namingsIn(passagesOf(outline), isTechnical);
  return [...namings.values()].flatMap((inPassage) =>
    inPassage.map((naming, at) =>
      mentionOf(naming, standingOf(naming, namings), section, inPassage[at + 1]?.name),
    ),
  );
}
