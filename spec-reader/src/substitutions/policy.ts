import type { SubstitutionPolicy } from '@leads/contract/reading/reading';
import type { Item } from '../outline/outline';
import { everywhere } from '../wording/pattern';
import { POLICIES, REFUSAL, TERM_DISCUSSED } from '../wording/substitutions';

/** Spares the tables the many paragraphs that cannot match them. */
const RELEVANT =
  /substit|equal|equivalent|comparable|alternat|limited to|sole|(?:other|available|approved) manufacturer/i;

/** Whether a section lets in makers that it does not name. */
export function policyOf(outline: Item[]): SubstitutionPolicy {
  const texts = outline
    .filter(({ text }) => RELEVANT.test(text))
    .map(({ text }) => text.replace(everywhere(TERM_DISCUSSED), ' '));
  const unrefused = texts.map((text) => text.replace(everywhere(REFUSAL), ' '));
  const [found] =
    POLICIES.find(([policy, wording]) =>
      (policy === 'allowed' ? unrefused : texts).some((text) => wording.test(text)),
    ) ?? [];
  return found ?? 'unstated';
}
