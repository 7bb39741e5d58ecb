import { z } from 'zod';
import { calendarDate, cursor, text } from '../api/fields';
import { companyType, currency, stage, targetType } from '../catalogue/vocabulary';
import { point } from '../geography/distance';
import { limits } from '../limits';
import { documentFilters } from './document-filters';

const amount = z.number().nonnegative();

/** Measured again, since a capital can be longer (ß, SS) and a stored search must parse again. */
const regionCode = text(2).toUpperCase().max(2);

/** Matches projects in this currency whose range overlaps it. A missing bound is open. */
export const valueFilter = z
  .strictObject({
    currency,
    min: amount.optional(),
    max: amount.optional(),
    includeUnknown: z.boolean().optional(),
  })
  .refine(({ min = 0, max = Infinity }) => min <= max, 'The minimum is above the maximum');

/** An empty list filters nothing, and a filter that does not apply to the kind is ignored. */
export const filterFields = documentFilters.extend({
  stage: z.array(stage).max(20).optional(),
  buildingType: z.array(text(200)).max(100).optional(),
  companyType: z.array(companyType).max(20).optional(),
  region: z.array(regionCode).max(100).optional(),
  value: valueFilter.optional(),
  bidFrom: calendarDate.optional(),
  bidTo: calendarDate.optional(),
  updatedWithinDays: z.int().min(1).max(3650).optional(),
  near: point.optional(),
  /** Inclusive. Without it, `near` only orders the results. */
  radiusMeters: z.number().positive().optional(),
});

export const searchFilters = filterFields
  .refine(({ near, radiusMeters }) => near || !radiusMeters, {
    path: ['radiusMeters'],
    message: 'A radius needs a centre',
  })
  .refine(({ bidFrom, bidTo }) => !bidFrom || !bidTo || bidFrom <= bidTo, {
    path: ['bidTo'],
    message: 'The last bid date is before the first',
  });
export type SearchFilters = z.infer<typeof searchFilters>;

/**
 * Nearest, newest, next to bid (then those past, latest first), or largest within each currency.
 * Projects without the position, date or value come last. By `deadline`, closed ones do.
 */
export const searchSort = z.enum(['distance', 'updated', 'bidDate', 'value', 'deadline']);
export type SearchSort = z.infer<typeof searchSort>;

export const searchRequest = z.object({
  kind: targetType.default('project'),
  query: text(limits.queryCharacters).default(''),
  filters: searchFilters.default({}),
  /** By default `deadline` in a ready-made view, `distance` with a centre, otherwise `updated`. */
  sort: searchSort.optional(),
  limit: z.int().min(1).max(1000).default(50),
  cursor: cursor.optional(),
  /** Rows come faster without their total. */
  withTotal: z.boolean().default(true),
});
export type SearchRequest = z.infer<typeof searchRequest>;
