import { z } from 'zod';
import { calendarDate, id, instant } from '../api/fields';
import { relation } from '../brands/routes';
import { deadline, mentionStanding, substitutionPolicy } from '../reading/reading';

/** `not_named` is said only of a section that was read whole. Anything less is `unknown`. */
export const standing = z.enum([...mentionStanding.options, 'mentioned', 'not_named', 'unknown']);
export type Standing = z.infer<typeof standing>;

/** The standings under which a product may be bid. */
export const specifiedStandings = ['basis_of_design', 'listed', 'approved'] as const;

export function isSpecified(found: Standing): boolean {
  return specifiedStandings.some((one) => one === found);
}

/** Best first. `not_named` is last, so that it is said of a group only when it is true of all. */
export const standingOrder: Standing[] = [
  ...specifiedStandings,
  'mentioned',
  'rejected',
  'unknown',
  'not_named',
];

/** The page that proves an answer. */
export const source = z.object({ documentId: id, documentTitle: z.string(), page: z.number() });

export const evidence = source.extend({
  standing,
  /** The name as the document spells it. */
  printed: z.string(),
  product: z.string().nullable(),
  /** What it is named for. */
  article: z.string().nullable(),
  quote: z.string(),
});
export type Evidence = z.infer<typeof evidence>;

export const brandStanding = z.object({
  brandId: id,
  brand: z.string(),
  relation,
  /** Null when the brand is named outside any section, or the project has none of the team's. */
  section: z.string().nullable(),
  standing,
  /** The deciding page. For `not_named`, the start of the section. */
  documentId: id.nullable(),
  page: z.number().nullable(),
  /** Every place that names it, the deciding one first. */
  evidence: z.array(evidence),
  /** Set when a teammate overruled the reader, which found `found`. */
  correction: z.object({ by: z.string(), at: instant, found: standing }).nullable(),
});
export type BrandStanding = z.infer<typeof brandStanding>;

export const closing = deadline.extend({
  ...source.shape,
  /** Null when the rule counts from a day that is not known. */
  closesOn: calendarDate.nullable(),
  /** The day it had closed on before the bid moved. Only the architect can say if it reopened. */
  closedBeforeMove: z.object({ closesOn: calendarDate, bidDate: calendarDate }).nullable(),
});
export type Closing = z.infer<typeof closing>;

export const projectSection = source.extend({
  number: z.string(),
  /** Empty for a section that is known only from an addendum's reference to it. */
  title: z.string(),
  isOurs: z.boolean(),
  /** False for an excerpt, a section with an unreadable page, or while an addendum is unread. */
  isReadable: z.boolean(),
  substitutions: substitutionPolicy,
  /** The section's own rules and the project's general ones, earliest first. */
  closings: z.array(closing),
  manufacturers: z.array(evidence),
});
export type ProjectSection = z.infer<typeof projectSection>;

export const projectStanding = z.object({
  /** Empty only when the team has no brands. */
  items: z.array(brandStanding),
  sections: z.array(projectSection),
  /** The rules that belong to no product section, earliest first. */
  closings: z.array(closing),
  bidDate: calendarDate.nullable(),
  /** The last addendum to give a bid date gives another than the project's. */
  otherBidDate: source.extend({ date: calendarDate, quote: z.string() }).nullable(),
  /** Documents that are not read yet, or not whole. */
  unreadDocuments: z.array(z.object({ id, title: z.string() })),
});
export type ProjectStanding = z.infer<typeof projectStanding>;

/** What a row, a map card or a CSV says of a project: the team's section that matters most. */
export const standingSummary = z.object({
  section: z.string().nullable(),
  /** Null in a section where only competitors are looked for. */
  ours: z.object({ brand: z.string(), standing }).nullable(),
  /** The best placed of those that are specified. */
  competitor: z.object({ brand: z.string(), standing }).nullable(),
  closesOn: calendarDate.nullable(),
  /** Requests had closed before the bid moved, so they only may have reopened. */
  hadClosed: z.boolean(),
  /** The section allows no substitutions. */
  isClosed: z.boolean(),
});
export type StandingSummary = z.infer<typeof standingSummary>;
