import {
  brandMatcher,
  wordsOf,
  type BrandMatcher,
  type BrandNames,
} from '@leads/contract/reading/brand-match';
import { brandTraces, type WordedText } from '@leads/contract/reading/brand-traces';
import { covers, lineAt, sectionAt } from '@leads/contract/reading/sections';
import type { Span } from '@leads/contract/text/phrase';
import { annexesOf, type Annex } from './annexes';
import {
  isOfBidding,
  sourceOf,
  type Conformed,
  type ConformedSection,
  type Layered,
  type Naming,
} from './conform';
import type { PageText } from './dossier';

export interface PageRange {
  documentId: string;
  firstPage: number;
  lastPage: number;
}

type Search<Where extends ConformedSection[] = [ConformedSection]> = (
  brand: BrandNames,
  ...where: Where
) => Naming[];

/** Finds names that the reader did not place, once a page. */
export interface RunningText {
  inSection: Search;
  /** What may stand for the brand there: "Carlisle" alone, for Carlisle SynTec. */
  tracesIn: Search;
  inAnnexes: Search;
  /** In an addendum's own text, on drawings, and in documents that have no sections. */
  outsideSections: Search<[]>;
}

type Page = PageText & WordedText;
/** Whether a line of a page is among those to look in. */
type LineTest = (page: number, line: number) => boolean;

const QUOTE_CONTEXT = 100;

export const asMentioned = (naming: Naming): Naming => ({ ...naming, standing: 'mentioned' });

const hasLooseText = ({ layer, type, sections }: Layered): boolean =>
  layer > 0 || type === 'plan' || sections.length === 0;

/** The pages that `runningText` needs, to answer for these sections. */
export function pagesToScan(project: Conformed, sections: ConformedSection[]): PageRange[] {
  const spans = sections.flatMap((section) => [...section.copies, ...annexesOf(project, section)]);
  return [
    ...project.documents
      .filter(hasLooseText)
      .map(({ id, pageCount }) => ({ documentId: id, firstPage: 1, lastPage: pageCount ?? 0 })),
    ...spans.map(({ document, extent: { firstPage, lastPage } }) => ({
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
  isSought: LineTest = () => true,
): Naming[] {
  return pages.flatMap(({ page, text, words }) => {
    const span = brand.findIn(text, words).find(({ start }) => isSought(page, lineAt(text, start)));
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

function linesIn({ sections }: Layered, number: string): LineTest {
  return (page, line) => sectionAt(sections, page, line)?.number === number;
}

function looseLines({ sections }: Layered): LineTest {
  return (page, line) => {
    const holder = sectionAt(sections, page, line);
    // An addendum's own text may end on the page where its first attachment starts.
    return !holder || isOfBidding(holder) || (holder.firstPage === page && line < holder.firstLine);
  };
}

/** Teams in one trade list the same brands, so most searches are asked for many times. */
function once<Where extends ConformedSection[]>(search: Search<Where>): Search<Where> {
  const answers = new Map<string, Naming[]>();
  return (brand, ...where) => {
    const key = JSON.stringify([brand.name, brand.aliases, where[0]?.number]);
    const answer = answers.get(key) ?? search(brand, ...where);
    answers.set(key, answer);
    return answer;
  };
}

export function runningText(project: Conformed, texts: PageText[]): RunningText {
  const pages = texts.map((page) => ({ ...page, words: wordsOf(page.text) }));
  const pagesOf = ({ id }: Layered): Page[] => pages.filter(({ documentId }) => documentId === id);
  const pagesIn = ({ document, extent }: Annex): Page[] =>
    pagesOf(document).filter(({ page }) => covers(extent, page));
  const findIn = ({ number, copies }: ConformedSection, matcher: BrandMatcher): Naming[] =>
    copies.flatMap((copy) =>
      find(matcher, copy.document, pagesIn(copy), number, linesIn(copy.document, number)),
    );

  return {
    inSection: once((brand, section) => findIn(section, brandMatcher(brand))),
    tracesIn: once((brand, section) => {
      const traces = brandTraces(brand, section.copies.flatMap(pagesIn));
      const placed = project.namings.filter(
        (one) =>
          (one.section ?? section.number) === section.number && traces.isNamedBy(one.printed),
      );
      return placed.length > 0 ? placed.map(asMentioned) : findIn(section, traces);
    }),
    inAnnexes: once((brand, section) =>
      annexesOf(project, section).flatMap((annex) =>
        find(brandMatcher(brand), annex.document, pagesIn(annex), section.number),
      ),
    ),
    outsideSections: once((brand) =>
      project.documents
        .filter(hasLooseText)
        .flatMap((one) => find(brandMatcher(brand), one, pagesOf(one), null, looseLines(one))),
    ),
  };
}
