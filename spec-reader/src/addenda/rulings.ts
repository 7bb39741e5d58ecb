import type { Mention, MentionStanding } from '@leads/contract/reading/reading';
import { mentionOf, namingsIn } from '../manufacturers/mentions';
import {
  isCoined,
  isDistinctive,
  isFirm,
  isPlace,
  isPlausible,
  type Name,
} from '../manufacturers/names';
import {
  isParentCompany,
  passagesOf,
  withoutModel,
  type Naming,
  type Passage,
} from '../manufacturers/naming';
import { acquaintanceOf, makerWithin } from '../manufacturers/prose';
import { standingOf } from '../manufacturers/standing';
import type { Item } from '../outline/outline';
import { sentencesOf, type Sentence } from '../outline/sentences';
import { packed } from '../sections/section-number';
import {
  ABOUT_MAKERS,
  ABOUT_OTHER_FIRMS,
  ADDS,
  ANSWER,
  ANSWERS_NO,
  APPROVED,
  QUESTION,
  REMOVES,
  REPLACES,
} from '../wording/addenda';
import { REFUSED } from '../wording/manufacturers';
import { pattern } from '../wording/pattern';
import { SECTION_NUMBER } from '../wording/sections';

type Ruling = Extract<MentionStanding, 'approved' | 'rejected'>;

/** A bare five-digit number is as likely a postcode. */
const SECTION_REFERENCE = pattern`(?:\b(?:section|spec\w*\.?)\s|^|(?=\d\d ?\d\d ?\d\d))(${SECTION_NUMBER})`;
const MAX_PASSAGES_TO_ANSWER = 8;
const SUBJECT = /^(?:[^.;]{0,60}? )?(?:is|are|has been|have been|will be|shall be)\b|^ ?[-–:\t]/;
const OBJECT = pattern`(?:${ADDS}|${REMOVES}|${REPLACES}):? (?:the |manufacturer )?["“]?(?:\w{1,2}\. )?$`;
const IN_PLACE_OF = pattern`${REPLACES} (?:the )?["“]?$`;

function lineOf(passage: Passage | undefined): Passage[] {
  return passage ? [passage, ...lineOf(passage.parent)] : [];
}

/** What a text rules, going by its last word on the matter. */
function rulingIn(text: string): Ruling | undefined {
  if (REFUSED.test(text)) return 'rejected';
  const lastAt = (words: RegExp): number =>
    [...text.matchAll(new RegExp(words, 'gi'))].at(-1)?.index ?? -1;
  if (lastAt(REMOVES) > lastAt(ADDS)) return 'rejected';
  return APPROVED.test(text) || ADDS.test(text) ? 'approved' : undefined;
}

const isAnswer = ({ item }: Passage): boolean => ANSWER.test(item.rows[0].text);

/** A question decides nothing: its answer does, perhaps a page later. */
function answerTo(following: Passage[]): Ruling | undefined {
  const answer = following.find((passage) => isAnswer(passage) || QUESTION.test(passage.text));
  if (!answer || !isAnswer(answer)) return undefined;
  const [{ text } = { text: '' }] = sentencesOf(answer.text.replace(ANSWER, ''));
  if (ANSWERS_NO.test(text) || REFUSED.test(text)) return 'rejected';
  return APPROVED.test(text) ? 'approved' : undefined;
}

function sectionConcerned(passage: Passage, name: Name): string | null {
  const sentence = sentencesOf(passage.text).findLast(({ start }) => start <= name.start);
  const texts = [sentence?.text ?? '', ...lineOf(passage).map(({ text }) => text)];
  const printed = texts.map((text) => SECTION_REFERENCE.exec(text)?.[1]).find(Boolean);
  return printed ? packed(printed) : null;
}

