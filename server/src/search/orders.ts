import { calendarDate, instant, text } from '@leads/contract/api/fields';
import type { Point } from '@leads/contract/geography/distance';
import { asksStanding } from '@leads/contract/search/document-filters';
import type { SearchFilters, SearchRequest } from '@leads/contract/search/request';
import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import { Refusal } from '../refusal';
import type { Condition } from './conditions';
import { sectionCondition } from './document-conditions';
import { distanceFrom } from './geography';
import { leadingSections } from './leading-sections';
import type { Standpoint } from './matching';
import { earliestCurrentDate } from './today';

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
  /** An index holds each stage's projects in this order. */
  isIndexedByStage?: boolean;
  /** Set on the stretch that runs outward from this point, which no index holds. */
  centre?: Point;
  /** Read in place of the table, when the keys are not its own columns. */
  source?: RawBuilder<unknown>;
}

const updatedAt: SortKey = { value: sql`updated_at`, shape: instant };
const bidDate: SortKey = { value: sql`bid_date`, shape: calendarDate };
const deadline: SortKey = { value: sql`deadline`, shape: calendarDate };
const currency: SortKey = { value: sql`currency`, shape: text(3) };
const value: SortKey = { value: sql`coalesce(value_max, value_min)`, shape: z.number() };

export function newestFirst(where?: Condition): Stretch {
  return { where, keys: [updatedAt], direction: 'desc', isIndexedByStage: true };
}

function byDeadline(filters: SearchFilters, { teamId, now }: Standpoint): Stretch[] {
  if (!asksStanding(filters)) {
    throw new Refusal('invalid', 'Sorting by deadline needs a view, a brand or a standing');
  }
  const source = leadingSections(sql`projects.*`, sectionCondition(filters, teamId), now);
  const stretches: Stretch[] = [
    { where: sql`not is_over and deadline is not null`, keys: [deadline], direction: 'asc' },
    newestFirst(sql`not is_over and deadline is null`),
    { where: sql`is_over and deadline is not null`, keys: [deadline], direction: 'desc' },
    newestFirst(sql`is_over and deadline is null`),
  ];
  return stretches.map((stretch) => ({ ...stretch, source }));
}

export function orderOf({ kind, sort, filters }: SearchRequest, standpoint: Standpoint): Stretch[] {
  const { near: centre, radiusMeters } = filters;
  const isView = kind === 'project' && filters.opportunity;
  const chosen = sort ?? (isView ? 'deadline' : centre ? 'distance' : 'updated');

  if (chosen === 'deadline' && kind === 'project') return byDeadline(filters, standpoint);
  if (chosen === 'distance') {
    if (!centre) throw new Refusal('invalid', 'Sorting by distance needs a centre');
    const keys = [{ value: distanceFrom(centre), shape: z.number().nonnegative() }];
    const outward: Stretch = { keys, direction: 'asc', centre };
    return radiusMeters ? [outward] : [outward, newestFirst(sql`lat is null`)];
  }
  if (chosen === 'bidDate' && kind === 'project') {
    const today = earliestCurrentDate(standpoint.now);
    return [
      {
        where: sql`bid_date >= ${today}`,
        keys: [bidDate],
        direction: 'asc',
        isIndexedByStage: true,
      },
      {
        where: sql`bid_date < ${today}`,
        keys: [bidDate],
        direction: 'desc',
        isIndexedByStage: true,
      },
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
