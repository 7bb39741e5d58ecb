import { tokenize } from '@leads/contract/text/tokens';
import type { Selectable } from 'kysely';
import type { Tables } from '../database/schema';
import { toTsvector } from '../search/tsvector';

type Whereabouts = 'address' | 'town' | 'region';
type ProjectText = Pick<
  Selectable<Tables['projects']>,
  'title' | 'buildingType' | 'description' | Whereabouts
>;
type CompanyText = Pick<
  Selectable<Tables['companies']>,
  'name' | 'specifiedProducts' | Whereabouts
>;

function vectorOf(fields: (string | null)[]): string {
  return toTsvector(...fields.map((field) => tokenize(field ?? '')));
}

/** The `search` column: what a keyword finds a project by. */
export function projectSearchVector(project: ProjectText): string {
  const { title, buildingType, address, town, region, description } = project;
  return vectorOf([title, buildingType, address, town, region, description]);
}

export function companySearchVector(company: CompanyText): string {
  const { name, address, town, region, specifiedProducts } = company;
  return vectorOf([name, address, town, region, ...(specifiedProducts ?? [])]);
}
