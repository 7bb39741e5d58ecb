import { documentOperatorRoutes as routes } from '@leads/contract/documents/operator-routes';
import type { Context } from '../context';
import type { Handle } from '../http/handle';
import { found } from '../refusal';
import { attachDocument } from './attach';
import { findDocuments, listDocuments } from './queries';
import { queueReindexing } from './reindex';

export function serveDocumentOperations(handle: Handle, context: Context): void {
  const { db, files, clock } = context;

  handle(routes.list, async ({ params }) => ({ items: await listDocuments(db, params.id) }));

  handle(routes.attach, async ({ params, body }) => {
    const file = found(await files.find(body.hash), 'stored file');
    const document = { ...body, ...file, projectId: params.id };
    return context.transaction((tx) => attachDocument(tx, document, { now: clock.now() }));
  });

  handle(routes.reindex, async ({ body }) => ({
    ids: await queueReindexing(context, body),
  }));

  handle(routes.status, async ({ body }) => ({ items: await findDocuments(db, body.ids) }));
}
