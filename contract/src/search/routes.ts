import { z } from 'zod';
import { route } from '../api/route';
import { companySummary, projectSummary } from '../catalogue/records';
import { searchRequest } from './request';

/** Null unless the search has a centre. */
const distance = { distanceMeters: z.number().nullable() };

export const searchItem = z.discriminatedUnion('kind', [
  projectSummary.extend(distance),
  companySummary.extend(distance),
]);
export type SearchItem = z.infer<typeof searchItem>;

export const searchReply = z.object({
  items: z.array(searchItem),
  nextCursor: z.string().nullable(),
  /** Null when not asked for. */
  total: z.number().nullable(),
  /** More match than `total`, which stops at 1,000. */
  totalIsCapped: z.boolean(),
  /** Full-text search failed, so only titles or names were searched. */
  titleOnly: z.boolean(),
});
export type SearchReply = z.infer<typeof searchReply>;

export const searchRoutes = {
  search: route({
    method: 'POST',
    path: '/search',
    summary: 'Search projects or companies by keyword, filters and distance',
    body: searchRequest,
    reply: searchReply,
  }),
  options: route({
    method: 'GET',
    path: '/search/options',
    summary: 'The values in the catalogue that filters can take',
    reply: z.object({
      buildingTypes: z.array(z.string()),
      regions: z.array(z.string()),
      currencies: z.array(z.string()),
    }),
  }),
};