/** Whether a name is one that a ruling is about. `isFirst` in its sentence. */
function isRuledOn(name: Name, text: string, isFirst: boolean): boolean {
  if (!isPlausible(name) || isPlace(name, text) || isParentCompany(name, text)) return false;
  const [before, after] = [
    text.slice(Math.max(name.start - 40, 0), name.start),
    text.slice(name.end, name.end + 90),
  ];
  if (OBJECT.test(before)) return true;
  if (isFirst && (/^[.;,]?$/.test(after) || (SUBJECT.test(after) && !/^ ?[-–:]/.test(after))))
    return true;
  const isInSeries =
    /(?:[,(–-]|\b(?:and|or|by|from|with|to|is|would|accept|approve|allow|use)) ?["“]?$/i.test(
      before,
    );
  return (
    (isFirst || isInSeries) && (isDistinctive(name) || (isFirm(name) && name.words.some(isCoined)))
  );
}

function rulingOn(name: Name, sentence: Sentence, passage: Passage): Ruling | undefined {
  const before = passage.text.slice(sentence.start, name.start);
  if (IN_PLACE_OF.test(before)) return 'rejected';
  if (REPLACES.test(before) && /\b(?:with|to) ["“]?$/.test(before)) return 'approved';
  // One sentence may rule twice: "Delete Acme and add Zenith", "Acme is approved; Zenith is not".
  const clause = sentence.text.slice(before.lastIndexOf(';') + 1).split(/;|, but /, 1)[0] ?? '';
  const texts = [OBJECT.exec(before)?.[0] ?? '', clause, sentence.text];
  const isEntry = sentence.start === 0 && !isAnswer(passage);
  const leads = isEntry ? lineOf(passage.parent).map(({ text }) => text) : [];
  return [...texts, ...leads].map(rulingIn).find(Boolean);
}

/** The makers that an addendum's own text approves, refuses, removes or just names. */
export function rulingsIn(outline: Item[]): Mention[] {
  const passages = passagesOf(outline);
  const named = new Map(passages.map((passage): [Passage, Naming[]] => [passage, []]));
  for (const naming of namingsIn(passages, false)) named.get(naming.passage)?.push(naming);
  const naming = new Set(passages.filter((passage) => named.get(passage)?.length));
  const acquaintance = acquaintanceOf(passages, []);

  return passages.flatMap((passage, at) => {
    const { text } = passage;
    const context = lineOf(passage)
      .map((lead) => lead.text)
      .join('\n');
    const isQuestion = QUESTION.test(text);
    const answer = isQuestion
      ? answerTo(passages.slice(at + 1, at + 1 + MAX_PASSAGES_TO_ANSWER))
      : undefined;
    const sure = named.get(passage) ?? [];

    return sentencesOf(text).flatMap((sentence) => {
      if (
        ABOUT_OTHER_FIRMS.test(sentence.text) ||
        ABOUT_OTHER_FIRMS.test(passage.parent?.text ?? '')
      )
        return [];
      const isWithin = ({ start }: Name): boolean =>
        start >= sentence.start && start < sentence.start + sentence.text.length;
      const isAboutMakers = ABOUT_MAKERS.test(context) || APPROVED.test(sentence.text) || answer;
      return passage.names.filter(isWithin).flatMap((whole) => {
        const found = sure.find(({ name }) => name.start >= whole.start && name.start < whole.end);
        const isFirst =
          text.slice(sentence.start, whole.start).replace(ANSWER, '').replace(/^the /i, '') === '';
        if (!found && !(isAboutMakers && isRuledOn(whole, text, isFirst))) return [];
        const subject = found ?? {
          passage,
          name: withoutModel(makerWithin(whole, text, acquaintance), text),
        };
        const stated = found && standingOf(found, sure[sure.indexOf(found) + 1], naming);
        const ruling = isQuestion ? answer : rulingOn(subject.name, sentence, passage);
        const standing =
          stated === 'basis_of_design' && ruling !== 'rejected'
            ? stated
            : (ruling ?? (isQuestion ? undefined : stated));
        return standing
          ? mentionOf(subject, standing, sectionConcerned(passage, subject.name))
          : [];
      });
    });
  });
}
