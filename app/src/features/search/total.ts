import type { TargetType } from '@leads/contract/catalogue/vocabulary';
import type { SearchResults } from '../../api/search';
import { formatCount, plural } from '../../ui/format/count';
import { nouns } from './search-state';

/** "1 company", "1,000+ projects". */
export function formatTotal(
  kind: TargetType,
  results: Pick<SearchResults, 'total' | 'totalIsCapped'>,
): string {
  const [one, many] = nouns[kind];
  const total = results.total ?? 0;
  return results.totalIsCapped ? `${formatCount(total)}+ ${many}` : plural(total, one, many);
}
