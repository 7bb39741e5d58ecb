import { z } from 'zod';
import { companySummary, projectSummary } from '../catalogue/records';
import { standingSummary } from '../standing/standing';

/** `standing` is left out where the documents say nothing of the team's brands or sections. */
export const projectLead = projectSummary.extend({ standing: standingSummary.optional() });
export type ProjectLead = z.infer<typeof projectLead>;

/** A project or a company as one team sees it in a list. */
export const lead = z.discriminatedUnion('kind', [projectLead, companySummary]);
export type Lead = z.infer<typeof lead>;
