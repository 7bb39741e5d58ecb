import type { Section } from './reading';

type Extent = Pick<Section, 'firstPage' | 'firstLine' | 'lastPage'>;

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
  const onPage = sections.filter(
    ({ firstPage, lastPage }) => firstPage <= page && page <= lastPage,
  );
  const begun = onPage.findLast(
    ({ firstPage, firstLine }) => firstPage < page || firstLine <= line,
  );
  return begun ?? onPage[0];
}

/** Counted from 0, for a place in a page's text. */
export function lineAt(text: string, offset: number): number {
  return text.slice(0, offset).split('\n').length - 1;
}
