import { z } from 'zod';
import { id, idParams, text } from '../api/fields';
import { route } from '../api/route';
import { projectStanding, standing } from './standing';

export const standingRoutes = {
  ofProject: route({
    method: 'GET',
    path: '/projects/{id}/standing',
    summary: "Where the team's brands and competitors stand in a project's documents",
    params: idParams,
    reply: projectStanding,
  }),
  correct: route({
    method: 'PUT',
    path: '/projects/{id}/standing/corrections',
    summary: "Overrule the reader for the user's team. A null standing takes the correction back.",
    params: idParams,
    body: z.object({ brandId: id, section: text(20).nullable(), standing: standing.nullable() }),
  }),
};
