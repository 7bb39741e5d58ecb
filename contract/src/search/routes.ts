import { z } from 'zod';
import { route } from '../api/route';
import { companySummary } from '../catalogue/records';
import { documentHit } from '../documents/routes';
import { projectLead } from './lead';
import { searchRequest } from './request';

/** Null unless the search has a centre. */
const distance = { distanceMeters: z.number().nullable() };

const phraseEvidence = documentHit.extend({ documentTitle: z.string() });
export type PhraseEvidence = z.infer<typeof phraseEvidence>;

export const searchItem = z.discriminatedUnion('kind', [
  projectLead.extend({ ...distance, evidence: phraseEvidence.optional() }),
  companySummary.extend(distance),
]);
export type SearchItem = z.infer<typeof searchItem>;

/** What a search of documents rests on: `read` of the `projects` that match its other filters. */
const coverage = z.object({
  basis: z.enum(['specifications', 'documents']),
  read: z.number(),
  projects: z.number(),
  projectsIsCapped: z.boolean(),
});
export type Coverage = z.infer<typeof coverage>;

export const searchReply = z.object({
  items: z.array(searchItem),
  nextCursor: z.string().nullable(),
  /** Null when not asked for. */
  total: z.number().nullable(),
  /** More match than `total`, which stops at 1,000. */
  totalIsCapped: z.boolean(),
  /** Full-text search failed, so only titles or names were searched. */
  titleOnly: z.boolean(),
  /** Comes with the total, when a filter asks about documents. */
  coverage: coverage.nullable(),
});
export type SearchReply = z.infer<typeof searchReply>;

export const searchRoutes = {
  search: route({
    method: 'POST',
    path: '/search',
    summary: 'Search projects or companies by keyword, filters, distance and what documents say',
    body: searchRequest,
    reply: searchReply,
  }),
  options: route({
    method: 'GET',
    path: '/search/options',
    summary: 'The values in the catalogue that filters can take',
    reply: z.object({
      /** The commonest first. */
      buildingTypes: z.array(z.string()),
      regions: z.array(z.string()),
      currencies: z.array(z.string()),
    }),
  }),
};
