import {
  offlineRoutes,
  type CompanyBundle,
  type ProjectBundle,
} from '@leads/contract/offline/routes';
import { findCompany, listCompanyProjects } from '../catalogue/companies';
import { findProject } from '../catalogue/projects';
import type { Context } from '../context';
import type { Db } from '../database/schema';
import { listDocuments } from '../documents/queries';
import type { Handle } from '../http/handle';
import { Refusal } from '../refusal';
import type { Standpoint } from '../search/matching';
import { firmShare } from '../spec-share/firm';
import { projectStanding } from '../standing/examine';
import { listProjectHistory } from '../updates/routes';
import { listVersions } from './versions';

async function projectBundle(db: Db, teamId: string, id: string): Promise<ProjectBundle> {
  return {
    project: await findProject(db, id),
    documents: await listDocuments(db, id),
    history: await listProjectHistory(db, teamId, id),
    standing: await projectStanding(db, teamId, id),
  };
}

async function companyBundle(db: Db, standpoint: Standpoint, id: string): Promise<CompanyBundle> {
  return {
    company: await findCompany(db, id),
    active: await listCompanyProjects(db, id, standpoint, { state: 'active' }),
    past: await listCompanyProjects(db, id, standpoint, { state: 'past' }),
    share: await firmShare(db, { teamId: standpoint.teamId, companyId: id }),
  };
}

export function serveOffline(handle: Handle, { db, clock }: Context): void {
  handle(offlineRoutes.versions, async ({ user }) => ({ items: await listVersions(db, user) }));

  handle(offlineRoutes.bundles, async ({ user, body }) => {
    const projects = [];
    const companies = [];
    const standpoint = { teamId: user.teamId, now: clock.now() };
    // One at a time, since nobody waits for these and others do for the database.
    for (const { targetType, targetId } of body.targets) {
      try {
        if (targetType === 'project') projects.push(await projectBundle(db, user.teamId, targetId));
        else companies.push(await companyBundle(db, standpoint, targetId));
      } catch (error) {
        if (!(error instanceof Refusal && error.code === 'not_found')) throw error;
      }
    }
    return { projects, companies };
  });
}
