import { z } from 'zod';
import { id } from '../api/fields';
import { documentQuery } from '../documents/routes';
import { standing } from '../standing/standing';

/** The ready-made views. */
export const opportunity = z.enum(['specified', 'competitor', 'unnamed']);
export type Opportunity = z.infer<typeof opportunity>;

export const opportunityLabels: Record<Opportunity, string> = {
  specified: "We're specified",
  competitor: "Competitor specified, we're not",
  unnamed: 'Our section, nobody named',
};

/** `unknown` is what most of the catalogue is, and no reason to look at a project. */
export const knownStanding = standing.exclude(['unknown']);

/** What a project's documents must say. All but the phrase must hold in one and the same section. */
export const documentFilters = z.strictObject({
  phrase: documentQuery.optional(),
  section: z
    .array(z.string().regex(/^\d{2,10}$/, 'Give the digits of a section number, or the first few'))
    .max(50)
    .optional(),
  /** Ids from the team's list. Without `standing`, the brand must be named. */
  brand: z.array(id).max(50).optional(),
  /** Without `brand`, that of the best placed of the team's own brands. */
  standing: z.array(knownStanding).max(20).optional(),
  opportunity: opportunity.optional(),
});
export type DocumentFilters = z.infer<typeof documentFilters>;

/** The filters look at where the team's brands stand, so every match has one of its sections. */
export function asksStanding({ brand, standing, opportunity }: DocumentFilters): boolean {
  return Boolean(opportunity) || Boolean(brand?.length) || Boolean(standing?.length);
}

export function asksDocuments(filters: DocumentFilters): boolean {
  return Boolean(filters.phrase) || Boolean(filters.section?.length) || asksStanding(filters);
}
