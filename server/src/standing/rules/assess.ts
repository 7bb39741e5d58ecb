import type { Brand } from '@leads/contract/brands/routes';
import { sectionTest } from '@leads/contract/brands/section-choice';
import { brandMatcher } from '@leads/contract/reading/brand-match';
import {
  standingOrder,
  type BrandStanding,
  type Standing,
} from '@leads/contract/standing/standing';
import type { Conformed, ConformedSection, Naming } from './conform';
import type { Correction } from './dossier';
import { asMentioned, type RunningText } from './running-text';

/** A brand, and the sections of one project in which it is looked for. */
export interface Sought {
  brand: Brand;
  /** Where the reader placed it, in any section or none. */
  namings: Naming[];
  sections: ConformedSection[];
}

type Assessed = Omit<BrandStanding, 'evidence'> & { evidence: Naming[] };

export function bestOf<Item extends { standing: Standing }>(items: Item[]): Item | undefined {
  const rankOf = ({ standing }: Item): number => standingOrder.indexOf(standing);
  return items.toSorted((a, b) => rankOf(a) - rankOf(b))[0];
}

/** A team that gives no sections at all is taken to sell wherever a brand on its list is named. */
export function seek({ sections, namings }: Conformed, brands: Brand[]): Sought[] {
  const found = brands.map((brand) => {
    const matcher = brandMatcher(brand);
    return { brand, namings: namings.filter(({ printed }) => matcher.isNamedBy(printed)) };
  });
  const choices = [...new Set(brands.flatMap((brand) => brand.sections))];
  const named = new Set(found.flatMap((one) => one.namings.map(({ section }) => section)));
  const teamSections = sections.filter(
    choices.length > 0 ? sectionTest(choices) : ({ number }) => named.has(number),
  );
  return found.map((one) => {
    const own = one.brand.sections;
    return {
      ...one,
      sections: own.length > 0 ? teamSections.filter(sectionTest(own)) : teamSections,
    };
  });
}

/** The last addendum to speak decides, except that approving the basis of design does not demote it. */
function decide(placed: Naming[]): Naming | undefined {
  let deciding: Naming | undefined;
  for (const layer of new Set(placed.map((naming) => naming.layer))) {
    const latest = bestOf(placed.filter((naming) => naming.layer === layer));
    if (deciding?.standing !== 'basis_of_design' || latest?.standing === 'rejected')
      deciding = latest;
  }
  return deciding;
}

function withoutPagesOf(placed: Naming[], found: Naming[]): Naming[] {
  return found.filter(
    ({ documentId, page }) =>
      !placed.some((naming) => naming.documentId === documentId && naming.page === page),
  );
}

function itemOf(brand: Brand, section: string | null): Assessed {
  const { id: brandId, name, relation } = brand;
  const nothing = { documentId: null, page: null, evidence: [], correction: null };
  return { brandId, brand: name, relation, section, standing: 'unknown', ...nothing };
}

function verdict(placed: Naming[], unplaced: Naming[]): Partial<Assessed> | undefined {
  const deciding = decide(placed) ?? unplaced[0];
  if (!deciding) return undefined;
  const { standing, documentId, page } = deciding;
  const evidence = [...new Set([deciding, ...placed, ...unplaced])];
  return { standing, documentId, page, evidence };
}

export function standingsOf(sought: Sought, project: Conformed, text: RunningText): Assessed[] {
  const { brand, namings, sections } = sought;
  const isIn = (list: ConformedSection[], { section }: Naming): boolean =>
    list.some(({ number }) => number === section);
  const held = project.sections.filter(({ copies }) => copies.length > 0);
  const loose = withoutPagesOf(namings, text.outsideSections(brand));
  const outside = namings.filter((one) => !isIn(sections, one) && (one.layer > 0 || !one.section));
  // What is tied to no section in hand may be about any of them, so none can say "not named".
  const doubts = [...outside.filter((one) => !isIn(held, one)), ...loose].map(asMentioned);

  const items = sections.map((section): Assessed => {
    const { number, isReadable, documentId, page } = section;
    const placed = namings.filter((naming) => naming.section === number);
    const found =
      verdict(placed, withoutPagesOf(placed, text.inSection(brand, section))) ??
      verdict([], [...text.tracesIn(brand, section), ...text.inAnnexes(brand, section), ...doubts]);
    const absent = { standing: isReadable ? 'not_named' : 'unknown', documentId, page } as const;
    return { ...itemOf(brand, number), ...(found ?? absent) };
  });
  const elsewhere = verdict(outside, loose);
  return elsewhere || items.length === 0
    ? [...items, { ...itemOf(brand, null), ...elsewhere }]
    : items;
}

/** A correction stands even when a later reading no longer has its section. */
function corrected(
  brand: Brand,
  found: BrandStanding[],
  corrections: Correction[],
): BrandStanding[] {
  const items = new Map(found.map((item) => [item.section, item]));
  for (const { brandId, section, standing, by, at } of corrections) {
    if (brandId !== brand.id) continue;
    const item = items.get(section) ?? itemOf(brand, section);
    items.set(section, { ...item, standing, correction: { by, at, found: item.standing } });
  }
  return [...items.values()];
}

/** By section, with what is outside them last, and within one in the order of `brands`. */
export function assess(
  project: Conformed,
  text: RunningText,
  brands: Sought[],
  corrections: Correction[],
): BrandStanding[] {
  return brands
    .flatMap((sought) => corrected(sought.brand, standingsOf(sought, project, text), corrections))
    .sort((a, b) => (a.section ?? 'outside').localeCompare(b.section ?? 'outside'));
}
