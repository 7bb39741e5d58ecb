import { z } from 'zod';
import { cursor, idParams } from '../api/fields';
import { route } from '../api/route';
import { projectLead } from '../search/lead';
import { companyProfile, contact, projectDetail } from './records';
import { role } from './vocabulary';

export const catalogueRoutes = {
  project: route({
    method: 'GET',
    path: '/projects/{id}',
    summary: 'A project with its participants',
    params: idParams,
    reply: projectDetail,
  }),
  company: route({
    method: 'GET',
    path: '/companies/{id}',
    summary: 'A company with its contacts and strategy notes',
    params: idParams,
    reply: companyProfile,
  }),
  companyProjects: route({
    method: 'GET',
    path: '/companies/{id}/projects',
    summary: "A company's active or past projects, most recently updated first",
    params: idParams,
    query: z.object({
      state: z.enum(['active', 'past']).default('active'),
      cursor: cursor.optional(),
    }),
    reply: z.object({
      items: z.array(projectLead.extend({ roles: z.array(role) })),
      nextCursor: z.string().nullable(),
    }),
  }),
  contact: route({
    method: 'GET',
    path: '/contacts/{id}',
    summary: 'A contact',
    params: idParams,
    reply: contact.extend({ companyName: z.string() }),
  }),
};
