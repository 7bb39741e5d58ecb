import type { ColumnType } from 'kysely';

/** Read as an ISO string. Always written from the `Clock`, never by the database's `now()`. */
export type Instant = ColumnType<string, Date | string, Date | string>;

/** "2027-03-23". */
export type CalendarDate = string;

/** A literal from `search/tsvector.ts`. */
export type Tsvector = string;
