import { z } from 'zod';
import { cursor, id, idParams, text } from '../api/fields';
import { route } from '../api/route';
import { relation } from '../brands/routes';
import { companySummary } from '../catalogue/records';
import { specifier } from '../catalogue/vocabulary';
import { projectLead } from '../search/lead';

/** `named` counts the projects that specify it, of which `basisOfDesign` rest on it. */
const counts = { named: z.number(), basisOfDesign: z.number() };

export const brandCount = z.object({ brandId: id, brand: z.string(), relation, ...counts });
export type BrandCount = z.infer<typeof brandCount>;

export const share = z.object({
  /** Projects with a readable section of the team's. No other counts on either side. */
  projects: z.number(),
  /** All the team's own brands as one. */
  ours: z.object(counts),
  /** Every brand on the team's list: its own, then competitors, each with the most named first. */
  brands: z.array(brandCount),
});
export type Share = z.infer<typeof share>;

export const firmShare = share.extend({
  /** All the firm's projects, readable or not. */
  allProjects: z.number(),
  /** Oldest first, by the year of the bid or, without one, of the specification. */
  years: z.array(share.extend({ year: z.number() })),
});
export type FirmShare = z.infer<typeof firmShare>;

/** One count of a share. */
export const figure = z.object({
  year: z.coerce.number().int().min(1).max(9999).optional(),
  /** Without it, `count` is of the team's own brands. */
  brandId: id.optional(),
  count: z.enum(['projects', 'named', 'basisOfDesign']).default('projects'),
});
export type Figure = z.infer<typeof figure>;

export const ranking = z.object({
  type: specifier.default('architect'),
  region: text(2).optional(),
  /** `missed` puts first the firms with the most projects that do not specify us. */
  order: z.enum(['missed', 'lowest', 'highest']).default('missed'),
});
export type Ranking = z.infer<typeof ranking>;

export const rankedFirm = share.omit({ brands: true }).extend({
  ...companySummary.pick({ id: true, name: true, town: true, region: true }).shape,
  /** The competitor that the firm names most. */
  leader: brandCount.omit({ relation: true }).nullable(),
});
export type RankedFirm = z.infer<typeof rankedFirm>;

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
    query: figure.extend({ cursor: cursor.optional() }),
    reply: z.object({ items: z.array(projectLead), nextCursor: z.string().nullable() }),
  }),
  ranking: route({
    method: 'GET',
    path: '/team/spec-share',
    summary: "Firms ranked by the team's share of their specifications",
    query: ranking.extend({ cursor: cursor.optional() }),
    reply: z.object({
      items: z.array(rankedFirm),
      nextCursor: z.string().nullable(),
      total: z.number(),
      /** The states and provinces that have a ranked firm of this type. */
      regions: z.array(z.string()),
    }),
  }),
};
