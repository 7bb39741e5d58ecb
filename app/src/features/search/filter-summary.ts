import type { Units } from '@leads/contract/accounts/account';
import type { Brand } from '@leads/contract/brands/routes';
import { formatValueRange } from '@leads/contract/catalogue/money';
import { stageLabels, tradeLabels } from '@leads/contract/catalogue/vocabulary';
import { calendarDateOf, formatDate } from '@leads/contract/dates/calendar';
import { opportunityLabels } from '@leads/contract/search/document-filters';
import type { SearchFilters } from '@leads/contract/search/request';
import { standingLabels } from '@leads/contract/standing/labels';
import { regionNames } from '@leads/places/regions';
import { plural } from '../../ui/format/count';
import { formatDistance } from '../../ui/format/place';
import { activeFilters, type SearchState } from './search-state';

export interface FilterSummary {
  label: string;
  /** The same search, without this filter. */
  without: SearchState;
}

type ListFilter =
  'stage' | 'companyType' | 'buildingType' | 'region' | 'section' | 'brand' | 'standing';

export function brandName(id: string, brands: Brand[] | undefined): string {
  if (!brands) return 'Brand';
  return brands.find((brand) => brand.id === id)?.name ?? "A brand not on your team's list";
}

/** "Division 07", "Section 07 5…", "Section 07 55 00". */
export function sectionLabel(prefix: string): string {
  if (prefix.length === 2) return `Division ${prefix}`;
  const pairs = prefix.slice(0, 6).replace(/\d\d(?=\d)/g, '$& ');
  return `Section ${pairs}${prefix.length < 6 ? '…' : prefix.slice(6).replace(/^\d/, '.$&')}`;
}

export function regionName(code: string): string {
  return regionNames[code] ?? code;
}

function bidLabel({ bidFrom, bidTo }: SearchFilters): string | undefined {
  const today = calendarDateOf(new Date());
  const [from, to] = [bidFrom, bidTo].map((date) => date && formatDate(date, today));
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
export function summariseFilters(
  state: SearchState,
  units: Units,
  brands?: Brand[],
): FilterSummary[] {
  const filters = activeFilters(state);
  const { near, radiusMeters, updatedWithinDays: days, opportunity, phrase } = filters;

  function one(label: string | 0 | undefined, removed: SearchFilters): FilterSummary[] {
    if (!label) return [];
    return [{ label, without: { ...state, filters: { ...state.filters, ...removed } } }];
  }

  function each<Key extends ListFilter>(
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
    ...one(opportunity && opportunityLabels[opportunity], { opportunity: undefined }),
    ...one(phrase && `Documents say “${phrase}”`, { phrase: undefined }),
    ...each('section', sectionLabel),
    ...each('brand', (id) => brandName(id, brands)),
    ...each('standing', (standing) => standingLabels[standing]),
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
