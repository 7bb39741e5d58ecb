import type { TargetType } from '@leads/contract/catalogue/vocabulary';
import type { SearchFilters, SearchSort } from '@leads/contract/search/request';
import type { Search } from '../../api/search';

/** A whole search, as plain JSON. It keeps the filters of both kinds, so switching loses none. */
export interface SearchState {
  kind: TargetType;
  query: string;
  filters: SearchFilters;
  /** The typed place that `filters.near` came from. */
  placeName?: string;
  sort?: SearchSort;
}

export const nouns = {
  project: ['project', 'projects'],
  company: ['company', 'companies'],
} as const;

export const sortLabels: Record<SearchSort, string> = {
  distance: 'Nearest',
  updated: 'Recently updated',
  bidDate: 'Soonest bid',
  value: 'Highest value',
};

/** The filters that apply to the kind. */
export function activeFilters({ kind, filters }: SearchState): SearchFilters {
  const { companyType, ...forProjects } = filters;
  const { buildingType, region, near, radiusMeters } = filters;
  return kind === 'project'
    ? forProjects
    : { companyType, buildingType, region, near, radiusMeters };
}

/** The orders that make sense for a search, its default first. */
export function sortChoices({ kind, filters }: SearchState): SearchSort[] {
  const choices: SearchSort[] = kind === 'project' ? ['updated', 'bidDate', 'value'] : ['updated'];
  return filters.near ? ['distance', ...choices] : choices;
}

export function activeSort(state: SearchState): SearchSort {
  const choices = sortChoices(state);
  return choices.find((choice) => choice === state.sort) ?? choices[0] ?? 'updated';
}

export function toSearch(state: SearchState): Search {
  const { kind, query } = state;
  return { kind, query: query.trim(), filters: activeFilters(state), sort: activeSort(state) };
}
