import { sentencesOf } from '../outline/sentences';
import type { Evidence } from '../wording/cues';
import {
  MAKERS_FOLLOW,
  MAKERS_LABEL,
  NOT_A_LIST_OF_MAKERS,
  SOMETHING_FOLLOWS,
} from '../wording/manufacturers';
import { isOnlyHeading, type Passage } from './passages';

/** On its own it may head materials or definitions as well as makers. */
export const PRODUCTS_LABEL = /^products?$/i;

export function isMakersLabel(label: string): boolean {
  return MAKERS_LABEL.test(label) && !NOT_A_LIST_OF_MAKERS.test(label);
}

/** What the items under a passage must show to count as makers. Undefined where it leads no list. */
export function listUnder(passage: Passage): Evidence | undefined {
  const { text, heading, item, parent } = passage;
  if (NOT_A_LIST_OF_MAKERS.test(heading)) return undefined;
  const last = sentencesOf(text).at(-1)?.text.trim() ?? '';
  const isOpen = isOnlyHeading(passage) || /:$|following|below/i.test(last);
  if (isOpen && MAKERS_FOLLOW.test(last) && !/^submit/i.test(last)) return 'plausible';
  if (PRODUCTS_LABEL.test(heading) && (item.isArticle || item.part === 1)) return undefined;
  if (isMakersLabel(heading)) return isOpen ? 'plausible' : 'distinctive';
  // "Hinges:" between a Manufacturers heading and its names.
  if (parent && isOnlyHeading(passage) && listUnder(parent) === 'plausible')
    return last.endsWith(':') && parent.item.isArticle ? 'plausible' : 'distinctive';
  return isOpen && item.part !== 1 && SOMETHING_FOLLOWS.test(last) ? 'distinctive' : undefined;
}
