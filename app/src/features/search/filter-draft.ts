import { sectionPrefixOf } from '@leads/contract/brands/section-choice';
import type { Point } from '@leads/contract/geography/distance';
import { filterFields, searchFilters, type SearchFilters } from '@leads/contract/search/request';
import { formatCount } from '../../ui/format/count';
import { parseAmount } from './amount';
import type { SearchState } from './search-state';

/** The filters while they are being typed, when they need not be valid. */
export interface FilterDraft extends Omit<SearchFilters, 'value' | 'near'> {
  place: string;
  nearMe?: true;
  /** Typed, and not yet among `section`. */
  sectionText: string;
  min: string;
  max: string;
  currency?: string;
  includeUnknown?: boolean;
}

export type DraftErrors = Partial<
  Record<'min' | 'max' | 'bidFrom' | 'bidTo' | 'phrase' | 'section', string>
>;

const NOT_AN_AMOUNT = 'Enter an amount such as 500K or 4.2M';

/** The chosen sections and a typed one. Nothing, if that is not a number or the start of one. */
export function withTypedSection(chosen: string[], text: string): string[] | undefined {
  const section = [...new Set([...chosen, sectionPrefixOf(text) ?? ''])];
  return filterFields.shape.section.safeParse(section).data;
}

export function toDraft({
  filters,
  placeName,
  nearMe,
}: Pick<SearchState, 'filters' | 'placeName' | 'nearMe'>): FilterDraft {
  const { value, near, ...rest } = filters;
  return {
    ...rest,
    place: (near && placeName) ?? '',
    nearMe,
    sectionText: '',
    min: value?.min === undefined ? '' : formatCount(value.min),
    max: value?.max === undefined ? '' : formatCount(value.max),
    currency: value?.currency,
    includeUnknown: value?.includeUnknown,
  };
}

/** The filters that a draft stands for, or else what is wrong with it. */
export function readDraft(
  draft: FilterDraft & { currency: string; radiusMeters: number },
  centre: Point | undefined,
): { filters?: SearchFilters; errors: DraftErrors } {
  const { place, nearMe, min, max, currency, includeUnknown, radiusMeters, sectionText, ...rest } =
    draft;
  const sections = sectionText.trim() && {
    section: withTypedSection(rest.section ?? [], sectionText) ?? null,
  };
  const bounds = { min: parseAmount(min), max: parseAmount(max) };
  const hasValue = bounds.min !== undefined || bounds.max !== undefined;
  const { data, error } = searchFilters.safeParse({
    ...rest,
    ...sections,
    phrase: rest.phrase?.trim() || undefined,
    value: hasValue ? { currency, ...bounds, includeUnknown } : undefined,
    ...(centre && { near: { lat: centre.lat, lon: centre.lon }, radiusMeters }),
  });
  const errors: DraftErrors = {};
  for (const { path, message, code } of error?.issues ?? []) {
    const [field, bound] = path;
    if (bound === 'min' || bound === 'max') errors[bound] = NOT_AN_AMOUNT;
    else if (field === 'phrase') errors.phrase = message;
    else if (field === 'section') errors.section = 'Enter a section number, such as 07 55 00';
    else if (field === 'value') errors.min ??= message;
    else if (field === 'bidFrom' || field === 'bidTo') {
      errors[field] ??= code === 'custom' ? message : 'Enter a whole date';
    }
  }
  return { filters: data && nearMe ? { ...data, radiusMeters } : data, errors };
}
