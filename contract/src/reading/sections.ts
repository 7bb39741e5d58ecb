import type { Section } from './reading';

type Extent = Pick<Section, 'firstPage' | 'firstLine' | 'lastPage'>;
export type PageSpan = Pick<Section, 'firstPage' | 'lastPage'>;

/** Room for a schedule, and not for all of a soils report. */
const MAX_PAGES_BEHIND = 40;

export function covers({ firstPage, lastPage }: PageSpan, page: number): boolean {
  return firstPage <= page && page <= lastPage;
}

/** The pages between a section and the next, where its schedules and cut sheets are bound. */
export function pagesBehind({ lastPage }: PageSpan, all: PageSpan[], pageCount: number): PageSpan {
  const next = all.find((other) => other.lastPage > lastPage)?.firstPage ?? pageCount + 1;
  return { firstPage: lastPage + 1, lastPage: Math.min(next - 1, lastPage + MAX_PAGES_BEHIND) };
}

/** One just behind the section counts too, since it may be the section's last. */
export function hasUnreadablePage(section: PageSpan, all: PageSpan[], pages: number[]): boolean {
  const isBehind = (page: number): boolean =>
    page === section.lastPage + 1 && !all.some((other) => covers(other, page));
  return pages.some((page) => covers(section, page) || isBehind(page));
}

/** "07 55 00" and "07 95 13.13". The older five digits are written together. */
export function formatSectionNumber(number: string): string {
  return number.replace(/^(\d\d)(\d\d)(\d\d)(?!\d)/, '$1 $2 $3');
}

/** The section that holds a line. A page's header and footer go with the nearest one on it. */
export function sectionAt<S extends Extent>(
  sections: S[],
  page: number,
  line: number,
): S | undefined {
  const onPage = sections.filter((section) => covers(section, page));
  const begun = onPage.findLast(
    ({ firstPage, firstLine }) => firstPage < page || firstLine <= line,
  );
  return begun ?? onPage[0];
}

/** Counted from 0, for a place in a page's text. */
export function lineAt(text: string, offset: number): number {
  return text.slice(0, offset).split('\n').length - 1;
}
