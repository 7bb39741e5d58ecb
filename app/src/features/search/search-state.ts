import type { TargetType } from '@leads/contract/catalogue/vocabulary';
import { documentQuery } from '@leads/contract/documents/routes';
import type { Point } from '@leads/contract/geography/distance';
import { asksStanding } from '@leads/contract/search/document-filters';
import type { SearchFilters, SearchSort } from '@leads/contract/search/request';
import type { Search } from '../../api/search';

/** A whole search, as plain JSON. It keeps the filters of both kinds, so switching loses none. */
export interface SearchState {
  kind: TargetType;
  query: string;
  filters: SearchFilters;
  /** The typed place that `filters.near` came from. */
  placeName?: string;
  /** Centred on the device, whose position is not part of the state: `filters.near` is unset. */
  nearMe?: true;
  sort?: SearchSort;
  view?: 'map';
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
  deadline: 'Next deadline',
};

/** The filters that apply to the kind. */
export function activeFilters({ kind, filters }: SearchState): SearchFilters {
  const { companyType, ...forProjects } = filters;
  const { buildingType, region, near, radiusMeters } = filters;
  return kind === 'project'
    ? forProjects
    : { companyType, buildingType, region, near, radiusMeters };
}

/** Nothing is typed and nothing is filtered. */
export function isBlank(state: SearchState): boolean {
  const isFiltered = Object.values(activeFilters(state)).flat().some(Boolean);
  return !state.query.trim() && !state.nearMe && !isFiltered;
}

export function hasCentre({ filters, nearMe }: SearchState): boolean {
  return !!(nearMe ?? filters.near);
}

/** The orders that make sense for a search, its default first. */
export function sortChoices(state: SearchState): SearchSort[] {
  const choices: SearchSort[] =
    state.kind === 'project' ? ['updated', 'bidDate', 'value'] : ['updated'];
  if (hasCentre(state)) choices.unshift('distance');
  const filters = activeFilters(state);
  if (filters.opportunity) return ['deadline', ...choices];
  return asksStanding(filters) ? [...choices, 'deadline'] : choices;
}

export function activeSort(state: SearchState): SearchSort {
  const choices = sortChoices(state);
  return choices.find((choice) => choice === state.sort) ?? choices[0] ?? 'updated';
}

/** The same search, with its typed words looked for inside documents instead. */
export function insideDocuments(state: SearchState): SearchState | undefined {
  const phrase = documentQuery.safeParse(state.query.replace(/^\s*["“]|["”]\s*$/g, '')).data;
  if (state.kind !== 'project' || state.filters.phrase || !phrase) return undefined;
  return { ...state, query: '', filters: { ...state.filters, phrase } };
}

/** A search near the device cannot be made without `here`. */
export function toSearch(state: SearchState, here?: Point): Search | undefined {
  const { kind, query, nearMe } = state;
  if (nearMe && !here) return undefined;
  const filters = { ...activeFilters(state), ...(nearMe && { near: here }) };
  return { kind, query: query.trim(), filters, sort: activeSort(state) };
}
