import type { Mention, MentionStanding } from '@leads/contract/reading/reading';
import { ancestorsOf, type Item } from '../outline/outline';
import { pageAt } from '../outline/paragraphs';
import { quoteAround, sentencesOf } from '../outline/sentences';
import { EMPTY_HEADING } from '../wording/manufacturers';
import { headingOf } from './lead-ins';
import { listedMakers } from './lists';
import { passagesOf, productOf, withoutModel, type Naming, type Passage } from './naming';
import { acquaintanceOf, makersInProse } from './prose';
import { standingOf } from './standing';
import { tabledMakers } from './tables';

/** Each passage's makers in order, without those that two rules both found. */
export function namingsIn(passages: Passage[], isTechnical: boolean): Naming[] {
  const placed = [...tabledMakers(passages), ...listedMakers(passages)];
  const acquaintance = acquaintanceOf(passages, placed);
  const byPassage = new Map(passages.map((passage): [Passage, Naming[]] => [passage, []]));
  for (const naming of placed) byPassage.get(naming.passage)?.push(naming);

  return [...byPassage].flatMap(([passage, listed]) => {
    const isProducts = isTechnical && (passage.item.part ?? 2) === 2;
    // After a listed maker come its products, until the text turns to alternatives.
    const from = Math.min(...listed.map(({ name }) => name.start));
    const inProse = makersInProse(passage, acquaintance, isProducts).filter(({ name }) =>
      name.start < from
        ? listed.length === 0
        : /\b(?:or|by|from)\b|\d, |\. /i.test(passage.text.slice(from, name.start)) &&
          !/^[^,]*;[^;]* or $/.test(passage.text.slice(from, name.start)),
    );
    return [...listed, ...inProse]
      .sort((a, b) => a.name.start - b.name.start)
      .filter(({ name }, at, all) => name.start >= (all[at - 1]?.name.end ?? 0))
      .map((naming) => ({ ...naming, name: withoutModel(naming.name, passage.text) }));
  });
}

/** The nearest heading that says what a maker is named for. */
function articleOf({ passage: { item }, name }: Naming): string | null {
  const own = item.text.slice(0, name.start).includes(':') ? [item] : [];
  const headings = [...own, ...ancestorsOf(item)].map(({ text }) => headingOf(text));
  return (
    headings.find(
      (heading) => heading && !EMPTY_HEADING.test(heading) && !heading.includes(name.text),
    ) ?? null
  );
}

export function mentionOf(
  naming: Naming,
  standing: MentionStanding,
  section: string | null,
): Mention {
  const { passage, name, product = productOf(name, passage.text) } = naming;
  const { text = '', start = 0 } =
    sentencesOf(passage.item.text).findLast((sentence) => sentence.start <= name.start) ?? {};
  return {
    section,
    page: pageAt(passage.item, name.start),
    manufacturer: name.text,
    product,
    article: articleOf(naming),
    standing,
    quote: quoteAround(text, name.start - start),
  };
}

/** The makers that a section names, or that text outside any section does. */
export function mentionsIn(outline: Item[], section: string | null): Mention[] {
  // Bidding forms and contracts name many firms, and no makers.
  if (section?.startsWith('00') && !outline.some(({ label }) => label?.style === 'part')) return [];
  const isTechnical = section
    ? !section.startsWith('01')
    : outline.some(({ label }) => label?.style === 'part');
  const namings = namingsIn(passagesOf(outline), isTechnical);
  const naming = new Set(namings.map(({ passage }) => passage));
  return namings.map((found, at) =>
    mentionOf(found, found.standing ?? standingOf(found, namings[at + 1], naming), section),
  );
}
