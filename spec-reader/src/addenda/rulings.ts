import type { Mention, MentionStanding } from '@leads/contract/reading/reading';
import { acquaintanceOf, makerWithin } from '../manufacturers/acquaintance';
import { isDistinctive, isParentCompany, isPlace, isPlausible } from '../manufacturers/evidence';
import { mentionOf, namingsIn } from '../manufacturers/mentions';
import type { Name } from '../manufacturers/names';
import { lineOf, passagesOf, type Passage } from '../manufacturers/passages';
import { withoutModel } from '../manufacturers/products';
import { standingOf } from '../manufacturers/standing';
import type { Item } from '../outline/outline';
import { sentenceAt, type Sentence } from '../outline/sentences';
import { packed } from '../sections/section-number';
import {
  ABOUT_MAKERS,
  ABOUT_OTHER_FIRMS,
  ADDS,
  ANSWER,
  APPROVED,
  COMPARED_WITH,
  REMOVES,
  REPLACES,
} from '../wording/addenda';
import { MAKER_FOLLOWS } from '../wording/manufacturers';
import { pattern } from '../wording/pattern';
import { SECTION_NUMBER } from '../wording/sections';
import { answerTo, isAnswer, isQuestion, verdictIn, type Verdict } from './verdicts';

/** A bare five-digit number is as likely a postcode. */
const SECTION_REFERENCE = pattern`(?:\b(?:section|spec\w*\.?)\s|^|(?=\d\d ?\d\d ?\d\d))(${SECTION_NUMBER})`;
/** What stands before a name that is the object of a ruling, and after one that is its subject. */
const ORDER = pattern`(?:${ADDS}|${REMOVES}|${REPLACES}):? (?:the |manufacturer )?["“]?(?:\w{1,2}\. )?$`;
const PREDICATE = /^[^.;]{0,60}? (?:is|are|has been|have been|will be|shall be)\b/;
const IN_SERIES =
  /(?:[,:(–\t-]|\b(?:and|or|by|from|with|to|is|would|will|can|accept|approve|allow|use)) ?["“]?$/i;
const IN_PLACE_OF = pattern`${REPLACES} (?:the )?["“]?$`;

function sectionConcerned(passage: Passage, sentence: Sentence): string | null {
  const texts = [sentence.text, ...lineOf(passage).map(({ text }) => text)];
  const printed = texts.map((text) => SECTION_REFERENCE.exec(text)?.[1]).find(Boolean);
  return printed ? packed(printed) : null;
}

/** Whether a name stands where the maker that is ruled on would. */
function isRuledOn(name: Name, { text }: Passage, sentence: Sentence): boolean {
  if (!isPlausible(name) || isPlace(name, text) || isParentCompany(name, text)) return false;
  const before = text.slice(sentence.start, name.start).replace(ANSWER, '');
  const after = text.slice(name.end);
  const isFirst = /^(?:the )?$/i.test(before);
  if (isDistinctive(name))
    return (
      ORDER.test(before) || ((isFirst || IN_SERIES.test(before)) && !MAKER_FOLLOWS.test(after))
    );
  // "Add Room 104" and "Parking is allowed" have the form of rulings.
  if (ORDER.test(before)) return !/^ [A-Z]?\d/.test(after);
  return (
    isFirst &&
    (/^[.;,]?$/.test(after) || (PREDICATE.test(after) && ABOUT_MAKERS.test(sentence.text)))
  );
}

function verdictOn(name: Name, passage: Passage, sentence: Sentence): Verdict | undefined {
  const before = passage.text.slice(sentence.start, name.start);
  if (IN_PLACE_OF.test(before)) return 'rejected';
  if (REPLACES.test(before) && /\b(?:with|to) ["“]?$/.test(before)) return 'approved';
  // One sentence may rule twice: "Delete Acme and add Zenith", "Acme is approved; Zenith is not".
  const [clause = ''] = sentence.text.slice(before.lastIndexOf(';') + 1).split(/;|, but /, 1);
  const own = [ORDER.exec(before)?.[0] ?? '', clause, sentence.text];
  // An entry may be ruled on by the words after it, by a line under it, or by its lead-in.
  const isEntry = sentence.start === 0 && !isAnswer(passage);
  const around = isEntry ? [passage, ...passage.children, ...lineOf(passage.parent)] : [];
  return [...own, ...around.map(({ text }) => text)].map(verdictIn).find(Boolean);
}

/** The makers that an addendum's own text approves, refuses, removes or just names. */
export function rulingsIn(outline: Item[]): Mention[] {
  const passages = passagesOf(outline);
  const namings = namingsIn(passages, false);
  const acquaintance = acquaintanceOf(passages, []);

  return passages.flatMap((passage, at) => {
    const { text, names, parent } = passage;
    const answer = answerTo(passages, at);
    const isAboutMakers =
      answer !== undefined || lineOf(passage).some((lead) => ABOUT_MAKERS.test(lead.text));

    return names.flatMap((name) => {
      const sentence = sentenceAt(text, name.start);
      const placed = namings
        .get(passage)
        ?.find((naming) => naming.name.start >= name.start && naming.name.start < name.end);
      const isSubject =
        (isAboutMakers || APPROVED.test(sentence.text)) && isRuledOn(name, passage, sentence);
      if (COMPARED_WITH.test(text.slice(sentence.start, name.start))) return [];
      if ((!placed && !isSubject) || ABOUT_OTHER_FIRMS.test(`${parent?.text} ${sentence.text}`))
        return [];

      const naming = placed ?? {
        passage,
        name: withoutModel(makerWithin(name, text, acquaintance), text),
      };
      const stated = placed && standingOf(placed, namings);
      const verdict = verdictOn(naming.name, passage, sentence);
      const isBasis = stated === 'basis_of_design' && verdict !== 'rejected';
      const ruled: MentionStanding | undefined = isBasis ? stated : (verdict ?? stated);
      const standing = isQuestion(passage) ? answer : ruled;
      return standing ? mentionOf(naming, standing, sectionConcerned(passage, sentence)) : [];
    });
  });
}
