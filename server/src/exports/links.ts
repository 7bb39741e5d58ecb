import type { TargetSummary } from '@leads/contract/catalogue/target';

const folders = { project: 'projects', company: 'companies' };

/** The record's page in the web app. */
export function linkTo(origin: string, { kind, id }: Pick<TargetSummary, 'kind' | 'id'>): string {
  return `${origin}/${folders[kind]}/${encodeURIComponent(id)}`;
}
