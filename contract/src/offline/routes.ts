import { z } from 'zod';
import { route } from '../api/route';
import { companyProfile, projectDetail } from '../catalogue/records';
import { catalogueRoutes } from '../catalogue/routes';
import { target } from '../catalogue/target';
import { projectDocument } from '../documents/document';
import { firmShare } from '../spec-share/routes';
import { projectStanding } from '../standing/standing';
import { updateRoutes } from '../updates/routes';

export const TARGETS_PER_REQUEST = 20;

/** What a project's screens show. Of a paged list it holds the first page. */
const projectBundle = z.object({
  project: projectDetail,
  documents: z.array(projectDocument),
  history: updateRoutes.projectHistory.reply,
  standing: projectStanding,
});
export type ProjectBundle = z.infer<typeof projectBundle>;

const companyBundle = z.object({
  company: companyProfile,
  active: catalogueRoutes.companyProjects.reply,
  past: catalogueRoutes.companyProjects.reply,
  share: firmShare,
});
export type CompanyBundle = z.infer<typeof companyBundle>;

const versionedTarget = target.extend({ version: z.string() });
export type VersionedTarget = z.infer<typeof versionedTarget>;

export const offlineRoutes = {
  versions: route({
    method: 'GET',
    path: '/offline/versions',
    summary: 'Everything the user follows, each with a version that changes when its bundle does',
    reply: z.object({ items: z.array(versionedTarget) }),
  }),
  bundles: route({
    method: 'POST',
    path: '/offline/bundles',
    summary: 'What a device keeps of these projects and companies. Unknown ones are left out.',
    body: z.object({ targets: z.array(target).max(TARGETS_PER_REQUEST) }),
    reply: z.object({ projects: z.array(projectBundle), companies: z.array(companyBundle) }),
  }),
};
