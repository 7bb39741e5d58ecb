import type { TargetType } from '@leads/contract/catalogue/vocabulary';
import type { SearchFilters } from '@leads/contract/search/request';
import { allOf, recordCondition, type Condition } from './conditions';
import { documentCondition } from './document-conditions';

/** Whose brands a search is about, and when it is made. */
export interface Standpoint {
  teamId: string;
  now: Date;
}

export function filterCondition(
  kind: TargetType,
  filters: SearchFilters,
  { teamId, now }: Standpoint,
): Condition {
  return allOf(
    recordCondition(kind, filters, now),
    kind === 'project' ? documentCondition(filters, teamId) : undefined,
  );
}
