import { subHours } from 'date-fns/subHours';

/** A deadline counts as still to come until its day has ended in Hawaii. */
export function earliestCurrentDate(now: Date): string {
  return subHours(now, 10).toISOString().slice(0, 10);
}
