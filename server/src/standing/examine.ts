import type { Brand } from '@leads/contract/brands/routes';
import type { BrandStanding, ProjectStanding } from '@leads/contract/standing/standing';
import { listBrands } from '../brands/brands';
import type { Db } from '../database/schema';
import { loadCorrections, loadDossier, loadPages } from './load';
import { assess, seek } from './rules/assess';
import { conform, type Conformed } from './rules/conform';
import { pagesToScan, runningText } from './rules/running-text';

interface Examined {
  project: Conformed;
  /** For each list of brands, in order. */
  itemsByTeam: BrandStanding[][];
}

/** Reads a project once for any number of teams. */
export async function examine(db: Db, projectId: string, teams: Brand[][]): Promise<Examined> {
  const project = conform(await loadDossier(db, projectId));
  if (teams.flat().length === 0) return { project, itemsByTeam: teams.map(() => []) };
  const sought = teams.map((brands) => seek(project, brands));
  const sections = new Set(sought.flat().flatMap((one) => one.sections));
  const [pages, corrections] = await Promise.all([
    loadPages(db, pagesToScan(project, [...sections])),
    loadCorrections(db, projectId),
  ]);
  const text = runningText(project, pages);
  return {
    project,
    itemsByTeam: sought.map((brands) => assess(project, text, brands, corrections)),
  };
}

/** Worked out afresh, so it is right while the stored rows are still being rewritten. */
export async function projectStanding(
  db: Db,
  teamId: string,
  projectId: string,
): Promise<ProjectStanding> {
  const { project, itemsByTeam } = await examine(db, projectId, [await listBrands(db, [teamId])]);
  const items = itemsByTeam.flat();
  const ours = new Set(items.map(({ section }) => section));
  const sections = project.sections.map((one) => ({ ...one, isOurs: ours.has(one.number) }));
  return { ...project, items, sections };
}
