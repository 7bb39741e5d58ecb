import {
  filterFields,
  searchFilters,
  searchRequest,
  searchSort,
  type SearchFilters,
} from '@leads/contract/search/request';
import type { SearchState } from './search-state';

type Params = Record<string, string | string[] | undefined>;

// A building type may itself hold a comma.
function joinList(values: string[] | undefined): string | undefined {
  return values?.map((value) => value.replace(/[\\,]/g, '\\$&')).join(',') || undefined;
}

function splitList(text: string | undefined): string[] | undefined {
  return text?.match(/(?:\\.|[^\\,])+/gs)?.map((value) => value.replace(/\\(.)/gs, '$1'));
}

function toNumber(text: string | undefined): number | undefined {
  return text ? Number(text) : undefined;
}

/** Every key is present, so that setting these also clears what is no longer wanted. */
export function toParams(state: SearchState): Record<string, string | undefined> {
  const { value, ...filters } = state.filters;
  // A centre without a typed name would be the device's position, which never goes in a URL.
  const near = state.placeName && !state.nearMe ? filters.near : undefined;
  return {
    kind: state.kind === 'company' ? 'company' : undefined,
    q: state.query || undefined,
    work: filters.opportunity,
    says: filters.phrase,
    section: joinList(filters.section),
    brand: joinList(filters.brand),
    standing: joinList(filters.standing),
    stage: joinList(filters.stage),
    type: joinList(filters.buildingType),
    trade: joinList(filters.companyType),
    region: joinList(filters.region),
    currency: value?.currency,
    min: value?.min?.toString(),
    max: value?.max?.toString(),
    unvalued: value?.includeUnknown ? 'yes' : undefined,
    bidFrom: filters.bidFrom,
    bidTo: filters.bidTo,
    updated: filters.updatedWithinDays?.toString(),
    place: near && state.placeName,
    near: state.nearMe ? 'me' : near && `${near.lat},${near.lon}`,
    radius: (state.nearMe ?? near) && filters.radiusMeters?.toString(),
    sort: state.sort,
    view: state.view,
  };
}

/** Anyone can edit a URL, so each part that is not valid is left out and the rest still works. */
export function parseParams(params: Params): SearchState {
  const get = (key: string): string | undefined => [params[key]].flat()[0] || undefined;
  const [lat, lon] = get('near')?.split(',').map(toNumber) ?? [];
  const parts: [keyof SearchFilters, unknown][] = [
    ['opportunity', get('work')],
    ['phrase', get('says')],
    ['section', splitList(get('section'))],
    ['brand', splitList(get('brand'))],
    ['standing', splitList(get('standing'))],
    ['stage', splitList(get('stage'))],
    ['buildingType', splitList(get('type'))],
    ['companyType', splitList(get('trade'))],
    ['region', splitList(get('region'))],
    [
      'value',
      (get('min') ?? get('max')) && {
        currency: get('currency') ?? 'USD',
        min: toNumber(get('min')),
        max: toNumber(get('max')),
        includeUnknown: get('unvalued') === 'yes' || undefined,
      },
    ],
    ['bidFrom', get('bidFrom')],
    ['bidTo', get('bidTo')],
    ['updatedWithinDays', toNumber(get('updated'))],
    ['near', get('place') && { lat, lon }],
    ['radiusMeters', toNumber(get('radius'))],
  ];
  let filters: SearchFilters = {};
  for (const [key, part] of parts) {
    if (part) filters = searchFilters.safeParse({ ...filters, [key]: part }).data ?? filters;
  }
  const nearMe = get('near') === 'me' || undefined;
  if (nearMe)
    filters.radiusMeters = filterFields.shape.radiusMeters.safeParse(toNumber(get('radius'))).data;
  return {
    kind: get('kind') === 'company' ? 'company' : 'project',
    query: searchRequest.shape.query.safeParse(get('q')).data ?? '',
    filters,
    placeName: filters.near && get('place'),
    nearMe,
    sort: searchSort.safeParse(get('sort')).data,
    view: get('view') === 'map' ? 'map' : undefined,
  };
}
