import { z } from 'zod';

export const stage = z.enum([
  'planning',
  'design',
  'bidding',
  'awarded',
  'construction',
  'on_hold',
  'completed',
  'cancelled',
]);
export type Stage = z.infer<typeof stage>;

export const stageLabels: Record<Stage, string> = {
  planning: 'Planning',
  design: 'Design',
  bidding: 'Bidding',
  awarded: 'Awarded',
  construction: 'Construction',
  on_hold: 'On hold',
  completed: 'Completed',
  cancelled: 'Cancelled',
};

export const activeStages: Stage[] = stage.exclude(['completed', 'cancelled']).options;

export const companyType = z.enum([
  'architect',
  'engineer',
  'general_contractor',
  'subcontractor',
  'owner',
  'other',
]);
export type CompanyType = z.infer<typeof companyType>;

export const role = z.enum([
  'owner',
  'architect',
  'engineer',
  'general_contractor',
  'bidder',
  'subcontractor',
]);
export type Role = z.infer<typeof role>;

/** Those who decide what a specification names. Each is both a type of company and a role. */
export const specifier = companyType.extract(['architect', 'engineer', 'owner']);
export type Specifier = z.infer<typeof specifier>;

export const tradeLabels: Record<CompanyType | Role, string> = {
  owner: 'Owner',
  architect: 'Architect',
  engineer: 'Engineer',
  general_contractor: 'General contractor',
  bidder: 'Bidder',
  subcontractor: 'Subcontractor',
  other: 'Other',
};

export const targetType = z.enum(['project', 'company']);
export type TargetType = z.infer<typeof targetType>;

export const updateKind = z.enum([
  'stage_change',
  'new_document',
  'new_bidder',
  'bid_date_change',
  'new_project_for_company',
]);
export type UpdateKind = z.infer<typeof updateKind>;

export const currency = z.string().regex(/^[A-Z]{3}$/, 'Use a three-letter code such as USD');
