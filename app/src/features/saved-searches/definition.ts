import type { Units } from '@leads/contract/accounts/account';
import type { SearchDefinition } from '@leads/contract/saved-searches/definition';
import { capitalised, joinFacts } from '../../ui/format/line';
import { summariseFilters } from '../search/filter-summary';
import { activeFilters, activeSort, nouns, type SearchState } from '../search/search-state';

export function toDefinition(state: SearchState): SearchDefinition {
  const { kind, query, nearMe, placeName } = state;
  const { near, ...filters } = activeFilters(state);
  const place = near && placeName ? { ...near, name: placeName } : null;
  return {
    kind,
    query: query.trim(),
    filters,
    near: nearMe ? 'me' : place,
    sort: activeSort(state),
  };
}

export function toState({ near, ...search }: SearchDefinition): SearchState {
  if (near === null) return search;
  if (near === 'me') return { ...search, nearMe: true };
  const { name, ...centre } = near;
  return { ...search, filters: { ...search.filters, near: centre }, placeName: name };
}

/** "Bidding · Texas", or nothing. */
export function describeFilters(search: SearchDefinition, units: Units): string {
  return joinFacts(...summariseFilters(toState(search), units).map(({ label }) => label));
}

/** The query and the filters in one line. */
export function describeSearch(search: SearchDefinition, units: Units): string {
  return (
    joinFacts(search.query, describeFilters(search, units)) || capitalised(nouns[search.kind][1])
  );
}
