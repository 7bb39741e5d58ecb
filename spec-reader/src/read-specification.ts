import type { Reading, Section } from '@leads/contract/reading/reading';
import type { TextPage } from './lines/text-page';

/** Raise it with any change to what the reader finds, so that stored readings are made again. */
export const READER_VERSION = 1;

const HEADING = /^SECTION\s(\d\d\s?\d\d\s?\d\d?(?:\.\d+)?)[\s\p{Pd}]*(\P{Ll}*)$/u;

/** What a document says, from all of its pages in order. */
export function readSpecification(pages: TextPage[]): Reading {
  const sections: Section[] = [];
  for (const { number: page, lines } of pages) {
    for (const { text, index } of lines) {
      const [, printed, title] = HEADING.exec(text) ?? [];
      const number = printed?.replace(/\s/g, '');
      const open = sections.at(-1);
      if (number && number !== open?.number) {
        sections.push({
          number,
          title: title || (lines[index + 1]?.text ?? ''),
          firstPage: page,
          lastPage: page,
          firstLine: index,
          lastLine: index,
          whole: false,
          substitutions: 'unstated',
        });
      } else if (open && !open.whole) {
        open.lastPage = page;
        open.lastLine = index;
        open.whole = text.startsWith('END OF SECTION');
      }
    }
  }
  return { sections, mentions: [], deadlines: [], bidDates: [], addendumNumber: null };
}
