import { brandMatcher, wordsOf, type BrandMatcher } from '@leads/contract/reading/brand-match';
import { brandTraces, type WordedText } from '@leads/contract/reading/brand-traces';
import type { Mention, MentionStanding, Reading, Section } from '@leads/contract/reading/reading';
import {
  covers,
  hasUnreadablePage,
  lineAt,
  pagesBehind,
  sectionAt,
} from '@leads/contract/reading/sections';
import type { TextPage } from '@leads/spec-reader/lines/text-page';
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

type WordedPage = TextPage & WordedText;

function worded(page: TextPage): WordedPage {
  const text = page.lines.map((line) => line.text).join('\n');
  return { ...page, text, words: wordsOf(text) };
}

function occurrences(pages: WordedPage[], sections: Section[], brand: BrandMatcher): Naming[] {
  return pages.flatMap(({ number: page, lines, text, words }) =>
    brand.findIn(text, words).map(({ start, end }): Naming => {
      const quoted = lines.slice(lineAt(text, start), lineAt(text, end) + 1);
      return {
        section: sectionAt(sections, page, quoted[0]?.index ?? 0)?.number ?? null,
        page,
        manufacturer: text.slice(start, end).replace(/\s/g, ' '),
        product: null,
        article: null,
        standing: 'mentioned',
        quote: quoted.flatMap((line) => line.text.split('\t')).join(' '),
      };
    }),
  );
}

function tracesIn(section: Section, name: string, all: WordedPage[], reading: Reading): Naming[] {
  const pages = all.filter(({ number }) => covers(section, number));
  const traces = brandTraces({ name, aliases: [] }, pages);
  const placed = reading.mentions.filter(
    (mention) => mention.section === section.number && traces.isNamedBy(mention.manufacturer),
  );
  return [
    ...placed.map((mention): Naming => ({ ...mention, standing: 'mentioned' })),
    ...occurrences(pages, reading.sections, traces),
  ];
}

function isSamePlace(a: Naming, b: Naming): boolean {
  return a.section === null ? a.page === b.page : a.section === b.section;
}

/** Where one brand stands in one file. */
export function answerFor(name: string, file: ReadFile): BrandAnswer {
  const { sections, mentions } = file.reading;
  const pages = file.pages.map(worded);
  const brand = brandMatcher({ name, aliases: [] });
  const namings: Naming[] = mentions.filter(({ manufacturer }) => brand.isNamedBy(manufacturer));
  const traces = sections.flatMap((section) => tracesIn(section, name, pages, file.reading));
  for (const found of [...occurrences(pages, sections, brand), ...traces]) {
    if (!namings.some((known) => isSamePlace(found, known))) namings.push(found);
  }

  const without = sections.filter((one) => {
    const behind = pagesBehind(one, sections, pages.length);
    return !namings.some(({ section, page }) => section === one.number || covers(behind, page));
  });
  const uncertain = without.filter(
    (one) => !one.whole || hasUnreadablePage(one, sections, file.unreadablePages),
  );
  const unknownIn = [...new Set(uncertain.map(({ number }) => number))];
  const notNamedIn = [...new Set(without.map(({ number }) => number))].filter(
    (number) => !unknownIn.includes(number),
  );
  return { name, namings: namings.sort((a, b) => a.page - b.page), notNamedIn, unknownIn };
}
