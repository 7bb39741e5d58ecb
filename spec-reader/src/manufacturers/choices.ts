import { CHOICE_ENDS, CHOICE_LINK, CHOICE_STARTS } from '../wording/cues';
import type { Candidate } from './candidates';
import { isPlausible } from './evidence';

function chainsOf(candidates: Candidate[], source: string): Candidate[][] {
  const chains: Candidate[][] = [];
  let end = 0;
  for (const candidate of candidates) {
    const chain = chains.at(-1);
    if (chain && CHOICE_LINK.test(source.slice(end, candidate.run.start))) chain.push(candidate);
    else chains.push([candidate]);
    end = candidate.run.end;
  }
  return chains;
}

/** `between` is the text from its first name to its last. */
function isVouchedFor(chain: Candidate[], between: string): boolean {
  const sure = chain.filter(({ isDistinct }) => isDistinct).length;
  const endsOpen = chain.length > 2 && /^,? or /i.test(chain.at(-1)?.after ?? '');
  if (endsOpen || /\b(?:or|and) $/i.test(between)) return sure > 0;
  // "Zorvex, Sureseal" is a maker and its product.
  return sure > 1 && (chain.length > 2 || /\d/.test(between));
}

function isChoice(chain: Candidate[], source: string): boolean {
  const [first, last] = [chain[0], chain.at(-1)];
  if (!first || !last || first === last) return false;
  return (
    isVouchedFor(chain, source.slice(first.run.end, last.run.start)) &&
    (CHOICE_STARTS.test(first.before) || (first.isDistinct && last.isDistinct)) &&
    CHOICE_ENDS.test(source.slice(last.run.end, last.run.end + 80))
  );
}

/** In "Summit 12, Zorvex or Orbit", one name that is surely a maker's vouches for the others. */
export function choicesAmong(candidates: Candidate[], source: string): Candidate[] {
  if (candidates.length < 2 || !candidates.some(({ isDistinct }) => isDistinct)) return [];
  return chainsOf(candidates, source)
    .filter((chain) => isChoice(chain, source))
    .flatMap((chain) => chain.filter(({ name }) => isPlausible(name)));
}
