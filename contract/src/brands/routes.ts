import { z } from 'zod';
import { id, idParams, text } from '../api/fields';
import { route } from '../api/route';

export const relation = z.enum(['ours', 'competitor']);
export type Relation = z.infer<typeof relation>;

const name = text(100)
  .trim()
  .regex(/[\p{L}\p{N}]/u, 'Type a name');

export const brandFields = z.object({
  name,
  relation,
  aliases: z.array(name).max(20).default([]),
  /**
   * Each is a number ("07 55 00"), a prefix ("07 5") or words of a title ("roofing"). Together they
   * are the team's sections, and a brand that gives none is looked for in all of those.
   */
  sections: z.array(name).max(50).default([]),
});

export const brand = brandFields.extend({ id });
export type Brand = z.infer<typeof brand>;

const projects = z.number();
const nameSuggestion = z.object({ name: z.string(), projects });
const sectionSuggestion = z.object({ number: z.string(), title: z.string(), projects });

export const brandRoutes = {
  list: route({
    method: 'GET',
    path: '/team/brands',
    summary: "The team's brands, then its competitors, by name",
    reply: z.object({
      items: z.array(brand),
      /** A change is still being applied to the documents already loaded. */
      isApplying: z.boolean(),
    }),
  }),
  add: route({
    method: 'POST',
    path: '/team/brands',
    summary: 'Add a brand or a competitor. One of the same name is changed instead.',
    body: brandFields,
    reply: z.object({ id }),
  }),
  change: route({
    method: 'PUT',
    path: '/team/brands/{id}',
    summary: 'Change a brand',
    params: idParams,
    body: brandFields,
  }),
  remove: route({
    method: 'DELETE',
    path: '/team/brands/{id}',
    summary: 'Remove a brand, with its corrections',
    params: idParams,
  }),
  complete: route({
    method: 'POST',
    path: '/team/brands/completions',
    summary: "Manufacturers and sections in the catalogue's documents that match typed text",
    body: z.object({ text: text(100) }),
    reply: z.object({ names: z.array(nameSuggestion), sections: z.array(sectionSuggestion) }),
  }),
  suggest: route({
    method: 'POST',
    path: '/team/brands/suggestions',
    summary: 'The sections in which documents name a brand, and who is named beside it or instead',
    body: brandFields.pick({ name: true, aliases: true, sections: true }),
    reply: z.object({ sections: z.array(sectionSuggestion), competitors: z.array(nameSuggestion) }),
  }),
};
