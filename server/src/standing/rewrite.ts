import type { Brand } from '@leads/contract/brands/routes';
import { listBrands } from '../brands/brands';
import type { Transaction } from '../context';
import { lockProject } from '../documents/turn';
import { insertAll, isAmong } from '../intake/writing/bulk';
import { noteDocumentChange } from '../saved-searches/changes';
import { examine } from './examine';
import { rowsOf } from './rules/rows';

export interface Rewrite {
  projectId: string;
  teamIds: string[];
}

const tables = [
  ['teamStandings', 'standings'],
  ['teamSections', 'sections'],
  ['teamNews', 'news'],
] as const;

/** Every stored standing is written here. The caller holds the project's lock. */
export async function rewriteStandings(tx: Transaction, change: Rewrite): Promise<void> {
  const { db } = tx;
  const { projectId, teamIds } = change;
  const brandsByTeam = new Map(teamIds.map((teamId) => [teamId, [] as Brand[]]));
  for (const brand of await listBrands(db, teamIds)) brandsByTeam.get(brand.teamId)?.push(brand);
  const { project, itemsByTeam } = await examine(db, projectId, [...brandsByTeam.values()]);
  const teams = teamIds.map((teamId, index) => ({
    teamId,
    ...rowsOf(project, itemsByTeam[index] ?? []),
  }));

  for (const [table, list] of tables) {
    await db
      .deleteFrom(table)
      .where('projectId', '=', projectId)
      .where(isAmong('teamId', teamIds))
      .execute();
    const rows = teams.flatMap(({ teamId, ...lists }) =>
      lists[list].map((row) => ({ ...row, teamId, projectId })),
    );
    await insertAll(db, table, rows);
  }

  const closesOn = project.closings[0]?.closesOn;
  await db.deleteFrom('projectClosings').where('projectId', '=', projectId).execute();
  if (closesOn) await db.insertInto('projectClosings').values({ projectId, closesOn }).execute();
}

/** After a team's own edit, of which nobody is told. */
export async function rewriteForTeams(
  tx: Transaction,
  projectId: string,
  teamIds: string[],
): Promise<void> {
  await lockProject(tx.db, projectId);
  await rewriteStandings(tx, { projectId, teamIds });
  await noteDocumentChange(tx, { projectId, teamIds, silent: true });
}
