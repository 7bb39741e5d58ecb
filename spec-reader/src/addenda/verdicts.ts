import type { MentionStanding } from '@leads/contract/reading/reading';
import type { Passage } from '../manufacturers/passages';
import { sentenceAt } from '../outline/sentences';
import {
  ADDS,
  ANSWER,
  ANSWERS_NO,
  APPROVED,
  ASKS_LEAVE,
  ASSENTS,
  CONFIRMS_REFUSAL,
  OTHERS_REFUSED,
  QUESTION,
  REMOVES,
  REWRITES,
} from '../wording/addenda';
import { REFUSED } from '../wording/manufacturers';
import { everywhere, lastMatch } from '../wording/pattern';

export type Verdict = Extract<MentionStanding, 'approved' | 'rejected'>;

const MAX_PASSAGES_TO_ANSWER = 8;

/** What a text rules. "Delete paragraph B and add:" goes by its last word on the matter. */
export function verdictIn(whole: string): Verdict | undefined {
  const text = whole.replace(everywhere(OTHERS_REFUSED), ' ');
  const [removal = -1, addition = -1] = [REMOVES, ADDS].map(
    (words) => lastMatch(words, text)?.index,
  );
  if (REFUSED.test(text)) return 'rejected';
  if (removal > addition) return REWRITES.test(text.slice(removal)) ? 'approved' : 'rejected';
  return addition >= 0 || APPROVED.test(text) ? 'approved' : undefined;
}

export function isAnswer({ text }: Passage): boolean {
  return ANSWER.test(text);
}

export function isQuestion({ text }: Passage): boolean {
  return QUESTION.test(text) && !ANSWER.test(text);
}

/** A question decides nothing: its answer does, later in its paragraph or perhaps a page on. */
export function answerTo(passages: Passage[], at: number): Verdict | undefined {
  const [question, ...following] = passages.slice(at, at + 1 + MAX_PASSAGES_TO_ANSWER);
  if (!question || !isQuestion(question)) return undefined;
  const inline = /\? (?=(?:A|Answer|Response):|Yes\b|No\b)(.*)/.exec(question.text)?.[1];
  const next = following.find((passage) => isAnswer(passage) || isQuestion(passage));
  const reply = inline ?? (next && isAnswer(next) ? next : following[0])?.text ?? '?';
  const { text } = sentenceAt(reply.replace(ANSWER, ''), 0);
  if (text.endsWith('?') || !ASKS_LEAVE.test(`${question.text} ${text}`)) return undefined;
  if (ANSWERS_NO.test(text) || REFUSED.test(text)) return 'rejected';
  if (CONFIRMS_REFUSAL.test(question.text) && ASSENTS.test(text)) return 'rejected';
  return APPROVED.test(text) ? 'approved' : undefined;
}
