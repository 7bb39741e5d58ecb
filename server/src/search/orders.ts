import { calendarDate, instant, text } from '@leads/contract/api/fields';
import type { Point } from '@leads/contract/geography/distance';
import type { SearchRequest } from '@leads/contract/search/request';
import { subHours } from 'date-fns/subHours';
import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import { Refusal } from '../refusal';
import type { Condition } from './conditions';
import { distanceFrom } from './geography';

export interface SortKey {
  value: RawBuilder<unknown>;
  /** What a cursor may hold for it. */
  shape: z.ZodType;
}

/**
 * An order is a series of stretches, such as "bids to come, bids past, no bid date".
 * Each runs one way along one index, with the id as its last key.
 */
export interface Stretch {
  where?: Condition;
  keys: SortKey[];
  direction: 'asc' | 'desc';
  /** Set on the stretch that runs outward from this point, which no index holds. */
  centre?: Point;
}

const updatedAt: SortKey = { value: sql`updated_at`, shape: instant };
const bidDate: SortKey = { value: sql`bid_date`, shape: calendarDate };
const currency: SortKey = { value: sql`currency`, shape: text(3) };
const value: SortKey = { value: sql`coalesce(value_max, value_min)`, shape: z.number() };

function newestFirst(where?: Condition): Stretch {
  return { where, keys: [updatedAt], direction: 'desc' };
}

/** A bid counts as still to come until its day has ended in Hawaii. */
function earliestCurrentDate(now: Date): string {
  return subHours(now, 10).toISOString().slice(0, 10);
}

export function orderOf({ kind, sort, filters }: SearchRequest, now: Date): Stretch[] {
  const { near: centre, radiusMeters } = filters;
  const chosen = sort ?? (centre ? 'distance' : 'updated');

  if (chosen === 'distance') {
    if (!centre) throw new Refusal('invalid', 'Sorting by distance needs a centre');
    const keys = [{ value: distanceFrom(centre), shape: z.number().nonnegative() }];
    const outward: Stretch = { keys, direction: 'asc', centre };
    return radiusMeters ? [outward] : [outward, newestFirst(sql`lat is null`)];
  }
  if (chosen === 'bidDate' && kind === 'project') {
    const today = earliestCurrentDate(now);
    return [
      { where: sql`bid_date >= ${today}`, keys: [bidDate], direction: 'asc' },
      { where: sql`bid_date < ${today}`, keys: [bidDate], direction: 'desc' },
      newestFirst(sql`bid_date is null`),
    ];
  }
  if (chosen === 'value' && kind === 'project') {
    return [
      { where: sql`${value.value} is not null`, keys: [currency, value], direction: 'desc' },
      newestFirst(sql`${value.value} is null`),
    ];
  }
  return [newestFirst()];
}
