import { sentencesOf } from '../outline/sentences';
import {
  MAKERS_FOLLOW,
  MAKERS_LABEL,
  NOT_A_LIST_OF_MAKERS,
  SOMETHING_FOLLOWS,
  type Evidence,
} from '../wording/manufacturers';
import type { Passage } from './naming';

const MAX_HEADING_LENGTH = 80;

/** What stands before a paragraph's colon, or the whole of one that is only a heading. */
export function headingOf(text: string): string | undefined {
  const [heading = ''] = text.split(/:|\t| [-–] (?=.*[a-z])/, 1);
  const isSentence = /\b(?:shall|provide|furnish|is|are|must|will)\b|[a-z]{3}\. /i.test(heading);
  return heading.length > MAX_HEADING_LENGTH || isSentence
    ? undefined
    : heading.trim().replace(/\.$/, '');
}

export function isMakersLabel(label: string): boolean {
  return MAKERS_LABEL.test(label) && !NOT_A_LIST_OF_MAKERS.test(label);
}

function isOnlyHeading(text: string): boolean {
  return headingOf(text)?.length === text.trim().replace(/[:.]$/, '').length;
}

/** What the items under a passage must show to count as makers. Undefined where it leads no list. */
export function listUnder(passage: Passage): Evidence | undefined {
  const { text, item, parent } = passage;
  const heading = headingOf(text) ?? '';
  if (
    NOT_A_LIST_OF_MAKERS.test(heading) ||
    (item.part !== 2 && /^products?$/i.test(heading) && !MAKERS_FOLLOW.test(text))
  )
    return undefined;
  const last = sentencesOf(text).at(-1)?.text.trim() ?? '';
  const isOpen = isOnlyHeading(text) || last.endsWith(':') || /following|below/i.test(last);
  if (isMakersLabel(heading) && !(item.isArticle && /^products?$/i.test(heading)))
    return isOpen ? 'plausible' : 'distinctive';
  if (!isOpen) return undefined;
  if (MAKERS_FOLLOW.test(last) && !/^submit/i.test(last)) return 'plausible';
  // "Hinges:" between a Manufacturers heading and its names.
  if (parent && isOnlyHeading(text) && listUnder(parent) === 'plausible')
    return text.trim().endsWith(':') ? 'plausible' : 'distinctive';
  return item.part !== 1 &&
    item.part !== 3 &&
    SOMETHING_FOLLOWS.test(last) &&
    /\b(?:provide|one of|equal)\b/i.test(last)
    ? 'distinctive'
    : undefined;
}
