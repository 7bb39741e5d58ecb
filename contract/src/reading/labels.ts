import type { MentionStanding, SubstitutionPolicy } from './reading';

export const mentionStandingLabels: Record<MentionStanding, string> = {
  basis_of_design: 'Basis of design',
  listed: 'Listed',
  approved: 'Approved',
  rejected: 'Rejected',
};

export const substitutionLabels: Record<SubstitutionPolicy, string | undefined> = {
  allowed: 'Substitutions allowed',
  closed: 'No substitutions',
  unstated: undefined,
};
