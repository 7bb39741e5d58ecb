import { isDistinctive, isParentCompany, isPlace, isPlausible } from '../manufacturers/evidence';
import type { Name } from '../manufacturers/names';
import { lineOf, type Passage } from '../manufacturers/passages';
import type { Sentence } from '../outline/sentences';
import {
  ABOUT_MAKERS,
  ABOUT_THEIR_LIST,
  ANSWER,
  BEFORE_SUBJECT,
  LISTS_RULINGS,
  ORDER,
  PREDICATE,
  REQUEST_BY,
  RULING_FOLLOWS,
} from '../wording/addenda';
import { MAKER_FOLLOWS } from '../wording/manufacturers';

/** In "08 71 00 - Door Hardware: Summit, Orbit", what leads to the makers, and what follows each. */
const BEFORE_ENTRY = /[a-z)](?::\s| [-–] |\t)(?:[^,;:\t\d]{2,30}[,;] )*$/i;
const AFTER_ENTRY = /^(?:\.?$|[,;] [A-Z]| [A-Z\d]{2})/;

function isInListOfRulings({ parent }: Passage, before: string, after: string): boolean {
  return (
    BEFORE_ENTRY.test(before) &&
    AFTER_ENTRY.test(after) &&
    lineOf(parent).some(({ text }) => LISTS_RULINGS.test(text))
  );
}

/** Whether a name stands where the maker that is ruled on would. */
export function isRuledOn(name: Name, passage: Passage, sentence: Sentence): boolean {
  const { text } = passage;
  if (!isPlausible(name) || isPlace(name, text) || isParentCompany(name, text)) return false;
  const before = text.slice(sentence.start, name.start).replace(ANSWER, '');
  const after = text.slice(name.end);
  const isFirst = /^(?:the )?$/i.test(before);
  const isSubject = isFirst || BEFORE_SUBJECT.test(before);
  if (REQUEST_BY.test(before) || isInListOfRulings(passage, before, after)) return true;
  if (isDistinctive(name)) return ORDER.test(before) || (isSubject && !MAKER_FOLLOWS.test(after));
  // "Add Room 104" and "Parking is allowed" have the form of rulings.
  if (ORDER.test(before))
    return (
      !/^ [A-Z]?\d/.test(after) && lineOf(passage).some((lead) => ABOUT_THEIR_LIST.test(lead.text))
    );
  if (isSubject && RULING_FOLLOWS.test(after)) return true;
  return (
    isFirst &&
    (/^[.;,]?$/.test(after) || (PREDICATE.test(after) && ABOUT_MAKERS.test(sentence.text)))
  );
}
