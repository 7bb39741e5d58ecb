import { z } from 'zod';
import { calendarDate, clockTime, id, instant } from '../api/fields';
import { precision } from '../geography/distance';
import { companyType, role, stage } from './vocabulary';

/** A record that could not be placed has no `lat`, `lon` or `precision`. */
const whereabouts = {
  address: z.string(),
  town: z.string().nullable(),
  /** The two-letter code of the state or province. */
  region: z.string().nullable(),
  lat: z.number().nullable(),
  lon: z.number().nullable(),
  precision: precision.nullable(),
};

export const projectSummary = z.object({
  kind: z.literal('project'),
  id,
  title: z.string(),
  stage,
  valueMin: z.number().nullable(),
  valueMax: z.number().nullable(),
  currency: z.string(),
  buildingType: z.string().nullable(),
  ...whereabouts,
  bidDate: calendarDate.nullable(),
  bidTime: clockTime.nullable(),
  documentCount: z.number(),
  updatedAt: instant,
});
export type ProjectSummary = z.infer<typeof projectSummary>;

export const companySummary = z.object({
  kind: z.literal('company'),
  id,
  name: z.string(),
  type: companyType,
  ...whereabouts,
  activeProjectCount: z.number(),
  updatedAt: instant,
});
export type CompanySummary = z.infer<typeof companySummary>;

export const contact = z.object({
  id,
  companyId: id,
  name: z.string(),
  title: z.string(),
  phone: z.string().nullable(),
  email: z.string().nullable(),
});
export type Contact = z.infer<typeof contact>;

export const participant = z.object({
  role,
  company: companySummary
    .pick({ id: true, name: true, town: true, region: true })
    .extend({ phone: z.string().nullable() }),
  contact: contact.nullable(),
  interestedSince: calendarDate.nullable(),
});
export type Participant = z.infer<typeof participant>;

export const projectDetail = projectSummary.extend({
  description: z.string(),
  /** The list that the project came from, and when that list last held it. */
  source: z.object({ name: z.string(), lastListedAt: instant }).nullable(),
  participants: z.array(participant),
});
export type ProjectDetail = z.infer<typeof projectDetail>;

/** How many projects a strategy note was worked out from; null when the record gave it. */
const basedOnProjects = z.number().nullable();

export const companyProfile = companySummary.extend({
  website: z.string().nullable(),
  phone: z.string().nullable(),
  contacts: z.array(contact),
  pastProjectCount: z.number(),
  preferredBuildingTypes: z.object({ values: z.array(z.string()), basedOnProjects }),
  specifiedProducts: z.object({ values: z.array(z.string()), basedOnProjects }),
  /** One for each currency, since money is never averaged across them. */
  averageProjectValues: z.array(
    z.object({ amount: z.number(), currency: z.string(), basedOnProjects }),
  ),
});
export type CompanyProfile = z.infer<typeof companyProfile>;
