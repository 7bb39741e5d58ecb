import { z } from 'zod';
import { cursor, id, idParams, text } from '../api/fields';
import { route } from '../api/route';
import { relation } from '../brands/routes';
import { companySummary, projectSummary } from '../catalogue/records';
import { companyType } from '../catalogue/vocabulary';

/** `named` counts the projects that specify it, of which `basisOfDesign` rest on it. */
const counts = { named: z.number(), basisOfDesign: z.number() };

export const share = z.object({
  /** Projects with a readable section of the team's. No other counts on either side. */
  projects: z.number(),
  /** All the team's own brands as one. */
  ours: z.object(counts),
  brands: z.array(z.object({ brandId: id, brand: z.string(), relation, ...counts })),
});
export type Share = z.infer<typeof share>;

export const firmShare = share.extend({
  /** All the firm's projects, readable or not. */
  allProjects: z.number(),
  /** Oldest first, by the year of the bid or, without one, of the specification. */
  years: z.array(share.extend({ year: z.number() })),
});
export type FirmShare = z.infer<typeof firmShare>;

export const specShareRoutes = {
  ofFirm: route({
    method: 'GET',
    path: '/companies/{id}/spec-share',
    summary: "How often a firm's projects name the team's brands and its competitors",
    params: idParams,
    reply: firmShare,
  }),
  projectsBehind: route({
    method: 'GET',
    path: '/companies/{id}/spec-share/projects',
    summary: 'The projects behind one count of a spec share',
    params: idParams,
    query: z.object({
      year: z.coerce.number().int().min(1000).max(9999).optional(),
      /** Without it, `count` is of the team's own brands. */
      brandId: id.optional(),
      count: z.enum(['projects', 'named', 'basisOfDesign']).default('projects'),
      cursor: cursor.optional(),
    }),
    reply: z.object({ items: z.array(projectSummary), nextCursor: z.string().nullable() }),
  }),
  ranking: route({
    method: 'GET',
    path: '/team/spec-share',
    summary: "Firms ranked by the team's share of their specifications",
    query: z.object({
      type: companyType.default('architect'),
      region: text(2).optional(),
      /** `lowest` puts first the firms with the most projects that leave us out. */
      order: z.enum(['lowest', 'highest']).default('lowest'),
      cursor: cursor.optional(),
    }),
    reply: z.object({
      items: z.array(share.extend({ company: companySummary })),
      nextCursor: z.string().nullable(),
    }),
  }),
};
