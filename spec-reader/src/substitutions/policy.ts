import type { SubstitutionPolicy } from '@leads/contract/reading/reading';
import type { Item } from '../outline/outline';
import { POLICIES, TERM_DISCUSSED } from '../wording/substitutions';

/** Spares the tables the many paragraphs that cannot match them. */
const RELEVANT = /substit|equal|equivalent|comparable|alternat|limited to|sole|manufacturer/i;

/** Whether a section lets in makers that it does not name. */
export function policyOf(outline: Item[]): SubstitutionPolicy {
  const texts = outline
    .filter(({ text }) => RELEVANT.test(text))
    .map(({ text }) => text.split(TERM_DISCUSSED).join(' '));
  return (
    POLICIES.find(([, wording]) => texts.some((text) => wording.test(text)))?.[0] ?? 'unstated'
  );
}
