import { z } from 'zod';
import { calendarDate } from '../api/fields';

/** A page of the PDF, from 1. */
const page = z.number();
/** Without spaces: "087100", "079513.13", or the older "08710". */
const sectionNumber = z.string();

export const substitutionPolicy = z.enum(['allowed', 'closed', 'unstated']);
export type SubstitutionPolicy = z.infer<typeof substitutionPolicy>;

export const section = z.object({
  number: sectionNumber,
  title: z.string(),
  firstPage: page,
  lastPage: page,
  /** Where it starts on its first page, counted from 0 in the order of the page's lines. */
  firstLine: z.number(),
  /** Where it ends on its last page, inclusive. */
  lastLine: z.number(),
  /** False for an excerpt, whose start or end is missing: a name absent from it proves nothing. */
  whole: z.boolean(),
  substitutions: substitutionPolicy,
});
export type Section = z.infer<typeof section>;

export const mentionStanding = z.enum(['basis_of_design', 'listed', 'approved', 'rejected']);
export type MentionStanding = z.infer<typeof mentionStanding>;

export const mention = z.object({
  /** The section that it stands in or, in an addendum's own text, the one that it concerns. */
  section: sectionNumber.nullable(),
  page,
  /** As printed, misspellings included. */
  manufacturer: z.string(),
  product: z.string().nullable(),
  /** The heading that it stands under, which says what the maker is named for. */
  article: z.string().nullable(),
  standing: mentionStanding,
  quote: z.string(),
});
export type Mention = z.infer<typeof mention>;

/** When requests for substitution close. */
export const deadline = z.object({
  page,
  section: sectionNumber.nullable(),
  /** Null when the anchor is `fixed`. */
  days: z.number().nullable(),
  unit: z.enum(['calendar', 'working']),
  anchor: z.enum(['before_bid', 'after_award', 'after_start', 'before_work', 'fixed']),
  /** Null unless the anchor is `fixed`. */
  date: calendarDate.nullable(),
  quote: z.string(),
});
export type Deadline = z.infer<typeof deadline>;

export const statedBidDate = z.object({ page, date: calendarDate, quote: z.string() });
export type StatedBidDate = z.infer<typeof statedBidDate>;

/** What one document says. Every list is in the document's order. */
export const reading = z.object({
  sections: z.array(section),
  mentions: z.array(mention),
  deadlines: z.array(deadline),
  /** The days on which it says that bids are due. A date that it replaces is left out. */
  bidDates: z.array(statedBidDate),
  /** Null unless the document is an addendum. */
  addendumNumber: z.number().nullable(),
});
export type Reading = z.infer<typeof reading>;
