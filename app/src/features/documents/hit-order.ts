import type { HitPosition } from '../../../viewer/bridge';

/** The pages of a document that match, in order. */
type Matches = { page: number; matchCount: number }[];

export type Direction = 'next' | 'previous';

export function countHits(matches: Matches): number {
  return matches.reduce((sum, { matchCount }) => sum + matchCount, 0);
}

/** The 3 of "3 of 7". */
export function hitNumber(matches: Matches, { page, index }: HitPosition): number {
  return countHits(matches.filter((match) => match.page < page)) + index + 1;
}

/** The nearest hit on or beyond a page, going round at either end. */
export function hitFrom(
  matches: Matches,
  page: number,
  direction: Direction,
): HitPosition | undefined {
  if (direction === 'next') {
    const match = matches.find((candidate) => candidate.page >= page) ?? matches[0];
    return match && { page: match.page, index: 0 };
  }
  const match = matches.filter((candidate) => candidate.page <= page).at(-1) ?? matches.at(-1);
  return match && { page: match.page, index: match.matchCount - 1 };
}

export function hitBeside(
  matches: Matches,
  { page, index }: HitPosition,
  direction: Direction,
): HitPosition | undefined {
  const step = direction === 'next' ? 1 : -1;
  const onPage = matches.find((match) => match.page === page)?.matchCount ?? 0;
  const isOnSamePage = index + step >= 0 && index + step < onPage;
  return isOnSamePage ? { page, index: index + step } : hitFrom(matches, page + step, direction);
}
