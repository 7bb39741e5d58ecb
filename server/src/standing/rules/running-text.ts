import {
  brandMatcher,
  wordsOf,
  type BrandMatcher,
  type Word,
} from '@leads/contract/reading/brand-match';
import { lineAt, sectionAt } from '@leads/contract/reading/sections';
import type { Span } from '@leads/contract/text/phrase';
import {
  covers,
  sourceOf,
  type Conformed,
  type ConformedSection,
  type Copy,
  type Layered,
  type Naming,
} from './conform';
import type { PageText } from './dossier';

export interface PageRange {
  documentId: string;
  firstPage: number;
  lastPage: number;
}

/** Finds names that the reader did not place, once a page. */
export interface RunningText {
  inSection(section: ConformedSection, brand: BrandMatcher): Naming[];
  /** "Carlisle" alone, for Carlisle SynTec, unless the section also uses it as an ordinary word. */
  byFirstWord(section: ConformedSection, name: string): Naming[];
  /** In an addendum's own text, on drawings, and in documents that have no sections. */
  outsideSections(brand: BrandMatcher): Naming[];
}

interface Page extends PageText {
  words: Word[];
}

const QUOTE_CONTEXT = 100;

const hasLooseText = ({ layer, type, sections }: Layered): boolean =>
  layer > 0 || type === 'plan' || sections.length === 0;

/** The pages that `runningText` needs, to answer for these sections. */
export function pagesToScan({ documents }: Conformed, sections: ConformedSection[]): PageRange[] {
  const copies = sections.flatMap((section) => section.copies);
  return [
    ...documents
      .filter(hasLooseText)
      .map(({ id, pageCount }) => ({ documentId: id, firstPage: 1, lastPage: pageCount ?? 0 })),
    ...copies.map(({ document, extent: { firstPage, lastPage } }) => ({
      documentId: document.id,
      firstPage,
      lastPage,
    })),
  ];
}

function quoteAround(text: string, { start, end }: Span): string {
  const before = text.slice(Math.max(0, start - QUOTE_CONTEXT), start).replace(/^.*\n/s, '');
  const after = text.slice(end, end + QUOTE_CONTEXT).replace(/\n.*$/s, '');
  return (before + text.slice(start, end) + after).replace(/\s+/g, ' ').trim();
}

function find(
  brand: BrandMatcher,
  document: Layered,
  pages: Page[],
  section: string | null,
): Naming[] {
  return pages.flatMap(({ page, text, words }) => {
    const span = brand.findIn(text, words).find(({ start }) => {
      const holder = sectionAt(document.sections, page, lineAt(text, start));
      // An addendum's own text may end on the page where its first attachment starts.
      const isAbove = holder?.firstPage === page && lineAt(text, start) < holder.firstLine;
      return section === null ? !holder || isAbove : holder?.number === section;
    });
    if (!span) return [];
    return {
      ...sourceOf(document),
      layer: document.layer,
      section,
      page,
      standing: 'mentioned',
      printed: text.slice(span.start, span.end).replace(/\s+/g, ' '),
      product: null,
      article: null,
      quote: quoteAround(text, span),
    };
  });
}

export function runningText({ documents }: Conformed, texts: PageText[]): RunningText {
  const pages = texts.map((page) => ({ ...page, words: wordsOf(page.text) }));
  const pagesOf = ({ id }: Layered): Page[] => pages.filter(({ documentId }) => documentId === id);
  const pagesIn = ({ document, extent }: Copy): Page[] =>
    pagesOf(document).filter(({ page }) => covers(extent, page));
  const inSection: RunningText['inSection'] = ({ number, copies }, brand) =>
    copies.flatMap((copy) => find(brand, copy.document, pagesIn(copy), number));

  return {
    inSection,
    byFirstWord(section, name) {
      const [first, second] = wordsOf(name).map(({ folded }) => folded);
      if (!first || !second || !brandMatcher({ name, aliases: [] }).isNamedBy(first)) return [];
      const isOrdinary = section.copies
        .flatMap(pagesIn)
        .some(({ text, words }) =>
          words.some(({ folded, start }) => folded === first && text.startsWith(first, start)),
        );
      return isOrdinary ? [] : inSection(section, brandMatcher({ name: first, aliases: [] }));
    },
    outsideSections: (brand) =>
      documents
        .filter(hasLooseText)
        .flatMap((document) => find(brand, document, pagesOf(document), null)),
  };
}
