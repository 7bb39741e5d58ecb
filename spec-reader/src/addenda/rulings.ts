import type { Mention, MentionStanding } from '@leads/contract/reading/reading';
import { acquaintanceOf, makerWithin } from '../manufacturers/acquaintance';
import { hasLegalSuffix } from '../manufacturers/evidence';
import { mentionOf, namingsIn } from '../manufacturers/mentions';
import type { Name } from '../manufacturers/names';
import { lineOf, passagesOf, type Passage } from '../manufacturers/passages';
import { withoutModel } from '../manufacturers/products';
import { standingOf } from '../manufacturers/standing';
import type { Item } from '../outline/outline';
import { sentenceAt, type Sentence } from '../outline/sentences';
import {
  ABOUT_MAKERS,
  ABOUT_OTHER_FIRMS,
  ADDS,
  APPROVED,
  COMPARED_WITH,
  ORDER,
  RECALLS_SPECIFIED,
  REMOVES,
  REPLACES,
  REWRITES,
} from '../wording/addenda';
import { pattern } from '../wording/pattern';
import { sectionConcerned } from './section-concerned';
import { isRuledOn } from './subjects';
import { answerTo, isAnswer, isQuestion, verdictIn, type Verdict } from './verdicts';

const IN_PLACE_OF = pattern`${REPLACES} (?:the |[\w -]{0,40}(?:manufacturer|design) from )?["“]?$`;
const BRINGS_IN = pattern`${REWRITES}|\band ${ADDS}`;

function verdictOn(name: Name, passage: Passage, sentence: Sentence): Verdict | undefined {
  const before = passage.text.slice(sentence.start, name.start);
  if (IN_PLACE_OF.test(before)) return 'rejected';
  if (REPLACES.test(before) && /\b(?:with|to) ["“]?$/.test(before)) return 'approved';
  const isRemoved = REMOVES.test(before) && verdictIn(before) === 'rejected';
  if (isRemoved && BRINGS_IN.test(sentence.text.slice(before.length))) return 'rejected';
  // One sentence may rule twice: "Delete Acme and add Zenith", "Acme is approved; Zenith is not".
  const [clause = ''] = sentence.text
    .slice(before.lastIndexOf(';') + 1)
    .split(/;|, (?:but|however)\b/, 1);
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

    // A table's row rules on the maker in the column for makers, and not on the one specified.
    const tabled = namings.get(passage)?.filter(({ standing }) => standing === 'listed') ?? [];

    return (tabled.length > 0 ? tabled.map(({ name }) => name) : names).flatMap((name) => {
      const sentence = sentenceAt(text, name.start);
      const placed = namings
        .get(passage)
        ?.find((naming) => naming.name.start >= name.start && naming.name.start < name.end);
      const isSubject =
        (isAboutMakers ||
          APPROVED.test(sentence.text) ||
          (hasLegalSuffix(name) && ADDS.test(sentence.text))) &&
        isRuledOn(name, passage, sentence);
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
      const answered = RECALLS_SPECIFIED.test(sentence.text) ? undefined : answer;
      const standing = isQuestion(passage) ? answered : ruled;
      if (!standing) return [];
      return mentionOf(naming, standing, sectionConcerned(sentence.text, passage.item, outline));
    });
  });
}
