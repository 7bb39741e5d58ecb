import type { SearchDefinition } from '@leads/contract/saved-searches/definition';
import { useBrands } from '../../api/brands';
import { useUser } from '../../api/session';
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

/** A search in words: its `filters` ("Bidding · Texas", or nothing), and the `whole` in one line. */
export function useDescription(search: SearchDefinition): { filters: string; whole: string } {
  const summaries = summariseFilters(toState(search), useUser().units, useBrands().data?.items);
  const filters = joinFacts(...summaries.map(({ label }) => label));
  return { filters, whole: joinFacts(search.query, filters) || capitalised(nouns[search.kind][1]) };
}
