import { z } from 'zod';
import { cursor, id, idParams, instant } from '../api/fields';
import { route } from '../api/route';
import { target } from '../catalogue/target';
import { updateKind } from '../catalogue/vocabulary';

export const update = target.extend({
  id,
  targetName: z.string(),
  /** The project it is about: the target itself, or the company's new project. */
  projectId: id.nullable(),
  kind: updateKind,
  summary: z.string(),
  /** The summary says what a document means for the team: "Addendum 1 approves York". */
  isBrandNews: z.boolean(),
  createdAt: instant,
});
export type Update = z.infer<typeof update>;

const paging = z.object({ cursor: cursor.optional() });
const updatePage = z.object({ items: z.array(update), nextCursor: z.string().nullable() });
export type UpdatePage = z.infer<typeof updatePage>;

export const updateRoutes = {
  feed: route({
    method: 'GET',
    path: '/feed',
    summary: 'Updates on what the user follows, newest first',
    query: paging,
    reply: updatePage,
  }),
  projectHistory: route({
    method: 'GET',
    path: '/projects/{id}/updates',
    summary: "A project's updates, newest first",
    params: idParams,
    query: paging,
    reply: updatePage,
  }),
};
