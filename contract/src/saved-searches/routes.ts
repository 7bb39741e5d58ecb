import { z } from 'zod';
import { id, idParams, instant, text } from '../api/fields';
import { route } from '../api/route';
import { searchDefinition } from './definition';

export const searchName = text(100).trim().min(1, 'Give the search a name');

export const recentSearch = z.object({
  id,
  search: searchDefinition,
  lastRunAt: instant,
  /** 1,001 stands for "1,000+". */
  lastCount: z.number(),
});
export type RecentSearch = z.infer<typeof recentSearch>;

export const savedSearch = recentSearch.extend({
  name: z.string(),
  alertsOn: z.boolean(),
  /** Matches that its alert has found since it was last run. */
  newCount: z.number(),
});
export type SavedSearch = z.infer<typeof savedSearch>;

const count = z.int32().nonnegative();

export const savedSearchRoutes = {
  list: route({
    method: 'GET',
    path: '/searches',
    summary: "The user's recent searches, newest first, and saved searches, by name",
    reply: z.object({ recent: z.array(recentSearch), saved: z.array(savedSearch) }),
  }),
  recordRun: route({
    method: 'POST',
    path: '/searches/runs',
    summary: 'Record that a search was submitted. An identical one is updated, not added.',
    body: z.object({ search: searchDefinition, count }),
  }),
  save: route({
    method: 'PUT',
    path: '/searches/{id}',
    summary:
      'Save a search under an id the client makes, or change it. What matches now never alerts.',
    params: idParams,
    body: z.object({
      name: searchName,
      search: searchDefinition,
      alertsOn: z.boolean(),
      count: count.default(0),
    }),
  }),
  remove: route({
    method: 'DELETE',
    path: '/searches/{id}',
    summary: 'Delete a recent or a saved search',
    params: idParams,
  }),
};
