import { brandMatcher, type BrandMatcher } from '@leads/contract/reading/brand-match';
import type { Mention, MentionStanding } from '@leads/contract/reading/reading';
import { lineAt, sectionAt } from '@leads/contract/reading/sections';
import type { ReadFile } from './read-file';

export type Naming = Omit<Mention, 'standing'> & { standing: MentionStanding | 'mentioned' };

export interface BrandAnswer {
  name: string;
  namings: Naming[];
  /** Sections that were read whole, and do not hold the name. */
  notNamedIn: string[];
  /** Sections that do not hold it either, but of which part is missing or unreadable. */
  unknownIn: string[];
}

function occurrences({ pages, reading }: ReadFile, brand: BrandMatcher): Naming[] {
  return pages.flatMap(({ number: page, lines }) => {
    const text = lines.map((line) => line.text).join('\n');
    return brand.findIn(text).map(({ start, end }): Naming => {
      const quoted = lines.slice(lineAt(text, start), lineAt(text, end) + 1);
      return {
        section: sectionAt(reading.sections, page, quoted[0]?.index ?? 0)?.number ?? null,
        page,
        manufacturer: text.slice(start, end).replace(/\s/g, ' '),
        product: null,
        article: null,
        standing: 'mentioned',
        quote: quoted.flatMap((line) => line.text.split('\t')).join(' '),
      };
    });
  });
}

function isSamePlace(a: Naming, b: Naming): boolean {
  return a.section === null ? a.page === b.page : a.section === b.section;
}

/** Where one brand stands in one file. */
export function answerFor(name: string, file: ReadFile): BrandAnswer {
  const { sections, mentions } = file.reading;
  const brand = brandMatcher({ name, aliases: [] });
  const namings: Naming[] = mentions.filter(({ manufacturer }) => brand.isNamedBy(manufacturer));
  for (const found of occurrences(file, brand)) {
    if (!namings.some((known) => isSamePlace(found, known))) namings.push(found);
  }

  const without = sections.filter(({ number }) => !namings.some((n) => n.section === number));
  const uncertain = without.filter(
    ({ whole, firstPage, lastPage }) =>
      !whole || file.unreadablePages.some((page) => page >= firstPage && page <= lastPage),
  );
  const unknownIn = [...new Set(uncertain.map(({ number }) => number))];
  const notNamedIn = [...new Set(without.map(({ number }) => number))].filter(
    (number) => !unknownIn.includes(number),
  );
  return { name, namings: namings.sort((a, b) => a.page - b.page), notNamedIn, unknownIn };
}
