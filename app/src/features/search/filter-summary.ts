import type { Units } from '@leads/contract/accounts/account';
import { formatValueRange } from '@leads/contract/catalogue/money';
import { stageLabels, tradeLabels } from '@leads/contract/catalogue/vocabulary';
import { formatDate } from '@leads/contract/dates/calendar';
import type { SearchFilters } from '@leads/contract/search/request';
import { regionNames } from '@leads/places/regions';
import { plural } from '../../ui/format/count';
import { formatDistance } from '../../ui/format/place';
import { today } from '../../ui/format/time';
import { activeFilters, type SearchState } from './search-state';

export interface FilterSummary {
  label: string;
  /** The same search, without this filter. */
  without: SearchState;
}

export function regionName(code: string): string {
  return regionNames[code] ?? code;
}

function bidLabel({ bidFrom, bidTo }: SearchFilters): string | undefined {
  const [from, to] = [bidFrom, bidTo].map((date) => date && formatDate(date, today()));
  if (from && to) return `Bids ${from} to ${to}`;
  return from ? `Bids from ${from}` : to && `Bids by ${to}`;
}

function valueLabel({ value }: SearchFilters): string | undefined {
  if (!value) return undefined;
  const { min = null, max = null, currency, includeUnknown } = value;
  const range = formatValueRange({ valueMin: min, valueMax: max, currency }) ?? currency;
  return includeUnknown ? `${range} or no value` : range;
}

/** Each active filter in words. */
export function summariseFilters(state: SearchState, units: Units): FilterSummary[] {
  const filters = activeFilters(state);
  const { near, radiusMeters, updatedWithinDays: days } = filters;

  function one(label: string | 0 | undefined, removed: SearchFilters): FilterSummary[] {
    if (!label) return [];
    return [{ label, without: { ...state, filters: { ...state.filters, ...removed } } }];
  }

  function each<Key extends 'stage' | 'companyType' | 'buildingType' | 'region'>(
    key: Key,
    labelOf: (value: NonNullable<SearchFilters[Key]>[number]) => string,
  ): FilterSummary[] {
    const values: NonNullable<SearchFilters[Key]>[number][] = [...new Set(filters[key] ?? [])];
    return values.flatMap((value) =>
      one(labelOf(value), { [key]: values.filter((other) => other !== value) }),
    );
  }

  const reach = radiusMeters ? `Within ${formatDistance(radiusMeters, units)} of` : 'Near';
  const place = state.nearMe ? 'me' : near && state.placeName;
  const anywhere = {
    ...state,
    nearMe: undefined,
    filters: { ...state.filters, near: undefined, radiusMeters: undefined },
  };
  return [
    ...(place ? [{ label: `${reach} ${place}`, without: anywhere }] : []),
    ...each('stage', (stage) => stageLabels[stage]),
    ...each('companyType', (type) => tradeLabels[type]),
    ...each('buildingType', (type) => type),
    ...each('region', regionName),
    ...one(valueLabel(filters), { value: undefined }),
    ...one(bidLabel(filters), { bidFrom: undefined, bidTo: undefined }),
    ...one(days && `Updated within ${plural(days, 'day')}`, { updatedWithinDays: undefined }),
  ];
}
