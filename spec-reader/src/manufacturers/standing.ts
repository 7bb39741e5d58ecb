import type { MentionStanding } from '@leads/contract/reading/reading';
import { sentencesOf } from '../outline/sentences';
import {
  ALTERNATIVES,
  BASIS_OF_DESIGN,
  BASIS_OF_DESIGN_AFTER,
  REFUSED,
  REFUSED_AFTER,
} from '../wording/manufacturers';
import { pattern } from '../wording/pattern';
import { headingOf } from './lead-ins';
import type { Naming, Passage } from './naming';

const REFUSED_LEAD = pattern`^(?:[\w ]{0,60} )?${REFUSED}(?: manufacturers?| products?)?:`;

/** Whether the last thing that the text announces is the basis of design. */
function endsInBasis(text: string): boolean {
  const cue = [...text.matchAll(new RegExp(BASIS_OF_DESIGN, 'gi'))].at(-1);
  return cue !== undefined && !ALTERNATIVES.test(text.slice(cue.index + cue[0].length));
}

function standingUnder(lead: Passage | undefined, naming: ReadonlySet<Passage>): MentionStanding {
  // What stands under a named basis of design is an alternative to it.
  if (!lead || naming.has(lead)) return 'listed';
  if (REFUSED_LEAD.test(lead.text)) return 'rejected';
  const isOpen = headingOf(lead.text) !== undefined || lead.text.trim().endsWith(':');
  const isBasis = lead.item.isArticle
    ? BASIS_OF_DESIGN.test(lead.text)
    : isOpen && endsInBasis(lead.text);
  return isBasis ? 'basis_of_design' : 'listed';
}

/** `naming` holds every passage of the section that names a maker. */
export function standingOf(
  { passage, name }: Naming,
  next: Naming | undefined,
  naming: ReadonlySet<Passage>,
): MentionStanding {
  const { text, parent } = passage;
  const sentence = sentencesOf(text).findLast(({ start }) => start <= name.start);
  const before = text.slice(sentence?.start, name.start);
  const after = text.slice(name.end, next?.passage === passage ? next.name.start : undefined);
  if (REFUSED_AFTER.test(after) || REFUSED_LEAD.test(before)) return 'rejected';
  if (endsInBasis(before) || BASIS_OF_DESIGN_AFTER.test(after)) return 'basis_of_design';
  return ALTERNATIVES.test(before) ? 'listed' : standingUnder(parent, naming);
}
