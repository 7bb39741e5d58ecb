import { fold } from '@leads/contract/text/tokens';
import { digest } from './digest';

const LEGAL_SUFFIXES = new Set(
  'inc incorporated corp corporation co company ltd limited ltee llc llp lllp lp pllc plc pc pa ulc'.split(
    ' ',
  ),
);

/** One key for names that differ only in case, punctuation or legal suffix. */
export function firmKey(name: string): string {
  const words = fold(name.replace(/\b([a-z])\. (?=[a-z]\.)/gi, '$1'))
    .split(' ')
    .filter((word) => word !== 'and');
  while (words.length > 1 && LEGAL_SUFFIXES.has(words.at(-1) ?? '')) words.pop();
  // Without spaces, since "A.B. Smith", "A B Smith" and "A-B Smith" fold differently.
  return words.join('') || name;
}

/** Firms with one key are one company within a state or province. */
export function firmIdentity(matchKey: string, region: string | null): string {
  return `${matchKey}|${region ?? ''}`;
}

/** The id of a firm that a list names without giving it one. */
export function firmId(identity: string): string {
  return `firm-${digest(identity)}`;
}
