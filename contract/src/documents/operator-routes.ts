import { z } from 'zod';
import { calendarDate, id, idParams, text } from '../api/fields';
import { route } from '../api/route';
import { fileHash } from '../files/operator-routes';
import { documentType, projectDocument } from './document';

export const MAX_DOCUMENTS_PER_STATUS = 1000;

const attachment = z.object({ id, outcome: z.enum(['created', 'updated', 'unchanged']) });
export type Attachment = z.infer<typeof attachment>;

const documents = z.object({ items: z.array(projectDocument) });

export const documentOperatorRoutes = {
  list: route({
    method: 'GET',
    path: '/operator/projects/{id}/documents',
    summary: "A project's documents",
    access: 'operator',
    params: idParams,
    reply: documents,
  }),
  attach: route({
    method: 'POST',
    path: '/operator/projects/{id}/documents',
    summary:
      'Add a stored PDF to a project, unless it has that file already, and queue its indexing',
    access: 'operator',
    params: idParams,
    body: z.object({
      /** The document that has this id is corrected or replaced. */
      id: id.optional(),
      hash: fileHash,
      type: documentType,
      title: text(500).trim().min(1, 'A title is needed'),
      /** Today when left out. */
      issuedAt: calendarDate.optional(),
    }),
    reply: attachment,
  }),
  reindex: route({
    method: 'POST',
    path: '/operator/documents/reindex',
    summary: 'Queue some documents to be read again. Repeat after the last id until none is left.',
    access: 'operator',
    body: z.object({
      /** Not only those that an older reader read. */
      all: z.boolean().default(false),
      after: z.union([id, z.literal('')]).default(''),
    }),
    reply: z.object({ ids: z.array(id) }),
  }),
  status: route({
    method: 'POST',
    path: '/operator/documents/status',
    summary: 'Those of these documents that exist, with the state of their indexing',
    access: 'operator',
    body: z.object({ ids: z.array(id).min(1).max(MAX_DOCUMENTS_PER_STATUS) }),
    reply: documents,
  }),
};
