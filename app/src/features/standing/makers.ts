import { sectionTest } from '@leads/contract/brands/section-choice';
import { brandMatcher } from '@leads/contract/reading/brand-match';
import {
  isSpecified,
  standingOrder,
  type BrandStanding,
  type Evidence,
  type ProjectSection,
} from '@leads/contract/standing/standing';
import { fold } from '@leads/contract/text/tokens';

/** The namings of one spelling that have one standing. */
export type Maker = [Evidence, ...Evidence[]];

export interface Listing {
  section: ProjectSection;
  makers: Maker[];
}

function makersOf({ manufacturers }: ProjectSection): Maker[] {
  const makers = new Map<string, Maker>();
  for (const naming of manufacturers) {
    const key = `${naming.standing} ${fold(naming.printed)}`;
    makers.set(key, [...(makers.get(key) ?? []), naming] as Maker);
  }
  const rankOf = ([{ standing }]: Maker): number => standingOrder.indexOf(standing);
  return [...makers.values()].sort((a, b) => rankOf(a) - rankOf(b));
}

/** The makers that a section specifies and `items` leave out, best first and each once. */
export function othersIn(section: ProjectSection, items: BrandStanding[]): Maker[] {
  const matcherOf = (name: string): ReturnType<typeof brandMatcher> =>
    brandMatcher({ name, aliases: [] });
  const leftOut = [
    ...items.flatMap(({ evidence }) => evidence),
    ...section.manufacturers.filter(({ standing }) => standing === 'rejected'),
  ].map(({ printed }) => printed);
  return makersOf(section).filter(([{ printed, standing }]) => {
    const isSame = (name: string): boolean =>
      name === printed || matcherOf(name).isNamedBy(printed) || matcherOf(printed).isNamedBy(name);
    if (!isSpecified(standing) || leftOut.some(isSame)) return false;
    leftOut.push(printed);
    return true;
  });
}

/** The sections that `filter` names, whole, and of the others the makers that it names. */
export function listings(sections: ProjectSection[], filter: string): Listing[] {
  const wanted = fold(filter.trim());
  const isChosen = sectionTest([filter]);
  return sections.flatMap((section) => {
    const all = makersOf(section);
    if (isChosen(section) || fold(section.title).includes(wanted)) return { section, makers: all };
    const makers = all.filter(([{ printed }]) => fold(printed).includes(wanted));
    return makers.length > 0 ? { section, makers } : [];
  });
}
