import type { MentionStanding } from '@leads/contract/reading/reading';
import { sentenceAt } from '../outline/sentences';
import {
  ALTERNATIVES,
  BASIS_OF_DESIGN,
  BASIS_OF_DESIGN_AFTER,
  EXCEPTED,
  REFUSED_AFTER,
  REFUSED_BEFORE,
} from '../wording/manufacturers';
import { lastMatch } from '../wording/pattern';
import { isOnlyHeading, type Naming, type Passage } from './passages';

/** The makers of each passage that names any, in order. */
export type Namings = ReadonlyMap<Passage, Naming[]>;

/** Whether the last thing that the text announces is the basis of design. */
function endsInBasis(text: string): boolean {
  const cue = lastMatch(BASIS_OF_DESIGN, text);
  if (!cue) return false;
  const since = text.slice(cue.index + cue[0].length);
  // In "Acme (basis of design), Zenith" it was said of the name before.
  return !ALTERNATIVES.test(since) && !/^\)(?!:)/.test(since);
}

function standingUnder(lead: Passage | undefined, namings: Namings): MentionStanding {
  // What stands under a named basis of design is an alternative to it.
  if (!lead || namings.has(lead)) return 'listed';
  const { text, heading, item } = lead;
  if (REFUSED_BEFORE.test(text)) return 'rejected';
  if (item.isArticle) return BASIS_OF_DESIGN.test(text) ? 'basis_of_design' : 'listed';
  if ((heading !== '' || /:\s*$|\bfollowing\b/.test(text)) && endsInBasis(text))
    return 'basis_of_design';
  // "Storefront:" between a Basis of Design heading and its maker.
  const isBetween = isOnlyHeading(lead) && !ALTERNATIVES.test(text) && !/manufacturers/i.test(text);
  return isBetween ? standingUnder(lead.parent, namings) : 'listed';
}

export function standingOf({ passage, name, standing }: Naming, namings: Namings): MentionStanding {
  if (standing) return standing;
  const { text, parent } = passage;
  const next = namings.get(passage)?.find((other) => other.name.start > name.start);
  const before = text.slice(sentenceAt(text, name.start).start, name.start);
  const after = text.slice(name.end, next?.name.start);
  const isRefused = REFUSED_AFTER.test(after) || REFUSED_BEFORE.test(before);
  if (isRefused && !EXCEPTED.test(before)) return 'rejected';
  if (endsInBasis(before) || BASIS_OF_DESIGN_AFTER.test(after)) return 'basis_of_design';
  return ALTERNATIVES.test(before) ? 'listed' : standingUnder(parent, namings);
}
