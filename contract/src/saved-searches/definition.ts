import { z } from 'zod';
import { text } from '../api/fields';
import { targetType } from '../catalogue/vocabulary';
import { point } from '../geography/distance';
import { limits } from '../limits';
import { filterFields, searchSort } from '../search/request';

/** A search as it is stored. The device's position has no place in it: that is just "me". */
export const searchDefinition = z.strictObject({
  kind: targetType,
  query: text(limits.queryCharacters),
  filters: filterFields.omit({ near: true }),
  near: z.union([z.literal('me'), point.extend({ name: text(300).min(1) })]).nullable(),
  sort: searchSort.optional(),
});
export type SearchDefinition = z.infer<typeof searchDefinition>;

export const ALERT_NEEDS_PLACE_MESSAGE =
  'An alert needs a typed place, because your location is never stored';

/** Keys in order, lists as sorted sets, and nothing that says nothing. */
function canonical(value: unknown): unknown {
  if (Array.isArray(value)) return value.length > 0 ? [...new Set(value)].sort() : undefined;
  if (value === null || value === false) return undefined;
  if (typeof value !== 'object') return value;
  return Object.entries(value)
    .map(([key, field]) => [key, canonical(field)] as const)
    .filter(([, field]) => field !== undefined)
    .sort(([a], [b]) => (a < b ? -1 : 1));
}

const wordsOf = (text = ''): string => text.trim().replace(/\s+/g, ' ').toLowerCase();

/** The same for searches that differ only in case, spacing, sort or the order of filter values. */
export function searchFingerprint({ kind, query, filters, near }: SearchDefinition): string {
  const centre = near && near !== 'me' ? [near.lat, near.lon] : near;
  const phrase = wordsOf(filters.phrase) || undefined;
  return JSON.stringify([kind, wordsOf(query), centre, canonical({ ...filters, phrase })]);
}
