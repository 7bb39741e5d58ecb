import type { SubstitutionPolicy } from '@leads/contract/reading/reading';
import type { Item } from '../outline/outline';
import { POLICIES } from '../wording/substitutions';

/** Spares the tables the many paragraphs that cannot match them. */
const RELEVANT = /substit|equal|equivalent|comparable|alternat|limited to|sole|manufacturer/i;

/** Whether a section lets in makers that it does not name. */
export function policyOf(outline: Item[]): SubstitutionPolicy {
  const texts = outline.map(({ text }) => text).filter((text) => RELEVANT.test(text));
  return (
    POLICIES.find(([, wording]) => texts.some((text) => wording.test(text)))?.[0] ?? 'unstated'
  );
}
