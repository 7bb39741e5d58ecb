import { z } from 'zod';

/** Text that Postgres can store: it refuses NUL, and half a surrogate pair in JSON. */
export function text(maxCharacters: number): z.ZodString {
  return z
    .string()
    .max(maxCharacters, `Must be at most ${maxCharacters.toLocaleString('en-US')} characters`)
    .refine(
      (value) => !/[\0\p{Surrogate}]/u.test(value),
      'Must not contain unprintable characters',
    );
}

export const id = text(200).min(1);
export const idParams = z.object({ id });

/** A day with no time zone, "2027-03-23". It stays a string from intake to screen. */
export const calendarDate = z.iso
  .date()
  .refine((date) => !date.startsWith('0000'), 'There is no year 0');

/** ISO 8601 allows years, offsets and fractions that Postgres does not. */
export const instant = z.iso.datetime({ offset: true }).refine((time) => {
  const year = new Date(time).getUTCFullYear();
  return year >= 1000 && year <= 9999 && /:\d\d(\.\d{1,9})?(Z|[+-](0\d|1[0-5]):\d\d)$/.test(time);
}, 'Must be a time like 2027-03-23T14:00:00Z');

/** A local time of day, "14:00". */
export const clockTime = z.iso.time({ precision: -1 });

export const cursor = text(500);
