import { sentencesOf } from '../outline/sentences';
import type { Evidence } from '../wording/cues';
import {
  MAKERS_FOLLOW,
  MAKERS_LABEL,
  NOT_A_LIST_OF_MAKERS,
  PROPERTY,
  SOMETHING_FOLLOWS,
} from '../wording/manufacturers';
import { isDistinctive, isPlausible } from './evidence';
import { isOnlyHeading, type Passage } from './passages';

/** On its own it may head materials or definitions as well as makers. */
export const PRODUCTS_LABEL = /^(?:products?|source)$/i;

export function isMakersLabel(label: string): boolean {
  return MAKERS_LABEL.test(label) && !NOT_A_LIST_OF_MAKERS.test(label);
}

/** "Silencers" and "Battery charger", where "Summit" may be a maker above its products. */
function isKindOfProduct({ heading, names }: Passage): boolean {
  const isCommonNoun = /^\w+s$| [a-z]+$/.test(heading) || !names.some(isPlausible);
  return isCommonNoun && !PROPERTY.test(heading) && !names.some(isDistinctive);
}

/** What the items under a passage must show to count as makers. Undefined where it leads no list. */
export function listUnder(passage: Passage): Evidence | undefined {
  const { text, heading, item, parent } = passage;
  if (NOT_A_LIST_OF_MAKERS.test(heading)) return undefined;
  const sentences = sentencesOf(text).map((sentence) => sentence.text.trim());
  const last = sentences.at(-1) ?? '';
  const isOpen = isOnlyHeading(passage) || /:$|following|below/i.test(last);
  if (isOpen && MAKERS_FOLLOW.test(last) && !/^submit/i.test(last)) return 'plausible';
  if (PRODUCTS_LABEL.test(heading) && (item.isArticle || item.part === 1)) return undefined;
  if (isMakersLabel(heading || (sentences[0] ?? '').slice(0, -1)))
    return isOpen || /\bthe following\b/i.test(sentences[0] ?? '') ? 'plausible' : 'distinctive';
  // "Hinges:" between a Manufacturers heading and its names.
  if (parent && isOnlyHeading(passage) && listUnder(parent) === 'plausible')
    return last.endsWith(':') && (parent.item.isArticle || isKindOfProduct(passage))
      ? 'plausible'
      : 'distinctive';
  if (parent?.item.isArticle && /manufacturers/i.test(text) && listUnder(parent))
    return 'distinctive';
  return isOpen && item.part !== 1 && SOMETHING_FOLLOWS.test(last) ? 'distinctive' : undefined;
}
