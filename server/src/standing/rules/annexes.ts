import { pagesBehind, type PageSpan } from '@leads/contract/reading/sections';
import type { Conformed, ConformedSection, Layered } from './conform';

/** Pages outside a section that may name its products. */
export interface Annex {
  document: Layered;
  extent: PageSpan;
}

const SCHEDULE = /\b(?:schedules?|legend|sets|selections?|(?:finish|material)\w* (?:key|list))\b/i;
const OF_EVERY_DIVISION = /\b(?:finish|colou?r|material)/i;

function isScheduleFor({ number }: ConformedSection, other: ConformedSection): boolean {
  const isRelated = other.number.startsWith(number.slice(0, 2));
  return (
    other.number !== number &&
    SCHEDULE.test(other.title) &&
    (isRelated || OF_EVERY_DIVISION.test(other.title))
  );
}

/** What is bound in behind a section, and the schedules that are sections of their own. */
export function annexesOf({ sections }: Conformed, section: ConformedSection): Annex[] {
  return [
    // The rest of an addendum is searched in any case.
    ...section.copies
      .filter(({ document }) => document.layer === 0)
      .map(({ document, extent }) => ({
        document,
        extent: pagesBehind(extent, document.sections, document.pageCount ?? 0),
      })),
    ...sections.filter((other) => isScheduleFor(section, other)).flatMap(({ copies }) => copies),
  ];
}
